import {
	formatBitrate,
	formatBytes,
	formatCount,
	formatPercent,
	formatSpeed,
} from "@palmrack/utils";
import { clamp, range } from "es-toolkit";

const MAX_INTERVAL_COUNT = 4;

interface UnitRules {
	format(value: number): string;
	/** The lowest top of the axis, which keeps the tick labels distinct. */
	minAxisValue: number;
	/** True when `format` divides by powers of 1024. */
	isBinary?: boolean;
}

/** A "fraction" is 1 for 100%. */
export type ChartUnit =
	"count" | "fraction" | "bytes" | "bytesPerSecond" | "bitsPerSecond";

const UNIT_RULES: Record<ChartUnit, UnitRules> = {
	count: { format: formatCount, minAxisValue: 3 },
	// A line at the top of a percentage axis reads as full, so that axis always reaches 100%.
	fraction: { format: formatPercent, minAxisValue: 1 },
	bytes: { format: formatBytes, minAxisValue: 3072, isBinary: true },
	bytesPerSecond: { format: formatSpeed, minAxisValue: 3072, isBinary: true },
	bitsPerSecond: { format: formatBitrate, minAxisValue: 3000 },
};

/** The area that the data occupies, in SVG coordinates. */
export interface PlotBounds {
	left: number;
	right: number;
	top: number;
	bottom: number;
}

export function formatChartValue(value: number, unit: ChartUnit): string {
	return UNIT_RULES[unit].format(value);
}

/** Returns the smallest of 1, 2 or 5 times a power of ten that is at least `minStep`. */
function computeTickStep(minStep: number): number {
	const magnitude = 10 ** Math.floor(Math.log10(minStep));
	const multiplier =
		[1, 2, 5].find((candidate) => candidate * magnitude >= minStep) ?? 10;
	return multiplier * magnitude;
}

/** Returns evenly spaced ticks from 0 that are round in the displayed unit. `maxValue` is the last. */
export function computeValueAxis(values: number[], unit: ChartUnit) {
	const { minAxisValue, isBinary } = UNIT_RULES[unit];
	const largestValue = values.reduce(
		(largest, value) => Math.max(largest, value),
		minAxisValue,
	);
	const divisor = isBinary
		? 1024 ** Math.floor(Math.log2(largestValue) / 10)
		: 1;
	const step =
		computeTickStep(largestValue / divisor / MAX_INTERVAL_COUNT) * divisor;
	const ticks = range(Math.ceil(largestValue / step) + 1).map(
		(index) => index * step,
	);
	return { ticks, maxValue: Math.max(...ticks) };
}

export function createValueScale(
	maxValue: number,
	bounds: PlotBounds,
): (value: number) => number {
	return (value) =>
		bounds.bottom -
		clamp(value / maxValue, 0, 1) * (bounds.bottom - bounds.top);
}
