import { escape as escapeXml, range } from "es-toolkit";
import type { Response } from "express";
import { pickInteger, pickItem } from "./random";

const WIDTH = 400;
const HEIGHTS = { poster: 600, square: 400 };
const FONTS = ["Georgia, serif", "Helvetica, Arial, sans-serif"];

interface Canvas {
	title: string;
	hue: number;
	height: number;
}

function toColor(hue: number, saturation: number, lightness: number): string {
	return `hsl(${hue % 360},${saturation}%,${lightness}%)`;
}

function drawSun({ title, hue, height }: Canvas): string {
	return `<circle cx="${pickInteger(`${title}:x`, 110, 290)}" cy="${height * 0.3}" r="${pickInteger(`${title}:r`, 45, 90)}" fill="${toColor(hue + 70, 95, 82)}"/>`;
}

function drawMountains(canvas: Canvas): string {
	const { title, hue, height } = canvas;
	const layers = range(4).map((layer) => {
		const points = range(7).map(
			(index) =>
				`${index * 67},${height * (0.36 + layer * 0.1) + pickInteger(`${title}:${layer}:${index}`, -38, 38)}`,
		);
		return `<polygon points="0,${height} ${points.join(" ")} ${WIDTH},${height}" fill="${toColor(hue + 20 - layer * 8, 45, 44 - layer * 11)}"/>`;
	});
	return drawSun(canvas) + layers.join("");
}

function drawWaves(canvas: Canvas): string {
	const { title, hue, height } = canvas;
	const layers = range(6).map((layer) => {
		const y = height * (0.38 + layer * 0.065);
		const amplitude = pickInteger(`${title}:${layer}`, -60, 60);
		return `<path d="M0 ${y} Q100 ${y + amplitude} 200 ${y} T400 ${y} V${height} H0Z" fill="${toColor(hue + 10, 60, 46 - layer * 7)}"/>`;
	});
	return drawSun(canvas) + layers.join("");
}

function drawSkyline(canvas: Canvas): string {
	const { title, hue, height } = canvas;
	const buildings = range(20).map((index) => {
		const layer = Math.floor(index / 10);
		const y =
			height * (0.3 + layer * 0.17) + pickInteger(`${title}:${index}`, -50, 70);
		return `<rect x="${(index % 10) * 43 - layer * 18}" y="${y}" width="${38 + layer * 6}" height="${height}" fill="${toColor(hue, 45, 27 - layer * 16)}"/>`;
	});
	return drawSun(canvas) + buildings.join("");
}

function drawRings({ hue, height }: Canvas): string {
	return range(8)
		.map(
			(index) =>
				`<circle cx="200" cy="${height * 0.37}" r="${400 - index * 52}" fill="${toColor(hue + index * 11, 68, 10 + index * 9)}"/>`,
		)
		.join("");
}

function drawTitle({ title, height }: Canvas): string {
	const lines = title.toUpperCase().match(/\S.{0,12}(?=\s|$)|\S+/g) ?? [];
	return lines
		.map((line, index) => {
			const y = height - 44 - (lines.length - 1 - index) * 42;
			return `<text x="200" y="${y}" text-anchor="middle" font-family="${pickItem(title, FONTS)}" font-size="35" font-weight="700" letter-spacing="2" fill="#fff">${escapeXml(line)}</text>`;
		})
		.join("");
}

/** Answers with an SVG cover whose colours and scene depend only on `title`. */
export function sendArtwork(
	response: Response,
	title: string,
	shape: keyof typeof HEIGHTS = "poster",
): void {
	const canvas = {
		title,
		hue: pickInteger(`${title}:hue`, 150, 400),
		height: HEIGHTS[shape],
	};
	const drawScene = pickItem(`${title}:scene`, [
		drawMountains,
		drawWaves,
		drawSkyline,
		drawRings,
	]);
	response.type("image/svg+xml").send(
		`<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${canvas.height}" viewBox="0 0 ${WIDTH} ${canvas.height}">
			<linearGradient id="sky" x2="0" y2="0.6">
				<stop stop-color="${toColor(canvas.hue, 55, 22)}"/>
				<stop offset="1" stop-color="${toColor(canvas.hue + 60, 80, 66)}"/>
			</linearGradient>
			<rect width="100%" height="100%" fill="url(#sky)"/>
			${drawScene(canvas)}${drawTitle(canvas)}
		</svg>`,
	);
}
