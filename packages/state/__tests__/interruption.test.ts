import { describe, expect, it } from "vitest";
import { type AppStore, deleteConnectionAtom } from "../src";
import { interruptAtEachWrite } from "./interrupt-writes";
import {
	listAuthenticatedIds,
	listMismatchedConnections,
	saveConnection,
} from "./stored-connections";

async function saveConnections(store: AppStore): Promise<void> {
	for (const id of ["first", "target", "target2"]) {
		await saveConnection(store, id);
	}
}

const changeHost = (store: AppStore) =>
	saveConnection(store, "target", "https://other.example.test");

describe.each([
	["adding a connection", (store: AppStore) => saveConnection(store, "new")],
	["changing a connection's host and key", changeHost],
	[
		"deleting a connection",
		(store: AppStore) => store.set(deleteConnectionAtom, "target"),
	],
])("an interruption while %s", (_description, operation) => {
	it("loses no other connection or its key", async () => {
		const stores = await interruptAtEachWrite(saveConnections, operation);

		for (const store of stores) {
			expect(listAuthenticatedIds(store)).toEqual(
				expect.arrayContaining(["first", "target2"]),
			);
		}
	});

	it("pairs no key with another host", async () => {
		const stores = await interruptAtEachWrite(saveConnections, operation);

		expect(stores.flatMap(listMismatchedConnections)).toEqual([]);
	});
});

it("an interrupted edit leaves the connection with its old or new key", async () => {
	const stores = await interruptAtEachWrite(saveConnections, changeHost);

	for (const store of stores) {
		expect(listAuthenticatedIds(store)).toContain("target");
	}
});
