import { usePanGesture } from "react-native-gesture-handler";
import {
	cancelAnimation,
	useAnimatedReaction,
	useSharedValue,
	withDecay,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ACTIVATION_DISTANCE = 8;

/** Turns a vertical drag and its momentum into whole lines, so only the visible rows are ever rendered. */
export function useScrollGesture(
	lineHeight: number,
	onScroll: (lineCount: number) => void,
) {
	const scrolledLines = useSharedValue(0);
	useAnimatedReaction(
		() => Math.round(scrolledLines.get()),
		(lineIndex, previousLineIndex) => {
			if (previousLineIndex !== null && lineIndex !== previousLineIndex) {
				scheduleOnRN(onScroll, lineIndex - previousLineIndex);
			}
		},
	);
	return usePanGesture({
		testID: "terminal-scroll",
		activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
		onBegin: () => {
			"worklet";
			cancelAnimation(scrolledLines);
		},
		onUpdate: ({ changeY }) => {
			"worklet";
			scrolledLines.set(scrolledLines.get() - changeY / lineHeight);
		},
		onDeactivate: ({ velocityY }) => {
			"worklet";
			// `withDecay` stops at a velocity of 1, which is one line per second here.
			scrolledLines.set(withDecay({ velocity: -velocityY / lineHeight }));
		},
	});
}
