import { updateSpeeds } from "../download-client/simulation";
import {
	type FakeDownloadState,
	type FakeJob,
	getCompletedBytes,
	getEtaSeconds,
	toEpochSeconds,
} from "../download-client/state";
import {
	DOWNLOAD_DIRECTORY,
	getActivity,
	getPeerCount,
	type TorrentActivity,
} from "../download-client/torrents";

const RECENT_ACTIVITY_MS = 60_000;
const LOCAL_ERROR = 3;
const STATUS_CODES: Record<TorrentActivity, number> = {
	failed: 0,
	paused: 0,
	completed: 0,
	queued: 3,
	stalled: 4,
	downloading: 4,
	seeding: 6,
};

type Torrent = ReturnType<typeof describeTorrent>;

function describeTorrent(job: FakeJob, queuePosition: number) {
	return {
		id: job.numericId,
		hashString: job.downloadId,
		name: job.name,
		status: STATUS_CODES[getActivity(job)],
		percentDone: job.progress,
		sizeWhenDone: job.sizeBytes,
		rateDownload: job.downloadBytesPerSecond,
		rateUpload: job.uploadBytesPerSecond,
		eta: getEtaSeconds(job) ?? -1,
		labels: job.category ? [job.category] : [],
		addedDate: toEpochSeconds(job.addedAt),
		uploadRatio: job.ratio || -1,
		peersConnected: getPeerCount(job),
		downloadDir: DOWNLOAD_DIRECTORY,
		error: job.errorMessage ? LOCAL_ERROR : 0,
		errorString: job.errorMessage ?? "",
		queuePosition,
		files: [
			{
				name: `${job.name}.mkv`,
				length: job.sizeBytes,
				bytesCompleted: getCompletedBytes(job),
			},
		],
	};
}

export function listTorrents(state: FakeDownloadState): Torrent[] {
	updateSpeeds(state);
	return state.jobs.map(describeTorrent);
}

/** A label change does not count as activity. */
function serializeActivity(torrent: Torrent): string {
	return JSON.stringify({ ...torrent, labels: [] });
}

/** Returns a function that lists the torrents that changed or were removed in the last 60 s. */
export function createRecentActivityReader(state: FakeDownloadState) {
	const changesById = new Map<number, { activity?: string; changedAt: number }>(
		listTorrents(state).map((torrent) => [
			torrent.id,
			{ activity: serializeActivity(torrent), changedAt: 0 },
		]),
	);

	/** `activity` is undefined for a removed torrent. */
	function hasChangedRecently(id: number, activity?: string): boolean {
		const previous = changesById.get(id);
		const change =
			previous && previous.activity === activity
				? previous
				: { activity, changedAt: Date.now() };
		changesById.set(id, change);
		return Date.now() - change.changedAt < RECENT_ACTIVITY_MS;
	}

	return () => {
		const torrents = listTorrents(state);
		const ids = new Set(torrents.map((torrent) => torrent.id));
		return {
			torrents: torrents.filter((torrent) =>
				hasChangedRecently(torrent.id, serializeActivity(torrent)),
			),
			removed: [...changesById.keys()].filter(
				(id) => !ids.has(id) && hasChangedRecently(id),
			),
		};
	};
}
