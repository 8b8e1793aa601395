import {
	Text as NativeText,
	type TextProps as NativeTextProps,
} from "react-native";
import { StyleSheet, type UnistylesVariants } from "react-native-unistyles";
import type { Tone } from "../theme/colors";

export type TextVariant = NonNullable<
	UnistylesVariants<typeof styles>["variant"]
>;

export interface TextProps extends NativeTextProps {
	variant?: TextVariant;
	tone?: Tone;
	/** Uses tabular numerals, so a live figure does not shift as it changes. */
	isNumeric?: boolean;
	isCentered?: boolean;
}

export function Text({
	variant = "body",
	tone = "text",
	isNumeric = false,
	isCentered = false,
	style,
	...props
}: TextProps) {
	styles.useVariants({ variant, tone, isNumeric, isCentered });
	return (
		<NativeText
			maxFontSizeMultiplier={2}
			style={[styles.text, style]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	text: {
		variants: {
			variant: {
				caption: {
					fontFamily: theme.fonts.regular,
					fontSize: 12,
					lineHeight: 16,
				},
				captionLabel: {
					fontFamily: theme.fonts.medium,
					fontSize: 12,
					lineHeight: 16,
				},
				body: { fontFamily: theme.fonts.regular, fontSize: 14, lineHeight: 20 },
				label: { fontFamily: theme.fonts.medium, fontSize: 14, lineHeight: 20 },
				rowTitle: {
					fontFamily: theme.fonts.medium,
					fontSize: 16,
					lineHeight: 22,
				},
				sectionTitle: {
					fontFamily: theme.fonts.medium,
					fontSize: 18,
					lineHeight: 24,
				},
				screenTitle: {
					fontFamily: theme.fonts.medium,
					fontSize: 21,
					lineHeight: 26,
				},
				detailTitle: {
					fontFamily: theme.fonts.semiBold,
					fontSize: 28,
					lineHeight: 34,
				},
				monospace: {
					fontFamily: theme.fonts.monospace,
					fontSize: 12,
					lineHeight: 18,
				},
			},
			tone: {
				text: { color: theme.colors.text },
				secondary: { color: theme.colors.secondary },
				accent: { color: theme.colors.accent },
				onAccent: { color: theme.colors.onAccent },
				success: { color: theme.colors.success },
				warning: { color: theme.colors.warning },
				error: { color: theme.colors.error },
			},
			isNumeric: { true: { fontVariant: ["tabular-nums"] } },
			isCentered: { true: { textAlign: "center" } },
		},
	},
}));
