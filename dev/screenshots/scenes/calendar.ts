import type { Scene } from "../scene";

export const scenes: Scene[] = [
	{ name: "calendar", path: "/calendar" },
	{
		name: "calendar-past",
		path: "/calendar",
		prepare: (page) =>
			page.getByRole("button", { name: "Previous week" }).click(),
	},
	{ name: "calendar-empty", path: "/calendar", isEmpty: true },
];
