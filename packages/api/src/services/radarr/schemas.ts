import type {
	CalendarEvent,
	ImportMatch,
	LibraryItem,
	LibraryItemDetail,
	LibrarySubject,
	MissingEntry,
} from "@palmrack/models";
import * as v from "valibot";
import { lenient } from "../../http/service-response";
import { utcTimeSchema } from "../../http/utc-time-schema";
import {
	toCalendarEvents,
	toMissingEntry,
} from "../servarr/library/dated-rows";
import {
	flagSchema,
	idSchema,
	optionalFile,
	positiveNumber,
} from "../servarr/library/fields";
import { getPosterPath } from "../servarr/library/poster";
import {
	createVideoLookupSchema,
	toVideoDetailFields,
	toVideoFields,
	videoDetailSchema,
	videoRowSchema,
} from "../servarr/library/video-rows";

const movieRowSchema = v.object({
	...videoRowSchema.entries,
	hasFile: flagSchema,
	isAvailable: flagSchema,
	sizeOnDisk: positiveNumber,
});
type MovieRow = v.InferOutput<typeof movieRowSchema>;

const datedMovieSchema = v.object({
	...movieRowSchema.entries,
	inCinemas: lenient(utcTimeSchema),
	digitalRelease: lenient(utcTimeSchema),
	physicalRelease: lenient(utcTimeSchema),
});

function toItem(row: MovieRow): LibraryItem {
	return {
		...toVideoFields(row),
		isMonitored: row.monitored,
		fileCount: row.hasFile ? 1 : 0,
		expectedCount: row.hasFile || row.isAvailable ? 1 : 0,
		sizeBytes: row.sizeOnDisk,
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

function listReleaseEvents(
	row: v.InferOutput<typeof datedMovieSchema>,
): CalendarEvent[] {
	const releases = [
		{ releaseType: "cinema", releaseAt: row.inCinemas },
		{ releaseType: "digital", releaseAt: row.digitalRelease },
		{ releaseType: "physical", releaseAt: row.physicalRelease },
	] as const;
	return releases.flatMap((release) =>
		toCalendarEvents({
			...release,
			id: `${row.id}:${release.releaseType}`,
			subject: toSubject(row),
			isAllDay: true,
			hasFile: row.hasFile,
		}),
	);
}

export const itemSchema = v.pipe(movieRowSchema, v.transform(toItem));

export const itemDetailSchema = v.pipe(
	v.object({
		...movieRowSchema.entries,
		...videoDetailSchema.entries,
		movieFile: optionalFile,
	}),
	v.transform(
		(row): LibraryItemDetail => ({
			...toItem(row),
			...toVideoDetailFields(row),
			file: row.movieFile,
			groups: [],
		}),
	),
);

export const lookupResultSchema = createVideoLookupSchema("tmdbId");

export const calendarEventsSchema = v.pipe(
	datedMovieSchema,
	v.transform(listReleaseEvents),
);

export const missingEntrySchema = v.pipe(
	datedMovieSchema,
	v.transform(
		(row): MissingEntry => ({
			...toMissingEntry({
				id: row.id,
				subject: toSubject(row),
				releaseAt: row.digitalRelease ?? row.physicalRelease ?? row.inCinemas,
				isAllDay: true,
			}),
			isReleased: row.isAvailable,
		}),
	),
);

export const subjectSchema = v.pipe(
	v.object({ movie: movieRowSchema }),
	v.transform(({ movie }) => toSubject(movie)),
);

export const importMatchSchema = v.pipe(
	v.object({
		movie: v.object({
			id: idSchema,
			title: v.string(),
			hasFile: flagSchema,
			movieFileId: positiveNumber,
		}),
	}),
	v.transform(
		({ movie: { id, title, hasFile, movieFileId } }): ImportMatch => ({
			// A nested movie can lack `hasFile`, which is nullable.
			item: { id, title, fileCount: hasFile || movieFileId ? 1 : 0 },
			entries: [],
		}),
	),
);
