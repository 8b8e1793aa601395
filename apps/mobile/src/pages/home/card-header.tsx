import type { WidgetCard } from "@palmrack/models";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { IconTile } from "../../components/icon-tile";
import { serviceAppearances } from "../../components/services/service-glyph";
import { useConnection } from "../../hooks/use-connections";
import { useOpenService } from "../../hooks/use-open-service";
import { Icon } from "../../primitives/icon";
import { ChevronIcon } from "../../primitives/icons";
import { Pressable } from "../../primitives/pressable";
import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { cardDefinitions } from "./cards/definitions";

/** Names the card and its service, and opens the matching screen. */
export function CardHeader({ card }: { card: WidgetCard }) {
	const { t } = useTranslation();
	const router = useRouter();
	const openService = useOpenService();
	const connection = useConnection(card.connectionId);
	const definition = cardDefinitions[card.type];
	const isSmall = card.size === "small";
	const openTarget = () =>
		"GlobalBody" in definition
			? router.navigate(definition.href)
			: connection && openService(connection.id, definition.tabId);
	return (
		<Pressable onPress={openTarget} style={styles.header}>
			<IconTile
				icon={definition.icon}
				tint={connection && serviceAppearances[connection.kind].tint}
				size={isSmall ? 32 : 36}
			/>
			<VStack isFlexible>
				<Text variant={isSmall ? "label" : "rowTitle"} numberOfLines={1}>
					{t(`home.cards.${card.type}.${isSmall ? "shortTitle" : "title"}`)}
				</Text>
				{connection && (
					<Text variant="caption" tone="secondary" numberOfLines={1}>
						{connection.name}
					</Text>
				)}
			</VStack>
			{!isSmall && <Icon glyph={ChevronIcon} size={18} tone="secondary" />}
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing(1.25),
		minHeight: theme.layout.touchTarget,
		marginVertical: theme.spacing(-0.5),
	},
}));
