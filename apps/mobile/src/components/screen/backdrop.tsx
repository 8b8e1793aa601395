import type { ArtworkRef } from "@palmrack/models";
import { Image } from "expo-image";
import { useId } from "react";
import { View } from "react-native";
import Svg, {
	Defs,
	LinearGradient,
	RadialGradient,
	Rect,
	Stop,
} from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useArtworkUri } from "../../queries/artwork";
import { FADE_DURATION_MS } from "../../theme/tokens";

export function GradientBackdrop() {
	const { colors } = useUnistyles().theme;
	const gradientId = useId();
	return (
		<View style={styles.backdrop}>
			<Svg width="100%" height="100%">
				<Defs>
					<RadialGradient id={gradientId} cx="10%" cy="5%" r="85%">
						<Stop offset="0" stopColor={colors.accentFill} stopOpacity={0.22} />
						<Stop
							offset="0.55"
							stopColor={colors.accentFill}
							stopOpacity={0.06}
						/>
						<Stop offset="1" stopColor={colors.accentFill} stopOpacity={0} />
					</RadialGradient>
				</Defs>
				<Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
			</Svg>
		</View>
	);
}

/** A detail screen's own poster, blurred and dimmed. */
export function ArtworkBackdrop({
	connectionId,
	artwork,
}: {
	connectionId: string;
	artwork: ArtworkRef | undefined;
}) {
	const { colors } = useUnistyles().theme;
	const gradientId = useId();
	const uri = useArtworkUri(connectionId, artwork);
	if (!uri) {
		return <GradientBackdrop />;
	}
	return (
		<View style={styles.backdrop}>
			<Image
				source={uri}
				blurRadius={60}
				transition={FADE_DURATION_MS}
				style={{ flex: 1, transform: [{ scale: 1.3 }] }}
			/>
			<Svg width="100%" height="100%" style={StyleSheet.absoluteFillObject}>
				<Defs>
					<LinearGradient id={gradientId} x2="0" y2="1">
						<Stop offset="0" stopColor={colors.background} stopOpacity={0.62} />
						<Stop
							offset="0.5"
							stopColor={colors.background}
							stopOpacity={0.8}
						/>
						<Stop offset="1" stopColor={colors.background} stopOpacity={0.95} />
					</LinearGradient>
				</Defs>
				<Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	backdrop: {
		...StyleSheet.absoluteFillObject,
		overflow: "hidden",
		backgroundColor: theme.colors.background,
	},
}));
