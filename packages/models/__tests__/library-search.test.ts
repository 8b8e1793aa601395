import { describe, expect, it } from "vitest";
import { createLibraryKeys, type LibraryItem, sortItemsByTitle } from "../src";
import {
	listNewestItems,
	mergeLookupResults,
	searchLibraries,
} from "../src/library/search";

function createItem(title: string): LibraryItem {
	return {
		id: title,
		title,
		...createLibraryKeys(title),
		isMonitored: true,
		fileCount: 0,
		expectedCount: 1,
	};
}

function createLibrary(connectionId: string, titles: string[]) {
	return { connectionId, items: sortItemsByTitle(titles.map(createItem)) };
}

describe("searchLibraries", () => {
	it("ranks the whole title, then its start, then a word's start, across libraries", () => {
		const libraries = [
			createLibrary("movies", ["Adrift", "Driftwood"]),
			createLibrary("series", ["Continental Drift", "Drift", "Foxglove"]),
		];

		const { matches } = searchLibraries(libraries, "drift", 10);

		expect(matches.map(({ item }) => item.title)).toEqual([
			"Drift",
			"Driftwood",
			"Continental Drift",
			"Adrift",
		]);
	});

	it("keeps the best match within the limit, and counts the rest", () => {
		const libraries = [createLibrary("movies", ["Abrupt", "Backup", "Up"])];

		expect(searchLibraries(libraries, "up", 1)).toMatchObject({
			matches: [{ item: { title: "Up" } }],
			totalCount: 3,
		});
	});

	it("matches the words of a term in any order", () => {
		const libraries = [
			createLibrary("movies", ["Salt and Static", "Salt Road"]),
		];

		expect(searchLibraries(libraries, "static salt", 10).matches).toMatchObject(
			[{ item: { title: "Salt and Static" } }],
		);
	});

	it("lists a title once for each library that holds it", () => {
		const libraries = [
			createLibrary("hd", ["Élan"]),
			createLibrary("4k", ["Élan"]),
		];

		const { matches } = searchLibraries(libraries, "ELAN", 10);

		expect(matches.map(({ connectionId }) => connectionId)).toEqual([
			"hd",
			"4k",
		]);
	});
});

describe("mergeLookupResults", () => {
	const createLookup = (connectionId: string, titles: string[]) => ({
		connectionId,
		items: titles.map((title) => ({ id: title, title, libraryItemId: title })),
	});

	it("interleaves the managers' results", () => {
		const lookups = [
			createLookup("movies", ["M1", "M2", "M3"]),
			createLookup("series", ["S1"]),
		];

		expect(
			mergeLookupResults(lookups, []).map(({ result }) => result.title),
		).toEqual(["M1", "S1", "M2", "M3"]);
	});

	it("omits a title only for the library in which it is already shown", () => {
		const lookups = [
			createLookup("hd", ["Drift"]),
			createLookup("4k", ["Drift"]),
		];

		expect(
			mergeLookupResults(lookups, [
				{ connectionId: "hd", item: createItem("Drift") },
			]),
		).toMatchObject([{ connectionId: "4k" }]);
	});
});

describe("listNewestItems", () => {
	it("returns the latest additions of all libraries", () => {
		const createDatedLibrary = (
			connectionId: string,
			addedTimes: number[],
		) => ({
			connectionId,
			items: addedTimes.map((addedAt) => ({
				...createItem(`Title ${addedAt}`),
				addedAt,
			})),
		});
		const libraries = [
			createDatedLibrary("movies", [1, 5, 3]),
			createDatedLibrary("series", [2, 4]),
		];

		expect(
			listNewestItems(libraries, 2).map(({ item }) => item.addedAt),
		).toEqual([5, 4]);
	});
});
