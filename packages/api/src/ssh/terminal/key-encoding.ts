const ESCAPE = "\x1b";
const CONTROL_MASK = 0x1f;

const ARROW_SUFFIXES = { up: "A", down: "B", right: "C", left: "D" };
const KEY_CODES = { escape: ESCAPE, tab: "\t", enter: "\r", backspace: "\x7f" };

type ArrowKey = keyof typeof ARROW_SUFFIXES;
export type TerminalKey = ArrowKey | keyof typeof KEY_CODES;

interface KeyContext {
	isControlPressed: boolean;
	/** Full-screen programs set this mode (DECCKM), and then expect other arrow sequences. */
	isApplicationMode: boolean;
}

function isArrowKey(key: TerminalKey): key is ArrowKey {
	return key in ARROW_SUFFIXES;
}

export function encodeKey(
	key: TerminalKey,
	{ isControlPressed, isApplicationMode }: KeyContext,
): string {
	if (!isArrowKey(key)) {
		return KEY_CODES[key];
	}
	if (isControlPressed) {
		return `${ESCAPE}[1;5${ARROW_SUFFIXES[key]}`;
	}
	return `${ESCAPE}${isApplicationMode ? "O" : "["}${ARROW_SUFFIXES[key]}`;
}

/** Applies Ctrl to the first character of `text`, if it has a control code. */
export function applyControlModifier(text: string): string {
	return text.replace(/^[ @-_a-z]/, (character) =>
		String.fromCharCode(character.charCodeAt(0) & CONTROL_MASK),
	);
}

function countCommonPrefix(first: string[], second: string[]): number {
	const mismatchIndex = first.findIndex(
		(character, index) => character !== second[index],
	);
	return mismatchIndex === -1 ? first.length : mismatchIndex;
}

/**
 * Returns a Backspace per character that an edit removed, then the inserted
 * text. A soft keyboard reports only the whole text, and its caret can be anywhere.
 */
export function encodeTextChange(previousText: string, text: string): string {
	const prefixLength = countCommonPrefix([...previousText], [...text]);
	const previousTail = [...previousText].slice(prefixLength);
	const tail = [...text].slice(prefixLength);
	const suffixLength = countCommonPrefix(
		[...previousTail].reverse(),
		[...tail].reverse(),
	);
	return (
		KEY_CODES.backspace.repeat(previousTail.length - suffixLength) +
		tail.slice(0, tail.length - suffixLength).join("")
	);
}

/** In bracketed mode a shell does not execute the pasted lines. An escape character could end that mode. */
export function encodePaste(text: string, isBracketedMode: boolean): string {
	const input = text.replace(/\r?\n/g, KEY_CODES.enter).replaceAll(ESCAPE, "");
	return isBracketedMode ? `${ESCAPE}[200~${input}${ESCAPE}[201~` : input;
}
