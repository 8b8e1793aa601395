import { catalogDownloads } from "@palmrack/test/fake-server/catalog/downloads";
import type { Page } from "playwright-core";
import type { Scene } from "../scene";

const seasonPack = catalogDownloads.find(
	({ title }) => title === "Outer Relay",
);
const importPath = `/services/sonarr/library/import?downloadId=${seasonPack?.downloadId}`;

function clickButton(name: string) {
	return (page: Page) => page.getByRole("button", { name }).first().click();
}

export const scenes: Scene[] = [
	{ name: "library-movies", path: "/services/radarr" },
	{
		name: "library-series",
		path: "/services/sonarr",
		async prepare(page) {
			await page.getByText("E", { exact: true }).hover();
			await page.mouse.down();
		},
	},
	{ name: "library-music", path: "/services/lidarr" },
	{
		name: "library-list",
		path: "/services/sonarr",
		prepare: clickButton("Show as list"),
	},
	{
		name: "library-menu",
		path: "/services/radarr",
		prepare: (page) => page.getByText("Amber Tide").click({ delay: 900 }),
	},
	{ name: "library-detail-series", path: "/services/sonarr/library/items/5" },
	{ name: "library-detail-movie", path: "/services/radarr/library/items/18" },
	{
		name: "library-detail-artist",
		path: "/services/lidarr/library/items/2",
		prepare: (page) => page.getByText("Genres").scrollIntoViewIfNeeded(),
	},
	{ name: "library-detail-season", path: "/services/sonarr/library/items/8/2" },
	{
		name: "library-detail-album",
		path: "/services/lidarr/library/items/2/200",
	},
	{ name: "library-add", path: "/services/radarr/library/add?term=ar" },
	{
		name: "library-add-sheet",
		path: "/services/lidarr/library/add?term=harbor",
		prepare: clickButton("Harbor Static"),
	},
	{ name: "library-upcoming", path: "/services/sonarr?tab=upcoming" },
	{ name: "library-queue", path: "/services/radarr?tab=queue" },
	{
		name: "library-queue-blocklist",
		path: "/services/radarr?tab=queue",
		prepare: clickButton("Blocklist and Search Again"),
	},
	{ name: "library-import", path: importPath },
	{
		name: "library-import-match",
		path: importPath,
		prepare: clickButton("Change Match"),
	},
	{ name: "library-missing", path: "/services/radarr?tab=releases" },
	{
		name: "library-releases",
		path: "/services/radarr/library/releases?itemId=4&title=Cinder+Road",
	},
	{ name: "library-more", path: "/services/sonarr?tab=more" },
	{ name: "library-history", path: "/services/radarr/library/history" },
];
