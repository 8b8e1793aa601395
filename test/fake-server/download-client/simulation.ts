import { sumBy } from "es-toolkit";
import {
	type FakeDownloadState,
	type FakeJob,
	moveFakeJob,
	moveToHistory,
} from "./state";

const LINE_BYTES_PER_SECOND = {
	usenet: 24 * 1024 ** 2,
	torrent: 9 * 1024 ** 2,
};
const MAX_TRANSFER_COUNT = { usenet: 1, torrent: 3 };
const UPLOAD_FRACTION = 0.12;

function canTransfer(job: FakeJob): boolean {
	return (
		job.progress < 1 &&
		job.sizeBytes > 0 &&
		!job.isPaused &&
		!job.isStalled &&
		!job.errorMessage
	);
}

function calculateLineSpeed({
	protocol,
	elapsedSeconds,
	speedLimitBytesPerSecond,
}: FakeDownloadState): number {
	const variation =
		1 +
		0.18 * Math.sin(elapsedSeconds / 9) +
		0.07 * Math.sin(elapsedSeconds / 1.7);
	return Math.min(
		LINE_BYTES_PER_SECOND[protocol] * variation,
		speedLimitBytesPerSecond || Infinity,
	);
}

/** Divides the line speed among the first jobs that can transfer. */
export function updateSpeeds(state: FakeDownloadState): void {
	const activeJobs = state.isPaused
		? []
		: state.jobs
				.filter(canTransfer)
				.slice(0, MAX_TRANSFER_COUNT[state.protocol]);
	const getWeight = (job: FakeJob) => Math.sqrt(job.sizeBytes);
	const speedPerWeight =
		calculateLineSpeed(state) / sumBy(activeJobs, getWeight);
	for (const job of state.jobs) {
		job.downloadBytesPerSecond = activeJobs.includes(job)
			? Math.round(speedPerWeight * getWeight(job))
			: 0;
		job.uploadBytesPerSecond = Math.round(
			job.downloadBytesPerSecond * UPLOAD_FRACTION,
		);
	}
}

function finishJob(state: FakeDownloadState, job: FakeJob): void {
	job.progress = job.isRepeating ? 0 : 1;
	if (job.isRepeating) {
		moveFakeJob(state, job, state.jobs.length);
	} else if (state.protocol === "usenet") {
		moveToHistory(state, job, "completed");
	}
}

export function advanceDownloads(
	state: FakeDownloadState,
	elapsedSeconds: number,
): void {
	state.elapsedSeconds += elapsedSeconds;
	updateSpeeds(state);
	for (const job of state.jobs.filter(canTransfer)) {
		job.progress +=
			(job.downloadBytesPerSecond * elapsedSeconds) / job.sizeBytes;
		if (job.progress >= 1) {
			finishJob(state, job);
		}
	}
}

export function getTotalSpeed(state: FakeDownloadState): number {
	return sumBy(state.jobs, (job) => job.downloadBytesPerSecond);
}
