import { clamp, minBy, range } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";
import type { ChartUnit, PlotBounds } from "../../chart-geometry/value-axis";
import { HStack, VStack } from "../../primitives/stack";
import { AXIS_LABEL_HEIGHT, GridLines, ValueAxis } from "./axes";
import { Legend } from "./legend";
import { type ChartReading, describeReading, Tooltip } from "./tooltip";
import { useTouchSelection } from "./use-touch-selection";

const DEFAULT_HEIGHT = 168;
const COMPACT_HEIGHT = 72;
/** Keeps a marker at the edge of the plot inside the SVG. */
const PLOT_INSET = 5;

export interface ChartProps {
	/** Names the chart for screen readers. */
	label: string;
	/** Selects the format and the round values of the axis. */
	unit: ChartUnit;
	/** The height of the plot, without the labels below it. */
	height?: number;
	/** For a Home card: omits the value axis and the grid, and leaves touches to the card. */
	isCompact?: boolean;
}

interface ChartFrameProps extends ChartProps {
	ticks: number[];
	seriesLabels: string[];
	/** Returns the x coordinate of each position that can be selected. */
	getPositions(bounds: PlotBounds): number[];
	getReading(index: number): ChartReading;
	renderData(bounds: PlotBounds, selectedIndex?: number): ReactNode;
	renderXAxis(bounds: PlotBounds): ReactNode;
}

/** The axes, grid, legend and selection that line and bar charts share. It requires at least one position. */
export function ChartFrame({
	label,
	unit,
	isCompact,
	ticks,
	seriesLabels,
	getPositions,
	getReading,
	renderData,
	renderXAxis,
	...props
}: ChartFrameProps) {
	const { colors } = useUnistyles().theme;
	const [width, setWidth] = useState(0);
	const height = props.height ?? (isCompact ? COMPACT_HEIGHT : DEFAULT_HEIGHT);
	const verticalInset = isCompact ? PLOT_INSET : AXIS_LABEL_HEIGHT / 2;
	const bounds = {
		left: PLOT_INSET,
		right: width - PLOT_INSET,
		top: verticalInset,
		bottom: height - verticalInset,
	};
	const positions = getPositions(bounds);
	const lastIndex = positions.length - 1;
	const { selectedIndex, setSelectedIndex, responderProps } = useTouchSelection(
		(x) =>
			minBy(range(positions.length), (index) =>
				Math.abs((positions[index] ?? 0) - x),
			),
	);
	const selectedX =
		selectedIndex === undefined ? undefined : positions[selectedIndex];
	const readingIndex = Math.min(selectedIndex ?? lastIndex, lastIndex);
	const reading = getReading(readingIndex);
	const moveSelection = ({ nativeEvent }: AccessibilityActionEvent) => {
		const step = nativeEvent.actionName === "increment" ? 1 : -1;
		setSelectedIndex(clamp(readingIndex + step, 0, lastIndex));
	};
	return (
		<View>
			<HStack gap={0.5} align="flex-start">
				{!isCompact && <ValueAxis ticks={ticks} unit={unit} height={height} />}
				<VStack
					isFlexible
					accessible
					accessibilityRole="adjustable"
					aria-label={label}
					aria-valuetext={describeReading(reading)}
					accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
					onAccessibilityAction={moveSelection}
					onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
					{...(!isCompact && responderProps)}
				>
					<Svg width="100%" height={height}>
						<GridLines
							ticks={isCompact ? [0] : ticks}
							maxValue={Math.max(...ticks)}
							bounds={bounds}
						/>
						{selectedX !== undefined && (
							<Line
								x1={selectedX}
								x2={selectedX}
								y1={bounds.top}
								y2={bounds.bottom}
								stroke={colors.secondary}
							/>
						)}
						{width > 0 && renderData(bounds, selectedIndex)}
					</Svg>
					{renderXAxis(bounds)}
					{selectedX !== undefined && (
						<Tooltip
							reading={reading}
							side={selectedX > width / 2 ? "left" : "right"}
						/>
					)}
				</VStack>
			</HStack>
			{seriesLabels.length > 1 && <Legend labels={seriesLabels} />}
		</View>
	);
}
