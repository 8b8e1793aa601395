import {
	getSelfSignedHosts,
	listHosts,
	parseServiceUrl,
	type ServiceDefinition,
} from "@palmrack/api";
import {
	authTypes,
	type Connection,
	type ConnectionSecrets,
	connectionSecretsSchema,
	createCredentials,
	getSecret,
	getUsername,
	type Host,
	usesPassword,
} from "@palmrack/models";
import { compact, uniq } from "es-toolkit";
import * as v from "valibot";
import type { ConnectionInput } from "../../runtime/connection-lifecycle";

/** The fields and their types. `createConnectionFormSchema` adds the rules. */
export const connectionFormShape = v.object({
	name: v.string(),
	primaryUrl: v.string(),
	fallbackUrl: v.string(),
	lanSsids: v.array(v.object({ ssid: v.string() })),
	authType: v.picklist(authTypes),
	username: v.string(),
	/** The API key, token or password. */
	secret: v.string(),
	/** Apart from `secret`, so that a change of `authType` never sends it as a password. */
	privateKey: v.string(),
	headers: connectionSecretsSchema.entries.headers,
	/** The stored proxy logins. The editor shows URLs without them. */
	proxyLogins: connectionSecretsSchema.entries.proxyLogins,
	allowSelfSigned: v.boolean(),
	selfSignedScope: v.picklist(["primary", "fallback", "both"]),
	enabled: v.boolean(),
});
export type ConnectionFormValues = v.InferOutput<typeof connectionFormShape>;

/** The connection that the editor adds or changes. */
export interface EditorTarget {
	id: string;
	definition: ServiceDefinition;
	/** Absent for a new connection. */
	stored?: Connection;
}

export function getFormValues(
	{ definition, stored }: EditorTarget,
	secrets?: ConnectionSecrets,
): ConnectionFormValues {
	const [firstSelfSignedHost = "primary", secondSelfSignedHost] = stored
		? getSelfSignedHosts(stored)
		: [];
	const storedSecret = secrets ? getSecret(secrets.credentials) : "";
	const hasPrivateKey = stored?.authType === "sshKey";
	return {
		name: stored?.name ?? definition.displayName,
		primaryUrl: stored?.primaryUrl ?? "",
		fallbackUrl: stored?.fallbackUrl ?? "",
		lanSsids: stored?.lanSsids.map((ssid) => ({ ssid })) ?? [],
		authType: stored?.authType ?? definition.authTypes[0],
		username: secrets ? getUsername(secrets.credentials) : "",
		secret: hasPrivateKey ? "" : storedSecret,
		privateKey: hasPrivateKey ? storedSecret : "",
		headers:
			secrets?.headers ??
			stored?.headerNames.map((key) => ({ key, value: "" })) ??
			[],
		proxyLogins: secrets?.proxyLogins ?? {},
		allowSelfSigned: stored?.allowSelfSigned ?? false,
		selfSignedScope: secondSelfSignedHost ? "both" : firstSelfSignedHost,
		enabled: stored?.enabled ?? true,
	};
}

/** Returns the URL and proxy login that `host` will use. A stored login never follows to another origin. */
export function resolveAddress(
	{ definition, stored }: EditorTarget,
	host: Host,
	input: string,
	storedLogins: ConnectionSecrets["proxyLogins"],
) {
	const address = parseServiceUrl(input, definition);
	const storedUrl = stored?.[`${host}Url`];
	const isSameOrigin =
		address &&
		storedUrl &&
		new URL(address.url).origin === new URL(storedUrl).origin;
	return (
		address && {
			url: address.url,
			login: address.login ?? (isSameOrigin ? storedLogins[host] : undefined),
		}
	);
}

/** `values` must have passed the form's schema. */
export function toConnectionInput(
	target: EditorTarget,
	values: ConnectionFormValues,
): ConnectionInput {
	const primary = resolveAddress(
		target,
		"primary",
		values.primaryUrl,
		values.proxyLogins,
	);
	const fallback = resolveAddress(
		target,
		"fallback",
		values.fallbackUrl,
		values.proxyLogins,
	);
	const urls = {
		primaryUrl: primary?.url ?? values.primaryUrl,
		fallbackUrl: fallback?.url,
	};
	const secret = usesPassword(values.authType)
		? values.secret
		: values.secret.trim();
	return {
		draft: {
			id: target.id,
			kind: target.definition.kind,
			name: values.name.trim(),
			...urls,
			lanSsids: uniq(compact(values.lanSsids.map(({ ssid }) => ssid.trim()))),
			allowSelfSigned: values.allowSelfSigned,
			selfSignedHosts:
				fallback && values.selfSignedScope !== "both"
					? [values.selfSignedScope]
					: listHosts(urls),
			identityExemptHosts:
				target.stored?.identityExemptHosts.filter(
					(host) => target.stored?.[`${host}Url`] === urls[`${host}Url`],
				) ?? [],
			enabled: values.enabled,
		},
		secrets: {
			credentials: createCredentials(
				values.authType,
				values.authType === "sshKey" ? values.privateKey : secret,
				values.username.trim(),
			),
			headers: values.headers
				.map(({ key, value }) => ({ key: key.trim(), value: value.trim() }))
				.filter(({ key }) => key !== ""),
			proxyLogins: { primary: primary?.login, fallback: fallback?.login },
		},
	};
}
