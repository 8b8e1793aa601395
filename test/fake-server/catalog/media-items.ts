// The files in a media server's libraries.
import { orderBy, range } from "es-toolkit";
import { getCyclicItem, pickInteger, pickItem } from "../random";
import { libraryArtists, libraryMovies, librarySeries } from "./titles";

const HOUR_MS = 3_600_000;
const COLLECTION_AGE_HOURS = 2 * 365 * 24;
const PART_TITLES = [
	"First Light",
	"Slack Water",
	"The Long Way Round",
	"Static",
	"Open Door",
	"Small Hours",
	"Crosswind",
	"Homecoming",
	"False Spring",
	"The Tenant",
];

export const mediaLibraries = [
	{ id: 1, name: "Movies", itemType: "movie" },
	{ id: 2, name: "TV Shows", itemType: "episode" },
	{ id: 3, name: "Music", itemType: "track" },
	{ id: 4, name: "Kids TV", itemType: "episode" },
] as const;

export type MediaItemType = (typeof mediaLibraries)[number]["itemType"];

export interface MediaItem {
	id: number;
	libraryId: number;
	type: MediaItemType;
	title: string;
	/** The series, the album, or the movie itself. It owns the poster. */
	group: { id: number; title: string };
	artist?: string;
	seasonNumber?: number;
	episodeNumber?: number;
	year: number;
	durationSeconds: number;
	sizeBytes: number;
	addedAt: number;
}

/** Squaring the fraction makes recent additions more frequent. */
function pickAddedAt(seed: string): number {
	const ageHours =
		1 +
		Math.round(
			(pickInteger(`${seed}:added`, 0, 1000) / 1000) ** 2 *
				COLLECTION_AGE_HOURS,
		);
	return (Math.floor(Date.now() / HOUR_MS) - ageHours) * HOUR_MS;
}

function createMovies(): MediaItem[] {
	return libraryMovies.map(({ tmdbId, title, year, runtimeMinutes }) => ({
		id: tmdbId,
		libraryId: 1,
		type: "movie",
		title,
		group: { id: tmdbId, title },
		year,
		durationSeconds: runtimeMinutes * 60,
		sizeBytes: runtimeMinutes * 110_000_000,
		addedAt: pickAddedAt(title),
	}));
}

function createEpisodes(): MediaItem[] {
	return librarySeries.flatMap(
		({ tmdbId, title, year, seasonCount, episodesPerSeason }, seriesIndex) =>
			range(seasonCount * episodesPerSeason).map((index) => {
				const seasonNumber = Math.floor(index / episodesPerSeason) + 1;
				return {
					id: tmdbId * 100 + index,
					libraryId: seriesIndex % 5 === 4 ? 4 : 2,
					type: "episode",
					title: pickItem(`${title}:${index}`, PART_TITLES),
					group: { id: tmdbId, title },
					seasonNumber,
					episodeNumber: (index % episodesPerSeason) + 1,
					year,
					durationSeconds: 2_700,
					sizeBytes: 1_900_000_000,
					addedAt: pickAddedAt(`${title}:${seasonNumber}`),
				};
			}),
	);
}

function createTracks(): MediaItem[] {
	const albums = libraryArtists.flatMap(({ name, albums }) =>
		albums.map((album) => ({ ...album, artist: name })),
	);
	return albums.flatMap(({ title, artist, year, trackCount }, albumIndex) => {
		const group = { id: 500_001 + albumIndex, title };
		return range(trackCount).map((index) => ({
			id: group.id * 100 + index,
			libraryId: 3,
			type: "track",
			title: pickItem(`${title}:${index}`, PART_TITLES),
			group,
			artist,
			year,
			durationSeconds: 230,
			sizeBytes: 28_000_000,
			addedAt: pickAddedAt(title),
		}));
	});
}

/** Returns the catalog's files, newest first. */
export function createMediaItems(): MediaItem[] {
	return orderBy(
		[...createMovies(), ...createEpisodes(), ...createTracks()],
		["addedAt"],
		["desc"],
	);
}

/** Returns `count` movies, newest first, added at `intervalMs` up to `newestAddedAt`. */
export function generateMovies(
	count: number,
	newestAddedAt: number,
	intervalMs: number,
): MediaItem[] {
	const movies = createMovies();
	return range(count).map((index) => {
		const movie = getCyclicItem(movies, index);
		const addedAt = newestAddedAt - index * intervalMs;
		const id = Math.floor(addedAt / 1000);
		return { ...movie, id, group: { id, title: movie.title }, addedAt };
	});
}
