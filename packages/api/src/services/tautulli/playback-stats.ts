import { sum } from "es-toolkit";
import * as v from "valibot";
import type { PlaybackStatsCapability } from "../../capabilities";
import type { HttpClient, ReadOptions } from "../../http/service-request";
import { parseRows, rowsSchema } from "../../http/service-response";
import type { ServiceContext } from "../../service-definition";
import {
	numberOrZero,
	optionalEpochTime,
	optionalNumber,
	optionalText,
	textSchema,
	userNameSchema,
} from "../media/fields";
import {
	HISTORY_PAGE_SIZE,
	RANKING_COUNT,
	toHistoryPage,
	toPlaybackStats,
} from "../media/playback-stats";
import { readCommand } from "./command";
import { describePlay, getPosterPath, playSchema } from "./play";

const historySchema = v.object({
	recordsFiltered: numberOrZero,
	data: rowsSchema,
});
const historyRowSchema = v.object({
	...playSchema.entries,
	row_id: textSchema,
	date: optionalEpochTime,
	play_duration: optionalNumber,
});
const graphSchema = v.object({
	categories: v.array(v.string()),
	series: v.array(v.object({ name: v.string(), data: v.array(numberOrZero) })),
});
const homeStatSchema = v.object({ rows: v.optional(rowsSchema, []) });
const titleRowSchema = v.object({
	rating_key: textSchema,
	title: textSchema,
	total_plays: numberOrZero,
	thumb: optionalText,
});
const userRowSchema = v.object({
	user_id: textSchema,
	friendly_name: userNameSchema,
	total_plays: numberOrZero,
});

async function readGraph(
	http: HttpClient,
	dayCount: number,
	yAxis: "plays" | "duration",
	options?: ReadOptions,
) {
	const { categories, series } = await readCommand(
		http,
		{ cmd: "get_plays_by_date", time_range: dayCount, y_axis: yAxis },
		graphSchema,
		options,
	);
	// "Total" is the sum of the other series.
	return {
		dates: categories,
		series: series.filter(({ name }) => name !== "Total"),
	};
}

async function readRankings(
	http: HttpClient,
	dayCount: number,
	options?: ReadOptions,
) {
	// Without `stat_id`, the reply has only the cards that are enabled on Tautulli's home page.
	const readRows = async (statId: string) => {
		const { rows } = await readCommand(
			http,
			{
				cmd: "get_home_stats",
				stat_id: statId,
				time_range: dayCount,
				stats_count: RANKING_COUNT,
			},
			homeStatSchema,
			options,
		);
		return rows;
	};
	const [userRows, ...titleRows] = await Promise.all([
		readRows("top_users"),
		readRows("top_movies"),
		readRows("top_tv"),
		readRows("top_music"),
	]);
	return {
		topTitles: parseRows(titleRows.flat(), titleRowSchema, (row) => ({
			// Track artists share the `rating_key` of their album artist, such as "Various Artists".
			id: `${row.rating_key}/${row.title}`,
			name: row.title,
			playCount: row.total_plays,
			artwork: getPosterPath(row.thumb),
		})).items,
		topUsers: parseRows(userRows, userRowSchema, (row) => ({
			id: row.user_id,
			name: row.friendly_name,
			playCount: row.total_plays,
		})).items,
	};
}

export function createTautulliPlaybackStats({
	http,
}: ServiceContext): PlaybackStatsCapability {
	return {
		async listHistory(pageIndex, options) {
			const history = await readCommand(
				http,
				{
					cmd: "get_history",
					start: pageIndex * HISTORY_PAGE_SIZE,
					length: HISTORY_PAGE_SIZE,
					grouping: 1,
					include_activity: 0,
				},
				historySchema,
				options,
			);
			const records = parseRows(history.data, historyRowSchema, (row) => ({
				id: row.row_id,
				...describePlay(row),
				playedAt: row.date,
				playSeconds: row.play_duration,
			}));
			return toHistoryPage(
				records,
				pageIndex,
				Math.ceil(history.recordsFiltered / HISTORY_PAGE_SIZE),
			);
		},
		async getStats(dayCount, options) {
			const [plays, durations, rankings] = await Promise.all([
				readGraph(http, dayCount, "plays", options),
				readGraph(http, dayCount, "duration", options),
				readRankings(http, dayCount, options),
			]);
			return toPlaybackStats({
				dates: plays.dates,
				series: plays.series.map(({ name, data }) => ({
					name,
					playCounts: data,
				})),
				playSeconds: sum(durations.series.flatMap(({ data }) => data)),
				...rankings,
			});
		},
	};
}
