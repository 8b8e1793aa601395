import { range } from "es-toolkit";
import request from "supertest";
import { beforeAll, expect, it } from "vitest";
import {
	createRelayDeployment,
	type RelayDeployment,
	type RelayInstance,
} from "../../support/relay/relay-deployment";
import { postGrab, subscribeDevice } from "../../support/relay/relay-device";

let deployment: RelayDeployment;
let relay: RelayInstance;

beforeAll(async () => {
	deployment = await createRelayDeployment();
	relay = await deployment.startInstance();
	return deployment.destroy;
});

it("lists an alert as soon as its webhook is acknowledged", async () => {
	const { gateway, connectionId, webhookUrl } = await subscribeDevice(
		relay.url,
	);

	await postGrab(webhookUrl, "Echo Valley");

	expect((await gateway.listAlerts()).items).toMatchObject([
		{
			connectionId,
			event: "grab",
			title: "Grabbed Echo Valley",
			target: { type: "queue" },
			pushState: "notPushed",
		},
	]);
});

it("stores quotes, SQL syntax and emoji in a title as text", async () => {
	const { gateway, webhookUrl } = await subscribeDevice(relay.url);
	const title = `It's "$1"; -- $(date) 🎬`;

	await postGrab(webhookUrl, title);

	expect((await gateway.listAlerts()).items[0]?.title).toBe(`Grabbed ${title}`);
});

it("continues after the cursor when there is more than one page", async () => {
	const { gateway, webhookUrl } = await subscribeDevice(relay.url);
	await Promise.all(range(200).map(() => postGrab(webhookUrl)));
	await postGrab(webhookUrl, "Newest");

	const firstPage = await gateway.listAlerts();
	const secondPage = await gateway.listAlerts(firstPage.nextCursor);

	expect(firstPage.hasMore).toBe(true);
	expect(secondPage).toMatchObject({
		items: [{ title: "Grabbed Newest" }],
		hasMore: false,
	});
});

it.each(["abc", "-1", "99999999999"])(
	"refuses the cursor %s",
	async (cursor) => {
		const { gateway } = await subscribeDevice(relay.url);

		await expect(gateway.listAlerts(cursor)).rejects.toMatchObject({
			status: 400,
		});
	},
);

it.each(["", "{", "[]", '{"other":1}'])(
	"answers 400 to the webhook body '%s'",
	async (body) => {
		const { webhookUrl } = await subscribeDevice(relay.url);

		await request(webhookUrl).post("").type("json").send(body).expect(400);
	},
);

it("accepts a body just below 1 MB", async () => {
	const { webhookUrl } = await subscribeDevice(relay.url);

	expect(await postGrab(webhookUrl, "x".repeat(1_000_000))).toBe(202);
});

it("names the limit for a body above 1 MB", async () => {
	const { webhookUrl } = await subscribeDevice(relay.url);

	await request(webhookUrl)
		.post("")
		.send({ message: "x".repeat(2 ** 20) })
		.expect(413, /exceeds 1 MB/);
});

it("deletes alerts after 7 days", async () => {
	const { gateway, webhookUrl } = await subscribeDevice(relay.url);
	for (const ageHours of [167, 169]) {
		await postGrab(webhookUrl, `${ageHours} hours ago`);
		await deployment.runQuery(
			`UPDATE "Alert" SET "createdAt" = now() - interval '${ageHours} hours' WHERE "title" = 'Grabbed ${ageHours} hours ago'`,
		);
	}

	await deployment.startInstance();

	expect((await gateway.listAlerts()).items).toMatchObject([
		{ title: "Grabbed 167 hours ago" },
	]);
});
