import type { Capabilities, ServiceClient } from "@palmrack/api";
import type {
	MediaServerState,
	MediaSession,
} from "../fake-server/catalog/media-server";
import type { FakeLogin, FakeService } from "../fake-server/fake-service";
import { mediaFakes } from "../fake-server/groups/media";
import { getCyclicItem } from "../fake-server/random";
import { createTestClient, type ServiceEndpoint } from "./test-client";

type MediaFakeFactory = (login: FakeLogin) => FakeService<MediaServerState>;

export function createJellystatV2Fake(login: FakeLogin) {
	return mediaFakes.jellystat(login, { version: "2.0.3" });
}

export const mediaServerCases: [string, MediaFakeFactory][] = [
	["Plex", mediaFakes.plex],
	["Jellyfin", mediaFakes.jellyfin],
	["Emby", mediaFakes.emby],
];
export const statisticsServiceCases: [string, MediaFakeFactory][] = [
	["Tautulli", mediaFakes.tautulli],
	["Jellystat v1", mediaFakes.jellystat],
	["Jellystat v2", createJellystatV2Fake],
];
export const mediaServiceCases = [
	...mediaServerCases,
	...statisticsServiceCases,
];

/** Creates a client for `endpoint` and returns its capability `name`. */
export function createCapability<Name extends keyof Capabilities>(
	endpoint: ServiceEndpoint,
	name: Name,
	overrides?: Parameters<typeof createTestClient>[1],
): NonNullable<ServiceClient[Name]> {
	const capability = createTestClient(endpoint, overrides)[name];
	if (!capability) {
		throw new TypeError(`Kind "${endpoint.kind}" lacks capability "${name}"`);
	}
	return capability;
}

/** Every fake starts with one session for each play method. The direct play is an episode. */
export function getSession(
	state: MediaServerState,
	playMethod: MediaSession["playMethod"],
): MediaSession {
	return getCyclicItem(
		state.sessions.filter((session) => session.playMethod === playMethod),
		0,
	);
}
