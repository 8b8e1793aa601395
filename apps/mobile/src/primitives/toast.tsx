import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { StyleSheet } from "react-native-unistyles";
import { spacing } from "../theme/tokens";
import { Icon } from "./icon";
import { ErrorIcon, SuccessIcon } from "./icons";
import { Text } from "./text";

const READING_MS_PER_CHARACTER = 70;

function ToastContent({
	tone,
	message,
}: {
	tone: "success" | "error";
	message?: string;
}) {
	return (
		<View style={styles.toast}>
			<Icon
				glyph={tone === "success" ? SuccessIcon : ErrorIcon}
				tone={tone}
				isBold
			/>
			<Text style={styles.message}>{message}</Text>
		</View>
	);
}

const toastConfig: ToastConfig = {
	success: ({ text1 }) => <ToastContent tone="success" message={text1} />,
	error: ({ text1 }) => <ToastContent tone="error" message={text1} />,
};

export function ToastHost() {
	return (
		<Toast
			config={toastConfig}
			topOffset={useSafeAreaInsets().top + spacing(1)}
		/>
	);
}

export function showSuccessToast(message: string): void {
	Toast.show({
		type: "success",
		text1: message,
		visibilityTime: Math.max(2_500, message.length * READING_MS_PER_CHARACTER),
	});
	AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
	Toast.show({ type: "error", text1: message, visibilityTime: 6_000 });
	AccessibilityInfo.announceForAccessibility(message);
}

const styles = StyleSheet.create((theme) => ({
	toast: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing(1.5),
		width: "92%",
		maxWidth: theme.layout.sheetMaxWidth,
		padding: theme.spacing(2),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.raisedSurface,
		boxShadow: "0 6px 24px rgba(0, 0, 0, 0.25)",
	},
	message: { flex: 1 },
}));
