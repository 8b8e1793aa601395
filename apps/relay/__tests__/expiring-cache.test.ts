import { afterEach, expect, it, vi } from "vitest";
import { ExpiringCache } from "../src/utils/expiring-cache";

afterEach(() => vi.useRealTimers());

it.each([
	["first", 999],
	["second", 1_000],
])(
	"returns the %s value after %d ms of a 1,000 ms lifetime",
	(expected, elapsedMs) => {
		vi.useFakeTimers();
		const cache = new ExpiringCache<string>(1_000);
		cache.getOrCreate("key", () => "first");

		vi.advanceTimersByTime(elapsedMs);

		expect(cache.getOrCreate("key", () => "second")).toBe(expected);
	},
);
