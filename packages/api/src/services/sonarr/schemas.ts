import {
	type CalendarEvent,
	createLibraryKeys,
	type ImportMatch,
	type LibraryEntry,
	type LibraryGroup,
	type LibraryItem,
	type LibraryItemDetail,
	type LibrarySubject,
	type LookupResult,
	type MissingEntry,
} from "@palmrack/models";
import { orderBy } from "es-toolkit";
import * as v from "valibot";
import { lenient } from "../../http/service-response";
import {
	countSchema,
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

const statisticsSchema = lenient(
	v.object({
		episodeFileCount: countSchema,
		episodeCount: countSchema,
		sizeOnDisk: positiveNumber,
	}),
);

const seriesRowSchema = v.object({
	id: idSchema,
	title: v.string(),
	sortTitle: optionalText,
	year: positiveNumber,
	tvdbId: positiveNumber,
	tmdbId: positiveNumber,
	monitored: flagSchema,
	added: optionalTimestamp,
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
	airDateUtc: optionalTimestamp,
	monitored: flagSchema,
	hasFile: flagSchema,
	episodeFile: optionalFile,
});
type EpisodeRow = v.InferOutput<typeof episodeRowSchema>;

const episodeWithSeriesSchema = v.object({
	...episodeRowSchema.entries,
	series: seriesRowSchema,
});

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
	return {
		id: row.id,
		title: row.title,
		...createLibraryKeys(row.title, row.sortTitle),
		...toFileCounts(row),
		year: row.year,
		tvdbId: row.tvdbId,
		tmdbId: row.tmdbId,
		poster: getPosterPath(row.id),
		addedAt: row.added,
	};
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
		overview: optionalText,
		genres: textListSchema,
		runtime: positiveNumber,
		network: optionalText,
		qualityProfileId: lenient(idSchema),
		path: optionalText,
		seasons: lenient(v.array(seasonRowSchema)),
	}),
	v.transform(
		(row): LibraryItemDetail => ({
			...toItem(row),
			overview: row.overview,
			genres: row.genres,
			runtimeMinutes: row.runtime,
			producer: row.network,
			qualityProfileId: row.qualityProfileId,
			path: row.path,
			groups: orderBy(row.seasons ?? [], ["seasonNumber"], ["desc"]).map(
				toGroup,
			),
		}),
	),
);

export const entrySchema = v.pipe(episodeRowSchema, v.transform(toEntry));

export const lookupResultSchema = v.pipe(
	v.object({
		...seriesRowSchema.entries,
		id: positiveNumber,
		tvdbId: v.number(),
		network: optionalText,
		overview: optionalText,
		remotePoster: optionalRemoteUrl,
	}),
	v.transform(
		(row): LookupResult => ({
			id: String(row.tvdbId),
			libraryItemId: row.id?.toString(),
			title: row.title,
			year: row.year,
			tvdbId: row.tvdbId,
			tmdbId: row.tmdbId,
			disambiguation: row.network,
			overview: row.overview,
			poster: row.remotePoster,
		}),
	),
);

export const calendarEventsSchema = v.pipe(
	episodeWithSeriesSchema,
	v.transform((row): CalendarEvent[] =>
		row.airDateUtc === undefined
			? []
			: [
					{
						id: row.id,
						subject: toSubject(row.series, row),
						releaseType: "episode",
						releaseAt: row.airDateUtc,
						isAllDay: false,
						hasFile: row.hasFile,
					},
				],
	),
);

export const missingEntrySchema = v.pipe(
	episodeWithSeriesSchema,
	v.transform(
		(row): MissingEntry => ({
			id: row.id,
			subject: toSubject(row.series, row),
			releaseTime:
				row.airDateUtc === undefined
					? undefined
					: { releaseAt: row.airDateUtc, isAllDay: false },
			isReleased: true,
		}),
	),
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
