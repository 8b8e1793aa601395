import { expect, it } from "vitest";
import { splitReleaseName } from "../src/release-name";

it.each([
	[
		"Neon.Monsoon.2160p.WEB-DL.DDP5.1.HDR.H.265-LUMEN",
		"Neon Monsoon",
		"2160p WEB-DL DDP5.1 HDR H.265-LUMEN",
	],
	["Harbor.Lights.S02E04.HDTV.x264", "Harbor Lights S02E04", "HDTV x264"],
	["Dr. Drift 2020 1080p BluRay", "Dr. Drift 2020", "1080p BluRay"],
])("splits %s at its first tag", (releaseName, title, tags) => {
	expect(splitReleaseName(releaseName)).toEqual({ title, tags });
});

it("keeps a name without tags", () => {
	expect(splitReleaseName("debian-13.1.0.iso")).toEqual({
		title: "debian-13.1.0.iso",
	});
});
