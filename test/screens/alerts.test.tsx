import { ServiceError } from "@palmrack/api";
import { createServiceAccess } from "@palmrack/mobile/src/runtime/service-access";
import { screen, waitFor } from "@testing-library/react-native";
import { createLinkedStack } from "../fake-server/linked-stack";
import { getItemByTitle } from "../fake-server/servarr/library/state";
import { leaveAppFor } from "../support/app-state";
import {
	enableAlerts,
	renderActiveAlerts,
	renderAlertSettings,
	renderSonarrAlerts,
} from "../support/render-alerts";
import { startFake } from "../support/test-server";
import { pressButton, pressRole, selectOption } from "../support/user-actions";

test("acceptance 11: a grab on the server raises a notification that names the title", async () => {
	const radarr = await startFake((login) => createLinkedStack(login).radarr);
	const { runtime, listNotificationTitles } = await renderAlertSettings(radarr);
	await enableAlerts("Grabs");
	const library = createServiceAccess(runtime, "radarr").getCapability(
		"library",
	);
	const target = {
		itemId: String(getItemByTitle(radarr.state, "Cinder Road").id),
	};
	const { items: releases } = await library.searchReleases(target);

	await library.grabRelease(releases[0].id, target);

	await waitFor(() =>
		expect(listNotificationTitles()).toContainEqual(
			expect.stringContaining("Grabbed Cinder Road"),
		),
	);
});

describe("a relay that does not answer", () => {
	test.each(["unreachable", "timeout"] as const)(
		"shows Alerts not active and keeps the switch for the error %s",
		async (code) => {
			const { relay } = await renderSonarrAlerts();
			relay.failure = new ServiceError(code);

			await pressRole("switch", "Grabs");

			expect(await screen.findByText("Alerts not active")).toBeVisible();
			expect(screen.getByRole("switch", { name: "Grabs" })).toBeChecked();
		},
	);

	test("is retried on the next launch", async () => {
		const { relay, restart, listWebhooks } = await renderSonarrAlerts();
		relay.failure = new ServiceError("unreachable");
		await pressRole("switch", "Grabs");
		await screen.findByText("Alerts not active");
		relay.failure = undefined;

		await restart("/");

		await waitFor(() =>
			expect(listWebhooks()).toMatchObject([{ onGrab: true }]),
		);
	});
});

describe("a relay that refuses", () => {
	const refusal = new ServiceError("rejected", { detail: "Too many requests" });

	test("shows the error and reverts the switch", async () => {
		const { relay } = await renderSonarrAlerts();
		relay.failure = refusal;

		await pressRole("switch", "Grabs");

		expect(await screen.findByText(/Too many requests/)).toBeVisible();
		expect(screen.getByRole("switch", { name: "Grabs" })).not.toBeChecked();
	});

	test("points to the address when it answers 404", async () => {
		const { relay } = await renderSonarrAlerts();
		relay.failure = new ServiceError("rejected", { reason: "notFound" });

		await pressRole("switch", "Grabs");

		expect(await screen.findByText("No relay at this address")).toBeVisible();
	});

	test("keeps the switches that it accepted earlier", async () => {
		const { relay } = await renderActiveAlerts();
		relay.failure = refusal;

		await pressRole("switch", "Imports");

		await screen.findByText(/Too many requests/);
		expect(screen.getByRole("switch", { checked: true })).toHaveAccessibleName(
			"Grabs",
		);
	});
});

describe("a denied permission", () => {
	async function renderDeniedAlerts() {
		const app = await renderSonarrAlerts();
		app.notifier.state.hasPermission = false;
		await pressRole("switch", "Grabs");
		await screen.findByText("Notifications are turned off");
		return app;
	}

	test("shows how to enable it, with a button to the system settings", async () => {
		const { notifier } = await renderDeniedAlerts();

		await pressButton("Open Settings");

		expect(screen.getByText(/allow notifications for Palmrack/)).toBeVisible();
		await waitFor(() => expect(notifier.state.isSystemSettingsOpen).toBe(true));
	});

	test("is checked again on return from the system settings", async () => {
		const { notifier } = await renderDeniedAlerts();
		notifier.state.hasPermission = true;

		await leaveAppFor(0);

		await waitFor(() =>
			expect(screen.queryByText("Notifications are turned off")).toBeNull(),
		);
	});
});

describe("a device that cannot receive pushes", () => {
	test("names a missing UnifiedPush distributor and the remedy", async () => {
		const { notifier } = await renderSonarrAlerts();
		notifier.state.pushToken = undefined;

		await enableAlerts("Grabs");

		expect(screen.getByText("No UnifiedPush distributor")).toBeVisible();
		expect(screen.getByText(/Install a distributor app/)).toBeVisible();
	});

	test.each([
		["apnsKeyMissing", /APNS_KEY_FILE/],
		["pushHostNotListed", /PUSH_ORIGINS/],
	] as const)(
		"names the relay's setting for the refusal %s",
		async (refusal, expectedRemedy) => {
			const { relay } = await renderSonarrAlerts();
			relay.tokenRefusal = refusal;

			await enableAlerts("Grabs");

			expect(screen.getByText(expectedRemedy)).toBeVisible();
		},
	);

	test("keeps its previous token while the push service fails", async () => {
		const { notifier, restart, listCalls } = await renderActiveAlerts();
		notifier.getPushToken = () => Promise.reject(new Error("NETWORK"));

		await restart();

		await waitFor(() => expect(listCalls("register")).toHaveLength(2));
		expect(listCalls("register")[1]?.args).toEqual([notifier.state.pushToken]);
	});
});

describe("the server's webhook", () => {
	test("keeps its secret when the events change", async () => {
		const { listWebhooks } = await renderActiveAlerts();
		const url = listWebhooks()[0]?.url;

		await enableAlerts("Imports");

		expect(listWebhooks()).toMatchObject([
			{ url, onGrab: true, onImportComplete: true },
		]);
	});

	test("posts only critical health problems by default", async () => {
		const { listWebhooks } = await renderSonarrAlerts();

		await enableAlerts("Health");

		expect(listWebhooks()).toMatchObject([
			{ onHealthIssue: true, includeHealthWarnings: false },
		]);
	});

	test("also posts health warnings with All", async () => {
		const { listWebhooks } = await renderSonarrAlerts();
		await enableAlerts("Health");

		await selectOption("All");

		await waitFor(() =>
			expect(listWebhooks()).toMatchObject([{ includeHealthWarnings: true }]),
		);
	});

	test("is created once for two quick switches", async () => {
		const { listWebhooks } = await renderSonarrAlerts();

		await pressRole("switch", "Grabs");
		await enableAlerts("Health");

		expect(listWebhooks()).toMatchObject([
			{ onGrab: true, onHealthIssue: true },
		]);
	});

	test("is removed with the last switch", async () => {
		const { listWebhooks, listCalls } = await renderActiveAlerts();

		await pressRole("switch", "Grabs");

		await waitFor(() => expect(listWebhooks()).toEqual([]));
		expect(listCalls("unsubscribe")).toMatchObject([{ args: ["sonarr"] }]);
	});

	test("names a server that cannot reach the relay", async () => {
		const { relayServer } = await renderSonarrAlerts();
		relayServer.intercept((request) => request.socket.destroy());

		await pressRole("switch", "Grabs");

		expect(
			await screen.findByText("Sonarr can't reach the relay"),
		).toBeVisible();
	});
});

describe("Send test alert", () => {
	test("raises a notification through the server and the relay", async () => {
		const { listNotificationTitles } = await renderActiveAlerts();

		await pressButton("Send test alert");

		await screen.findByText("Test alert sent");
		expect(listNotificationTitles()).toEqual(["Test alert"]);
	});

	test("restores a webhook that was deleted on the server", async () => {
		const { server, listWebhooks } = await renderActiveAlerts();
		server.state.notifications?.splice(0);

		await pressButton("Send test alert");

		await waitFor(() => expect(listWebhooks()).toHaveLength(1));
	});

	test("names a server that no longer reaches the relay", async () => {
		const { relayServer } = await renderActiveAlerts();
		relayServer.intercept((request) => request.socket.destroy());

		await pressButton("Send test alert");

		expect(
			await screen.findByText("Sonarr can't reach the relay"),
		).toBeVisible();
	});
});
