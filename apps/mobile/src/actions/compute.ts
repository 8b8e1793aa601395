import type { ComputeItem } from "@palmrack/models";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { PlayIcon, RestartIcon, StopIcon } from "../primitives/icons";
import { type ComputeSource, getComputeResource } from "../queries/compute";
import type { Confirmation } from "../runtime/overlays";
import type { Action } from "./action";
import { useServiceAction } from "./use-service-action";

/** The commands of one item share a key, so they never overlap. */
function getCommandOptions(source: ComputeSource, item: ComputeItem) {
	return {
		connectionId: source.connectionId,
		key: ["compute", item.id],
		invalidates: [getComputeResource(source)],
	};
}

function getConfirmationOptions(
	t: TFunction,
	command: "stop" | "restart",
	{ name, type }: ComputeItem,
) {
	const label = t(`compute.${command}.label`);
	return {
		label,
		getConfirmation: (): Confirmation => ({
			title: t(`compute.${command}.title`, { name }),
			message: t(`compute.${command}.${type}`),
			verb: t("compute.actionOnItem", { action: label, name }),
		}),
	};
}

export function useStartComputeAction(
	source: ComputeSource,
	item: ComputeItem,
): Action {
	const { t } = useTranslation();
	return useServiceAction({
		...getCommandOptions(source, item),
		label: t(item.state === "paused" ? "compute.resume" : "compute.start"),
		icon: PlayIcon,
		mutate: (access) => source.getOperations(access).startItem(item),
	});
}

export function useStopComputeAction(
	source: ComputeSource,
	item: ComputeItem,
): Action {
	const { t } = useTranslation();
	return useServiceAction({
		...getCommandOptions(source, item),
		...getConfirmationOptions(t, "stop", item),
		icon: StopIcon,
		isDestructive: true,
		mutate: (access) => source.getOperations(access).stopItem(item),
	});
}

export function useRestartComputeAction(
	source: ComputeSource,
	item: ComputeItem,
): Action {
	const { t } = useTranslation();
	return useServiceAction({
		...getCommandOptions(source, item),
		...getConfirmationOptions(t, "restart", item),
		icon: RestartIcon,
		mutate: (access) => source.getOperations(access).restartItem(item),
		successMessage: t("compute.restart.done", { name: item.name }),
	});
}
