import * as v from "valibot";

export const authTypes = [
	"apiKey",
	"token",
	"basic",
	"password",
	"sshKey",
] as const;
export type AuthType = (typeof authTypes)[number];

const loginSchema = v.object({
	username: v.string(),
	password: v.string(),
});
export type Login = v.InferOutput<typeof loginSchema>;

const credentialsSchema = v.variant("authType", [
	v.object({ authType: v.literal("apiKey"), apiKey: v.string() }),
	v.object({ authType: v.literal("token"), token: v.string() }),
	v.object({ authType: v.literal("basic"), ...loginSchema.entries }),
	v.object({ authType: v.literal("password"), ...loginSchema.entries }),
	v.object({
		authType: v.literal("sshKey"),
		username: v.string(),
		privateKey: v.string(),
	}),
]);
export type Credentials = v.InferOutput<typeof credentialsSchema>;

const customHeaderSchema = v.object({ key: v.string(), value: v.string() });
export type CustomHeader = v.InferOutput<typeof customHeaderSchema>;

/** The part of a connection that only the secure store holds. */
export const connectionSecretsSchema = v.object({
	credentials: credentialsSchema,
	headers: v.array(customHeaderSchema),
	/** Basic authentication for a reverse proxy, taken from each typed URL. */
	proxyLogins: v.object({
		primary: v.optional(loginSchema),
		fallback: v.optional(loginSchema),
	}),
});
export type ConnectionSecrets = v.InferOutput<typeof connectionSecretsSchema>;

export function usesPassword(authType: AuthType): boolean {
	return authType === "basic" || authType === "password";
}

/** Returns the key, token, password or private key in `credentials`. */
export function getSecret(credentials: Credentials): string {
	switch (credentials.authType) {
		case "apiKey":
			return credentials.apiKey.trim();
		case "token":
			return credentials.token.trim();
		case "sshKey":
			return credentials.privateKey;
		default:
			return credentials.password;
	}
}

/** Returns "" for an authentication type without a username. */
export function getUsername(credentials: Credentials): string {
	return "username" in credentials ? credentials.username.trim() : "";
}

export function createCredentials(
	authType: AuthType,
	secret: string,
	username = "",
): Credentials {
	switch (authType) {
		case "apiKey":
			return { authType, apiKey: secret };
		case "token":
			return { authType, token: secret };
		case "sshKey":
			return { authType, username, privateKey: secret };
		default:
			return { authType, username, password: secret };
	}
}
