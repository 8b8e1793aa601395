import { defineLibraryManager } from "../servarr/library";
import { lidarrDialect } from "./dialect";

export const lidarrDefinition = defineLibraryManager({
	kind: "lidarr",
	displayName: "Lidarr",
	defaultPort: 8686,
	apiPath: "/api/v1",
	dialect: lidarrDialect,
});
