import type { ServiceTab } from "../../components/services/service-tab";
import {
	ChartIcon,
	CollectionIcon,
	CpuIcon,
	HistoryIcon,
	StreamIcon,
} from "../../primitives/icons";
import { CollectionTab } from "./collection-tab";
import { HistoryTab } from "./history-tab";
import { ResourcesTab } from "./resources-tab";
import { StatsTab } from "./stats-tab";
import { StreamsTab } from "./streams-tab";

export const mediaTabs: ServiceTab[] = [
	{
		id: "streams",
		labelKey: "media.tabs.streams",
		icon: StreamIcon,
		capability: "streams",
		Content: StreamsTab,
	},
	{
		id: "history",
		labelKey: "media.tabs.history",
		icon: HistoryIcon,
		capability: "playbackStats",
		Content: HistoryTab,
	},
	{
		id: "stats",
		labelKey: "media.tabs.stats",
		icon: ChartIcon,
		capability: "playbackStats",
		Content: StatsTab,
	},
	{
		id: "collection",
		labelKey: "media.tabs.collection",
		icon: CollectionIcon,
		capability: "collection",
		Content: CollectionTab,
	},
	{
		id: "resources",
		labelKey: "media.tabs.resources",
		icon: CpuIcon,
		capability: "resourceMetrics",
		Content: ResourcesTab,
	},
];
