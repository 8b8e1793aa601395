import { useUnistyles } from "react-native-unistyles";

/** Returns a function from the index of a series to its colour. Index 0 is the accent. */
export function useSeriesColor(): (colorIndex: number) => string {
	const { series, accentFill } = useUnistyles().theme.colors;
	return (colorIndex) => series[colorIndex % series.length] ?? accentFill;
}
