import {
	type DownloadFile,
	type DownloadHistoryEntry,
	type DownloadItem,
	type DownloadQueue,
	type DownloadState,
	type List,
	type Page,
	redactUrls,
} from "@palmrack/models";
import * as v from "valibot";
import {
	lenient,
	parseRows,
	rowsSchema,
	type ServiceResponse,
} from "../../http/service-response";
import {
	BYTES_PER_KILOBYTE,
	calculateProgress,
	epochSecondsSchema,
	errorMessageSchema,
	optionalTextSchema,
	quantitySchema,
	toKilobytes,
} from "../download-client/fields";
import { createByteCountSchema } from "../numeric-schema";

const BYTES_PER_MEGABYTE = 1024 ** 2;
const BYTES_PER_GIGABYTE = 1024 ** 3;

const SLOT_STATES: Record<string, DownloadState> = {
	Downloading: "downloading",
	Fetching: "downloading",
	Checking: "processing",
	Paused: "paused",
};
const HISTORY_STATES: Record<string, DownloadHistoryEntry["state"]> = {
	Completed: "completed",
	Failed: "failed",
};

/** SABnzbd sends most numbers as strings. */
const decimalSchema = v.fallback(
	v.pipe(v.unknown(), v.transform(Number), v.finite()),
	0,
);
const categorySchema = lenient(
	v.pipe(v.string(), v.notValues(["", "*", "None"])),
);

/** Until its NZB is fetched, a job is named after its URL. */
const jobNameSchema = v.pipe(v.string(), v.transform(redactUrls));

const queueSchema = v.object({
	queue: v.object({
		paused: v.fallback(v.boolean(), false),
		kbpersec: decimalSchema,
		speedlimit_abs: decimalSchema,
		diskspace1: lenient(createByteCountSchema(BYTES_PER_GIGABYTE)),
		slots: rowsSchema,
	}),
});
const slotSchema = v.object({
	nzo_id: v.string(),
	filename: jobNameSchema,
	status: v.fallback(v.string(), ""),
	mb: decimalSchema,
	mbleft: decimalSchema,
	timeleft: v.fallback(v.string(), ""),
	cat: categorySchema,
	time_added: epochSecondsSchema,
});
const historySchema = v.object({
	history: v.object({ noofslots: quantitySchema, slots: rowsSchema }),
});
const historySlotSchema = v.object({
	nzo_id: v.string(),
	name: jobNameSchema,
	status: v.fallback(v.string(), ""),
	bytes: quantitySchema,
	category: categorySchema,
	completed: epochSecondsSchema,
	fail_message: errorMessageSchema,
	retry: decimalSchema,
});
const filesSchema = v.object({ files: rowsSchema });
const fileSchema = v.object({
	nzf_id: optionalTextSchema,
	filename: v.string(),
	bytes: decimalSchema,
	mb: decimalSchema,
	mbleft: decimalSchema,
});

/** Parses "H:MM:SS" or "D:HH:MM:SS". "0:00:00" means unknown. */
function parseEtaSeconds(timeLeft: string): number | undefined {
	const [seconds = 0, minutes = 0, hours = 0, days = 0] = timeLeft
		.split(":")
		.map(Number)
		.reverse();
	return ((days * 24 + hours) * 60 + minutes) * 60 + seconds || undefined;
}

function toItem(slot: v.InferOutput<typeof slotSchema>): DownloadItem {
	return {
		id: slot.nzo_id,
		title: slot.filename,
		state: SLOT_STATES[slot.status] ?? "queued",
		progress: calculateProgress(slot.mb - slot.mbleft, slot.mb),
		sizeBytes: Math.round(slot.mb * BYTES_PER_MEGABYTE) || undefined,
		etaSeconds: parseEtaSeconds(slot.timeleft),
		category: slot.cat,
		addedAt: slot.time_added,
	};
}

/** SABnzbd reports every unpaused job as "Downloading", but transfers only the first. */
function assignTransfer(
	items: DownloadItem[],
	downloadBytesPerSecond: number,
): DownloadItem[] {
	const activeItem = items.find((item) => item.state === "downloading");
	return items.map((item) => {
		if (item === activeItem) {
			return {
				...item,
				state: downloadBytesPerSecond > 0 ? "downloading" : "stalled",
				downloadBytesPerSecond,
			};
		}
		// A waiting job's ETA changes with the speed, which would change every row on every poll.
		return item.state === "downloading"
			? { ...item, state: "queued", etaSeconds: undefined }
			: item;
	});
}

export function parseQueue(response: ServiceResponse): DownloadQueue {
	const { queue } = response.parse(queueSchema);
	const { items, skippedCount } = parseRows(queue.slots, slotSchema, toItem);
	const downloadBytesPerSecond = Math.round(
		queue.kbpersec * BYTES_PER_KILOBYTE,
	);
	return {
		items: assignTransfer(items, downloadBytesPerSecond),
		skippedCount,
		isPaused: queue.paused,
		downloadBytesPerSecond,
		speedLimitKilobytes: toKilobytes(queue.speedlimit_abs),
		freeSpaceBytes: queue.diskspace1,
	};
}

export function parseHistory(
	response: ServiceResponse,
	startIndex: number,
): Page<DownloadHistoryEntry> {
	const { slots, noofslots } = response.parse(historySchema).history;
	const endIndex = startIndex + slots.length;
	const entries = parseRows(
		slots,
		historySlotSchema,
		(slot): DownloadHistoryEntry => ({
			id: slot.nzo_id,
			title: slot.name,
			state: HISTORY_STATES[slot.status] ?? "processing",
			sizeBytes: slot.bytes || undefined,
			category: slot.category,
			finishedAt: slot.completed,
			errorMessage: slot.fail_message,
			canRetry: slot.retry > 0,
		}),
	);
	return {
		...entries,
		totalCount: noofslots,
		nextCursor: slots.length > 0 && endIndex < noofslots ? endIndex : undefined,
	};
}

export function parseFiles(response: ServiceResponse): List<DownloadFile> {
	return parseRows(response.parse(filesSchema).files, fileSchema, (file) => ({
		id: file.nzf_id ?? file.filename,
		name: file.filename,
		sizeBytes: file.bytes,
		progress: calculateProgress(file.mb - file.mbleft, file.mb),
	}));
}
