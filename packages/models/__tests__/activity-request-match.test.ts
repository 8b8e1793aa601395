import {
	createLibraryItem,
	createRequest,
} from "@palmrack/test/support/activity-fixtures";
import { describe, expect, it } from "vitest";
import {
	isRequestedItem,
	type LibraryInstance,
	selectRequestInstances,
} from "../src";

const radarr: LibraryInstance = { id: "1", name: "Radarr", mediaType: "movie" };
const radarr4k: LibraryInstance = {
	id: "2",
	name: "Radarr 4K",
	mediaType: "movie",
};
const sonarr: LibraryInstance = {
	id: "3",
	name: "Sonarr",
	mediaType: "series",
};

describe("selectRequestInstances", () => {
	it.each([
		[false, radarr],
		[true, radarr4k],
	])("selects by media type and by is4k %s", (is4k, expectedInstance) => {
		expect(
			selectRequestInstances(createRequest({ is4k }), [
				sonarr,
				radarr4k,
				radarr,
			]),
		).toEqual([expectedInstance]);
	});

	it("does not select the HD instance for a 4K request", () => {
		expect(
			selectRequestInstances(createRequest({ is4k: true }), [radarr]),
		).toEqual([]);
	});

	it("ignores the names when none fits and the request has an item id", () => {
		expect(
			selectRequestInstances(
				createRequest({ is4k: true, libraryItemId: "7" }),
				[radarr],
			),
		).toEqual([radarr]);
	});
});

describe("isRequestedItem", () => {
	it.each([
		[{ tmdbId: 1 }, { tmdbId: 1 }],
		[{ tvdbId: 2 }, { tvdbId: 2 }],
		[{ artistMusicBrainzId: "a" }, { musicBrainzId: "a" }],
	])("matches by %j", (requestIds, itemIds) => {
		expect(
			isRequestedItem(
				createRequest({ tmdbId: undefined, ...requestIds }),
				createLibraryItem(itemIds),
			),
		).toBe(true);
	});

	it("does not match by title text", () => {
		expect(
			isRequestedItem(
				createRequest({ tmdbId: undefined, title: { name: "Drift" } }),
				createLibraryItem({ tmdbId: undefined }),
			),
		).toBe(false);
	});

	it("does not match another instance's copy of the title", () => {
		expect(
			isRequestedItem(
				createRequest({ libraryItemId: "8" }),
				createLibraryItem({ id: "7" }),
			),
		).toBe(false);
	});

	it("does not match another title with the same item id", () => {
		expect(
			isRequestedItem(
				createRequest({ libraryItemId: "7" }),
				createLibraryItem({ id: "7", tmdbId: 200 }),
			),
		).toBe(false);
	});
});
