import type { LibraryEntry, LibraryItemDetail, List } from "@palmrack/models";
import { orderBy, sortBy } from "es-toolkit";
import * as v from "valibot";
import { encodeComponent } from "../../http/encoding";
import type { ReadOptions } from "../../http/service-request";
import { lenient } from "../../http/service-response";
import {
	flagSchema,
	idSchema,
	optionalQualityName,
	optionalText,
	positiveNumber,
	textListSchema,
} from "../servarr/library/fields";
import type { ManagerApi } from "../servarr/library/manager-api";
import { albumRowSchema, artistRowSchema, toGroup, toItem } from "./rows";
import { trackRowSchema } from "./schemas";

const artistDetailSchema = v.object({
	...artistRowSchema.entries,
	overview: optionalText,
	genres: textListSchema,
	qualityProfileId: lenient(idSchema),
	path: optionalText,
});
const trackFileSchema = v.object({
	id: v.number(),
	quality: optionalQualityName,
	size: positiveNumber,
});
const albumReleasesSchema = v.object({
	releases: v.array(v.object({ id: idSchema, monitored: flagSchema })),
});

export async function getArtistWithAlbums(
	api: ManagerApi,
	artistId: string,
	options?: ReadOptions,
): Promise<LibraryItemDetail> {
	const [artist, albums] = await Promise.all([
		api.read(artistDetailSchema, {
			path: `/artist/${encodeComponent(artistId)}`,
			...options,
		}),
		api.readList(albumRowSchema, {
			path: "/album",
			query: { artistId },
			...options,
		}),
	]);
	const { overview, genres, qualityProfileId, path } = artist;
	const newestAlbumsFirst = orderBy(
		albums.items,
		[(album) => album.releaseDate ?? Number.NEGATIVE_INFINITY],
		["desc"],
	);
	return {
		...toItem(artist),
		overview,
		genres,
		qualityProfileId,
		path,
		groups: newestAlbumsFirst.map(toGroup),
	};
}

/** A track row has only the id of its file, so the qualities need a second request. */
export async function listTracks(
	api: ManagerApi,
	albumId: string,
	options?: ReadOptions,
): Promise<List<LibraryEntry>> {
	const [tracks, files] = await Promise.all([
		api.readList(trackRowSchema, {
			path: "/track",
			query: { albumId },
			...options,
		}),
		api.readList(trackFileSchema, {
			path: "/trackfile",
			query: { albumId },
			...options,
		}),
	]);
	const items = sortBy(tracks.items, [
		"mediumNumber",
		"absoluteTrackNumber",
	]).map((track): LibraryEntry => {
		const file = files.items.find(({ id }) => id === track.trackFileId);
		return {
			id: track.id,
			number: track.absoluteTrackNumber,
			title: track.title,
			durationSeconds: track.duration && track.duration / 1000,
			file: track.hasFile
				? { quality: file?.quality, sizeBytes: file?.size }
				: undefined,
		};
	});
	return { items, skippedCount: tracks.skippedCount };
}

/** Returns the edition whose tracks `listTracks` lists. */
export async function getMonitoredReleaseId(
	api: ManagerApi,
	albumId: number,
): Promise<string | undefined> {
	const { releases } = await api.read(albumReleasesSchema, {
		path: `/album/${albumId}`,
	});
	return releases.find((release) => release.monitored)?.id;
}
