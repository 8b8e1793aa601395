import type { CollectionLibrary } from "@palmrack/models";
import * as v from "valibot";
import type { CollectionCapability } from "../../capabilities";
import {
	type HttpClient,
	LIBRARY_TIMEOUT_MS,
	type ReadOptions,
} from "../../http/service-request";
import { parseRows, rowsSchema } from "../../http/service-response";
import type { ServiceContext } from "../../service-definition";
import { deriveGrowth, type GrowthSource } from "../media/derive-growth";
import {
	numberOrZero,
	optionalEpochTime,
	optionalText,
	textSchema,
} from "../media/fields";
import { readCommand } from "./command";
import { listStreams } from "./streams";

/** Tautulli lists Live TV as a library, although it holds nothing. */
const liveTvSchema = v.object({ section_type: v.literal("live") });
const librarySchema = v.object({
	section_id: textSchema,
	section_name: textSchema,
	section_type: optionalText,
	count: numberOrZero,
	parent_count: numberOrZero,
	child_count: numberOrZero,
});
const mediaInfoSchema = v.object({
	recordsFiltered: numberOrZero,
	data: v.array(v.object({ added_at: optionalEpochTime })),
});

/** The three counts are shows, seasons and episodes, or artists, albums and tracks. */
function toLibrary(
	row: v.InferOutput<typeof librarySchema>,
): CollectionLibrary {
	const identity = { id: row.section_id, name: row.section_name };
	switch (row.section_type) {
		case "movie":
			return { ...identity, type: "movies", itemCount: row.count };
		case "show":
			return {
				...identity,
				type: "series",
				itemCount: row.child_count,
				groupCount: row.count,
			};
		case "artist":
			return {
				...identity,
				type: "music",
				itemCount: row.child_count,
				groupCount: row.parent_count,
			};
		default:
			return { ...identity, type: "other", itemCount: row.count };
	}
}

async function listLibraries(http: HttpClient, options?: ReadOptions) {
	const rows = await readCommand(
		http,
		{ cmd: "get_libraries" },
		rowsSchema,
		options,
	);
	// With Plex down, `get_libraries` succeeds with no rows, whereas `listStreams` throws.
	if (rows.length === 0) {
		await listStreams(http, options);
	}
	return parseRows(
		rows.filter((row) => !v.is(liveTvSchema, row)),
		librarySchema,
		toLibrary,
	);
}

function toGrowthSource(
	http: HttpClient,
	libraryId: string,
	options?: ReadOptions,
): GrowthSource {
	return {
		libraryId,
		async readAddedTimes({ startIndex, limit }) {
			const { data, recordsFiltered } = await readCommand(
				http,
				{
					cmd: "get_library_media_info",
					section_id: libraryId,
					order_column: "added_at",
					order_dir: "desc",
					start: startIndex,
					length: limit,
					// Tautulli serves this table from a cache that never expires by itself.
					refresh: startIndex === 0,
				},
				mediaInfoSchema,
				{ timeoutMs: LIBRARY_TIMEOUT_MS, ...options },
			);
			return {
				addedTimes: data.map((row) => row.added_at),
				rowCount: recordsFiltered,
			};
		},
	};
}

export function createTautulliCollection({
	http,
}: ServiceContext): CollectionCapability {
	return {
		listLibraries: (options) => listLibraries(http, options),
		async getGrowth(previous, options) {
			const { items } = await listLibraries(http, options);
			const sources = items
				.filter(({ type }) => type !== "other")
				.map(({ id }) => toGrowthSource(http, id, options));
			return {
				source: "derivedFromTitles",
				...(await deriveGrowth(sources, previous)),
			};
		},
	};
}
