import type { ServiceTab } from "../../components/services/service-tab";
import { InviteIcon } from "../../primitives/icons";
import { InvitesTab } from "./invites-tab";

export const invitesTabs: ServiceTab[] = [
	{
		id: "invites",
		labelKey: "invites.title",
		icon: InviteIcon,
		capability: "invites",
		Content: InvitesTab,
	},
];
