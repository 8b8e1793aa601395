import {
	type CalendarEvent,
	createLibraryKeys,
	type ImportMatch,
	type LibraryItem,
	type LibraryItemDetail,
	type LibrarySubject,
	type LookupResult,
	type MissingEntry,
} from "@palmrack/models";
import * as v from "valibot";
import { lenient } from "../../http/service-response";
import {
	flagSchema,
	idSchema,
	optionalFile,
	optionalRemoteUrl,
	optionalText,
	optionalTimestamp,
	positiveNumber,
	textListSchema,
} from "../servarr/library/fields";
import { getPosterPath } from "../servarr/library/poster";

const movieRowSchema = v.object({
	id: idSchema,
	title: v.string(),
	sortTitle: optionalText,
	year: positiveNumber,
	tmdbId: positiveNumber,
	monitored: flagSchema,
	hasFile: flagSchema,
	isAvailable: flagSchema,
	sizeOnDisk: positiveNumber,
	added: optionalTimestamp,
});
type MovieRow = v.InferOutput<typeof movieRowSchema>;

const datedMovieSchema = v.object({
	...movieRowSchema.entries,
	inCinemas: optionalTimestamp,
	digitalRelease: optionalTimestamp,
	physicalRelease: optionalTimestamp,
});

function toItem(row: MovieRow): LibraryItem {
	return {
		id: row.id,
		title: row.title,
		...createLibraryKeys(row.title, row.sortTitle),
		isMonitored: row.monitored,
		fileCount: row.hasFile ? 1 : 0,
		expectedCount: row.hasFile || row.isAvailable ? 1 : 0,
		sizeBytes: row.sizeOnDisk,
		year: row.year,
		tmdbId: row.tmdbId,
		poster: getPosterPath(row.id),
		addedAt: row.added,
	};
}

function toSubject({ id, title, year, tmdbId }: MovieRow): LibrarySubject {
	return {
		target: { itemId: id },
		title,
		year,
		tmdbId,
		poster: getPosterPath(id),
	};
}

function toCalendarEvents(
	row: v.InferOutput<typeof datedMovieSchema>,
): CalendarEvent[] {
	const releases = [
		{ releaseType: "cinema", releaseAt: row.inCinemas },
		{ releaseType: "digital", releaseAt: row.digitalRelease },
		{ releaseType: "physical", releaseAt: row.physicalRelease },
	] as const;
	return releases.flatMap(({ releaseType, releaseAt }) =>
		releaseAt === undefined
			? []
			: [
					{
						id: `${row.id}:${releaseType}`,
						subject: toSubject(row),
						releaseType,
						releaseAt,
						isAllDay: true,
						hasFile: row.hasFile,
					},
				],
	);
}

export const itemSchema = v.pipe(movieRowSchema, v.transform(toItem));

export const itemDetailSchema = v.pipe(
	v.object({
		...movieRowSchema.entries,
		overview: optionalText,
		genres: textListSchema,
		runtime: positiveNumber,
		studio: optionalText,
		qualityProfileId: lenient(idSchema),
		path: optionalText,
		movieFile: optionalFile,
	}),
	v.transform(
		(row): LibraryItemDetail => ({
			...toItem(row),
			overview: row.overview,
			genres: row.genres,
			runtimeMinutes: row.runtime,
			producer: row.studio,
			qualityProfileId: row.qualityProfileId,
			path: row.path,
			file: row.movieFile,
			groups: [],
		}),
	),
);

export const lookupResultSchema = v.pipe(
	v.object({
		...movieRowSchema.entries,
		id: positiveNumber,
		tmdbId: v.number(),
		studio: optionalText,
		overview: optionalText,
		remotePoster: optionalRemoteUrl,
	}),
	v.transform(
		(row): LookupResult => ({
			id: String(row.tmdbId),
			libraryItemId: row.id?.toString(),
			title: row.title,
			year: row.year,
			tmdbId: row.tmdbId,
			disambiguation: row.studio,
			overview: row.overview,
			poster: row.remotePoster,
		}),
	),
);

export const calendarEventsSchema = v.pipe(
	datedMovieSchema,
	v.transform(toCalendarEvents),
);

export const missingEntrySchema = v.pipe(
	datedMovieSchema,
	v.transform((row): MissingEntry => {
		const releaseAt =
			row.digitalRelease ?? row.physicalRelease ?? row.inCinemas;
		return {
			id: row.id,
			subject: toSubject(row),
			releaseTime:
				releaseAt === undefined ? undefined : { releaseAt, isAllDay: true },
			isReleased: row.isAvailable,
		};
	}),
);

export const subjectSchema = v.pipe(
	v.object({ movie: movieRowSchema }),
	v.transform(({ movie }) => toSubject(movie)),
);

export const importMatchSchema = v.pipe(
	v.object({ movie: v.object({ id: idSchema, title: v.string() }) }),
	v.transform(({ movie }): ImportMatch => ({ item: movie, entries: [] })),
);
