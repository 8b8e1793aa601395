import type {
	LibraryItem,
	List,
	MissingSubtitles,
	Page,
	SubtitleCandidate,
	SubtitleHistoryEvent,
	SubtitleJobOutcome,
	SubtitleLanguage,
	SubtitleMediaType,
	SubtitleProvider,
	SubtitleTarget,
	TitleSubtitleStatus,
} from "@palmrack/models";
import type { ReadOptions } from "../http/service-request";

/** `tvdbId` and `year` detect an `id` that comes from another instance of the library manager. */
export type SubtitleTitleQuery = Pick<LibraryItem, "id" | "tvdbId" | "year">;

export interface SubtitlesCapability {
	/** Most recently added first. */
	listMissing(
		mediaType: SubtitleMediaType,
		cursor?: number,
		options?: ReadOptions,
	): Promise<Page<MissingSubtitles>>;
	/** Newest first. */
	listHistory(
		mediaType: SubtitleMediaType,
		cursor?: number,
		options?: ReadOptions,
	): Promise<Page<SubtitleHistoryEvent>>;
	getTitleStatus(
		mediaType: SubtitleMediaType,
		item: SubtitleTitleQuery,
		options?: ReadOptions,
	): Promise<TitleSubtitleStatus>;
	listProviders(options?: ReadOptions): Promise<List<SubtitleProvider>>;

	/** Waits for the slowest provider. Best match first. */
	searchCandidates(
		target: SubtitleTarget,
		options?: ReadOptions,
	): Promise<List<SubtitleCandidate>>;
	/** Waits for the download. Fails with the reason `expired` once the manager has dropped `candidate`. */
	downloadCandidate(
		target: SubtitleTarget,
		candidate: SubtitleCandidate,
	): Promise<SubtitleJobOutcome>;
	/** Runs an automatic search for one language, and waits for it. */
	downloadBestMatch(
		target: SubtitleTarget,
		language: SubtitleLanguage,
	): Promise<SubtitleJobOutcome>;
	/** Starts an automatic search for everything in `listMissing`, and returns without waiting. */
	startMissingSearch(mediaType: SubtitleMediaType): Promise<void>;
}
