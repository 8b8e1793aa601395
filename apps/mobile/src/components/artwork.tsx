import type { ArtworkRef } from "@palmrack/models";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { type DimensionValue, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconGlyph } from "../primitives/icon";
import { MovieIcon } from "../primitives/icons";
import { useArtworkUri } from "../queries/artwork";
import { FADE_DURATION_MS } from "../theme/tokens";

const aspectRatios = { poster: 2 / 3, square: 1 };
export type ArtworkShape = keyof typeof aspectRatios;

interface ArtworkFrameProps {
	shape?: ArtworkShape;
	width?: DimensionValue;
	/** Drawn over the image. */
	children?: ReactNode;
}

export interface ArtworkProps extends ArtworkFrameProps {
	connectionId: string;
	artwork: ArtworkRef | undefined;
	/** Shown while the image loads, and when there is none. */
	placeholderIcon?: IconGlyph;
}

/** The empty frame, which is also the skeleton of an `Artwork`. */
export function ArtworkFrame({
	shape = "poster",
	width = "100%",
	children,
}: ArtworkFrameProps) {
	return (
		<View style={[styles.frame, { width, aspectRatio: aspectRatios[shape] }]}>
			{children}
		</View>
	);
}

export function Artwork({
	connectionId,
	artwork,
	placeholderIcon = MovieIcon,
	children,
	...frameProps
}: ArtworkProps) {
	const uri = useArtworkUri(connectionId, artwork);
	return (
		<ArtworkFrame {...frameProps}>
			{uri ? (
				<Image
					testID="artwork"
					source={uri}
					recyclingKey={artwork}
					cachePolicy="memory-disk"
					transition={FADE_DURATION_MS}
					style={StyleSheet.absoluteFillObject}
				/>
			) : (
				<Icon glyph={placeholderIcon} tone="secondary" />
			)}
			{children}
		</ArtworkFrame>
	);
}

const styles = StyleSheet.create((theme) => ({
	frame: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.fill,
	},
}));
