import type { Page, PlaybackRecord, PlaybackStats } from "@palmrack/models";
import type { ReadOptions } from "../http/service-request";

export interface PlaybackStatsCapability {
	/** Lists the newest play first. `pageIndex` starts at 0. */
	listHistory(
		pageIndex: number,
		options?: ReadOptions,
	): Promise<Page<PlaybackRecord>>;
	getStats(dayCount: number, options?: ReadOptions): Promise<PlaybackStats>;
}
