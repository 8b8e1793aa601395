import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { range } from "es-toolkit";
import { expect, it, vi } from "vitest";
import {
	deriveGrowth,
	type RowRange,
} from "../../src/services/media/derive-growth";

function getDayStart(daysAgo: number): number {
	return startOfDay(subDays(new Date(), daysAgo)).getTime();
}

/** `ages` holds the days since each row was added, ascending. */
function createSource(ages: number[], libraryId = "movies") {
	return {
		libraryId,
		readAddedTimes: vi.fn(async ({ startIndex, limit }: RowRange) => ({
			addedTimes: ages.slice(startIndex, startIndex + limit).map(getDayStart),
			rowCount: ages.length,
		})),
	};
}

it("accumulates the additions of every library by day", async () => {
	const sources = [createSource([1, 5, 5]), createSource([1], "series")];

	const { points } = await deriveGrowth(sources);

	expect(points).toEqual([
		{ dayStartAt: getDayStart(5), itemCount: 2 },
		{ dayStartAt: getDayStart(1), itemCount: 4 },
		{ dayStartAt: getDayStart(0), itemCount: 4 },
	]);
});

it("reads one page when few rows are new", async () => {
	const previous = await deriveGrowth([createSource(range(10, 1_000))]);
	const source = createSource(range(7, 1_000));

	await deriveGrowth([source], previous);

	expect(source.readAddedTimes).toHaveBeenCalledOnce();
});

it("equals a full load after several pages of additions", async () => {
	const previous = await deriveGrowth([createSource(range(300, 1_000))]);
	const source = createSource(range(1, 1_000));

	const growth = await deriveGrowth([source], previous);

	expect(growth).toEqual(await deriveGrowth([source]));
});

it("reports the true count without a reload after a few deletions", async () => {
	const previous = await deriveGrowth([createSource(range(1, 1_001))]);
	const source = createSource(range(1, 998));

	const { points } = await deriveGrowth([source], previous);

	expect(points.at(-1)?.itemCount).toBe(997);
	expect(source.readAddedTimes).toHaveBeenCalledOnce();
});

it.each([
	["deleted", range(1, 500)],
	["added with old dates", range(1, 1_500)],
])("reloads a library after many rows were %s", async (_change, ages) => {
	const previous = await deriveGrowth([createSource(range(1, 1_000))]);

	const growth = await deriveGrowth([createSource(ages)], previous);

	expect(growth).toEqual(await deriveGrowth([createSource(ages)]));
});

it("finds new rows behind a row that is dated in the future", async () => {
	const previous = await deriveGrowth([
		createSource([-900, ...range(10, 510)]),
	]);

	const { points } = await deriveGrowth(
		[createSource([-900, 2, ...range(10, 510)])],
		previous,
	);

	expect(points).toContainEqual({ dayStartAt: getDayStart(2), itemCount: 501 });
});

it("drops a library that was removed", async () => {
	const previous = await deriveGrowth([
		createSource([1]),
		createSource([3], "series"),
	]);

	const { points } = await deriveGrowth([createSource([1])], previous);

	expect(points.map((point) => point.itemCount)).toEqual([1, 1]);
});
