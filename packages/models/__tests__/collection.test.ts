import { expect, it } from "vitest";
import { getGrowthSince } from "../src";

const points = [
	{ dayStartAt: 10, itemCount: 1 },
	{ dayStartAt: 20, itemCount: 5 },
	{ dayStartAt: 40, itemCount: 9 },
];

it("starts a period with the count that held on its first day", () => {
	expect(getGrowthSince(points, 30)).toEqual([
		{ dayStartAt: 30, itemCount: 5 },
		{ dayStartAt: 40, itemCount: 9 },
	]);
});

it("adds no point before the first known day", () => {
	expect(getGrowthSince(points, 0)).toEqual(points);
});
