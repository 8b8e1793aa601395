import {
	createMemoryStorage,
	createSecretStore,
} from "@palmrack/dev/stand-ins/storage";
import { expect, it } from "vitest";
import { createAppStore } from "../src/app-store";
import {
	clearCombinedPause,
	listCombinedPauseItemIds,
	recordCombinedPause,
} from "../src/combined-pause";
import { filterPausedItemIds, getQueuePauseAtom } from "../src/downloads";

const CONNECTION_ID = "qbittorrent";
const queuePauseAtom = getQueuePauseAtom(CONNECTION_ID);

/** The client's own Pause All stopped "earlier", and the combined pause stopped "first" and "second". */
function createPausedStore() {
	const secretStore = createSecretStore(createMemoryStorage());
	const store = createAppStore({
		recordStorage: createMemoryStorage(),
		secretStore,
	});
	store.set(queuePauseAtom, {
		itemIds: ["earlier", "first", "second"],
		pausedAt: 0,
	});
	recordCombinedPause(store, CONNECTION_ID, ["first", "second"]);
	return store;
}

it("omits an item that the user has toggled since the pause", () => {
	const store = createPausedStore();

	filterPausedItemIds(store, CONNECTION_ID, (itemId) => itemId !== "first");

	expect(listCombinedPauseItemIds(store, CONNECTION_ID)).toEqual(["second"]);
});

it("leaves the client's own pause record when it is cleared", () => {
	const store = createPausedStore();

	clearCombinedPause(store, CONNECTION_ID);

	expect(store.get(queuePauseAtom).itemIds).toEqual(["earlier"]);
});
