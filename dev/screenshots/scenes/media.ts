import type { Page } from "playwright-core";
import type { Scene } from "../scene";

async function scrollToText(page: Page, text: string): Promise<void> {
	await page
		.getByText(text, { exact: true })
		.last()
		.evaluate((element) => element.scrollIntoView());
}

export const scenes: Scene[] = [
	{ name: "media-streams", path: "/services/plex" },
	{
		name: "media-stop-stream",
		path: "/services/jellyfin",
		prepare: (page) =>
			page
				.getByRole("button", { name: /^Stop / })
				.first()
				.click(),
	},
	{ name: "media-history", path: "/services/tautulli?tab=history" },
	{ name: "media-stats", path: "/services/tautulli?tab=stats" },
	{
		name: "media-stats-rankings",
		path: "/services/jellystat?tab=stats",
		async prepare(page) {
			await page.getByRole("radio", { name: "7 days" }).click();
			await scrollToText(page, "Top users");
		},
	},
	{ name: "media-collection", path: "/services/plex?tab=collection" },
	{
		name: "media-collection-growth",
		path: "/services/emby?tab=collection",
		prepare: (page) => scrollToText(page, "By type"),
	},
	{
		name: "media-collection-libraries",
		path: "/services/jellystat?tab=collection",
		prepare: (page) => scrollToText(page, "Libraries"),
	},
	{ name: "media-resources", path: "/services/plex?tab=resources" },
	{ name: "media-resources-sampled", path: "/services/jellyfin?tab=resources" },
	{
		name: "media-sign-in-web",
		path: "/connections/new/plex",
		async prepare(page) {
			await page.getByRole("button", { name: "Sign in with Plex" }).click();
			await page.getByText("Choose your server").waitFor();
		},
	},
	{
		name: "media-sign-in-code",
		path: "/connections/jellyfin",
		async prepare(page) {
			await page.getByRole("button", { name: "Use Quick Connect" }).click();
			await page.getByText(/^\d{6}$/).waitFor();
		},
	},
];
