import { type DimensionValue, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface SkeletonProps {
	width?: DimensionValue;
	height?: number;
}

/** Holds the place of a line of text or, with a `height`, of a block. */
export function Skeleton({ width = "100%", height = 14 }: SkeletonProps) {
	return <View style={[styles.skeleton, { width, height }]} />;
}

const styles = StyleSheet.create((theme) => ({
	skeleton: {
		marginVertical: 3,
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.fill,
	},
}));
