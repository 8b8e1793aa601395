import { createMemoryStorage } from "@palmrack/dev/stand-ins/storage";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { SnapshotStore } from "../src";

const LARGE_DATA = "x".repeat(600_000);

/** Stores a large snapshot with `fetchedAt` 1, and leaves one with `fetchedAt` 2 pending. */
function updateStoredSnapshot() {
	const storage = createMemoryStorage();
	const snapshots = new SnapshotStore(storage);
	snapshots.write("deluge", "queue", { data: LARGE_DATA, fetchedAt: 1 });
	vi.runAllTimers();
	snapshots.write("deluge", "queue", { data: LARGE_DATA, fetchedAt: 2 });
	const readStoredSnapshot = () =>
		new SnapshotStore(storage).read("deluge", "queue");
	return { snapshots, readStoredSnapshot };
}

beforeEach(() => {
	vi.useFakeTimers();
});
afterEach(() => {
	vi.useRealTimers();
});

describe("an update of a large snapshot", () => {
	it("is not written within 20 s of the last write", () => {
		const { readStoredSnapshot } = updateStoredSnapshot();

		vi.advanceTimersByTime(20_000);

		expect(readStoredSnapshot()?.fetchedAt).toBe(1);
	});

	it("is written within a minute, without a further update", () => {
		const { readStoredSnapshot } = updateStoredSnapshot();

		vi.advanceTimersByTime(60_000);

		expect(readStoredSnapshot()?.fetchedAt).toBe(2);
	});

	it("is written at once by flush", () => {
		const { snapshots, readStoredSnapshot } = updateStoredSnapshot();

		snapshots.flush();

		expect(readStoredSnapshot()?.fetchedAt).toBe(2);
	});
});
