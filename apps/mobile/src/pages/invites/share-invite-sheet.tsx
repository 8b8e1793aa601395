import type { Invite } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";
import { renderSVG } from "uqr";
import {
	useCopyInviteLinkAction,
	useShareInviteAction,
} from "../../actions/invites";
import { useEditConnectionAction } from "../../actions/navigation";
import { ActionButton, ActionIconButton } from "../../components/action-button";
import { Notice } from "../../components/notice";
import type { ConnectionProps } from "../../components/services/service-tab";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { getInviteLink } from "./invite-link";
import { describeInviteLimits } from "./invite-text";

const QR_CODE_SIZE = 224;
/** The margin that the QR specification requires, in modules. */
const QUIET_ZONE_WIDTH = 4;

export interface InviteProps extends ConnectionProps {
	invite: Invite;
}

/** Black on white in both themes, because some scanners cannot read an inverted code. */
function QrCode({ url }: { url: string }) {
	const { t } = useTranslation();
	return (
		<View
			accessible
			role="img"
			aria-label={t("invites.qrCode")}
			style={styles.qrCode}
		>
			<SvgXml
				xml={renderSVG(url, { ecc: "M", border: QUIET_ZONE_WIDTH })}
				width={QR_CODE_SIZE}
				height={QR_CODE_SIZE}
			/>
		</View>
	);
}

export function ShareInviteSheet({ connection, invite }: InviteProps) {
	const { t } = useTranslation();
	const { url, isPrivate } = getInviteLink(connection, invite);
	const shareAction = useShareInviteAction(url);
	const copyLinkAction = useCopyInviteLinkAction(url);
	const editConnectionAction = useEditConnectionAction(connection.id);
	return (
		<VStack gap={2}>
			<VStack gap={0.5}>
				<Text variant="detailTitle" role="heading" isCentered>
					{invite.code}
				</Text>
				<Text tone="secondary" isCentered>
					{describeInviteLimits(invite)}
				</Text>
			</VStack>
			<QrCode url={url} />
			<Text tone="secondary" isCentered selectable>
				{url}
			</Text>
			{isPrivate && (
				<Notice
					tone="warning"
					title={t("invites.privateTitle")}
					message={t("invites.privateMessage")}
					trailing={<ActionIconButton action={editConnectionAction} />}
				/>
			)}
			<HStack isWrapping>
				<ActionButton action={shareAction} variant="primary" isFlexible />
				<ActionButton action={copyLinkAction} isFlexible />
			</HStack>
		</VStack>
	);
}

const styles = StyleSheet.create((theme) => ({
	qrCode: {
		alignSelf: "center",
		overflow: "hidden",
		borderRadius: theme.radius.card,
	},
}));
