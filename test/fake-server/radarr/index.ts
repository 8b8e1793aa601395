import { range } from "es-toolkit";
import { Router } from "express";
import {
	type CatalogMovie,
	discoverableMovies,
	libraryMovies,
} from "../catalog/titles";
import type { FakeLogin, FakeService } from "../fake-service";
import { getCyclicItem } from "../random";
import { createLibraryFake } from "../servarr/library";
import type { FakeDialect } from "../servarr/library/dialect";
import { isInCalendarRange, toPage } from "../servarr/library/resources";
import {
	addItem,
	type FakeItem,
	isMonitored,
	type LibraryState,
	listLocations,
} from "../servarr/library/state";
import {
	createMovie,
	getReleaseDates,
	MOVIE_ROOT_PATH,
	toMovieResource,
} from "./movies";

function createMovieRouter(state: LibraryState): Router {
	const router = Router();
	router.get("/calendar", ({ query }, response) => {
		const locations = listLocations(state.items)
			.filter(isMonitored)
			.filter(({ entry }) =>
				Object.values(getReleaseDates(entry)).some((releaseAt) =>
					isInCalendarRange(releaseAt, query),
				),
			);
		response.json(locations.map(({ item }) => toMovieResource(item)));
	});
	// Unlike its siblings, Radarr also lists unreleased titles here.
	router.get("/wanted/missing", ({ query }, response) => {
		const locations = listLocations(state.items).filter(
			(location) => isMonitored(location) && !location.entry.file,
		);
		response.json(
			toPage(
				locations.map(({ item }) => toMovieResource(item)),
				query,
			),
		);
	});
	return router;
}

const dialect: FakeDialect = {
	kind: "radarr",
	appName: "Radarr",
	apiPath: "/api/v3",
	version: "7.2.0.10750",
	itemName: "movie",
	unmatchedRowsParameter: "includeUnknownMovieItems",
	externalIdField: "tmdbId",
	requiredAddFields: [],
	requiredImportFields: ["movieId", "languages"],
	searchCommandNames: ["MissingMoviesSearch", "MoviesSearch"],
	importedEventType: "downloadFolderImported",
	qualityProfileNames: ["HD-1080p", "Ultra-HD", "Any"],
	qualities: [
		{ name: "WEBDL-2160p", releaseTag: "2160p.WEB-DL", bytesPerEntry: 19e9 },
		{ name: "Bluray-1080p", releaseTag: "1080p.BluRay", bytesPerEntry: 11e9 },
		{ name: "WEBDL-1080p", releaseTag: "1080p.WEB-DL", bytesPerEntry: 6e9 },
		{ name: "HDTV-720p", releaseTag: "720p.HDTV", bytesPerEntry: 2.5e9 },
	],
	rootFolderPaths: [MOVIE_ROOT_PATH, "/archive/movies"],
	protocolNames: { torrent: "torrent", usenet: "usenet" },

	createDiscoverableItems: (id) =>
		discoverableMovies.map((movie) => createMovie(movie, id)),
	toItemResource: toMovieResource,
	toSubjectFields: ({ item }, query) => ({
		movieId: item.id,
		movie: query.includeMovie === "true" ? toMovieResource(item) : undefined,
	}),
	toImportMatchFields: ({ item }) => ({ movie: toMovieResource(item) }),
	getReleasePrefix: ({ item }) => `${item.title} ${item.year}`,
	selectLocations: (state, { movieId }) =>
		listLocations(state.items.filter(({ id }) => id === Number(movieId))),
	createRouter: createMovieRouter,
};

/** Returns the catalog's movies first, and then numbered sequels of them. */
function getCatalogMovie(index: number): CatalogMovie {
	const movie = getCyclicItem(libraryMovies, index);
	const partNumber = Math.floor(index / libraryMovies.length) + 1;
	return partNumber === 1
		? movie
		: {
				...movie,
				title: `${movie.title} ${partNumber}`,
				tmdbId: 1_000_000 + index,
			};
}

/** Adds `movie` without a file, as an approved request does. */
export function addMovie(state: LibraryState, movie: CatalogMovie): FakeItem {
	return addItem(state, (id) => createMovie(movie, id));
}

/** `movieCount` must be at least the catalog's size. */
export function createRadarrFake(
	login: FakeLogin,
	{ movieCount = libraryMovies.length } = {},
): FakeService<LibraryState> {
	return createLibraryFake(login, dialect, {
		items: range(movieCount).map((index) =>
			createMovie(getCatalogMovie(index), index + 1),
		),
		incompleteTitles: [
			"Cinder Road",
			"Hollow Signal",
			"Red Latitude",
			"Yellow Canyon",
		],
		unmonitoredTitles: ["Drift", "Yellow Canyon"],
		health: [
			{
				source: "UpdateCheck",
				type: "notice",
				message: "New update is available: v7.2.1.10802",
			},
		],
	});
}
