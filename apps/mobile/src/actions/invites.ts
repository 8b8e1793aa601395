import type { Invite, NewInvite } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import {
	AddIcon,
	CopyIcon,
	DeleteIcon,
	LinkIcon,
	ShareIcon,
} from "../primitives/icons";
import {
	getInviteOptionsResource,
	getInvitesResource,
} from "../queries/invites";
import { createOptimisticUpdate } from "../queries/optimistic-updates";
import type { Action } from "./action";
import { useCopyAction } from "./use-copy-action";
import { useLocalAction } from "./use-local-action";
import { useServiceAction } from "./use-service-action";

export function useCopyInviteLinkAction(url: string): Action {
	const { t } = useTranslation();
	return useCopyAction(url, { label: t("invites.copyLink"), icon: LinkIcon });
}

export function useCopyInviteCodeAction({ code }: Invite): Action {
	const { t } = useTranslation();
	return useCopyAction(code, { label: t("invites.copyCode"), icon: CopyIcon });
}

export function useShareInviteAction(url: string): Action {
	const { t } = useTranslation();
	return useLocalAction({
		label: t("common.share"),
		icon: ShareIcon,
		perform: ({ dependencies }) => dependencies.shareSheet.shareUrl(url),
	});
}

export function useCreateInviteAction(
	connectionId: string,
	onCreated: (invite: Invite) => void,
): Action<NewInvite> {
	const { t } = useTranslation();
	return useServiceAction<NewInvite, Invite>({
		connectionId,
		key: ["createInvite"],
		label: t("invites.create"),
		icon: AddIcon,
		mutate: ({ getCapability }, invite) =>
			getCapability("invites").createInvite(invite),
		invalidates: [
			getInvitesResource(connectionId),
			getInviteOptionsResource(connectionId),
		],
		onSuccess: onCreated,
	});
}

export function useDeleteInviteAction(
	connectionId: string,
	{ id, code }: Invite,
): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["deleteInvite", id],
		label: t("common.delete"),
		icon: DeleteIcon,
		isDestructive: true,
		getConfirmation: () => ({
			title: t("invites.deleteQuestion", { code }),
			message: t("invites.deleteMessage"),
			verb: t("invites.deleteVerb"),
		}),
		getOptimisticUpdates: () => [
			createOptimisticUpdate(getInvitesResource(connectionId), (list) => ({
				...list,
				items: list.items.filter((invite) => invite.id !== id),
			})),
		],
		mutate: ({ getCapability }) => getCapability("invites").deleteInvite(id),
	});
}
