import type { Scene } from "../scene";

export const scenes: Scene[] = [
	{ name: "invites-list", path: "/services/wizarr" },
	{
		name: "invites-create",
		path: "/services/wizarr",
		prepare: (page) => page.getByRole("button", { name: "New Invite" }).click(),
	},
	{
		name: "invites-share",
		path: "/services/wizarr",
		prepare: (page) => page.getByText("Film club").click(),
	},
];
