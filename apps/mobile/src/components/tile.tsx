import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Pressable } from "../primitives/pressable";
import { Skeleton } from "../primitives/skeleton";
import { Text } from "../primitives/text";
import { ArtworkFrame, type ArtworkShape } from "./artwork";

export interface TileProps {
	/** An `Artwork` at full width. */
	artwork: ReactNode;
	title: string;
	subtitle: string;
	onPress?(): void;
	/** Called by a long press. */
	onOpenMenu?(): void;
}

/** A poster with two lines of text. Its own padding is the gutter between tiles. */
export function Tile({
	artwork,
	title,
	subtitle,
	onPress,
	onOpenMenu,
}: TileProps) {
	const content = (
		<>
			{artwork}
			<View>
				<Text variant="label" numberOfLines={1}>
					{title}
				</Text>
				<Text variant="caption" tone="secondary" numberOfLines={1}>
					{subtitle}
				</Text>
			</View>
		</>
	);
	return onPress ? (
		<Pressable onPress={onPress} onLongPress={onOpenMenu} style={styles.tile}>
			{content}
		</Pressable>
	) : (
		<View style={styles.tile}>{content}</View>
	);
}

export function TileSkeleton({ shape }: { shape?: ArtworkShape }) {
	return (
		<View style={styles.tile}>
			<ArtworkFrame shape={shape} />
			<View>
				<Skeleton width="80%" />
				<Skeleton width="45%" height={10} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	tile: {
		gap: theme.spacing(1),
		paddingHorizontal: theme.spacing(0.5),
		paddingBottom: theme.spacing(2),
	},
}));
