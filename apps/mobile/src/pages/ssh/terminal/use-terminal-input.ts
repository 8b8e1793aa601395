import type { RemoteTerminal, TerminalKey } from "@palmrack/api";
import { useState } from "react";

/** The state that the soft keyboard and the key bar share. */
export interface TerminalInput {
	isKeyboardOpen: boolean;
	setIsKeyboardOpen(isOpen: boolean): void;
	/** Ctrl is sticky: it stays pressed until the next key. */
	isControlPressed: boolean;
	toggleControl(): void;
	sendText(text: string): void;
	sendKey(key: TerminalKey): void;
}

export function useTerminalInput({ emulator }: RemoteTerminal): TerminalInput {
	const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);
	const [isControlPressed, setIsControlPressed] = useState(false);
	return {
		isKeyboardOpen,
		setIsKeyboardOpen,
		isControlPressed,
		toggleControl() {
			setIsControlPressed(!isControlPressed);
			setIsKeyboardOpen(true);
		},
		sendText(text) {
			emulator.sendText(text, isControlPressed);
			setIsControlPressed(false);
		},
		sendKey(key) {
			emulator.sendKey(key, isControlPressed);
			setIsControlPressed(false);
		},
	};
}
