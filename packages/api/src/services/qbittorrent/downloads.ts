import * as v from "valibot";
import type { DownloadSource, DownloadsCapability } from "../../capabilities";
import { encodeForm, encodeMultipart, type Query } from "../../http/encoding";
import type { HttpClient } from "../../http/service-request";
import { parseRows, rowsSchema } from "../../http/service-response";
import type { ServiceContext } from "../../service-definition";
import {
	ADD_TIMEOUT_MS,
	BYTES_PER_KILOBYTE,
	quantitySchema,
	recordSchema,
} from "../download-client/fields";
import {
	createItemPauseControls,
	type PauseControls,
} from "../download-client/item-pause";
import { QueueSync } from "./queue-sync";

const fileSchema = v.object({
	name: v.string(),
	size: quantitySchema,
	progress: quantitySchema,
});

async function sendCommand(
	http: HttpClient,
	command: string,
	fields: Query = {},
): Promise<void> {
	await http.write({ path: `/api/v2/${command}`, body: encodeForm(fields) });
}

/** Version 5 renamed the commands, and each version answers 404 to the other pair. */
function getPauseCommand(version: string, isPaused: boolean): string {
	if (Number.parseInt(version, 10) >= 5) {
		return isPaused ? "torrents/stop" : "torrents/start";
	}
	return isPaused ? "torrents/pause" : "torrents/resume";
}

function createPauseControls(
	{ http, getProbedStatus }: ServiceContext,
	sync: QueueSync,
): PauseControls {
	const itemControls = createItemPauseControls({
		listItems: async () => (await sync.readQueue()).items,
		async setPaused(itemIds, isPaused) {
			const { version } = await getProbedStatus();
			await sendCommand(http, getPauseCommand(version, isPaused), {
				hashes: itemIds.join("|"),
			});
		},
	});
	return {
		...itemControls,
		async pauseAll() {
			if (!(await sync.hasGlobalPause())) {
				return itemControls.pauseAll();
			}
			await sendCommand(http, "transfer/pauseSession");
			return [];
		},
		async resumeAll(pausedItemIds) {
			if (!(await sync.hasGlobalPause())) {
				return itemControls.resumeAll(pausedItemIds);
			}
			await sendCommand(http, "transfer/resumeSession");
		},
	};
}

async function addTorrent(
	http: HttpClient,
	source: DownloadSource,
	category?: string,
): Promise<void> {
	const sourceField =
		source.type === "file" ? { torrents: source.file } : { urls: source.url };
	const response = await http.write({
		path: "/api/v2/torrents/add",
		// Version 4 reads `paused`, and version 5 reads `stopped`.
		body: encodeMultipart({
			...sourceField,
			category,
			paused: "false",
			stopped: "false",
		}),
		acceptedStatuses: [409, 415],
		timeoutMs: ADD_TIMEOUT_MS,
	});
	if (response.status === 415) {
		throw response.toError("rejected", { reason: "invalidInput" });
	}
	if (response.status === 409 || response.getText() === "Fails.") {
		throw response.toError("rejected", { reason: "duplicate" });
	}
}

export function createQbittorrentDownloads(
	context: ServiceContext,
): DownloadsCapability {
	const { http } = context;
	const sync = new QueueSync(context);
	return {
		protocol: "torrent",
		acceptsNewCategory: true,
		getQueue: (options) => sync.readQueue(options),
		async listFiles(itemId, options) {
			const response = await http.read({
				path: "/api/v2/torrents/files",
				query: { hash: itemId },
				...options,
			});
			return parseRows(
				response.parse(rowsSchema),
				fileSchema,
				({ name, size, progress }) => ({
					id: name,
					name,
					sizeBytes: size,
					progress,
				}),
			);
		},
		async listCategories(options) {
			const response = await http.read({
				path: "/api/v2/torrents/categories",
				...options,
			});
			return Object.keys(response.parse(recordSchema));
		},
		...createPauseControls(context, sync),
		async moveItemToTop(itemId) {
			const response = await http.write({
				path: "/api/v2/torrents/topPrio",
				body: encodeForm({ hashes: itemId }),
				acceptedStatuses: [409],
			});
			if (response.status === 409) {
				throw response.toError("rejected", {
					reason: "featureDisabled",
					detail: response.getText(),
				});
			}
		},
		setSpeedLimit: (kilobytesPerSecond) =>
			sendCommand(http, "transfer/setDownloadLimit", {
				limit: kilobytesPerSecond * BYTES_PER_KILOBYTE,
			}),
		addDownload: (source, category) => addTorrent(http, source, category),
		removeItem: (itemId) =>
			sendCommand(http, "torrents/delete", {
				hashes: itemId,
				deleteFiles: false,
			}),
		removeItemWithData: (itemId) =>
			sendCommand(http, "torrents/delete", {
				hashes: itemId,
				deleteFiles: true,
			}),
	};
}
