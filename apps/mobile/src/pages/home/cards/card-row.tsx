import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Pressable } from "../../../primitives/pressable";
import { HStack, VStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";

export const CARD_ARTWORK_WIDTH = 40;

interface CardRowProps {
	title: string;
	caption: string;
	leading?: ReactNode;
	trailing?: ReactNode;
	children?: ReactNode;
	onPress(): void;
}

/** A denser `Row`, without the long press and swipes that Home's own gestures use. */
export function CardRow({
	title,
	caption,
	leading,
	trailing,
	children,
	onPress,
}: CardRowProps) {
	return (
		<HStack>
			<Pressable onPress={onPress} style={styles.content}>
				{leading}
				<VStack isFlexible gap={0.5}>
					<Text variant="label" numberOfLines={1}>
						{title}
					</Text>
					{children}
					<Text variant="caption" tone="secondary" isNumeric numberOfLines={2}>
						{caption}
					</Text>
				</VStack>
			</Pressable>
			{trailing}
		</HStack>
	);
}

const styles = StyleSheet.create((theme) => ({
	content: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing(1.5),
		minHeight: theme.layout.touchTarget,
	},
}));
