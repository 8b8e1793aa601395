import type { DownloadProtocol } from "../releases";
import type { ReleaseTime } from "./calendar";
import type { LibrarySubject } from "./items";

export type LibraryQueueState =
	| "queued"
	| "delayed"
	| "downloading"
	| "paused"
	| "importing"
	| "stalled"
	| "clientUnavailable"
	| "importBlocked"
	| "failed";

/** One download that a manager tracks. A season pack is one item. */
export interface LibraryQueueItem {
	id: string;
	/** The download client's id, with a torrent hash in lower case. Absent while a release is delayed. */
	downloadId?: string;
	releaseTitle: string;
	/** Absent when the manager could not match the download to a title. */
	subject?: LibrarySubject;
	/** Greater than 1 for a download of several episodes. */
	entryCount: number;
	state: LibraryQueueState;
	/** The manager's reasons for a download that is stuck. */
	messages: string[];
	progress: number;
	sizeBytes?: number;
	etaSeconds?: number;
	quality?: string;
	protocol: DownloadProtocol;
	downloadClient?: string;
	addedAt?: number;
}

const STUCK_STATES: LibraryQueueState[] = [
	"stalled",
	"clientUnavailable",
	"importBlocked",
	"failed",
];

/** True when the download is unlikely to finish without the owner. */
export function isQueueItemStuck({ state }: LibraryQueueItem): boolean {
	return STUCK_STATES.includes(state);
}

export interface QueueRemovalOptions {
	/** Deletes the download and its data from the download client. */
	shouldDeleteData: boolean;
	shouldBlocklist: boolean;
	/** Searches for another release. It applies only with `shouldBlocklist`, and can be false only with `shouldDeleteData`. */
	shouldSearchAgain: boolean;
}

/** A monitored episode, movie or album without its files. */
export interface MissingEntry {
	id: string;
	subject: LibrarySubject;
	releaseTime?: ReleaseTime;
	/** Radarr also lists movies that are not available yet. */
	isReleased: boolean;
}

export interface LibraryHistoryEvent {
	id: string;
	type:
		| "grabbed"
		| "imported"
		| "failed"
		| "deleted"
		| "renamed"
		| "ignored"
		| "other";
	releaseTitle: string;
	subject?: LibrarySubject;
	/** Normalized like `LibraryQueueItem.downloadId`. */
	downloadId?: string;
	quality?: string;
	message?: string;
	occurredAt?: number;
}

export interface LibraryDisk {
	path: string;
	freeBytes: number;
	totalBytes: number;
}
