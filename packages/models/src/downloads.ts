import type { List } from "./list";
import type { DownloadProtocol } from "./releases";

/** In KB/s of 1024 bytes, as every speed limit is. */
export const MAX_SPEED_LIMIT_KILOBYTES = 1_000_000;
export const MAX_DOWNLOAD_FILE_BYTES = 64 * 1024 * 1024;

/** "processing" covers checking, moving, repair and unpacking. "completed" is a finished torrent that is stopped. */
export const downloadStates = [
	"downloading",
	"queued",
	"stalled",
	"processing",
	"seeding",
	"paused",
	"completed",
	"failed",
] as const;
export type DownloadState = (typeof downloadStates)[number];

export interface DownloadItem {
	/** Equals the `downloadId` that a library manager reports, ignoring case. */
	id: string;
	title: string;
	state: DownloadState;
	progress: number;
	/** Undefined until the client has fetched the metadata. */
	sizeBytes?: number;
	downloadBytesPerSecond?: number;
	uploadBytesPerSecond?: number;
	etaSeconds?: number;
	category?: string;
	addedAt?: number;
	ratio?: number;
	peerCount?: number;
	outputDirectory?: string;
	errorMessage?: string;
}

/** `items` is in queue order. */
export interface DownloadQueue extends List<DownloadItem> {
	/** True under a global pause. A client without one is paused when an item is paused and none runs. */
	isPaused: boolean;
	downloadBytesPerSecond: number;
	/** Undefined for usenet. */
	uploadBytesPerSecond?: number;
	/** 0 is unlimited. */
	speedLimitKilobytes: number;
	freeSpaceBytes?: number;
}

export interface DownloadFile {
	id: string;
	name: string;
	sizeBytes: number;
	progress: number;
}

export interface DownloadHistoryEntry {
	/** The id that the job had in the queue. */
	id: string;
	title: string;
	state: "processing" | "completed" | "failed" | "removed";
	sizeBytes?: number;
	category?: string;
	finishedAt?: number;
	errorMessage?: string;
	/** For a client that reports a code instead of `errorMessage`. */
	failureCause?:
		| "missingArticles"
		| "repair"
		| "unpack"
		| "password"
		| "diskSpace"
		| "move"
		| "fetch"
		| "invalidFile"
		| "duplicate";
	canRetry: boolean;
}

/** True when the item transfers nothing until it is resumed. */
export function isDownloadStopped({ state }: DownloadItem): boolean {
	return state === "paused" || state === "completed" || state === "failed";
}

/** True for a magnet link with a version 1 or version 2 info hash. */
export function isMagnetLink(link: string): boolean {
	return /^magnet:\?(.*&)?xt(\.\d+)?=urn(:|%3A)(btih(:|%3A)([\da-f]{40}|[a-z2-7]{32})|btmh(:|%3A)[\da-f]{68})(&.*)?$/i.test(
		link,
	);
}

/** True for an HTTP URL, and for a magnet link when `protocol` is "torrent". */
export function isDownloadLink(
	link: string,
	protocol: DownloadProtocol,
): boolean {
	return (
		/^https?:\/\/[^\s/]\S*$/i.test(link) ||
		(protocol === "torrent" && isMagnetLink(link))
	);
}

export function isValidSpeedLimit(kilobytesPerSecond: number): boolean {
	return (
		Number.isInteger(kilobytesPerSecond) &&
		kilobytesPerSecond >= 0 &&
		kilobytesPerSecond <= MAX_SPEED_LIMIT_KILOBYTES
	);
}
