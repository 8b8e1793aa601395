import type { Page } from "playwright-core";
import { DEV_LOGIN } from "../../environment";
import type { Scene } from "../scene";

async function saveSonarr(page: Page) {
	await page.getByLabel("Primary URL").fill("tower.local");
	await page.getByLabel("API key", { exact: true }).fill(DEV_LOGIN.secret);
	await page.getByRole("button", { name: "Save" }).click();
}

export const scenes: Scene[] = [
	{
		name: "discovery-offer",
		path: "/connections/new/sonarr",
		isEmpty: true,
		prepare: saveSonarr,
	},
	{
		name: "discovery-results",
		path: "/connections/new/sonarr",
		isEmpty: true,
		async prepare(page) {
			await saveSonarr(page);
			await page
				.getByRole("button", { name: "Find My Other Services" })
				.click();
			await page.getByText(/^Found/).waitFor();
		},
	},
];
