import { describe, expect, it } from "vitest";
import { type AppStore, connectionsAtom, deleteConnectionAtom } from "../src";
import { exportSettings } from "../src/settings-file";
import { interruptAtEachWrite } from "./interrupt-writes";
import {
	importText,
	listAuthenticatedIds,
	listMismatchedConnections,
	saveHosts,
} from "./stored-connections";
import { createDevice } from "./support";

function saveInitialConnections(store: AppStore): Promise<void> {
	// One id is a prefix of another, because secrets are removed by key prefix.
	return saveHosts(store, {
		first: "a.test",
		target: "b.test",
		target2: "c.test",
	});
}

function changeHost(store: AppStore): Promise<void> {
	return saveHosts(store, { target: "d.test" });
}

async function importFromOtherDevice(store: AppStore): Promise<void> {
	const sourceStore = createDevice().launch();
	await saveHosts(sourceStore, {
		target: "d.test",
		admin: "e.test",
		guest: "e.test",
	});
	importText(store, exportSettings(sourceStore));
}

describe.each([
	[
		"adding a connection",
		(store: AppStore) => saveHosts(store, { added: "d.test" }),
	],
	["changing a connection's host and key", changeHost],
	[
		"deleting a connection",
		(store: AppStore) => store.set(deleteConnectionAtom, "target"),
	],
	["importing settings", importFromOtherDevice],
])("an interruption while %s", (_description, operation) => {
	it("loses no other connection or its key", async () => {
		const stores = await interruptAtEachWrite(
			saveInitialConnections,
			operation,
		);

		for (const store of stores) {
			expect(listAuthenticatedIds(store)).toEqual(
				expect.arrayContaining(["first", "target2"]),
			);
		}
	});

	it("pairs no key with another host", async () => {
		const stores = await interruptAtEachWrite(
			saveInitialConnections,
			operation,
		);

		expect(stores.flatMap(listMismatchedConnections)).toEqual([]);
	});
});

it("an interrupted edit leaves the connection with its old or new key", async () => {
	const stores = await interruptAtEachWrite(saveInitialConnections, changeHost);

	for (const store of stores) {
		expect(listAuthenticatedIds(store)).toContain("target");
	}
});

it("importing again completes an interrupted import", async () => {
	const stores = await interruptAtEachWrite(
		saveInitialConnections,
		importFromOtherDevice,
	);

	await Promise.all(stores.map(importFromOtherDevice));

	for (const store of stores) {
		expect(store.get(connectionsAtom).map(({ id }) => id)).toEqual([
			"first",
			"target",
			"target2",
			"admin",
			"guest",
		]);
	}
});
