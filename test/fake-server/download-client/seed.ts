import type { DownloadProtocol, ServiceKind } from "@palmrack/models";
import { deburr } from "es-toolkit";
import { catalogDownloads } from "../catalog/downloads";
import { libraryMovies, librarySeries } from "../catalog/titles";
import { getCyclicItem, hashSeed, pickInteger } from "../random";
import {
	addFakeJob,
	type FakeDownloadState,
	type FakeJob,
	type FakeJobFields,
	moveToHistory,
} from "./state";

const MIB = 1024 ** 2;
const HOUR_MS = 3_600_000;
const HISTORY_COUNT = 14;
const FIRST_HISTORY_INDEX = 20;
export const CATEGORIES = { sonarr: "tv", radarr: "movies", lidarr: "music" };
const RELEASE_SUFFIXES = [
	"1080p.WEB-DL.H.264-TIDE",
	"2160p.WEB-DL.H.265-LUMEN",
	"1080p.BluRay.x264-FORGE",
];

/** The first generated jobs. Later usenet jobs wait, and later torrents seed. */
const JOB_VARIANTS: Partial<FakeJob>[] = [
	{ progress: 0.73, isRepeating: true },
	{ progress: 0.26, isRepeating: true },
	{ progress: 0.48, isPaused: true },
];
const HISTORY_ERRORS: Record<number, string> = {
	2: "Repair failed, not enough repair blocks (41 short)",
	9: "Unpacking failed, archive requires a password",
};

export interface FakeDownloadOptions {
	version?: string;
	/** The default is a household's queue. */
	jobCount?: number;
}

/** Returns an id in the format of `kind` that depends only on `seed`. */
export function createDownloadId(kind: ServiceKind, seed: string): string {
	return kind === "sabnzbd"
		? `SABnzbd_nzo_${hashSeed(seed, 8)}`
		: hashSeed(seed, kind === "nzbget" ? 32 : 40);
}

function generateRelease(kind: ServiceKind, index: number): FakeJobFields {
	const seed = `${kind}:${index}`;
	const titleIndex = pickInteger(kind, 0, 30) + Math.floor(index / 2);
	const movie = getCyclicItem(libraryMovies, titleIndex);
	const isMovie = index % 2 === 1;
	const title = isMovie
		? `${movie.title} ${movie.year}`
		: `${getCyclicItem(librarySeries, titleIndex).title} S01E0${pickInteger(seed, 1, 6)}`;
	return {
		downloadId: createDownloadId(kind, seed),
		name: `${deburr(title).replaceAll(" ", ".")}.${getCyclicItem(RELEASE_SUFFIXES, index)}`,
		category: isMovie ? CATEGORIES.radarr : CATEGORIES.sonarr,
		sizeBytes: pickInteger(seed, 900, 3200) * (isMovie ? 5 : 1) * MIB,
		addedAt: Date.now() - (index + 1) * 7 * HOUR_MS,
	};
}

function listCatalogJobs(kind: ServiceKind): FakeJobFields[] {
	return catalogDownloads
		.filter((download) => download.client === kind)
		.map((download, index) => ({
			downloadId: download.downloadId,
			name: download.releaseName,
			category: CATEGORIES[download.manager],
			sizeBytes: download.sizeBytes,
			progress: download.progress,
			isStalled: download.state === "stalled",
			isRepeating: true,
			addedAt: Date.now() - (index + 1) * HOUR_MS,
		}));
}

function seedQueue(
	state: FakeDownloadState,
	kind: ServiceKind,
	jobCount: number,
): void {
	for (const fields of listCatalogJobs(kind).slice(0, jobCount)) {
		addFakeJob(state, fields);
	}
	for (let index = 0; state.jobs.length < jobCount; index++) {
		const idleVariant =
			state.protocol === "torrent"
				? { progress: 1, ratio: pickInteger(`ratio:${index}`, 20, 480) / 100 }
				: {};
		addFakeJob(state, {
			...generateRelease(kind, index),
			...(JOB_VARIANTS[index] ?? idleVariant),
		});
	}
}

function seedHistory(state: FakeDownloadState, kind: ServiceKind): void {
	for (let index = HISTORY_COUNT - 1; index >= 0; index--) {
		const errorMessage = HISTORY_ERRORS[index];
		const job = addFakeJob(state, {
			...generateRelease(kind, FIRST_HISTORY_INDEX + index),
			downloadId: createDownloadId(kind, `history:${index}`),
			progress: 1,
			errorMessage,
		});
		moveToHistory(
			state,
			job,
			errorMessage ? "failed" : "completed",
			Date.now() - (index * 5 + 1) * HOUR_MS,
		);
	}
}

export function createDownloadState(
	kind: ServiceKind,
	{ version, jobCount }: FakeDownloadOptions & { version: string },
): FakeDownloadState {
	const protocol: DownloadProtocol =
		kind === "sabnzbd" || kind === "nzbget" ? "usenet" : "torrent";
	const state: FakeDownloadState = {
		protocol,
		version,
		jobs: [],
		history: [],
		categories: Object.values(CATEGORIES),
		isPaused: false,
		speedLimitBytesPerSecond: 0,
		freeSpaceBytes: 640_000 * MIB,
		deletedDataIds: [],
		lastNumericId: 0,
		elapsedSeconds: 0,
	};
	if (protocol === "usenet") {
		seedHistory(state, kind);
	}
	seedQueue(state, kind, jobCount ?? (protocol === "usenet" ? 7 : 16));
	return state;
}
