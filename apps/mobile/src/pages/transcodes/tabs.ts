import type { ServiceTab } from "../../components/services/service-tab";
import { ChartIcon, CpuIcon, QueueIcon } from "../../primitives/icons";
import { FilesTab } from "./files-tab";
import { NodesTab, PauseAllButton } from "./nodes-tab";
import { StatisticsTab } from "./statistics-tab";

export const transcodesTabs: ServiceTab[] = [
	{
		id: "nodes",
		labelKey: "transcodes.tabs.nodes",
		icon: CpuIcon,
		capability: "transcodes",
		Content: NodesTab,
		HeaderActions: PauseAllButton,
	},
	{
		id: "queue",
		labelKey: "transcodes.tabs.queue",
		icon: QueueIcon,
		capability: "transcodes",
		Content: FilesTab,
	},
	{
		id: "statistics",
		labelKey: "transcodes.tabs.statistics",
		icon: ChartIcon,
		capability: "transcodes",
		Content: StatisticsTab,
	},
];
