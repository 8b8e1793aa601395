import { describe, expect, it } from "vitest";
import {
	formatBitrate,
	formatBytes,
	formatCount,
	formatEpisodeNumber,
	formatPercent,
	formatSpeed,
} from "../src";

describe("number formatting", () => {
	it.each([
		[0, "0 B"],
		[1_536, "1.5 KB"],
		[1024 ** 2 - 1, "1 MB"],
		[18 * 1024 ** 3, "18 GB"],
	])("formats %i bytes as %s", (byteCount, text) => {
		expect(formatBytes(byteCount)).toBe(text);
	});

	it.each([
		[0.4, "0 B/s"],
		[2.5 * 1024 ** 2, "2.5 MB/s"],
	])("formats a speed of %d as %s", (bytesPerSecond, text) => {
		expect(formatSpeed(bytesPerSecond)).toBe(text);
	});

	it("formats a bitrate in powers of 1000", () => {
		expect(formatBitrate(8_500_000)).toBe("8.5 Mbit/s");
	});

	it("groups the digits of a count", () => {
		expect(formatCount(50_000)).toMatch(/^50\D000$/);
	});

	it("rounds a fraction to a whole percentage", () => {
		expect(formatPercent(0.625)).toBe("63%");
	});

	it.each([
		[2, 4, "S02E04"],
		[0, 1_071, "S00E1071"],
	])(
		"formats season %i, episode %i as %s",
		(seasonNumber, episodeNumber, text) => {
			expect(formatEpisodeNumber(seasonNumber, episodeNumber)).toBe(text);
		},
	);
});
