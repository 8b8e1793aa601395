import type { WidgetCard } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
	type SharedValue,
	useAnimatedStyle,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { IconTile } from "../../components/icon-tile";
import { Text } from "../../primitives/text";
import { cardDefinitions } from "./cards/definitions";
import type { Point } from "./drag-geometry";

const PREVIEW_WIDTH = 200;
/** Keeps the preview above the finger. */
const PREVIEW_OFFSET_Y = 88;

export function DragPreview({
	card,
	pointer,
}: {
	card: WidgetCard;
	pointer: SharedValue<Point>;
}) {
	const { t } = useTranslation();
	const positionStyle = useAnimatedStyle(() => ({
		transform: [
			{ translateX: pointer.get().x - PREVIEW_WIDTH / 2 },
			{ translateY: pointer.get().y - PREVIEW_OFFSET_Y },
		],
	}));
	return (
		<Animated.View
			style={[
				{ position: "absolute", top: 0, left: 0, pointerEvents: "none" },
				positionStyle,
			]}
		>
			<View style={styles.preview}>
				<IconTile icon={cardDefinitions[card.type].icon} />
				<Text variant="label" numberOfLines={2} style={styles.title}>
					{t(`home.cards.${card.type}.title`)}
				</Text>
			</View>
		</Animated.View>
	);
}

const styles = StyleSheet.create((theme) => ({
	preview: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing(1.5),
		width: PREVIEW_WIDTH,
		padding: theme.spacing(1.5),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.raisedSurface,
		boxShadow: "0 12px 32px rgba(0, 0, 0, 0.4)",
	},
	title: { flex: 1 },
}));
