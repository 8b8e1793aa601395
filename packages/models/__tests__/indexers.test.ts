import { describe, expect, it } from "vitest";
import { getFailureRate, sumIndexerStats } from "../src";

describe("getFailureRate", () => {
	it("is 0 without queries", () => {
		expect(getFailureRate(sumIndexerStats([]))).toBe(0);
	});

	it("weights each indexer by its queries", () => {
		const totals = sumIndexerStats([
			{ queryCount: 90, failedQueryCount: 0, grabCount: 0 },
			{ queryCount: 10, failedQueryCount: 10, grabCount: 0 },
		]);

		expect(getFailureRate(totals)).toBe(0.1);
	});
});
