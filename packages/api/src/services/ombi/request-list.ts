// Ombi has one paged list per media type and status. They are merged by request date.
import type {
	List,
	MediaRequest,
	MediaRequestFilter,
	MediaRequestPage,
} from "@palmrack/models";
import { maxBy, sumBy, uniqBy } from "es-toolkit";
import pLimit from "p-limit";
import * as v from "valibot";
import type { MediaRequestQuery } from "../../capabilities";
import type { HttpClient, ReadOptions } from "../../http/service-request";
import { rowsSchema } from "../../http/service-response";
import {
	REQUEST_PAGE_SIZE,
	TMDB_MEDIA_TYPES,
} from "../request-managers/fields";
import { ignoreServiceError } from "../request-managers/request-guards";
import { readSiblingRequests } from "./request-lookup";
import { parseRequestRows } from "./request-rows";

const MAX_CONCURRENT_SERIES_READS = 4;
const MEDIA_TYPES = ["movie", "series", "album"] as const;
const TYPE_SEGMENTS = { ...TMDB_MEDIA_TYPES, album: "album" };
const STATUS_SEGMENTS = {
	any: "",
	pending: "/pending",
	approved: "/processing",
	completed: "/available",
};

interface Source {
	mediaType: MediaRequest["mediaType"];
	status: keyof typeof STATUS_SEGMENTS;
}

const STATUSES_BY_FILTER: Record<MediaRequestFilter, Source["status"][]> = {
	pending: ["pending"],
	approved: ["approved", "completed"],
	failed: [],
	all: ["any"],
};

/** The requests in one row: none if it is malformed, and up to two for a movie. */
interface SourceRow extends List<MediaRequest> {
	source: Source;
}

interface SourcePage {
	/** Offset of the first of `rows` in the source. */
	offset: number;
	rows: SourceRow[];
	totalRowCount: number;
}

const pageSchema = v.object({
	collection: rowsSchema,
	total: v.fallback(v.number(), 0),
});

async function readSourcePage(
	http: HttpClient,
	source: Source,
	offset: number,
	options?: ReadOptions,
): Promise<SourcePage> {
	const listPath =
		TYPE_SEGMENTS[source.mediaType] + STATUS_SEGMENTS[source.status];
	const response = await http.read({
		path: `/api/v2/Requests/${listPath}/${REQUEST_PAGE_SIZE}/${offset}/requestedDate/desc`,
		...options,
	});
	const { collection, total } = response.parse(pageSchema);
	return {
		offset,
		rows: collection.map((row) => ({
			source,
			...parseRequestRows(source.mediaType, [row]),
		})),
		// Ombi 4.53 counts hidden TV rows in `total`, so a short page is what ends a list.
		totalRowCount:
			collection.length < REQUEST_PAGE_SIZE
				? offset + collection.length
				: total,
	};
}

/** Removes one page of the newest rows from the fronts of `pages`, and advances their offsets. */
function takeNewestRows(pages: SourcePage[]): SourceRow[] {
	const takenRows: SourceRow[] = [];
	while (takenRows.length < REQUEST_PAGE_SIZE) {
		const page = maxBy(
			pages.filter(({ rows }) => rows.length > 0),
			({ rows }) => rows[0]?.items[0]?.requestedAt ?? Number.POSITIVE_INFINITY,
		);
		if (!page) {
			break;
		}
		takenRows.push(...page.rows.splice(0, 1));
		page.offset++;
	}
	return takenRows;
}

/** Returns the requests with the source's status. A TV list has one row per series, and hides its other requests. */
async function expandRow(
	http: HttpClient,
	{ source, items }: SourceRow,
	options?: ReadOptions,
): Promise<MediaRequest[]> {
	const [listedRequest] = items;
	const seriesRequests =
		listedRequest?.mediaType === "series"
			? await readSiblingRequests(http, listedRequest.id, options).catch(
					ignoreServiceError,
				)
			: undefined;
	return uniqBy([...items, ...(seriesRequests ?? [])], ({ id }) => id).filter(
		({ status }) => source.status === "any" || source.status === status,
	);
}

export async function listRequests(
	http: HttpClient,
	{ filter, cursor = [] }: MediaRequestQuery,
	options?: ReadOptions,
): Promise<MediaRequestPage> {
	const sources = MEDIA_TYPES.flatMap((mediaType) =>
		STATUSES_BY_FILTER[filter].map((status) => ({ mediaType, status })),
	);
	const pages = await Promise.all(
		sources.map((source, index) =>
			readSourcePage(http, source, cursor[index] ?? 0, options),
		),
	);
	const rows = takeNewestRows(pages);
	const requestsByRow = await pLimit(MAX_CONCURRENT_SERIES_READS).map(
		rows,
		(row) => expandRow(http, row, options),
	);
	const items = requestsByRow
		.flat()
		.sort((left, right) => (right.requestedAt ?? 0) - (left.requestedAt ?? 0));
	const hasNextPage = pages.some(
		({ offset, totalRowCount }) => offset < totalRowCount,
	);
	// A row on another page counts as one request.
	const otherRowCount =
		sumBy(pages, ({ totalRowCount }) => totalRowCount) - rows.length;
	return {
		items,
		skippedCount: sumBy(rows, ({ skippedCount }) => skippedCount),
		totalCount: items.length + otherRowCount,
		nextCursor: hasNextPage ? pages.map(({ offset }) => offset) : undefined,
	};
}
