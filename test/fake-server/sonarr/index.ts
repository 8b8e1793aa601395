import { formatEpisodeNumber } from "@palmrack/utils";
import {
	type CatalogSeries,
	discoverableSeries,
	librarySeries,
} from "../catalog/titles";
import type { FakeLogin, FakeService } from "../fake-service";
import { createLibraryFake } from "../servarr/library";
import type { FakeDialect } from "../servarr/library/dialect";
import {
	addItem,
	type FakeItem,
	type LibraryState,
	listLocations,
	matchesId,
} from "../servarr/library/state";
import { createEpisodeRouter } from "./episode-router";
import {
	createSeries,
	SERIES_ROOT_PATH,
	toEpisodeResource,
	toNestedSeriesResource,
	toSeriesResource,
} from "./series";

const dialect: FakeDialect = {
	kind: "sonarr",
	appName: "Sonarr",
	apiPath: "/api/v3",
	version: "4.0.20.3012",
	itemName: "series",
	unmatchedRowsParameter: "includeUnknownSeriesItems",
	externalIdField: "tvdbId",
	requiredAddFields: ["title"],
	requiredImportFields: ["seriesId", "episodeIds", "languages"],
	searchCommandNames: [
		"MissingEpisodeSearch",
		"SeriesSearch",
		"SeasonSearch",
		"EpisodeSearch",
	],
	importedEventType: "downloadFolderImported",
	qualityProfileNames: ["HD-1080p", "Ultra-HD", "Any"],
	qualities: [
		{ name: "WEBDL-2160p", releaseTag: "2160p.WEB-DL", bytesPerEntry: 6.5e9 },
		{ name: "Bluray-1080p", releaseTag: "1080p.BluRay", bytesPerEntry: 3.4e9 },
		{ name: "WEBDL-1080p", releaseTag: "1080p.WEB-DL", bytesPerEntry: 2.4e9 },
		{ name: "HDTV-720p", releaseTag: "720p.HDTV", bytesPerEntry: 0.9e9 },
	],
	rootFolderPaths: [SERIES_ROOT_PATH, "/archive/tv"],
	protocolNames: { torrent: "torrent", usenet: "usenet" },

	createDiscoverableItems: (id) =>
		discoverableSeries.map((series) => createSeries(series, id)),
	toItemResource: toSeriesResource,
	toSubjectFields: (location, query) => ({
		seriesId: location.item.id,
		episodeId: location.entry.id,
		series:
			query.includeSeries === "true"
				? toNestedSeriesResource(location.item)
				: undefined,
		episode:
			query.includeEpisode === "true" ? toEpisodeResource(location) : undefined,
	}),
	toImportMatchFields: (location) => ({
		series: toNestedSeriesResource(location.item),
		seasonNumber: location.group.id,
		episodes: [toEpisodeResource(location)],
	}),
	getReleasePrefix({ item, group, entry }, entryCount) {
		const episodeNumber = formatEpisodeNumber(group.id, entry.number);
		return `${item.title} ${entryCount > 1 ? episodeNumber.replace(/E\d+$/, "") : episodeNumber}`;
	},
	selectLocations(
		state,
		{ seriesId, seasonNumber, episodeId, episodeIds = episodeId },
	) {
		return listLocations(state.items).filter(({ item, group, entry }) =>
			episodeIds === undefined
				? item.id === Number(seriesId) && group.id === Number(seasonNumber)
				: matchesId(episodeIds, entry.id),
		);
	},
	createRouter: createEpisodeRouter,
};

/** Adds `series` without files, as an approved request does. */
export function addSeries(
	state: LibraryState,
	series: CatalogSeries,
): FakeItem {
	return addItem(state, (id) => createSeries(series, id));
}

export function createSonarrFake(login: FakeLogin): FakeService<LibraryState> {
	return createLibraryFake(login, dialect, {
		items: librarySeries.map((series, index) =>
			createSeries(series, index + 1),
		),
		incompleteTitles: ["Echo Valley", "Night Market", "Tidewater"],
		unmonitoredTitles: ["Tidewater"],
		health: [
			{
				source: "IndexerLongTermStatusCheck",
				type: "warning",
				message:
					"Indexers unavailable due to failures for more than 6 hours: Lantern Tracker",
			},
		],
	});
}
