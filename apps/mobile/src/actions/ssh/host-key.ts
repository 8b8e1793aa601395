import type { Connection } from "@palmrack/models";
import { getHostKeyAtom, trustHostKeyAtom } from "@palmrack/state";
import { useTranslation } from "react-i18next";
import { RefreshIcon, ShieldIcon, UntrustedIcon } from "../../primitives/icons";
import { repeatProbe } from "../../queries/connection-monitor";
import type { Action } from "../action";
import { useLocalAction } from "../use-local-action";

export function useTrustHostKeyAction(
	connectionId: string,
	fingerprint: string,
): Action {
	const { t } = useTranslation();
	return useLocalAction({
		label: t("ssh.hostKey.trust"),
		icon: ShieldIcon,
		perform(runtime) {
			runtime.store.set(trustHostKeyAtom, connectionId, fingerprint);
			return repeatProbe(runtime, connectionId);
		},
	});
}

export function useRecheckHostKeyAction(connectionId: string): Action {
	const { t } = useTranslation();
	return useLocalAction({
		label: t("ssh.hostKey.recheck"),
		icon: RefreshIcon,
		perform: (runtime) => repeatProbe(runtime, connectionId),
	});
}

export function useForgetHostKeyAction({ id, name }: Connection): Action {
	const { t } = useTranslation();
	return useLocalAction({
		label: t("ssh.hostKey.forget"),
		icon: UntrustedIcon,
		isDestructive: true,
		confirmation: {
			title: t("ssh.hostKey.forgetTitle", { name }),
			message: t("ssh.hostKey.forgetMessage"),
			verb: t("ssh.hostKey.forget"),
		},
		perform(runtime) {
			runtime.store.set(getHostKeyAtom(id), null);
			runtime.clients.removeClient(id);
			return repeatProbe(runtime, id);
		},
	});
}
