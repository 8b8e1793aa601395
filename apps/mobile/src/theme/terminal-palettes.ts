import type { ColorScheme } from "./colors";

export interface TerminalPalette {
	foreground: string;
	/** Opaque, because inverse video draws text in it. */
	background: string;
	/** Black, red, green, yellow, blue, magenta, cyan and white, then their bright forms. */
	ansiColors: string[];
}

export const terminalPalettes: Record<ColorScheme, TerminalPalette> = {
	dark: {
		foreground: "#ece9e7",
		background: "#181615",
		ansiColors: [
			"#383433",
			"#ff7b72",
			"#5fd68b",
			"#fbbf4a",
			"#6cb2ff",
			"#d2a8ff",
			"#56d4dd",
			"#d6d3d1",
			"#8d8784",
			"#ffa198",
			"#8be9a8",
			"#fddc8a",
			"#a5d0ff",
			"#e2c5ff",
			"#93e9ee",
			"#ffffff",
		],
	},
	light: {
		foreground: "#242120",
		background: "#ffffff",
		ansiColors: [
			"#242120",
			"#c4261f",
			"#1a7f37",
			"#946200",
			"#0969da",
			"#8250df",
			"#137c83",
			"#78716c",
			"#57534e",
			"#a40e26",
			"#11652f",
			"#874b00",
			"#0550ae",
			"#6639ba",
			"#0b6068",
			"#78716c",
		],
	},
};
