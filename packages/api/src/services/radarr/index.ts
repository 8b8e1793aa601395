import { defineLibraryManager } from "../servarr/library";
import { radarrDialect } from "./dialect";

export const radarrDefinition = defineLibraryManager({
	kind: "radarr",
	displayName: "Radarr",
	defaultPort: 7878,
	apiPath: "/api/v3",
	dialect: radarrDialect,
});
