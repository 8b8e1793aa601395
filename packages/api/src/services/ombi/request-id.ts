import * as v from "valibot";
import { ServiceError } from "../../service-error";

const REQUEST_ID_PATTERN = /^(\w+)-(\d+)(?:-of-(\d+))?(-4k)?$/;

const mediaTypeSchema = v.picklist(["movie", "series", "album"]);

/** Ombi numbers rows per media type, and one movie row holds a standard and a 4K request. */
export interface RequestKey {
	mediaType: v.InferOutput<typeof mediaTypeSchema>;
	rowId: number;
	/** The series of a TV request. No route reads such a request by `rowId`. */
	parentId?: number;
	is4k: boolean;
}

/** Returns an id such as "movie-12", "movie-12-4k" or "series-7-of-3". */
export function formatRequestId({
	mediaType,
	rowId,
	parentId,
	is4k,
}: RequestKey): string {
	const parentSuffix = parentId === undefined ? "" : `-of-${parentId}`;
	return `${mediaType}-${rowId}${parentSuffix}${is4k ? "-4k" : ""}`;
}

export function parseRequestId(requestId: string): RequestKey {
	const [, mediaType, rowId, parentId, qualitySuffix] =
		REQUEST_ID_PATTERN.exec(requestId) ?? [];
	if (!v.is(mediaTypeSchema, mediaType)) {
		throw new ServiceError("rejected", { reason: "notFound" });
	}
	return {
		mediaType,
		rowId: Number(rowId),
		parentId: parentId === undefined ? undefined : Number(parentId),
		is4k: qualitySuffix !== undefined,
	};
}
