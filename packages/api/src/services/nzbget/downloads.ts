import { fromByteArray } from "base64-js";
import * as v from "valibot";
import type { DownloadSource, DownloadsCapability } from "../../capabilities";
import type { ReadOptions } from "../../http/service-request";
import { parseRows, rowsSchema } from "../../http/service-response";
import { ServiceError } from "../../service-error";
import { ADD_TIMEOUT_MS } from "../download-client/fields";
import type { JsonRpcCall, JsonRpcClient } from "../download-client/json-rpc";
import {
	fileRowSchema,
	getJobId,
	historyRowSchema,
	jobSchema,
	statusSchema,
	toFile,
	toHistoryEntry,
	toQueue,
} from "./responses";

const QUEUE_CALL = { method: "listgroups", params: [0] };
const HISTORY_CALL = { method: "history", params: [false] };

const categoryOptionSchema = v.object({
	Name: v.pipe(v.string(), v.regex(/^Category\d+\.Name$/i)),
	Value: v.pipe(v.string(), v.nonEmpty()),
});

/** Returns the `NZBID` that commands take for `jobId`, and the job's index in the list that `listCall` returns. */
async function findJob(
	rpc: JsonRpcClient,
	listCall: JsonRpcCall,
	jobId: string,
) {
	const { items } = parseRows(
		await rpc.read(listCall, rowsSchema),
		jobSchema,
		(job, index) => ({ id: getJobId(job), nzbId: job.NZBID, index }),
	);
	const job = items.find(({ id }) => id === jobId);
	if (!job) {
		throw new ServiceError("rejected", { reason: "notFound" });
	}
	return job;
}

async function sendCommand(
	rpc: JsonRpcClient,
	method: string,
	params?: unknown[],
): Promise<void> {
	if (!(await rpc.write({ method, params }, v.boolean()))) {
		throw new ServiceError("rejected");
	}
}

async function editJob(
	rpc: JsonRpcClient,
	command: string,
	jobId: string,
): Promise<void> {
	const { nzbId } = await findJob(rpc, QUEUE_CALL, jobId);
	await sendCommand(rpc, "editqueue", [command, "", [nzbId]]);
}

async function moveJob(
	rpc: JsonRpcClient,
	jobId: string,
	targetIndex: number,
): Promise<void> {
	const { nzbId, index } = await findJob(rpc, QUEUE_CALL, jobId);
	await sendCommand(rpc, "editqueue", [
		"GroupMoveOffset",
		String(targetIndex - index),
		[nzbId],
	]);
}

async function readHistory(rpc: JsonRpcClient, options?: ReadOptions) {
	return parseRows(
		await rpc.read({ ...HISTORY_CALL, ...options }, rowsSchema),
		historyRowSchema,
		toHistoryEntry,
	);
}

async function appendJob(
	rpc: JsonRpcClient,
	source: DownloadSource,
	category = "",
): Promise<void> {
	const [name, content] =
		source.type === "file"
			? [source.file.name, fromByteArray(source.file.bytes)]
			: ["", source.url];
	// After the category: priority, add to top, add paused, duplicate key, score and mode, and parameters.
	const params = [name, content, category, 0, false, false, "", 0, "SCORE", []];
	const nzbId = await rpc.write(
		{ method: "append", params, timeoutMs: ADD_TIMEOUT_MS },
		v.number(),
	);
	// A duplicate or invalid file gets a positive id too, and goes directly to the history.
	const entry = (await readHistory(rpc)).items.find(
		({ id }) => id === String(nzbId),
	);
	if (entry?.failureCause === "duplicate") {
		throw new ServiceError("rejected", { reason: "duplicate" });
	}
	if (nzbId <= 0 || entry?.failureCause === "invalidFile") {
		throw new ServiceError("rejected", { reason: "invalidInput" });
	}
}

export function createNzbgetDownloads(rpc: JsonRpcClient): DownloadsCapability {
	return {
		protocol: "usenet",
		acceptsNewCategory: true,
		async getQueue(options) {
			const [groupRows, status] = await Promise.all([
				rpc.read({ ...QUEUE_CALL, ...options }, rowsSchema),
				rpc.read({ method: "status", ...options }, statusSchema),
			]);
			return toQueue(groupRows, status);
		},
		async listFiles(itemId, options) {
			const { nzbId } = await findJob(
				rpc,
				{ ...QUEUE_CALL, ...options },
				itemId,
			);
			const rows = await rpc.read(
				{ method: "listfiles", params: [0, 0, nzbId], ...options },
				rowsSchema,
			);
			return parseRows(rows, fileRowSchema, toFile);
		},
		async listCategories(options) {
			const rows = await rpc.read({ method: "config", ...options }, rowsSchema);
			return parseRows(rows, categoryOptionSchema, (option) => option.Value)
				.items;
		},
		pauseItem: (itemId) => editJob(rpc, "GroupPause", itemId),
		resumeItem: (itemId) => editJob(rpc, "GroupResume", itemId),
		async pauseAll() {
			await sendCommand(rpc, "pausedownload");
			return [];
		},
		resumeAll: () => sendCommand(rpc, "resumedownload"),
		moveItem: (itemId, targetIndex) => moveJob(rpc, itemId, targetIndex),
		moveItemToTop: (itemId) => moveJob(rpc, itemId, 0),
		setSpeedLimit: (kilobytesPerSecond) =>
			sendCommand(rpc, "rate", [kilobytesPerSecond]),
		addDownload: (source, category) => appendJob(rpc, source, category),
		removeItem: (itemId) => editJob(rpc, "GroupParkDelete", itemId),
		removeItemWithData: (itemId) => editJob(rpc, "GroupDelete", itemId),
		listHistory: (_cursor, options) => readHistory(rpc, options),
		async retryHistoryEntry(entryId) {
			const { nzbId } = await findJob(rpc, HISTORY_CALL, entryId);
			await sendCommand(rpc, "editqueue", ["HistoryRedownload", "", [nzbId]]);
		},
	};
}
