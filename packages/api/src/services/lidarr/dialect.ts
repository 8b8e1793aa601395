import { encodeJson } from "../../http/encoding";
import type { LibraryDialect } from "../servarr/library/dialect";
import {
	getArtistWithAlbums,
	getMonitoredReleaseId,
	listTracks,
} from "./albums";
import * as schemas from "./schemas";

export const lidarrDialect: LibraryDialect = {
	mediaType: "artist",
	itemPath: "/artist",
	itemIdsField: "artistIds",
	queries: {
		items: {},
		calendar: { includeArtist: true },
		missing: {
			includeArtist: true,
			sortKey: "releaseDate",
			sortDirection: "descending",
		},
		queue: {
			includeArtist: true,
			includeAlbum: true,
			includeUnknownArtistItems: true,
		},
		history: { includeArtist: true, includeAlbum: true },
	},
	schemas,
	monitorOptions: [
		"all",
		"future",
		"missing",
		"existing",
		"first",
		"latest",
		"none",
	],
	hasMetadataProfiles: true,
	missingSearchCommand: { name: "MissingAlbumSearch" },

	getItem: getArtistWithAlbums,
	children: {
		listEntries: (api, _itemId, groupId, options) =>
			listTracks(api, groupId, options),
		async setMonitored(api, { groupId }, monitored) {
			await api.write({
				method: "PUT",
				path: "/album/monitor",
				body: encodeJson({ albumIds: [Number(groupId)], monitored }),
			});
		},
	},

	toAddFields: (
		{ musicBrainzId, title },
		{ metadataProfileId, monitorOption, shouldSearch },
	) => ({
		foreignArtistId: musicBrainzId,
		artistName: title,
		metadataProfileId: Number(metadataProfileId),
		monitorNewItems: monitorOption === "none" ? "none" : "all",
		addOptions: {
			monitor: monitorOption,
			searchForMissingAlbums: shouldSearch,
		},
	}),
	toSearchCommand: ({ itemId, groupId }) =>
		groupId === undefined
			? { name: "ArtistSearch", artistId: Number(itemId) }
			: { name: "AlbumSearch", albumIds: [Number(groupId)] },
	toReleaseQuery: ({ itemId, groupId }) =>
		groupId === undefined ? { artistId: itemId } : { albumId: groupId },
	toGrabFields: ({ itemId, groupId }) => ({
		artistId: Number(itemId),
		albumId: groupId === undefined ? undefined : Number(groupId),
	}),
	async getImportFields(api, { item, group, entries, albumReleaseId }) {
		const albumId = Number(group?.id);
		return {
			artistId: Number(item.id),
			albumId,
			albumReleaseId: Number(
				albumReleaseId ?? (await getMonitoredReleaseId(api, albumId)),
			),
			trackIds: entries.map(({ id }) => Number(id)),
		};
	},
};
