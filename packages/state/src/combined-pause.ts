// A combined pause is one Pause All across every download client.
import { intersection, union } from "es-toolkit";
import { atom } from "jotai";
import * as v from "valibot";
import type { AppStore } from "./app-store";
import { enabledConnectionsAtom } from "./connections";
import {
	filterPausedItemIds,
	getQueuePauseAtom,
	PAUSE_REPORT_LAG_MS,
} from "./downloads";
import { createConnectionAtoms } from "./persisted-atom";

/** The ids that the combined pause stopped: none on a client with a global pause, and null on a client that it did not change. */
const getCombinedPauseAtom = createConnectionAtoms(
	"combined-pause",
	v.nullable(v.array(v.string())),
	null,
);

export const combinedPauseConnectionsAtom = atom((get) =>
	get(enabledConnectionsAtom).filter(({ id }) => get(getCombinedPauseAtom(id))),
);

export function recordCombinedPause(
	store: AppStore,
	connectionId: string,
	itemIds: string[],
): void {
	const pauseAtom = getCombinedPauseAtom(connectionId);
	store.set(pauseAtom, union(store.get(pauseAtom) ?? [], itemIds));
}

/** Omits the items that the user has resumed or paused individually since. */
export function listCombinedPauseItemIds(
	store: AppStore,
	connectionId: string,
): string[] {
	return intersection(
		store.get(getCombinedPauseAtom(connectionId)) ?? [],
		store.get(getQueuePauseAtom(connectionId)).itemIds,
	);
}

export function clearCombinedPause(
	store: AppStore,
	connectionId: string,
): void {
	const pauseAtom = getCombinedPauseAtom(connectionId);
	const itemIds = store.get(pauseAtom);
	if (itemIds) {
		const resumedIds = new Set(itemIds);
		filterPausedItemIds(
			store,
			connectionId,
			(itemId) => !resumedIds.has(itemId),
		);
		store.set(pauseAtom, null);
	}
}

/** Clears the record of a client that was resumed elsewhere, so a later pause by the user is not undone. */
export function reconcileCombinedPause(
	store: AppStore,
	connectionId: string,
	isQueuePaused: boolean,
): void {
	const { itemIds, pausedAt } = store.get(getQueuePauseAtom(connectionId));
	if (
		!isQueuePaused &&
		itemIds.length === 0 &&
		Date.now() - pausedAt > PAUSE_REPORT_LAG_MS
	) {
		clearCombinedPause(store, connectionId);
	}
}
