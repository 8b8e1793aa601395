import type { Scene } from "../scene";

export const scenes: Scene[] = [
	{ name: "search-start", path: "/search" },
	{
		name: "search-recent",
		path: "/search",
		async prepare(page) {
			const field = page.getByRole("textbox");
			for (const term of ["midnight", "velvet antenna", "harbor"]) {
				await field.fill(term);
				await field.press("Enter");
			}
			await field.clear();
		},
	},
	{ name: "search-results", path: "/search?term=harbor" },
];
