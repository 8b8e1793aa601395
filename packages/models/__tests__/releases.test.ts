import { describe, expect, it } from "vitest";
import {
	countReleaseFilters,
	emptyReleaseFilters,
	filterReleases,
	type Release,
	type ReleaseFilters,
	type ReleaseSort,
	sortReleases,
} from "../src";

const baseRelease = { title: "Drift", isRejected: false, rejections: [] };
const releases: Release[] = [
	{
		...baseRelease,
		id: "a",
		indexer: "One",
		protocol: "usenet",
		quality: "1080p",
		sizeBytes: 20,
		publishedAt: 1,
	},
	{
		...baseRelease,
		id: "b",
		indexer: "Two",
		protocol: "torrent",
		quality: "2160p",
		sizeBytes: 30,
		seeders: 50,
		publishedAt: 2,
	},
	{
		...baseRelease,
		id: "c",
		indexer: "Two",
		protocol: "torrent",
		sizeBytes: 10,
		seeders: 0,
		isRejected: true,
	},
];

function joinIds(items: Release[]): string {
	return items.map(({ id }) => id).join("");
}

describe("filterReleases", () => {
	it.each<[Partial<ReleaseFilters>, string]>([
		[{}, "abc"],
		[{ qualities: ["1080p", "2160p"] }, "ab"],
		[{ indexers: ["Two"] }, "bc"],
		[{ protocol: "usenet" }, "a"],
		[{ minSizeBytes: 20 }, "ab"],
		[{ maxSizeBytes: 20 }, "ac"],
		[{ isRejectedHidden: true }, "ab"],
		[{ indexers: ["Two"], isRejectedHidden: true }, "b"],
	])("applies %o", (filters, expectedIds) => {
		expect(
			joinIds(filterReleases(releases, { ...emptyReleaseFilters, ...filters })),
		).toBe(expectedIds);
	});

	it("keeps usenet releases under a minimum of seeders", () => {
		expect(
			joinIds(
				filterReleases(releases, { ...emptyReleaseFilters, minSeeders: 1 }),
			),
		).toBe("ab");
	});
});

describe("countReleaseFilters", () => {
	it("counts a size range once", () => {
		expect(
			countReleaseFilters({
				...emptyReleaseFilters,
				minSizeBytes: 1,
				maxSizeBytes: 2,
				protocol: "usenet",
			}),
		).toBe(2);
	});
});

describe("sortReleases", () => {
	it.each<[ReleaseSort["field"], boolean, string]>([
		["rank", true, "abc"],
		["rank", false, "cba"],
		["sizeBytes", true, "bac"],
		["sizeBytes", false, "cab"],
		["publishedAt", true, "bac"],
	])("sorts by %s with isDescending %s", (field, isDescending, expectedIds) => {
		expect(joinIds(sortReleases(releases, { field, isDescending }))).toBe(
			expectedIds,
		);
	});

	it.each([true, false])(
		"puts a release without the field last with isDescending %s",
		(isDescending) => {
			expect(
				sortReleases(releases, { field: "seeders", isDescending }).at(-1)?.id,
			).toBe("a");
		},
	);
});
