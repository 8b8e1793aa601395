import { defaultPreferences } from "@palmrack/models";
import { Platform } from "react-native";
import { StyleSheet, UnistylesRuntime } from "react-native-unistyles";
import { type ColorScheme, createColors } from "./colors";
import { fonts, layout, radius, spacing } from "./tokens";

function createTheme(scheme: ColorScheme, accentHex: string) {
	return {
		scheme,
		colors: createColors(scheme, accentHex),
		fonts: {
			...fonts,
			monospace: Platform.select({ ios: "Menlo", default: "monospace" }),
		},
		layout,
		radius,
		spacing,
	};
}

export type AppTheme = ReturnType<typeof createTheme>;

declare module "react-native-unistyles" {
	interface UnistylesThemes extends Record<ColorScheme, AppTheme> {}
}

StyleSheet.configure({
	themes: {
		dark: createTheme("dark", defaultPreferences.accentHex),
		light: createTheme("light", defaultPreferences.accentHex),
	},
	settings: { initialTheme: "dark" },
});

export function applyTheme(scheme: ColorScheme, accentHex: string): void {
	const theme = createTheme(scheme, accentHex);
	UnistylesRuntime.updateTheme(scheme, () => theme);
	UnistylesRuntime.setTheme(scheme);
	UnistylesRuntime.setRootViewBackgroundColor(theme.colors.background);
}
