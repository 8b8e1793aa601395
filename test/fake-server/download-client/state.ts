// The state that all six download client fakes share. Each fake translates it to its own wire format.
import type { DownloadProtocol } from "@palmrack/models";
import { clamp } from "es-toolkit";

export interface FakeJob {
	/** The id that a library manager reports: `nzo_id`, the "drone" parameter, or the lower-case info hash. */
	downloadId: string;
	/** NZBGet's `NZBID` and Transmission's `id`. */
	numericId: number;
	name: string;
	sizeBytes: number;
	progress: number;
	category: string;
	isPaused: boolean;
	/** True for a torrent without peers. */
	isStalled: boolean;
	/** Restarts when it finishes, so a long-running fake keeps its catalog rows. */
	isRepeating: boolean;
	errorMessage?: string;
	downloadBytesPerSecond: number;
	uploadBytesPerSecond: number;
	ratio: number;
	addedAt: number;
}

export interface FakeHistoryEntry extends FakeJob {
	outcome: "completed" | "failed" | "removed" | "duplicate" | "invalid";
	finishedAt: number;
}

export interface FakeDownloadState {
	protocol: DownloadProtocol;
	version: string;
	/** In queue order. */
	jobs: FakeJob[];
	/** Newest first. Only usenet clients serve it. */
	history: FakeHistoryEntry[];
	categories: string[];
	isPaused: boolean;
	/** 0 is unlimited. */
	speedLimitBytesPerSecond: number;
	freeSpaceBytes: number;
	/** The `downloadId` of each job that was removed with its data. */
	deletedDataIds: string[];
	lastNumericId: number;
	elapsedSeconds: number;
}

export type FakeJobFields = Pick<FakeJob, "downloadId" | "name"> &
	Partial<FakeJob>;

/** Appends a job to the queue of any download client fake. */
export function addFakeJob(
	state: FakeDownloadState,
	fields: FakeJobFields,
): FakeJob {
	state.lastNumericId++;
	const job: FakeJob = {
		sizeBytes: 1024 ** 3,
		progress: 0,
		category: "",
		isPaused: false,
		isStalled: false,
		isRepeating: false,
		downloadBytesPerSecond: 0,
		uploadBytesPerSecond: 0,
		ratio: 0,
		addedAt: Date.now(),
		numericId: state.lastNumericId,
		...fields,
	};
	state.jobs.push(job);
	return job;
}

export function findFakeJob(
	state: FakeDownloadState,
	downloadId: string,
): FakeJob | undefined {
	return state.jobs.find(
		(job) => job.downloadId.toLowerCase() === downloadId.toLowerCase(),
	);
}

export function removeFakeJob(
	state: FakeDownloadState,
	job: FakeJob,
	{ deletesData = false } = {},
): void {
	state.jobs = state.jobs.filter((candidate) => candidate !== job);
	if (deletesData) {
		state.deletedDataIds.push(job.downloadId);
	}
}

/** Clamps `targetIndex` to the queue. */
export function moveFakeJob(
	state: FakeDownloadState,
	job: FakeJob,
	targetIndex: number,
): void {
	removeFakeJob(state, job);
	state.jobs.splice(clamp(targetIndex, 0, state.jobs.length), 0, job);
}

export function moveToHistory(
	state: FakeDownloadState,
	job: FakeJob,
	outcome: FakeHistoryEntry["outcome"],
	finishedAt = Date.now(),
): void {
	removeFakeJob(state, job);
	state.history.unshift({ ...job, outcome, finishedAt });
}

/** Moves `entry` from the history to the end of the queue. */
export function requeueHistoryEntry(
	state: FakeDownloadState,
	entry: FakeHistoryEntry,
): FakeJob {
	const { downloadId, numericId, name, sizeBytes, category } = entry;
	state.history = state.history.filter((candidate) => candidate !== entry);
	return addFakeJob(state, {
		downloadId,
		numericId,
		name,
		sizeBytes,
		category,
	});
}

export function getCompletedBytes(job: FakeJob): number {
	return Math.round(job.sizeBytes * job.progress);
}

export function getRemainingBytes(job: FakeJob): number {
	return job.sizeBytes - getCompletedBytes(job);
}

export function getEtaSeconds(job: FakeJob): number | undefined {
	return job.downloadBytesPerSecond > 0
		? Math.ceil(getRemainingBytes(job) / job.downloadBytesPerSecond)
		: undefined;
}

export function toEpochSeconds(epochMs: number): number {
	return Math.floor(epochMs / 1000);
}
