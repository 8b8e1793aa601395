import type {
	DownloadItem,
	LibraryItemDetail,
	LibraryQueueItem,
	MediaRequest,
} from "@palmrack/models";

export function createDownloadItem(
	fields: Partial<DownloadItem> = {},
): DownloadItem {
	return {
		id: "abc",
		title: "Drift.1080p",
		state: "downloading",
		progress: 0.5,
		...fields,
	};
}

export function createQueueItem(
	fields: Partial<LibraryQueueItem> = {},
): LibraryQueueItem {
	return {
		id: "1",
		downloadId: "abc",
		releaseTitle: "Drift.1080p",
		subject: { target: { itemId: "7" }, title: "Drift" },
		entryCount: 1,
		state: "downloading",
		messages: [],
		progress: 0.5,
		protocol: "torrent",
		...fields,
	};
}

export function createLibraryItem(
	fields: Partial<LibraryItemDetail> = {},
): LibraryItemDetail {
	return {
		id: "7",
		title: "Drift",
		searchKey: "drift",
		sortKey: "drift",
		tmdbId: 100,
		isMonitored: true,
		fileCount: 0,
		expectedCount: 1,
		genres: [],
		groups: [],
		...fields,
	};
}

export function createRequest(
	fields: Partial<MediaRequest> = {},
): MediaRequest {
	return {
		id: "1",
		mediaType: "movie",
		status: "approved",
		availability: "processing",
		is4k: false,
		seasons: [],
		tmdbId: 100,
		...fields,
	};
}
