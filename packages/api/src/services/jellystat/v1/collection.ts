import type { CollectionLibrary } from "@palmrack/models";
import * as v from "valibot";
import type { CollectionCapability } from "../../../capabilities";
import { encodeJson } from "../../../http/encoding";
import {
	type HttpClient,
	LIBRARY_TIMEOUT_MS,
	type ReadOptions,
} from "../../../http/service-request";
import { lenient, parseRows, rowsSchema } from "../../../http/service-response";
import { utcTimeSchema } from "../../../http/utc-time-schema";
import {
	deriveGrowth,
	type GrowthSource,
	getPageRange,
} from "../../media/derive-growth";
import {
	booleanOrFalse,
	numberOrZero,
	optionalNumber,
	optionalText,
	textSchema,
} from "../../media/fields";
import { toCollectionType } from "../../media-browser/item";

const librarySchema = v.object({
	Id: textSchema,
	Name: textSchema,
	CollectionType: optionalText,
	Library_Count: numberOrZero,
	Episode_Count: numberOrZero,
});
const sizesSchema = v.array(
	v.object({ Id: optionalText, Size: optionalNumber }),
);
const itemPageSchema = v.object({
	pages: numberOrZero,
	results: v.array(
		v.object({ DateCreated: lenient(utcTimeSchema), archived: booleanOrFalse }),
	),
});

function toLibrary(
	row: v.InferOutput<typeof librarySchema>,
): CollectionLibrary {
	const library = {
		id: row.Id,
		name: row.Name,
		type: toCollectionType(row.CollectionType),
	};
	return library.type === "series"
		? {
				...library,
				itemCount: row.Episode_Count,
				groupCount: row.Library_Count,
			}
		: { ...library, itemCount: row.Library_Count };
}

async function readOverview(http: HttpClient, options?: ReadOptions) {
	const response = await http.read({
		path: "/stats/getLibraryOverview",
		...options,
	});
	return parseRows(response.parse(rowsSchema), librarySchema, toLibrary);
}

/**
 * The server lists a deleted title as `archived` and cannot filter on it, so its
 * pages are read in order until the remaining titles cover the requested range.
 */
function toGrowthSource(
	http: HttpClient,
	library: CollectionLibrary,
	options?: ReadOptions,
): GrowthSource {
	const addedTimes: (number | undefined)[] = [];
	let rowOffset = 0;
	let hasNextPage = true;
	const readNextPage = async () => {
		const size = getPageRange(rowOffset).limit;
		const page = rowOffset / size + 1;
		const response = await http.read({
			path: "/stats/getLibraryItemsWithStats",
			query: { page, size, sort: "Date" },
			body: encodeJson({ libraryid: library.id }),
			timeoutMs: LIBRARY_TIMEOUT_MS,
			...options,
		});
		const { pages, results } = response.parse(itemPageSchema);
		addedTimes.push(
			...results.filter((row) => !row.archived).map((row) => row.DateCreated),
		);
		rowOffset += size;
		hasNextPage = page < pages;
	};
	return {
		libraryId: library.id,
		async readAddedTimes({ startIndex, limit }) {
			const endIndex = startIndex + limit;
			while (hasNextPage && addedTimes.length < endIndex) {
				await readNextPage();
			}
			return {
				addedTimes: addedTimes.slice(startIndex, endIndex),
				rowCount: library.groupCount ?? library.itemCount,
			};
		},
	};
}

export function createV1Collection(http: HttpClient): CollectionCapability {
	return {
		async listLibraries(options) {
			const [{ items, skippedCount }, sizesResponse] = await Promise.all([
				readOverview(http, options),
				http.read({ path: "/stats/getLibraryMetadata", ...options }),
			]);
			const sizes = sizesResponse.parse(sizesSchema);
			return {
				items: items.map((library) => ({
					...library,
					sizeBytes: sizes.find(({ Id }) => Id === library.id)?.Size,
				})),
				skippedCount,
			};
		},
		async getGrowth(previous, options) {
			const { items } = await readOverview(http, options);
			const sources = items.map((library) =>
				toGrowthSource(http, library, options),
			);
			return {
				source: "derivedFromTitles",
				...(await deriveGrowth(sources, previous)),
			};
		},
	};
}
