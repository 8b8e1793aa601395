import type { ServiceTab } from "../../components/services/service-tab";
import { DownloadIcon, HistoryIcon } from "../../primitives/icons";
import { AddDownloadButton } from "./add-download-button";
import { HistoryTab } from "./history-tab";
import { QueueTab } from "./queue-tab";

export const downloadsTabs: ServiceTab[] = [
	{
		id: "queue",
		labelKey: "downloads.queue",
		icon: DownloadIcon,
		capability: "downloads",
		Content: QueueTab,
		HeaderActions: AddDownloadButton,
	},
	{
		id: "history",
		labelKey: "downloads.history",
		icon: HistoryIcon,
		capability: "downloads",
		isSupported: ({ downloads }) => downloads?.listHistory !== undefined,
		Content: HistoryTab,
	},
];
