// What passes between a library manager and its download clients.
import type { CatalogDownload } from "../catalog/downloads";
import { CATEGORIES } from "../download-client/seed";
import {
	addFakeJob,
	type FakeDownloadState,
	type FakeJob,
	findFakeJob,
	moveFakeJob,
	removeFakeJob,
} from "../download-client/state";
import { importDownload, removeDownload } from "../servarr/library/downloads";
import type { FakeDownload, LibraryState } from "../servarr/library/state";

export type ClientStates = Record<CatalogDownload["client"], FakeDownloadState>;

export function sendToClient(
	clients: ClientStates,
	managerKind: CatalogDownload["manager"],
	{ client, downloadId, releaseName, sizeBytes }: FakeDownload,
): void {
	const job =
		findFakeJob(clients[client], downloadId) ??
		addFakeJob(clients[client], {
			downloadId,
			name: releaseName,
			sizeBytes,
			category: CATEGORIES[managerKind],
		});
	// Only the first jobs of a queue transfer.
	moveFakeJob(clients[client], job, 0);
}

function getTransferState(job: FakeJob): FakeDownload["state"] {
	if (job.isStalled) {
		return "stalled";
	}
	return job.downloadBytesPerSecond > 0 ? "downloading" : "queued";
}

export function deleteFromClient(
	clients: ClientStates,
	{ client, downloadId }: FakeDownload,
): void {
	const job = findFakeJob(clients[client], downloadId);
	if (job) {
		removeFakeJob(clients[client], job, { deletesData: true });
	}
}

/** A manager's periodic check of its clients: it copies progress, and imports or blocks what has finished. */
export function syncManagerQueue(
	manager: LibraryState,
	clients: ClientStates,
	shouldBlockImports: boolean,
): void {
	for (const download of manager.queue) {
		const client = clients[download.client];
		const job =
			findFakeJob(client, download.downloadId) ??
			client.history.find(
				({ downloadId, outcome }) =>
					downloadId === download.downloadId && outcome === "completed",
			);
		if (!job) {
			removeDownload(manager, download);
			continue;
		}
		download.progress = job.progress;
		if (job.progress < 1) {
			download.state = getTransferState(job);
		} else if (shouldBlockImports || download.state === "importBlocked") {
			download.state = "importBlocked";
		} else {
			importDownload(manager, download, download.locations);
		}
	}
}
