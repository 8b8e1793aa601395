import type {
	DownloadFile,
	DownloadHistoryEntry,
	DownloadQueue,
	List,
} from "@palmrack/models";
import {
	getQueuePauseAtom,
	reconcileCombinedPause,
	reconcileQueuePause,
} from "@palmrack/state";
import type { Resource } from "./resource";
import type { PagedResource } from "./use-paged-resource";

const SPEED_HISTORY_MS = 120_000;

export interface SpeedSample
	extends Pick<
		DownloadQueue,
		"downloadBytesPerSecond" | "uploadBytesPerSecond"
	> {
	sampledAt: number;
}

/** `isPaused` is also true while an item that Pause All stopped is waiting for Resume All. */
export interface SampledQueue extends DownloadQueue {
	/** One per fetch in the last two minutes, oldest first. */
	speedSamples: SpeedSample[];
}

function appendSpeedSample(
	samples: SpeedSample[],
	{ downloadBytesPerSecond, uploadBytesPerSecond }: DownloadQueue,
): SpeedSample[] {
	const sampledAt = Date.now();
	const recentSamples = samples.filter(
		(sample) => sampledAt - sample.sampledAt <= SPEED_HISTORY_MS,
	);
	return [
		...recentSamples,
		{ sampledAt, downloadBytesPerSecond, uploadBytesPerSecond },
	];
}

export function getDownloadQueueResource(
	connectionId: string,
): Resource<SampledQueue> {
	return {
		connectionId,
		key: ["downloads", "queue"],
		refresh: "standard",
		hasSnapshot: true,
		async fetch({ getCapability, runtime: { store }, signal }, previousQueue) {
			const queue = await getCapability("downloads").getQueue({ signal });
			reconcileQueuePause(store, connectionId, queue.items);
			reconcileCombinedPause(store, connectionId, queue.isPaused);
			const pause = store.get(getQueuePauseAtom(connectionId));
			return {
				...queue,
				isPaused: queue.isPaused || pause.itemIds.length > 0,
				speedSamples: appendSpeedSample(
					previousQueue?.speedSamples ?? [],
					queue,
				),
			};
		},
	};
}

/** The same data as `getDownloadQueueResource`, for a screen that shows one client's transfers. */
export function getLiveQueueResource(
	connectionId: string,
): Resource<SampledQueue> {
	return { ...getDownloadQueueResource(connectionId), refresh: "live" };
}

/** A client without a history yields one empty page. */
export function getDownloadHistoryResource(
	connectionId: string,
): PagedResource<DownloadHistoryEntry> {
	return {
		connectionId,
		key: ["downloads", "history"],
		refresh: "standard",
		hasSnapshot: true,
		fetchPage: async ({ getCapability, signal }, cursor) =>
			(await getCapability("downloads").listHistory?.(cursor, { signal })) ?? {
				items: [],
				skippedCount: 0,
			},
	};
}

export function getDownloadFilesResource(
	connectionId: string,
	itemId: string,
): Resource<List<DownloadFile>> {
	return {
		connectionId,
		key: ["downloads", "files", itemId],
		refresh: "standard",
		fetch: ({ getCapability, signal }) =>
			getCapability("downloads").listFiles(itemId, { signal }),
	};
}

export function getDownloadCategoriesResource(
	connectionId: string,
): Resource<string[]> {
	return {
		connectionId,
		key: ["downloads", "categories"],
		refresh: "slow",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }) =>
			getCapability("downloads").listCategories({ signal }),
	};
}
