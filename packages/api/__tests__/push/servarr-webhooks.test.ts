import {
	postWebhookEvent,
	type WebhookPayload,
} from "@palmrack/test/fake-server/servarr/webhook-events";
import { startWebhookScenario } from "@palmrack/test/support/servarr-webhooks";
import { describe, expect, it } from "vitest";

describe("saveWebhook", () => {
	it.each([
		["sonarr", { onImportComplete: true, onDownload: false }],
		["radarr", { onDownload: true, onUpgrade: true }],
		["lidarr", { onReleaseImport: true, onUpgrade: true }],
		["prowlarr", { includeManualGrabs: true }],
	] as const)("enables the flags of %s", async (kind, expectedFlags) => {
		const { fake, webhooks, webhook } = await startWebhookScenario(kind);

		await webhooks.saveWebhook(webhook, ["grab", "import"]);

		expect(fake.state.notifications).toMatchObject([
			{ onGrab: true, onHealthIssue: false, ...expectedFlags },
		]);
	});

	it("uses the per-file import flag on an old Sonarr", async () => {
		const { fake, webhooks, webhook } = await startWebhookScenario("sonarr");
		fake.state.version = "4.0.1.929";

		await webhooks.saveWebhook(webhook, ["import"]);

		expect(fake.state.notifications).toMatchObject([{ onDownload: true }]);
	});

	it("makes the server post only critical health checks", async () => {
		const { fake, receiver, webhooks, webhook } =
			await startWebhookScenario("radarr");
		const warning: WebhookPayload = {
			eventType: "Health",
			instanceName: "Radarr",
			level: "warning",
			type: "RootFolderCheck",
			message: "Missing root folder",
		};

		await webhooks.saveWebhook(webhook, ["healthError"]);
		await postWebhookEvent(fake.state, warning);
		await postWebhookEvent(fake.state, { ...warning, level: "error" });

		expect(receiver.requests).toMatchObject([
			{ body: { eventType: "Test" } },
			{ body: { level: "error" } },
		]);
	});

	it("changes the events without another Test event", async () => {
		const { fake, receiver, webhooks, webhook } =
			await startWebhookScenario("sonarr");
		await webhooks.saveWebhook(webhook, ["grab"]);

		await webhooks.saveWebhook(webhook, ["healthWarning", "healthError"]);

		expect(fake.state.notifications).toMatchObject([
			{ onGrab: false, includeHealthWarnings: true },
		]);
		expect(receiver.requests).toHaveLength(1);
	});

	it("replaces and tests a changed URL", async () => {
		const { fake, receiver, webhooks, webhook } =
			await startWebhookScenario("sonarr");
		await webhooks.saveWebhook(webhook, ["grab"]);

		await webhooks.saveWebhook(
			{ ...webhook, url: `${receiver.url}/new-secret` },
			["grab"],
		);

		expect(fake.state.notifications).toHaveLength(1);
		expect(receiver.requests.at(-1)?.path).toBe("/new-secret");
	});

	it("keeps the name and tags that the owner gave the webhook", async () => {
		const { fake, webhooks, webhook } = await startWebhookScenario("sonarr");
		await webhooks.saveWebhook(webhook, ["grab"]);
		const ownerChanges = { name: "My phone", tags: [4] };
		fake.state.notifications = fake.state.notifications?.map(
			(notification) => ({ ...notification, ...ownerChanges }),
		);

		await webhooks.saveWebhook(webhook, ["import"]);

		expect(fake.state.notifications).toMatchObject([
			{ ...ownerChanges, onGrab: false },
		]);
	});

	it("reports that the server cannot connect to the relay", async () => {
		const { receiver, webhooks, webhook } =
			await startWebhookScenario("sonarr");
		await receiver.stop();

		await expect(webhooks.saveWebhook(webhook, ["grab"])).rejects.toMatchObject(
			{ code: "rejected", reason: "upstreamUnreachable" },
		);
	});
});

describe("testWebhook", () => {
	it("reports that the relay's address answers the server with an error", async () => {
		const { receiver, webhooks, webhook } =
			await startWebhookScenario("sonarr");
		await webhooks.saveWebhook(webhook, ["grab"]);
		receiver.intercept((_request, response) => response.sendStatus(502));

		await expect(webhooks.testWebhook(webhook)).rejects.toMatchObject({
			reason: "upstreamUnreachable",
		});
	});

	it("reports a webhook that the owner deleted", async () => {
		const { webhooks, webhook } = await startWebhookScenario("sonarr");

		await expect(webhooks.testWebhook(webhook)).rejects.toMatchObject({
			reason: "notFound",
		});
	});
});

describe("removeWebhook", () => {
	it("leaves another phone's webhook unchanged", async () => {
		const { fake, receiver, webhooks, webhook } =
			await startWebhookScenario("sonarr");
		await webhooks.saveWebhook(
			{ id: "second-phone", url: `${receiver.url}/second-secret` },
			["import"],
		);
		const otherNotifications = structuredClone(fake.state.notifications);
		await webhooks.saveWebhook(webhook, ["grab"]);

		await webhooks.removeWebhook(webhook);

		expect(fake.state.notifications).toEqual(otherNotifications);
	});

	it("succeeds when the webhook is absent", async () => {
		const { webhooks, webhook } = await startWebhookScenario("sonarr");

		await expect(webhooks.removeWebhook(webhook)).resolves.toBeUndefined();
	});
});
