import { createEmbyFake } from "../emby";
import { createJellyfinFake } from "../jellyfin";
import { createJellystatFake } from "../jellystat";
import { createPlexFake } from "../plex";
import { createTautulliFake } from "../tautulli";

export const mediaFakes = {
	tautulli: createTautulliFake,
	jellystat: createJellystatFake,
	plex: createPlexFake,
	jellyfin: createJellyfinFake,
	emby: createEmbyFake,
};
