import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { createContext, type ReactNode, use, useState } from "react";
import {
	TextInput as NativeTextInput,
	type TextInputProps as NativeTextInputProps,
	View,
} from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

/** True inside the bottom sheet, which follows the keyboard only for its own input component. */
export const IsInSheetContext = createContext(false);

export interface TextInputProps
	extends Omit<NativeTextInputProps, "style" | "onFocus" | "onBlur"> {
	leading?: ReactNode;
	trailing?: ReactNode;
	hasError?: boolean;
	isMonospace?: boolean;
	onBlur?(): void;
	ref?(input: unknown): void;
}

export function TextInput({
	leading,
	trailing,
	hasError,
	isMonospace,
	onBlur,
	...props
}: TextInputProps) {
	const { theme } = useUnistyles();
	const [isFocused, setIsFocused] = useState(false);
	const Input = use(IsInSheetContext) ? BottomSheetTextInput : NativeTextInput;
	return (
		<View
			style={[
				styles.frame,
				isFocused && styles.focused,
				hasError && styles.invalid,
			]}
		>
			{leading}
			<Input
				autoCapitalize="none"
				autoCorrect={false}
				maxFontSizeMultiplier={2}
				keyboardAppearance={theme.scheme}
				cursorColor={theme.colors.accent}
				placeholderTextColor={theme.colors.secondary}
				onFocus={() => setIsFocused(true)}
				onBlur={() => {
					setIsFocused(false);
					onBlur?.();
				}}
				style={{
					flex: 1,
					minWidth: 0,
					minHeight: theme.layout.touchTarget,
					paddingVertical: theme.spacing(1),
					paddingRight: trailing ? 0 : theme.spacing(1.5),
					outlineWidth: 0,
					outlineStyle: "solid",
					color: theme.colors.text,
					fontFamily: isMonospace ? theme.fonts.monospace : theme.fonts.regular,
					fontSize: isMonospace ? 13 : 16,
				}}
				{...props}
			/>
			{trailing}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	frame: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing(1),
		paddingLeft: theme.spacing(1.5),
		borderWidth: 1,
		borderColor: "transparent",
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.fill,
	},
	focused: { borderColor: theme.colors.accent },
	invalid: { borderColor: theme.colors.error },
}));
