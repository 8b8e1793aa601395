import { throttle } from "es-toolkit";
import * as v from "valibot";
import { type KeyValueStore, removeKeysWithPrefix } from "./storage";

/** Increment when a stored model changes shape. Older snapshots are then fetched again. */
const SNAPSHOT_VERSION = 1;
const WRITE_INTERVAL_MS = 5_000;
export const SNAPSHOT_STALE_AFTER_MS = 30 * 60_000;

const snapshotSchema = v.pipe(
	v.string(),
	v.parseJson(),
	v.object({
		version: v.literal(SNAPSHOT_VERSION),
		fetchedAt: v.number(),
		data: v.unknown(),
	}),
);

export interface CachedSnapshot<Data> {
	data: Data;
	/** Epoch milliseconds. */
	fetchedAt: number;
}

/** Cards and widgets grey out a stale snapshot. */
export function isSnapshotStale(fetchedAt: number, now: number): boolean {
	return now - fetchedAt >= SNAPSHOT_STALE_AFTER_MS;
}

/** Keeps the last fetched model of each resource, and writes at most every 5 s. */
export class SnapshotStore {
	private readonly storage: KeyValueStore;
	private readonly pendingSnapshots = new Map<
		string,
		CachedSnapshot<unknown>
	>();
	private readonly listeners = new Set<() => void>();
	private readonly scheduleFlush = throttle(
		() => this.flush(),
		WRITE_INTERVAL_MS,
		{ edges: ["trailing"] },
	);

	constructor(storage: KeyValueStore) {
		this.storage = storage;
	}

	/** `data` is not validated: this app version wrote it, and validation would delay the first paint. */
	read<Data>(
		connectionId: string,
		resource: string,
	): CachedSnapshot<Data> | undefined {
		const key = `${connectionId}/${resource}`;
		const snapshot =
			this.pendingSnapshots.get(key) ??
			v.parse(
				v.fallback(v.optional(snapshotSchema), undefined),
				this.storage.getString(key),
			);
		return snapshot as CachedSnapshot<Data> | undefined;
	}

	write(
		connectionId: string,
		resource: string,
		snapshot: CachedSnapshot<unknown>,
	): void {
		this.pendingSnapshots.set(`${connectionId}/${resource}`, snapshot);
		this.scheduleFlush();
		this.notifyListeners();
	}

	/** Calls `listener` after each write and removal. Returns the unsubscribe function. */
	subscribe(listener: () => void): () => void {
		this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	}

	flush(): void {
		this.scheduleFlush.cancel();
		for (const [key, snapshot] of this.pendingSnapshots) {
			this.storage.set(
				key,
				JSON.stringify({ version: SNAPSHOT_VERSION, ...snapshot }),
			);
		}
		this.pendingSnapshots.clear();
	}

	removeConnection(connectionId: string): void {
		this.flush();
		removeKeysWithPrefix(this.storage, `${connectionId}/`);
		this.notifyListeners();
	}

	clear(): void {
		this.pendingSnapshots.clear();
		this.storage.clearAll();
		this.notifyListeners();
	}

	private notifyListeners(): void {
		for (const listener of this.listeners) {
			listener();
		}
	}
}
