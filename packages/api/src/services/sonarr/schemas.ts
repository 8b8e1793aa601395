import type {
	ImportMatch,
	LibraryEntry,
	LibraryGroup,
	LibraryItem,
	LibraryItemDetail,
	LibrarySubject,
} from "@palmrack/models";
import { orderBy } from "es-toolkit";
import * as v from "valibot";
import { lenient } from "../../http/service-response";
import { utcTimeSchema } from "../../http/utc-time-schema";
import {
	type DatedRow,
	toCalendarEvents,
	toMissingEntry,
} from "../servarr/library/dated-rows";
import {
	countSchema,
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

const statisticsSchema = lenient(
	v.object({
		episodeFileCount: countSchema,
		episodeCount: countSchema,
		sizeOnDisk: positiveNumber,
	}),
);

const seriesRowSchema = v.object({
	...videoRowSchema.entries,
	statistics: statisticsSchema,
});
type SeriesRow = v.InferOutput<typeof seriesRowSchema>;

const seasonRowSchema = v.object({
	seasonNumber: v.number(),
	monitored: flagSchema,
	statistics: statisticsSchema,
});

const episodeRowSchema = v.object({
	id: idSchema,
	seasonNumber: countSchema,
	episodeNumber: countSchema,
	title: v.fallback(v.string(), ""),
	// `airDate` is the date at the network, which can differ from the viewer's.
	airDateUtc: lenient(utcTimeSchema),
	monitored: flagSchema,
	hasFile: flagSchema,
	episodeFile: optionalFile,
});
type EpisodeRow = v.InferOutput<typeof episodeRowSchema>;

function toFileCounts({
	monitored,
	statistics,
}: Pick<SeriesRow, "monitored" | "statistics">) {
	return {
		isMonitored: monitored,
		fileCount: statistics?.episodeFileCount ?? 0,
		expectedCount: statistics?.episodeCount ?? 0,
		sizeBytes: statistics?.sizeOnDisk,
	};
}

function toItem(row: SeriesRow): LibraryItem {
	return { ...toVideoFields(row), ...toFileCounts(row) };
}

function toGroup(row: v.InferOutput<typeof seasonRowSchema>): LibraryGroup {
	return {
		id: String(row.seasonNumber),
		seasonNumber: row.seasonNumber,
		...toFileCounts(row),
	};
}

function toEntry(row: EpisodeRow): LibraryEntry {
	return {
		id: row.id,
		number: row.episodeNumber,
		title: row.title,
		isMonitored: row.monitored,
		airsAt: row.airDateUtc,
		file: row.hasFile ? { ...row.episodeFile } : undefined,
	};
}

function toSubject(series: SeriesRow, episode?: EpisodeRow): LibrarySubject {
	return {
		target: {
			itemId: series.id,
			groupId: episode?.seasonNumber.toString(),
			entryId: episode?.id,
		},
		title: series.title,
		subtitle: episode?.title,
		seasonNumber: episode?.seasonNumber,
		episodeNumber: episode?.episodeNumber,
		tvdbId: series.tvdbId,
		tmdbId: series.tmdbId,
		poster: getPosterPath(series.id),
	};
}

export const itemSchema = v.pipe(seriesRowSchema, v.transform(toItem));

export const itemDetailSchema = v.pipe(
	v.object({
		...seriesRowSchema.entries,
		...videoDetailSchema.entries,
		seasons: lenient(v.array(seasonRowSchema)),
	}),
	v.transform(
		(row): LibraryItemDetail => ({
			...toItem(row),
			...toVideoDetailFields(row),
			groups: orderBy(row.seasons ?? [], ["seasonNumber"], ["desc"]).map(
				toGroup,
			),
		}),
	),
);

export const entrySchema = v.pipe(episodeRowSchema, v.transform(toEntry));

export const lookupResultSchema = createVideoLookupSchema("tvdbId");

const datedEpisodeSchema = v.pipe(
	v.object({ ...episodeRowSchema.entries, series: seriesRowSchema }),
	v.transform(
		(row): DatedRow => ({
			id: row.id,
			subject: toSubject(row.series, row),
			releaseType: "episode",
			releaseAt: row.airDateUtc,
			isAllDay: false,
			hasFile: row.hasFile,
		}),
	),
);

export const calendarEventsSchema = v.pipe(
	datedEpisodeSchema,
	v.transform(toCalendarEvents),
);

export const missingEntrySchema = v.pipe(
	datedEpisodeSchema,
	v.transform((row) => toMissingEntry(row)),
);

export const subjectSchema = v.pipe(
	v.object({ series: seriesRowSchema, episode: lenient(episodeRowSchema) }),
	v.transform(({ series, episode }) => toSubject(series, episode)),
);

export const importMatchSchema = v.pipe(
	v.object({
		series: seriesRowSchema,
		seasonNumber: v.number(),
		episodes: v.pipe(v.array(entrySchema), v.nonEmpty()),
	}),
	v.transform(
		({ series, seasonNumber, episodes }): ImportMatch => ({
			item: { id: series.id, title: series.title },
			group: { id: String(seasonNumber), seasonNumber },
			entries: episodes,
		}),
	),
);
