import { MAX_SPEED_LIMIT_KILOBYTES } from "@palmrack/models";
import { delay } from "es-toolkit";
import * as v from "valibot";
import type { DownloadSource, DownloadsCapability } from "../../capabilities";
import { encodeMultipart, type Query } from "../../http/encoding";
import type {
	HttpClient,
	ReadOptions,
	ServiceRequest,
} from "../../http/service-request";
import type { ServiceContext } from "../../service-definition";
import { ServiceError } from "../../service-error";
import { ADD_TIMEOUT_MS } from "../download-client/fields";
import { parseFiles, parseHistory, parseQueue } from "./responses";

const HISTORY_PAGE_SIZE = 50;
const THROTTLE_RELEASE_MS = 100;

const outcomeSchema = v.object({ status: v.boolean() });
const moveSchema = v.object({ result: v.object({ position: v.number() }) });
const categoriesSchema = v.object({ categories: v.array(v.string()) });

export function createApiRequest(
	query: Query,
	options?: ReadOptions,
): ServiceRequest {
	return { path: "/api", query: { ...query, output: "json" }, ...options };
}

async function readQueue(http: HttpClient, options?: ReadOptions) {
	return parseQueue(
		await http.read(createApiRequest({ mode: "queue" }, options)),
	);
}

async function sendCommand(http: HttpClient, query: Query): Promise<void> {
	const response = await http.write(createApiRequest(query));
	if (!response.parse(outcomeSchema).status) {
		throw response.toError("rejected", { reason: "notFound" });
	}
}

async function moveJob(
	http: HttpClient,
	jobId: string,
	targetIndex: number,
): Promise<void> {
	const response = await http.write(
		createApiRequest({ mode: "switch", value: jobId, value2: targetIndex }),
	);
	if (response.parse(moveSchema).result.position >= 0) {
		return;
	}
	// A job that is already at `targetIndex` gets position -1 too.
	const { items } = await readQueue(http);
	if (items[targetIndex]?.id !== jobId) {
		throw response.toError("rejected");
	}
}

/** SABnzbd queues a duplicate again, so the file name is compared with the job names first. */
async function assertNotQueued(
	http: HttpClient,
	fileName: string,
): Promise<void> {
	const jobName = fileName.replace(/\.nzb(\.gz)?$/i, "");
	const { items } = await readQueue(http);
	if (items.some((item) => item.title === jobName)) {
		throw new ServiceError("rejected", { reason: "duplicate" });
	}
}

function createAddRequest(
	source: DownloadSource,
	category?: string,
): ServiceRequest {
	return source.type === "link"
		? createApiRequest({ mode: "addurl", name: source.url, cat: category })
		: {
				...createApiRequest({ mode: "addfile", cat: category }),
				body: encodeMultipart({ name: source.file }),
				timeoutMs: ADD_TIMEOUT_MS,
			};
}

export function createSabnzbdDownloads({
	http,
}: ServiceContext): DownloadsCapability {
	const sendSpeedLimit = (value: string) =>
		sendCommand(http, { mode: "config", name: "speedlimit", value });
	return {
		protocol: "usenet",
		acceptsNewCategory: false,
		getQueue: (options) => readQueue(http, options),
		async listFiles(itemId, options) {
			return parseFiles(
				await http.read(
					createApiRequest({ mode: "get_files", value: itemId }, options),
				),
			);
		},
		async listCategories(options) {
			const response = await http.read(
				createApiRequest({ mode: "get_cats" }, options),
			);
			return response
				.parse(categoriesSchema)
				.categories.filter((category) => category !== "*");
		},
		pauseItem: (itemId) =>
			sendCommand(http, { mode: "queue", name: "pause", value: itemId }),
		resumeItem: (itemId) =>
			sendCommand(http, { mode: "queue", name: "resume", value: itemId }),
		async pauseAll() {
			await sendCommand(http, { mode: "pause" });
			return [];
		},
		resumeAll: () => sendCommand(http, { mode: "resume" }),
		moveItem: (itemId, targetIndex) => moveJob(http, itemId, targetIndex),
		moveItemToTop: (itemId) => moveJob(http, itemId, 0),
		async setSpeedLimit(kilobytesPerSecond) {
			// Without the "K" suffix, the value is a percentage or B/s.
			if (kilobytesPerSecond > 0) {
				return sendSpeedLimit(`${kilobytesPerSecond}K`);
			}
			// Before 5.0, a throttled download stalls when its limit goes directly to 0.
			await sendSpeedLimit(`${MAX_SPEED_LIMIT_KILOBYTES}K`);
			await delay(THROTTLE_RELEASE_MS);
			await sendSpeedLimit("0");
		},
		async addDownload(source, category) {
			if (source.type === "file") {
				await assertNotQueued(http, source.file.name);
			}
			const response = await http.write(createAddRequest(source, category));
			if (!response.parse(outcomeSchema).status) {
				throw response.toError("rejected", { reason: "invalidInput" });
			}
		},
		removeItem: (itemId) =>
			sendCommand(http, {
				mode: "queue",
				name: "delete",
				value: itemId,
				del_files: 0,
			}),
		removeItemWithData: (itemId) =>
			sendCommand(http, {
				mode: "queue",
				name: "delete",
				value: itemId,
				del_files: 1,
			}),
		async listHistory(cursor = 0, options = {}) {
			const response = await http.read(
				createApiRequest(
					{ mode: "history", start: cursor, limit: HISTORY_PAGE_SIZE },
					options,
				),
			);
			return parseHistory(response, cursor);
		},
		retryHistoryEntry: (entryId) =>
			sendCommand(http, { mode: "retry", value: entryId }),
	};
}
