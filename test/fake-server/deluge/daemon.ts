import { pickBy } from "es-toolkit";
import * as v from "valibot";
import { updateSpeeds } from "../download-client/simulation";
import {
	type FakeDownloadState,
	type FakeJob,
	findFakeJob,
	getEtaSeconds,
	moveFakeJob,
	removeFakeJob,
	toEpochSeconds,
} from "../download-client/state";
import {
	addFakeTorrent,
	DOWNLOAD_DIRECTORY,
	getActivity,
	getPeerCount,
	type TorrentActivity,
} from "../download-client/torrents";

export type RpcMethods = Record<string, (...params: unknown[]) => unknown>;

const STATE_NAMES: Record<TorrentActivity, string> = {
	failed: "Error",
	paused: "Paused",
	completed: "Paused",
	queued: "Queued",
	stalled: "Downloading",
	downloading: "Downloading",
	seeding: "Seeding",
};

const namesSchema = v.array(v.string());
const configSchema = v.object({ max_download_speed: v.number() });

/** Formats an exception as the start of a Twisted traceback. */
function createException(className: string, message: string): Error {
	return new Error(
		`Failure: [Failure instance: Traceback (failure with no frames): <class 'deluge.error.${className}'>: ${message}\n]`,
	);
}

function describeTorrent(
	state: FakeDownloadState,
	job: FakeJob,
	index: number,
): Record<string, unknown> {
	return {
		name: job.name,
		state: state.isPaused ? "Paused" : STATE_NAMES[getActivity(job)],
		progress: job.errorMessage ? 100 : job.progress * 100,
		total_wanted: job.sizeBytes,
		download_payload_rate: job.downloadBytesPerSecond,
		upload_payload_rate: job.uploadBytesPerSecond,
		eta: getEtaSeconds(job) ?? 0,
		label: job.category,
		time_added: toEpochSeconds(job.addedAt),
		ratio: job.ratio || -1,
		num_seeds: getPeerCount(job),
		num_peers: 0,
		download_location: DOWNLOAD_DIRECTORY,
		message: job.errorMessage ?? "OK",
		queue: job.progress < 1 ? index : -1,
	};
}

export function describeUpdate(state: FakeDownloadState, fields: unknown) {
	updateSpeeds(state);
	const fieldNames = v.parse(namesSchema, fields);
	const torrents = state.jobs.map((job, index) => [
		job.downloadId,
		pickBy(describeTorrent(state, job, index), (_value, name) =>
			fieldNames.includes(name),
		),
	]);
	return {
		connected: true,
		torrents: Object.fromEntries(torrents),
		stats: {
			max_download: state.speedLimitBytesPerSecond / 1024 || -1,
			free_space: state.freeSpaceBytes,
		},
	};
}

function getJob(state: FakeDownloadState, hash: unknown): FakeJob {
	const job = findFakeJob(state, String(hash));
	if (!job) {
		throw createException(
			"InvalidTorrentError",
			`torrent_id ${hash} not in session.`,
		);
	}
	return job;
}

function addTorrent(state: FakeDownloadState, source: Buffer | string): string {
	const result = addFakeTorrent(state, source);
	if (result.outcome === "invalid") {
		throw createException(
			"AddTorrentError",
			"Unable to add torrent, decoding filedump failed",
		);
	}
	if (result.outcome === "duplicate") {
		throw createException(
			"AddTorrentError",
			`Torrent already in session (${result.job.downloadId}).`,
		);
	}
	return result.job.downloadId;
}

export function createLabelMethods(state: FakeDownloadState): RpcMethods {
	return {
		"label.get_labels": () => state.categories,
		"label.set_torrent"(hash, label) {
			if (!state.categories.includes(String(label))) {
				throw createException("WrappedException", "Unknown Label");
			}
			getJob(state, hash).category = String(label);
		},
	};
}

export function createDaemonMethods(state: FakeDownloadState): RpcMethods {
	const createEditMethod =
		(editJob: (job: FakeJob) => void) => (hashes: unknown) => {
			for (const hash of v.parse(namesSchema, hashes)) {
				editJob(getJob(state, hash));
			}
		};
	return {
		"daemon.get_version": () => state.version,
		"core.is_session_paused": () => state.isPaused,
		"core.pause_session"() {
			state.isPaused = true;
		},
		"core.resume_session"() {
			state.isPaused = false;
		},
		"core.pause_torrents": createEditMethod((job) => {
			job.isPaused = true;
		}),
		"core.resume_torrents": createEditMethod((job) => {
			job.isPaused = false;
		}),
		"core.queue_top": createEditMethod((job) => moveFakeJob(state, job, 0)),
		"core.get_torrent_status"(hash) {
			const job = getJob(state, hash);
			return {
				files: [{ index: 0, path: `${job.name}.mkv`, size: job.sizeBytes }],
				file_progress: [job.progress],
			};
		},
		"core.set_config"(config) {
			state.speedLimitBytesPerSecond =
				Math.max(v.parse(configSchema, config).max_download_speed, 0) * 1024;
		},
		"core.add_torrent_file": (_name, content) =>
			addTorrent(state, Buffer.from(String(content), "base64")),
		"core.add_torrent_magnet": (link) => addTorrent(state, String(link)),
		"core.add_torrent_url": (link) => addTorrent(state, String(link)),
		"core.remove_torrent"(hash, deletesData) {
			removeFakeJob(state, getJob(state, hash), {
				deletesData: deletesData === true,
			});
			return true;
		},
	};
}
