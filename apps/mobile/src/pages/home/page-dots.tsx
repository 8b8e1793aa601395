import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Pressable } from "../../primitives/pressable";

interface PageDotsProps {
	pageCount: number;
	pageIndex: number;
	onSelect(pageIndex: number): void;
}

/** One button for all the dots, which is large enough to tap. It goes to the next page. */
export function PageDots({ pageCount, pageIndex, onSelect }: PageDotsProps) {
	const { t } = useTranslation();
	if (pageCount < 2) {
		return null;
	}
	return (
		<Pressable
			aria-label={t("home.pageOf", { pageNumber: pageIndex + 1, pageCount })}
			accessibilityHint={t("home.nextPage")}
			onPress={() => onSelect((pageIndex + 1) % pageCount)}
			style={styles.dots}
		>
			{range(pageCount).map((index) => (
				<View
					key={index}
					style={[styles.dot, index === pageIndex && styles.selectedDot]}
				/>
			))}
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	dots: {
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		minHeight: theme.layout.touchTarget,
		paddingHorizontal: theme.spacing(1.5),
	},
	dot: {
		width: 7,
		height: 7,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.fills.secondary,
	},
	selectedDot: { width: 20, backgroundColor: theme.colors.accentFill },
}));
