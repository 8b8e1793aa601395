import type { AppStore } from "@palmrack/state";
import { atom } from "jotai";
import pLimit from "p-limit";

const syncQueueAtom = atom(() => pLimit(1));
const taskCountAtom = atom(0);

export const isSyncingAlertsAtom = atom((get) => get(taskCountAtom) > 0);

/** Serializes changes to the relay and the webhooks, so that two never create the same subscription. */
export function enqueueSyncTask<Result>(
	store: AppStore,
	task: () => Promise<Result>,
): Promise<Result> {
	const enqueueTask = store.get(syncQueueAtom);
	store.set(taskCountAtom, (count) => count + 1);
	return enqueueTask(task).finally(() =>
		store.set(taskCountAtom, (count) => count - 1),
	);
}
