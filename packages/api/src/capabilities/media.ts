import type { CollectionCapability } from "./collection";
import type { PlaybackStatsCapability } from "./playback-stats";
import type { ResourceMetricsCapability } from "./resource-metrics";
import type { StreamsCapability } from "./streams";

export * from "./collection";
export * from "./playback-stats";
export * from "./resource-metrics";
export * from "./streams";

export interface MediaCapabilities {
	collection: CollectionCapability;
	playbackStats: PlaybackStatsCapability;
	resourceMetrics: ResourceMetricsCapability;
	streams: StreamsCapability;
}
