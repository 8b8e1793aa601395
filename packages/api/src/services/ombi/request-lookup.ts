import type { MediaRequest } from "@palmrack/models";
import * as v from "valibot";
import type { HttpClient, ReadOptions } from "../../http/service-request";
import { rowsSchema } from "../../http/service-response";
import { ServiceError } from "../../service-error";
import { parseRequestId } from "./request-id";
import { parseRequestRows } from "./request-rows";

/**
 * Reads the smallest group that contains `requestId`: both qualities of its
 * movie, every request for its series, or every album request.
 */
export async function readRequestGroup(
	http: HttpClient,
	requestId: string,
	options?: ReadOptions,
): Promise<MediaRequest[]> {
	const { mediaType, rowId, parentId = 0 } = parseRequestId(requestId);
	const pathByMediaType = {
		movie: `/api/v1/Request/movie/info/${rowId}`,
		series: `/api/v1/Request/tv/${parentId}/child`,
		album: "/api/v1/Request/music",
	};
	const response = await http.read({
		path: pathByMediaType[mediaType],
		acceptedStatuses: [404],
		...options,
	});
	if (response.status === 204 || response.status === 404) {
		return [];
	}
	const rows =
		mediaType === "movie"
			? [response.parse(v.looseObject({}))]
			: response.parse(rowsSchema);
	return parseRequestRows(mediaType, rows).items;
}

export async function readRequest(
	http: HttpClient,
	requestId: string,
	options?: ReadOptions,
): Promise<MediaRequest> {
	const group = await readRequestGroup(http, requestId, options);
	const request = group.find(({ id }) => id === requestId);
	if (!request) {
		throw new ServiceError("rejected", { reason: "notFound" });
	}
	return request;
}
