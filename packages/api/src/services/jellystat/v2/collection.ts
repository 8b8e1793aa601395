import type { CollectionLibrary } from "@palmrack/models";
import { parseISO } from "date-fns/parseISO";
import { sumBy } from "es-toolkit";
import * as v from "valibot";
import type { CollectionCapability } from "../../../capabilities";
import type { HttpClient } from "../../../http/service-request";
import { parseRows } from "../../../http/service-response";
import {
	numberOrZero,
	optionalNumber,
	optionalText,
	textSchema,
} from "../../media/fields";
import { toCollectionType } from "../../media-browser/item";
import { getServerScope, pageSchema, trendSchema } from "./server-scope";

const MAX_LIBRARY_COUNT = 1_000;
const GROUP_TYPES = ["Series", "MusicAlbum"];
const CONTAINER_TYPES = [...GROUP_TYPES, "Season", "Folder"];

/** A library that was deleted on the media server stays in the list. */
const archivedLibrarySchema = v.object({ archived: v.literal(true) });
const librarySchema = v.object({
	id: textSchema,
	name: textSchema,
	type: optionalText,
	size: optionalNumber,
	typeCounts: v.fallback(
		v.array(v.object({ type: v.string(), count: numberOrZero })),
		[],
	),
});

function toLibrary({
	id,
	name,
	type,
	size,
	typeCounts,
}: v.InferOutput<typeof librarySchema>): CollectionLibrary {
	const fileCounts = typeCounts.filter(
		(entry) => !CONTAINER_TYPES.includes(entry.type),
	);
	return {
		id,
		name,
		type: toCollectionType(type),
		itemCount: sumBy(fileCounts, (entry) => entry.count),
		groupCount: typeCounts.find((entry) => GROUP_TYPES.includes(entry.type))
			?.count,
		sizeBytes: size,
	};
}

export function createV2Collection(http: HttpClient): CollectionCapability {
	return {
		async listLibraries(options) {
			const server = await getServerScope(http, options);
			const { data } = await server.readJson(
				"/Api/Libraries",
				{ page: 1, pageSize: MAX_LIBRARY_COUNT },
				pageSchema,
			);
			const rows = data.filter((row) => !v.is(archivedLibrarySchema, row));
			return parseRows(rows, librarySchema, toLibrary);
		},
		async getGrowth(_previous, options) {
			const server = await getServerScope(http, options);
			const days = await server.readJson(
				"/Stats/LibrarySizeTrends",
				{ interval: "Day" },
				trendSchema,
			);
			return {
				source: "recorded",
				points: days.map(({ key, stats }) => ({
					dayStartAt: parseISO(key).getTime(),
					itemCount: sumBy(stats, (library) => library.count),
				})),
			};
		},
	};
}
