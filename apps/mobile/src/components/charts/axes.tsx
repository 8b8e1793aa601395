import { View } from "react-native";
import { Line } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import {
	type ChartUnit,
	createValueScale,
	formatChartValue,
	type PlotBounds,
} from "../../chart-geometry/value-axis";
import { Text } from "../../primitives/text";

/** Fits a caption at `MAX_FONT_SCALE`. */
export const AXIS_LABEL_HEIGHT = 20;
export const X_LABEL_WIDTH = 60;
const MAX_FONT_SCALE = 1.2;

function AxisLabel({ text }: { text: string }) {
	return (
		<Text
			variant="caption"
			tone="secondary"
			numberOfLines={1}
			maxFontSizeMultiplier={MAX_FONT_SCALE}
		>
			{text}
		</Text>
	);
}

export function ValueAxis({
	ticks,
	unit,
	height,
}: {
	ticks: number[];
	unit: ChartUnit;
	height: number;
}) {
	return (
		<View aria-hidden style={[styles.valueAxis, { height }]}>
			{ticks.map((tick) => (
				<View key={tick} style={styles.valueLabel}>
					<AxisLabel text={formatChartValue(tick, unit)} />
				</View>
			))}
		</View>
	);
}

/** Spreads `labels` from one end of the plot to the other. */
export function TimeAxis({ labels }: { labels: string[] }) {
	return (
		<View style={[styles.timeAxis, labels.length === 1 && styles.singleLabel]}>
			{labels.map((label) => (
				<AxisLabel key={label} text={label} />
			))}
		</View>
	);
}

/** Centres each label on its `x`. */
export function CategoryAxis({
	labels,
}: {
	labels: { x: number; text: string }[];
}) {
	return (
		<View style={styles.categoryAxis}>
			{labels.map(({ x, text }) => (
				<View
					key={x}
					style={[styles.categoryLabel, { left: x - X_LABEL_WIDTH / 2 }]}
				>
					<AxisLabel text={text} />
				</View>
			))}
		</View>
	);
}

export function GridLines({
	ticks,
	maxValue,
	bounds,
}: {
	ticks: number[];
	maxValue: number;
	bounds: PlotBounds;
}) {
	const { colors } = useUnistyles().theme;
	const getY = createValueScale(maxValue, bounds);
	return ticks.map((tick) => (
		<Line
			key={tick}
			x1={bounds.left}
			x2={bounds.right}
			y1={getY(tick)}
			y2={getY(tick)}
			stroke={colors.divider}
			strokeDasharray={tick === 0 ? undefined : [2, 4]}
		/>
	));
}

const styles = StyleSheet.create({
	valueAxis: {
		flexDirection: "column-reverse",
		alignItems: "flex-end",
		justifyContent: "space-between",
	},
	valueLabel: { height: AXIS_LABEL_HEIGHT, justifyContent: "center" },
	timeAxis: {
		flexDirection: "row",
		justifyContent: "space-between",
		height: AXIS_LABEL_HEIGHT,
	},
	singleLabel: { justifyContent: "center" },
	categoryAxis: { height: AXIS_LABEL_HEIGHT },
	categoryLabel: {
		position: "absolute",
		width: X_LABEL_WIDTH,
		alignItems: "center",
	},
});
