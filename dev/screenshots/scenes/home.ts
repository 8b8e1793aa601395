import type { Page } from "playwright-core";
import type { Scene } from "../scene";

async function turnPages(page: Page, pageCount: number): Promise<void> {
	for (let turnCount = 0; turnCount < pageCount; turnCount++) {
		await page.getByRole("button", { name: /^Page \d/ }).click();
		await page.waitForTimeout(800);
	}
}

async function startEditing(page: Page, buttonName?: string): Promise<void> {
	await page.getByRole("button", { name: "Edit Home" }).click();
	if (buttonName) {
		await page.getByRole("button", { name: buttonName }).click();
	}
}

export const scenes: Scene[] = [
	{ name: "home", path: "/" },
	{ name: "home-page-2", path: "/", prepare: (page) => turnPages(page, 1) },
	{ name: "home-page-3", path: "/", prepare: (page) => turnPages(page, 2) },
	{
		name: "home-gallery",
		path: "/",
		prepare: (page) => startEditing(page, "Widget"),
	},
	{
		name: "home-card-menu",
		path: "/",
		prepare: (page) => startEditing(page, "More for Downloads"),
	},
	{
		name: "home-drag",
		path: "/",
		async prepare(page) {
			await page.mouse.move(200, 110);
			await page.mouse.down();
			await page.getByRole("button", { name: "Done" }).waitFor();
			await page.mouse.move(230, 600, { steps: 8 });
		},
	},
];
