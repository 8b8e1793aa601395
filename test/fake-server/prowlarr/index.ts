import type { FakeLogin, FakeService } from "../fake-service";
import { createServarrSystemRouter } from "../servarr/system-router";
import { createIndexerRouter } from "./indexer-router";
import { createSearchRouter } from "./search-router";
import { createProwlarrState, type ProwlarrState } from "./state";

const API_PATH = "/api/v1";

export function createProwlarrFake({
	secret: apiKey,
}: FakeLogin): FakeService<ProwlarrState> {
	const state = createProwlarrState();
	const router = createServarrSystemRouter({
		appName: "Prowlarr",
		apiPath: API_PATH,
		apiKey,
		state,
	});
	router.use(
		API_PATH,
		createIndexerRouter(state),
		createSearchRouter(state, apiKey),
	);
	return {
		kind: "prowlarr",
		credentials: { authType: "apiKey", apiKey },
		state,
		router,
	};
}
