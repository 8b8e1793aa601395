import type { HttpServiceDefinition } from "../../service-definition";
import { delugeDefinition } from "../deluge";
import { nzbgetDefinition } from "../nzbget";
import { qbittorrentDefinition } from "../qbittorrent";
import { rtorrentDefinition } from "../rtorrent";
import { sabnzbdDefinition } from "../sabnzbd";
import { transmissionDefinition } from "../transmission";

export const downloadsDefinitions: HttpServiceDefinition[] = [
	sabnzbdDefinition,
	nzbgetDefinition,
	qbittorrentDefinition,
	transmissionDefinition,
	delugeDefinition,
	rtorrentDefinition,
];
