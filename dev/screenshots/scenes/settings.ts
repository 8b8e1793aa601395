import type { Scene } from "../scene";

export const scenes: Scene[] = [
	{ name: "settings", path: "/settings" },
	{
		name: "settings-data",
		path: "/settings",
		prepare: (page) =>
			page.getByText("Delete all data").scrollIntoViewIfNeeded(),
	},
	{ name: "settings-tab-order", path: "/settings/tab-order" },
	{ name: "settings-about", path: "/settings/about" },
	{
		name: "settings-classic-layout",
		path: "/settings",
		async prepare(page) {
			await page.getByRole("radio", { name: "Violet" }).click();
			await page.getByRole("switch", { name: "Classic layout" }).click();
			await page.getByRole("tab", { name: "More" }).click();
			await page.getByRole("button", { name: "Radarr" }).click();
		},
	},
];
