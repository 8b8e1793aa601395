import type { IBufferCell, IBufferLine } from "@xterm/headless";
import type { SpanStyle, TerminalColor, TerminalSpan } from "./terminal-frame";

const FIRST_CUBE_INDEX = 16;
const FIRST_GREY_INDEX = 232;

function formatRgb(rgb: number): TerminalColor {
	return `#${rgb.toString(16).padStart(6, "0")}`;
}

/** xterm's palette: 16 ANSI colours, a 6×6×6 colour cube, then 24 greys. */
function getPaletteColor(index: number): TerminalColor {
	if (index < FIRST_CUBE_INDEX) {
		return index;
	}
	if (index >= FIRST_GREY_INDEX) {
		return formatRgb((8 + (index - FIRST_GREY_INDEX) * 10) * 0x010101);
	}
	const getIntensity = (stride: number) => {
		const level = Math.floor((index - FIRST_CUBE_INDEX) / stride) % 6;
		return level === 0 ? 0 : 55 + level * 40;
	};
	return formatRgb(
		(getIntensity(36) << 16) | (getIntensity(6) << 8) | getIntensity(1),
	);
}

function readForeground(cell: IBufferCell): TerminalColor {
	if (cell.isFgDefault()) {
		return "foreground";
	}
	return cell.isFgRGB()
		? formatRgb(cell.getFgColor())
		: getPaletteColor(cell.getFgColor());
}

function readBackground(cell: IBufferCell): TerminalColor {
	if (cell.isBgDefault()) {
		return "background";
	}
	return cell.isBgRGB()
		? formatRgb(cell.getBgColor())
		: getPaletteColor(cell.getBgColor());
}

function readStyle(cell: IBufferCell): SpanStyle {
	const foreground = cell.isInverse()
		? readBackground(cell)
		: readForeground(cell);
	const background = cell.isInverse()
		? readForeground(cell)
		: readBackground(cell);
	return {
		foreground: cell.isInvisible() ? background : foreground,
		background,
		isBold: Boolean(cell.isBold()),
		isDim: Boolean(cell.isDim()),
		isItalic: Boolean(cell.isItalic()),
		isUnderlined: Boolean(cell.isUnderline()),
	};
}

/** Runs for every cell of every frame, where a generic deep comparison is too slow. */
function isSameStyle(first: SpanStyle, second: SpanStyle): boolean {
	return (
		first.foreground === second.foreground &&
		first.background === second.background &&
		first.isBold === second.isBold &&
		first.isDim === second.isDim &&
		first.isItalic === second.isItalic &&
		first.isUnderlined === second.isUnderlined
	);
}

function isVisible({ text, style }: TerminalSpan): boolean {
	return (
		style.background !== "background" ||
		style.isUnderlined ||
		text.trim() !== ""
	);
}

/** Returns the visible spans of `line`. `cell` is a reusable buffer. */
export function readSpans(
	line: IBufferLine,
	columnCount: number,
	cell: IBufferCell,
): TerminalSpan[] {
	const spans: TerminalSpan[] = [];
	let openSpan: TerminalSpan | undefined;
	for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
		// The second cell of a wide character has width 0.
		const width = line.getCell(columnIndex, cell)?.getWidth();
		if (!width) {
			continue;
		}
		const text = cell.getChars() || " ";
		const style = readStyle(cell);
		if (openSpan && width === 1 && isSameStyle(openSpan.style, style)) {
			openSpan.text += text;
			openSpan.columnCount++;
		} else {
			const span = { text, columnIndex, columnCount: width, style };
			spans.push(span);
			openSpan = width === 1 ? span : undefined;
		}
	}
	return spans.filter(isVisible);
}
