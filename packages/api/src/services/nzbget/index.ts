import * as v from "valibot";
import { createBasicAuthenticator } from "../../http/authenticator";
import type { SendRequest } from "../../http/service-request";
import type { ServiceResponse } from "../../http/service-response";
import { ServiceError } from "../../service-error";
import { defineDownloadClient } from "../download-client/definition";
import {
	createJsonRpcClient,
	createJsonRpcRequest,
	readJsonRpcError,
} from "../download-client/json-rpc";
import { createNzbgetDownloads } from "./downloads";

const RPC_PATH = "/jsonrpc";

const versionReplySchema = v.object({ result: v.string() });

/**
 * NZBGet answers 401 without reading the request body, which makes the next
 * request on that socket fail. So this call asks for the socket to be closed,
 * and is repeated without a body if it meets such a socket itself.
 */
async function requestVersion(send: SendRequest): Promise<ServiceResponse> {
	try {
		return await send({
			...createJsonRpcRequest(RPC_PATH, { method: "version" }),
			headers: { connection: "close" },
		});
	} catch (error) {
		if (error instanceof ServiceError && error.code === "unreachable") {
			return send({ path: `${RPC_PATH}/version` });
		}
		throw error;
	}
}

export const nzbgetDefinition = defineDownloadClient({
	kind: "nzbget",
	displayName: "NZBGet",
	defaultPort: 6789,
	authTypes: ["basic"],
	isCredentialOptional: true,
	requiresAuthorizationHeader: true,
	pastedPathPattern: /\/(json|xml)rpc(\/.*)?$/i,
	createAuthenticator: createBasicAuthenticator,
	async checkIdentity(send) {
		const response = await requestVersion(send);
		return (
			/NZBGet/i.test(response.headers["www-authenticate"] ?? "") ||
			v.is(versionReplySchema, response.getJson())
		);
	},
	async getStatus(http) {
		const response = await requestVersion((request) => http.read(request));
		return { version: response.parse(versionReplySchema).result };
	},
	mapError(response) {
		const error = readJsonRpcError(response);
		return error && response.toError("rejected", { detail: error.message });
	},
	createDownloads: ({ http }) =>
		createNzbgetDownloads(createJsonRpcClient(http, RPC_PATH)),
});
