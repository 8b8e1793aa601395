import { generateKeyPairSync, randomBytes } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { jwtVerify } from "jose";
import { beforeAll, beforeEach, expect, it } from "vitest";
import {
	type ApnsServer,
	startApnsServer,
} from "../../support/relay/apns-server";
import {
	createRelayDeployment,
	type RelayInstance,
} from "../../support/relay/relay-deployment";
import {
	listSettledAlerts,
	postGrab,
	subscribeDevice,
} from "../../support/relay/relay-device";

const { privateKey, publicKey } = generateKeyPairSync("ec", {
	namedCurve: "P-256",
});
const deviceToken = randomBytes(32).toString("hex");
let apns: ApnsServer;
let relay: RelayInstance;

beforeAll(async () => {
	apns = await startApnsServer();
	return apns.stop;
});

beforeAll(async () => {
	const keyDirectory = await mkdtemp(path.join(tmpdir(), "palmrack-apns-"));
	const keyFile = path.join(keyDirectory, "key.p8");
	await writeFile(keyFile, privateKey.export({ type: "pkcs8", format: "pem" }));
	const deployment = await createRelayDeployment();
	relay = await deployment.startInstance({
		APNS_ORIGIN: apns.url,
		APNS_KEY_FILE: keyFile,
		APNS_KEY_ID: "KEY1234567",
		APNS_TEAM_ID: "TEAM123456",
	});
	await rm(keyDirectory, { recursive: true });
	return deployment.destroy;
});

beforeEach(() => {
	apns.requests.length = 0;
});

/** Raises `grabCount` alerts for a new iPhone, one after another, and returns their push states. */
async function pushGrabs(grabCount: number): Promise<string[]> {
	const { gateway, webhookUrl } = await subscribeDevice(relay.url, {
		channel: "apns",
		deviceToken,
	});
	for (let index = 0; index < grabCount; index++) {
		await listSettledAlerts(gateway);
		await postGrab(webhookUrl, "Echo Valley");
	}
	return (await listSettledAlerts(gateway)).map(({ pushState }) => pushState);
}

it("sends an alert that iOS displays, with its link under body", async () => {
	await pushGrabs(1);

	expect(apns.requests).toMatchObject([
		{
			headers: {
				":path": `/3/device/${deviceToken}`,
				"apns-topic": "app.palmrack",
				"apns-push-type": "alert",
				"apns-collapse-id": expect.stringMatching(/^\d+$/),
			},
			body: {
				aps: { alert: { title: "Grabbed Echo Valley" } },
				body: { url: expect.stringContaining("palmrack://alerts/open?") },
			},
		},
	]);
});

it("signs the provider token with the operator's key", async () => {
	await pushGrabs(1);

	const jwt = String(apns.requests[0]?.headers.authorization).replace(
		"bearer ",
		"",
	);
	expect(await jwtVerify(jwt, publicKey, { maxTokenAge: "1h" })).toMatchObject({
		protectedHeader: { alg: "ES256", kid: "KEY1234567" },
		payload: { iss: "TEAM123456" },
	});
});

it("reuses the provider token", async () => {
	await pushGrabs(2);

	const [first, second] = apns.requests;
	expect(second?.headers.authorization).toBe(first?.headers.authorization);
});

it("retries on a new connection after APNs disconnects", async () => {
	apns.failures.push("disconnect");

	expect(await pushGrabs(1)).toEqual(["pushed"]);
	expect(apns.requests).toHaveLength(2);
});

it("removes a token that APNs reports as unregistered", async () => {
	apns.failures.push({ status: 410, reason: "Unregistered" });

	expect(await pushGrabs(2)).toEqual(["notPushed", "notPushed"]);
});

it("keeps a token that APNs refuses for another reason", async () => {
	apns.failures.push({ status: 400, reason: "BadDeviceToken" });

	expect(await pushGrabs(2)).toEqual(["notPushed", "pushed"]);
});
