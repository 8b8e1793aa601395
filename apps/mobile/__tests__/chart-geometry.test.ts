import { describe, expect, it } from "vitest";
import { buildBarPaths, sumStacks } from "../src/chart-geometry/bars";
import { findSliceIndex, limitSlices } from "../src/chart-geometry/donut";
import { computeLineGeometry } from "../src/chart-geometry/line";
import {
	type ChartUnit,
	computeValueAxis,
	formatChartValue,
} from "../src/chart-geometry/value-axis";

const bounds = { left: 0, right: 100, top: 0, bottom: 100 };

describe("computeValueAxis", () => {
	it.each<[ChartUnit, number[], string[]]>([
		["count", [12, 47], ["0", "20", "40", "60"]],
		["count", [1], ["0", "1", "2", "3"]],
		["count", [], ["0", "1", "2", "3"]],
		["fraction", [0.39], ["0%", "50%", "100%"]],
		["bytes", [27 * 1024 ** 3], ["0 B", "10 GB", "20 GB", "30 GB"]],
	])(
		"has round labels for the %s values %j",
		(unit, values, expectedLabels) => {
			const { ticks } = computeValueAxis(values, unit);

			expect(ticks.map((tick) => formatChartValue(tick, unit))).toEqual(
				expectedLabels,
			);
		},
	);
});

describe("computeLineGeometry", () => {
	function computeGeometry(times: number[]) {
		const points = times.map((time) => ({ time, value: 25 }));
		return computeLineGeometry(points, {
			bounds,
			timeRange: [0, 100],
			maxValue: 100,
			maxGapMs: 10,
		});
	}

	it("does not bridge a gap with the line", () => {
		expect(computeGeometry([0, 10, 90, 100]).linePath).toBe(
			"M0,75L10,75M90,75L100,75",
		);
	});

	it("does not fill the area below a gap", () => {
		expect(computeGeometry([0, 10, 90, 100]).areaPath).toBe(
			"M0,75L10,75L10,100L0,100ZM90,75L100,75L100,100L90,100Z",
		);
	});

	it("reports a point between two gaps as isolated", () => {
		expect(computeGeometry([0, 10, 50, 90, 100]).isolatedPoints).toEqual([
			[50, 75],
		]);
	});

	it("omits the points before the time range", () => {
		expect(computeGeometry([-10, 0, 10]).linePath).toBe("M0,75L10,75");
	});
});

describe("stacked bars", () => {
	it("sums series of different lengths", () => {
		expect(sumStacks([[1], [2, 5]])).toEqual([3, 5]);
	});

	it("starts a segment at the top of the one below", () => {
		const [, upperPath] = buildBarPaths([[25], [50]], 100, bounds);

		expect(upperPath).toMatch(/^M34,75/);
	});

	it("rounds only the top segment", () => {
		const paths = buildBarPaths([[25], [50], [0]], 100, bounds);

		expect(paths.map((path) => path.includes("q0,-5"))).toEqual([
			false,
			true,
			false,
		]);
	});
});

describe("donut", () => {
	it("merges the smallest slices beyond the limit", () => {
		const slices = [1, 8, 0, 2].map((value) => ({
			label: `Slice ${value}`,
			value,
		}));

		expect(limitSlices(slices, 2, "Other")).toEqual([
			{ label: "Slice 8", value: 8 },
			{ label: "Other", value: 3 },
		]);
	});

	it.each([
		[10, -10, 0],
		[10, 10, 1],
		[-10, 0, 2],
	])("finds the slice at (%i, %i)", (x, y, expectedIndex) => {
		expect(findSliceIndex([1, 1, 2], x, y)).toBe(expectedIndex);
	});
});
