"use no memo";

import {
	FlexWidget,
	OverlapWidget,
	SvgWidget,
} from "react-native-android-widget";
import type {
	WidgetDatum,
	WidgetDetail,
	WidgetLine,
	WidgetPalette,
} from "../../../widgets/widget-props";
import { FlexibleColumn, Label, Row, type Size } from "./elements";
import { Rows } from "./rows";
import { buildBarsSvg, buildDonutSvg, buildLineSvg, buildRingSvg } from "./svg";

const AXIS_HEIGHT = 16;
const LEGEND_LINE_HEIGHT = 12;
/** A narrower detail omits its values and abbreviates its labels. */
const MIN_FULL_WIDTH = 160;

interface DetailProps {
	palette: WidgetPalette;
	size: Size;
}

type ChartProps = DetailProps & { data: WidgetDatum[] };

function Gauges({ data, palette, size }: ChartProps) {
	const diameter = Math.min(
		88,
		size.height - AXIS_HEIGHT,
		(size.width / data.length) * 0.86,
	);
	const ringSize = { width: diameter, height: diameter };
	return (
		<Row style={{ width: size.width }}>
			{data.map(({ label, fraction, value }) => (
				<FlexibleColumn
					key={label}
					style={{ alignItems: "center", flexGap: 3 }}
				>
					<OverlapWidget style={ringSize}>
						<SvgWidget
							svg={buildRingSvg(fraction, diameter, palette)}
							style={ringSize}
						/>
						<FlexWidget
							style={{
								...ringSize,
								alignItems: "center",
								justifyContent: "center",
							}}
						>
							<Label
								text={value}
								color={palette.text}
								fontSize={Math.max(9, diameter / 4)}
								weight="medium"
							/>
						</FlexWidget>
					</OverlapWidget>
					<Label text={label} color={palette.secondary} fontSize={10} />
				</FlexibleColumn>
			))}
		</Row>
	);
}

function Bars({ data, palette, size }: ChartProps) {
	const hasValues =
		size.width >= MIN_FULL_WIDTH && size.height >= 4 * AXIS_HEIGHT;
	const plotSize = {
		width: size.width,
		height: size.height - AXIS_HEIGHT * (hasValues ? 2 : 1),
	};
	const fractions = data.map(({ fraction }) => fraction);
	return (
		<FlexWidget style={{ width: size.width, flexGap: 3 }}>
			<SvgWidget
				svg={buildBarsSvg(fractions, plotSize, palette)}
				style={plotSize}
			/>
			<Row>
				{data.map(({ label, value }) => (
					<FlexibleColumn
						key={label}
						style={{ alignItems: "center", flexGap: 2 }}
					>
						{hasValues && (
							<Label
								text={value}
								color={palette.text}
								fontSize={11}
								weight="medium"
							/>
						)}
						<Label
							text={hasValues ? label : label.charAt(0)}
							color={palette.secondary}
							fontSize={10}
						/>
					</FlexibleColumn>
				))}
			</Row>
		</FlexWidget>
	);
}

function Donut({ data, palette, size }: ChartProps) {
	const diameter = Math.min(size.height, size.width * 0.4);
	const fractions = data.map(({ fraction }) => fraction);
	const lineHeight = Math.max(
		LEGEND_LINE_HEIGHT,
		Math.min(22, size.height / data.length),
	);
	const hasValues = size.width >= MIN_FULL_WIDTH;
	const fontSize = hasValues ? 11 : 10;
	return (
		<Row style={{ width: size.width, flexGap: 10 }}>
			<SvgWidget
				svg={buildDonutSvg(fractions, diameter, palette)}
				style={{ width: diameter, height: diameter }}
			/>
			<FlexibleColumn>
				{data
					.slice(0, Math.round(size.height / lineHeight))
					.map(({ label, value }, index) => (
						<Row key={label} style={{ height: lineHeight, flexGap: 4 }}>
							<FlexWidget
								style={{
									width: 6,
									height: 6,
									borderRadius: 3,
									backgroundColor: palette.series[index],
								}}
							/>
							<FlexibleColumn>
								<Label text={label} color={palette.text} fontSize={fontSize} />
							</FlexibleColumn>
							{hasValues && (
								<Label
									text={value}
									color={palette.secondary}
									fontSize={fontSize}
								/>
							)}
						</Row>
					))}
			</FlexibleColumn>
		</Row>
	);
}

function Line({
	fractions,
	startLabel,
	endLabel,
	palette,
	size,
}: DetailProps & WidgetLine) {
	const plotSize = { width: size.width, height: size.height - AXIS_HEIGHT };
	return (
		<FlexWidget style={{ width: size.width, flexGap: 3 }}>
			<SvgWidget
				svg={buildLineSvg(fractions, plotSize, palette)}
				style={plotSize}
			/>
			<Row style={{ justifyContent: "space-between" }}>
				<Label text={startLabel} color={palette.secondary} fontSize={10} />
				<Label text={endLabel} color={palette.secondary} fontSize={10} />
			</Row>
		</FlexWidget>
	);
}

export function Detail({
	detail,
	...props
}: DetailProps & { detail: WidgetDetail }) {
	switch (detail.type) {
		case "rows":
			return <Rows {...detail} {...props} />;
		case "gauges":
			return <Gauges {...detail} {...props} />;
		case "bars":
			return <Bars {...detail} {...props} />;
		case "donut":
			return <Donut {...detail} {...props} />;
		case "line":
			return <Line {...detail} {...props} />;
	}
}
