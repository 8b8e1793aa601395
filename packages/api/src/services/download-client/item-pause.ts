// For clients without a global pause, whose own "resume all" also starts the items that the user paused.
import { type DownloadItem, isDownloadStopped } from "@palmrack/models";
import type { DownloadsCapability } from "../../capabilities";

export type PauseControls = Pick<
	DownloadsCapability,
	"pauseItem" | "resumeItem" | "pauseAll" | "resumeAll"
>;

interface ItemPauseOptions {
	listItems(): Promise<DownloadItem[]>;
	/** Never called with an empty `itemIds`. */
	setPaused(itemIds: string[], isPaused: boolean): Promise<void>;
}

export function areAllItemsPaused(items: DownloadItem[]): boolean {
	return (
		items.every(isDownloadStopped) &&
		items.some((item) => item.state === "paused")
	);
}

export function createItemPauseControls({
	listItems,
	setPaused,
}: ItemPauseOptions): PauseControls {
	async function findItemIds(
		predicate: (item: DownloadItem) => boolean,
	): Promise<string[]> {
		return (await listItems()).filter(predicate).map((item) => item.id);
	}

	return {
		pauseItem: (itemId) => setPaused([itemId], true),
		resumeItem: (itemId) => setPaused([itemId], false),
		async pauseAll() {
			const itemIds = await findItemIds((item) => !isDownloadStopped(item));
			if (itemIds.length > 0) {
				await setPaused(itemIds, true);
			}
			return itemIds;
		},
		async resumeAll(pausedItemIds) {
			const pausedIdSet = pausedItemIds && new Set(pausedItemIds);
			// The lookup also drops the ids of items that have since been removed.
			const itemIds = await findItemIds(
				(item) => pausedIdSet?.has(item.id) ?? item.state === "paused",
			);
			if (itemIds.length > 0) {
				await setPaused(itemIds, false);
			}
		},
	};
}
