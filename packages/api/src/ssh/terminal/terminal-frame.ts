/** "#rrggbb", a theme colour, or the index of one of the theme's 16 ANSI colours. */
export type TerminalColor = `#${string}` | "foreground" | "background" | number;

export interface SpanStyle {
	foreground: TerminalColor;
	background: TerminalColor;
	isBold: boolean;
	isDim: boolean;
	isItalic: boolean;
	isUnderlined: boolean;
}

/** Adjacent cells of one style. A wide character is a span of its own. */
export interface TerminalSpan {
	text: string;
	columnIndex: number;
	columnCount: number;
	style: SpanStyle;
}

/** What the terminal shows at one moment. */
export interface TerminalFrame {
	/** A row keeps its identity while its content is unchanged. */
	rows: TerminalSpan[][];
	/** Undefined while the cursor is hidden or scrolled out of view. */
	cursor?: { rowIndex: number; columnIndex: number };
	isScrolledBack: boolean;
}
