import { delay, difference, range } from "es-toolkit";
import pLimit from "p-limit";
import { expect, it, onTestFinished } from "vitest";
import { startPushHost } from "../../support/relay/push-host";
import { createRelayDeployment } from "../../support/relay/relay-deployment";
import {
	createWebPushReceiver,
	postGrab,
	subscribeDevice,
} from "../../support/relay/relay-device";
import { waitUntil } from "../../support/server-process";

const WEBHOOK_COUNT = 1_000;
const KILL_INDEX = 400;
/** Long enough that the killed instance has pushes in flight. */
const PUSH_LATENCY_MS = 300;

it("delivers every acknowledged alert when one of two instances is killed", async () => {
	const deployment = await createRelayDeployment();
	onTestFinished(deployment.destroy);
	const deliveredMessages: Buffer[] = [];
	let interruptedCount = 0;
	const pushHost = await startPushHost(async ({ body }, response) => {
		await delay(PUSH_LATENCY_MS);
		if (response.destroyed) {
			interruptedCount++;
		} else {
			deliveredMessages.push(body);
		}
		return 201;
	});
	onTestFinished(pushHost.stop);
	const settings = { PUSH_ORIGINS: pushHost.url };
	const [survivingInstance, killedInstance] = await Promise.all([
		deployment.startInstance(settings),
		deployment.startInstance(settings),
	]);
	const receiver = createWebPushReceiver(`${pushHost.url}/topic`);
	const { webhookSecret } = await subscribeDevice(
		survivingInstance.url,
		receiver.token,
	);
	const acknowledgedTitles: string[] = [];

	await pLimit(20).map(range(WEBHOOK_COUNT), async (index) => {
		if (index === KILL_INDEX) {
			killedInstance.child.kill("SIGKILL");
		}
		const { url } = index % 2 === 0 ? survivingInstance : killedInstance;
		const status = await postGrab(
			`${url}/v1/webhooks/${webhookSecret}`,
			`Series ${index}`,
		).catch(() => undefined);
		if (status === 202) {
			acknowledgedTitles.push(`Grabbed Series ${index}`);
		}
	});
	await waitUntil(async () => {
		const rows = await deployment.runQuery(
			`SELECT 1 FROM "Alert" WHERE "pushState" = 'pending' AND "title" = ANY($1)`,
			[acknowledgedTitles],
		);
		return rows.length === 0;
	}, "no acknowledged alert is pending");

	const deliveredTitles = deliveredMessages.map(
		(message) => receiver.decryptMessage(message).title,
	);
	expect(interruptedCount).toBeGreaterThan(0);
	expect(acknowledgedTitles.length).toBeGreaterThan(WEBHOOK_COUNT / 2);
	expect(difference(acknowledgedTitles, deliveredTitles)).toEqual([]);
});
