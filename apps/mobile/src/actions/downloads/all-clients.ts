import type { Connection } from "@palmrack/models";
import {
	clearCombinedPause,
	combinedPauseConnectionsAtom,
	listCombinedPauseItemIds,
	recordCombinedPause,
} from "@palmrack/state";
import { compact } from "es-toolkit";
import { t } from "i18next";
import { useAtomValue } from "jotai";
import { useConnectionsWith } from "../../hooks/use-connections";
import { PauseIcon, PlayIcon } from "../../primitives/icons";
import { showErrorToast } from "../../primitives/toast";
import { getDownloadQueueResource } from "../../queries/downloads";
import { invalidateResource } from "../../queries/resource";
import type { AppRuntime } from "../../runtime/app-runtime";
import {
	createServiceAccess,
	type ServiceAccess,
} from "../../runtime/service-access";
import type { Action } from "../action";
import { useLocalAction } from "../use-local-action";
import { pauseQueue } from "./queue-actions";

async function pauseClient(
	access: ServiceAccess,
	connectionId: string,
): Promise<void> {
	// The cached queue can predate a pause made elsewhere, which Resume must not end.
	const { isPaused: wasPaused } = await access
		.getCapability("downloads")
		.getQueue();
	const itemIds = await pauseQueue(access, connectionId);
	if (!wasPaused) {
		recordCombinedPause(access.runtime.store, connectionId, itemIds);
	}
}

async function resumeClient(
	{ getCapability, runtime: { store } }: ServiceAccess,
	connectionId: string,
): Promise<void> {
	await getCapability("downloads").resumeAll(
		listCombinedPauseItemIds(store, connectionId),
	);
	clearCombinedPause(store, connectionId);
}

const clientCommands = { pause: pauseClient, resume: resumeClient };

/** Sends the command to all `connections` concurrently, and names those that failed in one toast. */
async function broadcastCommand(
	runtime: AppRuntime,
	connections: Connection[],
	command: keyof typeof clientCommands,
): Promise<void> {
	const results = await Promise.all(
		connections.map(async ({ id, name }) => {
			try {
				await clientCommands[command](createServiceAccess(runtime, id), id);
				return undefined;
			} catch (error) {
				runtime.reportError(error, id);
				return name;
			} finally {
				void invalidateResource(runtime, getDownloadQueueResource(id));
			}
		}),
	);
	const failedNames = compact(results);
	if (failedNames.length > 0) {
		showErrorToast(
			t(`activity.commandFailed.${command}`, { names: failedNames.join(", ") }),
		);
	}
}

export function usePauseAllClientsAction(): Action {
	const connections = useConnectionsWith("downloads");
	return useLocalAction({
		label: t("downloads.pauseAll"),
		icon: PauseIcon,
		perform: (runtime) => broadcastCommand(runtime, connections, "pause"),
	});
}

/** Restores only what `usePauseAllClientsAction` paused. Undefined when that is nothing. */
export function useResumeAllClientsAction(): Action | undefined {
	const connections = useAtomValue(combinedPauseConnectionsAtom);
	const action = useLocalAction({
		label: t("downloads.resume"),
		icon: PlayIcon,
		perform: (runtime) => broadcastCommand(runtime, connections, "resume"),
	});
	return connections.length > 0 ? action : undefined;
}
