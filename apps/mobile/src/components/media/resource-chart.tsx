import type { ResourceMetricName, ResourceMetrics } from "@palmrack/models";
import { preferencesAtom } from "@palmrack/state";
import { formatClockTime } from "@palmrack/utils";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { getTimeRange } from "../../chart-geometry/line";
import {
	type ChartUnit,
	formatChartValue,
} from "../../chart-geometry/value-axis";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { LineChart } from "../charts/line-chart";

/** The longest interval at which a server takes its own samples. */
const SERVER_INTERVAL_SECONDS = 5;
/** Allows for a slow reply, and still interrupts the line where one sample is missing. */
const MAX_GAP_INTERVALS = 1.8;
/** Keeps the first few samples from stretching across the whole chart. */
const MIN_RANGE_INTERVALS = 10;

const UNITS: Record<ResourceMetricName, ChartUnit> = {
	cpuFraction: "fraction",
	memoryFraction: "fraction",
	streamCount: "count",
	transcodeCount: "count",
	bitsPerSecond: "bitsPerSecond",
};

interface ResourceChartProps {
	metrics: ResourceMetrics;
	name: ResourceMetricName;
	isCompact?: boolean;
}

/** One metric's latest value above its chart. */
export function ResourceChart({
	metrics,
	name,
	isCompact,
}: ResourceChartProps) {
	const { t } = useTranslation();
	const { refreshSeconds } = useAtomValue(preferencesAtom);
	const intervalMs =
		(metrics.samplingReason ? refreshSeconds : SERVER_INTERVAL_SECONDS) * 1000;
	const label = t(`media.resources.metrics.${name}`);
	const points = (metrics.samples[name] ?? []).map(({ sampledAt, value }) => ({
		time: sampledAt,
		value,
	}));
	const latestPoint = points.at(-1);
	const [firstTime, lastTime] = getTimeRange(points.map(({ time }) => time));
	return (
		<VStack gap={1}>
			<HStack accessible justify="space-between" isWrapping>
				<Text variant={isCompact ? "label" : "rowTitle"}>{label}</Text>
				<Text variant={isCompact ? "label" : "screenTitle"} isNumeric>
					{latestPoint ? formatChartValue(latestPoint.value, UNITS[name]) : "—"}
				</Text>
			</HStack>
			<LineChart
				label={label}
				unit={UNITS[name]}
				series={[{ label, points }]}
				maxGapMs={intervalMs * MAX_GAP_INTERVALS}
				timeRange={[
					Math.min(firstTime, lastTime - intervalMs * MIN_RANGE_INTERVALS),
					lastTime,
				]}
				formatTime={formatClockTime}
				height={isCompact ? undefined : 112}
				isCompact={isCompact}
			/>
		</VStack>
	);
}
