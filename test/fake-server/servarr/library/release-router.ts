import { range } from "es-toolkit";
import { Router } from "express";
import { getCyclicItem, hashSeed, pickInteger } from "../../random";
import type { FakeDialect } from "./dialect";
import { addDownload, toReleaseName } from "./downloads";
import { sendError, toQualityModel, toTimestamp } from "./resources";
import { getRelativeDay } from "./seed";
import { type EntryLocation, type LibraryState, listLocations } from "./state";

const INDEXERS = [
	{ id: 1, name: "Newsharbor", protocol: "usenet" },
	{ id: 2, name: "Open Tide", protocol: "torrent" },
	{ id: 3, name: "Seedvault", protocol: "torrent" },
] as const;
const RELEASE_GROUPS = [
	"LUMEN",
	"FORGE",
	"TIDE",
	"ORBIT",
	"APOGEE",
	"NOVA",
	"KESTREL",
	"EMBER",
	"QUARRY",
];

type FakeRelease = ReturnType<typeof createRelease>;

/** The ninth release has a title that the manager cannot parse, and so no locations. */
function createRelease(
	dialect: FakeDialect,
	locations: EntryLocation[],
	index: number,
) {
	const isUnmatched = index === RELEASE_GROUPS.length - 1;
	const quality = getCyclicItem(dialect.qualities, Math.floor(index / 2));
	const prefix = dialect.getReleasePrefix(
		getCyclicItem(locations, 0),
		locations.length,
	);
	const title = toReleaseName(
		isUnmatched ? `Untitled ${hashSeed(prefix, 6)}` : prefix,
		quality.releaseTag,
		getCyclicItem(RELEASE_GROUPS, index),
	);
	const isQualityRejected = quality === dialect.qualities.at(-1);
	return {
		title,
		// A private tracker's guid is a download link with the passkey.
		guid: `https://indexer.example.test/download/${hashSeed(`${title}:${index}`, 8)}?passkey=tracker-passkey`,
		indexer: getCyclicItem(INDEXERS, index),
		quality: quality.name,
		sizeBytes: Math.round(
			(quality.bytesPerEntry *
				locations.length *
				pickInteger(`${title}:size`, 70, 130)) /
				100,
		),
		locations: isUnmatched ? [] : locations,
		rejections: [
			...(isQualityRejected
				? [`${quality.name} is not wanted in profile`]
				: []),
			...(isUnmatched ? ["Unable to parse release"] : []),
		],
	};
}

function toReleaseResource(
	{ title, guid, indexer, quality, sizeBytes, rejections }: FakeRelease,
	dialect: FakeDialect,
) {
	const age = pickInteger(`${title}:age`, 1, 60);
	return {
		guid,
		downloadUrl: guid,
		title,
		indexerId: indexer.id,
		indexer: indexer.name,
		protocol: dialect.protocolNames[indexer.protocol],
		quality: toQualityModel(quality),
		size: sizeBytes,
		age,
		publishDate: toTimestamp(getRelativeDay(-age)),
		seeders:
			indexer.protocol === "torrent"
				? pickInteger(`${title}:seeders`, 1, 240)
				: undefined,
		approved: rejections.length === 0,
		rejected: rejections.length > 0,
		rejections,
	};
}

function grabRelease(
	state: LibraryState,
	{ title, indexer, quality, sizeBytes }: FakeRelease,
	locations: EntryLocation[],
): void {
	const isTorrent = indexer.protocol === "torrent";
	addDownload(state, {
		client: isTorrent ? "qbittorrent" : "sabnzbd",
		downloadId: isTorrent
			? hashSeed(title)
			: `SABnzbd_nzo_${hashSeed(title, 8)}`,
		releaseName: title,
		quality,
		sizeBytes,
		locations,
		progress: 0,
		state: "downloading",
		addedAt: Date.now(),
	});
}

export function createReleaseRouter(
	state: LibraryState,
	dialect: FakeDialect,
): Router {
	const releasesByGuid = new Map<string, FakeRelease>();
	const router = Router();
	router.get("/release", ({ query }, response) => {
		const searchedLocations = dialect.selectLocations(state, query);
		// With incomplete ids the route answers with the RSS feed, which is about other titles.
		const locations =
			searchedLocations.length > 0
				? searchedLocations
				: listLocations(state.items).slice(0, 1);
		const releases = range(state.releaseCount).map((index) =>
			createRelease(dialect, locations, index),
		);
		for (const release of releases) {
			releasesByGuid.set(release.guid, release);
			state.cachedReleaseGuids.add(release.guid);
		}
		response.json(
			releases.map((release) => toReleaseResource(release, dialect)),
		);
	});
	router.post("/release", ({ body }, response) => {
		const release = releasesByGuid.get(body.guid);
		if (
			!release ||
			release.indexer.id !== body.indexerId ||
			!state.cachedReleaseGuids.has(body.guid)
		) {
			sendError(
				response,
				404,
				"Couldn't find requested release in cache, try searching again",
			);
			return;
		}
		const locations =
			release.locations.length > 0
				? release.locations
				: dialect.selectLocations(state, body);
		if (locations.length === 0) {
			sendError(
				response,
				404,
				`Unable to find matching ${dialect.itemName}, will need to be manually provided`,
			);
			return;
		}
		grabRelease(state, release, locations);
		response.json(body);
	});
	return router;
}
