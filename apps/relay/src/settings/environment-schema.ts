import { createPrivateKey } from "node:crypto";
import { readFileSync } from "node:fs";
import { attempt } from "es-toolkit";
import * as v from "valibot";

// Each check has its own message, because the default one quotes the value, which can be a secret.
const REQUIRED_MESSAGE = "is required";

function createIntegerSchema(min: number, max: number) {
	const message = `must be an integer from ${min} to ${max}`;
	return v.pipe(
		v.string(),
		v.transform(Number),
		v.check(
			(value) => Number.isInteger(value) && value >= min && value <= max,
			message,
		),
	);
}

function createPatternSchema(pattern: RegExp, message: string) {
	return v.pipe(v.string(), v.regex(pattern, message));
}

function createUrlSchema(protocols: string[]) {
	return v.pipe(
		v.string(),
		v.check(
			(text) => protocols.includes(URL.parse(text)?.protocol ?? ""),
			`must be a URL that starts with ${protocols.join(" or ")}`,
		),
	);
}

const originSchema = v.pipe(
	v.string(),
	v.trim(),
	v.check(
		(text) => /^https?:\/\/[^/?#@*]+\/?$/i.test(text) && URL.canParse(text),
		"must have the form https://host[:port]",
	),
	v.transform((text) => new URL(text).origin),
);

const appleIdSchema = createPatternSchema(
	/^[A-Z\d]{10}$/,
	"must be 10 upper-case letters or digits",
);

const privateKeyFileSchema = v.pipe(
	v.string(),
	v.rawTransform(({ dataset, addIssue, NEVER }) => {
		const [, key] = attempt(() =>
			createPrivateKey(readFileSync(dataset.value)),
		);
		if (key?.asymmetricKeyDetails?.namedCurve === "prime256v1") {
			return key;
		}
		addIssue({
			message: "must be the path of a readable P-256 private key (.p8)",
		});
		return NEVER;
	}),
);

export const environmentSchema = v.object(
	{
		DATABASE_URL: createUrlSchema(["postgresql:", "postgres:"]),
		HOST: v.optional(
			v.pipe(v.string(), v.ip("must be an IP address")),
			"127.0.0.1",
		),
		PORT: v.optional(createIntegerSchema(1, 65_535), "4600"),
		TRUSTED_PROXY_COUNT: v.optional(createIntegerSchema(0, 10), "0"),
		RATE_LIMIT_PER_MINUTE: v.optional(createIntegerSchema(1, 1_000_000), "600"),
		PUSH_ORIGINS: v.optional(
			v.pipe(
				v.string(),
				v.transform((list) => list.split(",")),
				v.array(originSchema),
			),
		),
		VAPID_SUBJECT: createUrlSchema(["mailto:", "https:"]),
		VAPID_PUBLIC_KEY: createPatternSchema(
			/^B[\w-]{86}$/,
			"must be a P-256 public key in base64url",
		),
		VAPID_PRIVATE_KEY: createPatternSchema(
			/^[\w-]{43}$/,
			"must be a P-256 private key in base64url",
		),
	},
	REQUIRED_MESSAGE,
);

export const apnsEnvironmentSchema = v.object(
	{
		APNS_KEY_FILE: privateKeyFileSchema,
		APNS_KEY_ID: appleIdSchema,
		APNS_TEAM_ID: appleIdSchema,
		APNS_BUNDLE_ID: v.optional(
			createPatternSchema(/^[\w.-]+$/, "must be a bundle identifier"),
			"app.palmrack",
		),
		APNS_ORIGIN: v.optional(originSchema, "https://api.push.apple.com"),
	},
	REQUIRED_MESSAGE,
);
