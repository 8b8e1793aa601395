import { describe, expect, it } from "vitest";
import { shareStructure } from "../src/runtime/share-structure";

interface TestList {
	items: { id: string; title?: string; tags?: string[] }[];
	skippedCount?: number;
}

function shareList(previous: TestList, next: TestList) {
	return shareStructure(previous, next) as TestList;
}

describe("shareStructure", () => {
	it("returns the previous list when nothing has changed", () => {
		const previous = { items: [{ id: "1", tags: ["hdr"] }] };

		const list = shareList(previous, structuredClone(previous));

		expect(list).toBe(previous);
	});

	it("reuses an item whose index a removal has shifted", () => {
		const previous = { items: [{ id: "1" }, { id: "2" }] };

		const list = shareList(previous, { items: [{ id: "2" }] });

		expect(list.items[0]).toBe(previous.items[1]);
	});

	it("reuses a snapshot's item that lacks an undefined field", () => {
		const previous = { items: [{ id: "1" }] };

		const list = shareList(previous, {
			items: [{ id: "1", title: undefined }],
		});

		expect(list).toBe(previous);
	});

	it.each<[string, TestList]>([
		["a changed field", { items: [{ id: "1", title: "Tide" }, { id: "2" }] }],
		["a removed field", { items: [{ id: "1" }, { id: "2" }] }],
		["a removed last item", { items: [{ id: "1", title: "Drift" }] }],
		[
			"a change outside the items",
			{ items: [{ id: "1", title: "Drift" }, { id: "2" }], skippedCount: 1 },
		],
	])("applies %s", (_change, next) => {
		const previous = { items: [{ id: "1", title: "Drift" }, { id: "2" }] };

		const list = shareList(previous, next);

		expect(list).toEqual(next);
	});
});
