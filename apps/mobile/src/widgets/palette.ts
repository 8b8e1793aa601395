import type { Preferences } from "@palmrack/models";
import { colord, extend } from "colord";
import mixPlugin from "colord/plugins/mix";
import { type ColorScheme, createColors } from "../theme/colors";
import type { HexColor, WidgetPalette, WidgetProps } from "./widget-props";

extend([mixPlugin]);

const BACKDROP_ACCENT_FRACTION = 0.16;
/** Keeps the slices of a grey donut distinct. */
const STALE_SERIES_OPACITIES = [1, 0.7, 0.45, 0.25];

function toHexColor(color: string, opacity = colord(color).alpha()): HexColor {
	return `#${colord(color).alpha(opacity).toHex().slice(1)}`;
}

function createPalette(
	scheme: ColorScheme,
	accentHex: string,
	isStale: boolean,
): WidgetPalette {
	const colors = createColors(scheme, accentHex);
	const background = toHexColor(
		scheme === "dark" ? colors.background : colors.surface,
	);
	const secondary = toHexColor(colors.secondary);
	const neutralColors = {
		background,
		secondary,
		track: toHexColor(colors.fill),
	};
	if (isStale) {
		const grey = colors.fills.secondary;
		return {
			...neutralColors,
			backdrop: background,
			text: secondary,
			accent: secondary,
			accentFill: toHexColor(grey),
			series: STALE_SERIES_OPACITIES.map((opacity) =>
				toHexColor(grey, opacity),
			),
		};
	}
	const backdrop = colord(background).mix(accentHex, BACKDROP_ACCENT_FRACTION);
	return {
		...neutralColors,
		backdrop: toHexColor(backdrop.toHex()),
		text: toHexColor(colors.text),
		accent: toHexColor(colors.accent),
		accentFill: toHexColor(colors.accentFill),
		series: colors.series.map((color) => toHexColor(color)),
	};
}

/** Returns the palette for each system appearance. A fixed `colorScheme` applies to both. */
export function createPalettes(
	{ accentHex, colorScheme }: Preferences,
	isStale: boolean,
): WidgetProps["palettes"] {
	const createFor = (systemScheme: ColorScheme) =>
		createPalette(
			colorScheme === "system" ? systemScheme : colorScheme,
			accentHex,
			isStale,
		);
	return { light: createFor("light"), dark: createFor("dark") };
}
