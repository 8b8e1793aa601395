import type { Scene } from "../scene";

export const scenes: Scene[] = [
	{ name: "shell-first-run", path: "/", isEmpty: true },
	{
		name: "shell-switcher",
		path: "/",
		prepare: (page) =>
			page.getByRole("button", { name: "Services", exact: true }).click(),
	},
	{ name: "shell-not-found", path: "/no/such/page" },
];
