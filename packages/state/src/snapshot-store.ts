import * as v from "valibot";
import { type KeyValueStore, removeKeysWithPrefix } from "./storage";

/** Increment when a stored model changes shape. Older snapshots are then fetched again. */
const SNAPSHOT_VERSION = 1;
const WRITE_INTERVAL_MS = 5_000;
/** A polled queue of 2,000 torrents is then rewritten about twice a minute. */
const REWRITE_CHARACTERS_PER_MS = 20;
const MAX_REWRITE_DELAY_MS = 60_000;
/** Each opened title has snapshots of its own, so the store would otherwise only grow. */
const SNAPSHOT_EXPIRES_AFTER_MS = 90 * 24 * 60 * 60_000;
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

/**
 * Keeps the last fetched model of each resource. It writes at most every 5 s, and
 * a large snapshot less often, because serializing one blocks the JavaScript thread.
 */
export class SnapshotStore {
	private readonly storage: KeyValueStore;
	private readonly pendingSnapshots = new Map<
		string,
		CachedSnapshot<unknown>
	>();
	private readonly listeners = new Set<() => void>();
	/** By key, the epoch milliseconds before which only `flush` writes it again. */
	private readonly nextWriteTimes = new Map<string, number>();
	private writeTimer: ReturnType<typeof setTimeout> | undefined;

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
			this.pendingSnapshots.get(key) ?? this.readStoredSnapshot(key);
		return snapshot as CachedSnapshot<Data> | undefined;
	}

	write(
		connectionId: string,
		resource: string,
		snapshot: CachedSnapshot<unknown>,
	): void {
		this.pendingSnapshots.set(`${connectionId}/${resource}`, snapshot);
		this.scheduleWrite();
		this.notifyListeners();
	}

	/** Calls `listener` after each write and removal. Returns the unsubscribe function. */
	subscribe(listener: () => void): () => void {
		this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	}

	/** Writes every pending snapshot now. */
	flush(): void {
		this.storeSnapshotsDueBy(Infinity);
	}

	removeConnection(connectionId: string): void {
		this.flush();
		removeKeysWithPrefix(this.storage, `${connectionId}/`);
		this.notifyListeners();
	}

	/** Also removes the snapshots of other versions. It parses each one, so call it only in the background. */
	removeExpired(): void {
		const oldestFetchedAt = Date.now() - SNAPSHOT_EXPIRES_AFTER_MS;
		for (const key of this.storage.getAllKeys()) {
			if ((this.readStoredSnapshot(key)?.fetchedAt ?? 0) < oldestFetchedAt) {
				this.storage.remove(key);
			}
		}
	}

	clear(): void {
		this.pendingSnapshots.clear();
		this.storage.clearAll();
		this.notifyListeners();
	}

	private readStoredSnapshot(key: string): CachedSnapshot<unknown> | undefined {
		return v.parse(
			v.fallback(v.optional(snapshotSchema), undefined),
			this.storage.getString(key),
		);
	}

	private scheduleWrite(): void {
		this.writeTimer ??= setTimeout(
			() => this.storeSnapshotsDueBy(Date.now()),
			WRITE_INTERVAL_MS,
		);
	}

	private storeSnapshotsDueBy(dueAt: number): void {
		clearTimeout(this.writeTimer);
		this.writeTimer = undefined;
		for (const [key, snapshot] of this.pendingSnapshots) {
			if ((this.nextWriteTimes.get(key) ?? 0) <= dueAt) {
				this.storeSnapshot(key, snapshot);
			} else {
				this.scheduleWrite();
			}
		}
	}

	private storeSnapshot(key: string, snapshot: CachedSnapshot<unknown>): void {
		const text = JSON.stringify({ version: SNAPSHOT_VERSION, ...snapshot });
		this.storage.set(key, text);
		this.pendingSnapshots.delete(key);
		const delayMs = Math.min(
			text.length / REWRITE_CHARACTERS_PER_MS,
			MAX_REWRITE_DELAY_MS,
		);
		this.nextWriteTimes.set(key, Date.now() + delayMs);
	}

	private notifyListeners(): void {
		for (const listener of this.listeners) {
			listener();
		}
	}
}
