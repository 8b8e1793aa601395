import "./navigator-polyfill";
import { Unicode11Addon } from "@xterm/addon-unicode11";
import { Terminal } from "@xterm/headless";
import { isEqual, range } from "es-toolkit";
import type { TerminalSize } from "../ssh-connector";
import {
	applyControlModifier,
	encodeKey,
	encodePaste,
	type TerminalKey,
} from "./key-encoding";
import { readSpans } from "./read-spans";
import type { TerminalFrame } from "./terminal-frame";

const SCROLLBACK_LINE_COUNT = 5_000;
/** DECTCEM, which xterm.js does not include in `modes`. */
const CURSOR_VISIBILITY_MODE = 25;

interface EmulatorListener {
	/** Receives typed text, and replies to a program's queries. */
	onInput(text: string): void;
	/** Called whenever `readFrame` may return something new. */
	onChange(): void;
}

/** The screen and keyboard of a terminal, without a connection or a renderer. */
export class TerminalEmulator {
	// The `buffer`, `parser` and `unicode` members are "proposed" API.
	private readonly terminal = new Terminal({
		scrollback: SCROLLBACK_LINE_COUNT,
		allowProposedApi: true,
		logLevel: "off",
	});
	private isCursorVisible = true;

	constructor({ onInput, onChange }: EmulatorListener) {
		// The default Unicode 6 tables give an emoji one column, where servers assume two.
		this.terminal.loadAddon(new Unicode11Addon());
		this.terminal.unicode.activeVersion = "11";
		this.terminal.onData(onInput);
		this.terminal.onWriteParsed(onChange);
		this.terminal.onResize(onChange);
		this.terminal.onScroll(onChange);
		this.trackCursorVisibility();
	}

	get size(): TerminalSize {
		return { columnCount: this.terminal.cols, rowCount: this.terminal.rows };
	}

	/** Parses `output` asynchronously, in slices that leave the thread responsive. */
	writeOutput(output: Uint8Array | string, onParsed?: () => void): void {
		this.terminal.write(output, onParsed);
	}

	/** Undoes the modes that an interrupted program left set, and keeps the scrollback. */
	resetModes(): void {
		const leaveAlternateScreen = this.isOnAlternateScreen ? "\x1b[?1049l" : "";
		const softReset = "\x1b[!p";
		this.writeOutput(`${leaveAlternateScreen}${softReset}\r\n`);
	}

	resize({ columnCount, rowCount }: TerminalSize): void {
		this.terminal.resize(columnCount, rowCount);
	}

	sendText(text: string, isControlPressed = false): void {
		this.scrollToBottom();
		this.terminal.input(isControlPressed ? applyControlModifier(text) : text);
	}

	sendKey(key: TerminalKey, isControlPressed = false): void {
		this.sendText(
			encodeKey(key, {
				isControlPressed,
				isApplicationMode: this.terminal.modes.applicationCursorKeysMode,
			}),
		);
	}

	pasteText(text: string): void {
		this.sendText(encodePaste(text, this.terminal.modes.bracketedPasteMode));
	}

	/** A negative `lineCount` scrolls back. The alternate screen has no scrollback, so its program gets arrow keys. */
	scrollLines(lineCount: number): void {
		if (!this.isOnAlternateScreen) {
			this.terminal.scrollLines(lineCount);
			return;
		}
		for (let index = 0; index < Math.abs(lineCount); index++) {
			this.sendKey(lineCount < 0 ? "up" : "down");
		}
	}

	scrollToBottom(): void {
		this.terminal.scrollToBottom();
	}

	/** Returns the visible rows as plain text, with wrapped lines joined. */
	readScreenText(): string {
		const { viewportY } = this.terminal.buffer.active;
		return this.readText(viewportY, viewportY + this.terminal.rows);
	}

	/** Returns the scrollback and the screen as plain text, with wrapped lines joined. */
	readAllText(): string {
		return this.readText(0, this.terminal.buffer.active.length);
	}

	/** Reuses each row of `previousFrame` that is unchanged, so a renderer can skip it. */
	readFrame(previousFrame?: TerminalFrame): TerminalFrame {
		const { cols, rows } = this.terminal;
		const buffer = this.terminal.buffer.active;
		const cell = buffer.getNullCell();
		const cursorRowIndex = buffer.baseY + buffer.cursorY - buffer.viewportY;
		return {
			rows: range(rows).map((rowIndex) => {
				const line = buffer.getLine(buffer.viewportY + rowIndex);
				const spans = line ? readSpans(line, cols, cell) : [];
				const previousSpans = previousFrame?.rows[rowIndex];
				return previousSpans && isEqual(previousSpans, spans)
					? previousSpans
					: spans;
			}),
			cursor:
				this.isCursorVisible && cursorRowIndex < rows
					? {
							rowIndex: cursorRowIndex,
							columnIndex: Math.min(buffer.cursorX, cols - 1),
						}
					: undefined,
			isScrolledBack: buffer.viewportY < buffer.baseY,
		};
	}

	private get isOnAlternateScreen(): boolean {
		return this.terminal.buffer.active.type === "alternate";
	}

	private readText(startIndex: number, endIndex: number): string {
		const buffer = this.terminal.buffer.active;
		return range(startIndex, endIndex)
			.map((lineIndex) => {
				const text = buffer.getLine(lineIndex)?.translateToString(true) ?? "";
				return buffer.getLine(lineIndex + 1)?.isWrapped
					? text
					: `${text.trimEnd()}\n`;
			})
			.join("")
			.trimEnd();
	}

	private trackCursorVisibility(): void {
		// Returning false lets xterm.js handle the sequence as well.
		const setVisibility = (isVisible: boolean) => {
			this.isCursorVisible = isVisible;
			return false;
		};
		const { parser } = this.terminal;
		parser.registerCsiHandler(
			{ prefix: "?", final: "h" },
			(modes) => modes.includes(CURSOR_VISIBILITY_MODE) && setVisibility(true),
		);
		parser.registerCsiHandler(
			{ prefix: "?", final: "l" },
			(modes) => modes.includes(CURSOR_VISIBILITY_MODE) && setVisibility(false),
		);
		// The soft reset (DECSTR) and the full reset (RIS).
		parser.registerCsiHandler({ intermediates: "!", final: "p" }, () =>
			setVisibility(true),
		);
		parser.registerEscHandler({ final: "c" }, () => setVisibility(true));
	}
}
