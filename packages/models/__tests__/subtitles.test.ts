import { describe, expect, it } from "vitest";
import { findSubtitleLibrary } from "../src";

const sonarr = { kind: "sonarr", enabled: true } as const;
const radarr = { kind: "radarr", enabled: true } as const;

describe("findSubtitleLibrary", () => {
	it("returns the only manager of the media type", () => {
		expect(findSubtitleLibrary([sonarr, radarr], "movie")).toBe(radarr);
	});

	it("returns none when a second instance exists, even a disabled one", () => {
		expect(
			findSubtitleLibrary([radarr, { ...radarr, enabled: false }], "movie"),
		).toBeUndefined();
	});

	it("returns none when the only manager is disabled", () => {
		expect(
			findSubtitleLibrary([{ ...sonarr, enabled: false }], "series"),
		).toBeUndefined();
	});
});
