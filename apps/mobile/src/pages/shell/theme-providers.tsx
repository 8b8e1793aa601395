import { ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { ThemeProvider as PaperThemeProvider } from "react-native-paper";
import { useUnistyles } from "react-native-unistyles";
import {
	createNavigationTheme,
	createPaperTheme,
} from "../../theme/library-themes";

/** Hands the Unistyles theme to Paper, the navigators and the status bar. */
export function ThemeProviders({ children }: PropsWithChildren) {
	const { theme } = useUnistyles();
	return (
		<PaperThemeProvider theme={createPaperTheme(theme)}>
			<ThemeProvider value={createNavigationTheme(theme)}>
				<StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
				{children}
			</ThemeProvider>
		</PaperThemeProvider>
	);
}
