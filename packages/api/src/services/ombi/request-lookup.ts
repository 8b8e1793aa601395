import type { List, MediaRequest } from "@palmrack/models";
import * as v from "valibot";
import type { HttpClient, ReadOptions } from "../../http/service-request";
import { rowsSchema } from "../../http/service-response";
import { ServiceError } from "../../service-error";
import { parseRequestId } from "./request-id";
import { parseRequestRows } from "./request-rows";

/**
 * Reads both qualities of the movie row `groupId`, every request for the
 * series `groupId`, or every album request.
 */
export async function readRequestGroup(
	http: HttpClient,
	mediaType: MediaRequest["mediaType"],
	groupId: number,
	options?: ReadOptions,
): Promise<List<MediaRequest>> {
	const pathByMediaType = {
		movie: `/api/v1/Request/movie/info/${groupId}`,
		series: `/api/v1/Request/tv/${groupId}/child`,
		album: "/api/v1/Request/music",
	};
	const response = await http.read({
		path: pathByMediaType[mediaType],
		acceptedStatuses: [404],
		...options,
	});
	if (response.status === 204 || response.status === 404) {
		return { items: [], skippedCount: 0 };
	}
	const rows =
		mediaType === "movie"
			? [response.parse(v.looseObject({}))]
			: response.parse(rowsSchema);
	return parseRequestRows(mediaType, rows);
}

/** Reads the smallest group that contains `requestId`. */
export async function readSiblingRequests(
	http: HttpClient,
	requestId: string,
	options?: ReadOptions,
): Promise<MediaRequest[]> {
	const { mediaType, rowId, parentId } = parseRequestId(requestId);
	const { items } = await readRequestGroup(
		http,
		mediaType,
		parentId ?? rowId,
		options,
	);
	return items;
}

export async function readRequest(
	http: HttpClient,
	requestId: string,
	options?: ReadOptions,
): Promise<MediaRequest> {
	const requests = await readSiblingRequests(http, requestId, options);
	const request = requests.find(({ id }) => id === requestId);
	if (!request) {
		throw new ServiceError("rejected", { reason: "notFound" });
	}
	return request;
}
