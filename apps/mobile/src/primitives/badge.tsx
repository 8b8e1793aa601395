import { createContext, use, useEffect } from "react";
import { View } from "react-native";
import { Badge as PaperBadge } from "react-native-paper";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import type { Tone } from "../theme/colors";
import { Icon, type IconGlyph } from "./icon";
import { Text } from "./text";

interface StatusBadgeProps {
	label: string;
	tone?: Tone;
	icon?: IconGlyph;
}

/** A word on a tinted background, such as "Stalled" or "4K". */
export function StatusBadge({
	label,
	tone = "secondary",
	icon,
}: StatusBadgeProps) {
	return (
		<View style={styles.badge(tone)}>
			{icon && <Icon glyph={icon} size={12} tone={tone} isBold />}
			<Text variant="captionLabel" tone={tone} numberOfLines={1}>
				{label}
			</Text>
		</View>
	);
}

/** Receives the count of the `CountBadge` inside a control, whose own label hides the badge from screen readers. */
export const BadgeCountListenerContext = createContext<
	((count: number | undefined) => void) | undefined
>(undefined);

/** A number on a tab. It is hidden at zero. */
export function CountBadge({ count }: { count: number | undefined }) {
	const { colors } = useUnistyles().theme;
	const onCountChange = use(BadgeCountListenerContext);
	useEffect(() => {
		onCountChange?.(count);
		return () => onCountChange?.(undefined);
	}, [count, onCountChange]);
	if (!count) {
		return null;
	}
	return (
		<PaperBadge
			size={18}
			style={{
				fontSize: 11,
				backgroundColor: colors.accentFill,
				color: colors.onAccent,
			}}
		>
			{count > 99 ? "99+" : count}
		</PaperBadge>
	);
}

const styles = StyleSheet.create((theme) => ({
	badge: (tone: Tone) => ({
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing(0.5),
		paddingHorizontal: theme.spacing(1),
		paddingVertical: 3,
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.tints[tone],
	}),
}));
