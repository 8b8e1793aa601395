import type { KillSignal, RemoteProcess } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { CloseIcon, ForceKillIcon } from "../../primitives/icons";
import { getProcessesResource } from "../../queries/ssh/resources";
import type { Action } from "../action";
import { useServiceAction } from "../use-service-action";

export function useKillProcessAction(
	connectionId: string,
	target: RemoteProcess,
	signal: KillSignal,
): Action {
	const { t } = useTranslation();
	const { name, pid } = target;
	return useServiceAction({
		connectionId,
		key: ["killProcess", target.id],
		label: t(`ssh.processes.${signal}.label`),
		icon: signal === "KILL" ? ForceKillIcon : CloseIcon,
		isDestructive: true,
		getConfirmation: () => ({
			title: t(`ssh.processes.${signal}.title`, { name }),
			message: t(`ssh.processes.${signal}.message`, { pid }),
			verb: t(`ssh.processes.${signal}.verb`, { name }),
		}),
		mutate: ({ getSshClient }) =>
			getSshClient().processes.killProcess(target, signal),
		invalidates: [getProcessesResource(connectionId)],
	});
}
