import { DarkTheme, DefaultTheme, type Theme } from "expo-router";
import {
	configureFonts,
	type MD3Theme,
	DefaultTheme as PaperDefaultTheme,
} from "react-native-paper";
import { applyOpacity } from "./colors";
import type { AppTheme } from "./unistyles";

export function createPaperTheme({
	scheme,
	colors,
	fonts,
}: AppTheme): MD3Theme {
	return {
		// Paper's Babel plugin cannot isolate `MD3DarkTheme`, which would bundle every component.
		...PaperDefaultTheme,
		dark: scheme === "dark",
		fonts: configureFonts({
			config: {
				fontFamily: fonts.medium,
				fontWeight: "normal",
				letterSpacing: 0,
			},
		}),
		colors: {
			...PaperDefaultTheme.colors,
			primary: colors.accentFill,
			onPrimary: colors.onAccent,
			background: colors.background,
			surface: colors.raisedSurface,
			onSurface: colors.text,
			onSurfaceVariant: colors.secondary,
			surfaceDisabled: colors.fill,
			onSurfaceDisabled: applyOpacity(colors.text, 0.38),
			outlineVariant: colors.divider,
			error: colors.error,
			backdrop: colors.scrim,
		},
	};
}

export function createNavigationTheme({ scheme, colors }: AppTheme): Theme {
	const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
	return {
		...baseTheme,
		colors: {
			...baseTheme.colors,
			primary: colors.accent,
			background: colors.background,
		},
	};
}
