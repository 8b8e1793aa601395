import { type DownloadItem, isDownloadStopped } from "@palmrack/models";
import * as v from "valibot";
import type { AppStore } from "./app-store";
import { createConnectionAtoms } from "./persisted-atom";

/** A client can still report an item as running for a few seconds after pausing it. */
export const PAUSE_REPORT_LAG_MS = 10_000;

const queuePauseSchema = v.object({
	itemIds: v.array(v.string()),
	pausedAt: v.number(),
});

/** The items that Pause All stopped on a client without a global pause, which are all that Resume All starts. */
export const getQueuePauseAtom = createConnectionAtoms(
	"queue-pause",
	queuePauseSchema,
	{ itemIds: [], pausedAt: 0 },
);

/** Keeps only the recorded ids that satisfy `predicate`. */
export function filterPausedItemIds(
	store: AppStore,
	connectionId: string,
	predicate: (itemId: string) => boolean,
): void {
	const pauseAtom = getQueuePauseAtom(connectionId);
	const pause = store.get(pauseAtom);
	const itemIds = pause.itemIds.filter(predicate);
	if (itemIds.length < pause.itemIds.length) {
		store.set(pauseAtom, { ...pause, itemIds });
	}
}

/** Drops the recorded ids that `items` shows as resumed or removed, so a later pause by the user is not undone. */
export function reconcileQueuePause(
	store: AppStore,
	connectionId: string,
	items: DownloadItem[],
): void {
	const { itemIds, pausedAt } = store.get(getQueuePauseAtom(connectionId));
	if (itemIds.length > 0 && Date.now() - pausedAt > PAUSE_REPORT_LAG_MS) {
		const stoppedIds = new Set(
			items.filter(isDownloadStopped).map((item) => item.id),
		);
		filterPausedItemIds(store, connectionId, (itemId) =>
			stoppedIds.has(itemId),
		);
	}
}
