import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "../../primitives/text";

export function EmptyChart() {
	const { t } = useTranslation();
	return (
		<Text tone="secondary" isCentered style={styles.message}>
			{t("charts.noData")}
		</Text>
	);
}

const styles = StyleSheet.create((theme) => ({
	message: { paddingVertical: theme.spacing(4) },
}));
