import { defineLibraryManager } from "../servarr/library";
import { sonarrDialect } from "./dialect";

export const sonarrDefinition = defineLibraryManager({
	kind: "sonarr",
	displayName: "Sonarr",
	defaultPort: 8989,
	apiPath: "/api/v3",
	dialect: sonarrDialect,
});
