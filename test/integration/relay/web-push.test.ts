import { setTimeout as delay } from "node:timers/promises";
import { afterEach, beforeAll, expect, it, onTestFinished } from "vitest";
import { type PushHandler, startPushHost } from "../../support/relay/push-host";
import {
	createRelayDeployment,
	type RelayDeployment,
} from "../../support/relay/relay-deployment";
import {
	createWebPushReceiver,
	listSettledAlerts,
	postGrab,
	subscribeDevice,
} from "../../support/relay/relay-device";
import { waitUntil } from "../../support/server-process";

let deployment: RelayDeployment;

beforeAll(async () => {
	deployment = await createRelayDeployment();
	return deployment.destroy;
});
afterEach(() => deployment.stopInstances());

async function startScenario(handlePush?: PushHandler) {
	const pushHost = await startPushHost(handlePush);
	onTestFinished(pushHost.stop);
	const relay = await deployment.startInstance({ PUSH_ORIGINS: pushHost.url });
	const { token } = createWebPushReceiver(`${pushHost.url}/first-topic`);
	const waitForPush = () =>
		waitUntil(async () => pushHost.requests.length > 0, "a push arrives");
	return {
		pushHost,
		relay,
		waitForPush,
		...(await subscribeDevice(relay.url, token)),
	};
}

it("signs a push with the VAPID key that it gives to devices", async () => {
	const { pushHost, gateway, webhookUrl, waitForPush } = await startScenario();
	const { vapidPublicKey } = await gateway.getRelayInfo();

	await postGrab(webhookUrl);
	await waitForPush();

	expect(pushHost.requests[0]?.headers.authorization).toContain(
		`k=${vapidPublicKey}`,
	);
});

it("retries until the push host accepts the alert", async () => {
	const statuses = [503, 429];
	const { pushHost, gateway, webhookUrl } = await startScenario(
		() => statuses.shift() ?? 201,
	);

	await postGrab(webhookUrl);

	expect(await listSettledAlerts(gateway)).toMatchObject([
		{ pushState: "pushed" },
	]);
	expect(pushHost.requests).toHaveLength(3);
});

it("stops pushing to an expired token and keeps the alerts for listing", async () => {
	const { pushHost, gateway, webhookUrl } = await startScenario(() => 410);
	await postGrab(webhookUrl);
	await listSettledAlerts(gateway);

	await postGrab(webhookUrl);

	expect(await listSettledAlerts(gateway)).toMatchObject([
		{ pushState: "notPushed" },
		{ pushState: "notPushed" },
	]);
	expect(pushHost.requests).toHaveLength(1);
});

it("pushes to a changed token, although the old one is then reported as expired", async () => {
	const status = Promise.withResolvers<number>();
	const { pushHost, gateway, webhookUrl, waitForPush } = await startScenario(
		() => status.promise,
	);
	await postGrab(webhookUrl);
	await waitForPush();

	await gateway.register(
		createWebPushReceiver(`${pushHost.url}/second-topic`).token,
	);
	status.resolve(410);
	await listSettledAlerts(gateway);
	await postGrab(webhookUrl);
	await listSettledAlerts(gateway);

	expect(pushHost.requests.map(({ path }) => path)).toEqual([
		"/first-topic",
		"/second-topic",
	]);
});

it("follows no redirect from a push host", async () => {
	const { pushHost, gateway, webhookUrl } = await startScenario(
		(_request, response) => {
			response.setHeader("location", "/moved");
			return 307;
		},
	);

	await postGrab(webhookUrl);

	expect(await listSettledAlerts(gateway)).toMatchObject([
		{ pushState: "notPushed" },
	]);
	expect(pushHost.requests).toHaveLength(1);
});

it("stops pushing to a host that the operator no longer lists", async () => {
	const { pushHost, relay, gateway, webhookUrl } = await startScenario();
	await relay.stop();
	await deployment.startInstance({ PORT: new URL(relay.url).port });

	await postGrab(webhookUrl);

	expect(await listSettledAlerts(gateway)).toMatchObject([
		{ pushState: "notPushed" },
	]);
	expect(pushHost.requests).toEqual([]);
});

it("logs a refused push without its endpoint", async () => {
	const { relay, gateway, webhookUrl } = await startScenario(() => 403);

	await postGrab(webhookUrl);
	await listSettledAlerts(gateway);

	expect(relay.getOutput()).toContain("answered 403");
	expect(relay.getOutput()).not.toContain("first-topic");
});

it("finishes a push in flight before it exits on SIGTERM", async () => {
	const { relay, connectionId, webhookUrl, waitForPush } = await startScenario(
		() => delay(1_500, 201),
	);
	await postGrab(webhookUrl);
	await waitForPush();

	await relay.stop();

	const rows = await deployment.runQuery(
		`SELECT "pushState" FROM "Alert" WHERE "connectionId" = $1`,
		[connectionId],
	);
	expect(rows).toEqual([{ pushState: "pushed" }]);
	expect(relay.child.exitCode).toBe(0);
});
