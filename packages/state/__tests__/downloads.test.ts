import {
	createMemoryStorage,
	createSecretStore,
} from "@palmrack/dev/stand-ins/storage";
import type { DownloadItem, DownloadState } from "@palmrack/models";
import { expect, it } from "vitest";
import { createAppStore } from "../src/app-store";
import { getQueuePauseAtom, reconcileQueuePause } from "../src/downloads";

const CONNECTION_ID = "qbittorrent";
const pauseAtom = getQueuePauseAtom(CONNECTION_ID);

function createItem(id: string, state: DownloadState): DownloadItem {
	return { id, title: id, state, progress: 0 };
}

function createPausedStore(itemIds: string[], elapsedMs: number) {
	const store = createAppStore({
		recordStorage: createMemoryStorage(),
		secretStore: createSecretStore(createMemoryStorage()),
	});
	store.set(pauseAtom, { itemIds, pausedAt: Date.now() - elapsedMs });
	return store;
}

it("drops the ids of items that were resumed or removed elsewhere", () => {
	const store = createPausedStore(["paused", "resumed", "removed"], 60_000);

	reconcileQueuePause(store, CONNECTION_ID, [
		createItem("paused", "paused"),
		createItem("resumed", "downloading"),
	]);

	expect(store.get(pauseAtom).itemIds).toEqual(["paused"]);
});

it("keeps an id while the client may not yet report the pause", () => {
	const store = createPausedStore(["lagging"], 0);

	reconcileQueuePause(store, CONNECTION_ID, [
		createItem("lagging", "downloading"),
	]);

	expect(store.get(pauseAtom).itemIds).toEqual(["lagging"]);
});
