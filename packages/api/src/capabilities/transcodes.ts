import type {
	Page,
	TranscodeBreakdown,
	TranscodeFile,
	TranscodeFileFilter,
	TranscodeNodeList,
	TranscodeStatistics,
} from "@palmrack/models";
import type { ReadOptions } from "../http/service-request";

export interface TranscodeFileQuery {
	filter: TranscodeFileFilter;
	cursor?: number;
}

export interface TranscodesCapability {
	listNodes(options?: ReadOptions): Promise<TranscodeNodeList>;
	pauseNode(nodeId: string): Promise<void>;
	resumeNode(nodeId: string): Promise<void>;
	/** Sets the server-wide pause, which leaves each node's own setting unchanged. */
	setAllNodesPaused(isPaused: boolean): Promise<void>;
	cancelJob(nodeId: string, workerId: string): Promise<void>;
	listFiles(
		query: TranscodeFileQuery,
		options?: ReadOptions,
	): Promise<Page<TranscodeFile>>;
	getStatistics(options?: ReadOptions): Promise<TranscodeStatistics>;
	getBreakdown(options?: ReadOptions): Promise<TranscodeBreakdown>;
}
