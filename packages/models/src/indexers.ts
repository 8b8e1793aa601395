import type { DownloadProtocol } from "./releases";
import type { ServiceFailure } from "./service-failure";

export interface Indexer {
	id: string;
	name: string;
	protocol: DownloadProtocol;
	privacy?: "public" | "semiPrivate" | "private";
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

interface IndexerCounts {
	/** Searches and RSS polls. */
	queryCount: number;
	failedQueryCount: number;
	grabCount: number;
}

/** One indexer's activity in a period. */
export interface IndexerStats extends IndexerCounts {
	id: string;
	name: string;
	averageResponseMs: number;
}

export function sumIndexerStats(stats: IndexerCounts[]): IndexerCounts {
	const sumField = (field: keyof IndexerCounts) =>
		stats.reduce((total, row) => total + row[field], 0);
	return {
		queryCount: sumField("queryCount"),
		failedQueryCount: sumField("failedQueryCount"),
		grabCount: sumField("grabCount"),
	};
}

/** Returns the fraction of queries that failed, from 0 to 1. */
export function getFailureRate({
	queryCount,
	failedQueryCount,
}: IndexerCounts): number {
	return queryCount === 0 ? 0 : failedQueryCount / queryCount;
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
