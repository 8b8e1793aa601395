import type { ConnectionHealth } from "../connection-health";
import type {
	DownloadHistoryEntry,
	DownloadItem,
	DownloadQueue,
} from "../downloads";
import { getIndexerState, type Indexer } from "../indexers";
import {
	isQueueItemStuck,
	type LibraryDisk,
	type LibraryQueueItem,
} from "../library";
import type { List } from "../list";
import type { MediaRequest } from "../media-requests";
import {
	type ArrayFault,
	type ComputeItem,
	getStorageUsage,
	getTemperatureSeverity,
	getUsageSeverity,
	listArrayFaults,
	type NasArray,
	type NasDisk,
} from "../nas";
import type { HealthIssue } from "../releases";
import type { ServiceFailure } from "../service-failure";

const GIB = 1024 ** 3;
/** A library disk is low when it is under both limits, so neither a small nor a very large disk is reported early. */
const MIN_LIBRARY_FREE_FRACTION = 0.05;
const MIN_LIBRARY_FREE_BYTES = 100 * GIB;
/** A download client does not report the size of its disk. */
const MIN_CLIENT_FREE_BYTES = 10 * GIB;
const MAX_FAILURE_AGE_MS = 24 * 3_600_000;

type ProblemSubject =
	| { type: "connection"; failure: ServiceFailure }
	| { type: "queueItem"; queueItem: LibraryQueueItem }
	| { type: "download"; download: DownloadItem }
	| { type: "historyEntry"; entry: DownloadHistoryEntry }
	| { type: "request"; request: MediaRequest }
	| { type: "healthIssue"; issue: HealthIssue }
	| { type: "indexer"; indexer: Indexer }
	| { type: "diskSpace"; path?: string; slotName?: string; freeBytes: number }
	| { type: "arrayState"; state: "stopped" | "faulted" }
	| { type: "arrayFault"; fault: ArrayFault }
	| { type: "parityErrors"; errorCount: number }
	| { type: "disk"; disk: NasDisk }
	| { type: "container"; container: ComputeItem };

export type Problem = ProblemSubject & {
	severity: "warning" | "error";
	/** Identifies the subject and its condition. It omits values that drift, such as free bytes. */
	fingerprint: string;
	/** Equal in every service that reports the same subject. */
	deduplicationKey?: string;
};

function getDownloadKey(downloadId: string | undefined): string | undefined {
	return downloadId && `download:${downloadId.toLowerCase()}`;
}

export function findConnectionProblems({
	activeHost,
	lastError,
}: ConnectionHealth): Problem[] {
	if (activeHost !== "none" || !lastError) {
		return [];
	}
	// Successive probes of a host that is down alternate between these two codes.
	const fingerprint =
		lastError.code === "timeout" ? "unreachable" : lastError.code;
	return [
		{ type: "connection", failure: lastError, severity: "error", fingerprint },
	];
}

export function findLibraryQueueProblems({
	items,
}: List<LibraryQueueItem>): Problem[] {
	return items.filter(isQueueItemStuck).map((queueItem) => ({
		type: "queueItem",
		queueItem,
		severity: queueItem.state === "failed" ? "error" : "warning",
		fingerprint: `${queueItem.downloadId ?? queueItem.id}:${queueItem.state}`,
		deduplicationKey: getDownloadKey(queueItem.downloadId),
	}));
}

export function findClientQueueProblems({
	items,
	freeSpaceBytes = Infinity,
}: DownloadQueue): Problem[] {
	const problems: Problem[] = items
		.filter(({ state }) => state === "stalled" || state === "failed")
		.map((download) => ({
			type: "download",
			download,
			severity: download.state === "failed" ? "error" : "warning",
			fingerprint: `${download.id}:${download.state}`,
			deduplicationKey: getDownloadKey(download.id),
		}));
	if (freeSpaceBytes < MIN_CLIENT_FREE_BYTES) {
		problems.push({
			type: "diskSpace",
			freeBytes: freeSpaceBytes,
			severity: "warning",
			fingerprint: "diskSpace",
		});
	}
	return problems;
}

/** A usenet client moves a failed job to its history, where it stays, so only recent failures count. */
export function findClientHistoryProblems(
	{ items }: List<DownloadHistoryEntry>,
	nowMs: number,
): Problem[] {
	return items
		.filter(
			({ state, finishedAt = 0 }) =>
				state === "failed" && nowMs - finishedAt < MAX_FAILURE_AGE_MS,
		)
		.map((entry) => ({
			type: "historyEntry",
			entry,
			severity: "warning",
			fingerprint: `${entry.id}:${entry.finishedAt}`,
			deduplicationKey: getDownloadKey(entry.id),
		}));
}

export function findRequestProblems({ items }: List<MediaRequest>): Problem[] {
	return items
		.filter(({ status }) => status === "failed")
		.map((request) => ({
			type: "request",
			request,
			severity: "error",
			fingerprint: request.id,
			deduplicationKey:
				request.tmdbId === undefined
					? undefined
					: `${request.mediaType}:${request.tmdbId}:${request.is4k}:${request.seasons[0]?.seasonNumber}`,
		}));
}

export function findHealthProblems({ items }: List<HealthIssue>): Problem[] {
	return items
		.filter(({ severity }) => severity === "error")
		.map((issue) => ({
			type: "healthIssue",
			issue,
			severity: "error",
			fingerprint: issue.message,
		}));
}

export function findIndexerProblems({ items }: List<Indexer>): Problem[] {
	return items
		.filter((indexer) => getIndexerState(indexer) === "failing")
		.map((indexer) => ({
			type: "indexer",
			indexer,
			severity: "warning",
			fingerprint: `${indexer.id}:${indexer.firstFailedAt}`,
		}));
}

export function findLibraryDiskProblems({
	items,
}: List<LibraryDisk>): Problem[] {
	return items
		.filter(
			({ freeBytes, totalBytes }) =>
				freeBytes <
				Math.min(
					totalBytes * MIN_LIBRARY_FREE_FRACTION,
					MIN_LIBRARY_FREE_BYTES,
				),
		)
		.map(({ path, freeBytes, totalBytes }) => ({
			type: "diskSpace",
			path,
			freeBytes,
			severity: "warning",
			fingerprint: path,
			deduplicationKey: `disk:${path}:${totalBytes}`,
		}));
}

export function findArrayProblems(array: NasArray): Problem[] {
	const { state, parity } = array;
	const problems: Problem[] = listArrayFaults(array).map((fault) => ({
		type: "arrayFault",
		fault,
		severity: fault.type === "invalid" ? "warning" : "error",
		fingerprint: `${fault.type}:${fault.diskCount}`,
	}));
	if (state !== "started") {
		problems.push({
			type: "arrayState",
			state,
			severity: "error",
			fingerprint: state,
		});
	}
	if (parity && parity.errorCount > 0) {
		problems.push({
			type: "parityErrors",
			errorCount: parity.errorCount,
			severity: "error",
			fingerprint: `parity:${parity.errorCount}`,
		});
	}
	return problems;
}

function findDiskProblems(disk: NasDisk): Problem[] {
	const { id, name, status, errorCount, freeBytes = 0 } = disk;
	const isOverheated = getTemperatureSeverity(disk) === "error";
	const problems: Problem[] = [];
	if (status !== "healthy" || errorCount > 0 || isOverheated) {
		problems.push({
			type: "disk",
			disk,
			severity: "error",
			fingerprint: `${id}:${status}:${errorCount}:${isOverheated}`,
		});
	}
	if (getUsageSeverity(getStorageUsage(disk) ?? 0, disk) === "error") {
		problems.push({
			type: "diskSpace",
			slotName: name,
			freeBytes,
			severity: "warning",
			fingerprint: `${id}:diskSpace`,
		});
	}
	return problems;
}

export function findNasDiskProblems({ items }: List<NasDisk>): Problem[] {
	return items.flatMap(findDiskProblems);
}

export function findContainerProblems({ items }: List<ComputeItem>): Problem[] {
	return items
		.filter(
			({ isAutoStart, state }) =>
				isAutoStart && (state === "stopped" || state === "crashed"),
		)
		.map((container) => ({
			type: "container",
			container,
			severity: container.state === "crashed" ? "error" : "warning",
			fingerprint: `${container.id}:${container.state}`,
		}));
}
