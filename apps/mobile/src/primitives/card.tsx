import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

export function Card({ style, ...props }: ViewProps) {
	return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create((theme) => ({
	card: {
		gap: theme.spacing(1.5),
		padding: theme.spacing(2),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.surface,
	},
}));
