import type { Invite } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import {
	useCopyInviteCodeAction,
	useCopyInviteLinkAction,
	useDeleteInviteAction,
	useShareInviteAction,
} from "../../actions/invites";
import { IconTile } from "../../components/icon-tile";
import { ROW_ARTWORK_WIDTH, Row } from "../../components/row";
import { ContextMenu } from "../../components/sheet/context-menu";
import { useSheet } from "../../hooks/use-sheet";
import { StatusBadge } from "../../primitives/badge";
import { ClockIcon, QrCodeIcon, UserIcon } from "../../primitives/icons";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { getInviteLink } from "./invite-link";
import { describeInviteAccess, describeInviteLimits } from "./invite-text";
import { type InviteProps, ShareInviteSheet } from "./share-invite-sheet";

const STATUS_APPEARANCES = {
	active: { icon: QrCodeIcon, tone: "accent" },
	used: { icon: UserIcon, tone: "secondary" },
	expired: { icon: ClockIcon, tone: "warning" },
} as const;

function getInviteRowProps(invite: Invite) {
	return {
		title: invite.code,
		subtitle: describeInviteLimits(invite),
		leading: (
			<IconTile
				{...STATUS_APPEARANCES[invite.status]}
				size={ROW_ARTWORK_WIDTH}
			/>
		),
	};
}

function InviteMenu({ connection, invite }: InviteProps) {
	const link = getInviteLink(connection, invite);
	const linkActions = [
		useShareInviteAction(link.url),
		useCopyInviteLinkAction(link.url),
	];
	const copyCodeAction = useCopyInviteCodeAction(invite);
	const deleteAction = useDeleteInviteAction(connection.id, invite);
	// A private link is offered only in `ShareInviteSheet`, beside its warning.
	const hasUsableLink = invite.status === "active" && !link.isPrivate;
	return (
		<ContextMenu
			{...getInviteRowProps(invite)}
			groups={[
				[...(hasUsableLink ? linkActions : []), copyCodeAction],
				[deleteAction],
			]}
		/>
	);
}

export function InviteRow({ connection, invite }: InviteProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { status } = invite;
	const openShareSheet = () =>
		openSheet(<ShareInviteSheet connection={connection} invite={invite} />);
	return (
		<Row
			{...getInviteRowProps(invite)}
			onPress={status === "active" ? openShareSheet : undefined}
			onOpenMenu={() =>
				openSheet(<InviteMenu connection={connection} invite={invite} />)
			}
		>
			<HStack>
				<StatusBadge
					label={t(`invites.statuses.${status}`)}
					tone={STATUS_APPEARANCES[status].tone}
				/>
				<VStack isFlexible>
					<Text variant="caption" tone="secondary">
						{describeInviteAccess(invite)}
					</Text>
				</VStack>
			</HStack>
		</Row>
	);
}
