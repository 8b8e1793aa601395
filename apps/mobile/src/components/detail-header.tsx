import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Skeleton } from "../primitives/skeleton";
import { HStack, VStack } from "../primitives/stack";
import { Text } from "../primitives/text";
import { ArtworkFrame } from "./artwork";

interface DetailHeaderProps {
	/** An `Artwork` at full width. */
	artwork: ReactNode;
	title: string;
	/** One line from `joinFacts`. */
	facts: string;
	/** The row of action buttons. */
	children?: ReactNode;
}

export function DetailHeader({
	artwork,
	title,
	facts,
	children,
}: DetailHeaderProps) {
	return (
		<VStack gap={2}>
			<View style={styles.poster}>{artwork}</View>
			<VStack gap={0.5}>
				<Text variant="detailTitle" isCentered>
					{title}
				</Text>
				<Text tone="secondary" isCentered>
					{facts}
				</Text>
			</VStack>
			{children && (
				<HStack justify="center" isWrapping>
					{children}
				</HStack>
			)}
		</VStack>
	);
}

export function DetailHeaderSkeleton() {
	return (
		<VStack gap={2} align="center">
			<View style={styles.poster}>
				<ArtworkFrame />
			</View>
			<Skeleton width="60%" height={28} />
			<Skeleton width="40%" />
		</VStack>
	);
}

const styles = StyleSheet.create((theme) => ({
	poster: {
		alignSelf: "center",
		width: 192,
		marginTop: theme.spacing(1),
		borderRadius: theme.radius.control,
		boxShadow: "0 12px 32px rgba(0, 0, 0, 0.35)",
	},
}));
