import type {
	DownloadFile,
	DownloadHistoryEntry,
	DownloadItem,
	DownloadQueue,
	DownloadState,
} from "@palmrack/models";
import { sumBy } from "es-toolkit";
import * as v from "valibot";
import { lenient, parseRows } from "../../http/service-response";
import {
	calculateEtaSeconds,
	calculateProgress,
	epochSecondsSchema,
	optionalTextSchema,
	quantitySchema,
	toKilobytes,
} from "../download-client/fields";

/** Every other status is a post-processing stage. */
const GROUP_STATES: Record<string, DownloadState> = {
	QUEUED: "queued",
	FETCHING: "queued",
	DOWNLOADING: "downloading",
	PAUSED: "paused",
};

/** NZBGet reports a failure only as a status such as "FAILURE/PAR". */
const FAILURE_CAUSES: Record<string, DownloadHistoryEntry["failureCause"]> = {
	PAR: "repair",
	DAMAGED: "repair",
	REPAIRABLE: "repair",
	HEALTH: "missingArticles",
	UNPACK: "unpack",
	PASSWORD: "password",
	SPACE: "diskSpace",
	MOVE: "move",
	SCAN: "invalidFile",
	SKIPPED: "invalidFile",
	FETCH: "fetch",
	COPY: "duplicate",
	DUPE: "duplicate",
};

export const jobSchema = v.object({
	NZBID: v.number(),
	Kind: optionalTextSchema,
	Category: optionalTextSchema,
	FileSizeHi: quantitySchema,
	FileSizeLo: quantitySchema,
	Parameters: v.fallback(
		v.array(v.object({ Name: v.string(), Value: v.string() })),
		[],
	),
});
const groupSchema = v.object({
	...jobSchema.entries,
	NZBName: v.string(),
	Status: v.fallback(v.string(), "QUEUED"),
	RemainingSizeHi: quantitySchema,
	RemainingSizeLo: quantitySchema,
	PausedSizeHi: quantitySchema,
	PausedSizeLo: quantitySchema,
});
export const historyRowSchema = v.object({
	...jobSchema.entries,
	Name: v.string(),
	Status: v.fallback(v.string(), ""),
	HistoryTime: epochSecondsSchema,
});
export const fileRowSchema = v.object({
	ID: v.number(),
	Filename: v.string(),
	FileSizeHi: quantitySchema,
	FileSizeLo: quantitySchema,
	RemainingSizeHi: quantitySchema,
	RemainingSizeLo: quantitySchema,
});
export const statusSchema = v.object({
	DownloadPaused: v.fallback(v.boolean(), false),
	DownloadLimit: quantitySchema,
	/** Deprecated since 24.2, which adds the two halves. */
	DownloadRate: quantitySchema,
	DownloadRateHi: quantitySchema,
	DownloadRateLo: quantitySchema,
	FreeDiskSpaceHi: quantitySchema,
	FreeDiskSpaceLo: lenient(v.number()),
});

type Job = v.InferOutput<typeof jobSchema>;

/** Bit operators would truncate the result to 32 bits. */
function joinHalves(high: number, low: number): number {
	return high * 2 ** 32 + low;
}

/** A library manager stores its own download id in the "drone" parameter. */
export function getJobId(job: Job): string {
	return (
		job.Parameters.find(({ Name }) => Name === "drone")?.Value ??
		String(job.NZBID)
	);
}

/** Until its NZB is fetched, a job is named "host/path?query", which can contain an indexer's key. */
function toTitle(job: Job, name: string): string {
	return job.Kind === "URL" ? name.replace(/[/?].*/, "") : name;
}

function toItem(group: v.InferOutput<typeof groupSchema>): DownloadItem {
	// The repair files of a running job stay paused unless they are needed.
	const skippedBytes =
		group.Status === "PAUSED"
			? 0
			: joinHalves(group.PausedSizeHi, group.PausedSizeLo);
	const totalBytes = joinHalves(group.FileSizeHi, group.FileSizeLo);
	const completedBytes =
		totalBytes - joinHalves(group.RemainingSizeHi, group.RemainingSizeLo);
	const sizeBytes = totalBytes - skippedBytes;
	return {
		id: getJobId(group),
		title: toTitle(group, group.NZBName),
		state: GROUP_STATES[group.Status] ?? "processing",
		progress: calculateProgress(completedBytes, sizeBytes),
		sizeBytes: sizeBytes || undefined,
		category: group.Category,
	};
}

/** NZBGet reports only a global speed, and keeps a job's status under a global pause. */
function assignSpeed(
	item: DownloadItem,
	bytesPerSecond: number,
	isPaused: boolean,
): DownloadItem {
	if (item.state !== "downloading") {
		return item;
	}
	if (isPaused) {
		return { ...item, state: "queued" };
	}
	const remainingBytes = (item.sizeBytes ?? 0) * (1 - item.progress);
	return {
		...item,
		state: bytesPerSecond > 0 ? "downloading" : "stalled",
		downloadBytesPerSecond: bytesPerSecond,
		etaSeconds: calculateEtaSeconds(remainingBytes, bytesPerSecond),
	};
}

export function toQueue(
	groupRows: unknown[],
	status: v.InferOutput<typeof statusSchema>,
): DownloadQueue {
	const { items, skippedCount } = parseRows(groupRows, groupSchema, toItem);
	const downloadBytesPerSecond =
		joinHalves(status.DownloadRateHi, status.DownloadRateLo) ||
		status.DownloadRate;
	const activeCount = sumBy(items, (item) =>
		item.state === "downloading" ? 1 : 0,
	);
	return {
		items: items.map((item) =>
			assignSpeed(
				item,
				Math.round(downloadBytesPerSecond / activeCount),
				status.DownloadPaused,
			),
		),
		skippedCount,
		isPaused: status.DownloadPaused,
		downloadBytesPerSecond,
		speedLimitKilobytes: toKilobytes(status.DownloadLimit),
		freeSpaceBytes:
			status.FreeDiskSpaceLo === undefined
				? undefined
				: joinHalves(status.FreeDiskSpaceHi, status.FreeDiskSpaceLo),
	};
}

function toHistoryState(status: string): DownloadHistoryEntry["state"] {
	if (status.startsWith("SUCCESS") || status === "WARNING/SCRIPT") {
		return "completed";
	}
	return status.startsWith("DELETED") ? "removed" : "failed";
}

export function toHistoryEntry(
	row: v.InferOutput<typeof historyRowSchema>,
): DownloadHistoryEntry {
	const state = toHistoryState(row.Status);
	const [, cause = ""] = row.Status.split("/");
	return {
		id: getJobId(row),
		title: toTitle(row, row.Name),
		state,
		sizeBytes: joinHalves(row.FileSizeHi, row.FileSizeLo) || undefined,
		category: row.Category,
		finishedAt: row.HistoryTime,
		failureCause: state === "completed" ? undefined : FAILURE_CAUSES[cause],
		canRetry: state !== "completed",
	};
}

export function toFile(row: v.InferOutput<typeof fileRowSchema>): DownloadFile {
	const sizeBytes = joinHalves(row.FileSizeHi, row.FileSizeLo);
	const remainingBytes = joinHalves(row.RemainingSizeHi, row.RemainingSizeLo);
	return {
		id: String(row.ID),
		name: row.Filename,
		sizeBytes,
		progress: calculateProgress(sizeBytes - remainingBytes, sizeBytes),
	};
}
