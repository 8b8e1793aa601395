import type { FileStatus } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconGlyph } from "../../primitives/icon";
import {
	ClockIcon,
	ErrorIcon,
	SuccessIcon,
	UnmonitoredIcon,
	WarningIcon,
} from "../../primitives/icons";
import { HStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import type { Tone } from "../../theme/colors";

export const fileStatusAppearances: Record<
	FileStatus,
	{ icon: IconGlyph; tone: Tone }
> = {
	downloaded: { icon: SuccessIcon, tone: "success" },
	partial: { icon: WarningIcon, tone: "warning" },
	missing: { icon: ErrorIcon, tone: "error" },
	unreleased: { icon: ClockIcon, tone: "secondary" },
	unmonitored: { icon: UnmonitoredIcon, tone: "secondary" },
};

/** The status icon in the corner of a poster. */
export function FileStatusMark({ status }: { status: FileStatus }) {
	const { t } = useTranslation();
	const { icon, tone } = fileStatusAppearances[status];
	return (
		<View
			role="img"
			aria-label={t(`library.status.${status}`)}
			style={styles.mark}
		>
			<Icon glyph={icon} tone={tone} size={16} isBold />
		</View>
	);
}

/** The status icon beside `label`, which is the status in words by default. */
export function FileStatusLabel({
	status,
	label,
}: {
	status: FileStatus;
	label?: string;
}) {
	const { t } = useTranslation();
	const { icon, tone } = fileStatusAppearances[status];
	return (
		<HStack gap={0.5}>
			<Icon glyph={icon} tone={tone} size={14} isBold />
			<Text variant="captionLabel" tone={tone} isNumeric style={styles.label}>
				{label || t(`library.status.${status}`)}
			</Text>
		</HStack>
	);
}

const styles = StyleSheet.create((theme) => ({
	mark: {
		position: "absolute",
		top: theme.spacing(0.5),
		right: theme.spacing(0.5),
		padding: 3,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.background,
	},
	label: { flexShrink: 1 },
}));
