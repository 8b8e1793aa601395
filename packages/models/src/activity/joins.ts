import {
	type DownloadItem,
	type DownloadState,
	downloadStates,
} from "../downloads";
import type { LibraryQueueItem, LibraryQueueState } from "../library";
import type { Stream } from "../streams";

export interface ConnectionItem<Item> {
	connectionId: string;
	item: Item;
}

export interface ConnectionList<Item> {
	connectionId: string;
	items: Item[];
}

/** One download as its client and its library manager report it. At least one of the two is present. */
export interface JoinedDownload {
	id: string;
	/** The client's state where there is one, because a manager's is up to a minute old. */
	state: DownloadState;
	client?: ConnectionItem<DownloadItem>;
	manager?: ConnectionItem<LibraryQueueItem>;
}

const DOWNLOAD_STATES_BY_QUEUE_STATE: Record<LibraryQueueState, DownloadState> =
	{
		queued: "queued",
		delayed: "queued",
		downloading: "downloading",
		paused: "paused",
		importing: "processing",
		stalled: "stalled",
		clientUnavailable: "stalled",
		importBlocked: "completed",
		failed: "failed",
	};

/** The key is the download id in lower case. Of two managers that list one download, the one that knows its title is kept. */
function indexManagerRows(queues: ConnectionList<LibraryQueueItem>[]) {
	const rowsByKey = new Map<string, ConnectionItem<LibraryQueueItem>>();
	for (const { connectionId, items } of queues) {
		for (const item of items) {
			const key =
				item.downloadId?.toLowerCase() ?? `${connectionId}/${item.id}`;
			if (!rowsByKey.get(key)?.item.subject) {
				rowsByKey.set(key, { connectionId, item });
			}
		}
	}
	return rowsByKey;
}

/** A bucket sort, because a comparison sort of 2,000 rows takes most of a frame without a JIT. */
function sortDownloads(downloads: JoinedDownload[]): JoinedDownload[] {
	const stateCount = downloadStates.length;
	const buckets: JoinedDownload[][] = Array.from(
		{ length: 2 * stateCount },
		() => [],
	);
	for (const download of downloads) {
		const bucketIndex =
			downloadStates.indexOf(download.state) +
			(download.manager ? 0 : stateCount);
		buckets[bucketIndex]?.push(download);
	}
	return buckets.flat();
}

/** A full outer join on the download id. Downloads that a manager tracks come first, each group in the order of `downloadStates`. */
export function joinDownloads(
	clientQueues: ConnectionList<DownloadItem>[],
	managerQueues: ConnectionList<LibraryQueueItem>[],
): JoinedDownload[] {
	const unjoinedManagerRows = indexManagerRows(managerQueues);
	const downloads: JoinedDownload[] = [];
	for (const { connectionId, items } of clientQueues) {
		for (const item of items) {
			const key = item.id.toLowerCase();
			downloads.push({
				id: `${connectionId}/${key}`,
				state: item.state,
				client: { connectionId, item },
				manager: unjoinedManagerRows.get(key),
			});
			unjoinedManagerRows.delete(key);
		}
	}
	for (const [id, manager] of unjoinedManagerRows) {
		downloads.push({
			id,
			state: DOWNLOAD_STATES_BY_QUEUE_STATE[manager.item.state],
			manager,
		});
	}
	return sortDownloads(downloads);
}

export function flattenConnectionLists<Item>(
	lists: ConnectionList<Item>[],
): ConnectionItem<Item>[] {
	return lists.flatMap(({ connectionId, items }) =>
		items.map((item) => ({ connectionId, item })),
	);
}

/** Lists each session once, from a service that can stop it where there is one. */
export function mergeStreams(
	lists: ConnectionList<Stream>[],
): ConnectionItem<Stream>[] {
	const streamsById = new Map<string, ConnectionItem<Stream>>();
	for (const stream of flattenConnectionLists(lists)) {
		const previous = streamsById.get(stream.item.id);
		if (!previous || (stream.item.canStop && !previous.item.canStop)) {
			streamsById.set(stream.item.id, stream);
		}
	}
	return [...streamsById.values()];
}
