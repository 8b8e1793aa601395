import { libraryArtists } from "../catalog/titles";
import type { FakeLogin, FakeService } from "../fake-service";
import { createLibraryFake } from "../servarr/library";
import type { FakeDialect } from "../servarr/library/dialect";
import {
	type LibraryState,
	listLocations,
	matchesId,
} from "../servarr/library/state";
import { createAlbumRouter } from "./album-router";
import {
	type CatalogArtist,
	createArtist,
	getAlbumReleaseId,
	MUSIC_ROOT_PATH,
	toAlbumResource,
	toArtistResource,
	toTrackResource,
} from "./artists";

const discoverableArtist: CatalogArtist = {
	name: "Harbor Static",
	musicBrainzId: "5f0c1b1e-7a55-4c0e-9d43-2f6f1c9a7b10",
	albums: [
		{
			title: "Fog Signals",
			musicBrainzId: "9b7d2c64-31e8-4f7a-8a26-c05e4d1f3a92",
			year: 2024,
			trackCount: 9,
		},
	],
};

const dialect: FakeDialect = {
	kind: "lidarr",
	appName: "Lidarr",
	apiPath: "/api/v1",
	version: "4.0.0.5292",
	itemName: "artist",
	unmatchedRowsParameter: "includeUnknownArtistItems",
	externalIdField: "foreignArtistId",
	requiredAddFields: ["artistName", "metadataProfileId"],
	requiredImportFields: ["artistId", "albumId", "albumReleaseId", "trackIds"],
	searchCommandNames: ["MissingAlbumSearch", "ArtistSearch", "AlbumSearch"],
	importedEventType: "trackFileImported",
	qualityProfileNames: ["Lossless", "Standard", "Any"],
	qualities: [
		{ name: "FLAC 24bit", releaseTag: "24BIT-FLAC", bytesPerEntry: 80e6 },
		{ name: "FLAC", releaseTag: "WEB-FLAC", bytesPerEntry: 34e6 },
		{ name: "MP3-320", releaseTag: "MP3-320", bytesPerEntry: 10e6 },
		{ name: "MP3-128", releaseTag: "MP3-128", bytesPerEntry: 4e6 },
	],
	rootFolderPaths: [MUSIC_ROOT_PATH],
	protocolNames: {
		torrent: "TorrentDownloadProtocol",
		usenet: "UsenetDownloadProtocol",
	},

	createDiscoverableItems: (id) => [createArtist(discoverableArtist, id)],
	toItemResource: toArtistResource,
	toSubjectFields: (location, query) => ({
		artistId: location.item.id,
		albumId: location.group.id,
		artist:
			query.includeArtist === "true"
				? toArtistResource(location.item)
				: undefined,
		album:
			query.includeAlbum === "true" ? toAlbumResource(location) : undefined,
	}),
	toImportMatchFields: (location) => ({
		artist: toArtistResource(location.item),
		album: toAlbumResource(location),
		albumReleaseId: getAlbumReleaseId(location),
		tracks: [toTrackResource(location)],
	}),
	getReleasePrefix: ({ item, group }, entryCount) =>
		`${item.title}-${entryCount > group.entries.length ? "Discography" : group.title}`,
	selectLocations: (state, { artistId, albumId, trackIds }) =>
		listLocations(state.items).filter(({ item, group, entry }) =>
			albumId === undefined
				? item.id === Number(artistId)
				: group.id === Number(albumId) && matchesId(trackIds, entry.id),
		),
	createRouter: createAlbumRouter,
};

export function createLidarrFake(login: FakeLogin): FakeService<LibraryState> {
	return createLibraryFake(login, dialect, {
		items: libraryArtists.map((artist, index) =>
			createArtist(artist, index + 1),
		),
		incompleteTitles: ["The Copper Wires"],
		unmonitoredTitles: [],
		health: [],
	});
}
