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
	/** Takes a release of the latest search. Fails with the reason `expired` once that result is dropped. */
	grabRelease(releaseId: string): Promise<void>;
}
