import { chunk } from "es-toolkit";
import * as v from "valibot";
import type { DownloadsCapability } from "../../capabilities";
import type { HttpClient, ReadOptions } from "../../http/service-request";
import { parseRows, rowsSchema } from "../../http/service-response";
import type { ServiceContext } from "../../service-definition";
import {
	calculateProgress,
	quantitySchema,
	toKilobytes,
} from "../download-client/fields";
import {
	areAllItemsPaused,
	createItemPauseControls,
} from "../download-client/item-pause";
import { collectCategories, sumSpeeds } from "../download-client/torrent-items";
import { addTorrent } from "./add-torrent";
import { listTorrents } from "./torrents";
import { createRpcRequest, faultSchema, parseResult } from "./xml-rpc";

/** Keeps a `system.multicall` request under rTorrent's limit of 512 KiB. */
const MAX_CALLS_PER_REQUEST = 1000;

const FILE_COMMANDS = [
	"f.path=",
	"f.size_bytes=",
	"f.completed_chunks=",
	"f.size_chunks=",
];
const fileSchema = v.tuple([
	v.string(),
	quantitySchema,
	quantitySchema,
	quantitySchema,
]);

/** Calls each of `methods` on each of `hashes`. */
async function callTorrentMethods(
	http: HttpClient,
	methods: string[],
	hashes: string[],
): Promise<void> {
	const calls = hashes.flatMap((hash) =>
		methods.map((methodName) => ({ methodName, params: [hash] })),
	);
	for (const batch of chunk(calls, MAX_CALLS_PER_REQUEST)) {
		const response = await http.write(
			createRpcRequest("system.multicall", [batch]),
		);
		const fault = parseResult(response, rowsSchema).find((result) =>
			v.is(faultSchema, result),
		);
		if (fault) {
			throw response.toError("rejected", { detail: fault.faultString });
		}
	}
}

async function readSpeedLimit(
	http: HttpClient,
	options?: ReadOptions,
): Promise<number> {
	const response = await http.read(
		createRpcRequest("throttle.global_down.max_rate", [""], options),
	);
	return toKilobytes(parseResult(response, quantitySchema));
}

async function setSpeedLimit(
	http: HttpClient,
	kilobytesPerSecond: number,
): Promise<void> {
	const response = await http.write(
		createRpcRequest("throttle.global_down.max_rate.set_kb", [
			"",
			kilobytesPerSecond,
		]),
	);
	try {
		parseResult(response, v.unknown());
	} catch (error) {
		// rTorrent applies a limit of 1,000,000 and then reports a fault.
		if ((await readSpeedLimit(http)) !== kilobytesPerSecond) {
			throw error;
		}
	}
}

export function createRtorrentDownloads({
	http,
}: ServiceContext): DownloadsCapability {
	return {
		protocol: "torrent",
		acceptsNewCategory: true,
		async getQueue(options) {
			const [torrents, speedLimitKilobytes] = await Promise.all([
				listTorrents(http, options),
				readSpeedLimit(http, options),
			]);
			return {
				...torrents,
				isPaused: areAllItemsPaused(torrents.items),
				...sumSpeeds(torrents.items),
				speedLimitKilobytes,
			};
		},
		async listFiles(itemId, options) {
			const response = await http.read(
				createRpcRequest(
					"f.multicall",
					[itemId, "", ...FILE_COMMANDS],
					options,
				),
			);
			return parseRows(
				parseResult(response, rowsSchema),
				fileSchema,
				([name, sizeBytes, completedChunkCount, chunkCount]) => ({
					id: name,
					name,
					sizeBytes,
					progress: calculateProgress(completedChunkCount, chunkCount),
				}),
			);
		},
		listCategories: async (options) =>
			collectCategories((await listTorrents(http, options)).items),
		...createItemPauseControls({
			listItems: async () => (await listTorrents(http)).items,
			// `d.start` does not undo a `d.pause` from another interface; `d.resume` does.
			setPaused: (itemIds, isPaused) =>
				callTorrentMethods(
					http,
					isPaused ? ["d.stop"] : ["d.start", "d.resume"],
					itemIds,
				),
		}),
		setSpeedLimit: (kilobytesPerSecond) =>
			setSpeedLimit(http, kilobytesPerSecond),
		addDownload: (source, category) => addTorrent(http, source, category),
		removeItem: (itemId) => callTorrentMethods(http, ["d.erase"], [itemId]),
	};
}
