import type { CollectionLibrary, CollectionType } from "@palmrack/models";
import { uniqBy } from "es-toolkit";
import * as v from "valibot";
import type { CollectionCapability } from "../../capabilities";
import { encodeComponent, type Query } from "../../http/encoding";
import {
	type HttpClient,
	LIBRARY_TIMEOUT_MS,
	type ReadOptions,
	type ServiceRequest,
} from "../../http/service-request";
import { lenient, parseRows, rowsSchema } from "../../http/service-response";
import { utcTimeSchema } from "../../http/utc-time-schema";
import { deriveGrowth, type GrowthSource } from "../media/derive-growth";
import {
	numberOrZero,
	optionalText,
	RECENTLY_ADDED_COUNT,
	textSchema,
} from "../media/fields";
import type { MediaBrowserDialect } from "./dialect";
import {
	describeItem,
	getItemPosterPath,
	itemSchema,
	toCollectionType,
} from "./item";

const ITEM_TYPES: Record<
	CollectionType,
	{ itemTypes: string; groupType?: string }
> = {
	movies: { itemTypes: "Movie" },
	series: { itemTypes: "Episode", groupType: "Series" },
	music: { itemTypes: "Audio", groupType: "MusicAlbum" },
	other: {
		itemTypes: "Movie,Episode,Audio,AudioBook,Video,MusicVideo,Photo,Book",
	},
};
/** A season arrives as many episodes, of which only the newest is listed. */
const MIN_RECENT_ROW_COUNT = RECENTLY_ADDED_COUNT * 5;
const MAX_RECENT_ROW_COUNT = MIN_RECENT_ROW_COUNT * 8;

const pageSchema = v.object({
	Items: rowsSchema,
	TotalRecordCount: numberOrZero,
});
/** Jellyfin answers with an array, and Emby with a page. */
const libraryRowsSchema = v.union([
	rowsSchema,
	v.pipe(
		pageSchema,
		v.transform((page) => page.Items),
	),
]);
/** These libraries only link to the items of others. */
const linkLibrarySchema = v.object({
	CollectionType: v.picklist(["boxsets", "playlists"]),
});
const librarySchema = v.object({
	ItemId: textSchema,
	Name: textSchema,
	CollectionType: optionalText,
	RefreshStatus: optionalText,
});
const addedRowSchema = v.object({ DateCreated: lenient(utcTimeSchema) });
const recentRowSchema = v.object({
	...itemSchema.entries,
	...addedRowSchema.entries,
	Id: textSchema,
});

export function createMediaBrowserCollection(
	http: HttpClient,
	dialect: MediaBrowserDialect,
): CollectionCapability {
	const { pathPrefix } = dialect;

	async function readItems(
		query: Query,
		options?: Pick<ServiceRequest, "signal" | "timeoutMs">,
	) {
		const response = await http.read({
			path: `${pathPrefix}/Items`,
			query: dialect.toServerQuery({
				...dialect.itemFilters,
				recursive: true,
				enableImages: false,
				enableUserData: false,
				...query,
			}),
			...options,
		});
		return response.parse(pageSchema);
	}

	function readNewestItems(query: Query, options?: ReadOptions) {
		return readItems(
			{
				sortBy: "DateCreated",
				sortOrder: "Descending",
				fields: "DateCreated",
				...query,
			},
			{ timeoutMs: LIBRARY_TIMEOUT_MS, ...options },
		);
	}

	/** Returns the newest row of each title. One series can fill a page, so further pages double the row count. */
	async function readRecentTitleRows(options?: ReadOptions) {
		let titleRows: v.InferOutput<typeof recentRowSchema>[] = [];
		let skippedCount = 0;
		let startIndex = 0;
		let hasNextPage = true;
		while (hasNextPage && titleRows.length < RECENTLY_ADDED_COUNT) {
			const limit = Math.max(startIndex, MIN_RECENT_ROW_COUNT);
			const { Items: rows } = await readNewestItems(
				{ includeItemTypes: "Movie,Episode,MusicAlbum", startIndex, limit },
				options,
			);
			const page = parseRows(rows, recentRowSchema, (row) => row);
			titleRows = uniqBy(
				[...titleRows, ...page.items],
				(row) => row.SeriesId ?? row.Id,
			);
			skippedCount += page.skippedCount;
			startIndex += rows.length;
			hasNextPage = rows.length >= limit && startIndex < MAX_RECENT_ROW_COUNT;
		}
		return { titleRows, skippedCount };
	}

	async function listVirtualFolders(options?: ReadOptions) {
		const response = await http.read({
			path: pathPrefix + dialect.librariesPath,
			...options,
		});
		const rows = response
			.parse(libraryRowsSchema)
			.filter((row) => !v.is(linkLibrarySchema, row));
		return parseRows(rows, librarySchema, (row) => ({
			id: row.ItemId,
			name: row.Name,
			type: toCollectionType(row.CollectionType),
			isScanning:
				row.RefreshStatus === "Active" || row.RefreshStatus === "Queued",
		}));
	}

	async function addCounts(
		library: Omit<CollectionLibrary, "itemCount">,
		options?: ReadOptions,
	): Promise<CollectionLibrary> {
		const countRows = async (includeItemTypes: string) => {
			const page = await readItems(
				{ parentId: library.id, includeItemTypes, limit: 1 },
				options,
			);
			return page.TotalRecordCount;
		};
		const { itemTypes, groupType } = ITEM_TYPES[library.type];
		const [itemCount, groupCount] = await Promise.all([
			countRows(itemTypes),
			groupType ? countRows(groupType) : undefined,
		]);
		return { ...library, itemCount, groupCount };
	}

	function toGrowthSource(
		libraryId: string,
		options?: ReadOptions,
	): GrowthSource {
		return {
			libraryId,
			async readAddedTimes(range) {
				const page = await readNewestItems(
					{
						parentId: libraryId,
						includeItemTypes: "Movie,Episode,Audio",
						...range,
					},
					options,
				);
				return {
					addedTimes: parseRows(
						page.Items,
						addedRowSchema,
						(row) => row.DateCreated,
					).items,
					rowCount: page.TotalRecordCount,
				};
			},
		};
	}

	return {
		async listLibraries(options) {
			const { items, skippedCount } = await listVirtualFolders(options);
			return {
				items: await Promise.all(
					items.map((library) => addCounts(library, options)),
				),
				skippedCount,
			};
		},
		async getGrowth(previous, options) {
			const { items } = await listVirtualFolders(options);
			const sources = items.map(({ id }) => toGrowthSource(id, options));
			return {
				source: "derivedFromItems",
				...(await deriveGrowth(sources, previous)),
			};
		},
		async listRecentlyAdded(options) {
			const { titleRows, skippedCount } = await readRecentTitleRows(options);
			const items = titleRows.slice(0, RECENTLY_ADDED_COUNT).map((row) => ({
				id: row.Id,
				addedAt: row.DateCreated,
				...describeItem(row, (itemId) => getItemPosterPath(dialect, itemId)),
			}));
			return { items, skippedCount };
		},
		async scanLibrary(libraryId) {
			await http.write({
				path: `${pathPrefix}/Items/${encodeComponent(libraryId)}/Refresh`,
				method: "POST",
				...dialect.scanParameters,
			});
		},
	};
}
