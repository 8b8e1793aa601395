import type {
	List,
	Page,
	PlaybackRecord,
	PlaybackStats,
	PlayRanking,
} from "@palmrack/models";
import { orderBy, sum } from "es-toolkit";

export const HISTORY_PAGE_SIZE = 50;
export const RANKING_COUNT = 10;

export function toHistoryPage(
	records: List<PlaybackRecord>,
	pageIndex: number,
	pageCount: number,
): Page<PlaybackRecord> {
	return {
		...records,
		nextCursor: pageIndex + 1 < pageCount ? pageIndex + 1 : undefined,
	};
}

function rankByPlays(rankings: PlayRanking[]): PlayRanking[] {
	return orderBy(
		rankings.filter((ranking) => ranking.playCount > 0),
		["playCount"],
		["desc"],
	).slice(0, RANKING_COUNT);
}

/** Totals the plays, sorts the rankings and drops whatever has no plays. */
export function toPlaybackStats({
	series,
	topTitles,
	topUsers,
	...fields
}: Omit<PlaybackStats, "playCount">): PlaybackStats {
	return {
		...fields,
		series: series.filter(({ playCounts }) => sum(playCounts) > 0),
		playCount: sum(series.flatMap(({ playCounts }) => playCounts)),
		topTitles: rankByPlays(topTitles),
		topUsers: rankByPlays(topUsers),
	};
}
