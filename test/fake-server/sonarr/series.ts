import { range } from "es-toolkit";
import type { CatalogSeries } from "../catalog/titles";
import { pickInteger, pickItem } from "../random";
import {
	countFiles,
	toCommonItemFields,
	toFileResource,
	toImages,
	toSortTitle,
	toTimestamp,
} from "../servarr/library/resources";
import {
	createEntry,
	createItemDefaults,
	getRelativeDay,
} from "../servarr/library/seed";
import {
	type EntryLocation,
	type FakeEntry,
	type FakeItem,
	type Fields,
	isReleased,
} from "../servarr/library/state";

export const SERIES_ROOT_PATH = "/data/media/tv";
const HOUR_MS = 3_600_000;
const NETWORK_UTC_OFFSET_MS = -5 * HOUR_MS;
const NETWORKS = ["Meridian One", "Northstar", "Channel 12", "Lumen+"];

/** Episodes air weekly. The last season of every second series is on the air now. */
export function createSeries(
	{ seasonCount, episodesPerSeason, ...series }: CatalogSeries,
	id: number,
): FakeItem {
	const lastPremiereDay = id % 2 === 0 ? -22 - (id % 7) : -200 - id * 20;
	const airTimeMs = pickInteger(`${series.title}:hour`, 17, 21) * HOUR_MS;
	const getAirTime = (seasonNumber: number, episodeNumber: number) =>
		getRelativeDay(
			lastPremiereDay -
				(seasonCount - seasonNumber) * 364 +
				(episodeNumber - 1) * 7,
		) + airTimeMs;
	return {
		...series,
		...createItemDefaults(id, SERIES_ROOT_PATH),
		runtimeMinutes: pickItem(series.title, [30, 45, 55]),
		groups: range(1, seasonCount + 1).map((seasonNumber) => ({
			id: seasonNumber,
			monitored: true,
			entries: range(1, episodesPerSeason + 1).map((episodeNumber) =>
				createEntry(
					id * 10_000 + seasonNumber * 100 + episodeNumber,
					episodeNumber,
					getAirTime(seasonNumber, episodeNumber),
				),
			),
		})),
	};
}

function toStatistics(entries: FakeEntry[]) {
	const { fileCount, expectedCount, sizeOnDisk } = countFiles(entries);
	return {
		episodeFileCount: fileCount,
		episodeCount: expectedCount,
		totalEpisodeCount: entries.length,
		sizeOnDisk,
	};
}

export function toSeriesResource(item: FakeItem) {
	const entries = item.groups.flatMap((group) => group.entries);
	return {
		...toCommonItemFields(item),
		title: item.title,
		sortTitle: toSortTitle(item.title),
		year: item.year,
		tvdbId: item.tvdbId,
		tmdbId: item.tmdbId,
		status: entries.every(isReleased) ? "ended" : "continuing",
		network: pickItem(item.title, NETWORKS),
		runtime: item.runtimeMinutes,
		seriesType: "standard",
		seasonFolder: true,
		images: toImages(item, ["banner", "poster", "fanart"]),
		seasons: item.groups.map((group) => ({
			seasonNumber: group.id,
			monitored: group.monitored,
			statistics: toStatistics(group.entries),
		})),
		statistics: { seasonCount: item.groups.length, ...toStatistics(entries) },
	};
}

/** A series inside another resource has no statistics. */
export function toNestedSeriesResource(item: FakeItem) {
	return { ...toSeriesResource(item), statistics: undefined };
}

export function toEpisodeResource(
	{ item, group, entry }: EntryLocation,
	query: Fields = {},
) {
	return {
		id: entry.id,
		seriesId: item.id,
		seasonNumber: group.id,
		episodeNumber: entry.number,
		title: entry.title,
		airDate: toTimestamp(entry.releaseAt + NETWORK_UTC_OFFSET_MS).slice(0, 10),
		airDateUtc: toTimestamp(entry.releaseAt),
		monitored: entry.monitored,
		hasFile: entry.file !== undefined,
		episodeFile:
			query.includeEpisodeFile === "true" && entry.file
				? toFileResource(entry.id, entry.file)
				: undefined,
		series:
			query.includeSeries === "true" ? toNestedSeriesResource(item) : undefined,
	};
}
