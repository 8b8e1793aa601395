import type { DownloadQueue } from "@palmrack/models";
import { sortBy } from "es-toolkit";
import pLimit from "p-limit";
import * as v from "valibot";
import type { HttpClient, ReadOptions } from "../../http/service-request";
import { lenient, parseRows, rowsSchema } from "../../http/service-response";
import {
	optionalTextSchema,
	quantitySchema,
	toKilobytes,
} from "../download-client/fields";
import { areAllItemsPaused } from "../download-client/item-pause";
import {
	sortByQueuePosition,
	sumSpeeds,
} from "../download-client/torrent-items";
import { BYTES_PER_SPEED_UNIT, createRpcRequest, parseArguments } from "./rpc";
import { type TorrentEntry, torrentSchema, toTorrentEntry } from "./torrent";

/** "recently-active" covers 60 s, of which a request can use 15 s before it times out. */
const MAX_POLL_GAP_MS = 45_000;

const sessionSchema = v.object({
	"session-id": optionalTextSchema,
	"speed-limit-down": quantitySchema,
	"speed-limit-down-enabled": lenient(v.boolean()),
	"alt-speed-down": quantitySchema,
	"alt-speed-enabled": lenient(v.boolean()),
	"download-dir-free-space": lenient(v.pipe(v.number(), v.minValue(0))),
});
const torrentsSchema = v.object({
	torrents: rowsSchema,
	removed: v.fallback(v.array(v.number()), []),
});

function getSpeedLimit(session: v.InferOutput<typeof sessionSchema>): number {
	if (session["alt-speed-enabled"]) {
		return session["alt-speed-down"];
	}
	return session["speed-limit-down-enabled"] ? session["speed-limit-down"] : 0;
}

/** Maintains the queue from a full list, followed by polls for the recently active torrents. */
export class QueueSync {
	private readonly http: HttpClient;
	/** A partial list is applied to the previous one, so two requests must not overlap. */
	private readonly runExclusively = pLimit(1);
	private readonly entriesByHash = new Map<string, TorrentEntry>();
	private skippedCount = 0;
	private editCount = 0;
	private lastPoll?: {
		startedAt: number;
		editCount: number;
		sessionId?: string;
	};

	constructor(http: HttpClient) {
		this.http = http;
	}

	/** Makes the next poll fetch the full list, because an edit does not always count as activity. */
	recordEdit(): void {
		this.editCount++;
	}

	readQueue(options?: ReadOptions): Promise<DownloadQueue> {
		return this.runExclusively(async () => {
			const request = createRpcRequest(
				"session-get",
				{ fields: Object.keys(sessionSchema.entries) },
				options,
			);
			const session = parseArguments(
				await this.http.read(request),
				sessionSchema,
			);
			await this.pollTorrents(session["session-id"], options);
			const items = sortByQueuePosition(this.entriesByHash.values());
			return {
				items,
				skippedCount: this.skippedCount,
				isPaused: areAllItemsPaused(items),
				...sumSpeeds(items),
				speedLimitKilobytes: toKilobytes(
					getSpeedLimit(session) * BYTES_PER_SPEED_UNIT,
				),
				freeSpaceBytes: session["download-dir-free-space"],
			};
		});
	}

	private async pollTorrents(
		sessionId: string | undefined,
		options?: ReadOptions,
	): Promise<void> {
		const poll = {
			startedAt: Date.now(),
			editCount: this.editCount,
			sessionId,
		};
		// A restart changes the session id and renumbers the torrents.
		const isPartial =
			this.lastPoll?.editCount === poll.editCount &&
			this.lastPoll.sessionId === sessionId &&
			poll.startedAt - this.lastPoll.startedAt < MAX_POLL_GAP_MS;
		const request = createRpcRequest(
			"torrent-get",
			{
				fields: Object.keys(torrentSchema.entries),
				ids: isPartial ? "recently-active" : undefined,
			},
			options,
		);
		const { torrents, removed } = parseArguments(
			await this.http.read(request),
			torrentsSchema,
		);
		const entries = parseRows(torrents, torrentSchema, toTorrentEntry);
		if (!isPartial) {
			this.entriesByHash.clear();
			this.skippedCount = entries.skippedCount;
		}
		this.removeEntries(new Set(removed));
		for (const entry of entries.items) {
			this.entriesByHash.set(entry.item.id, entry);
		}
		this.lastPoll = poll;
	}

	/** A removal shifts the later queue positions, and a partial list can omit the shifted torrents. */
	private removeEntries(numericIds: Set<number | undefined>): void {
		if (numericIds.size === 0) {
			return;
		}
		let removedCount = 0;
		for (const entry of sortBy(
			[...this.entriesByHash.values()],
			["queuePosition"],
		)) {
			if (numericIds.has(entry.numericId)) {
				this.entriesByHash.delete(entry.item.id);
				removedCount++;
			} else if (entry.queuePosition !== undefined) {
				entry.queuePosition -= removedCount;
			}
		}
	}
}
