import {
	getFileStatus,
	type ImportMatch,
	type LookupResult,
} from "@palmrack/models";
import * as v from "valibot";
import { lenient } from "../../http/service-response";
import {
	type DatedRow,
	toCalendarEvents,
	toMissingEntry,
} from "../servarr/library/dated-rows";
import {
	countSchema,
	flagSchema,
	idSchema,
	optionalRemoteUrl,
	optionalText,
	positiveNumber,
} from "../servarr/library/fields";
import {
	albumRowSchema,
	artistRowSchema,
	toFileCounts,
	toItem,
	toSubject,
} from "./rows";

export const trackRowSchema = v.object({
	id: idSchema,
	title: v.fallback(v.string(), ""),
	mediumNumber: countSchema,
	absoluteTrackNumber: countSchema,
	/** Milliseconds. */
	duration: positiveNumber,
	hasFile: flagSchema,
	trackFileId: positiveNumber,
});

export const itemSchema = v.pipe(artistRowSchema, v.transform(toItem));

export const lookupResultSchema = v.pipe(
	v.object({
		id: positiveNumber,
		artistName: v.string(),
		foreignArtistId: v.string(),
		disambiguation: optionalText,
		overview: optionalText,
		remotePoster: optionalRemoteUrl,
	}),
	v.transform(
		(row): LookupResult => ({
			id: row.foreignArtistId,
			libraryItemId: row.id?.toString(),
			title: row.artistName,
			musicBrainzId: row.foreignArtistId,
			disambiguation: row.disambiguation,
			overview: row.overview,
			poster: row.remotePoster,
		}),
	),
);

const datedAlbumSchema = v.pipe(
	v.object({ ...albumRowSchema.entries, artist: artistRowSchema }),
	v.transform(
		(row): DatedRow => ({
			id: row.id,
			subject: toSubject(row.artist, row),
			releaseType: "album",
			releaseAt: row.releaseDate,
			isAllDay: true,
			hasFile: getFileStatus(toFileCounts(row)) === "downloaded",
		}),
	),
);

export const calendarEventsSchema = v.pipe(
	datedAlbumSchema,
	v.transform(toCalendarEvents),
);

export const missingEntrySchema = v.pipe(
	datedAlbumSchema,
	v.transform((row) => toMissingEntry(row)),
);

export const subjectSchema = v.pipe(
	v.object({ artist: artistRowSchema, album: lenient(albumRowSchema) }),
	v.transform(({ artist, album }) => toSubject(artist, album)),
);

export const importMatchSchema = v.pipe(
	v.object({
		artist: artistRowSchema,
		album: albumRowSchema,
		albumReleaseId: positiveNumber,
		tracks: v.pipe(v.array(trackRowSchema), v.nonEmpty()),
	}),
	v.transform(
		({ artist, album, albumReleaseId, tracks }): ImportMatch => ({
			item: { id: artist.id, title: artist.artistName },
			group: { id: album.id, title: album.title },
			entries: tracks.map((track) => ({
				id: track.id,
				number: track.absoluteTrackNumber,
				title: track.title,
				file: track.hasFile ? {} : undefined,
			})),
			albumReleaseId: albumReleaseId?.toString(),
		}),
	),
);
