import type { NewMediaRequest, ServiceErrorReason } from "@palmrack/models";
import * as v from "valibot";
import type { MediaRequestsCapability } from "../../capabilities";
import { encodeJson } from "../../http/encoding";
import type { HttpClient, ServiceRequest } from "../../http/service-request";
import { lenient } from "../../http/service-response";
import { TMDB_MEDIA_TYPES } from "../request-managers/fields";
import { assertRequestStatus } from "../request-managers/request-guards";
import { parseRequestId } from "./request-id";
import { readRequest } from "./request-lookup";
import { readSeasons } from "./title-reads";

const TYPE_SEGMENTS = { ...TMDB_MEDIA_TYPES, album: "music" };
/** The message of a saved denial. For an album it arrives with `result: false`. */
const DENIAL_SAVED_MESSAGE = "Request successfully deleted";

const resultSchema = v.object({
	result: v.boolean(),
	errorCode: lenient(v.string()),
	errorMessage: lenient(v.string()),
	message: lenient(v.string()),
});

function getErrorReason({
	errorCode,
	errorMessage,
}: v.InferOutput<typeof resultSchema>): ServiceErrorReason | undefined {
	// A TV request that fails a rule has the rule's message and no `errorCode`.
	if (
		errorCode?.endsWith("AlreadyRequested") ||
		errorMessage?.startsWith("We already have episodes requested")
	) {
		return "duplicate";
	}
	// A deleted movie request has this message and no `errorCode`.
	return errorMessage?.endsWith("Request does not exist")
		? "alreadyHandled"
		: undefined;
}

/** Ombi reports a failed command as HTTP 200 with `result: false`. */
async function sendCommand(
	http: HttpClient,
	request: ServiceRequest,
): Promise<void> {
	const response = await http.write(request);
	const outcome = response.parse(resultSchema);
	if (!outcome.result && outcome.message !== DENIAL_SAVED_MESSAGE) {
		throw response.toError("rejected", {
			reason: getErrorReason(outcome),
			detail: outcome.errorMessage || outcome.message,
		});
	}
}

async function sendDecision(
	http: HttpClient,
	requestId: string,
	decision: "approve" | "deny",
): Promise<void> {
	const { mediaType, rowId, is4k } = parseRequestId(requestId);
	await assertRequestStatus(readRequest(http, requestId), "pending");
	await sendCommand(http, {
		method: decision === "deny" ? "PUT" : "POST",
		path: `/api/v1/Request/${TYPE_SEGMENTS[mediaType]}/${decision}`,
		body: encodeJson({
			id: rowId,
			is4K: mediaType === "movie" ? is4k : undefined,
			reason: decision === "deny" ? "" : undefined,
		}),
	});
}

async function createSeriesRequest(
	http: HttpClient,
	{ tmdbId, seasonNumbers }: NewMediaRequest,
): Promise<void> {
	// Ombi ignores a season that does not list its episodes.
	const seasons = (await readSeasons(http, tmdbId))
		.filter(({ seasonNumber }) => seasonNumbers.includes(seasonNumber))
		.map(({ seasonNumber, episodes }) => ({
			seasonNumber,
			episodes: episodes.map(({ episodeNumber }) => ({ episodeNumber })),
		}));
	await sendCommand(http, {
		path: "/api/v2/Requests/tv",
		body: encodeJson({ theMovieDbId: tmdbId, seasons }),
	});
}

function createMovieRequest(
	http: HttpClient,
	{ tmdbId, is4k }: NewMediaRequest,
): Promise<void> {
	return sendCommand(http, {
		path: "/api/v1/Request/movie",
		body: encodeJson({ theMovieDbId: tmdbId, is4kRequest: is4k }),
	});
}

export function createRequestWrites(
	http: HttpClient,
): Pick<
	MediaRequestsCapability,
	"approveRequest" | "declineRequest" | "createRequest"
> {
	return {
		approveRequest: (requestId) => sendDecision(http, requestId, "approve"),
		declineRequest: (requestId) => sendDecision(http, requestId, "deny"),
		createRequest: (request) =>
			request.mediaType === "movie"
				? createMovieRequest(http, request)
				: createSeriesRequest(http, request),
	};
}
