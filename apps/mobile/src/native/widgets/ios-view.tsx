import {
	Chart,
	Circle,
	Gauge,
	HStack,
	ProgressView,
	Spacer,
	Text,
	VStack,
	ZStack,
} from "@expo/ui/swift-ui";
import {
	background,
	containerBackground,
	font,
	foregroundStyle,
	frame,
	gaugeStyle,
	lineLimit,
	minimumScaleFactor,
	opacity,
	padding,
	scaleEffect,
	tint,
	widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type {
	WidgetDatum,
	WidgetLine,
	WidgetProps,
	WidgetRow,
} from "../../widgets/widget-props";

/**
 * Babel replaces a "widget" function with its source text, which the widget extension evaluates. Its only outer
 * scope there is the exports of `@expo/ui/swift-ui` under their own names, so every helper and constant is nested.
 */
export function IosWidgetView(
	props: WidgetProps,
	environment: WidgetEnvironment,
) {
	"widget";

	const GAUGE_DIAMETER = 58;
	const { detail, footer } = props;
	const palette = props.palettes[environment.colorScheme ?? "light"];
	const isSmall = environment.widgetFamily === "systemSmall";
	const isWide =
		environment.widgetFamily === "systemMedium" && detail !== undefined;
	const fullWidth = frame({ maxWidth: Infinity });

	const renderText = (
		text: string,
		size: number,
		color: string,
		lineCount = 1,
	) => (
		<Text
			modifiers={[
				font({
					size,
					design: "rounded",
					weight: size > 12 ? "semibold" : "medium",
				}),
				foregroundStyle(color),
				lineLimit(lineCount),
				minimumScaleFactor(size > 20 ? 0.6 : 0.9),
			]}
		>
			{text}
		</Text>
	);
	const renderLabel = (text: string) => renderText(text, 10, palette.secondary);

	const renderRow = ({ id, title, subtitle, value, progress }: WidgetRow) => (
		<VStack key={id} alignment="leading" spacing={2}>
			<HStack spacing={0}>
				{renderText(title, 13, palette.text)}
				<Spacer minLength={6} />
				{renderText(value, 11, palette.accent)}
			</HStack>
			{subtitle ? renderText(subtitle, 11, palette.secondary) : null}
			{progress !== undefined && (
				<ProgressView value={progress} modifiers={[tint(palette.accentFill)]} />
			)}
		</VStack>
	);

	const renderRows = (rows: WidgetRow[]) => {
		if (isSmall || isWide) {
			return (
				<VStack spacing={10}>
					{rows.slice(0, isSmall ? 1 : 3).map(renderRow)}
				</VStack>
			);
		}
		const alignTop = frame({ maxHeight: Infinity, alignment: "top" });
		return (
			<VStack spacing={6} modifiers={[padding({ top: 6 }), alignTop]}>
				{rows.map(renderRow)}
			</VStack>
		);
	};

	// A circular gauge has a fixed size, so it is scaled into its frame.
	const renderGauge = ({ label, fraction, value }: WidgetDatum) => {
		const diameter = isSmall ? 34 : 54;
		return (
			<VStack key={label} spacing={2} modifiers={[fullWidth]}>
				<ZStack modifiers={[frame({ width: diameter, height: diameter })]}>
					<Gauge
						value={fraction}
						modifiers={[
							gaugeStyle("circularCapacity"),
							tint(palette.accentFill),
							scaleEffect(diameter / GAUGE_DIAMETER),
						]}
					/>
					{renderText(value, isSmall ? 9 : 13, palette.text)}
				</ZStack>
				{renderLabel(label)}
			</VStack>
		);
	};

	const renderBars = (data: WidgetDatum[]) => (
		<VStack spacing={2}>
			<Chart
				type="bar"
				showGrid={false}
				barStyle={{ cornerRadius: 4 }}
				data={data.map(({ label, fraction }) => ({
					x: label,
					y: fraction,
					color: palette.accentFill,
				}))}
			/>
			<HStack spacing={0}>
				{data.map(({ label }) => (
					<ZStack key={label} modifiers={[fullWidth]}>
						{renderLabel(isSmall ? label.charAt(0) : label)}
					</ZStack>
				))}
			</HStack>
		</VStack>
	);

	const renderLegendRow = ({ label, value }: WidgetDatum, index: number) => (
		<HStack key={label} spacing={4}>
			<Circle
				modifiers={[
					frame({ width: 6, height: 6 }),
					foregroundStyle(palette.series[index] ?? palette.accentFill),
				]}
			/>
			{renderText(label, isSmall ? 9 : 11, palette.text)}
			<Spacer minLength={0} />
			{!isSmall && renderLabel(value)}
		</HStack>
	);

	// iOS 16 has no pie chart and shows only the legend.
	const renderDonut = (data: WidgetDatum[]) => (
		<HStack spacing={8}>
			<Chart
				type="pie"
				showGrid={false}
				pieStyle={{ innerRadius: 0.7, angularInset: 1, opacity: 1 }}
				data={data.map(({ label, fraction }, index) => ({
					x: label,
					y: fraction,
					color: palette.series[index],
				}))}
				modifiers={[frame({ width: isSmall ? 44 : 72 })]}
			/>
			<VStack spacing={isSmall ? 0 : 8}>{data.map(renderLegendRow)}</VStack>
		</HStack>
	);

	const renderLine = ({ fractions, startLabel, endLabel }: WidgetLine) => {
		const color = palette.accentFill;
		const data = fractions.map((y, index) => ({
			x: index / (fractions.length - 1),
			y,
		}));
		return (
			<VStack spacing={2}>
				<ZStack>
					<Chart
						type="area"
						data={data}
						showGrid={false}
						areaStyle={{ color }}
						modifiers={[opacity(0.2)]}
					/>
					<Chart
						type="line"
						data={data}
						showGrid={false}
						lineStyle={{ color, pointSize: 0 }}
					/>
				</ZStack>
				<HStack>
					{renderLabel(startLabel)}
					<Spacer />
					{renderLabel(endLabel)}
				</HStack>
			</VStack>
		);
	};

	const renderDetail = () => {
		switch (detail?.type) {
			case "rows":
				return renderRows(detail.rows);
			case "gauges":
				return <HStack spacing={0}>{detail.data.map(renderGauge)}</HStack>;
			case "bars":
				return renderBars(detail.data);
			case "donut":
				return renderDonut(detail.data);
			case "line":
				return renderLine(detail);
			default:
				return null;
		}
	};

	const gradient = {
		type: "linearGradient" as const,
		colors: [palette.backdrop, palette.background],
		startPoint: { x: 0, y: 0 },
		endPoint: { x: 1, y: 1 },
	};
	// `widgetContentMargins` and `containerBackground` both need iOS 17.
	const backdrop = environment.widgetContentMargins
		? containerBackground(gradient, "widget")
		: background(gradient);

	return (
		<HStack
			spacing={10}
			modifiers={[
				padding({ horizontal: 14, vertical: 12 }),
				backdrop,
				widgetURL(props.url),
			]}
		>
			<VStack
				alignment="leading"
				spacing={footer ? 0 : 4}
				modifiers={[
					frame({ maxWidth: isWide ? 116 : Infinity, alignment: "leading" }),
				]}
			>
				{renderText(props.title, 13, palette.accent)}
				{footer
					? renderText(props.headline, 26, palette.text)
					: renderText(props.headline, 16, palette.text, 2)}
				{renderText(props.caption, 12, palette.secondary, detail ? 1 : 4)}
				<Spacer minLength={3} />
				{!isWide && renderDetail()}
				<Spacer minLength={3} />
				{footer && !isSmall && renderLabel(footer.source)}
				{footer && renderLabel(footer.updateTime)}
			</VStack>
			{isWide && renderDetail()}
		</HStack>
	);
}
