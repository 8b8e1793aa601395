import { type LibraryTarget, seriesTypes } from "@palmrack/models";
import * as v from "valibot";
import { encodeComponent, encodeJson } from "../../http/encoding";
import type { LibraryDialect } from "../servarr/library/dialect";
import type { ManagerApi } from "../servarr/library/manager-api";
import * as schemas from "./schemas";

/** Keeps every property, because the update replaces the whole series. */
const editableSeriesSchema = v.looseObject({
	seasons: v.array(v.looseObject({ seasonNumber: v.number() })),
});

/** Only an update of the series also applies a season's flag to its episodes. */
async function setSeasonMonitored(
	api: ManagerApi,
	{ itemId, groupId }: LibraryTarget,
	monitored: boolean,
): Promise<void> {
	const path = `/series/${encodeComponent(itemId)}`;
	const series = await api.read(editableSeriesSchema, { path });
	const seasons = series.seasons.map((season) =>
		season.seasonNumber === Number(groupId) ? { ...season, monitored } : season,
	);
	await api.write({
		method: "PUT",
		path,
		body: encodeJson({ ...series, seasons }),
	});
}

async function setEpisodeMonitored(
	api: ManagerApi,
	entryId: string,
	monitored: boolean,
): Promise<void> {
	await api.write({
		method: "PUT",
		path: "/episode/monitor",
		body: encodeJson({ episodeIds: [Number(entryId)], monitored }),
	});
}

export const sonarrDialect: LibraryDialect = {
	mediaType: "series",
	itemPath: "/series",
	itemIdsField: "seriesIds",
	queries: {
		items: {},
		calendar: { includeSeries: true },
		missing: { includeSeries: true, sortDirection: "descending" },
		queue: {
			includeSeries: true,
			includeEpisode: true,
			includeUnknownSeriesItems: true,
		},
		history: { includeSeries: true, includeEpisode: true },
	},
	schemas,
	monitorOptions: [
		"all",
		"future",
		"missing",
		"existing",
		"pilot",
		"firstSeason",
		"lastSeason",
		"none",
	],
	seriesTypes,
	hasMetadataProfiles: false,
	missingSearchCommand: { name: "MissingEpisodeSearch" },

	getItem: (api, itemId, options) =>
		api.read(schemas.itemDetailSchema, {
			path: `/series/${encodeComponent(itemId)}`,
			...options,
		}),
	children: {
		listEntries: (api, itemId, groupId, options) =>
			api.readList(schemas.entrySchema, {
				path: "/episode",
				query: {
					seriesId: itemId,
					seasonNumber: groupId,
					includeEpisodeFile: true,
				},
				...options,
			}),
		setMonitored: (api, target, isMonitored) =>
			target.entryId === undefined
				? setSeasonMonitored(api, target, isMonitored)
				: setEpisodeMonitored(api, target.entryId, isMonitored),
	},

	toAddFields: (
		{ tvdbId, title },
		{ monitorOption, seriesType = "standard", shouldSearch },
	) => ({
		tvdbId,
		title,
		seasonFolder: true,
		seriesType,
		addOptions: {
			monitor: monitorOption,
			searchForMissingEpisodes: shouldSearch,
		},
	}),
	toSearchCommand({ itemId, groupId, entryId }) {
		if (entryId !== undefined) {
			return { name: "EpisodeSearch", episodeIds: [Number(entryId)] };
		}
		const seriesId = Number(itemId);
		return groupId === undefined
			? { name: "SeriesSearch", seriesId }
			: { name: "SeasonSearch", seriesId, seasonNumber: Number(groupId) };
	},
	toReleaseQuery({ itemId, groupId, entryId }) {
		if (entryId !== undefined) {
			return { episodeId: entryId };
		}
		return groupId === undefined
			? undefined
			: { seriesId: itemId, seasonNumber: groupId };
	},
	toGrabFields: ({ itemId, entryId }) => ({
		seriesId: Number(itemId),
		episodeId: entryId === undefined ? undefined : Number(entryId),
	}),
	getImportFields: async (_api, { item, entries }) => ({
		seriesId: Number(item.id),
		episodeIds: entries.map(({ id }) => Number(id)),
	}),
};
