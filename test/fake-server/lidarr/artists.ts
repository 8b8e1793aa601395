import { range } from "es-toolkit";
import type { libraryArtists } from "../catalog/titles";
import { getCyclicItem, pickInteger, pickItem } from "../random";
import {
	countFiles,
	toCommonItemFields,
	toSortTitle,
	toTimestamp,
} from "../servarr/library/resources";
import {
	createEntry,
	createItemDefaults,
	getRelativeDay,
	pickPastDay,
} from "../servarr/library/seed";
import type {
	EntryLocation,
	FakeEntry,
	FakeItem,
} from "../servarr/library/state";

export const MUSIC_ROOT_PATH = "/data/media/music";
const DAYS_UNTIL_RELEASE: Record<string, number> = {
	"Clear Channel": 4,
	"Re-entry": 18,
};

export type CatalogArtist = (typeof libraryArtists)[number];
export type AlbumLocation = Omit<EntryLocation, "entry">;

export function createArtist(
	{ name, musicBrainzId, albums }: CatalogArtist,
	id: number,
): FakeItem {
	const genre = pickItem(name, ["Indie Rock", "Synthpop", "Ambient", "Folk"]);
	return {
		...createItemDefaults(id, MUSIC_ROOT_PATH),
		title: name,
		musicBrainzId,
		genres: [genre],
		overview: `${name} began as a bedroom ${genre.toLowerCase()} project and grew into a touring band that records everything to tape.`,
		groups: albums.map((album, albumIndex) => {
			const albumId = id * 100 + albumIndex;
			const daysUntilRelease = DAYS_UNTIL_RELEASE[album.title];
			const releaseAt =
				daysUntilRelease === undefined
					? pickPastDay(album.title, album.year)
					: getRelativeDay(daysUntilRelease);
			const entries = range(1, album.trackCount + 1).map((number) =>
				createEntry(albumId * 100 + number, number, releaseAt),
			);
			return {
				id: albumId,
				title: album.title,
				musicBrainzId: album.musicBrainzId,
				monitored: true,
				entries,
			};
		}),
	};
}

/** Returns the id of an album's monitored edition. */
export function getAlbumReleaseId({ group }: AlbumLocation): number {
	return group.id * 10 + 1;
}

function toStatistics(entries: FakeEntry[]) {
	const { fileCount, expectedCount, sizeOnDisk } = countFiles(entries);
	return {
		trackFileCount: fileCount,
		trackCount: expectedCount,
		totalTrackCount: entries.length,
		sizeOnDisk,
	};
}

/** Once an image is downloaded, `remoteUrl` is its path on Lidarr's disk. */
function toImage(coverType: string, directory: string, extension: string) {
	const url = `/MediaCover/${directory}/${coverType}${extension}`;
	return { coverType, extension, url, remoteUrl: `/config${url}` };
}

export function toArtistResource(item: FakeItem) {
	return {
		...toCommonItemFields(item),
		artistName: item.title,
		sortName: toSortTitle(item.title),
		foreignArtistId: item.musicBrainzId,
		status: "continuing",
		artistType: "Group",
		metadataProfileId: 1,
		images: [
			toImage("poster", String(item.id), item.id % 2 === 0 ? ".png" : ".jpg"),
		],
		statistics: {
			albumCount: item.groups.length,
			...toStatistics(item.groups.flatMap((group) => group.entries)),
		},
	};
}

export function toAlbumResource(album: AlbumLocation) {
	const { item, group } = album;
	const releaseId = getAlbumReleaseId(album);
	return {
		id: group.id,
		artistId: item.id,
		title: group.title,
		foreignAlbumId: group.musicBrainzId,
		albumType: "Album",
		monitored: group.monitored,
		releaseDate: toTimestamp(getCyclicItem(group.entries, 0).releaseAt),
		images: [toImage("cover", `Albums/${group.id}`, ".jpg")],
		releases: [
			{
				id: releaseId - 1,
				albumId: group.id,
				format: "Vinyl",
				monitored: false,
			},
			{
				id: releaseId,
				albumId: group.id,
				format: "Digital Media",
				monitored: true,
			},
		],
		statistics: toStatistics(group.entries),
		artist: toArtistResource(item),
	};
}

export function toTrackResource({ item, group, entry }: EntryLocation) {
	return {
		id: entry.id,
		artistId: item.id,
		albumId: group.id,
		title: entry.title,
		mediumNumber: 1,
		trackNumber: String(entry.number),
		absoluteTrackNumber: entry.number,
		duration: pickInteger(`${entry.id}:duration`, 150_000, 330_000),
		hasFile: entry.file !== undefined,
		trackFileId: entry.file ? entry.id : 0,
	};
}
