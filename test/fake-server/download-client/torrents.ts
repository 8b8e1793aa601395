import { hashSeed } from "../random";
import {
	addFakeJob,
	type FakeDownloadState,
	type FakeJob,
	type FakeJobFields,
	findFakeJob,
} from "./state";
import { toJobName } from "./uploads";

export const DOWNLOAD_DIRECTORY = "/data/torrents";

/** What a torrent is doing, which each client has its own names for. */
export type TorrentActivity =
	| "failed"
	| "paused"
	| "completed"
	| "seeding"
	| "stalled"
	| "downloading"
	| "queued";

type AddResult =
	{ outcome: "added" | "duplicate"; job: FakeJob } | { outcome: "invalid" };

/** Reads a single-file torrent. The id is a hash of the whole file, not the real info hash. */
function parseTorrentFile(content: Buffer): FakeJobFields | undefined {
	const [, length, name] =
		/4:infod6:lengthi(\d+)e4:name\d+:(.+?)12:piece length/.exec(
			content.toString(),
		) ?? [];
	return name
		? {
				downloadId: hashSeed(content.toString("hex")),
				name,
				sizeBytes: Number(length),
			}
		: undefined;
}

function parseLink(link: string): FakeJobFields | undefined {
	if (!link.startsWith("magnet:")) {
		return { downloadId: hashSeed(link), name: toJobName(link) };
	}
	const hash = /urn:btih:([\da-f]{40})/i.exec(link)?.[1]?.toLowerCase();
	const name = /[?&]dn=([^&]+)/.exec(link)?.[1];
	return hash
		? { downloadId: hash, name: decodeURIComponent(name ?? hash) }
		: undefined;
}

/** `source` is the content of a torrent file, a magnet link or a URL, which is not fetched. */
export function addFakeTorrent(
	state: FakeDownloadState,
	source: Buffer | string,
	category = "",
): AddResult {
	const fields =
		typeof source === "string" ? parseLink(source) : parseTorrentFile(source);
	if (!fields) {
		return { outcome: "invalid" };
	}
	const existingJob = findFakeJob(state, fields.downloadId);
	return existingJob
		? { outcome: "duplicate", job: existingJob }
		: { outcome: "added", job: addFakeJob(state, { ...fields, category }) };
}

export function getActivity(job: FakeJob): TorrentActivity {
	if (job.errorMessage) {
		return "failed";
	}
	if (job.progress === 1) {
		return job.isPaused ? "completed" : "seeding";
	}
	if (job.isPaused) {
		return "paused";
	}
	if (job.isStalled) {
		return "stalled";
	}
	return job.downloadBytesPerSecond > 0 ? "downloading" : "queued";
}

export function getPeerCount(job: FakeJob): number {
	return job.downloadBytesPerSecond > 0 ? 12 + ((job.numericId * 7) % 30) : 0;
}
