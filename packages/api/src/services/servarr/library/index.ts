import type { LibraryCapability } from "../../../capabilities";
import type { HttpServiceDefinition } from "../../../service-definition";
import { defineServarrService, type ServarrApiPath } from "../definition";
import { createActivityOperations } from "./activity";
import { createAddOperations } from "./add-media";
import type { LibraryDialect } from "./dialect";
import { createItemOperations } from "./items";
import { ManagerApi } from "./manager-api";
import { createImportOperations } from "./manual-import";
import { createQueueOperations } from "./queue";
import { createSearchOperations } from "./search";

interface LibraryManagerOptions
	extends Pick<HttpServiceDefinition, "kind" | "displayName" | "defaultPort"> {
	apiPath: ServarrApiPath;
	dialect: LibraryDialect;
}

function createLibraryCapability(
	api: ManagerApi,
	dialect: LibraryDialect,
): LibraryCapability {
	return {
		mediaType: dialect.mediaType,
		...createItemOperations(api, dialect),
		...createAddOperations(api, dialect),
		...createActivityOperations(api, dialect),
		...createSearchOperations(api, dialect),
		...createQueueOperations(api, dialect),
		...createImportOperations(api, dialect),
	};
}

/** Builds the definition that Sonarr, Radarr and Lidarr have in common. */
export function defineLibraryManager({
	dialect,
	...options
}: LibraryManagerOptions): HttpServiceDefinition {
	return defineServarrService({
		...options,
		category: "library",
		capabilities: {
			library: ({ http }) =>
				createLibraryCapability(new ManagerApi(http, options.apiPath), dialect),
		},
	});
}
