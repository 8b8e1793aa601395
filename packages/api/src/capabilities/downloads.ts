import type {
	DownloadFile,
	DownloadHistoryEntry,
	DownloadProtocol,
	DownloadQueue,
	List,
	Page,
} from "@palmrack/models";
import type { FileContent } from "../http/encoding";
import type { ReadOptions } from "../http/service-request";

/** A magnet link or HTTP URL, or a torrent or NZB file. */
export type DownloadSource =
	{ type: "link"; url: string } | { type: "file"; file: FileContent };

export interface DownloadsCapability {
	protocol: DownloadProtocol;
	/** True when `addDownload` accepts a category that `listCategories` does not return. */
	acceptsNewCategory: boolean;
	/** An item that has not changed since the previous call is the same object. */
	getQueue(options?: ReadOptions): Promise<DownloadQueue>;
	listFiles(itemId: string, options?: ReadOptions): Promise<List<DownloadFile>>;
	listCategories(options?: ReadOptions): Promise<string[]>;
	pauseItem(itemId: string): Promise<void>;
	resumeItem(itemId: string): Promise<void>;
	/** Returns the ids of the items that it paused individually, which is none on a client with a global pause. */
	pauseAll(): Promise<string[]>;
	/**
	 * Ends a global pause. A client without one resumes `pausedItemIds`, the
	 * result of `pauseAll`; the default is every item in the "paused" state.
	 */
	resumeAll(pausedItemIds?: string[]): Promise<void>;
	/** `targetIndex` is the item's zero-based index after the move. */
	moveItem?(itemId: string, targetIndex: number): Promise<void>;
	moveItemToTop?(itemId: string): Promise<void>;
	/** 0 is unlimited. */
	setSpeedLimit(kilobytesPerSecond: number): Promise<void>;
	/**
	 * Rejects with the reason "duplicate", "invalidInput" or "fileTooLarge".
	 * Most clients fetch a URL afterwards, so a dead one can still resolve.
	 */
	addDownload(source: DownloadSource, category?: string): Promise<void>;
	/** Keeps the downloaded data. */
	removeItem(itemId: string): Promise<void>;
	removeItemWithData?(itemId: string): Promise<void>;
	/** Newest first. */
	listHistory?(
		cursor?: number,
		options?: ReadOptions,
	): Promise<Page<DownloadHistoryEntry>>;
	retryHistoryEntry?(entryId: string): Promise<void>;
}
