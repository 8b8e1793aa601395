import type { ServiceErrorReason } from "@palmrack/models";
import * as v from "valibot";
import type { ServiceResponse } from "../../http/service-response";
import type { ServiceError } from "../../service-error";
import { defineDownloadClient } from "../download-client/definition";
import {
	createJsonRpcClient,
	readJsonRpcError,
} from "../download-client/json-rpc";
import {
	createDelugeAuthenticator,
	isDaemonDisconnected,
	isUnauthenticated,
	RPC_PATH,
} from "./authenticator";
import { createDelugeDownloads } from "./downloads";

const REASON_PATTERNS: { reason: ServiceErrorReason; pattern: RegExp }[] = [
	{ reason: "duplicate", pattern: /already (in session|being added)/i },
	{
		reason: "invalidInput",
		pattern: /decoding filedump failed|invalid magnet/i,
	},
	{ reason: "notFound", pattern: /InvalidTorrentError|KeyError/ },
];

/** Extracts the exception's message from a Twisted traceback. */
function readExceptionMessage(traceback: string): string {
	return /<class '[\w.]+'>: (.*)/.exec(traceback)?.[1] ?? traceback;
}

function mapError(response: ServiceResponse): ServiceError | undefined {
	if (isUnauthenticated(response)) {
		return response.toError("authentication");
	}
	if (isDaemonDisconnected(response)) {
		return response.toError("rejected", { reason: "upstreamUnreachable" });
	}
	const error = readJsonRpcError(response);
	if (!error) {
		return undefined;
	}
	const reason = REASON_PATTERNS.find(({ pattern }) =>
		pattern.test(error.message),
	)?.reason;
	return response.toError(
		"rejected",
		reason ? { reason } : { detail: readExceptionMessage(error.message) },
	);
}

export const delugeDefinition = defineDownloadClient({
	kind: "deluge",
	displayName: "Deluge",
	defaultPort: 8112,
	authTypes: ["password"],
	isPasswordOnly: true,
	pastedPathPattern: /\/json$/i,
	createAuthenticator: createDelugeAuthenticator,
	async checkIdentity(send) {
		const response = await send({ path: "/" });
		return /<title>[^<]*Deluge/i.test(response.getText());
	},
	async getStatus(http) {
		const rpc = createJsonRpcClient(http, RPC_PATH);
		return {
			version: await rpc.read({ method: "daemon.get_version" }, v.string()),
		};
	},
	mapError,
	createDownloads: ({ http }) =>
		createDelugeDownloads(createJsonRpcClient(http, RPC_PATH)),
});
