import { Text, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** Long enough that rounding the measured width to a pixel does not matter. */
const SAMPLE_TEXT = "0".repeat(100);

interface CharacterMeasurerProps {
	fontSize: number;
	onMeasure(characterWidth: number): void;
}

/** Measures the width of a monospace character, which differs between platforms. It is invisible. */
export function CharacterMeasurer({
	fontSize,
	onMeasure,
}: CharacterMeasurerProps) {
	return (
		<View
			aria-hidden
			style={[styles.container, { width: SAMPLE_TEXT.length * fontSize }]}
		>
			<Text
				allowFontScaling={false}
				onLayout={({ nativeEvent }) =>
					onMeasure(nativeEvent.layout.width / SAMPLE_TEXT.length)
				}
				style={[styles.text, { fontSize }]}
			>
				{SAMPLE_TEXT}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	container: {
		position: "absolute",
		alignItems: "flex-start",
		opacity: 0,
		pointerEvents: "none",
	},
	text: { fontFamily: theme.fonts.monospace },
}));
