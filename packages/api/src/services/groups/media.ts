import type { HttpServiceDefinition } from "../../service-definition";
import { embyDefinition } from "../emby";
import { jellyfinDefinition } from "../jellyfin";
import { jellystatDefinition } from "../jellystat";
import { plexDefinition } from "../plex";
import { tautulliDefinition } from "../tautulli";

export const mediaDefinitions: HttpServiceDefinition[] = [
	tautulliDefinition,
	jellystatDefinition,
	plexDefinition,
	jellyfinDefinition,
	embyDefinition,
];
