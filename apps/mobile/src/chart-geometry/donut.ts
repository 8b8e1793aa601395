import { arc, pie } from "d3-shape";
import { sumBy } from "es-toolkit";

const INNER_RADIUS_FRACTION = 0.72;
const PAD_ANGLE = 0.03;
const CORNER_RADIUS = 4;
const FULL_ANGLE = 2 * Math.PI;

export interface DonutSlice {
	label: string;
	value: number;
}

/** Keeps the order of the values, clockwise from the top. */
const computeAngles = pie<number>().sortValues(null).padAngle(PAD_ANGLE);

/** Returns the positive slices in descending order, with the smallest merged so that at most `maxCount` remain. */
export function limitSlices(
	slices: DonutSlice[],
	maxCount: number,
	mergedLabel: string,
): DonutSlice[] {
	const sortedSlices = slices
		.filter(({ value }) => value > 0)
		.sort((first, second) => second.value - first.value);
	if (sortedSlices.length <= maxCount) {
		return sortedSlices;
	}
	const mergedValue = sumBy(
		sortedSlices.slice(maxCount - 1),
		({ value }) => value,
	);
	return [
		...sortedSlices.slice(0, maxCount - 1),
		{ label: mergedLabel, value: mergedValue },
	];
}

/** Returns one path for each value, centred on the origin. */
export function buildDonutPaths(values: number[], radius: number): string[] {
	const buildArcPath = arc().cornerRadius(CORNER_RADIUS);
	return computeAngles(values).map(
		(angles) =>
			buildArcPath({
				...angles,
				innerRadius: radius * INNER_RADIUS_FRACTION,
				outerRadius: radius,
			}) ?? "",
	);
}

/** Returns the index of the slice in the direction of (`x`, `y`) from the centre, or -1. */
export function findSliceIndex(values: number[], x: number, y: number): number {
	const angle = (Math.atan2(x, -y) + FULL_ANGLE) % FULL_ANGLE;
	return computeAngles(values).findIndex(({ endAngle }) => angle < endAngle);
}
