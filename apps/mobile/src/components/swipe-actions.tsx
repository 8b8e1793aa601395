import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { scheduleOnRN } from "react-native-worklets";
import type { Action } from "../actions/action";
import { playImpactHaptic, playSelectionHaptic } from "../primitives/haptics";
import { Icon } from "../primitives/icon";
import { VStack } from "../primitives/stack";
import { Text } from "../primitives/text";
import type { Tone } from "../theme/colors";
import { FADE_DURATION_MS } from "../theme/tokens";

/** The distance that decides between a horizontal swipe and a vertical scroll. */
const ACTIVATION_DISTANCE = 14;
/** The distance past which releasing runs the action. */
const COMMIT_DISTANCE = 110;

interface SwipeActionsProps {
	swipeRightAction: Action | undefined;
	swipeLeftAction: Action | undefined;
	testID: string;
}

function isRunnable(action: Action | undefined): action is Action {
	return action !== undefined && !action.isDisabled && !action.isPending;
}

function isPastCommitDistance(translationX: number): boolean {
	"worklet";
	return Math.abs(translationX) >= COMMIT_DISTANCE;
}

/** Lies just outside one edge of the content and moves with it, so the content needs no opaque background. */
function ActionPanel({
	action,
	edge,
}: {
	action: Action;
	edge: "left" | "right";
}) {
	const tone = action.isDestructive ? "error" : "success";
	return (
		<View
			aria-hidden
			style={[
				styles.panel(tone),
				edge === "left" ? styles.leftPanel : styles.rightPanel,
			]}
		>
			<VStack align="center" gap={0.5}>
				<Icon glyph={action.icon} tone={tone} size={28} isBold />
				<Text variant="captionLabel" tone={tone}>
					{action.label}
				</Text>
			</VStack>
		</View>
	);
}

/**
 * Runs an action when its content is swiped, while both actions are available.
 * The content must offer the same actions as buttons.
 */
export function SwipeActions({
	swipeRightAction,
	swipeLeftAction,
	testID,
	children,
}: PropsWithChildren<SwipeActionsProps>) {
	const offsetX = useSharedValue(0);
	const isEnabled = isRunnable(swipeRightAction) && isRunnable(swipeLeftAction);
	const runAction = (translationX: number) => {
		playImpactHaptic();
		(translationX > 0 ? swipeRightAction : swipeLeftAction)?.run();
	};
	// Activation cancels a press inside the content, so a swipe can start on a button.
	const gesture = usePanGesture({
		testID,
		enabled: isEnabled,
		activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
		failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
		onUpdate: ({ translationX }) => {
			"worklet";
			if (
				isPastCommitDistance(translationX) !==
				isPastCommitDistance(offsetX.get())
			) {
				scheduleOnRN(playSelectionHaptic);
			}
			offsetX.set(translationX);
		},
		onDeactivate: ({ translationX, canceled }) => {
			"worklet";
			offsetX.set(withTiming(0, { duration: FADE_DURATION_MS }));
			if (!canceled && isPastCommitDistance(translationX)) {
				scheduleOnRN(runAction, translationX);
			}
		},
	});
	const contentStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: offsetX.get() }],
	}));
	return (
		<GestureDetector gesture={gesture}>
			<View style={styles.clip}>
				<Animated.View style={contentStyle}>
					{isEnabled && <ActionPanel action={swipeRightAction} edge="left" />}
					{children}
					{isEnabled && <ActionPanel action={swipeLeftAction} edge="right" />}
				</Animated.View>
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create((theme) => ({
	clip: { overflow: "hidden" },
	panel: (tone: Tone) => ({
		position: "absolute",
		top: theme.spacing(1.5),
		bottom: theme.spacing(1.5),
		width: "100%",
		justifyContent: "center",
		paddingHorizontal: theme.spacing(3),
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.tints[tone],
	}),
	leftPanel: {
		right: "100%",
		marginRight: theme.spacing(1.5),
		alignItems: "flex-end",
	},
	rightPanel: {
		left: "100%",
		marginLeft: theme.spacing(1.5),
		alignItems: "flex-start",
	},
}));
