import type {
	Indexer,
	IndexerSearch,
	IndexerStats,
	IndexerTestResult,
	List,
	Release,
} from "@palmrack/models";
import type { ReadOptions } from "../http/service-request";

export interface IndexersCapability {
	/** In name order. */
	listIndexers(options?: ReadOptions): Promise<List<Indexer>>;
	setIndexerEnabled(indexerId: string, isEnabled: boolean): Promise<void>;
	testIndexer(indexerId: string): Promise<IndexerTestResult>;
	/** Tests the enabled indexers. */
	testAllIndexers(): Promise<IndexerTestResult[]>;
	/** Covers the last `dayCount` days. */
	listStats(
		dayCount: number,
		options?: ReadOptions,
	): Promise<List<IndexerStats>>;
	/** Waits for the slowest indexer. An internal error of the manager also gives an empty list. */
	searchReleases(
		search: IndexerSearch,
		options?: ReadOptions,
	): Promise<List<Release>>;
	/** Fails with the reason `expired` once the manager has dropped the search result. */
	grabRelease(releaseId: string): Promise<void>;
}
