import type { PlaybackStats } from "@palmrack/models";
import { sumBy, uniq } from "es-toolkit";
import type {
	CollectionCapability,
	PlaybackStatsCapability,
	StreamsCapability,
} from "../../capabilities";

/** The operations that Jellystat v1 and v2 each implement with a different API. */
export type JellystatApi = Pick<StreamsCapability, "listStreams"> &
	Pick<CollectionCapability, "listLibraries" | "getGrowth"> &
	PlaybackStatsCapability;

export interface DailyPlays {
	/** "yyyy-MM-dd". */
	date: string;
	libraries: { name: string; playCount: number; playSeconds: number }[];
}

/** Pivots `days` into one series for each library. */
export function toPlayTrend(
	days: DailyPlays[],
): Pick<PlaybackStats, "dates" | "series" | "playSeconds"> {
	const entries = days.flatMap((day) => day.libraries);
	return {
		dates: days.map((day) => day.date),
		series: uniq(entries.map((entry) => entry.name)).map((name) => ({
			name,
			playCounts: days.map(
				(day) =>
					day.libraries.find((library) => library.name === name)?.playCount ??
					0,
			),
		})),
		playSeconds: sumBy(entries, (entry) => entry.playSeconds),
	};
}
