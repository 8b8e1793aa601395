import type { Page } from "playwright-core";
import type { Scene } from "../scene";

const SEARCH_PATH = "/services/prowlarr?tab=search";

async function submitSearch(page: Page) {
	const field = page.getByLabel("Search all indexers");
	await field.fill("Harbor");
	await field.press("Enter");
}

export const scenes: Scene[] = [
	{ name: "indexers-list", path: "/services/prowlarr" },
	{ name: "indexers-stats", path: "/services/prowlarr?tab=stats" },
	{ name: "indexers-search", path: SEARCH_PATH },
	{ name: "indexers-releases", path: SEARCH_PATH, prepare: submitSearch },
	{
		name: "indexers-release-filters",
		path: SEARCH_PATH,
		async prepare(page) {
			await submitSearch(page);
			await page.getByRole("button", { name: "Filter" }).click();
			await page.getByRole("button", { name: "1080p", exact: true }).click();
		},
	},
	{
		name: "indexers-release-detail",
		path: SEARCH_PATH,
		async prepare(page) {
			await submitSearch(page);
			await page
				.getByText(/^Glass\.Harbor/)
				.first()
				.click();
		},
	},
];
