import type {
	AddMediaChoices,
	AddMediaOptions,
	CalendarEvent,
	CalendarRange,
	ImportCandidate,
	LibraryDisk,
	LibraryEntry,
	LibraryHistoryEvent,
	LibraryItem,
	LibraryItemDetail,
	LibraryMediaType,
	LibraryQuality,
	LibraryQueueItem,
	LibraryTarget,
	List,
	LookupResult,
	MatchedImportCandidate,
	MissingEntry,
	Page,
	QueueRemovalOptions,
	Release,
} from "@palmrack/models";
import type { ReadOptions } from "../http/service-request";

export interface LibraryHistoryQuery {
	cursor?: number;
	/** Restricts the history to one item. */
	itemId?: string;
}

export interface LibraryCapability {
	mediaType: LibraryMediaType;

	/** Returns the whole library in title order. The response can be tens of megabytes, so never poll it. */
	listItems(options?: ReadOptions): Promise<List<LibraryItem>>;
	getItem(itemId: string, options?: ReadOptions): Promise<LibraryItemDetail>;
	/** Lists a season's episodes or an album's tracks. */
	listEntries?(
		itemId: string,
		groupId: string,
		options?: ReadOptions,
	): Promise<List<LibraryEntry>>;
	setMonitored(target: LibraryTarget, isMonitored: boolean): Promise<void>;
	setQualityProfile(itemId: string, qualityProfileId: string): Promise<void>;
	deleteItem(
		itemId: string,
		options: { shouldDeleteFiles: boolean },
	): Promise<void>;

	lookUpTitles(
		term: string,
		options?: ReadOptions,
	): Promise<List<LookupResult>>;
	getAddOptions(options?: ReadOptions): Promise<AddMediaOptions>;
	addItem(result: LookupResult, choices: AddMediaChoices): Promise<LibraryItem>;

	listCalendarEvents(
		range: CalendarRange,
		options?: ReadOptions,
	): Promise<List<CalendarEvent>>;
	listMissing(
		cursor?: number,
		options?: ReadOptions,
	): Promise<Page<MissingEntry>>;
	/** Newest first. */
	listHistory(
		query: LibraryHistoryQuery,
		options?: ReadOptions,
	): Promise<Page<LibraryHistoryEvent>>;
	listDisks(options?: ReadOptions): Promise<List<LibraryDisk>>;

	/** Starts an automatic search, and returns without waiting for its result. */
	startSearch(target: LibraryTarget): Promise<void>;
	startMissingSearch(): Promise<void>;
	/** Waits for the slowest indexer. A series needs a `groupId`. */
	searchReleases(
		target: LibraryTarget,
		options?: ReadOptions,
	): Promise<List<Release>>;
	/** Fails with the reason `expired` once the manager has dropped the search result. */
	grabRelease(releaseId: string, target: LibraryTarget): Promise<void>;

	getQueue(options?: ReadOptions): Promise<List<LibraryQueueItem>>;
	removeQueueItem(
		item: LibraryQueueItem,
		options: QueueRemovalOptions,
	): Promise<void>;
	listImportCandidates(
		downloadId: string,
		options?: ReadOptions,
	): Promise<List<ImportCandidate>>;
	/** Lists the qualities that a file can have, best first. */
	listQualities(options?: ReadOptions): Promise<List<LibraryQuality>>;
	/** Waits for the import. `isComplete` is false when it continues on the server after that. */
	importFiles(
		downloadId: string,
		files: MatchedImportCandidate[],
	): Promise<{ isComplete: boolean }>;
}
