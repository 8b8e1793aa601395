import type { List } from "./list";

export interface TranscodeWorker {
	id: string;
	task: "transcode" | "healthCheck";
	processor: "cpu" | "gpu";
	fileName?: string;
	/** The server's name for the current step. */
	step?: string;
	progress: number;
	framesPerSecond?: number;
	etaSeconds?: number;
	originalSizeBytes?: number;
	estimatedSizeBytes?: number;
}

export interface TranscodeNode {
	/** Can change when the node restarts. */
	id: string;
	name: string;
	isPaused: boolean;
	/** Excludes idle workers. */
	workers: TranscodeWorker[];
	/** From 0 to 1. */
	cpuUsage?: number;
	memoryUsedBytes?: number;
	memoryTotalBytes?: number;
}

export interface TranscodeNodeList extends List<TranscodeNode> {
	/** True when the server-wide pause overrides each node's `isPaused`. */
	areAllPaused: boolean;
}

export type TranscodeFileFilter = "queued" | "failed" | "unhealthy";

export interface TranscodeFile {
	id: string;
	fileName: string;
	sizeBytes?: number;
	container?: string;
	codec?: string;
	resolution?: string;
}

export interface TranscodeStatistics {
	fileCount: number;
	transcodeCount: number;
	healthCheckCount: number;
	/** Negative when the transcodes made the files larger. */
	savedBytes: number;
	fileCountByFilter: Record<TranscodeFileFilter, number>;
}

export interface TranscodeCategory {
	name: string;
	fileCount: number;
}

/** Each list is sorted by descending `fileCount`. */
export interface TranscodeBreakdown {
	codecs: TranscodeCategory[];
	containers: TranscodeCategory[];
	resolutions: TranscodeCategory[];
}
