"use no memo";

import { joinFacts } from "@palmrack/utils";
import { FlexWidget } from "react-native-android-widget";
import type {
	WidgetDetail,
	WidgetPalette,
	WidgetProps,
} from "../../../widgets/widget-props";
import { Detail } from "./details";
import { FlexibleColumn, Label, Row, type Size } from "./elements";
import { ROW_HEIGHT } from "./rows";

const PADDING = 14;
const CORNER_RADIUS = 22;
const SUMMARY_WIDTH = 116;
const COLUMN_GAP = 10;
/** The title, headline, caption and update time, with the gaps around the detail. */
const TEXT_HEIGHT = 86;
/** From this ratio of width to height, the detail is beside the summary instead of below it. */
const MIN_WIDE_ASPECT_RATIO = 1.8;
const MIN_WIDE_WIDTH = 240;
/** The mean width of a character, as a fraction of the font size. */
const CHARACTER_WIDTH_FRACTION = 0.58;

interface LayoutProps {
	widget: WidgetProps;
	palette: WidgetPalette;
	/** Excludes the padding. */
	size: Size;
}

function fitFontSize(text: string, width: number, maxFontSize: number): number {
	return Math.min(
		maxFontSize,
		width / (text.length * CHARACTER_WIDTH_FRACTION),
	);
}

function Summary({ widget, palette, size }: LayoutProps) {
	const isMessage = !widget.footer;

	return (
		<FlexWidget style={{ flexGap: isMessage ? 4 : 0 }}>
			<Label
				text={widget.title}
				color={palette.accent}
				fontSize={13}
				weight="medium"
			/>
			<Label
				text={widget.headline}
				color={palette.text}
				fontSize={isMessage ? 16 : fitFontSize(widget.headline, size.width, 26)}
				weight="semiBold"
				maxLines={isMessage ? 2 : 1}
			/>
			<Label
				text={widget.caption}
				color={palette.secondary}
				fontSize={12}
				maxLines={widget.detail ? 1 : 4}
			/>
		</FlexWidget>
	);
}

function StackedLayout({ widget, palette, size }: LayoutProps) {
	const { detail, footer } = widget;
	const detailSize = { width: size.width, height: size.height - TEXT_HEIGHT };
	return (
		<FlexWidget style={{ ...size, justifyContent: "space-between" }}>
			<Summary widget={widget} palette={palette} size={size} />
			{detail && detailSize.height >= ROW_HEIGHT && (
				<Detail detail={detail} palette={palette} size={detailSize} />
			)}
			{footer && (
				<Label
					text={joinFacts(
						footer.updateTime,
						size.width >= MIN_WIDE_WIDTH && footer.source,
					)}
					color={palette.secondary}
					fontSize={fitFontSize(footer.updateTime, size.width, 10)}
				/>
			)}
		</FlexWidget>
	);
}

function WideLayout({
	widget,
	detail,
	palette,
	size,
}: LayoutProps & { detail: WidgetDetail }) {
	const { footer } = widget;
	return (
		<Row style={{ height: size.height, flexGap: COLUMN_GAP }}>
			<FlexibleColumn
				style={{ height: size.height, justifyContent: "space-between" }}
			>
				<Summary
					widget={widget}
					palette={palette}
					size={{ ...size, width: SUMMARY_WIDTH }}
				/>
				{footer && (
					<FlexWidget style={{ flexGap: 2 }}>
						<Label
							text={footer.source}
							color={palette.secondary}
							fontSize={10}
							weight="medium"
						/>
						<Label
							text={footer.updateTime}
							color={palette.secondary}
							fontSize={10}
						/>
					</FlexWidget>
				)}
			</FlexibleColumn>
			<Detail
				detail={detail}
				palette={palette}
				size={{ ...size, width: size.width - SUMMARY_WIDTH - COLUMN_GAP }}
			/>
		</Row>
	);
}

function describeDetail(detail: WidgetDetail | undefined): string[] {
	if (!detail || detail.type === "line") {
		return [];
	}
	return detail.type === "rows"
		? detail.rows.map(({ title, value }) => `${title} ${value}`)
		: detail.data.map(({ label, value }) => `${label} ${value}`);
}

/** TalkBack cannot read the bitmap, so it gets the widget's text as one label. */
function describeWidget({
	title,
	headline,
	caption,
	detail,
	footer,
}: WidgetProps): string {
	return joinFacts(
		title,
		headline,
		caption,
		...describeDetail(detail),
		footer?.updateTime,
	);
}

export function renderAndroidWidget(
	widget: WidgetProps,
	palette: WidgetPalette,
	{ width, height }: Size,
) {
	const size = { width: width - 2 * PADDING, height: height - 2 * PADDING };
	const isWide =
		size.width >= MIN_WIDE_WIDTH && width / height >= MIN_WIDE_ASPECT_RATIO;
	const layoutProps = { widget, palette, size };
	return (
		<FlexWidget
			clickAction="OPEN_URI"
			clickActionData={{ uri: widget.url }}
			accessibilityLabel={describeWidget(widget)}
			style={{
				width: "match_parent",
				height: "match_parent",
				padding: PADDING,
				borderRadius: CORNER_RADIUS,
				backgroundGradient: {
					from: palette.backdrop,
					to: palette.background,
					orientation: "TL_BR",
				},
			}}
		>
			{isWide && widget.detail ? (
				<WideLayout {...layoutProps} detail={widget.detail} />
			) : (
				<StackedLayout {...layoutProps} />
			)}
		</FlexWidget>
	);
}
