import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

import { mapValues } from "es-toolkit";

extend([a11yPlugin]);

/** Above WCAG's 4.5, because text also lies on cards and on the gradient. */
const MIN_TEXT_CONTRAST = 6;
export const MIN_GRAPHIC_CONTRAST = 3;

export type ColorScheme = "light" | "dark";

const palettes = {
	dark: {
		background: "#242120",
		surface: "rgba(255, 255, 255, 0.07)",
		/** Opaque, for dialogs, toasts and dragged rows. */
		raisedSurface: "#383433",
		/** Tracks, skeletons and controls, on the background or on a surface. */
		fill: "rgba(255, 255, 255, 0.1)",
		divider: "rgba(255, 255, 255, 0.13)",
		barTint: "rgba(28, 26, 25, 0.72)",
		scrim: "rgba(0, 0, 0, 0.55)",
		text: "#ffffff",
		secondary: "rgba(255, 255, 255, 0.62)",
		success: "#5fd68b",
		warning: "#fbbf4a",
		error: "#ff938a",
	},
	light: {
		background: "#efefef",
		surface: "#ffffff",
		raisedSurface: "#ffffff",
		fill: "rgba(0, 0, 0, 0.07)",
		divider: "rgba(0, 0, 0, 0.13)",
		barTint: "rgba(247, 247, 247, 0.76)",
		scrim: "rgba(0, 0, 0, 0.35)",
		text: "#242120",
		secondary: "rgba(0, 0, 0, 0.62)",
		success: "#11652f",
		warning: "#874b00",
		error: "#b3201a",
	},
};

/** Hues for chart series after the accent. */
const SERIES_COLORS = [
	"#8b7cf6",
	"#f59e0b",
	"#ec6a9c",
	"#4c9ffe",
	"#84b81a",
	"#a8a29e",
];

export function applyOpacity(color: string, opacity: number): string {
	return colord(color).alpha(opacity).toRgbString();
}

/** Lightens or darkens `color` until it has `minContrast` with the scheme's background. */
export function makeReadable(
	color: string,
	scheme: ColorScheme,
	minContrast: number,
): string {
	let candidate = colord(color);
	while (candidate.contrast(palettes[scheme].background) < minContrast) {
		candidate =
			scheme === "dark" ? candidate.lighten(0.02) : candidate.darken(0.02);
	}
	return candidate.toHex();
}

export function getContrastingColor(backgroundColor: string): string {
	return colord(backgroundColor).isReadable("#ffffff") ? "#ffffff" : "#000000";
}

export function createColors(scheme: ColorScheme, accentHex: string) {
	const palette = palettes[scheme];
	const onAccent = getContrastingColor(accentHex);
	const fills: Record<Tone, string> = {
		text: palette.text,
		secondary: "#94908d",
		accent: accentHex,
		onAccent,
		success: "#2fbf68",
		warning: "#f5a623",
		error: "#f25c54",
	};
	return {
		...palette,
		/** The accent as text or an icon. */
		accent: makeReadable(accentHex, scheme, MIN_TEXT_CONTRAST),
		/** The accent as a button, progress bar or chart. */
		accentFill: accentHex,
		onAccent,
		/** Each tone as a bar, dot or ring. */
		fills,
		/** Each tone as a translucent background for its own text. */
		tints: mapValues(fills, (fill) => applyOpacity(fill, 0.15)),
		series: [accentHex, ...SERIES_COLORS],
	};
}

export type ThemeColors = ReturnType<typeof createColors>;

/** The colours that text and icons can take. */
export type Tone =
	| "text"
	| "secondary"
	| "accent"
	| "onAccent"
	| "success"
	| "warning"
	| "error";
