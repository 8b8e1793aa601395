import { ActivityIndicator } from "react-native-paper";
import { StyleSheet } from "react-native-unistyles";
import type { Tone } from "../theme/colors";
import { Icon, type IconGlyph } from "./icon";
import { Pressable } from "./pressable";

export interface IconButtonProps {
	icon: IconGlyph;
	/** The accessibility label. */
	label: string;
	accessibilityHint?: string;
	onPress(): void;
	onLongPress?(): void;
	tone?: Tone;
	isFilled?: boolean;
	isBold?: boolean;
	isDisabled?: boolean;
	isPending?: boolean;
}

export function IconButton({
	icon,
	label,
	accessibilityHint,
	onPress,
	onLongPress,
	tone,
	isFilled,
	isBold,
	isDisabled,
	isPending,
}: IconButtonProps) {
	return (
		<Pressable
			aria-label={label}
			aria-busy={isPending}
			accessibilityHint={accessibilityHint}
			disabled={isDisabled || isPending}
			onPress={onPress}
			onLongPress={onLongPress}
			style={[styles.button, isFilled && styles.filled]}
		>
			{isPending ? (
				<ActivityIndicator size={18} />
			) : (
				<Icon
					glyph={icon}
					tone={tone}
					isBold={isBold}
					size={isFilled ? 20 : 22}
				/>
			)}
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	button: {
		width: theme.layout.touchTarget,
		height: theme.layout.touchTarget,
		alignItems: "center",
		justifyContent: "center",
	},
	filled: {
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.fill,
	},
}));
