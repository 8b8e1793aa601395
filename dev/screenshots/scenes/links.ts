import type { Scene } from "../scene";

const MAGNET_LINK = `magnet:?xt=urn:btih:${"a".repeat(40)}&dn=Solar.Wind.2026.1080p.WEB-DL`;

export const scenes: Scene[] = [
	{
		name: "links-magnet",
		path: `/links/download?uri=${encodeURIComponent(MAGNET_LINK)}`,
	},
];
