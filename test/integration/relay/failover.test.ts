import { once } from "node:events";
import { difference, range } from "es-toolkit";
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

it("delivers every acknowledged alert when one of two instances is killed", async () => {
	const deployment = await createRelayDeployment();
	onTestFinished(deployment.destroy);
	const deliveredMessages: Buffer[] = [];
	let hasFirstPush = false;
	const pushHost = await startPushHost(async ({ body }, response) => {
		if (hasFirstPush) {
			deliveredMessages.push(body);
		} else {
			// The first push stays in flight until its sender dies, and is not delivered.
			hasFirstPush = true;
			await once(response, "close");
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
	const postWebhook = async (index: number) => {
		const { url } = index % 2 === 0 ? killedInstance : survivingInstance;
		const status = await postGrab(
			`${url}/v1/webhooks/${webhookSecret}`,
			`Series ${index}`,
		).catch(() => undefined);
		if (status === 202) {
			acknowledgedTitles.push(`Grabbed Series ${index}`);
		}
	};
	// Suspending the other instance makes the one to be killed claim the first job.
	survivingInstance.child.kill("SIGSTOP");
	await postWebhook(0);
	await waitUntil(async () => hasFirstPush, "the first push is in flight");
	survivingInstance.child.kill("SIGCONT");

	await pLimit(20).map(range(1, WEBHOOK_COUNT), (index) => {
		if (index === KILL_INDEX) {
			killedInstance.child.kill("SIGKILL");
		}
		return postWebhook(index);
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
	expect(deliveredTitles).toContain("Grabbed Series 0");
	expect(acknowledgedTitles.length).toBeGreaterThan(WEBHOOK_COUNT / 2);
	expect(difference(acknowledgedTitles, deliveredTitles)).toEqual([]);
});
