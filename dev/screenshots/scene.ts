import type { Page } from "playwright-core";

/** One screen, or one state of a screen. The id of each seeded connection is its kind. */
export interface Scene {
	name: string;
	path: string;
	/** Starts without connections. */
	isEmpty?: boolean;
	/** Opens a sheet or fills a form. The fakes are shared, so it changes nothing on them. */
	prepare?(page: Page): Promise<void>;
}
