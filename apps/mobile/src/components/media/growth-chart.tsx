import {
	type CollectionGrowth,
	type GrowthPoint,
	getGrowthSince,
} from "@palmrack/models";
import { formatCount, formatDate, formatMonthDay } from "@palmrack/utils";
import { subDays } from "date-fns/subDays";
import { useTranslation } from "react-i18next";
import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { LineChart } from "../charts/line-chart";
import { FigureRow } from "../facts";

/** A phone's chart cannot resolve more. */
const MAX_POINT_COUNT = 180;
const MAX_DAYS_WITHOUT_YEAR = 90;

interface GrowthChartProps {
	growth: CollectionGrowth;
	/** The default is the whole series. */
	dayCount?: number;
	isCompact?: boolean;
}

function downsamplePoints(points: GrowthPoint[]): GrowthPoint[] {
	const stride = Math.ceil(points.length / MAX_POINT_COUNT);
	return points.filter(
		(_point, index) => index % stride === 0 || index === points.length - 1,
	);
}

export function GrowthChart({ growth, dayCount, isCompact }: GrowthChartProps) {
	const { t } = useTranslation();
	const { dayStartAt = 0, itemCount = 0 } = growth.points.at(-1) ?? {};
	const points = dayCount
		? getGrowthSince(growth.points, subDays(dayStartAt, dayCount).getTime())
		: growth.points;
	const change = itemCount - (points[0]?.itemCount ?? 0);
	const label = t(
		growth.source === "derivedFromTitles"
			? "media.growth.titles"
			: "media.collection.items",
	);
	return (
		<VStack gap={1.5}>
			<FigureRow
				figures={[
					{ label, value: formatCount(itemCount) },
					{
						label: t("media.growth.change"),
						value: `${change < 0 ? "" : "+"}${formatCount(change)}`,
						tone: "accent",
					},
				]}
			/>
			<LineChart
				label={t("media.growth.title")}
				unit="count"
				series={[
					{
						label,
						points: downsamplePoints(points).map((point) => ({
							time: point.dayStartAt,
							value: point.itemCount,
						})),
					},
				]}
				// A day without a point is a day without a change, not a missing measurement.
				maxGapMs={Infinity}
				formatTime={
					dayCount && dayCount <= MAX_DAYS_WITHOUT_YEAR
						? formatMonthDay
						: formatDate
				}
				isCompact={isCompact}
			/>
			<Text
				variant="caption"
				tone="secondary"
				numberOfLines={isCompact ? 1 : undefined}
			>
				{t(`media.growth.sources.${growth.source}`)}
			</Text>
		</VStack>
	);
}
