import type { PropsWithChildren } from "react";
import { CircularProgress } from "react-native-circular-progress";
import { useUnistyles } from "react-native-unistyles";
import type { Tone } from "../theme/colors";

interface ProgressRingProps {
	/** From 0 to 1. */
	progress: number;
	size: number;
	tone?: Tone;
}

/** A circular progress indicator with `children` at its centre. */
export function ProgressRing({
	progress,
	size,
	tone = "accent",
	children,
}: PropsWithChildren<ProgressRingProps>) {
	const { colors } = useUnistyles().theme;
	return (
		<CircularProgress
			size={size}
			width={Math.round(size / 15)}
			fill={progress * 100}
			rotation={0}
			lineCap="round"
			tintColor={colors.fills[tone]}
			backgroundColor={colors.fill}
		>
			{() => children}
		</CircularProgress>
	);
}
