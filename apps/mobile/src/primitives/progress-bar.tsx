import { clamp } from "es-toolkit";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Tone } from "../theme/colors";

interface ProgressBarProps {
	/** From 0 to 1. */
	progress: number;
	tone?: Tone;
	height?: number;
}

export function ProgressBar({
	progress,
	tone = "accent",
	height = 4,
}: ProgressBarProps) {
	const percent = clamp(progress * 100 || 0, 0, 100);
	return (
		<View
			role="progressbar"
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={Math.round(percent)}
			style={[styles.track, { height }]}
		>
			<View style={[styles.indicator(tone), { width: `${percent}%` }]} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	track: {
		overflow: "hidden",
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.fill,
	},
	indicator: (tone: Tone) => ({
		height: "100%",
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.fills[tone],
	}),
}));
