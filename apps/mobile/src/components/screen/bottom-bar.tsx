import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { BlurBackground } from "../../primitives/blur-background";

/** The blurred surface of a `Screen`'s `bottomBar`. */
export function BottomBar({ children }: PropsWithChildren) {
	const { bottom, left, right } = useSafeAreaInsets();
	return (
		<View
			style={[
				styles.bar,
				{ paddingBottom: bottom, paddingLeft: left, paddingRight: right },
			]}
		>
			<BlurBackground />
			<View style={styles.content}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	bar: {
		overflow: "hidden",
		alignItems: "center",
		borderTopLeftRadius: theme.radius.card,
		borderTopRightRadius: theme.radius.card,
	},
	content: { width: "100%", maxWidth: theme.layout.contentMaxWidth },
}));
