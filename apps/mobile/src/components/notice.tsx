import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconGlyph } from "../primitives/icon";
import {
	ErrorIcon,
	InfoIcon,
	SuccessIcon,
	WarningIcon,
} from "../primitives/icons";
import { VStack } from "../primitives/stack";
import { Text } from "../primitives/text";

const defaultIcons = {
	secondary: InfoIcon,
	success: SuccessIcon,
	warning: WarningIcon,
	error: ErrorIcon,
};
type NoticeTone = keyof typeof defaultIcons;

interface NoticeProps {
	tone?: NoticeTone;
	icon?: IconGlyph;
	title?: string;
	message?: string;
	trailing?: ReactNode;
}

/** An inline banner. */
export function Notice({
	tone = "secondary",
	icon,
	title,
	message,
	trailing,
}: NoticeProps) {
	return (
		<View aria-live="polite" style={styles.notice(tone)}>
			<Icon glyph={icon ?? defaultIcons[tone]} tone={tone} isBold />
			<VStack isFlexible>
				{title ? <Text variant="label">{title}</Text> : null}
				{message ? (
					<Text
						variant={title ? "caption" : "body"}
						tone={title ? "secondary" : "text"}
					>
						{message}
					</Text>
				) : null}
			</VStack>
			{trailing}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	notice: (tone: NoticeTone) => ({
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing(1.5),
		paddingHorizontal: theme.spacing(2),
		paddingVertical: theme.spacing(1.5),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.tints[tone],
	}),
}));
