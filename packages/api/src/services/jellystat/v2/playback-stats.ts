import type { PlaybackRecord } from "@palmrack/models";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { formatISO } from "date-fns/formatISO";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import * as v from "valibot";
import type { PlaybackStatsCapability } from "../../../capabilities";
import type { HttpClient } from "../../../http/service-request";
import { lenient, parseRows } from "../../../http/service-response";
import { utcTimeSchema } from "../../../http/utc-time-schema";
import {
	numberOrZero,
	optionalNumber,
	optionalText,
	optionalUserName,
	textSchema,
	userNameSchema,
} from "../../media/fields";
import {
	HISTORY_PAGE_SIZE,
	RANKING_COUNT,
	toHistoryPage,
	toPlaybackStats,
} from "../../media/playback-stats";
import { optionalPlayMethod } from "../../media-browser/sessions";
import { type DailyPlays, toPlayTrend } from "../jellystat-api";
import {
	getServerScope,
	pageSchema,
	type ServerScope,
	trendSchema,
} from "./server-scope";

const historyRowSchema = v.object({
	id: textSchema,
	name: textSchema,
	itemId: optionalText,
	seriesId: optionalText,
	seriesName: optionalText,
	userName: optionalUserName,
	device: optionalText,
	playMethod: optionalPlayMethod,
	dateCreated: lenient(utcTimeSchema),
	duration: optionalNumber,
});
const titleRowSchema = v.object({
	id: textSchema,
	name: textSchema,
	playCount: numberOrZero,
});
const userRowSchema = v.object({
	id: textSchema,
	username: userNameSchema,
	playCount: numberOrZero,
});

function toPlaybackRecord(
	row: v.InferOutput<typeof historyRowSchema>,
	server: ServerScope,
): PlaybackRecord {
	const posterItemId = row.seriesId ?? row.itemId;
	return {
		id: row.id,
		title: row.name,
		parentTitle: row.seriesName,
		artwork: posterItemId && server.getPosterPath(posterItemId),
		userName: row.userName,
		playerName: row.device,
		playMethod: row.playMethod,
		playedAt: row.dateCreated,
		playSeconds: row.duration,
	};
}

async function readDailyPlays(
	server: ServerScope,
	dayCount: number,
): Promise<DailyPlays[]> {
	const end = new Date();
	const start = startOfDay(subDays(end, dayCount - 1));
	// The server groups by day in the UTC offset of the filter's time.
	const trend = await server.readJson(
		"/Stats/StatTrends",
		{ metric: "Date", filter: `DateCreated>=${formatISO(start)}` },
		trendSchema,
	);
	return eachDayOfInterval({ start, end }).map((day) => {
		const date = formatISO(day, { representation: "date" });
		const stats = trend.find(({ key }) => key === date)?.stats ?? [];
		return {
			date,
			libraries: stats.map(({ legend, count, playDuration }) => ({
				name: legend,
				playCount: count,
				playSeconds: playDuration,
			})),
		};
	});
}

async function readRankings(server: ServerScope, days: number) {
	const query = { days, page: 1, pageSize: RANKING_COUNT };
	const [titles, users] = await Promise.all([
		// A play also counts for its season and folder, so the types are restricted.
		server.readJson(
			"/Stats/ItemStats",
			{ ...query, filter: "Type=Movie|Type=Series|Type=Audio" },
			pageSchema,
		),
		server.readJson("/Stats/UserStats", query, pageSchema),
	]);
	return {
		topTitles: parseRows(titles.data, titleRowSchema, (row) => ({
			...row,
			artwork: server.getPosterPath(row.id),
		})).items,
		topUsers: parseRows(
			users.data,
			userRowSchema,
			({ id, username, playCount }) => ({ id, name: username, playCount }),
		).items,
	};
}

export function createV2PlaybackStats(
	http: HttpClient,
): PlaybackStatsCapability {
	return {
		async listHistory(pageIndex, options) {
			const server = await getServerScope(http, options);
			const { count, data } = await server.readJson(
				"/History/Activity",
				{
					GroupResults: false,
					page: pageIndex + 1,
					pageSize: HISTORY_PAGE_SIZE,
				},
				pageSchema,
			);
			const records = parseRows(data, historyRowSchema, (row) =>
				toPlaybackRecord(row, server),
			);
			return toHistoryPage(
				records,
				pageIndex,
				Math.ceil(count / HISTORY_PAGE_SIZE),
			);
		},
		async getStats(dayCount, options) {
			const server = await getServerScope(http, options);
			const [days, rankings] = await Promise.all([
				readDailyPlays(server, dayCount),
				readRankings(server, dayCount),
			]);
			return toPlaybackStats({ ...toPlayTrend(days), ...rankings });
		},
	};
}
