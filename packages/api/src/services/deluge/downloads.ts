import { isMagnetLink } from "@palmrack/models";
import { fromByteArray } from "base64-js";
import * as v from "valibot";
import type { DownloadSource, DownloadsCapability } from "../../capabilities";
import { ADD_TIMEOUT_MS } from "../download-client/fields";
import type { JsonRpcCall, JsonRpcClient } from "../download-client/json-rpc";
import {
	fileStatusSchema,
	TORRENT_FIELDS,
	toFiles,
	toQueue,
	updateSchema,
} from "./responses";

const UNLIMITED_SPEED = -1;

const namesSchema = v.array(v.string());

function createAddCall(source: DownloadSource): JsonRpcCall {
	if (source.type === "file") {
		return {
			method: "core.add_torrent_file",
			params: [source.file.name, fromByteArray(source.file.bytes), {}],
		};
	}
	return {
		method: isMagnetLink(source.url)
			? "core.add_torrent_magnet"
			: "core.add_torrent_url",
		params: [source.url, {}],
	};
}

export function createDelugeDownloads(rpc: JsonRpcClient): DownloadsCapability {
	async function sendCommand(
		method: string,
		...params: unknown[]
	): Promise<void> {
		await rpc.write({ method, params }, v.unknown());
	}

	return {
		protocol: "torrent",
		acceptsNewCategory: false,
		async getQueue(options) {
			const [update, isPaused] = await Promise.all([
				rpc.read(
					{ method: "web.update_ui", params: [TORRENT_FIELDS, {}], ...options },
					updateSchema,
				),
				rpc.read(
					{ method: "core.is_session_paused", ...options },
					v.fallback(v.boolean(), false),
				),
			]);
			return toQueue(update, isPaused);
		},
		async listFiles(itemId, options) {
			const params = [itemId, Object.keys(fileStatusSchema.entries)];
			return toFiles(
				await rpc.read(
					{ method: "core.get_torrent_status", params, ...options },
					fileStatusSchema,
				),
			);
		},
		async listCategories(options) {
			// Without the plugin, its methods fail in the same way as a lost daemon.
			const plugins = await rpc.read(
				{ method: "core.get_enabled_plugins", ...options },
				namesSchema,
			);
			return plugins.includes("Label")
				? rpc.read({ method: "label.get_labels", ...options }, namesSchema)
				: [];
		},
		pauseItem: (itemId) => sendCommand("core.pause_torrents", [itemId]),
		resumeItem: (itemId) => sendCommand("core.resume_torrents", [itemId]),
		async pauseAll() {
			await sendCommand("core.pause_session");
			return [];
		},
		resumeAll: () => sendCommand("core.resume_session"),
		moveItemToTop: (itemId) => sendCommand("core.queue_top", [itemId]),
		setSpeedLimit: (kilobytesPerSecond) =>
			sendCommand("core.set_config", {
				max_download_speed: kilobytesPerSecond || UNLIMITED_SPEED,
			}),
		async addDownload(source, category) {
			const hash = await rpc.write(
				{ ...createAddCall(source), timeoutMs: ADD_TIMEOUT_MS },
				v.string(),
			);
			if (category) {
				await sendCommand("label.set_torrent", hash, category);
			}
		},
		removeItem: (itemId) => sendCommand("core.remove_torrent", itemId, false),
		removeItemWithData: (itemId) =>
			sendCommand("core.remove_torrent", itemId, true),
	};
}
