import { describe, expect, it } from "vitest";
import {
	httpKinds,
	operationsByKind,
} from "../../../../test/support/faults/kind-table";
import { listRepliesByKind } from "./list-replies";
import { startStubbedClient } from "./stubbed-client";

const LIST_WITH_ROW = {
	items: expect.arrayContaining([
		expect.objectContaining({ id: expect.any(String) }),
	]),
	skippedCount: 0,
};

describe.each(httpKinds)("the main list of %s", (kind) => {
	const { requestPattern, identity, irregularFields, createBody } =
		listRepliesByKind[kind];

	async function readRows(rows: object[]) {
		const client = await startStubbedClient(kind, {
			requestPattern,
			body: createBody(rows),
		});
		return operationsByKind[kind].readList(client);
	}

	it("can be empty", async () => {
		expect(await readRows([])).toMatchObject({ items: [], skippedCount: 0 });
	});

	it("keeps a row without optional fields", async () => {
		expect(await readRows([identity])).toMatchObject(LIST_WITH_ROW);
	});

	it("keeps a row with nulls and unknown enum values", async () => {
		expect(await readRows([{ ...identity, ...irregularFields }])).toMatchObject(
			LIST_WITH_ROW,
		);
	});
});
