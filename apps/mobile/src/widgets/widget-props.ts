/** Each name is also a Swift type and a Java class, which `config/widgets.mts` generates. */
export const widgetNames = [
	"DownloadQueue",
	"UpcomingReleases",
	"ServerStats",
	"StatsOverview",
	"CollectionBreakdown",
	"CollectionGrowth",
] as const;

export type WidgetName = (typeof widgetNames)[number];

export interface WidgetRow {
	id: string;
	title: string;
	value: string;
	subtitle?: string;
	/** From 0 to 1. */
	progress?: number;
}

export interface WidgetDatum {
	label: string;
	/** From 0 to 1: of a full gauge, of the highest bar or of the whole donut. */
	fraction: number;
	value: string;
}

export interface WidgetLine {
	/** Heights from 0 to 1, at equal time intervals. */
	fractions: number[];
	startLabel: string;
	endLabel: string;
}

export type WidgetDetail =
	| { type: "rows"; rows: WidgetRow[] }
	| { type: "gauges" | "bars" | "donut"; data: WidgetDatum[] }
	| ({ type: "line" } & WidgetLine);

/** All text is formatted already, because the iOS widget process has neither translations nor formatters. */
export interface WidgetContent {
	headline: string;
	caption: string;
	detail?: WidgetDetail;
}

export type HexColor = `#${string}`;

export interface WidgetPalette {
	background: HexColor;
	/** The start of the gradient that ends in `background`. */
	backdrop: HexColor;
	text: HexColor;
	secondary: HexColor;
	track: HexColor;
	accent: HexColor;
	accentFill: HexColor;
	series: HexColor[];
}

export interface WidgetProps extends WidgetContent {
	title: string;
	url: string;
	palettes: Record<"light" | "dark", WidgetPalette>;
	/** Undefined while `headline` and `caption` are a message instead of data. */
	footer?: { source: string; updateTime: string };
}

export interface WidgetTimeline {
	current: WidgetProps;
	/** The grey version of `current`. Undefined when `current` is stale or has no data. */
	next?: { startAt: number; props: WidgetProps };
}

export interface ContentOptions {
	now: number;
	/** True while the app lock is on. */
	hidesTitles: boolean;
}

/** The number of rows that the largest widget shows. */
export const MAX_ROW_COUNT = 6;
