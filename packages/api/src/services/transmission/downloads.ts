import { fromByteArray } from "base64-js";
import * as v from "valibot";
import type { DownloadSource, DownloadsCapability } from "../../capabilities";
import type { HttpClient } from "../../http/service-request";
import { parseRows, rowsSchema } from "../../http/service-response";
import type { ServiceContext } from "../../service-definition";
import {
	ADD_TIMEOUT_MS,
	BYTES_PER_KILOBYTE,
	calculateProgress,
	quantitySchema,
} from "../download-client/fields";
import { createItemPauseControls } from "../download-client/item-pause";
import { collectCategories } from "../download-client/torrent-items";
import { QueueSync } from "./queue-sync";
import { BYTES_PER_SPEED_UNIT, createRpcRequest, parseArguments } from "./rpc";

const addResultSchema = v.union([
	v.object({ "torrent-added": v.object({ hashString: v.string() }) }),
	v.object({ "torrent-duplicate": v.object({}) }),
]);
const filesSchema = v.object({
	torrents: v.array(v.object({ files: rowsSchema })),
});
const fileSchema = v.object({
	name: v.string(),
	length: quantitySchema,
	bytesCompleted: quantitySchema,
});

/** Returns the hash of the new torrent. */
async function addTorrent(
	http: HttpClient,
	source: DownloadSource,
): Promise<string> {
	const sourceArgument =
		source.type === "file"
			? { metainfo: fromByteArray(source.file.bytes) }
			: { filename: source.url };
	const response = await http.write({
		...createRpcRequest("torrent-add", sourceArgument),
		timeoutMs: ADD_TIMEOUT_MS,
	});
	const result = parseArguments(response, addResultSchema);
	if ("torrent-duplicate" in result) {
		throw response.toError("rejected", { reason: "duplicate" });
	}
	return result["torrent-added"].hashString;
}

async function setSpeedLimit(
	http: HttpClient,
	kilobytesPerSecond: number,
): Promise<void> {
	// An enabled limit of 0 stops all downloads.
	const isLimited = kilobytesPerSecond > 0;
	const request = createRpcRequest("session-set", {
		"speed-limit-down-enabled": isLimited,
		"speed-limit-down": isLimited
			? Math.round(
					(kilobytesPerSecond * BYTES_PER_KILOBYTE) / BYTES_PER_SPEED_UNIT,
				)
			: undefined,
		// The alternative limit would override the new one.
		"alt-speed-enabled": false,
	});
	parseArguments(await http.write(request), v.unknown());
}

export function createTransmissionDownloads({
	http,
}: ServiceContext): DownloadsCapability {
	const sync = new QueueSync(http);

	/** `ids` is required, because a method without it acts on every torrent. */
	async function editTorrents(
		method: string,
		ids: string[],
		changes?: Record<string, unknown>,
	): Promise<void> {
		try {
			parseArguments(
				await http.write(createRpcRequest(method, { ...changes, ids })),
				v.unknown(),
			);
		} finally {
			sync.recordEdit();
		}
	}

	const moveItem = (itemId: string, queuePosition: number) =>
		editTorrents("torrent-set", [itemId], { queuePosition });
	return {
		protocol: "torrent",
		acceptsNewCategory: true,
		getQueue: (options) => sync.readQueue(options),
		async listFiles(itemId, options) {
			const response = await http.read(
				createRpcRequest(
					"torrent-get",
					{ ids: [itemId], fields: ["files"] },
					options,
				),
			);
			const [torrent] = parseArguments(response, filesSchema).torrents;
			return parseRows(
				torrent?.files ?? [],
				fileSchema,
				({ name, length, bytesCompleted }) => ({
					id: name,
					name,
					sizeBytes: length,
					progress: calculateProgress(bytesCompleted, length),
				}),
			);
		},
		listCategories: async (options) =>
			collectCategories((await sync.readQueue(options)).items),
		...createItemPauseControls({
			listItems: async () => (await sync.readQueue()).items,
			setPaused: (itemIds, isPaused) =>
				editTorrents(isPaused ? "torrent-stop" : "torrent-start", itemIds),
		}),
		moveItem,
		moveItemToTop: (itemId) => moveItem(itemId, 0),
		setSpeedLimit: (kilobytesPerSecond) =>
			setSpeedLimit(http, kilobytesPerSecond),
		async addDownload(source, category) {
			const hash = await addTorrent(http, source);
			sync.recordEdit();
			// Version 3.00 ignores `labels` in `torrent-add`.
			if (category) {
				await editTorrents("torrent-set", [hash], { labels: [category] });
			}
		},
		removeItem: (itemId) =>
			editTorrents("torrent-remove", [itemId], { "delete-local-data": false }),
		removeItemWithData: (itemId) =>
			editTorrents("torrent-remove", [itemId], { "delete-local-data": true }),
	};
}
