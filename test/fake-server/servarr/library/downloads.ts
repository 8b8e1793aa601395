// The transitions of a download, apart from the routes, so that linked fakes can cause them too.
import {
	type EntryLocation,
	type FakeDownload,
	type FakeHistoryEvent,
	getNextId,
	type LibraryState,
} from "./state";

const BYTES_PER_SECOND = 4 * 1024 ** 2;

export function toReleaseName(
	prefix: string,
	releaseTag: string,
	releaseGroup: string,
): string {
	return `${prefix.replaceAll(" ", ".")}.${releaseTag}-${releaseGroup}`;
}

export function recordHistory(
	state: LibraryState,
	type: FakeHistoryEvent["type"],
	{ locations, releaseName, downloadId, quality }: FakeDownload,
	occurredAt = Date.now(),
): void {
	state.history.push(
		...locations.map((location) => ({
			type,
			location,
			releaseName,
			downloadId,
			quality,
			occurredAt,
		})),
	);
}

/** Puts a grabbed release in the queue. */
export function addDownload(
	state: LibraryState,
	fields: Omit<FakeDownload, "id">,
): FakeDownload {
	const download = { ...fields, id: getNextId(state.queue) };
	state.queue.push(download);
	recordHistory(state, "grabbed", download, download.addedAt);
	state.downloadListener?.onGrab(download);
	return download;
}

export function removeDownload(
	state: LibraryState,
	download: FakeDownload,
): void {
	state.queue = state.queue.filter((candidate) => candidate !== download);
}

/** Gives each of `locations` a file from `download`, which stays in the queue. */
export function importFiles(
	state: LibraryState,
	download: FakeDownload,
	locations: EntryLocation[],
): void {
	for (const { entry } of locations) {
		entry.file = {
			quality: download.quality,
			sizeBytes: Math.round(download.sizeBytes / locations.length),
		};
	}
	recordHistory(state, "imported", { ...download, locations });
}

/** Gives each of `locations` a file from `download`, which then leaves the queue. */
export function importDownload(
	state: LibraryState,
	download: FakeDownload,
	locations: EntryLocation[],
): void {
	importFiles(state, download, locations);
	removeDownload(state, download);
	state.downloadListener?.onImport({ ...download, locations });
}

/** A download restarts when it completes, so that the queue keeps moving. */
export function advanceDownloads(
	state: LibraryState,
	elapsedSeconds: number,
): void {
	for (const download of state.queue) {
		if (download.state === "downloading") {
			download.progress =
				(download.progress +
					(elapsedSeconds * BYTES_PER_SECOND) / download.sizeBytes) %
				1;
		}
	}
}

export function getSecondsLeft({ sizeBytes, progress }: FakeDownload): number {
	return (sizeBytes * (1 - progress)) / BYTES_PER_SECOND;
}

/** The managers report a torrent hash in upper case. */
export function toReportedDownloadId(downloadId: string): string {
	return downloadId.startsWith("SABnzbd")
		? downloadId
		: downloadId.toUpperCase();
}
