import { BlurView, type BlurViewProps } from "expo-blur";
import { createContext, use } from "react";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

/** Android blurs only a named `BlurTargetView`, which must not contain the blurring view. */
export const BlurTargetContext =
	createContext<BlurViewProps["blurTarget"]>(undefined);

/** Fills its parent, which clips it, with the blurred content behind it. */
export function BlurBackground() {
	const { theme } = useUnistyles();
	return (
		<View style={styles.container}>
			<BlurView
				blurTarget={use(BlurTargetContext)}
				blurMethod="dimezisBlurViewSdk31Plus"
				tint={theme.scheme}
				intensity={80}
				style={StyleSheet.absoluteFillObject}
			/>
			<View style={styles.tint} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	container: { ...StyleSheet.absoluteFillObject, pointerEvents: "none" },
	tint: { flex: 1, backgroundColor: theme.colors.barTint },
}));
