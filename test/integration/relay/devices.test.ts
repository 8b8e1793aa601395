import { range } from "es-toolkit";
import request from "supertest";
import { beforeAll, describe, expect, it } from "vitest";
import {
	createRelayDeployment,
	type RelayDeployment,
	type RelayInstance,
} from "../../support/relay/relay-deployment";
import {
	createGateway,
	createWebPushReceiver,
	postGrab,
	subscribeDevice,
} from "../../support/relay/relay-device";
import { startServer } from "../../support/test-server";

let deployment: RelayDeployment;
let relay: RelayInstance;

beforeAll(async () => {
	deployment = await createRelayDeployment();
	relay = await deployment.startInstance();
	return deployment.destroy;
});

describe("registration", () => {
	it("refuses a push host that is not listed", async () => {
		const unlistedHost = await startServer((_request, response) =>
			response.end(),
		);
		const { token } = createWebPushReceiver(`${unlistedHost.url}/topic`);

		await expect(
			createGateway(relay.url).register(token),
		).rejects.toMatchObject({ refusal: "pushHostNotListed" });
	});

	it("refuses an APNs token without an APNs key", async () => {
		const registration = createGateway(relay.url).register({
			channel: "apns",
			deviceToken: "ab".repeat(32),
		});

		await expect(registration).rejects.toMatchObject({
			refusal: "apnsKeyMissing",
		});
	});

	it("keeps the id of a device that registers again", async () => {
		const { relayDeviceId } = await subscribeDevice(relay.url);

		expect(
			await createGateway(relay.url, relayDeviceId).register(undefined),
		).toBe(relayDeviceId);
	});

	it("issues a new id in place of one that it does not know", async () => {
		expect(
			await createGateway(relay.url, "unknown").register(undefined),
		).toMatch(/^[\w-]{43}$/);
	});

	it("deletes the subscriptions with the device", async () => {
		const { gateway, webhookUrl } = await subscribeDevice(relay.url);

		await gateway.unregister();

		expect(await postGrab(webhookUrl)).toBe(404);
	});
});

describe("subscriptions", () => {
	it("keeps the secret when the events change, and ignores the removed event", async () => {
		const { gateway, connectionId, webhookUrl } = await subscribeDevice(
			relay.url,
		);

		await gateway.updateEvents(connectionId, ["import"]);

		expect(await postGrab(webhookUrl)).toBe(202);
		expect((await gateway.listAlerts()).items).toEqual([]);
	});

	it("replaces the secret when a connection subscribes again", async () => {
		const { gateway, connectionId, webhookUrl } = await subscribeDevice(
			relay.url,
		);

		const newSecret = await gateway.subscribe(connectionId, ["grab"]);

		expect(await postGrab(webhookUrl)).toBe(404);
		expect(await postGrab(gateway.getWebhookUrl(newSecret))).toBe(202);
	});

	it("deletes the secret and the alerts of an unsubscribed connection", async () => {
		const { gateway, connectionId, webhookUrl } = await subscribeDevice(
			relay.url,
		);
		await postGrab(webhookUrl);

		await gateway.unsubscribe(connectionId);

		expect(await postGrab(webhookUrl)).toBe(404);
		expect((await gateway.listAlerts()).items).toEqual([]);
	});

	it("names the limit when a device has too many", async () => {
		const { gateway } = await subscribeDevice(relay.url);
		await Promise.all(
			range(99).map((index) => gateway.subscribe(`connection-${index}`, [])),
		);

		await expect(gateway.subscribe("extra", [])).rejects.toThrow(
			"at most 100 subscriptions",
		);
	});
});

describe("isolation", () => {
	it.each([
		["get", "/v1/alerts"],
		["put", "/v1/devices/current"],
		["delete", "/v1/devices/current"],
		["post", "/v1/subscriptions/1"],
		["patch", "/v1/subscriptions/1"],
		["delete", "/v1/subscriptions/1"],
	] as const)("refuses %s %s without a device id", async (method, path) => {
		await request(relay.url)[method](path).expect(401);
	});

	it("does not list another device's alerts", async () => {
		const owner = await subscribeDevice(relay.url);
		const other = await subscribeDevice(relay.url);

		await postGrab(owner.webhookUrl);

		expect((await other.gateway.listAlerts()).items).toEqual([]);
	});

	it("does not change another device's subscription with the same connection id", async () => {
		const { gateway, connectionId, webhookUrl } = await subscribeDevice(
			relay.url,
		);
		const other = await subscribeDevice(relay.url);

		await other.gateway.subscribe(connectionId, []);
		await other.gateway.updateEvents(connectionId, []);
		await other.gateway.unsubscribe(connectionId);

		await postGrab(webhookUrl);
		expect((await gateway.listAlerts()).items).toHaveLength(1);
	});

	it("neither stores nor logs a device id or a webhook secret", async () => {
		const { relayDeviceId, webhookSecret, webhookUrl } = await subscribeDevice(
			relay.url,
		);

		await postGrab(webhookUrl);
		await request(webhookUrl).post("").type("json").send("{");

		const rows = await deployment.runQuery(
			`SELECT * FROM "Device" JOIN "Subscription" ON "idHash" = "deviceIdHash"`,
		);
		const recordedText = JSON.stringify(rows) + relay.getOutput();
		expect(recordedText).not.toContain(relayDeviceId);
		expect(recordedText).not.toContain(webhookSecret);
	});
});
