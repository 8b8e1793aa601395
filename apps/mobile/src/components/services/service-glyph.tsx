import type { ServiceKind } from "@palmrack/models";
import type { IconGlyph } from "../../primitives/icon";
import {
	ChartIcon,
	IndexerIcon,
	InviteIcon,
	MovieIcon,
	MusicIcon,
	RequestIcon,
	SeriesIcon,
	ServerIcon,
	StreamIcon,
	SubtitleIcon,
	TerminalIcon,
	TorrentIcon,
	TranscodeIcon,
	UsenetIcon,
} from "../../primitives/icons";
import { IconTile } from "../icon-tile";

export const serviceAppearances: Record<
	ServiceKind,
	{ icon: IconGlyph; tint: string }
> = {
	sonarr: { icon: SeriesIcon, tint: "#38bdf8" },
	radarr: { icon: MovieIcon, tint: "#fbbf24" },
	lidarr: { icon: MusicIcon, tint: "#34d399" },
	bazarr: { icon: SubtitleIcon, tint: "#e879f9" },
	seerr: { icon: RequestIcon, tint: "#a78bfa" },
	jellyseerr: { icon: RequestIcon, tint: "#c084fc" },
	overseerr: { icon: RequestIcon, tint: "#818cf8" },
	ombi: { icon: RequestIcon, tint: "#fb923c" },
	sabnzbd: { icon: UsenetIcon, tint: "#facc15" },
	nzbget: { icon: UsenetIcon, tint: "#4ade80" },
	qbittorrent: { icon: TorrentIcon, tint: "#60a5fa" },
	transmission: { icon: TorrentIcon, tint: "#f87171" },
	deluge: { icon: TorrentIcon, tint: "#22d3ee" },
	rtorrent: { icon: TorrentIcon, tint: "#a3e635" },
	prowlarr: { icon: IndexerIcon, tint: "#fb923c" },
	unraid: { icon: ServerIcon, tint: "#fb7185" },
	ssh: { icon: TerminalIcon, tint: "#2dd4bf" },
	tdarr: { icon: TranscodeIcon, tint: "#22d3ee" },
	tautulli: { icon: ChartIcon, tint: "#f59e0b" },
	jellystat: { icon: ChartIcon, tint: "#c084fc" },
	plex: { icon: StreamIcon, tint: "#eab308" },
	jellyfin: { icon: StreamIcon, tint: "#a78bfa" },
	emby: { icon: StreamIcon, tint: "#4ade80" },
	wizarr: { icon: InviteIcon, tint: "#f472b6" },
};

export function ServiceGlyph({
	kind,
	size,
}: {
	kind: ServiceKind;
	size?: number;
}) {
	const { icon, tint } = serviceAppearances[kind];
	return <IconTile icon={icon} tint={tint} size={size} />;
}
