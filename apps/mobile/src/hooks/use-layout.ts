import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout, spacing } from "../theme/tokens";

const POSTER_COLUMN_BREAKPOINTS = [
	{ minWidth: 1200, columnCount: 8 },
	{ minWidth: 992, columnCount: 6 },
	{ minWidth: 768, columnCount: 5 },
	{ minWidth: 576, columnCount: 4 },
];

/** Heights of the translucent bars that cover the top and bottom of a `Screen`. */
export const BarInsetsContext = createContext({ top: 0, bottom: 0 });

export function useBarInsets() {
	return use(BarInsetsContext);
}

// Widths come from React Native, because Unistyles reports 0 x 0 after an iOS background launch.
export function useIsTablet(): boolean {
	return useWindowDimensions().width >= layout.tabletMinWidth;
}

export function usePosterColumnCount(): number {
	const { width } = useWindowDimensions();
	return (
		POSTER_COLUMN_BREAKPOINTS.find(({ minWidth }) => width >= minWidth)
			?.columnCount ?? 3
	);
}

/**
 * Returns the padding that keeps scrolling content clear of the bars and the
 * Services button, and centres it within `maxWidth`.
 */
export function useContentPadding(maxWidth: number = layout.contentMaxWidth) {
	const barInsets = useBarInsets();
	const { left, right } = useSafeAreaInsets();
	const { width } = useWindowDimensions();
	return {
		paddingTop: barInsets.top + spacing(2),
		paddingBottom: barInsets.bottom + layout.servicesButtonSize + spacing(4),
		paddingHorizontal: Math.max(
			spacing(2),
			left,
			right,
			(width - maxWidth) / 2,
		),
	};
}
