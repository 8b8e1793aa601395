import { once } from "node:events";
import request from "supertest";
import { afterEach, beforeAll, expect, it } from "vitest";
import {
	createRelayDeployment,
	type RelayDeployment,
} from "../../support/relay/relay-deployment";
import { postGrab, subscribeDevice } from "../../support/relay/relay-device";

let deployment: RelayDeployment;

beforeAll(async () => {
	deployment = await createRelayDeployment();
	return deployment.destroy;
});
afterEach(() => deployment.stopInstances());

async function runUntilExit(settings: NodeJS.Dict<string>) {
	const { child, getOutput } = await deployment.spawnInstance(settings);
	const [exitCode] = await once(child, "close");
	return { exitCode, output: getOutput() };
}

it("exits at start-up and names an invalid setting", async () => {
	const result = await runUntilExit({ PORT: "eighty" });

	expect(result).toEqual({
		exitCode: 1,
		output: expect.stringContaining("PORT must"),
	});
});

it("exits at start-up and names DATABASE_URL when the database is missing", async () => {
	const { href } = new URL("/palmrack_missing", process.env.DATABASE_URL);

	const result = await runUntilExit({ DATABASE_URL: href });

	expect(result).toEqual({
		exitCode: 1,
		output: expect.stringContaining("DATABASE_URL must"),
	});
});

it("sends security headers", async () => {
	const relay = await deployment.startInstance();

	await request(relay.url)
		.get("/health")
		.expect("x-content-type-options", "nosniff");
});

it("describes its request bodies in OpenAPI", async () => {
	const relay = await deployment.startInstance();

	const { body } = await request(relay.url).get("/docs-json");

	const { content } =
		body.paths["/v1/subscriptions/{connectionId}"].post.requestBody;
	expect(content["application/json"].schema.required).toEqual(["events"]);
});

it("limits the request rate of each client behind a proxy", async () => {
	const relay = await deployment.startInstance({
		RATE_LIMIT_PER_MINUTE: "2",
		TRUSTED_PROXY_COUNT: "1",
	});
	const registerFrom = (address: string) =>
		request(relay.url)
			.post("/v1/devices")
			.set("x-forwarded-for", address)
			.send({});

	await registerFrom("127.0.0.2").expect(201);
	await registerFrom("127.0.0.2").expect(201);

	await registerFrom("127.0.0.2").expect(429, /2 requests per minute/);
	await registerFrom("127.0.0.3").expect(201);
});

it("accepts webhooks again after PostgreSQL closes its connections", async () => {
	const relay = await deployment.startInstance();
	const { webhookUrl } = await subscribeDevice(relay.url);

	await deployment.runQuery(
		"SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()",
	);

	await expect.poll(() => postGrab(webhookUrl), { timeout: 30_000 }).toBe(202);
});
