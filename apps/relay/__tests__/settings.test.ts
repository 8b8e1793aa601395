import { attempt } from "es-toolkit";
import { expect, it } from "vitest";
import { generateVAPIDKeys } from "web-push";
import { PushService } from "../src/push/push.service";
import { parseSettings } from "../src/settings/settings";

const vapidKeys = generateVAPIDKeys();
const environment = {
	DATABASE_URL: "postgresql://database.test/palmrack",
	VAPID_SUBJECT: "mailto:operator@example.test",
	VAPID_PUBLIC_KEY: vapidKeys.publicKey,
	VAPID_PRIVATE_KEY: vapidKeys.privateKey,
};

it("listens on loopback and pushes to no host by default", () => {
	expect(parseSettings(environment)).toMatchObject({
		host: "127.0.0.1",
		pushOrigins: [],
		apns: undefined,
	});
});

it("treats an empty variable as unset", () => {
	const settings = parseSettings({
		...environment,
		PORT: "",
		APNS_KEY_FILE: "",
	});

	expect(settings).toMatchObject({ port: 4600, apns: undefined });
});

it("normalises PUSH_ORIGINS", () => {
	const { pushOrigins } = parseSettings({
		...environment,
		PUSH_ORIGINS: "HTTPS://Push.test:443/ , http://nas.test:8080",
	});

	expect(pushOrigins).toEqual(["https://push.test", "http://nas.test:8080"]);
});

it.each([
	["DATABASE_URL", "mysql://database.test"],
	["HOST", "all"],
	["PORT", "65536"],
	["RATE_LIMIT_PER_MINUTE", "1.5"],
	["PUSH_ORIGINS", "push.test"],
	["PUSH_ORIGINS", "https://push.test/topic"],
	["PUSH_ORIGINS", "https://*.push.test"],
	["VAPID_SUBJECT", "operator@example.test"],
	["VAPID_PRIVATE_KEY", "short"],
	["APNS_KEY_FILE", "missing.p8"],
])("names %s when it is %s", (name, value) => {
	expect(() => parseSettings({ ...environment, [name]: value })).toThrow(
		`${name} must`,
	);
});

it("names every missing variable at once", () => {
	expect(() => parseSettings({ APNS_KEY_ID: "KEY1234567" })).toThrow(
		/DATABASE_URL is required.*VAPID_PRIVATE_KEY is required.*APNS_TEAM_ID is required/s,
	);
});

it("refuses VAPID keys from different pairs", () => {
	const { publicKey } = generateVAPIDKeys();

	expect(() =>
		parseSettings({ ...environment, VAPID_PUBLIC_KEY: publicKey }),
	).toThrow("VAPID_PUBLIC_KEY must match VAPID_PRIVATE_KEY");
});

it("does not quote an invalid value", () => {
	const [error] = attempt(() =>
		parseSettings({
			...environment,
			DATABASE_URL: "user:secret@database.test",
		}),
	);

	expect(String(error)).toContain("DATABASE_URL");
	expect(String(error)).not.toContain("secret");
});

it.each([
	["https://push.test/topic?up=1", undefined],
	["https://PUSH.test:443/topic", undefined],
	["http://push.test/topic", "pushHostNotListed"],
	["https://push.test:8443/topic", "pushHostNotListed"],
	["https://push.test.other.test/topic", "pushHostNotListed"],
	["https://push.test@other.test/topic", "pushHostNotListed"],
	["https://user:secret@push.test/topic", "pushHostNotListed"],
])(
	"gives the endpoint %s the refusal %s when PUSH_ORIGINS is https://push.test",
	(endpoint, expectedRefusal) => {
		const pushService = new PushService(
			parseSettings({ ...environment, PUSH_ORIGINS: "https://push.test" }),
		);

		const refusal = pushService.findRefusal({
			channel: "webPush",
			endpoint,
			publicKey: "",
			authSecret: "",
		});

		expect(refusal?.refusal).toBe(expectedRefusal);
	},
);
