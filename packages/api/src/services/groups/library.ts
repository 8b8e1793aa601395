import type { HttpServiceDefinition } from "../../service-definition";
import { lidarrDefinition } from "../lidarr";
import { radarrDefinition } from "../radarr";
import { sonarrDefinition } from "../sonarr";

export const libraryDefinitions: HttpServiceDefinition[] = [
	sonarrDefinition,
	radarrDefinition,
	lidarrDefinition,
];
