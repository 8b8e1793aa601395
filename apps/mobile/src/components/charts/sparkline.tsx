import { useState } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import {
	computeLineGeometry,
	getTimeRange,
	type TimePoint,
	type TimeRange,
} from "../../chart-geometry/line";
import { LINE_WIDTH, LineShape } from "./line-shape";
import { useSeriesColor } from "./use-series-color";

interface SparklineProps {
	/** In ascending order of time. */
	points: TimePoint[];
	/** The line is interrupted between points that are further apart. */
	maxGapMs: number;
	/** The default spans all points. */
	timeRange?: TimeRange;
	/** The value at the top edge. The default is the largest in `points`. */
	maxValue?: number;
	colorIndex?: number;
	height?: number;
}

/** A trend without axes. Screen readers skip it, so the current value belongs beside it. */
export function Sparkline({
	points,
	maxGapMs,
	timeRange,
	maxValue,
	colorIndex = 0,
	height = 32,
}: SparklineProps) {
	const getColor = useSeriesColor();
	const [width, setWidth] = useState(0);
	const geometry = computeLineGeometry(points, {
		bounds: {
			left: LINE_WIDTH,
			right: width - LINE_WIDTH,
			top: LINE_WIDTH,
			bottom: height - LINE_WIDTH,
		},
		timeRange: timeRange ?? getTimeRange(points.map(({ time }) => time)),
		// A positive maximum keeps a series of zeros on the bottom edge.
		maxValue:
			maxValue ?? Math.max(Number.EPSILON, ...points.map(({ value }) => value)),
		maxGapMs,
	});
	return (
		<View
			aria-hidden
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
		>
			<Svg width="100%" height={height}>
				{width > 0 && (
					<LineShape geometry={geometry} color={getColor(colorIndex)} />
				)}
			</Svg>
		</View>
	);
}
