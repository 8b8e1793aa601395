import type {
	DownloadFile,
	DownloadQueue,
	DownloadState,
	List,
} from "@palmrack/models";
import * as v from "valibot";
import { lenient, parseRows, rowsSchema } from "../../http/service-response";
import {
	epochSecondsSchema,
	errorMessageSchema,
	optionalTextSchema,
	quantitySchema,
	recordSchema,
} from "../download-client/fields";
import {
	type PositionedItem,
	sortByQueuePosition,
	sumSpeeds,
} from "../download-client/torrent-items";

const TORRENT_STATES: Record<string, DownloadState> = {
	Downloading: "downloading",
	Seeding: "seeding",
	Paused: "paused",
	Checking: "processing",
	Allocating: "processing",
	Moving: "processing",
	Error: "failed",
};
/** The states that differ once a torrent has all of its data. */
const FINISHED_TORRENT_STATES: Record<string, DownloadState> = {
	...TORRENT_STATES,
	Paused: "completed",
	Queued: "seeding",
};

const torrentSchema = v.object({
	name: v.string(),
	state: v.fallback(v.string(), ""),
	/** From 0 to 100. It is 100 for any torrent in the Error state. */
	progress: quantitySchema,
	total_wanted: quantitySchema,
	download_payload_rate: quantitySchema,
	upload_payload_rate: quantitySchema,
	eta: quantitySchema,
	label: optionalTextSchema,
	time_added: epochSecondsSchema,
	ratio: quantitySchema,
	num_seeds: quantitySchema,
	num_peers: quantitySchema,
	download_location: optionalTextSchema,
	message: errorMessageSchema,
	/** -1 for a seed. */
	queue: lenient(v.pipe(v.number(), v.minValue(0))),
});
const torrentEntrySchema = v.tuple([v.string(), torrentSchema]);
const fileSchema = v.object({
	index: v.number(),
	path: v.string(),
	size: quantitySchema,
});

export const TORRENT_FIELDS = Object.keys(torrentSchema.entries);

export const updateSchema = v.object({
	torrents: recordSchema,
	stats: lenient(
		v.object({
			/** In KiB/s; -1 is unlimited. */
			max_download: quantitySchema,
			free_space: lenient(v.pipe(v.number(), v.minValue(0))),
		}),
	),
});
export const fileStatusSchema = v.object({
	files: v.optional(rowsSchema, []),
	file_progress: v.optional(v.array(quantitySchema), []),
});

function toState(torrent: v.InferOutput<typeof torrentSchema>): DownloadState {
	const states =
		torrent.progress === 100 ? FINISHED_TORRENT_STATES : TORRENT_STATES;
	const state = states[torrent.state] ?? "queued";
	return state === "downloading" && torrent.download_payload_rate === 0
		? "stalled"
		: state;
}

function toPositionedItem([hash, torrent]: v.InferOutput<
	typeof torrentEntrySchema
>): PositionedItem {
	const state = toState(torrent);
	return {
		queuePosition: torrent.queue,
		item: {
			id: hash,
			title: torrent.name,
			state,
			progress: state === "failed" ? 0 : torrent.progress / 100,
			sizeBytes: torrent.total_wanted || undefined,
			downloadBytesPerSecond: torrent.download_payload_rate,
			uploadBytesPerSecond: torrent.upload_payload_rate,
			etaSeconds:
				state === "downloading" && torrent.eta > 0 ? torrent.eta : undefined,
			category: torrent.label,
			addedAt: torrent.time_added,
			ratio: torrent.ratio,
			peerCount: torrent.num_seeds + torrent.num_peers,
			outputDirectory: torrent.download_location,
			errorMessage: state === "failed" ? torrent.message : undefined,
		},
	};
}

export function toQueue(
	{ torrents, stats }: v.InferOutput<typeof updateSchema>,
	isPaused: boolean,
): DownloadQueue {
	const entries = parseRows(
		Object.entries(torrents),
		torrentEntrySchema,
		toPositionedItem,
	);
	const items = sortByQueuePosition(entries.items);
	return {
		items,
		skippedCount: entries.skippedCount,
		isPaused,
		...sumSpeeds(items),
		speedLimitKilobytes: Math.round(stats?.max_download ?? 0),
		freeSpaceBytes: stats?.free_space,
	};
}

export function toFiles({
	files,
	file_progress,
}: v.InferOutput<typeof fileStatusSchema>): List<DownloadFile> {
	return parseRows(files, fileSchema, ({ index, path, size }) => ({
		id: path,
		name: path,
		sizeBytes: size,
		progress: file_progress[index] ?? 0,
	}));
}
