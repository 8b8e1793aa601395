import type { PlaybackStats } from "@palmrack/models";
import {
	formatCount,
	formatDuration,
	formatMonthDay,
	formatWeekday,
} from "@palmrack/utils";
import { parseISO } from "date-fns/parseISO";
import { round } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { VStack } from "../../primitives/stack";
import { BarChart } from "../charts/bar-chart";
import { FigureRow } from "../facts";

const DAYS_PER_WEEK = 7;

/** A period's totals above its daily plays. */
export function PlaysChart({
	stats,
	isCompact,
}: {
	stats: PlaybackStats;
	isCompact?: boolean;
}) {
	const { t } = useTranslation();
	const { dates, series, playCount, playSeconds } = stats;
	const formatDay =
		dates.length <= DAYS_PER_WEEK ? formatWeekday : formatMonthDay;
	return (
		<VStack gap={1.5}>
			<FigureRow
				figures={[
					{ label: t("media.stats.plays"), value: formatCount(playCount) },
					{
						label: t("media.stats.playTime"),
						value: playSeconds > 0 && formatDuration(playSeconds),
					},
					{
						label: t("media.stats.dailyAverage"),
						value:
							dates.length > 0 &&
							formatCount(round(playCount / dates.length, 1)),
					},
				]}
			/>
			<BarChart
				label={t("media.stats.chart")}
				unit="count"
				categories={dates.map((date) => formatDay(parseISO(date)))}
				series={series.map(({ name, playCounts }) => ({
					label: name,
					values: playCounts,
				}))}
				isCompact={isCompact}
			/>
		</VStack>
	);
}
