import {
	type CollectionGrowth,
	type GrowthPoint,
	getGrowthSince,
} from "@palmrack/models";
import { formatCount, formatMonthYear } from "@palmrack/utils";
import { startOfDay } from "date-fns/startOfDay";
import { subYears } from "date-fns/subYears";
import { range } from "es-toolkit";
import { t } from "i18next";
import { getTimeRange } from "../../chart-geometry/line";
import type {
	ContentOptions,
	WidgetContent,
	WidgetDetail,
} from "../widget-props";
import { computeFraction } from "./fraction";

const INTERVAL_COUNT = 24;
/** The height of the lowest count, which keeps a constant collection visible. */
const BASELINE_FRACTION = 0.15;

function toLine(points: GrowthPoint[]): WidgetDetail {
	const [startAt, endAt] = getTimeRange(
		points.map(({ dayStartAt }) => dayStartAt),
	);
	const counts = range(INTERVAL_COUNT + 1).map((index) => {
		const time = startAt + ((endAt - startAt) * index) / INTERVAL_COUNT;
		return (
			points.findLast(({ dayStartAt }) => dayStartAt <= time)?.itemCount ?? 0
		);
	});
	const minCount = Math.min(...counts);
	const countRange = Math.max(...counts) - minCount;
	return {
		type: "line",
		fractions: counts.map(
			(count) =>
				BASELINE_FRACTION +
				(1 - BASELINE_FRACTION) * computeFraction(count - minCount, countRange),
		),
		startLabel: formatMonthYear(startAt),
		endLabel: formatMonthYear(endAt),
	};
}

export function getCollectionGrowthContent(
	growth: CollectionGrowth,
	{ now }: ContentOptions,
): WidgetContent {
	const points = getGrowthSince(
		growth.points,
		subYears(startOfDay(now), 1).getTime(),
	);
	const count = points.at(-1)?.itemCount ?? 0;
	const change = count - (points[0]?.itemCount ?? 0);
	return {
		headline: formatCount(count),
		caption: t("widgets.growth.change", {
			change: `${change < 0 ? "" : "+"}${formatCount(change)}`,
		}),
		detail: points.length > 1 ? toLine(points) : undefined,
	};
}
