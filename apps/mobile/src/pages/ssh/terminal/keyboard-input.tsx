import { encodeTextChange } from "@palmrack/api";
import { type ComponentRef, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, TextInput } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useIsVisible } from "../../../hooks/use-is-visible";
import type { TerminalInput } from "./use-terminal-input";

/** These types also turn off iOS's smart punctuation, and Android's word composition and learning. */
const KEYBOARD_TYPE =
	Platform.OS === "android" ? "visible-password" : "ascii-capable";

/**
 * An invisible field that receives the soft keyboard. It is cleared only on
 * blur, because the native view ignores a `clear` that a keystroke overtakes.
 */
export function KeyboardInput({ input }: { input: TerminalInput }) {
	const { t } = useTranslation();
	const { theme } = useUnistyles();
	const fieldRef = useRef<ComponentRef<typeof TextInput>>(null);
	const textRef = useRef("");
	const shouldHaveFocus = useIsVisible() && input.isKeyboardOpen;

	useEffect(() => {
		if (!shouldHaveFocus) {
			return;
		}
		const field = fieldRef.current;
		field?.focus();
		// Android's Back hides the keyboard and keeps the focus, after which `focus` does nothing.
		const subscription =
			Platform.OS === "android"
				? Keyboard.addListener("keyboardDidHide", () => field?.blur())
				: undefined;
		return () => {
			subscription?.remove();
			field?.blur();
		};
	}, [shouldHaveFocus]);

	const handleTextChange = (text: string) => {
		input.sendText(encodeTextChange(textRef.current, text));
		textRef.current = text;
	};
	const handleKeyPress = (key: string) => {
		// In an empty field, Backspace changes no text.
		if (key === "Backspace" && textRef.current === "") {
			input.sendKey("backspace");
		}
	};
	const handleBlur = () => {
		fieldRef.current?.clear();
		textRef.current = "";
		input.setIsKeyboardOpen(false);
	};

	return (
		<TextInput
			ref={fieldRef}
			aria-label={t("ssh.terminal.input")}
			autoCapitalize="none"
			autoComplete="off"
			autoCorrect={false}
			spellCheck={false}
			smartInsertDelete={false}
			caretHidden
			contextMenuHidden
			disableFullscreenUI
			keyboardType={KEYBOARD_TYPE}
			keyboardAppearance={theme.scheme}
			submitBehavior="submit"
			onChangeText={handleTextChange}
			onKeyPress={({ nativeEvent }) => handleKeyPress(nativeEvent.key)}
			onSubmitEditing={() => input.sendKey("enter")}
			onFocus={() => input.setIsKeyboardOpen(true)}
			onBlur={handleBlur}
			style={styles.field}
		/>
	);
}

const styles = StyleSheet.create({
	// Android gives no focus to a view without a size.
	field: { position: "absolute", width: 1, height: 1, opacity: 0 },
});
