import { Button as PaperButton } from "react-native-paper";
import { useUnistyles } from "react-native-unistyles";
import type { ThemeColors } from "../theme/colors";
import { Icon, type IconGlyph } from "./icon";

export type ButtonVariant = "primary" | "secondary" | "destructive" | "plain";

export interface ButtonProps {
	label: string;
	onPress(): void;
	icon?: IconGlyph;
	variant?: ButtonVariant;
	isDisabled?: boolean;
	isPending?: boolean;
	/** Shares a row's width with its siblings. */
	isFlexible?: boolean;
	accessibilityLabel?: string;
}

function getButtonColors(colors: ThemeColors, variant: ButtonVariant) {
	return {
		primary: { buttonColor: colors.accentFill, textColor: colors.onAccent },
		secondary: { buttonColor: colors.fill, textColor: colors.text },
		destructive: {
			buttonColor: colors.tints.error,
			textColor: colors.error,
		},
		plain: { textColor: colors.accent },
	}[variant];
}

export function Button({
	label,
	onPress,
	icon,
	variant = "secondary",
	isDisabled,
	isPending,
	isFlexible,
	accessibilityLabel,
}: ButtonProps) {
	const { theme } = useUnistyles();
	return (
		<PaperButton
			{...getButtonColors(theme.colors, variant)}
			mode={variant === "plain" ? "text" : "contained"}
			icon={
				icon && (({ color }) => <Icon glyph={icon} size={18} color={color} />)
			}
			disabled={isDisabled || isPending}
			loading={isPending}
			onPress={() => onPress()}
			accessibilityLabel={accessibilityLabel}
			maxFontSizeMultiplier={1.6}
			style={{
				borderRadius: theme.radius.control,
				flexGrow: isFlexible ? 1 : 0,
			}}
			contentStyle={{ minHeight: theme.layout.touchTarget }}
		>
			{label}
		</PaperButton>
	);
}
