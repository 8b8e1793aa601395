import { Path } from "react-native-svg";
import {
	buildBarPaths,
	computeBarCenters,
	sumStacks,
} from "../../chart-geometry/bars";
import {
	computeValueAxis,
	formatChartValue,
	type PlotBounds,
} from "../../chart-geometry/value-axis";
import { CategoryAxis, X_LABEL_WIDTH } from "./axes";
import { ChartFrame, type ChartProps } from "./chart-frame";
import { EmptyChart } from "./empty-chart";
import { useSeriesColor } from "./use-series-color";

/** An upper estimate for a caption, which saves measuring each label. */
const CHARACTER_WIDTH = 10;

export interface BarSeries {
	label: string;
	/** One value for each category. */
	values: number[];
}

interface BarChartProps extends ChartProps {
	/** The label of each bar. */
	categories: string[];
	/** Several series are stacked, the first at the bottom. */
	series: BarSeries[];
}

/** Returns evenly spaced labels that do not overlap. */
function selectAxisLabels(categories: string[], bounds: PlotBounds) {
	const categoryWidth = (bounds.right - bounds.left) / categories.length;
	if (categoryWidth <= 0) {
		return [];
	}
	const maxLength = Math.max(1, ...categories.map(({ length }) => length));
	const stride = Math.ceil(
		Math.min(X_LABEL_WIDTH, maxLength * CHARACTER_WIDTH) / categoryWidth,
	);
	return computeBarCenters(categories.length, bounds)
		.map((x, index) => ({ x, text: categories[index] ?? "" }))
		.filter(
			(_label, index) =>
				(categories.length - 1 - index) % stride === Math.floor(stride / 2),
		);
}

export function BarChart({ categories, series, ...chartProps }: BarChartProps) {
	const getColor = useSeriesColor();
	if (categories.length === 0) {
		return <EmptyChart />;
	}
	const seriesValues = series.map(({ values }) => values);
	const { ticks, maxValue } = computeValueAxis(
		sumStacks(seriesValues),
		chartProps.unit,
	);

	const getReading = (index: number) => ({
		title: categories[index] ?? "",
		entries: series.map(({ label, values }) => ({
			label,
			value: formatChartValue(values[index] ?? 0, chartProps.unit),
		})),
	});

	const renderBars = (bounds: PlotBounds) => {
		const paths = buildBarPaths(seriesValues, maxValue, bounds);
		return series.map(({ label }, index) => (
			<Path key={label} d={paths[index]} fill={getColor(index)} />
		));
	};

	return (
		<ChartFrame
			{...chartProps}
			ticks={ticks}
			seriesLabels={series.map(({ label }) => label)}
			getPositions={(bounds) => computeBarCenters(categories.length, bounds)}
			getReading={getReading}
			renderData={renderBars}
			renderXAxis={(bounds) => (
				<CategoryAxis labels={selectAxisLabels(categories, bounds)} />
			)}
		/>
	);
}
