import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import {
	formatClockTime,
	formatDuration,
	formatMonthDay,
	formatRelativeTime,
	formatTimestamp,
} from "../src";

const HOUR_MS = 3_600_000;
const NOON = new Date(2026, 5, 7, 12).getTime();

beforeEach(() => {
	vi.useFakeTimers({ now: NOON });
});
afterEach(() => {
	vi.useRealTimers();
});

describe("formatTimestamp", () => {
	it("gives only the clock time for today", () => {
		expect(formatTimestamp(NOON - HOUR_MS)).toBe(
			formatClockTime(NOON - HOUR_MS),
		);
	});

	it("adds the date for an earlier day", () => {
		const time = NOON - 13 * HOUR_MS;

		expect(formatTimestamp(time)).toBe(
			`${formatMonthDay(time)}, ${formatClockTime(time)}`,
		);
	});
});

describe("formatRelativeTime", () => {
	it.each([
		[-3, "3 hours ago"],
		[48, "in 2 days"],
	])("formats an offset of %i hours as %s", (hourCount, text) => {
		expect(formatRelativeTime(NOON + hourCount * HOUR_MS)).toBe(text);
	});
});

describe("formatDuration", () => {
	it.each([
		[-5, "0s"],
		[45, "45s"],
		[59.6, "1m 0s"],
		[3_900, "1h 5m"],
		[183_600, "2d 3h"],
	])("formats %d seconds as %s", (seconds, text) => {
		expect(formatDuration(seconds)).toBe(text);
	});
});
