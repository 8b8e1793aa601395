"use no memo";

import { FlexWidget } from "react-native-android-widget";
import type { WidgetPalette, WidgetRow } from "../../../widgets/widget-props";
import { FlexibleColumn, Label, Row, type Size } from "./elements";

export const ROW_HEIGHT = 30;
const ROW_GAP = 8;

interface RowsProps {
	rows: WidgetRow[];
	palette: WidgetPalette;
	size: Size;
}

/** Shows as many of `rows` as fit in `size`. */
export function Rows({ rows, palette, size }: RowsProps) {
	const rowCount = Math.floor((size.height + ROW_GAP) / (ROW_HEIGHT + ROW_GAP));
	const barStyle = { height: 4, borderRadius: 2 };
	return (
		<FlexWidget
			style={{
				width: size.width,
				height: rowCount * (ROW_HEIGHT + ROW_GAP) - ROW_GAP,
				flexGap: ROW_GAP,
			}}
		>
			{rows
				.slice(0, rowCount)
				.map(({ id, title, subtitle, value, progress }) => (
					<FlexWidget
						key={id}
						style={{
							width: size.width,
							height: ROW_HEIGHT,
							justifyContent: "center",
						}}
					>
						<Row style={{ flexGap: 6 }}>
							<FlexibleColumn>
								<Label
									text={title}
									color={palette.text}
									fontSize={13}
									weight="medium"
								/>
							</FlexibleColumn>
							<Label
								text={value}
								color={palette.accent}
								fontSize={11}
								weight="medium"
							/>
						</Row>
						{subtitle ? (
							<Label text={subtitle} color={palette.secondary} fontSize={11} />
						) : null}
						{progress !== undefined && (
							<Row
								style={{
									...barStyle,
									marginTop: 5,
									backgroundColor: palette.track,
								}}
							>
								<FlexWidget
									style={{
										...barStyle,
										width: progress * size.width,
										backgroundColor: palette.accentFill,
									}}
								/>
							</Row>
						)}
					</FlexWidget>
				))}
		</FlexWidget>
	);
}
