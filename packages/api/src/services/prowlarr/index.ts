import { defineServarrService } from "../servarr/definition";
import { createIndexerMethods } from "./indexers";
import { API_PATH } from "./schemas";
import { createSearchMethods } from "./search";

export const prowlarrDefinition = defineServarrService({
	kind: "prowlarr",
	displayName: "Prowlarr",
	category: "downloads",
	defaultPort: 9696,
	apiPath: API_PATH,
	capabilities: {
		indexers: ({ http }) => ({
			...createIndexerMethods(http),
			...createSearchMethods(http),
		}),
	},
});
