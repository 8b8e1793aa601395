import { buildBarPaths } from "../../../chart-geometry/bars";
import { buildDonutPaths } from "../../../chart-geometry/donut";
import { computeLineGeometry } from "../../../chart-geometry/line";
import type { WidgetPalette } from "../../../widgets/widget-props";
import type { Size } from "./elements";

const RING_WIDTH_FRACTION = 0.1;
const LINE_WIDTH = 2;

function buildSvg({ width, height }: Size, content: string): string {
	return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

export function buildRingSvg(
	fraction: number,
	diameter: number,
	palette: WidgetPalette,
): string {
	const center = diameter / 2;
	const strokeWidth = diameter * RING_WIDTH_FRACTION;
	const radius = center - strokeWidth / 2;
	const circumference = 2 * Math.PI * radius;
	const circle = `cx="${center}" cy="${center}" r="${radius}" fill="none" stroke-width="${strokeWidth}"`;
	const track = `<circle ${circle} stroke="${palette.track}"/>`;
	const arc = `<circle ${circle} stroke="${palette.accentFill}" stroke-linecap="round" stroke-dasharray="${fraction * circumference} ${circumference}" transform="rotate(-90 ${center} ${center})"/>`;
	return buildSvg({ width: diameter, height: diameter }, track + arc);
}

export function buildDonutSvg(
	fractions: number[],
	diameter: number,
	palette: WidgetPalette,
): string {
	const radius = diameter / 2;
	const slices = buildDonutPaths(fractions, radius).map(
		(path, index) => `<path d="${path}" fill="${palette.series[index]}"/>`,
	);
	return buildSvg(
		{ width: diameter, height: diameter },
		`<g transform="translate(${radius} ${radius})">${slices.join("")}</g>`,
	);
}

export function buildBarsSvg(
	fractions: number[],
	size: Size,
	palette: WidgetPalette,
): string {
	const [path] = buildBarPaths([fractions], 1, {
		left: 0,
		top: 0,
		right: size.width,
		bottom: size.height,
	});
	return buildSvg(size, `<path d="${path}" fill="${palette.accentFill}"/>`);
}

export function buildLineSvg(
	fractions: number[],
	size: Size,
	{ accentFill }: WidgetPalette,
): string {
	const { linePath, areaPath } = computeLineGeometry(
		fractions.map((value, time) => ({ time, value })),
		{
			bounds: {
				left: LINE_WIDTH,
				top: LINE_WIDTH,
				right: size.width - LINE_WIDTH,
				bottom: size.height,
			},
			timeRange: [0, fractions.length - 1],
			maxValue: 1,
			maxGapMs: Infinity,
		},
	);
	const gradient = `<defs><linearGradient id="area" x1="0" y1="0" x2="0" y2="1"><stop offset="0" stop-color="${accentFill}" stop-opacity="0.4"/><stop offset="1" stop-color="${accentFill}" stop-opacity="0"/></linearGradient></defs>`;
	const area = `<path d="${areaPath}" fill="url(#area)"/>`;
	const line = `<path d="${linePath}" fill="none" stroke="${accentFill}" stroke-width="${LINE_WIDTH}" stroke-linecap="round"/>`;
	return buildSvg(size, gradient + area + line);
}
