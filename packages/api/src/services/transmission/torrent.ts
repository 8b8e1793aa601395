import type { DownloadState } from "@palmrack/models";
import * as v from "valibot";
import { lenient } from "../../http/service-response";
import {
	epochSecondsSchema,
	errorMessageSchema,
	optionalTextSchema,
	quantitySchema,
} from "../download-client/fields";
import type { PositionedItem } from "../download-client/torrent-items";

/** Indexed by `status`: stopped, check queued, checking, download queued, downloading, seed queued, seeding. */
const TORRENT_STATES: DownloadState[] = [
	"paused",
	"processing",
	"processing",
	"queued",
	"downloading",
	"seeding",
	"seeding",
];

/** Lower values of `error` come from a tracker, and do not stop the torrent. */
const LOCAL_ERROR = 3;

export const torrentSchema = v.object({
	id: lenient(v.number()),
	hashString: v.string(),
	name: v.string(),
	status: v.fallback(v.number(), -1),
	percentDone: quantitySchema,
	sizeWhenDone: quantitySchema,
	rateDownload: quantitySchema,
	rateUpload: quantitySchema,
	eta: quantitySchema,
	labels: v.fallback(v.array(v.string()), []),
	addedDate: epochSecondsSchema,
	uploadRatio: quantitySchema,
	peersConnected: quantitySchema,
	downloadDir: optionalTextSchema,
	error: quantitySchema,
	errorString: errorMessageSchema,
	queuePosition: lenient(v.number()),
});

type Torrent = v.InferOutput<typeof torrentSchema>;

export interface TorrentEntry extends PositionedItem {
	/** Identifies the torrent in `removed`. It changes when Transmission restarts. */
	numericId?: number;
}

function toState(torrent: Torrent, progress: number): DownloadState {
	const state = TORRENT_STATES[torrent.status] ?? "queued";
	if (torrent.error === LOCAL_ERROR) {
		return "failed";
	}
	if (state === "paused" && progress === 1) {
		return "completed";
	}
	return state === "downloading" && torrent.rateDownload === 0
		? "stalled"
		: state;
}

export function toTorrentEntry(torrent: Torrent): TorrentEntry {
	// A magnet without metadata can report that all of its 0 bytes are done.
	const progress = torrent.sizeWhenDone > 0 ? torrent.percentDone : 0;
	return {
		numericId: torrent.id,
		queuePosition: torrent.queuePosition,
		item: {
			id: torrent.hashString,
			title: torrent.name,
			state: toState(torrent, progress),
			progress,
			sizeBytes: torrent.sizeWhenDone || undefined,
			downloadBytesPerSecond: torrent.rateDownload,
			uploadBytesPerSecond: torrent.rateUpload,
			etaSeconds: progress < 1 && torrent.eta > 0 ? torrent.eta : undefined,
			category: torrent.labels[0],
			addedAt: torrent.addedDate,
			ratio: torrent.uploadRatio,
			peerCount: torrent.peersConnected,
			outputDirectory: torrent.downloadDir,
			errorMessage: torrent.errorString,
		},
	};
}
