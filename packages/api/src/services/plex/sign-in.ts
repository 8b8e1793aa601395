import { sortBy } from "es-toolkit";
import * as v from "valibot";
import { runAbortable } from "../../abort";
import { addHeaders } from "../../http/authenticator";
import { encodeComponent, encodeQuery } from "../../http/encoding";
import { HostChannel } from "../../http/host-channel";
import { DEFAULT_DEVICE_ID } from "../../http/host-session";
import { mapCommonError } from "../../http/response-error";
import {
	DEFAULT_TIMEOUT_MS,
	type ServiceRequest,
} from "../../http/service-request";
import { parseRows, rowsSchema } from "../../http/service-response";
import type { AccountUrls, OwnedServer, WebSignInOptions } from "../../sign-in";
import {
	booleanOrFalse,
	CLIENT_NAME,
	optionalText,
	textSchema,
} from "../media/fields";

export const PLEX_ACCOUNT_URLS: AccountUrls = {
	pinsBaseUrl: "https://plex.tv",
	resourcesBaseUrl: "https://clients.plex.tv",
	signInPageUrl: "https://app.plex.tv/auth",
};

/** A server on a Docker host also lists its bridge networks, which no phone can reach. */
const DOCKER_ADDRESS_PATTERN = /\/\/172[.-](1[7-9]|2\d|3[01])[.-]/;

const pinSchema = v.object({ id: textSchema, code: textSchema });
const approvalSchema = v.object({ authToken: optionalText });
const ownedServerSchema = v.object({
	clientIdentifier: textSchema,
	name: textSchema,
	owned: v.literal(true),
	provides: v.pipe(v.string(), v.includes("server")),
	accessToken: textSchema,
	connections: v.array(
		v.object({ uri: v.string(), local: booleanOrFalse, relay: booleanOrFalse }),
	),
});

export function getClientHeaders(deviceId: string): Record<string, string> {
	return {
		"x-plex-client-identifier": deviceId,
		"x-plex-product": CLIENT_NAME,
	};
}

async function sendToAccount(
	{ transport, deviceId = DEFAULT_DEVICE_ID }: WebSignInOptions,
	baseUrl: string,
	request: ServiceRequest,
	token = "",
) {
	const channel = new HostChannel(
		{
			baseUrl,
			headers: getClientHeaders(deviceId),
			credentials: { authType: "token", token },
			allowSelfSigned: false,
		},
		transport,
	);
	const authorizedRequest = token
		? addHeaders(request, { "x-plex-token": token })
		: request;
	const response = await runAbortable(
		{ signals: [], timeoutMs: DEFAULT_TIMEOUT_MS },
		(signal) => channel.send({ ...authorizedRequest, signal }),
	);
	const error = mapCommonError(response);
	if (error && !request.acceptedStatuses?.includes(response.status)) {
		throw error;
	}
	return response;
}

/** Returns undefined for a server that publishes no address. */
function toOwnedServer(
	row: v.InferOutput<typeof ownedServerSchema>,
): OwnedServer | undefined {
	const connections = sortBy(row.connections, [
		({ relay }) => relay,
		({ uri }) => DOCKER_ADDRESS_PATTERN.test(uri),
	]);
	const localUrl = connections.find(({ local }) => local)?.uri;
	const remoteUrls = connections
		.filter(({ local }) => !local)
		.map(({ uri }) => uri);
	const [primaryUrl, fallbackUrl] = localUrl
		? [localUrl, ...remoteUrls]
		: remoteUrls;
	return primaryUrl
		? {
				id: row.clientIdentifier,
				name: row.name,
				token: row.accessToken,
				primaryUrl,
				fallbackUrl,
			}
		: undefined;
}

async function listOwnedServers(
	options: WebSignInOptions,
	token: string,
): Promise<OwnedServer[]> {
	const response = await sendToAccount(
		options,
		options.accountUrls.resourcesBaseUrl,
		{ path: "/api/v2/resources", query: { includeHttps: 1, includeRelay: 1 } },
		token,
	);
	return parseRows(
		response.parse(rowsSchema),
		ownedServerSchema,
		toOwnedServer,
	).items.filter((server) => server !== undefined);
}

export async function startPlexSignIn(options: WebSignInOptions) {
	const { pinsBaseUrl, signInPageUrl } = options.accountUrls;
	const pinResponse = await sendToAccount(options, pinsBaseUrl, {
		path: "/api/v2/pins",
		method: "POST",
		query: { strong: true },
	});
	const { id, code } = pinResponse.parse(pinSchema);
	const pageQuery = encodeQuery({
		clientID: options.deviceId ?? DEFAULT_DEVICE_ID,
		code,
		"context[device][product]": CLIENT_NAME,
	});
	return {
		pageUrl: `${signInPageUrl}#?${pageQuery}`,
		async checkApproval() {
			const response = await sendToAccount(options, pinsBaseUrl, {
				path: `/api/v2/pins/${encodeComponent(id)}`,
				acceptedStatuses: [404],
			});
			if (response.status === 404) {
				throw response.toError("rejected", { reason: "expired" });
			}
			const { authToken } = response.parse(approvalSchema);
			return authToken ? listOwnedServers(options, authToken) : undefined;
		},
	};
}
