import { Router } from "express";
import {
	discoverableMovies,
	discoverableSeries,
	libraryArtists,
	libraryMovies,
	librarySeries,
} from "../catalog/titles";
import { hashSeed, pickInteger, pickItem } from "../random";
import type { FakeIndexer, ProwlarrState } from "./state";

const MIB = 1024 ** 2;
const HOUR_MS = 3_600_000;
const RELEASE_GROUPS = ["LUMEN", "TIDE", "ORBIT", "FORGE", "APOGEE", "FROST"];
const VIDEO_FORMATS = [
	{ tags: "2160p.WEB-DL.DDP5.1.HDR.H.265", sizeMib: 17_000 },
	{ tags: "1080p.BluRay.x264", sizeMib: 9_000 },
	{ tags: "1080p.WEB-DL.H.264", sizeMib: 5_000 },
	{ tags: "720p.HDTV.x264", sizeMib: 1_800 },
];
const AUDIO_FORMATS = [
	{ tags: "WEB.FLAC", sizeMib: 380 },
	{ tags: "WEB.MP3.320", sizeMib: 110 },
];

const SUBJECTS = [
	...[...libraryMovies, ...discoverableMovies].map(({ title, year }) => ({
		name: `${title} ${year}`,
		categoryId: 2000,
		formats: VIDEO_FORMATS,
	})),
	...[...librarySeries, ...discoverableSeries].map(({ title }) => ({
		name: `${title} S01`,
		categoryId: 5000,
		formats: VIDEO_FORMATS,
	})),
	...libraryArtists.flatMap(({ name, albums }) =>
		albums.map(({ title }) => ({
			name: `${name} ${title}`,
			categoryId: 3000,
			formats: AUDIO_FORMATS,
		})),
	),
];

function createRelease(
	subject: (typeof SUBJECTS)[number],
	indexer: FakeIndexer,
	apiKey: string,
) {
	const seed = hashSeed(`${subject.name}:${indexer.name}`, 12);
	const format = pickItem(`${seed}:format`, subject.formats);
	return {
		guid: `https://indexer.example.test/download/${seed}?passkey=${indexer.passkey}`,
		indexerId: indexer.id,
		indexer: indexer.name,
		protocol: indexer.protocol,
		title: `${subject.name.replaceAll(" ", ".")}.${format.tags}-${pickItem(seed, RELEASE_GROUPS)}`,
		size:
			pickInteger(`${seed}:size`, format.sizeMib, format.sizeMib * 1.5) * MIB,
		publishDate: new Date(
			Date.now() - pickInteger(`${seed}:age`, 2, 4_000) * HOUR_MS,
		).toISOString(),
		seeders:
			indexer.protocol === "torrent"
				? pickInteger(`${seed}:seeders`, 0, 240)
				: undefined,
		categories: [{ id: subject.categoryId }],
		downloadUrl: `https://prowlarr.example.test/${indexer.id}/download?apikey=${apiKey}&link=${seed}`,
	};
}

export function createSearchRouter(
	state: ProwlarrState,
	apiKey: string,
): Router {
	const router = Router();
	router.get("/search", ({ query }, response) => {
		const subjects = SUBJECTS.filter(({ name }) =>
			name.toLowerCase().includes(String(query.query ?? "").toLowerCase()),
		)
			.filter(
				({ categoryId }) =>
					!query.categories || Number(query.categories) === categoryId,
			)
			.slice(0, Number(query.limit ?? 100));
		const releases = state.indexers
			.filter(({ enable, isBlocked }) => enable && !isBlocked)
			.flatMap((indexer) =>
				subjects.map((subject) => createRelease(subject, indexer, apiKey)),
			);
		for (const { indexerId, guid, title } of releases) {
			state.releaseCache.set(`${indexerId}_${guid}`, title);
		}
		response.json(releases);
	});
	router.post("/search", ({ body }, response) => {
		const title = state.releaseCache.get(`${body.indexerId}_${body.guid}`);
		if (!title) {
			response.status(404).json({
				message:
					"Couldn't find requested release in cache, try searching again",
			});
		} else if (state.hasDownloadClient) {
			state.grabbedTitles.push(title);
			response.json(body);
		} else {
			response.status(500).json({
				message: "Torrent Download client isn't configured yet",
				description:
					"NzbDrone.Core.Download.Clients.DownloadClientUnavailableException",
			});
		}
	});
	return router;
}
