import { preferencesAtom } from "@palmrack/state";
import { useAtomValue } from "jotai";
import { useLayoutEffect } from "react";
import { useColorScheme } from "react-native";
import { applyTheme } from "../theme/unistyles";

/** Keeps the theme in step with the preferences and the system's colour scheme. */
export function useAppliedTheme(): void {
	const { accentHex, colorScheme } = useAtomValue(preferencesAtom);
	const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
	const scheme = colorScheme === "system" ? systemScheme : colorScheme;
	useLayoutEffect(() => applyTheme(scheme, accentHex), [scheme, accentHex]);
}
