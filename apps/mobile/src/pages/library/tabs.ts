import type { ServiceTab } from "../../components/services/service-tab";
import {
	CalendarIcon,
	LibraryIcon,
	ManualSearchIcon,
	MoreIcon,
	QueueIcon,
} from "../../primitives/icons";
import { AddMediaButton, LibraryTab } from "./list/library-tab";
import { MissingTab } from "./missing-tab";
import { MoreTab } from "./more-tab";
import { QueueBadge, QueueTab } from "./queue-tab";
import { UpcomingTab } from "./upcoming-tab";

export const libraryTabs: ServiceTab[] = [
	{
		id: "library",
		labelKey: "library.tabs.library",
		icon: LibraryIcon,
		capability: "library",
		Content: LibraryTab,
		HeaderActions: AddMediaButton,
	},
	{
		id: "upcoming",
		labelKey: "library.tabs.upcoming",
		icon: CalendarIcon,
		capability: "library",
		Content: UpcomingTab,
	},
	{
		id: "queue",
		labelKey: "library.tabs.queue",
		icon: QueueIcon,
		capability: "library",
		Content: QueueTab,
		Badge: QueueBadge,
	},
	{
		id: "releases",
		labelKey: "library.tabs.releases",
		icon: ManualSearchIcon,
		capability: "library",
		Content: MissingTab,
	},
	{
		id: "more",
		labelKey: "common.more",
		icon: MoreIcon,
		capability: "library",
		Content: MoreTab,
	},
];
