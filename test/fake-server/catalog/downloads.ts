// Downloads in progress. A manager's queue and its download client both list them, joined by `downloadId`.
import { hashSeed } from "../random";

const GIB = 1024 ** 3;

export interface CatalogDownload {
	manager: "sonarr" | "radarr" | "lidarr";
	client: "sabnzbd" | "qbittorrent";
	/** A series, movie or album title from `titles.ts`. */
	title: string;
	seasonNumber?: number;
	/** Absent for a season pack. */
	episodeNumber?: number;
	releaseName: string;
	/** As the client reports it. The managers report a torrent hash in upper case. */
	downloadId: string;
	sizeBytes: number;
	progress: number;
	state: "downloading" | "queued" | "stalled" | "importBlocked";
}

const downloads: Omit<CatalogDownload, "downloadId">[] = [
	{
		manager: "radarr",
		client: "sabnzbd",
		title: "Neon Monsoon",
		releaseName: "Neon.Monsoon.2160p.WEB-DL.DDP5.1.HDR.H.265-LUMEN",
		sizeBytes: 18 * GIB,
		progress: 0.62,
		state: "downloading",
	},
	{
		manager: "sonarr",
		client: "sabnzbd",
		title: "Harbor Lights",
		seasonNumber: 2,
		episodeNumber: 4,
		releaseName: "Harbor.Lights.S02E04.1080p.WEB-DL.H.264-TIDE",
		sizeBytes: 2.5 * GIB,
		progress: 0.08,
		state: "queued",
	},
	{
		manager: "lidarr",
		client: "sabnzbd",
		title: "Blue Hour",
		releaseName: "Glacier.Choir-Blue.Hour-WEB-FLAC-FROST",
		sizeBytes: 0.375 * GIB,
		progress: 0,
		state: "queued",
	},
	{
		manager: "sonarr",
		client: "qbittorrent",
		title: "Outer Relay",
		seasonNumber: 1,
		releaseName: "Outer.Relay.S01.1080p.BluRay.x265-ORBIT",
		sizeBytes: 24 * GIB,
		progress: 0.41,
		state: "downloading",
	},
	{
		manager: "radarr",
		client: "qbittorrent",
		title: "Tin Kingdom",
		releaseName: "Tin.Kingdom.1080p.BluRay.x264-FORGE",
		sizeBytes: 9.5 * GIB,
		progress: 0.17,
		state: "stalled",
	},
	{
		manager: "radarr",
		client: "qbittorrent",
		title: "Low Orbit",
		releaseName: "Low.Orbit.Directors.Cut.1080p.WEB-DL-APOGEE",
		sizeBytes: 6.25 * GIB,
		progress: 1,
		state: "importBlocked",
	},
];

export const catalogDownloads: CatalogDownload[] = downloads.map(
	(download) => ({
		...download,
		downloadId:
			download.client === "sabnzbd"
				? `SABnzbd_nzo_${hashSeed(download.releaseName, 8)}`
				: hashSeed(download.releaseName),
	}),
);
