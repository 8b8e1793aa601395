import { range, sumBy } from "es-toolkit";
import { createValueScale, type PlotBounds } from "./value-axis";

/** The part of a category's width that its bar fills. */
const BAR_WIDTH_FRACTION = 0.68;
const MAX_BAR_WIDTH = 32;
const CORNER_RADIUS = 5;

/** One array for each series, bottom first, with one value for each category. */
type SeriesValues = number[][];

function sumCategory(
	seriesValues: SeriesValues,
	categoryIndex: number,
): number {
	return sumBy(seriesValues, (values) => values[categoryIndex] ?? 0);
}

export function sumStacks(seriesValues: SeriesValues): number[] {
	const categoryCount = Math.max(
		0,
		...seriesValues.map((values) => values.length),
	);
	return range(categoryCount).map((index) => sumCategory(seriesValues, index));
}

/** Returns the x coordinate of the middle of each category. */
export function computeBarCenters(
	categoryCount: number,
	{ left, right }: PlotBounds,
): number[] {
	return range(categoryCount).map(
		(index) => left + ((index + 0.5) * (right - left)) / categoryCount,
	);
}

/** Returns a rectangle whose top corners are rounded by up to `maxRadius`. */
function buildBarPath(
	{ left, right, top, bottom }: PlotBounds,
	maxRadius: number,
): string {
	const radius = Math.min(maxRadius, (right - left) / 2, bottom - top);
	return `M${left},${bottom}V${top + radius}q0,${-radius} ${radius},${-radius}H${right - radius}q${radius},0 ${radius},${radius}V${bottom}Z`;
}

/** Returns one path for each series, with its segment of every stacked bar. */
export function buildBarPaths(
	seriesValues: SeriesValues,
	maxValue: number,
	bounds: PlotBounds,
): string[] {
	const totals = sumStacks(seriesValues);
	const centers = computeBarCenters(totals.length, bounds);
	const categoryWidth = (bounds.right - bounds.left) / totals.length;
	const halfWidth =
		Math.min(MAX_BAR_WIDTH, categoryWidth * BAR_WIDTH_FRACTION) / 2;
	const getY = createValueScale(maxValue, bounds);
	return seriesValues.map((values, seriesIndex) => {
		const lowerSeries = seriesValues.slice(0, seriesIndex);
		const segmentPaths = centers.map((center, index) => {
			const startValue = sumCategory(lowerSeries, index);
			const endValue = startValue + (values[index] ?? 0);
			if (endValue === startValue) {
				return "";
			}
			return buildBarPath(
				{
					left: center - halfWidth,
					right: center + halfWidth,
					top: getY(endValue),
					bottom: getY(startValue),
				},
				endValue === totals[index] ? CORNER_RADIUS : 0,
			);
		});
		return segmentPaths.join("");
	});
}
