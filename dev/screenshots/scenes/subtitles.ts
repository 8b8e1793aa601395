import type { Scene } from "../scene";

export const scenes: Scene[] = [
	{ name: "subtitles-episodes", path: "/services/bazarr" },
	{
		name: "subtitles-menu",
		path: "/services/bazarr?tab=movies",
		prepare: (page) =>
			page.getByRole("button", { name: "More for Drift" }).click(),
	},
	{
		name: "subtitles-search",
		path: "/services/bazarr/subtitles/search?mediaType=movie&itemId=7&title=Drift",
	},
	{ name: "subtitles-history", path: "/services/bazarr?tab=history" },
	{ name: "subtitles-health", path: "/services/bazarr?tab=health" },
];
