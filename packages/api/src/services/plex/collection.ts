import type { CollectionLibrary, CollectionType } from "@palmrack/models";
import * as v from "valibot";
import type { CollectionCapability } from "../../capabilities";
import { encodeComponent, type Query } from "../../http/encoding";
import {
	type HttpClient,
	LIBRARY_TIMEOUT_MS,
	type ReadOptions,
} from "../../http/service-request";
import { parseRows } from "../../http/service-response";
import type { ServiceContext } from "../../service-definition";
import {
	deriveGrowth,
	type GrowthSource,
	type RowRange,
} from "../media/derive-growth";
import {
	booleanOrFalse,
	optionalEpochTime,
	RECENTLY_ADDED_COUNT,
	textSchema,
} from "../media/fields";
import { describeMetadata, metadataSchema, parseContainer } from "./metadata";

const METADATA_TYPES = {
	movie: 1,
	show: 2,
	episode: 4,
	album: 9,
	track: 10,
	photo: 13,
};

interface SectionLayout {
	type: CollectionType;
	itemType?: number;
	groupType?: number;
}

const SECTION_LAYOUTS: Record<string, SectionLayout> = {
	movie: { type: "movies", itemType: METADATA_TYPES.movie },
	show: {
		type: "series",
		itemType: METADATA_TYPES.episode,
		groupType: METADATA_TYPES.show,
	},
	artist: {
		type: "music",
		itemType: METADATA_TYPES.track,
		groupType: METADATA_TYPES.album,
	},
	photo: { type: "other", itemType: METADATA_TYPES.photo },
};

type Section = SectionLayout &
	Pick<CollectionLibrary, "id" | "name" | "isScanning">;

const sectionSchema = v.object({
	key: textSchema,
	title: textSchema,
	type: v.fallback(v.string(), ""),
	refreshing: booleanOrFalse,
});
const addedRowSchema = v.object({ addedAt: optionalEpochTime });
const recentRowSchema = v.object({
	...metadataSchema.entries,
	...addedRowSchema.entries,
	ratingKey: textSchema,
});

function getSectionPath(sectionId: string): string {
	return `/library/sections/${encodeComponent(sectionId)}`;
}

function toRangeQuery({ startIndex, limit }: RowRange): Query {
	return {
		"X-Plex-Container-Start": startIndex,
		"X-Plex-Container-Size": limit,
	};
}

async function listSections(http: HttpClient, options?: ReadOptions) {
	const response = await http.read({ path: "/library/sections", ...options });
	return parseRows(
		parseContainer(response).Directory,
		sectionSchema,
		(row): Section => ({
			id: row.key,
			name: row.title,
			isScanning: row.refreshing,
			...(SECTION_LAYOUTS[row.type] ?? { type: "other" }),
		}),
	);
}

async function readLibrary(
	http: HttpClient,
	{ itemType, groupType, ...section }: Section,
	options?: ReadOptions,
): Promise<CollectionLibrary> {
	const countRows = async (type?: number) => {
		const response = await http.read({
			path: `${getSectionPath(section.id)}/all`,
			query: { type, ...toRangeQuery({ startIndex: 0, limit: 0 }) },
			...options,
		});
		return parseContainer(response).totalSize ?? 0;
	};
	const [itemCount, groupCount] = await Promise.all([
		countRows(itemType),
		groupType && countRows(groupType),
	]);
	return { ...section, itemCount, groupCount };
}

function toGrowthSource(
	http: HttpClient,
	section: Section,
	options?: ReadOptions,
): GrowthSource {
	return {
		libraryId: section.id,
		async readAddedTimes(range) {
			const response = await http.read({
				path: `${getSectionPath(section.id)}/all`,
				query: {
					type: section.itemType,
					sort: "addedAt:desc",
					excludeFields: "summary",
					excludeElements: "Media,Genre,Country,Director,Writer,Role,Image",
					...toRangeQuery(range),
				},
				timeoutMs: LIBRARY_TIMEOUT_MS,
				...options,
			});
			const { Metadata, totalSize } = parseContainer(response);
			return {
				addedTimes: parseRows(Metadata, addedRowSchema, (row) => row.addedAt)
					.items,
				rowCount: totalSize ?? Metadata.length,
			};
		},
	};
}

export function createPlexCollection({
	http,
}: ServiceContext): CollectionCapability {
	return {
		async listLibraries(options) {
			const { items, skippedCount } = await listSections(http, options);
			return {
				items: await Promise.all(
					items.map((section) => readLibrary(http, section, options)),
				),
				skippedCount,
			};
		},
		async getGrowth(previous, options) {
			const { items } = await listSections(http, options);
			const sources = items
				.filter(({ type }) => type !== "other")
				.map((section) => toGrowthSource(http, section, options));
			return {
				source: "derivedFromItems",
				...(await deriveGrowth(sources, previous)),
			};
		},
		async listRecentlyAdded(options) {
			const response = await http.read({
				path: "/library/recentlyAdded",
				query: toRangeQuery({ startIndex: 0, limit: RECENTLY_ADDED_COUNT }),
				...options,
			});
			return parseRows(
				parseContainer(response).Metadata,
				recentRowSchema,
				(row) => ({
					id: row.ratingKey,
					addedAt: row.addedAt,
					...describeMetadata(row),
				}),
			);
		},
		async scanLibrary(libraryId) {
			await http.write({
				path: `${getSectionPath(libraryId)}/refresh`,
				method: "POST",
			});
		},
	};
}
