import { useIsFocused } from "expo-router";
import { createContext, use } from "react";

/** False inside a mounted but hidden part of a screen, such as an unselected tab. */
export const VisibilityContext = createContext(true);

export function useIsVisible(): boolean {
	const isFocused = useIsFocused();
	return use(VisibilityContext) && isFocused;
}
