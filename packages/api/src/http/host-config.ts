import {
	type Connection,
	type ConnectionSecrets,
	type Credentials,
	type CustomHeader,
	getSecret,
	getUsername,
	type Host,
} from "@palmrack/models";
import { getHostUrl, getSelfSignedHosts } from "../hosts/order-hosts";
import { parseServiceUrl, splitEndpointUrl } from "../hosts/service-url";
import type { HttpServiceDefinition } from "../service-definition";
import { ServiceError } from "../service-error";
import { encodeBasicAuthorization, encodeComponent } from "./encoding";

/** Shorter values, such as a header value of "1", also occur in ordinary text. */
const MIN_REDACTED_LENGTH = 4;

/** The fields of a connection that a client needs. */
export interface ClientConnection
	extends Pick<
		Connection,
		| "kind"
		| "primaryUrl"
		| "fallbackUrl"
		| "lanSsids"
		| "allowSelfSigned"
		| "selfSignedHosts"
	> {
	headers: CustomHeader[];
	proxyLogins?: ConnectionSecrets["proxyLogins"];
	identityExemptHosts?: Host[];
}

/** Everything that requests to one host of a connection have in common. */
export interface HostConfig {
	baseUrl: string;
	/** Replaces the `path` of every request. */
	endpointPath?: string;
	/** Custom headers and the proxy's `authorization`, with lower-case names. */
	headers: Record<string, string>;
	credentials: Credentials;
	allowSelfSigned: boolean;
}

export function createHostConfig(
	definition: HttpServiceDefinition,
	connection: ClientConnection,
	credentials: Credentials,
	host: Host,
): HostConfig {
	const address = parseServiceUrl(getHostUrl(connection, host), definition);
	if (!address) {
		throw new ServiceError("unreachable", { reason: "invalidAddress" });
	}
	const login = address.login ?? connection.proxyLogins?.[host];
	const customHeaders = connection.headers.map(({ key, value }) => [
		key.trim().toLowerCase(),
		value.trim(),
	]);
	return {
		...splitEndpointUrl(address.url, definition),
		headers: {
			...(login && {
				authorization: encodeBasicAuthorization(login.username, login.password),
			}),
			...Object.fromEntries(customHeaders),
		},
		credentials,
		allowSelfSigned: getSelfSignedHosts(connection).includes(host),
	};
}

/** Removes the host name, every secret in `config` and `sessionSecrets` from `text`, which a server may have echoed. */
export function redactSecrets(
	{ baseUrl, credentials, headers }: HostConfig,
	sessionSecrets: string[],
	text: string,
): string {
	const secret = getSecret(credentials);
	const { host, hostname } = new URL(baseUrl);
	const headerValues = [
		...Object.values(headers),
		encodeBasicAuthorization(getUsername(credentials), secret),
	];
	return (
		[
			...headerValues.map((value) => value.replace(/^(Basic|Bearer) /i, "")),
			...sessionSecrets,
			secret,
			encodeComponent(secret),
			host,
			// A name without a dot, such as "media", is also an ordinary word.
			hostname.includes(".") ? hostname : "",
		]
			.filter((value) => value.length >= MIN_REDACTED_LENGTH)
			// Longest first, because one value can contain another.
			.sort((left, right) => right.length - left.length)
			.reduce(
				(redactedText, value) => redactedText.replaceAll(value, "[hidden]"),
				text,
			)
	);
}
