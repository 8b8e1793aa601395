import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface TileStripProps<Item> {
	items: Item[];
	renderTile(item: Item): ReactNode;
}

/** A short, horizontally scrolling row of tiles. */
export function TileStrip<Item extends { id: string }>({
	items,
	renderTile,
}: TileStripProps<Item>) {
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			style={styles.strip}
		>
			{items.map((item) => (
				<View key={item.id} style={styles.cell}>
					{renderTile(item)}
				</View>
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create((theme) => ({
	strip: {
		flexGrow: 0,
		marginHorizontal: theme.spacing(-0.5),
		marginBottom: theme.spacing(-2),
	},
	cell: { width: 112 },
}));
