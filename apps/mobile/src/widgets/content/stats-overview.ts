import type { PlaybackStats } from "@palmrack/models";
import { formatCount, formatWeekday } from "@palmrack/utils";
import { parseISO } from "date-fns/parseISO";
import { t } from "i18next";
import { sumStacks } from "../../chart-geometry/bars";
import type { WidgetContent } from "../widget-props";
import { computeFraction } from "./fraction";

/** Equals the period of the Home card, so that both use one snapshot. */
export const STATS_DAY_COUNT = 7;

export function getStatsOverviewContent({
	dates,
	series,
	playCount,
}: PlaybackStats): WidgetContent {
	const dailyCounts = sumStacks(series.map(({ playCounts }) => playCounts));
	const maxCount = Math.max(0, ...dailyCounts);
	const bars = dates.map((date, index) => {
		const count = dailyCounts[index] ?? 0;
		return {
			label: formatWeekday(parseISO(date)),
			fraction: computeFraction(count, maxCount),
			value: formatCount(count),
		};
	});
	return {
		headline: formatCount(playCount),
		caption: t("widgets.stats.count", {
			count: playCount,
			dayCount: STATS_DAY_COUNT,
		}),
		detail: maxCount > 0 ? { type: "bars", data: bars } : undefined,
	};
}
