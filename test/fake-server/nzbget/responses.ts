import { getTotalSpeed } from "../download-client/simulation";
import {
	type FakeDownloadState,
	type FakeHistoryEntry,
	type FakeJob,
	getRemainingBytes,
	toEpochSeconds,
} from "../download-client/state";

const HISTORY_STATUSES: Record<FakeHistoryEntry["outcome"], string> = {
	completed: "SUCCESS/ALL",
	failed: "FAILURE/PAR",
	removed: "DELETED/MANUAL",
	duplicate: "DELETED/COPY",
	invalid: "FAILURE/SCAN",
};

function splitHalves(name: string, value: number) {
	return {
		[`${name}Hi`]: Math.floor(value / 2 ** 32),
		[`${name}Lo`]: value % 2 ** 32,
	};
}

function describeSizes(job: FakeJob) {
	return {
		...splitHalves("FileSize", job.sizeBytes),
		...splitHalves("RemainingSize", getRemainingBytes(job)),
	};
}

function describeJob(job: FakeJob) {
	// Only a job from a library manager has an id other than its NZBID.
	const hasManagerId = job.downloadId !== String(job.numericId);
	return {
		NZBID: job.numericId,
		Kind: "NZB",
		Category: job.category,
		Parameters: hasManagerId ? [{ Name: "drone", Value: job.downloadId }] : [],
		...describeSizes(job),
	};
}

export function describeGroup(job: FakeJob) {
	const unpausedStatus =
		job.downloadBytesPerSecond > 0 ? "DOWNLOADING" : "QUEUED";
	return {
		...describeJob(job),
		NZBName: job.name,
		Status: job.isPaused ? "PAUSED" : unpausedStatus,
		...splitHalves("PausedSize", job.isPaused ? getRemainingBytes(job) : 0),
	};
}

export function describeHistoryEntry(entry: FakeHistoryEntry) {
	return {
		...describeJob(entry),
		Name: entry.name,
		Status: HISTORY_STATUSES[entry.outcome],
		HistoryTime: toEpochSeconds(entry.finishedAt),
	};
}

export function describeFile(job: FakeJob) {
	return {
		ID: job.numericId,
		Filename: `${job.name}.mkv`,
		...describeSizes(job),
	};
}

export function describeStatus(state: FakeDownloadState) {
	return {
		DownloadPaused: state.isPaused,
		DownloadLimit: state.speedLimitBytesPerSecond,
		...splitHalves("DownloadRate", getTotalSpeed(state)),
		...splitHalves("FreeDiskSpace", state.freeSpaceBytes),
	};
}
