import { describe, expect, it } from "vitest";
import {
	applyImportEdits,
	countReplacingFiles,
	getSelectedImportFiles,
	hasDuplicateMatch,
	type ImportMatch,
	type MatchedImportCandidate,
} from "../src";

function createMatch(...entryIds: string[]): ImportMatch {
	return {
		item: { id: "1", title: "Title" },
		entries: entryIds.map((id) => ({ id, number: 1, title: id })),
	};
}

function createFile(
	id: string,
	match: ImportMatch,
	rejections: string[] = [],
): MatchedImportCandidate {
	return { id, name: id, match, rejections, parsedFields: {} };
}

const feature = createFile("feature", createMatch());
const sample = createFile("sample", createMatch(), ["Sample"]);
const unmatched = { ...sample, id: "unmatched", match: undefined };

describe("default selection", () => {
	it("leaves out rejected and unmatched files", () => {
		const files = getSelectedImportFiles(
			applyImportEdits([feature, sample, unmatched], {}),
		);

		expect(files).toEqual([feature]);
	});

	it("includes a download's only file even when it is rejected", () => {
		expect(getSelectedImportFiles(applyImportEdits([sample], {}))).toEqual([
			sample,
		]);
	});
});

it("drops a file's rejections once its match is corrected", () => {
	const match = createMatch("7");

	const files = applyImportEdits([unmatched], {
		unmatched: { match, isSelected: true },
	});

	expect(files).toMatchObject([{ match, isSelected: true, rejections: [] }]);
});

it.each([
	["two files of one movie", createMatch(), createMatch(), true],
	[
		"a double episode and one of its parts",
		createMatch("1", "2"),
		createMatch("2"),
		true,
	],
	["two episodes of one series", createMatch("1"), createMatch("2"), false],
])(
	"checks %s for a duplicate match",
	(_description, firstMatch, secondMatch, expected) => {
		expect(
			hasDuplicateMatch([
				createFile("a", firstMatch),
				createFile("b", secondMatch),
			]),
		).toBe(expected);
	},
);

describe("countReplacingFiles", () => {
	const item = { id: "1", title: "Title", fileCount: 1 };

	it("counts a movie that has a file", () => {
		const file = createFile("movie", { item, entries: [] });

		expect(countReplacingFiles([file])).toBe(1);
	});

	it("counts an episode that has a file", () => {
		const entries = [{ id: "1", number: 1, title: "Pilot", file: {} }];

		expect(countReplacingFiles([createFile("pilot", { item, entries })])).toBe(
			1,
		);
	});

	it("ignores the files of a series' other episodes", () => {
		const file = createFile("episode", { ...createMatch("2"), item });

		expect(countReplacingFiles([file])).toBe(0);
	});
});
