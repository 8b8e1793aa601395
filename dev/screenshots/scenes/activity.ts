import type { Page } from "playwright-core";
import type { Scene } from "../scene";

function createScroller(distance: number) {
	return async (page: Page) => {
		await page.mouse.move(200, 400);
		await page.mouse.wheel(0, distance);
	};
}

export const scenes: Scene[] = [
	{ name: "activity-overview", path: "/activity" },
	{
		name: "activity-overview-middle",
		path: "/activity",
		prepare: createScroller(700),
	},
	{
		name: "activity-overview-end",
		path: "/activity",
		prepare: createScroller(1400),
	},
	{ name: "activity-attention", path: "/activity/attention" },
	{
		name: "activity-attention-end",
		path: "/activity/attention",
		prepare: createScroller(2000),
	},
	{ name: "activity-downloads", path: "/activity/downloads" },
	{ name: "activity-empty", path: "/activity", isEmpty: true },
	{
		name: "activity-timeline-downloading",
		path: "/services/seerr/requests/21",
		prepare: createScroller(300),
	},
	{
		name: "activity-timeline-blocked",
		path: "/services/seerr/requests/18",
		prepare: createScroller(300),
	},
	{
		name: "activity-timeline-missing",
		path: "/services/radarr/library/items/4",
		prepare: createScroller(450),
	},
];
