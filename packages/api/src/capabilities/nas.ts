import type {
	ComputeList,
	ComputeTarget,
	List,
	LogLine,
	NasArray,
	NasDisk,
	NasHost,
	NasShare,
	NasVitals,
	NasWarning,
	ParityCheck,
} from "@palmrack/models";
import type { ReadOptions } from "../http/service-request";

export const LOG_LINE_LIMIT = 500;

/** Controls the containers and virtual machines of one host. */
export interface ComputeOperations {
	listItems(options?: ReadOptions): Promise<ComputeList>;
	/** Starts a stopped item, or resumes a paused one. */
	startItem(target: ComputeTarget): Promise<void>;
	stopItem(target: ComputeTarget): Promise<void>;
	restartItem(target: ComputeTarget): Promise<void>;
	/** Returns the last `LOG_LINE_LIMIT` lines, oldest first. */
	listLogLines(
		containerId: string,
		options?: ReadOptions,
	): Promise<List<LogLine>>;
}

/** No read wakes a drive from standby. */
export interface NasCapability {
	compute: ComputeOperations;
	getHost(options?: ReadOptions): Promise<NasHost>;
	getVitals(options?: ReadOptions): Promise<NasVitals>;
	getArray(options?: ReadOptions): Promise<NasArray>;
	listDisks(options?: ReadOptions): Promise<List<NasDisk>>;
	listShares(options?: ReadOptions): Promise<List<NasShare>>;
	/** Returns the unread notifications, most severe first. */
	listWarnings(options?: ReadOptions): Promise<List<NasWarning>>;
	dismissWarning(warningId: string): Promise<void>;
	/** Returns the parity history, newest first. */
	listParityChecks(options?: ReadOptions): Promise<List<ParityCheck>>;
	/** Starts a check that writes no corrections. */
	startParityCheck(): Promise<void>;
	/** Requires `ParityState.canPause`, as `resumeParityCheck` does. */
	pauseParityCheck(): Promise<void>;
	resumeParityCheck(): Promise<void>;
	cancelParityCheck(): Promise<void>;
}
