import type {
	Indexer,
	IndexerSearch,
	IndexerStats,
	List,
} from "@palmrack/models";
import type { ReleaseSource } from "./releases";
import type { Resource } from "./resource";

export interface SubmittedSearch extends IndexerSearch {
	/** Makes each submission a new search, even of the same term. */
	submittedAt: number;
}

export function getIndexersResource(
	connectionId: string,
): Resource<List<Indexer>> {
	return {
		connectionId,
		key: ["indexers", "list"],
		refresh: "standard",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }) =>
			getCapability("indexers").listIndexers({ signal }),
	};
}

export function getIndexerStatsResource(
	connectionId: string,
	dayCount: number,
): Resource<List<IndexerStats>> {
	return {
		connectionId,
		key: ["indexers", "stats", dayCount],
		refresh: "slow",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }) =>
			getCapability("indexers").listStats(dayCount, { signal }),
	};
}

export function getIndexerReleaseSource(
	connectionId: string,
	search: SubmittedSearch,
): ReleaseSource {
	return {
		connectionId,
		key: [search.submittedAt],
		search: ({ getCapability, signal }) =>
			getCapability("indexers").searchReleases(search, { signal }),
		grab: ({ getCapability }, releaseId) =>
			getCapability("indexers").grabRelease(releaseId),
	};
}
