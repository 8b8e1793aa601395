import { catalogDownloads } from "@palmrack/test/fake-server/catalog/downloads";
import type { Page } from "playwright-core";
import type { Scene } from "../scene";

/** Long enough for six polls, which the speed chart draws. */
const CHART_FILL_MS = 11_000;

const waitForChart = (page: Page) => page.waitForTimeout(CHART_FILL_MS);

function clickButton(name: string) {
	return (page: Page) => page.getByRole("button", { name }).first().click();
}

function getDetailPath(title: string): string {
	const download = catalogDownloads.find(
		(candidate) => candidate.title === title,
	);
	return `/services/${download?.client}/downloads/${download?.downloadId}`;
}

export const scenes: Scene[] = [
	{
		name: "downloads-usenet",
		path: "/services/sabnzbd",
		prepare: waitForChart,
	},
	{
		name: "downloads-torrents",
		path: "/services/qbittorrent",
		prepare: waitForChart,
	},
	{ name: "downloads-history", path: "/services/sabnzbd?tab=history" },
	{ name: "downloads-detail", path: getDetailPath("Outer Relay") },
	{ name: "downloads-stalled", path: getDetailPath("Tin Kingdom") },
	{
		name: "downloads-menu",
		path: "/services/sabnzbd",
		prepare: clickButton("More for Harbor Lights"),
	},
	{
		name: "downloads-filter",
		path: "/services/transmission",
		prepare: clickButton("Filter:"),
	},
	{
		name: "downloads-add",
		path: "/services/qbittorrent",
		prepare: clickButton("Add Download"),
	},
	{
		name: "downloads-speed-limit",
		path: "/services/nzbget",
		prepare: clickButton("Speed limit"),
	},
	{
		name: "downloads-remove",
		path: getDetailPath("Neon Monsoon"),
		prepare: clickButton("Remove"),
	},
];
