import { randomBytes } from "node:crypto";
import { beforeAll, expect, it } from "vitest";
import { postWebhookEvent } from "../../fake-server/servarr/webhook-events";
import { createSonarrFake } from "../../fake-server/sonarr";
import { findFreePort } from "../../support/free-port";
import {
	createRelayDeployment,
	type RelayInstance,
} from "../../support/relay/relay-deployment";
import {
	createGrabPayload,
	createWebPushReceiver,
	listSettledAlerts,
	subscribeDevice,
} from "../../support/relay/relay-device";
import { startProcess, waitUntil } from "../../support/server-process";
import { createTestClient } from "../../support/test-client";
import { startFake } from "../../support/test-server";

let ntfyUrl: string;
let relay: RelayInstance;

beforeAll(async () => {
	const address = `127.0.0.1:${await findFreePort()}`;
	ntfyUrl = `http://${address}`;
	const ntfy = await startProcess("ntfy", ["serve", "--listen-http", address]);
	await waitUntil(() => fetch(`${ntfyUrl}/v1/health`), "ntfy answers");
	return ntfy.stop;
});

beforeAll(async () => {
	const deployment = await createRelayDeployment();
	relay = await deployment.startInstance({ PUSH_ORIGINS: ntfyUrl });
	return deployment.destroy;
});

async function listNtfyMessages(topic: string): Promise<Buffer[]> {
	const response = await fetch(`${ntfyUrl}/${topic}/json?poll=1`);
	const lines = (await response.text()).split("\n").filter(Boolean);
	return lines.map((line) => Buffer.from(JSON.parse(line).message, "base64"));
}

/** Does what the app does when the owner turns on grab alerts for Sonarr. */
async function enableGrabAlerts() {
	const topic = `up${randomBytes(6).toString("hex")}`;
	const receiver = createWebPushReceiver(`${ntfyUrl}/${topic}?up=1`);
	const { gateway, connectionId, webhookUrl } = await subscribeDevice(
		relay.url,
		receiver.token,
	);
	const sonarr = await startFake(createSonarrFake);
	const { webhooks } = createTestClient(sonarr);
	const webhook = { id: "phone", url: webhookUrl };
	await webhooks?.saveWebhook(webhook, ["grab"]);
	return {
		sonarr,
		connectionId,
		sendTestAlert: () => webhooks?.testWebhook(webhook),
		async listPushMessages() {
			await listSettledAlerts(gateway);
			return (await listNtfyMessages(topic)).map(receiver.decryptMessage);
		},
	};
}

it("pushes a Sonarr grab through ntfy as an encrypted message that names the title", async () => {
	const { sonarr, connectionId, listPushMessages } = await enableGrabAlerts();

	await postWebhookEvent(sonarr.state, createGrabPayload("Élan 進撃"));

	const message = (await listPushMessages()).find(
		({ title }) => title !== "Test alert",
	);
	expect(message).toEqual({
		id: expect.any(Number),
		title: "Grabbed Élan 進撃",
		body: "S02E03 · Low Tide · WEBDL-1080p · Sonarr",
		url: `palmrack://alerts/open?alertId=${message?.id}&connectionId=${connectionId}&type=queue`,
	});
});

it("pushes one test alert when the webhook is created and one on request", async () => {
	const { sendTestAlert, listPushMessages } = await enableGrabAlerts();

	await sendTestAlert();

	expect(await listPushMessages()).toMatchObject([
		{ title: "Test alert" },
		{ title: "Test alert" },
	]);
});
