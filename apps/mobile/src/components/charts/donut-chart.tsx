import { formatPercent } from "@palmrack/utils";
import { sum } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";
import {
	buildDonutPaths,
	type DonutSlice,
	findSliceIndex,
	limitSlices,
} from "../../chart-geometry/donut";
import { formatChartValue } from "../../chart-geometry/value-axis";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import type { ChartProps } from "./chart-frame";
import { EmptyChart } from "./empty-chart";
import { LegendItem } from "./legend";
import { describeReading } from "./tooltip";
import { useSeriesColor } from "./use-series-color";
import { useTouchSelection } from "./use-touch-selection";

const DEFAULT_LAYOUT = { radius: 72, maxSliceCount: 6 };
const COMPACT_LAYOUT = { radius: 50, maxSliceCount: 4 };
const UNSELECTED_OPACITY = 0.3;

interface DonutChartProps extends Omit<ChartProps, "height"> {
	slices: DonutSlice[];
	/** The caption below the total, such as "files". */
	totalLabel: string;
}

/** Sorts the slices, and merges the smallest into "Other". */
export function DonutChart({
	label,
	unit,
	isCompact,
	slices,
	totalLabel,
}: DonutChartProps) {
	const { t } = useTranslation();
	const getColor = useSeriesColor();
	const { radius, maxSliceCount } = isCompact ? COMPACT_LAYOUT : DEFAULT_LAYOUT;
	const visibleSlices = limitSlices(slices, maxSliceCount, t("charts.other"));
	const values = visibleSlices.map(({ value }) => value);
	const { selectedIndex, responderProps } = useTouchSelection((x, y) =>
		findSliceIndex(values, x - radius, y - radius),
	);
	if (values.length === 0) {
		return <EmptyChart />;
	}
	const selectedSlice =
		selectedIndex === undefined ? undefined : visibleSlices[selectedIndex];
	const entries = visibleSlices.map((slice, colorIndex) => ({
		label: slice.label,
		value: formatChartValue(slice.value, unit),
		colorIndex,
	}));
	const diameter = 2 * radius;
	return (
		<HStack
			gap={isCompact ? 2 : 3}
			accessible
			role="img"
			aria-label={describeReading({ title: label, entries })}
		>
			<View {...(!isCompact && responderProps)}>
				<Svg
					width={diameter}
					height={diameter}
					viewBox={`${-radius} ${-radius} ${diameter} ${diameter}`}
				>
					{buildDonutPaths(values, radius).map((path, index) => (
						<Path
							key={path}
							d={path}
							fill={getColor(index)}
							opacity={
								selectedSlice && index !== selectedIndex
									? UNSELECTED_OPACITY
									: 1
							}
						/>
					))}
				</Svg>
				<View style={styles.center}>
					<Text
						variant={isCompact ? "label" : "screenTitle"}
						numberOfLines={1}
						adjustsFontSizeToFit
						maxFontSizeMultiplier={1.2}
					>
						{selectedSlice
							? formatPercent(selectedSlice.value / sum(values))
							: formatChartValue(sum(values), unit)}
					</Text>
					<Text
						variant="caption"
						tone="secondary"
						numberOfLines={1}
						maxFontSizeMultiplier={1.2}
					>
						{selectedSlice?.label ?? totalLabel}
					</Text>
				</View>
			</View>
			<VStack gap={1} isFlexible>
				{entries.map((entry) => (
					<LegendItem key={entry.colorIndex} {...entry} />
				))}
			</VStack>
		</HStack>
	);
}

const styles = StyleSheet.create({
	center: {
		position: "absolute",
		inset: "16%",
		alignItems: "center",
		justifyContent: "center",
	},
});
