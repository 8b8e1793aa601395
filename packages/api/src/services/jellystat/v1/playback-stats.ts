import type { ArtworkRef, PlaybackRecord } from "@palmrack/models";
import { isValid } from "date-fns/isValid";
import { lightFormat } from "date-fns/lightFormat";
import { sortBy } from "es-toolkit";
import * as v from "valibot";
import type { PlaybackStatsCapability } from "../../../capabilities";
import { appendQuery, encodeJson } from "../../../http/encoding";
import type { HttpClient, ReadOptions } from "../../../http/service-request";
import { lenient, parseRows, rowsSchema } from "../../../http/service-response";
import { utcTimeSchema } from "../../../http/utc-time-schema";
import {
	numberOrZero,
	optionalNumber,
	optionalText,
	optionalUserName,
	POSTER_SIZE,
	textSchema,
	userNameSchema,
} from "../../media/fields";
import {
	HISTORY_PAGE_SIZE,
	toHistoryPage,
	toPlaybackStats,
} from "../../media/playback-stats";
import { optionalPlayMethod } from "../../media-browser/sessions";
import { numericSchema } from "../../numeric-schema";
import { type DailyPlays, toPlayTrend } from "../jellystat-api";

const historySchema = v.object({ pages: numberOrZero, results: rowsSchema });
const historyRowSchema = v.object({
	Id: textSchema,
	/** The series, for an episode. */
	NowPlayingItemId: optionalText,
	NowPlayingItemName: optionalText,
	FullName: v.fallback(textSchema, ""),
	SeriesName: optionalText,
	SeasonNumber: optionalNumber,
	EpisodeNumber: optionalNumber,
	UserName: optionalUserName,
	DeviceName: optionalText,
	PlayMethod: optionalPlayMethod,
	ActivityDateInserted: lenient(utcTimeSchema),
	PlaybackDuration: optionalNumber,
});

const MONTH_NAMES = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(
	" ",
);

/** Hermes's `Date.parse` does not accept "Jan 08, 2027". */
function parseDateKey(key: string): Date {
	const [monthName = "", day, year] = key.split(/,? /);
	const monthIndex = MONTH_NAMES.indexOf(monthName);
	return new Date(
		Number(year),
		monthIndex === -1 ? Number.NaN : monthIndex,
		Number(day),
	);
}

const dateKeySchema = v.pipe(
	v.string(),
	v.transform(parseDateKey),
	v.check((date) => isValid(date)),
);
/** Early versions report only the count. */
const libraryViewsSchema = v.union([
	v.object({ count: numberOrZero, duration: numberOrZero }),
	v.pipe(
		numericSchema,
		v.transform((count) => ({ count, duration: 0 })),
	),
]);
const dayRowSchema = v.objectWithRest(
	{ Key: dateKeySchema },
	libraryViewsSchema,
);
const viewsSchema = v.object({ stats: rowsSchema });
const titleRowSchema = v.object({
	Id: textSchema,
	Name: textSchema,
	Plays: numberOrZero,
});
const userRowSchema = v.object({
	UserId: textSchema,
	Name: userNameSchema,
	Plays: numberOrZero,
});

export function getPosterPath(itemId: string): ArtworkRef {
	return appendQuery("/proxy/Items/Images/Primary/", {
		id: itemId,
		fillWidth: POSTER_SIZE.width,
		quality: 90,
	});
}

function toPlaybackRecord(
	row: v.InferOutput<typeof historyRowSchema>,
): PlaybackRecord {
	return {
		id: row.Id,
		title: row.NowPlayingItemName ?? row.FullName,
		parentTitle: row.SeriesName,
		seasonNumber: row.SeasonNumber,
		episodeNumber: row.EpisodeNumber,
		artwork: row.NowPlayingItemId && getPosterPath(row.NowPlayingItemId),
		userName: row.UserName,
		playerName: row.DeviceName,
		playMethod: row.PlayMethod,
		playedAt: row.ActivityDateInserted,
		playSeconds: row.PlaybackDuration,
	};
}

async function readDailyPlays(
	http: HttpClient,
	days: number,
	options?: ReadOptions,
): Promise<DailyPlays[]> {
	const request = { path: "/stats/getViewsOverTime", ...options };
	let response = await http.read({
		...request,
		query: { days },
		acceptedStatuses: [200, 404],
	});
	// Before 1.1.6 the route is a POST, and a GET falls through to the web page.
	if (!v.is(viewsSchema, response.getJson())) {
		response = await http.read({ ...request, body: encodeJson({ days }) });
	}
	const { items } = parseRows(
		response.parse(viewsSchema).stats,
		dayRowSchema,
		({ Key, ...viewsByLibrary }) => ({
			date: lightFormat(Key, "yyyy-MM-dd"),
			libraries: Object.entries(viewsByLibrary).map(
				([name, { count, duration: minutes }]) => ({
					name,
					playCount: count,
					playSeconds: minutes * 60,
				}),
			),
		}),
	);
	// The server's range also includes the day before the period.
	return sortBy(items, ["date"]).slice(-days);
}

async function readRankings(
	http: HttpClient,
	days: number,
	options?: ReadOptions,
) {
	const readRows = async (path: string, type?: string) => {
		const response = await http.read({
			path,
			body: encodeJson({ days, type }),
			...options,
		});
		return response.parse(rowsSchema);
	};
	const [userRows, ...titleRows] = await Promise.all([
		readRows("/stats/getMostActiveUsers"),
		...["Movie", "Series", "Audio"].map((type) =>
			readRows("/stats/getMostViewedByType", type),
		),
	]);
	return {
		topTitles: parseRows(titleRows.flat(), titleRowSchema, (row) => ({
			id: row.Id,
			name: row.Name,
			playCount: row.Plays,
			artwork: getPosterPath(row.Id),
		})).items,
		topUsers: parseRows(userRows, userRowSchema, (row) => ({
			id: row.UserId,
			name: row.Name,
			playCount: row.Plays,
		})).items,
	};
}

export function createV1PlaybackStats(
	http: HttpClient,
): PlaybackStatsCapability {
	return {
		async listHistory(pageIndex, options) {
			const response = await http.read({
				path: "/api/getHistory",
				query: { page: pageIndex + 1, size: HISTORY_PAGE_SIZE },
				...options,
			});
			const { pages, results } = response.parse(historySchema);
			return toHistoryPage(
				parseRows(results, historyRowSchema, toPlaybackRecord),
				pageIndex,
				pages,
			);
		},
		async getStats(dayCount, options) {
			const [days, rankings] = await Promise.all([
				readDailyPlays(http, dayCount, options),
				readRankings(http, dayCount, options),
			]);
			return toPlaybackStats({ ...toPlayTrend(days), ...rankings });
		},
	};
}
