import type { DownloadState } from "@palmrack/models";
import * as v from "valibot";
import { lenient } from "../../http/service-response";
import {
	epochSecondsSchema,
	optionalTextSchema,
	quantitySchema,
} from "../download-client/fields";
import type { PositionedItem } from "../download-client/torrent-items";

const UNKNOWN_ETA_SECONDS = 8_640_000;

const TORRENT_STATES: Record<string, DownloadState> = {
	downloading: "downloading",
	forcedDL: "downloading",
	metaDL: "downloading",
	forcedMetaDL: "downloading",
	stalledDL: "stalled",
	queuedDL: "queued",
	pausedDL: "paused",
	stoppedDL: "paused",
	uploading: "seeding",
	forcedUP: "seeding",
	stalledUP: "seeding",
	queuedUP: "seeding",
	pausedUP: "completed",
	stoppedUP: "completed",
	allocating: "processing",
	checkingDL: "processing",
	checkingUP: "processing",
	checkingResumeData: "processing",
	moving: "processing",
	error: "failed",
	missingFiles: "failed",
};

const torrentSchema = v.object({
	name: v.string(),
	state: v.fallback(v.string(), ""),
	progress: quantitySchema,
	size: quantitySchema,
	dlspeed: quantitySchema,
	upspeed: quantitySchema,
	eta: lenient(
		v.pipe(v.number(), v.minValue(1), v.ltValue(UNKNOWN_ETA_SECONDS)),
	),
	category: optionalTextSchema,
	added_on: epochSecondsSchema,
	ratio: quantitySchema,
	num_seeds: quantitySchema,
	num_leechs: quantitySchema,
	save_path: optionalTextSchema,
	/** Starts at 1. It is 0 or -1 for a seed, and when queueing is off. */
	priority: quantitySchema,
});

/** Returns undefined when `fields` has no name. */
export function parseTorrent(
	hash: string,
	fields: unknown,
): PositionedItem | undefined {
	const { success, output: torrent } = v.safeParse(torrentSchema, fields);
	if (!success) {
		return undefined;
	}
	return {
		queuePosition: torrent.priority || undefined,
		item: {
			id: hash,
			title: torrent.name,
			state: TORRENT_STATES[torrent.state] ?? "queued",
			progress: torrent.progress,
			sizeBytes: torrent.size || undefined,
			downloadBytesPerSecond: torrent.dlspeed,
			uploadBytesPerSecond: torrent.upspeed,
			// A seed's ETA counts down to its share limit.
			etaSeconds: torrent.progress < 1 ? torrent.eta : undefined,
			category: torrent.category,
			addedAt: torrent.added_on,
			ratio: torrent.ratio,
			peerCount: torrent.num_seeds + torrent.num_leechs,
			outputDirectory: torrent.save_path,
		},
	};
}
