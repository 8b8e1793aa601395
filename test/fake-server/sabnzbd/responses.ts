import { getTotalSpeed, updateSpeeds } from "../download-client/simulation";
import {
	type FakeDownloadState,
	type FakeJob,
	getEtaSeconds,
	getRemainingBytes,
	toEpochSeconds,
} from "../download-client/state";

export type ApiParameters = Record<string, string | undefined>;

function formatMegabytes(byteCount: number): string {
	return (byteCount / 1024 ** 2).toFixed(2);
}

function formatTimeLeft(totalSeconds = 0): string {
	const days = Math.floor(totalSeconds / 86_400);
	const clockTime = new Date(totalSeconds * 1000).toISOString().slice(11, 19);
	return days > 0 ? `${days}:${clockTime}` : clockTime.replace(/^0/, "");
}

function slicePage<Row>(
	rows: Row[],
	{ start = "0", limit }: ApiParameters,
): Row[] {
	return rows.slice(
		Number(start),
		Number(start) + (Number(limit) || rows.length),
	);
}

function describeSize(job: FakeJob) {
	return {
		mb: formatMegabytes(job.sizeBytes),
		mbleft: formatMegabytes(getRemainingBytes(job)),
	};
}

export function describeQueue(
	state: FakeDownloadState,
	parameters: ApiParameters,
) {
	updateSpeeds(state);
	const unpausedStatus = state.isPaused ? "Queued" : "Downloading";
	return {
		version: state.version,
		paused: state.isPaused,
		paused_all: false,
		kbpersec: (getTotalSpeed(state) / 1024).toFixed(2),
		speedlimit: "100",
		speedlimit_abs: String(state.speedLimitBytesPerSecond || ""),
		diskspace1: (state.freeSpaceBytes / 1024 ** 3).toFixed(2),
		noofslots: state.jobs.length,
		slots: slicePage(state.jobs, parameters).map((job, index) => ({
			index,
			nzo_id: job.downloadId,
			filename: job.name,
			status: job.isPaused ? "Paused" : unpausedStatus,
			...describeSize(job),
			percentage: String(Math.floor(job.progress * 100)),
			timeleft: formatTimeLeft(getEtaSeconds(job)),
			cat: job.category || "*",
			password: "archive-password",
			time_added: toEpochSeconds(job.addedAt),
		})),
	};
}

export function describeHistory(
	state: FakeDownloadState,
	parameters: ApiParameters,
) {
	return {
		noofslots: state.history.length,
		slots: slicePage(state.history, parameters).map((entry) => ({
			nzo_id: entry.downloadId,
			name: entry.name,
			status: entry.outcome === "completed" ? "Completed" : "Failed",
			bytes: entry.sizeBytes,
			category: entry.category || "*",
			completed: toEpochSeconds(entry.finishedAt),
			fail_message: entry.errorMessage ?? "",
			retry: entry.outcome === "failed" ? 1 : 0,
		})),
	};
}

export function describeFile(job: FakeJob) {
	return {
		nzf_id: `SABnzbd_nzf_${job.numericId}`,
		filename: `${job.name}.mkv`,
		bytes: job.sizeBytes.toFixed(2),
		...describeSize(job),
	};
}
