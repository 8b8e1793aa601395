import { DarkTheme, DefaultTheme, type Theme } from "expo-router";
import {
	configureFonts,
	MD3DarkTheme,
	MD3LightTheme,
	type MD3Theme,
} from "react-native-paper";
import type { AppTheme } from "./unistyles";

export function createPaperTheme({
	scheme,
	colors,
	fonts,
}: AppTheme): MD3Theme {
	const baseTheme = scheme === "dark" ? MD3DarkTheme : MD3LightTheme;
	return {
		...baseTheme,
		fonts: configureFonts({
			config: {
				fontFamily: fonts.medium,
				fontWeight: "normal",
				letterSpacing: 0,
			},
		}),
		colors: {
			...baseTheme.colors,
			primary: colors.accentFill,
			onPrimary: colors.onAccent,
			background: colors.background,
			surface: colors.raisedSurface,
			onSurface: colors.text,
			onSurfaceVariant: colors.secondary,
			surfaceDisabled: colors.fill,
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
