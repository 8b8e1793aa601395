import type { Scene } from "../scene";

export const scenes: Scene[] = [
	{ name: "alerts", path: "/settings/alerts" },
	{ name: "alerts-setup", path: "/settings/alerts", isEmpty: true },
	{
		name: "alerts-relay-address",
		path: "/settings/alerts",
		isEmpty: true,
		prepare: (page) =>
			page.getByRole("button", { name: "Enter Relay Address" }).click(),
	},
	{ name: "alerts-recent", path: "/alerts/recent" },
	{
		name: "alerts-library",
		path: "/services/sonarr/alerts",
		// The webhook that this adds to the fake appears on no screen.
		async prepare(page) {
			await page.getByRole("switch", { name: "Grabs" }).click();
			await page.getByRole("switch", { name: "Health" }).click();
			await page.getByText("Alerts active").waitFor();
		},
	},
	{
		name: "alerts-problem",
		path: "/services/radarr/alerts",
		async prepare(page) {
			await page.getByRole("button", { name: "Relay address" }).click();
			const input = page.getByRole("textbox", { name: "Relay address" });
			await input.fill(`${await input.inputValue()}/mistyped`);
			await page.getByRole("button", { name: "Save" }).click();
			await page.getByRole("switch", { name: "Grabs" }).click();
			await page.getByText("Radarr can't reach the relay").waitFor();
		},
	},
	{
		name: "alerts-requests",
		path: "/services/seerr/alerts",
		async prepare(page) {
			await page.getByRole("switch", { name: "New requests" }).click();
			await page.getByText("Webhook URL needed").waitFor();
		},
	},
];
