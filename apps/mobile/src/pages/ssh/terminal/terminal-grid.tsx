import type { TerminalColor, TerminalFrame, TerminalSpan } from "@palmrack/api";
import { range } from "es-toolkit";
import { memo } from "react";
import { Text, type TextStyle, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { TerminalPalette } from "../../../theme/terminal-palettes";

const DIM_OPACITY = 0.65;

/** The size of one character cell, in points. */
export interface CellMetrics {
	fontSize: number;
	width: number;
	height: number;
}

interface DrawingProps {
	cell: CellMetrics;
	palette: TerminalPalette;
}

function resolveColor(
	color: TerminalColor,
	palette: TerminalPalette,
): string | undefined {
	if (typeof color === "number") {
		return palette.ansiColors[color];
	}
	return color === "foreground" || color === "background"
		? palette[color]
		: color;
}

/** Positioned by its column, so a glyph from a fallback font cannot shift the spans after it. */
function Span({ span, cell, palette }: DrawingProps & { span: TerminalSpan }) {
	const { style } = span;
	const left = span.columnIndex * cell.width;
	const width = span.columnCount * cell.width;
	const textStyle: TextStyle = {
		left,
		// The surplus keeps a wider glyph from wrapping the text.
		width: width * 2,
		fontSize: cell.fontSize,
		lineHeight: cell.height,
		color: resolveColor(style.foreground, palette),
		opacity: style.isDim ? DIM_OPACITY : 1,
		fontWeight: style.isBold ? "bold" : "normal",
		fontStyle: style.isItalic ? "italic" : "normal",
		textDecorationLine: style.isUnderlined ? "underline" : "none",
	};
	return (
		<>
			{style.background !== "background" && (
				<View
					style={[
						styles.spanBackground,
						{
							left,
							width,
							backgroundColor: resolveColor(style.background, palette),
						},
					]}
				/>
			)}
			<Text allowFontScaling={false} style={[styles.spanText, textStyle]}>
				{span.text}
			</Text>
		</>
	);
}

const GridRow = memo(function GridRow({
	spans,
	...drawingProps
}: DrawingProps & { spans: TerminalSpan[] | undefined }) {
	return (
		<View style={{ height: drawingProps.cell.height }}>
			{spans?.map((span) => (
				<Span key={span.columnIndex} span={span} {...drawingProps} />
			))}
		</View>
	);
});

export function TerminalGrid({
	frame: { rows, cursor },
	cell,
	palette,
}: DrawingProps & { frame: TerminalFrame }) {
	return (
		<>
			{range(rows.length).map((rowIndex) => (
				<GridRow
					key={rowIndex}
					spans={rows[rowIndex]}
					cell={cell}
					palette={palette}
				/>
			))}
			{cursor && (
				<View
					style={[
						styles.cursor,
						{
							top: cursor.rowIndex * cell.height,
							left: cursor.columnIndex * cell.width,
							width: cell.width,
							height: cell.height,
						},
					]}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create((theme) => ({
	spanBackground: { position: "absolute", top: 0, bottom: 0 },
	spanText: {
		position: "absolute",
		fontFamily: theme.fonts.monospace,
		includeFontPadding: false,
	},
	cursor: {
		position: "absolute",
		opacity: 0.6,
		backgroundColor: theme.colors.accentFill,
	},
}));
