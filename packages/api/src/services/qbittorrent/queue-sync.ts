import type { DownloadQueue } from "@palmrack/models";
import { compact } from "es-toolkit";
import pLimit from "p-limit";
import * as v from "valibot";
import type { ReadOptions } from "../../http/service-request";
import { lenient, parseValue } from "../../http/service-response";
import type { ServiceContext, ServiceStatus } from "../../service-definition";
import {
	quantitySchema,
	recordSchema,
	toKilobytes,
} from "../download-client/fields";
import { areAllItemsPaused } from "../download-client/item-pause";
import {
	type PositionedItem,
	sortByQueuePosition,
} from "../download-client/torrent-items";
import { parseTorrent } from "./torrent";

const updateSchema = v.object({
	rid: v.number(),
	full_update: v.fallback(v.boolean(), false),
	torrents: v.optional(v.record(v.string(), v.fallback(recordSchema, {})), {}),
	torrents_removed: v.fallback(v.array(v.string()), []),
	server_state: v.fallback(recordSchema, {}),
});
const serverStateSchema = v.object({
	dl_info_speed: quantitySchema,
	up_info_speed: quantitySchema,
	dl_rate_limit: quantitySchema,
	free_space_on_disk: quantitySchema,
	/** Since 5.3. True means paused. */
	session_state: lenient(v.boolean()),
});

interface SyncedTorrent {
	fields: Record<string, unknown>;
	entry?: PositionedItem;
}

/** Maintains the queue from the partial updates of `/sync/maindata`. */
export class QueueSync {
	private readonly context: ServiceContext;
	/** An update is relative to the previous one, so two requests must not overlap. */
	private readonly runExclusively = pLimit(1);
	private readonly torrentsByHash = new Map<string, SyncedTorrent>();
	private serverFields: Record<string, unknown> = {};
	private responseId = 0;
	private syncedStatus?: ServiceStatus;

	constructor(context: ServiceContext) {
		this.context = context;
	}

	readQueue(options?: ReadOptions): Promise<DownloadQueue> {
		return this.runExclusively(async () => {
			await this.fetchUpdate(options);
			return this.buildQueue();
		});
	}

	async hasGlobalPause(): Promise<boolean> {
		await this.readQueue();
		return "session_state" in this.serverFields;
	}

	private async fetchUpdate(options?: ReadOptions): Promise<void> {
		// Each host has its own session and response ids, and each host selection yields a new status.
		const status = await this.context.getProbedStatus();
		const response = await this.context.http.read({
			path: "/api/v2/sync/maindata",
			query: { rid: status === this.syncedStatus ? this.responseId : 0 },
			...options,
		});
		this.applyUpdate(response.parse(updateSchema));
		this.syncedStatus = status;
	}

	private applyUpdate(update: v.InferOutput<typeof updateSchema>): void {
		if (update.full_update) {
			this.torrentsByHash.clear();
			this.serverFields = {};
		}
		for (const hash of update.torrents_removed) {
			this.torrentsByHash.delete(hash);
		}
		for (const [hash, changes] of Object.entries(update.torrents)) {
			const fields = { ...this.torrentsByHash.get(hash)?.fields, ...changes };
			this.torrentsByHash.set(hash, {
				fields,
				entry: parseTorrent(hash, fields),
			});
		}
		this.serverFields = { ...this.serverFields, ...update.server_state };
		this.responseId = update.rid;
	}

	private buildQueue(): DownloadQueue {
		const server = parseValue(serverStateSchema, this.serverFields);
		const items = sortByQueuePosition(
			compact([...this.torrentsByHash.values()].map(({ entry }) => entry)),
		);
		return {
			items,
			skippedCount: this.torrentsByHash.size - items.length,
			isPaused: server.session_state ?? areAllItemsPaused(items),
			downloadBytesPerSecond: server.dl_info_speed,
			uploadBytesPerSecond: server.up_info_speed,
			speedLimitKilobytes: toKilobytes(server.dl_rate_limit),
			// The first updates of a session report 0, before the disk has been checked.
			freeSpaceBytes: server.free_space_on_disk || undefined,
		};
	}
}
