import type { DownloadItem } from "@palmrack/models";
import { compact, sumBy, uniq } from "es-toolkit";

export interface PositionedItem {
	item: DownloadItem;
	/** Undefined for a torrent outside the download queue, such as a seed. */
	queuePosition?: number;
}

function comparePositions(
	first: PositionedItem,
	second: PositionedItem,
): number {
	return (
		(first.queuePosition ?? Number.MAX_SAFE_INTEGER) -
			(second.queuePosition ?? Number.MAX_SAFE_INTEGER) ||
		(second.item.addedAt ?? 0) - (first.item.addedAt ?? 0)
	);
}

/** Returns the queued items in order, followed by the others, newest first. */
export function sortByQueuePosition(
	entries: Iterable<PositionedItem>,
): DownloadItem[] {
	return [...entries].sort(comparePositions).map(({ item }) => item);
}

export function sumSpeeds(items: DownloadItem[]) {
	return {
		downloadBytesPerSecond: sumBy(
			items,
			(item) => item.downloadBytesPerSecond ?? 0,
		),
		uploadBytesPerSecond: sumBy(
			items,
			(item) => item.uploadBytesPerSecond ?? 0,
		),
	};
}

/** For clients whose categories exist only as labels on their torrents. */
export function collectCategories(items: DownloadItem[]): string[] {
	return uniq(compact(items.map((item) => item.category))).sort();
}
