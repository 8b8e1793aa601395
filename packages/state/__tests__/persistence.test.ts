import { createMemoryStorage } from "@palmrack/dev/stand-ins/storage";
import { describe, expect, it, vi } from "vitest";
import {
	connectionsAtom,
	deleteConnectionAtom,
	getAlertEventsAtom,
	persistenceAtom,
	preferencesAtom,
	SnapshotStore,
} from "../src";
import { createDevice, saveConnection } from "./support";

describe("an unreadable record", () => {
	it("does not affect the other connections", async () => {
		const device = createDevice();
		await saveConnection(device.launch(), "intact");
		device.recordStorage.set("connection/damaged", "{");

		const store = device.launch();

		expect(store.get(connectionsAtom).map(({ id }) => id)).toEqual(["intact"]);
		expect(store.get(persistenceAtom).records.countUnreadable()).toBe(1);
	});

	it("is kept when its key is written again", () => {
		const device = createDevice();
		const newerRecord = '{"version":2,"value":{}}';
		device.recordStorage.set("preferences", newerRecord);

		device.launch().set(preferencesAtom, { classicLayout: true });

		expect(
			device.recordStorage.getAllKeys().map(device.recordStorage.getString),
		).toContain(newerRecord);
	});
});

describe("the secure store", () => {
	const listSecretKeys = (device) =>
		device.secretStore.storage.getAllKeys().filter((key) => key !== "index");

	it("holds only the latest secrets of an edited connection", async () => {
		const device = createDevice();
		const store = device.launch();
		await saveConnection(store, "sonarr");

		await saveConnection(store, "sonarr", { apiKey: "rotated" });

		expect(listSecretKeys(device)).toEqual([
			store.get(connectionsAtom)[0].secretRef,
		]);
	});

	it("loses only the deleted connection's secrets", async () => {
		const device = createDevice();
		const store = device.launch();
		await saveConnection(store, "sonarr");
		await saveConnection(store, "sonarr-4k");

		await store.set(deleteConnectionAtom, "sonarr");

		expect(listSecretKeys(device)).toEqual([
			expect.stringMatching(/^sonarr-4k\./),
		]);
	});

	it("is purged on the first launch after a reinstall", async () => {
		const device = createDevice();
		await saveConnection(device.launch(), "sonarr");
		device.recordStorage.clearAll();

		device.launch();

		await vi.waitFor(() => expect(listSecretKeys(device)).toEqual([]));
	});
});

it("forgets a deleted connection's state without a restart", async () => {
	const store = createDevice().launch();
	await saveConnection(store, "sonarr");
	store.set(getAlertEventsAtom("sonarr"), ["grab"]);

	await store.set(deleteConnectionAtom, "sonarr");

	expect(store.get(getAlertEventsAtom("sonarr"))).toEqual([]);
});

describe("snapshots", () => {
	it("are written once for a burst of updates", () => {
		vi.useFakeTimers();
		const storage = createMemoryStorage();
		const setValue = vi.spyOn(storage, "set");
		const snapshots = new SnapshotStore(storage);

		snapshots.write("sonarr", "queue", { data: "first", fetchedAt: 1 });
		snapshots.write("sonarr", "queue", { data: "second", fetchedAt: 2 });
		vi.runAllTimers();
		vi.useRealTimers();

		expect(setValue).toHaveBeenCalledOnce();
		expect(new SnapshotStore(storage).read("sonarr", "queue").data).toBe(
			"second",
		);
	});

	it.each(["{", '{"version":0,"fetchedAt":1,"data":[]}'])(
		"ignore the stored text %s",
		(text) => {
			const storage = createMemoryStorage();
			storage.set("sonarr/queue", text);

			expect(
				new SnapshotStore(storage).read("sonarr", "queue"),
			).toBeUndefined();
		},
	);
});
