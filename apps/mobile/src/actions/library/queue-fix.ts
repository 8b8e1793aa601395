import type { LibraryQueueItem } from "@palmrack/models";
import { SearchIcon } from "../../primitives/icons";
import type { Action } from "../action";
import { useOpenManualImportAction } from "./navigation";
import { useBlocklistQueueItemAction } from "./queue";

/** Returns the action that usually resolves a stuck download, or undefined when the release is not at fault. */
export function useQueueFixAction(
	connectionId: string,
	item: LibraryQueueItem,
): Action | undefined {
	const importAction = useOpenManualImportAction(connectionId, item);
	// The blocklist icon resembles Dismiss, which Needs Attention shows beside this action.
	const blocklistAction = {
		...useBlocklistQueueItemAction(connectionId, item),
		icon: SearchIcon,
	};
	return item.state === "stalled" || item.state === "failed"
		? blocklistAction
		: importAction;
}
