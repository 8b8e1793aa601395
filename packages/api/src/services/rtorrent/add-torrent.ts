import { type DownloadItem, isMagnetLink } from "@palmrack/models";
import { delay } from "es-toolkit";
import * as v from "valibot";
import type { DownloadSource } from "../../capabilities";
import { encodeComponent, type FileContent } from "../../http/encoding";
import type { HttpClient } from "../../http/service-request";
import { ServiceError } from "../../service-error";
import { assertFileSize } from "../download-client/definition";
import { ADD_TIMEOUT_MS } from "../download-client/fields";
import { listTorrents } from "./torrents";
import { createRpcRequest, parseResult } from "./xml-rpc";

const BASE64_PAYLOAD_FRACTION = 3 / 4;
const XML_OVERHEAD_BYTES = 1024;
/** rTorrent loads a torrent after it has answered. */
const LOAD_CHECK_DELAYS_MS = [0, 200, 600];

/** The limit is a setting, 512 KiB by default. */
async function assertFitsRequestLimit(
	http: HttpClient,
	file: FileContent,
): Promise<void> {
	const limitBytes = parseResult(
		await http.read(createRpcRequest("network.xmlrpc.size_limit")),
		v.number(),
	);
	assertFileSize(
		file,
		(limitBytes - XML_OVERHEAD_BYTES) * BASE64_PAYLOAD_FRACTION,
	);
}

async function loadSource(
	http: HttpClient,
	source: DownloadSource,
	category?: string,
): Promise<void> {
	// The encoding also removes every character that rTorrent's command parser interprets.
	const commands = category
		? [`d.custom1.set=${encodeComponent(category)}`]
		: [];
	const request =
		source.type === "file"
			? createRpcRequest("load.raw_start", ["", source.file.bytes, ...commands])
			: createRpcRequest("load.start", ["", source.url, ...commands]);
	parseResult(
		await http.write({ ...request, timeoutMs: ADD_TIMEOUT_MS }),
		v.number(),
	);
}

async function hasNewTorrent(
	http: HttpClient,
	previousItems: DownloadItem[],
): Promise<boolean> {
	const previousIds = new Set(previousItems.map((item) => item.id));
	for (const delayMs of LOAD_CHECK_DELAYS_MS) {
		await delay(delayMs);
		const { items } = await listTorrents(http);
		if (items.some((item) => !previousIds.has(item.id))) {
			return true;
		}
	}
	return false;
}

/** Compares the `name` entry of the torrent in `file` with the titles of `items`. */
function hasListedName(file: FileContent, items: DownloadItem[]): boolean {
	const [, textAfterKey = ""] = new TextDecoder()
		.decode(file.bytes)
		.split(/4:name\d+:/, 2);
	return items.some((item) => textAfterKey.startsWith(item.title));
}

/** `load` returns 0 for a duplicate and for invalid input too, so only the list shows the outcome. */
export async function addTorrent(
	http: HttpClient,
	source: DownloadSource,
	category?: string,
): Promise<void> {
	if (source.type === "link" && !isMagnetLink(source.url)) {
		// rTorrent fetches a URL in the background, which takes an unknown time.
		return loadSource(http, source, category);
	}
	if (source.type === "file") {
		await assertFitsRequestLimit(http, source.file);
	}
	const { items } = await listTorrents(http);
	await loadSource(http, source, category);
	if (!(await hasNewTorrent(http, items))) {
		const isDuplicate =
			source.type === "link" || hasListedName(source.file, items);
		throw new ServiceError("rejected", {
			reason: isDuplicate ? "duplicate" : "invalidInput",
		});
	}
}
