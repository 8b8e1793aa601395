import type { Scene } from "../scene";

export const scenes: Scene[] = [
	{ name: "connections-list", path: "/connections" },
	{ name: "connections-picker", path: "/connections/new" },
	{ name: "connections-new", path: "/connections/new/qbittorrent" },
	{
		name: "connections-test",
		path: "/connections/sonarr",
		async prepare(page) {
			await page.getByRole("switch", { name: "Accept self-signed" }).click();
			await page.getByRole("button", { name: "Test" }).click();
			await page.getByText("Connected").waitFor();
		},
	},
	{
		name: "connections-delete",
		path: "/connections/sonarr",
		prepare: (page) =>
			page.getByRole("button", { name: "Delete Connection" }).click(),
	},
];
