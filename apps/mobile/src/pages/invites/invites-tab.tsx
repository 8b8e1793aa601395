import type { Invite } from "@palmrack/models";
import { formatCount } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import type { Action } from "../../actions/action";
import { ActionButton } from "../../components/action-button";
import { FigureRow } from "../../components/facts";
import { ResourceList } from "../../components/resource/resource-list";
import type { ConnectionProps } from "../../components/services/service-tab";
import { useIsOffline } from "../../hooks/use-connections";
import { useSheet } from "../../hooks/use-sheet";
import { Card } from "../../primitives/card";
import { AddIcon, InviteIcon } from "../../primitives/icons";
import { getInvitesResource } from "../../queries/invites";
import { useResource } from "../../queries/use-resource";
import { CreateInviteSheet } from "./create-invite-sheet";
import { InviteRow } from "./invite-row";

const STATUSES = ["active", "used", "expired"] as const;

function InviteSummary({
	invites,
	newInviteAction,
}: {
	invites: Invite[];
	newInviteAction: Action;
}) {
	const { t } = useTranslation();
	const figures = STATUSES.map((status) => ({
		label: t(`invites.statuses.${status}`),
		value: formatCount(
			invites.filter((invite) => invite.status === status).length,
		),
	}));
	return (
		<Card>
			<FigureRow figures={figures} />
			<ActionButton action={newInviteAction} variant="primary" />
		</Card>
	);
}

export function InvitesTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const state = useResource(getInvitesResource(connection.id));
	const invites = state.data?.items ?? [];
	const newInviteAction: Action = {
		label: t("invites.new"),
		icon: AddIcon,
		isDisabled: useIsOffline(connection.id),
		run: () => openSheet(<CreateInviteSheet connection={connection} />),
	};
	return (
		<ResourceList
			state={state}
			items={invites}
			shape="square"
			header={
				invites.length > 0 && (
					<InviteSummary invites={invites} newInviteAction={newInviteAction} />
				)
			}
			renderItem={(invite) => (
				<InviteRow connection={connection} invite={invite} />
			)}
			empty={{
				icon: InviteIcon,
				title: t("invites.emptyTitle"),
				message: t("invites.emptyMessage"),
				action: newInviteAction,
			}}
		/>
	);
}
