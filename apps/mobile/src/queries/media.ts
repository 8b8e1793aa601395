import type {
	CollectionGrowth,
	CollectionLibrary,
	List,
	PlaybackRecord,
	PlaybackStats,
	RecentlyAddedItem,
	ResourceMetrics,
	Stream,
} from "@palmrack/models";
import type { Resource } from "./resource";
import type { PagedResource } from "./use-paged-resource";

export function getStreamsResource(
	connectionId: string,
): Resource<List<Stream>> {
	return {
		connectionId,
		key: ["streams"],
		refresh: "standard",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }) =>
			getCapability("streams").listStreams({ signal }),
	};
}

export function getPlaybackHistoryResource(
	connectionId: string,
): PagedResource<PlaybackRecord> {
	return {
		connectionId,
		key: ["playbackStats", "history"],
		refresh: "slow",
		hasSnapshot: true,
		fetchPage: ({ getCapability, signal }, pageIndex = 0) =>
			getCapability("playbackStats").listHistory(pageIndex, { signal }),
	};
}

export function getPlaybackStatsResource(
	connectionId: string,
	dayCount: number,
): Resource<PlaybackStats> {
	return {
		connectionId,
		key: ["playbackStats", "period", dayCount],
		refresh: "slow",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }) =>
			getCapability("playbackStats").getStats(dayCount, { signal }),
	};
}

export function getCollectionLibrariesResource(
	connectionId: string,
): Resource<List<CollectionLibrary>> {
	return {
		connectionId,
		key: ["collection", "libraries"],
		refresh: "slow",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }) =>
			getCapability("collection").listLibraries({ signal }),
	};
}

export function getRecentlyAddedResource(
	connectionId: string,
): Resource<List<RecentlyAddedItem>> {
	return {
		connectionId,
		key: ["collection", "recentlyAdded"],
		refresh: "slow",
		hasSnapshot: true,
		fetch: async ({ getCapability, signal }) =>
			getCapability("collection").listRecentlyAdded?.({ signal }) ?? {
				items: [],
				skippedCount: 0,
			},
	};
}

export function getCollectionGrowthResource(
	connectionId: string,
): Resource<CollectionGrowth> {
	return {
		connectionId,
		key: ["collection", "growth"],
		refresh: "library",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }, previous) =>
			getCapability("collection").getGrowth(previous, { signal }),
	};
}

export function getResourceMetricsResource(
	connectionId: string,
): Resource<ResourceMetrics> {
	return {
		connectionId,
		key: ["resourceMetrics"],
		refresh: "standard",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }, previous) =>
			getCapability("resourceMetrics").getMetrics(previous, { signal }),
	};
}
