import type { DownloadProtocol } from "./releases";
import type { ServiceFailure } from "./service-failure";

export interface Indexer {
	id: string;
	name: string;
	protocol: DownloadProtocol;
	privacy?: "public" | "semiPrivate" | "private";
	/** From 1, the highest, to 50. */
	priority?: number;
	isEnabled: boolean;
	/** Present while the manager skips the indexer after repeated failures. */
	retryAt?: number;
	firstFailedAt?: number;
}

export type IndexerState = "working" | "failing" | "disabled";

export function getIndexerState(indexer: Indexer): IndexerState {
	if (!indexer.isEnabled) {
		return "disabled";
	}
	return indexer.retryAt === undefined ? "working" : "failing";
}

export interface IndexerTestResult {
	indexerId: string;
	/** Absent when the test passed. */
	failure?: ServiceFailure;
}

/** One indexer's activity in a period. */
export interface IndexerStats {
	id: string;
	name: string;
	/** Searches and RSS polls. */
	queryCount: number;
	failedQueryCount: number;
	grabCount: number;
	averageResponseMs: number;
}

export const releaseCategories = [
	"movies",
	"series",
	"music",
	"books",
] as const;
export type ReleaseCategory = (typeof releaseCategories)[number];

export interface IndexerSearch {
	term: string;
	/** The default is every category. */
	category?: ReleaseCategory;
}
