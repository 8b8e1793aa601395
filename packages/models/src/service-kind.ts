export const serviceKinds = [
	"sonarr",
	"radarr",
	"lidarr",
	"bazarr",
	"seerr",
	"jellyseerr",
	"overseerr",
	"ombi",
	"sabnzbd",
	"nzbget",
	"qbittorrent",
	"transmission",
	"deluge",
	"rtorrent",
	"prowlarr",
	"unraid",
	"ssh",
	"tdarr",
	"tautulli",
	"jellystat",
	"plex",
	"jellyfin",
	"emby",
	"wizarr",
] as const;
export type ServiceKind = (typeof serviceKinds)[number];

/** In the order of the Service Picker. */
export const serviceCategories = [
	"library",
	"requests",
	"downloads",
	"server",
	"stats",
	"mediaServer",
	"users",
] as const;
export type ServiceCategory = (typeof serviceCategories)[number];
