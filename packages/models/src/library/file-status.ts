import type { FileCounts, LibraryEntry } from "./items";

export type FileStatus =
	"downloaded" | "partial" | "missing" | "unreleased" | "unmonitored";

export interface LibraryCompleteness {
	downloadedCount: number;
	monitoredCount: number;
	/** From 0 to 1. Undefined when `monitoredCount` is 0. */
	fraction?: number;
}

export function getFileStatus({
	isMonitored,
	fileCount,
	expectedCount,
}: FileCounts): FileStatus {
	if (fileCount > 0 && fileCount >= expectedCount) {
		return "downloaded";
	}
	if (!isMonitored) {
		return "unmonitored";
	}
	if (expectedCount === 0) {
		return "unreleased";
	}
	return fileCount > 0 ? "partial" : "missing";
}

/** A track has no air time or monitored flag of its own, and takes those of `group`. */
export function getEntryFileStatus(
	entry: LibraryEntry,
	group: FileCounts,
	nowMs: number,
): FileStatus {
	const isTrack = entry.isMonitored === undefined;
	const isReleased = isTrack
		? group.expectedCount > 0
		: (entry.airsAt ?? Infinity) <= nowMs;
	return getFileStatus({
		isMonitored: entry.isMonitored ?? group.isMonitored,
		fileCount: entry.file ? 1 : 0,
		expectedCount: isReleased ? 1 : 0,
	});
}

/** Sums over monitored items only, because a manager's statistics ignore that flag. */
export function getLibraryCompleteness(
	items: FileCounts[],
): LibraryCompleteness {
	let downloadedCount = 0;
	let monitoredCount = 0;
	for (const item of items) {
		if (item.isMonitored) {
			downloadedCount += item.fileCount;
			monitoredCount += item.expectedCount;
		}
	}
	const fraction =
		monitoredCount === 0 ? undefined : downloadedCount / monitoredCount;
	return { downloadedCount, monitoredCount, fraction };
}
