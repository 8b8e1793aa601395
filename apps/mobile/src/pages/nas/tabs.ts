import type { ServiceTab } from "../../components/services/service-tab";
import {
	ContainerIcon,
	DirectoryIcon,
	DiskIcon,
	OverviewIcon,
} from "../../primitives/icons";
import { ComputeTab } from "./compute-tab";
import { DisksTab } from "./disks-tab";
import { OverviewTab } from "./overview-tab";
import { SharesTab } from "./shares-tab";
import { WarningsBadge } from "./warnings-badge";

export const nasTabs: ServiceTab[] = [
	{
		id: "overview",
		labelKey: "nas.tabs.overview",
		icon: OverviewIcon,
		capability: "nas",
		Content: OverviewTab,
		Badge: WarningsBadge,
	},
	{
		id: "disks",
		labelKey: "nas.tabs.disks",
		icon: DiskIcon,
		capability: "nas",
		Content: DisksTab,
	},
	{
		id: "shares",
		labelKey: "nas.tabs.shares",
		icon: DirectoryIcon,
		capability: "nas",
		Content: SharesTab,
	},
	{
		id: "compute",
		labelKey: "nas.tabs.compute",
		icon: ContainerIcon,
		capability: "nas",
		Content: ComputeTab,
	},
];
