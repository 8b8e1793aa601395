import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useHardwareBack } from "../../hooks/use-hardware-back";
import { FADE_DURATION_MS } from "../../theme/tokens";

/** Dims the screen behind an overlay. A tap on it, or Android's back button, calls `onDismiss`. */
export function Scrim({ onDismiss }: { onDismiss(): void }) {
	const { t } = useTranslation();
	useHardwareBack(onDismiss);
	return (
		<Animated.View
			entering={FadeIn.duration(FADE_DURATION_MS)}
			exiting={FadeOut.duration(FADE_DURATION_MS)}
			style={StyleSheet.absoluteFillObject}
		>
			<Pressable
				role="button"
				aria-label={t("common.close")}
				onPress={onDismiss}
				style={styles.scrim}
			/>
		</Animated.View>
	);
}

const styles = StyleSheet.create((theme) => ({
	scrim: { flex: 1, backgroundColor: theme.colors.scrim },
}));
