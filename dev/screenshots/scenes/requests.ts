import type { Page } from "playwright-core";
import type { Scene } from "../scene";

async function searchTitles(page: Page): Promise<void> {
	await page.getByLabel("Search movies and series").fill("harbor");
	await page.getByText("Harbor Watch").waitFor();
}

export const scenes: Scene[] = [
	{ name: "requests-pending", path: "/services/seerr" },
	{ name: "requests-approved", path: "/services/seerr?tab=approved" },
	{ name: "requests-all", path: "/services/ombi?tab=all" },
	{
		name: "requests-detail",
		path: "/services/seerr",
		prepare: (page) => page.getByText("Deep Field").click(),
	},
	{
		name: "requests-failed",
		path: "/services/seerr?tab=approved",
		prepare: (page) => page.getByText("Winter Circuit").click(),
	},
	{
		name: "requests-decline",
		path: "/services/seerr",
		prepare: (page) =>
			page.getByRole("button", { name: "Decline Aurora Freight" }).click(),
	},
	{
		name: "requests-swipe",
		path: "/services/seerr",
		async prepare(page) {
			await page.mouse.move(150, 270);
			await page.mouse.down();
			await page.mouse.move(290, 270, { steps: 10 });
		},
	},
	{
		name: "requests-search",
		path: "/services/seerr/requests/new",
		prepare: searchTitles,
	},
	{
		name: "requests-create",
		path: "/services/seerr/requests/new",
		async prepare(page) {
			await searchTitles(page);
			await page.getByText("Harbor Lights").click();
		},
	},
];
