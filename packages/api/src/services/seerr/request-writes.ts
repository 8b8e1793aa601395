import type { MediaRequestsCapability } from "../../capabilities";
import { encodeJson } from "../../http/encoding";
import { readErrorMessage } from "../../http/response-error";
import type { ServiceContext } from "../../service-definition";
import { hasErrorReason } from "../../service-error";
import { TMDB_MEDIA_TYPES } from "../request-managers/fields";
import { assertRequestStatus } from "../request-managers/request-guards";
import { matchesVersion } from "../server-version";
import { getRequestPath, readRequest } from "./request-reads";

type RequestWrites = Pick<
	MediaRequestsCapability,
	"approveRequest" | "declineRequest" | "retryRequest" | "createRequest"
>;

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

async function sendCommand(
	context: ServiceContext,
	requestId: string,
	command: "approve" | "decline" | "retry",
): Promise<void> {
	const isStatusCheckedByServer = matchesVersion(
		await context.getProbedStatus(),
		">=3.5.0",
	);
	if (!isStatusCheckedByServer) {
		await assertRequestStatus(
			readRequest(context, requestId),
			command === "retry" ? "failed" : "pending",
		);
	}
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
