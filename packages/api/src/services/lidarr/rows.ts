import {
	type ArtworkRef,
	createLibraryKeys,
	type LibraryGroup,
	type LibraryItem,
	type LibrarySubject,
} from "@palmrack/models";
import * as v from "valibot";
import { lenient } from "../../http/service-response";
import { utcTimeSchema } from "../../http/utc-time-schema";
import {
	countSchema,
	flagSchema,
	idSchema,
	optionalRemoteUrl,
	optionalText,
	positiveNumber,
} from "../servarr/library/fields";

/** Lidarr keeps an image's source extension, but its `mediacover` routes match only these. */
const SERVED_EXTENSIONS = [".jpg", ".png", ".gif"];

const imagesSchema = lenient(
	v.array(
		v.object({
			coverType: optionalText,
			extension: v.fallback(v.string(), ".jpg"),
			remoteUrl: optionalRemoteUrl,
		}),
	),
);
const statisticsSchema = lenient(
	v.object({
		trackFileCount: countSchema,
		trackCount: countSchema,
		sizeOnDisk: positiveNumber,
	}),
);

export const artistRowSchema = v.object({
	id: idSchema,
	artistName: v.string(),
	sortName: optionalText,
	foreignArtistId: optionalText,
	monitored: flagSchema,
	added: lenient(utcTimeSchema),
	images: imagesSchema,
	statistics: statisticsSchema,
});
type ArtistRow = v.InferOutput<typeof artistRowSchema>;

export const albumRowSchema = v.object({
	id: idSchema,
	title: v.fallback(v.string(), ""),
	foreignAlbumId: optionalText,
	releaseDate: lenient(utcTimeSchema),
	monitored: flagSchema,
	images: imagesSchema,
	statistics: statisticsSchema,
});
type AlbumRow = v.InferOutput<typeof albumRowSchema>;

function findArtwork(
	images: ArtistRow["images"],
	coverType: string,
	pathWithoutExtension: string,
): ArtworkRef | undefined {
	const image = images?.find((candidate) => candidate.coverType === coverType);
	return image && SERVED_EXTENSIONS.includes(image.extension)
		? `/api/v1/mediacover/${pathWithoutExtension}${image.extension}`
		: image?.remoteUrl;
}

function getArtistPoster({ id, images }: ArtistRow): ArtworkRef | undefined {
	return findArtwork(images, "poster", `artist/${id}/poster-500`);
}

function getAlbumCover({ id, images }: AlbumRow): ArtworkRef | undefined {
	return findArtwork(images, "cover", `album/${id}/cover`);
}

export function toFileCounts({ monitored, statistics }: ArtistRow | AlbumRow) {
	return {
		isMonitored: monitored,
		fileCount: statistics?.trackFileCount ?? 0,
		expectedCount: statistics?.trackCount ?? 0,
		sizeBytes: statistics?.sizeOnDisk,
	};
}

export function toItem(row: ArtistRow): LibraryItem {
	return {
		id: row.id,
		title: row.artistName,
		...createLibraryKeys(row.artistName, row.sortName),
		...toFileCounts(row),
		musicBrainzId: row.foreignArtistId,
		poster: getArtistPoster(row),
		addedAt: row.added,
	};
}

export function toGroup(row: AlbumRow): LibraryGroup {
	return {
		id: row.id,
		title: row.title,
		year:
			row.releaseDate === undefined
				? undefined
				: new Date(row.releaseDate).getUTCFullYear(),
		cover: getAlbumCover(row),
		musicBrainzId: row.foreignAlbumId,
		...toFileCounts(row),
	};
}

export function toSubject(artist: ArtistRow, album?: AlbumRow): LibrarySubject {
	return {
		target: { itemId: artist.id, groupId: album?.id },
		title: artist.artistName,
		subtitle: album?.title,
		musicBrainzId: artist.foreignArtistId,
		albumMusicBrainzId: album?.foreignAlbumId,
		poster: (album && getAlbumCover(album)) ?? getArtistPoster(artist),
	};
}
