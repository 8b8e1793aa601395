import { area, curveMonotoneX, line } from "d3-shape";
import { createValueScale, type PlotBounds } from "./value-axis";

export interface TimePoint {
	/** Epoch milliseconds. */
	time: number;
	value: number;
}

export type TimeRange = [startTime: number, endTime: number];

interface LineLayout {
	bounds: PlotBounds;
	timeRange: TimeRange;
	maxValue: number;
	/** The line is interrupted between points that are further apart. */
	maxGapMs: number;
}

export interface LineGeometry {
	linePath: string;
	areaPath: string;
	/** Points without a neighbour, which the paths do not show. */
	isolatedPoints: [x: number, y: number][];
}

/** Returns the first and the last of the ascending `times`. */
export function getTimeRange(times: number[]): TimeRange {
	return [times[0] ?? 0, times.at(-1) ?? 0];
}

export function createTimeScale(
	timeRange: TimeRange,
	bounds: PlotBounds,
): (time: number) => number {
	const [startTime, endTime] = timeRange;
	return (time) => {
		const fraction =
			endTime === startTime ? 0.5 : (time - startTime) / (endTime - startTime);
		return bounds.left + fraction * (bounds.right - bounds.left);
	};
}

function splitAtGaps(points: TimePoint[], maxGapMs: number): TimePoint[][] {
	const segments: TimePoint[][] = [];
	let previousPoint: TimePoint | undefined;
	for (const point of points) {
		if (!previousPoint || point.time - previousPoint.time > maxGapMs) {
			segments.push([]);
		}
		segments.at(-1)?.push(point);
		previousPoint = point;
	}
	return segments;
}

/** `points` must be in ascending order of time. Those before `timeRange` are omitted. */
export function computeLineGeometry(
	points: TimePoint[],
	{ bounds, timeRange, maxValue, maxGapMs }: LineLayout,
): LineGeometry {
	const getX = createTimeScale(timeRange, bounds);
	const getY = createValueScale(maxValue, bounds);
	const visiblePoints = points.filter(({ time }) => time >= timeRange[0]);
	const segments = splitAtGaps(visiblePoints, maxGapMs).map((segment) =>
		segment.map(({ time, value }): [number, number] => [
			getX(time),
			getY(value),
		]),
	);
	const curves = segments.filter((segment) => segment.length > 1);
	// A monotone curve never overshoots a measured value.
	const buildLinePath = line().curve(curveMonotoneX);
	const buildAreaPath = area().curve(curveMonotoneX).y0(bounds.bottom);
	return {
		linePath: curves.map((curve) => buildLinePath(curve)).join(""),
		areaPath: curves.map((curve) => buildAreaPath(curve)).join(""),
		isolatedPoints: segments.filter((segment) => segment.length === 1).flat(),
	};
}
