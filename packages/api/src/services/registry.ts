import type { ServiceKind } from "@palmrack/models";
import type { CapabilityName } from "../capabilities";
import type {
	HttpServiceDefinition,
	ServiceDefinition,
} from "../service-definition";
import { bazarrDefinition } from "./bazarr";
import { delugeDefinition } from "./deluge";
import { embyDefinition } from "./emby";
import { jellyfinDefinition } from "./jellyfin";
import { jellystatDefinition } from "./jellystat";
import { lidarrDefinition } from "./lidarr";
import { nzbgetDefinition } from "./nzbget";
import { ombiDefinition } from "./ombi";
import { plexDefinition } from "./plex";
import { prowlarrDefinition } from "./prowlarr";
import { qbittorrentDefinition } from "./qbittorrent";
import { radarrDefinition } from "./radarr";
import { rtorrentDefinition } from "./rtorrent";
import { sabnzbdDefinition } from "./sabnzbd";
import {
	jellyseerrDefinition,
	overseerrDefinition,
	seerrDefinition,
} from "./seerr";
import { sonarrDefinition } from "./sonarr";
import { sshDefinition } from "./ssh";
import { tautulliDefinition } from "./tautulli";
import { tdarrDefinition } from "./tdarr";
import { transmissionDefinition } from "./transmission";
import { unraidDefinition } from "./unraid";
import { wizarrDefinition } from "./wizarr";

const definitionsByKind: Record<ServiceKind, ServiceDefinition> = {
	sonarr: sonarrDefinition,
	radarr: radarrDefinition,
	lidarr: lidarrDefinition,
	bazarr: bazarrDefinition,
	seerr: seerrDefinition,
	jellyseerr: jellyseerrDefinition,
	overseerr: overseerrDefinition,
	ombi: ombiDefinition,
	sabnzbd: sabnzbdDefinition,
	nzbget: nzbgetDefinition,
	qbittorrent: qbittorrentDefinition,
	transmission: transmissionDefinition,
	deluge: delugeDefinition,
	rtorrent: rtorrentDefinition,
	prowlarr: prowlarrDefinition,
	unraid: unraidDefinition,
	ssh: sshDefinition,
	tdarr: tdarrDefinition,
	tautulli: tautulliDefinition,
	jellystat: jellystatDefinition,
	plex: plexDefinition,
	jellyfin: jellyfinDefinition,
	emby: embyDefinition,
	wizarr: wizarrDefinition,
};

export const serviceDefinitions = Object.values(definitionsByKind);

export function getServiceDefinition(kind: ServiceKind): ServiceDefinition {
	return definitionsByKind[kind];
}

export function getHttpServiceDefinition(
	kind: ServiceKind,
): HttpServiceDefinition {
	const definition = getServiceDefinition(kind);
	if (definition.protocol !== "http") {
		throw new TypeError(`Kind "${kind}" does not use HTTP`);
	}
	return definition;
}

/** Answers from the definition, so it needs no client or credential. */
export function hasCapability(
	kind: ServiceKind,
	name: CapabilityName,
): boolean {
	const definition = getServiceDefinition(kind);
	return definition.protocol === "ssh"
		? name === "shell"
		: name in definition.capabilities;
}
