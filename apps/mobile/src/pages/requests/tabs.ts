import type { ServiceTab } from "../../components/services/service-tab";
import { ApproveIcon, ListIcon, RequestIcon } from "../../primitives/icons";
import {
	AllRequestsTab,
	ApprovedRequestsTab,
	NewRequestButton,
	PendingCountBadge,
	PendingRequestsTab,
} from "./request-list";

const commonTabFields = {
	capability: "mediaRequests",
	HeaderActions: NewRequestButton,
} as const;

export const requestsTabs: ServiceTab[] = [
	{
		...commonTabFields,
		id: "pending",
		labelKey: "requests.statuses.pending",
		icon: RequestIcon,
		Content: PendingRequestsTab,
		Badge: PendingCountBadge,
	},
	{
		...commonTabFields,
		id: "approved",
		labelKey: "requests.statuses.approved",
		icon: ApproveIcon,
		Content: ApprovedRequestsTab,
	},
	{
		...commonTabFields,
		id: "all",
		labelKey: "common.all",
		icon: ListIcon,
		Content: AllRequestsTab,
	},
];
