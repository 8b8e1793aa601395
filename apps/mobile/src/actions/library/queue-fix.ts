import type { LibraryQueueItem } from "@palmrack/models";
import type { Action } from "../action";
import { useOpenManualImportAction } from "./navigation";
import { useBlocklistQueueItemAction } from "./queue";

/** Returns the action that usually resolves a stuck download, or undefined when the release is not at fault. */
export function useQueueFixAction(
	connectionId: string,
	item: LibraryQueueItem,
): Action | undefined {
	const importAction = useOpenManualImportAction(connectionId, item);
	const blocklistAction = useBlocklistQueueItemAction(connectionId, item);
	return item.state === "stalled" || item.state === "failed"
		? blocklistAction
		: importAction;
}
