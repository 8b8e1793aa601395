import type { Scene } from "../scene";

/** The vitals chart draws only the samples that the app has polled. */
const SAMPLING_MS = 20_000;

export const scenes: Scene[] = [
	{
		name: "nas-overview",
		path: "/services/unraid",
		prepare: (page) => page.waitForTimeout(SAMPLING_MS),
	},
	{
		name: "nas-warnings",
		path: "/services/unraid",
		prepare: (page) =>
			page.getByText("Version update available").scrollIntoViewIfNeeded(),
	},
	{
		name: "nas-parity-history",
		path: "/services/unraid",
		prepare: (page) => page.getByRole("button", { name: "History" }).click(),
	},
	{ name: "nas-disks", path: "/services/unraid?tab=disks" },
	{ name: "nas-shares", path: "/services/unraid?tab=shares" },
	{ name: "nas-compute", path: "/services/unraid?tab=compute" },
	{
		name: "nas-compute-menu",
		path: "/services/unraid?tab=compute",
		prepare: (page) =>
			page.getByRole("button", { name: "More for jellyfin" }).click(),
	},
	{
		name: "nas-stop-vm",
		path: "/services/unraid?tab=compute",
		prepare: (page) =>
			page.getByRole("button", { name: "Stop Home Assistant" }).click(),
	},
	{
		name: "nas-logs",
		path: "/services/unraid?tab=compute",
		prepare: (page) => page.getByRole("button", { name: /^jellyfin/ }).click(),
	},
];
