import type { CardSize } from "@palmrack/models";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Tile, type TileProps } from "../../../components/tile";
import { useIsTablet } from "../../../hooks/use-layout";
import { HStack, VStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";

const TILE_WIDTH = 125;

interface PosterGridProps<Item> {
	items: Item[];
	size: CardSize;
	renderTile(item: Item): ReactNode;
}

/** One row of tiles, or two on a large card. It does not scroll, because a sideways swipe turns the page. */
export function PosterGrid<Item extends { id: string }>({
	items,
	size,
	renderTile,
}: PosterGridProps<Item>) {
	const columnWidth = useWindowDimensions().width / (useIsTablet() ? 2 : 1);
	const columnCount =
		size === "small" ? 1 : Math.round(columnWidth / TILE_WIDTH);
	const tileCount = size === "large" ? columnCount * 2 : columnCount;
	return (
		<View style={styles.grid}>
			{items.slice(0, tileCount).map((item) => (
				<View key={item.id} style={{ width: `${99.9 / columnCount}%` }}>
					{renderTile(item)}
				</View>
			))}
		</View>
	);
}

/** A `Tile`, which on a small card puts its text beside the poster to keep the card low. */
export function PosterTile({
	size,
	...tileProps
}: TileProps & { size: CardSize }) {
	if (size !== "small") {
		return <Tile {...tileProps} />;
	}
	return (
		<HStack accessible style={styles.compactTile}>
			<View style={styles.compactArtwork}>{tileProps.artwork}</View>
			<VStack isFlexible>
				<Text variant="label" numberOfLines={2}>
					{tileProps.title}
				</Text>
				<Text variant="caption" tone="secondary" numberOfLines={1}>
					{tileProps.subtitle}
				</Text>
			</VStack>
		</HStack>
	);
}

const styles = StyleSheet.create((theme) => ({
	compactTile: {
		paddingHorizontal: theme.spacing(0.5),
		paddingBottom: theme.spacing(2),
	},
	compactArtwork: { width: theme.spacing(6) },
	grid: {
		flexDirection: "row",
		flexWrap: "wrap",
		marginHorizontal: theme.spacing(-0.5),
		marginBottom: theme.spacing(-2),
	},
}));
