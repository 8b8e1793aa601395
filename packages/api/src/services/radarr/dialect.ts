import { encodeComponent } from "../../http/encoding";
import type { LibraryDialect } from "../servarr/library/dialect";
import * as schemas from "./schemas";

export const radarrDialect: LibraryDialect = {
	mediaType: "movie",
	itemPath: "/movie",
	itemIdsField: "movieIds",
	queries: {
		// Otherwise Radarr checks every cover on disk, and we build poster paths from ids.
		items: { excludeLocalCovers: true },
		calendar: {},
		missing: { sortDirection: "ascending" },
		queue: { includeMovie: true, includeUnknownMovieItems: true },
		history: { includeMovie: true },
	},
	schemas,
	monitorOptions: ["movieOnly", "movieAndCollection", "none"],
	hasMetadataProfiles: false,
	missingSearchCommand: { name: "MissingMoviesSearch" },

	getItem: (api, itemId, options) =>
		api.read(schemas.itemDetailSchema, {
			path: `/movie/${encodeComponent(itemId)}`,
			...options,
		}),

	toAddFields: ({ tmdbId, title }, { monitorOption, shouldSearch }) => ({
		tmdbId,
		title,
		minimumAvailability: "released",
		addOptions: { monitor: monitorOption, searchForMovie: shouldSearch },
	}),
	toSearchCommand: ({ itemId }) => ({
		name: "MoviesSearch",
		movieIds: [Number(itemId)],
	}),
	toReleaseQuery: ({ itemId }) => ({ movieId: itemId }),
	toGrabFields: ({ itemId }) => ({ movieId: Number(itemId) }),
	getImportFields: async (_api, { item }) => ({ movieId: Number(item.id) }),
};
