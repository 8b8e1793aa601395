import type { TranscodeNode, TranscodeWorker } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { PauseIcon, PlayIcon, StopIcon } from "../primitives/icons";
import { createOptimisticUpdate } from "../queries/optimistic-updates";
import { getNodesResource } from "../queries/transcodes";
import type { Action } from "./action";
import { useServiceAction } from "./use-service-action";

/** Pauses a running node, or resumes a paused one. */
export function useToggleNodePauseAction(
	connectionId: string,
	{ id, name, isPaused }: TranscodeNode,
): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["pauseNode", id],
		label: t(isPaused ? "transcodes.resume" : "transcodes.pause", { name }),
		icon: isPaused ? PlayIcon : PauseIcon,
		getOptimisticUpdates: () => [
			createOptimisticUpdate(getNodesResource(connectionId), (nodes) => ({
				...nodes,
				items: nodes.items.map((node) =>
					node.id === id ? { ...node, isPaused: !isPaused } : node,
				),
			})),
		],
		mutate: ({ getCapability }) =>
			isPaused
				? getCapability("transcodes").resumeNode(id)
				: getCapability("transcodes").pauseNode(id),
	});
}

export function useToggleAllNodesPauseAction(
	connectionId: string,
	areAllPaused: boolean,
): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["pauseAllNodes"],
		label: t(areAllPaused ? "transcodes.resumeAll" : "transcodes.pauseAll"),
		icon: areAllPaused ? PlayIcon : PauseIcon,
		getOptimisticUpdates: () => [
			createOptimisticUpdate(getNodesResource(connectionId), (nodes) => ({
				...nodes,
				areAllPaused: !areAllPaused,
			})),
		],
		mutate: ({ getCapability }) =>
			getCapability("transcodes").setAllNodesPaused(!areAllPaused),
	});
}

export function useCancelJobAction(
	connectionId: string,
	nodeId: string,
	worker: TranscodeWorker,
): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["cancelJob", nodeId, worker.id],
		label: t("transcodes.worker.cancel"),
		icon: StopIcon,
		isDestructive: true,
		isDisabled: worker.fileName === undefined,
		getConfirmation: () => ({
			title: t("transcodes.worker.cancelTitle", { name: worker.fileName }),
			message: t("transcodes.worker.cancelMessage"),
			verb: t("transcodes.worker.cancelVerb"),
		}),
		mutate: ({ getCapability }) =>
			getCapability("transcodes").cancelJob(nodeId, worker.id),
		invalidates: [
			getNodesResource(connectionId),
			{ connectionId, key: ["transcodes", "files"] },
		],
	});
}
