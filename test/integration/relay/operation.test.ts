import request from "supertest";
import { afterEach, beforeAll, expect, it } from "vitest";
import {
	createRelayDeployment,
	type RelayDeployment,
} from "../../support/relay/relay-deployment";
import { postGrab, subscribeDevice } from "../../support/relay/relay-device";
import { waitUntil } from "../../support/server-process";

let deployment: RelayDeployment;

beforeAll(async () => {
	deployment = await createRelayDeployment();
	return deployment.destroy;
});
afterEach(() => deployment.stopInstances());

it.each([
	["PORT", "eighty"],
	// The database that the tests are given has no migrations.
	["DATABASE_URL", process.env.DATABASE_URL],
])("exits at start-up and names a bad %s", async (name, value) => {
	const { child, getOutput } = await deployment.spawnInstance({
		[name]: value,
	});

	await waitUntil(async () => child.exitCode !== null, "the relay exits");

	expect(child.exitCode).toBe(1);
	expect(getOutput()).toContain(`${name} must`);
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
