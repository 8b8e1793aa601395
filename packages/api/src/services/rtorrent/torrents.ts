import type { DownloadItem, DownloadState, List } from "@palmrack/models";
import { attempt, zipObject } from "es-toolkit";
import * as v from "valibot";
import type { HttpClient, ReadOptions } from "../../http/service-request";
import { parseRows, rowsSchema } from "../../http/service-response";
import {
	calculateEtaSeconds,
	calculateProgress,
	epochSecondsSchema,
	errorMessageSchema,
	optionalTextSchema,
	quantitySchema,
} from "../download-client/fields";
import { createRpcRequest, parseResult } from "./xml-rpc";

/** Each key is a command. A row of the reply holds their values in this order. */
const torrentSchema = v.object({
	hash: v.string(),
	name: v.string(),
	size_bytes: quantitySchema,
	completed_bytes: quantitySchema,
	"down.rate": quantitySchema,
	state: quantitySchema,
	is_active: quantitySchema,
	/** The label, percent-encoded by convention. */
	custom1: optionalTextSchema,
	"up.rate": quantitySchema,
	/** In thousandths. */
	ratio: quantitySchema,
	peers_connected: quantitySchema,
	hashing: quantitySchema,
	is_meta: quantitySchema,
	"timestamp.started": epochSecondsSchema,
	directory: optionalTextSchema,
	message: errorMessageSchema,
});
const FIELD_NAMES = Object.keys(torrentSchema.entries);

type Torrent = v.InferOutput<typeof torrentSchema>;

function toState(torrent: Torrent, isFinished: boolean): DownloadState {
	if (torrent.hashing > 0) {
		return "processing";
	}
	if (torrent.state > 0 && torrent.is_active > 0) {
		if (isFinished) {
			return "seeding";
		}
		return torrent["down.rate"] > 0 ? "downloading" : "stalled";
	}
	// A tracker's message does not stop a torrent.
	if (torrent.message && !torrent.message.startsWith("Tracker:")) {
		return "failed";
	}
	return isFinished ? "completed" : "paused";
}

function decodeLabel(label: string): string {
	const [, decodedLabel] = attempt(() => decodeURIComponent(label));
	return decodedLabel ?? label;
}

function toItem(torrent: Torrent): DownloadItem {
	// Until a magnet has its metadata, its size is that of a placeholder.
	const sizeBytes = torrent.is_meta > 0 ? 0 : torrent.size_bytes;
	const progress = calculateProgress(torrent.completed_bytes, sizeBytes);
	return {
		id: torrent.hash,
		title: torrent.name,
		state: toState(torrent, progress === 1),
		progress,
		sizeBytes: sizeBytes || undefined,
		downloadBytesPerSecond: torrent["down.rate"],
		uploadBytesPerSecond: torrent["up.rate"],
		etaSeconds: calculateEtaSeconds(
			sizeBytes - torrent.completed_bytes,
			torrent["down.rate"],
		),
		category: torrent.custom1 && decodeLabel(torrent.custom1),
		addedAt: torrent["timestamp.started"],
		ratio: torrent.ratio / 1000,
		peerCount: torrent.peers_connected,
		outputDirectory: torrent.directory,
		errorMessage: torrent.message,
	};
}

export async function listTorrents(
	http: HttpClient,
	options?: ReadOptions,
): Promise<List<DownloadItem>> {
	const commands = FIELD_NAMES.map((name) => `d.${name}=`);
	const response = await http.read(
		createRpcRequest("d.multicall2", ["", "main", ...commands], options),
	);
	const rows = parseResult(response, rowsSchema).map((row) =>
		Array.isArray(row) ? zipObject(FIELD_NAMES, row) : row,
	);
	return parseRows(rows, torrentSchema, toItem);
}
