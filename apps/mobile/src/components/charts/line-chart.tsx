import { mean, uniq } from "es-toolkit";
import { Circle, G } from "react-native-svg";
import {
	computeLineGeometry,
	createTimeScale,
	getTimeRange,
	type TimePoint,
	type TimeRange,
} from "../../chart-geometry/line";
import {
	computeValueAxis,
	createValueScale,
	formatChartValue,
	type PlotBounds,
} from "../../chart-geometry/value-axis";
import { TimeAxis } from "./axes";
import { ChartFrame, type ChartProps } from "./chart-frame";
import { EmptyChart } from "./empty-chart";
import { LineShape } from "./line-shape";
import { useSeriesColor } from "./use-series-color";

const MARKER_RADIUS = 4;

export interface LineSeries {
	label: string;
	/** In ascending order of time. */
	points: TimePoint[];
}

interface LineChartProps extends ChartProps {
	series: LineSeries[];
	/** A line is interrupted between points that are further apart. */
	maxGapMs: number;
	formatTime(epochMs: number): string;
	/** The default spans all points. */
	timeRange?: TimeRange;
}

export function LineChart({
	series,
	maxGapMs,
	formatTime,
	timeRange: fixedTimeRange,
	...chartProps
}: LineChartProps) {
	const getColor = useSeriesColor();
	const visiblePoints = series
		.flatMap(({ points }) => points)
		.filter(({ time }) => !fixedTimeRange || time >= fixedTimeRange[0]);
	if (visiblePoints.length === 0) {
		return <EmptyChart />;
	}
	const times = uniq(visiblePoints.map(({ time }) => time)).sort(
		(first, second) => first - second,
	);
	const timeRange = fixedTimeRange ?? getTimeRange(times);
	const axisTimes = [timeRange[0], mean(timeRange), timeRange[1]];
	const { ticks, maxValue } = computeValueAxis(
		visiblePoints.map(({ value }) => value),
		chartProps.unit,
	);
	const findPoint = (points: TimePoint[], timeIndex: number) =>
		points.find(({ time }) => time === times[timeIndex]);

	const getReading = (timeIndex: number) => ({
		title: formatTime(times[timeIndex] ?? 0),
		entries: series.map(({ label, points }) => {
			const point = findPoint(points, timeIndex);
			return {
				label,
				value: point ? formatChartValue(point.value, chartProps.unit) : "—",
			};
		}),
	});

	const renderLines = (bounds: PlotBounds, selectedIndex?: number) =>
		series.map(({ label, points }, seriesIndex) => {
			const markedPoint = findPoint(points, selectedIndex ?? times.length - 1);
			return (
				<G key={label}>
					<LineShape
						color={getColor(seriesIndex)}
						geometry={computeLineGeometry(points, {
							bounds,
							timeRange,
							maxValue,
							maxGapMs,
						})}
					/>
					{markedPoint && (
						<Circle
							cx={createTimeScale(timeRange, bounds)(markedPoint.time)}
							cy={createValueScale(maxValue, bounds)(markedPoint.value)}
							r={MARKER_RADIUS}
							fill={getColor(seriesIndex)}
						/>
					)}
				</G>
			);
		});

	return (
		<ChartFrame
			{...chartProps}
			ticks={ticks}
			seriesLabels={series.map(({ label }) => label)}
			getPositions={(bounds) => times.map(createTimeScale(timeRange, bounds))}
			getReading={getReading}
			renderData={renderLines}
			renderXAxis={() => (
				<TimeAxis labels={uniq(axisTimes.map((time) => formatTime(time)))} />
			)}
		/>
	);
}
