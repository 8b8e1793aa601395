import type { MediaRequestsCapability } from "../../capabilities";
import { encodeJson } from "../../http/encoding";
import { readErrorMessage } from "../../http/response-error";
import type { ServiceContext } from "../../service-definition";
import { hasErrorReason, ServiceError } from "../../service-error";
import { TMDB_MEDIA_TYPES } from "../request-managers/fields";
import { ignoreServiceError } from "../request-managers/request-guards";
import { matchesVersion } from "../server-version";
import { getRequestPath, readRequest } from "./request-reads";

type RequestWrites = Pick<
	MediaRequestsCapability,
	"approveRequest" | "declineRequest" | "retryRequest" | "createRequest"
>;

type RequestCommand = "approve" | "decline" | "retry";

async function isRequestDeleted(
	context: ServiceContext,
	requestId: string,
): Promise<boolean> {
	try {
		await readRequest(context, requestId);
		return false;
	} catch (error) {
		return hasErrorReason(error, "notFound");
	}
}

/**
 * Before 3.5 the server runs a command in any status, and so would overwrite
 * another client's change. If the read fails, the write reports the cause.
 */
async function assertCommandAllowed(
	context: ServiceContext,
	requestId: string,
	command: RequestCommand,
): Promise<void> {
	if (matchesVersion(await context.getProbedStatus(), ">=3.5.0")) {
		return;
	}
	const expectedStatus = command === "retry" ? "failed" : "pending";
	const request = await readRequest(context, requestId).catch(
		ignoreServiceError,
	);
	if (request && request.status !== expectedStatus) {
		throw new ServiceError("rejected", { reason: "alreadyHandled" });
	}
}

async function sendCommand(
	context: ServiceContext,
	requestId: string,
	command: RequestCommand,
): Promise<void> {
	await assertCommandAllowed(context, requestId, command);
	const response = await context.http.write({
		method: "POST",
		path: `${getRequestPath(requestId)}/${command}`,
		acceptedStatuses: [404, 409],
	});
	if (response.status === 409) {
		throw response.toError("rejected", { reason: "alreadyHandled" });
	}
	// These routes also answer every internal error with 404.
	if (response.status === 404) {
		throw (await isRequestDeleted(context, requestId))
			? response.toError("rejected", { reason: "alreadyHandled" })
			: response.toError("http", { detail: readErrorMessage(response) });
	}
}

export function createRequestWrites(context: ServiceContext): RequestWrites {
	return {
		approveRequest: (requestId) => sendCommand(context, requestId, "approve"),
		declineRequest: (requestId) => sendCommand(context, requestId, "decline"),
		retryRequest: (requestId) => sendCommand(context, requestId, "retry"),
		async createRequest({ mediaType, tmdbId, is4k, seasonNumbers }) {
			const response = await context.http.write({
				path: "/api/v1/request",
				body: encodeJson({
					mediaType: TMDB_MEDIA_TYPES[mediaType],
					mediaId: tmdbId,
					is4k,
					seasons: mediaType === "series" ? seasonNumbers : undefined,
				}),
				acceptedStatuses: [409],
			});
			// 202 means that every season was already requested, so nothing was created.
			if (response.status === 202 || response.status === 409) {
				throw response.toError("rejected", { reason: "duplicate" });
			}
		},
	};
}
