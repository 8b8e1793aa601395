import { describe, expect, it } from "vitest";
import {
	containsTarget,
	createLetterIndex,
	createLibraryKeys,
	filterLibraryItems,
	getEntryFileStatus,
	getFileStatus,
	getLibraryCompleteness,
	type LibraryItem,
	resolveAddMediaChoices,
	searchLibraryItems,
	sortItemsByTitle,
	sortLibraryItems,
} from "../src";

function createItem(
	title: string,
	fields: Partial<LibraryItem> = {},
): LibraryItem {
	const keys = createLibraryKeys(title, title.replace(/^The /, ""));
	return {
		id: title,
		title,
		...keys,
		isMonitored: true,
		fileCount: 1,
		expectedCount: 1,
		...fields,
	};
}

function getTitles(items: LibraryItem[]): string[] {
	return items.map((item) => item.title);
}

const items = sortItemsByTitle(
	[
		"Zulu",
		"Élan",
		"The 100",
		"Ørkenen",
		"進撃",
		"[REC]",
		"The Abyss",
		"Echo (A+B)",
	].map((title) => createItem(title)),
);

describe("searchLibraryItems", () => {
	it.each([
		["ELAN", "Élan"],
		["orken", "Ørkenen"],
		["ØRK", "Ørkenen"],
		["進", "進撃"],
		["[rec", "[REC]"],
		["(a+b", "Echo (A+B)"],
		[" abyss  the ", "The Abyss"],
	])("finds %j in %s", (term, expectedTitle) => {
		expect(getTitles(searchLibraryItems(items, term))).toEqual([expectedTitle]);
	});

	it("keeps every item for a blank term", () => {
		expect(searchLibraryItems(items, "  ")).toBe(items);
	});
});

describe("createLetterIndex", () => {
	it("ignores articles, accents and brackets, and puts other scripts with the digits", () => {
		const index = createLetterIndex(items);

		expect(
			index.map(({ letter, itemIndex }) => [letter, items[itemIndex]?.title]),
		).toEqual([
			["#", "The 100"],
			["A", "The Abyss"],
			["E", "Echo (A+B)"],
			["O", "Ørkenen"],
			["R", "[REC]"],
			["Z", "Zulu"],
		]);
	});

	it("follows a descending order", () => {
		const index = createLetterIndex(
			sortLibraryItems(items, { key: "title", direction: "descending" }),
		);

		expect(index.map(({ letter }) => letter).join("")).toBe("ZROEA#");
	});
});

describe("sortLibraryItems", () => {
	it("breaks ties by title and puts unknown values last when descending", () => {
		const list = [
			createItem("A"),
			createItem("B", { year: 2001 }),
			createItem("C", { year: 2020 }),
			createItem("D", { year: 2020 }),
		];

		expect(
			getTitles(
				sortLibraryItems(list, { key: "year", direction: "descending" }),
			),
		).toEqual(["C", "D", "B", "A"]);
	});
});

describe("file status", () => {
	const itemsByStatus = [
		createItem("downloaded"),
		createItem("partial", { fileCount: 3, expectedCount: 8 }),
		createItem("missing", { fileCount: 0 }),
		createItem("unreleased", { fileCount: 0, expectedCount: 0 }),
		createItem("unmonitored", {
			isMonitored: false,
			fileCount: 2,
			expectedCount: 9,
		}),
	];

	it.each(itemsByStatus)("recognizes $title", (item) => {
		expect(getFileStatus(item)).toBe(item.title);
	});

	it.each([
		["missing", ["partial", "missing"]],
		["downloaded", ["downloaded"]],
		["unmonitored", ["unmonitored"]],
		["monitored", ["downloaded", "partial", "missing", "unreleased"]],
	] as const)("filters by %s", (filter, expectedTitles) => {
		expect(getTitles(filterLibraryItems(itemsByStatus, filter))).toEqual(
			expectedTitles,
		);
	});

	it("counts only monitored items towards completeness", () => {
		expect(getLibraryCompleteness(itemsByStatus)).toEqual({
			downloadedCount: 4,
			monitoredCount: 10,
			fraction: 0.4,
		});
	});

	it("has no completeness when nothing is monitored", () => {
		expect(getLibraryCompleteness([]).fraction).toBeUndefined();
	});
});

describe("resolveAddMediaChoices", () => {
	const options = {
		qualityProfiles: [
			{ id: "1", name: "Any" },
			{ id: "2", name: "HD" },
		],
		rootFolders: [{ path: "/tv" }],
		monitorOptions: ["all" as const],
	};

	it("replaces only the remembered choices that the server no longer offers", () => {
		const choices = resolveAddMediaChoices(options, {
			qualityProfileId: "2",
			rootFolderPath: "/removed",
		});

		expect(choices).toMatchObject({
			qualityProfileId: "2",
			rootFolderPath: "/tv",
		});
	});

	it("has no result without a root folder", () => {
		expect(
			resolveAddMediaChoices({ ...options, rootFolders: [] }, {}),
		).toBeUndefined();
	});
});

it.each([
	[{ isMonitored: true, airsAt: 1 }, "missing"],
	[{ isMonitored: true, airsAt: 3 }, "unreleased"],
	[{ isMonitored: true }, "unreleased"],
	[{ isMonitored: false, airsAt: 1 }, "unmonitored"],
	[{ isMonitored: false, file: {} }, "downloaded"],
	[{}, "missing"],
])("gives the entry %j the status %s", (fields, expectedStatus) => {
	const entry = { id: "1", number: 1, title: "Entry", ...fields };

	expect(getEntryFileStatus(entry, createItem("Group"), 2)).toBe(
		expectedStatus,
	);
});

it.each([
	[{ itemId: "1" }, true],
	[{ itemId: "1", groupId: "2" }, true],
	[{ itemId: "1", groupId: "1" }, false],
	[{ itemId: "1", groupId: "2", entryId: "4" }, false],
])("checks whether %j contains an episode", (target, expected) => {
	const episode = { itemId: "1", groupId: "2", entryId: "3" };

	expect(containsTarget(target, episode)).toBe(expected);
});
