import { libraryFakes } from "../fake-server/groups/library";
import type { LibraryState } from "../fake-server/servarr/library/state";
import { renderApp } from "./render-app";
import { type RunningFake, startFake } from "./test-server";

/** Starts a manager's fake, lets `arrange` change it, and opens `subpath` of its service. */
export async function renderLibrary(
	kind: keyof typeof libraryFakes,
	subpath = "",
	arrange?: (fake: RunningFake<LibraryState>) => void,
) {
	const fake = await startFake(libraryFakes[kind]);
	arrange?.(fake);
	const app = await renderApp({
		services: [fake],
		path: `/services/${kind}${subpath}`,
	});
	return { fake, app };
}
