import { createLidarrFake } from "../lidarr";
import { createRadarrFake } from "../radarr";
import { createSonarrFake } from "../sonarr";

export const libraryFakes = {
	sonarr: createSonarrFake,
	radarr: createRadarrFake,
	lidarr: createLidarrFake,
};
