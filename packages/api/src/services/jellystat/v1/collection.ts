import type { CollectionLibrary } from "@palmrack/models";
import { once } from "es-toolkit";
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
import { deriveGrowth, type GrowthSource } from "../../media/derive-growth";
import {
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
	results: v.array(v.object({ DateCreated: lenient(utcTimeSchema) })),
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

function toGrowthSource(
	http: HttpClient,
	libraryId: string,
	options?: ReadOptions,
): GrowthSource {
	const readPage = async (page: number, size: number) => {
		const response = await http.read({
			path: "/stats/getLibraryItemsWithStats",
			query: { page, size, sort: "Date" },
			body: encodeJson({ libraryid: libraryId }),
			timeoutMs: LIBRARY_TIMEOUT_MS,
			...options,
		});
		return response.parse(itemPageSchema);
	};
	// A reply has only a page count, which is the row count when the page size is 1.
	const countRows = once(async () => (await readPage(1, 1)).pages);
	return {
		libraryId,
		async readAddedTimes({ startIndex, limit }) {
			const { results } = await readPage(startIndex / limit + 1, limit);
			return {
				addedTimes: results.map((row) => row.DateCreated),
				rowCount: await countRows(),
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
			const sources = items.map(({ id }) => toGrowthSource(http, id, options));
			return {
				source: "derivedFromTitles",
				...(await deriveGrowth(sources, previous)),
			};
		},
	};
}
