import { describe, expect, it } from "vitest";
import {
	getStorageUsage,
	getTemperatureSeverity,
	getUsageSeverity,
} from "../src";

describe("getStorageUsage", () => {
	it("divides the used space by the sum of used and free space", () => {
		expect(getStorageUsage({ usedBytes: 1, freeBytes: 3 })).toBe(0.25);
	});

	it.each([{ freeBytes: 3 }, { usedBytes: 0, freeBytes: 0 }])(
		"is undefined for %j",
		(storage) => {
			expect(getStorageUsage(storage)).toBeUndefined();
		},
	);
});

describe("getUsageSeverity", () => {
	it.each([
		[0.69, undefined],
		[0.7, "warning"],
		[0.9, "error"],
	])("rates a usage of %d as %s", (usage, expectedSeverity) => {
		expect(getUsageSeverity(usage)).toBe(expectedSeverity);
	});

	it("prefers the disk's own thresholds", () => {
		expect(
			getUsageSeverity(0.92, { warningUsage: 0.95, criticalUsage: 0.98 }),
		).toBeUndefined();
	});
});

describe("getTemperatureSeverity", () => {
	it.each([
		["sdb", "error"],
		["nvme0n1", undefined],
	])("rates 56 °C on %s as %s", (device, expectedSeverity) => {
		expect(getTemperatureSeverity({ device, temperatureCelsius: 56 })).toBe(
			expectedSeverity,
		);
	});
});
