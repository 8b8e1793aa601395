import type { CollectionCapability } from "./collection";
import type { DownloadsCapability } from "./downloads";
import type { IndexersCapability } from "./indexers";
import type { InvitesCapability } from "./invites";
import type { LibraryCapability } from "./library";
import type { MediaRequestsCapability } from "./media-requests";
import type { NasCapability } from "./nas";
import type { PlaybackStatsCapability } from "./playback-stats";
import type { ResourceMetricsCapability } from "./resource-metrics";
import type { StreamsCapability } from "./streams";
import type { SubtitlesCapability } from "./subtitles";
import type { SystemHealthCapability } from "./system-health";
import type { TranscodesCapability } from "./transcodes";
import type { WebhooksCapability } from "./webhooks";

export * from "./collection";
export * from "./downloads";
export * from "./indexers";
export * from "./invites";
export * from "./library";
export * from "./media-requests";
export * from "./nas";
export * from "./playback-stats";
export * from "./resource-metrics";
export * from "./streams";
export * from "./subtitles";
export * from "./system-health";
export * from "./transcodes";
export * from "./webhooks";

export interface Capabilities {
	collection: CollectionCapability;
	playbackStats: PlaybackStatsCapability;
	resourceMetrics: ResourceMetricsCapability;
	streams: StreamsCapability;
	downloads: DownloadsCapability;
	indexers: IndexersCapability;
	invites: InvitesCapability;
	library: LibraryCapability;
	mediaRequests: MediaRequestsCapability;
	nas: NasCapability;
	subtitles: SubtitlesCapability;
	systemHealth: SystemHealthCapability;
	transcodes: TranscodesCapability;
	webhooks: WebhooksCapability;
}

/** "shell" stands for the terminal, SFTP, vitals, processes and containers of an SSH host. */
export type CapabilityName = keyof Capabilities | "shell";
