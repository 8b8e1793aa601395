// The library calls components without React, so the hooks that React Compiler inserts would throw.
"use no memo";

import type { ReactNode } from "react";
import {
	FlexWidget,
	type FlexWidgetStyle,
	TextWidget,
} from "react-native-android-widget";
import { fonts } from "../../../theme/tokens";
import type { HexColor } from "../../../widgets/widget-props";

/** Android pads a text to the font's tallest glyphs. These fractions of the font size are Rubik's padding. */
const FONT_PADDING = { top: 0.15, bottom: 0.24 };

/** In dp. */
export interface Size {
	width: number;
	height: number;
}

interface LabelProps {
	text: string;
	color: HexColor;
	fontSize: number;
	weight?: keyof typeof fonts;
	maxLines?: number;
}

/** A widget is a bitmap of a fixed size, which would clip scaled text. */
export function Label({
	text,
	color,
	fontSize,
	weight = "regular",
	maxLines = 1,
}: LabelProps) {
	return (
		<TextWidget
			text={text}
			maxLines={maxLines}
			truncate="END"
			allowFontScaling={false}
			style={{
				color,
				fontSize,
				fontFamily: fonts[weight],
				marginTop: -FONT_PADDING.top * fontSize,
				marginBottom: -FONT_PADDING.bottom * fontSize,
			}}
		/>
	);
}

/** A row that fills its parent's width. */
export function Row({
	children,
	style,
}: {
	children: ReactNode;
	style?: FlexWidgetStyle;
}) {
	return (
		<FlexWidget
			style={{
				width: "match_parent",
				flexDirection: "row",
				alignItems: "center",
				...style,
			}}
		>
			{children}
		</FlexWidget>
	);
}

/** A column that takes the remaining width of a `Row`. */
export function FlexibleColumn({
	children,
	style,
}: {
	children?: ReactNode;
	style?: FlexWidgetStyle;
}) {
	return (
		<FlexWidget style={{ flex: 1, width: 0, ...style }}>{children}</FlexWidget>
	);
}
