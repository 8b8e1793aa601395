import { describe, expect, it } from "vitest";
import { findSubtitleLibrary } from "../src";

function createConnection(kind, name) {
	return { id: name, kind, name, enabled: true };
}

const sonarr = createConnection("sonarr", "Sonarr");
const radarr = createConnection("radarr", "Radarr");
const radarr4k = createConnection("radarr", "Radarr UHD");
const bazarr = createConnection("bazarr", "Bazarr");
const bazarr4k = createConnection("bazarr", "Bazarr 4K");

function findMovieLibrary(libraries, subtitleConnection = bazarr) {
	return findSubtitleLibrary(
		[...libraries, bazarr, bazarr4k],
		subtitleConnection.id,
		"movie",
	);
}

describe("findSubtitleLibrary", () => {
	it("returns the only manager of the media type", () => {
		expect(findMovieLibrary([sonarr, radarr4k])).toBe(radarr4k);
	});

	it("pairs the HD instances", () => {
		expect(findMovieLibrary([radarr4k, radarr])).toBe(radarr);
	});

	it("pairs the 4K instances", () => {
		expect(findMovieLibrary([radarr, radarr4k], bazarr4k)).toBe(radarr4k);
	});

	it("returns none when a second HD instance exists, even a disabled one", () => {
		expect(
			findMovieLibrary([radarr, { ...radarr, enabled: false }]),
		).toBeUndefined();
	});

	it("returns none when the only manager is disabled", () => {
		expect(
			findSubtitleLibrary(
				[{ ...sonarr, enabled: false }, bazarr],
				bazarr.id,
				"series",
			),
		).toBeUndefined();
	});
});
