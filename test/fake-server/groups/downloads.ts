import { createDelugeFake } from "../deluge";
import { createNzbgetFake } from "../nzbget";
import { createQbittorrentFake } from "../qbittorrent";
import { createRtorrentFake } from "../rtorrent";
import { createSabnzbdFake } from "../sabnzbd";
import { createTransmissionFake } from "../transmission";

export const downloadsFakes = {
	sabnzbd: createSabnzbdFake,
	nzbget: createNzbgetFake,
	qbittorrent: createQbittorrentFake,
	transmission: createTransmissionFake,
	deluge: createDelugeFake,
	rtorrent: createRtorrentFake,
};
