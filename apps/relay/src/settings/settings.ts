import { createECDH } from "node:crypto";
import { attempt, pickBy } from "es-toolkit";
import * as v from "valibot";
import { apnsEnvironmentSchema, environmentSchema } from "./environment-schema";

/** The injection token of `Settings`. */
export const SETTINGS = Symbol("Settings");

export type Settings = ReturnType<typeof parseSettings>;
export type ApnsSettings = v.InferOutput<typeof apnsSettingsSchema>;

function isKeyPair(publicKey: string, privateKey: string): boolean {
	const keyPair = createECDH("prime256v1");
	const [error] = attempt(() => keyPair.setPrivateKey(privateKey, "base64url"));
	return !error && keyPair.getPublicKey("base64url") === publicKey;
}

const baseSettingsSchema = v.pipe(
	environmentSchema,
	v.forward(
		v.check(
			(variables) =>
				isKeyPair(variables.VAPID_PUBLIC_KEY, variables.VAPID_PRIVATE_KEY),
			"must match VAPID_PRIVATE_KEY",
		),
		["VAPID_PUBLIC_KEY"],
	),
	v.transform((variables) => ({
		databaseUrl: variables.DATABASE_URL,
		host: variables.HOST,
		port: variables.PORT,
		trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
		rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
		pushOrigins: variables.PUSH_ORIGINS ?? [],
		vapid: {
			subject: variables.VAPID_SUBJECT,
			publicKey: variables.VAPID_PUBLIC_KEY,
			privateKey: variables.VAPID_PRIVATE_KEY,
		},
	})),
);

const apnsSettingsSchema = v.pipe(
	apnsEnvironmentSchema,
	v.transform((variables) => ({
		privateKey: variables.APNS_KEY_FILE,
		keyId: variables.APNS_KEY_ID,
		teamId: variables.APNS_TEAM_ID,
		bundleId: variables.APNS_BUNDLE_ID,
		origin: variables.APNS_ORIGIN,
	})),
);

/** Throws an error that names every invalid variable. An empty variable counts as unset. */
export function parseSettings(environment: NodeJS.ProcessEnv) {
	const variables = pickBy(environment, (value) => Boolean(value));
	const hasApnsVariable = Object.keys(variables).some((name) =>
		name.startsWith("APNS_"),
	);
	const base = v.safeParse(baseSettingsSchema, variables);
	const apns = v.safeParse(
		v.optional(apnsSettingsSchema),
		hasApnsVariable ? variables : undefined,
	);
	if (!base.success || !apns.success) {
		const issues = [...(base.issues ?? []), ...(apns.issues ?? [])];
		const lines = issues.map(
			({ path, message }) => `  ${path?.[0].key} ${message}`,
		);
		throw new Error(["Invalid settings:", ...lines].join("\n"));
	}
	return { ...base.output, apns: apns.output };
}
