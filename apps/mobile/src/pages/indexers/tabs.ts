import type { ServiceTab } from "../../components/services/service-tab";
import { ChartIcon, IndexerIcon, SearchIcon } from "../../primitives/icons";
import { IndexersTab } from "./indexers-tab";
import { SearchTab } from "./search-tab";
import { StatsTab } from "./stats-tab";

export const indexersTabs: ServiceTab[] = [
	{
		id: "indexers",
		labelKey: "indexers.tabs.indexers",
		icon: IndexerIcon,
		capability: "indexers",
		Content: IndexersTab,
	},
	{
		id: "search",
		labelKey: "indexers.tabs.search",
		icon: SearchIcon,
		capability: "indexers",
		Content: SearchTab,
	},
	{
		id: "stats",
		labelKey: "indexers.tabs.stats",
		icon: ChartIcon,
		capability: "indexers",
		Content: StatsTab,
	},
];
