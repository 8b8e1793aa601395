// Fictional titles. Every fake draws on them, so external ids match across services.
import { hashSeed, pickInteger, pickItem } from "../random";

const GENRES = [
	"Drama",
	"Science Fiction",
	"Thriller",
	"Comedy",
	"Mystery",
	"Adventure",
	"Documentary",
];
const PREMISES = [
	"A night-shift signal engineer picks up a broadcast from a town that was flooded forty years ago",
	"Two estranged sisters inherit a failing ferry line and the debts that come with it",
	"The last cartographer of a shrinking coast is hired to map an island that is on no chart",
	"A retired safecracker takes a job at the museum that holds her only failure",
	"The crew of a polar station wakes to find one more bunk in use than the night before",
	"A small-town orchestra bluffs its way into the biggest festival on the continent",
];
const COMPLICATIONS = [
	"and what begins as a favour soon puts everything at stake.",
	"with one winter left to set things right.",
	"but somebody has been waiting a long time for this to happen.",
];

const MOVIE_TITLES = [
	"Afterglow Station",
	"Amber Tide",
	"The Brass Meridian",
	"Cinder Road",
	"Copper Sky",
	"Deep Winter",
	"Drift",
	"Élan Vital",
	"The Far Orchard",
	"Glass Harbor",
	"Hollow Signal",
	"Iron Lullaby",
	"Juniper Falls",
	"Kite Season",
	"The Last Cartographer",
	"Low Orbit",
	"Midnight Ferry",
	"Neon Monsoon",
	"North of Nowhere",
	"Ørkenvind",
	"Paper Comets",
	"Quiet Engines",
	"Red Latitude",
	"Salt and Static",
	"The Seventh Lighthouse",
	"Tin Kingdom",
	"Undertow County",
	"Velvet Circuit",
	"What the River Kept and Other Stories from the Valley",
	"Yellow Canyon",
	"Zero Harvest",
	"48 Lanterns",
];
const SERIES_TITLES = [
	"Anchor Point",
	"Black Ice Radio",
	"The Clockmakers",
	"Dust Parade",
	"Echo Valley",
	"Foxglove",
	"Granite Coast",
	"Harbor Lights",
	"The Long Thaw",
	"Moth and Lantern",
	"Night Market",
	"Outer Relay",
	"Pine Barrens Motel",
	"Signal Hill",
	"Tidewater",
	"Wild Meridian",
];
const ALBUM_TITLES_BY_ARTIST = {
	"Analog Orchard": ["Tape Hiss Summer", "Windfall"],
	"The Copper Wires": ["Live Current", "Ground Loop", "Resistance"],
	"Glacier Choir": ["Meltwater", "Blue Hour"],
	"Midnight Arcade": ["Insert Coin", "High Score Hearts"],
	"Paper Satellites": ["Low Earth", "Re-entry"],
	"Velvet Antenna": ["Shortwave", "Dead Air", "Clear Channel"],
};

function describeTitle(title: string) {
	return {
		title,
		year: pickInteger(`${title}:year`, 2012, 2026),
		genres: [pickItem(`${title}:genre`, GENRES)],
		overview: `${pickItem(`${title}:premise`, PREMISES)}, ${pickItem(`${title}:complication`, COMPLICATIONS)}`,
	};
}

function createMovie(title: string, tmdbId: number) {
	return {
		...describeTitle(title),
		tmdbId,
		runtimeMinutes: pickInteger(`${title}:runtime`, 88, 152),
	};
}

function createSeries(title: string, tmdbId: number) {
	return {
		...describeTitle(title),
		tmdbId,
		tvdbId: tmdbId + 100_000,
		seasonCount: pickInteger(`${title}:seasons`, 2, 4),
		episodesPerSeason: pickInteger(`${title}:episodes`, 6, 10),
	};
}

function createMusicBrainzId(seed: string): string {
	return hashSeed(seed, 32).replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}

export type CatalogMovie = ReturnType<typeof createMovie>;
export type CatalogSeries = ReturnType<typeof createSeries>;

export const libraryMovies = MOVIE_TITLES.map((title, index) =>
	createMovie(title, 900_001 + index),
);
export const librarySeries = SERIES_TITLES.map((title, index) =>
	createSeries(title, 700_001 + index),
);
export const libraryArtists = Object.entries(ALBUM_TITLES_BY_ARTIST).map(
	([name, albumTitles]) => ({
		name,
		musicBrainzId: createMusicBrainzId(name),
		albums: albumTitles.map((title) => ({
			title,
			musicBrainzId: createMusicBrainzId(title),
			year: pickInteger(`${title}:year`, 2010, 2026),
			trackCount: pickInteger(`${title}:tracks`, 8, 12),
		})),
	}),
);

/** Titles that a lookup finds and viewers request, but that no library holds yet. */
export const discoverableMovies = [
	"Aurora Freight",
	"Blue Hour Heist",
	"The Glass Desert",
	"Harbor of Kings",
	"Solar Wind",
	"Winter Circuit",
].map((title, index) => createMovie(title, 950_001 + index));
export const discoverableSeries = [
	"Border Static",
	"Deep Field",
	"Harbor Watch",
	"The Salt Road",
].map((title, index) => createSeries(title, 750_001 + index));

/** Account names of the household's viewers. */
export const viewerNames = [
	"movie-night",
	"nightowl",
	"grandpa",
	"kids-room",
	"couchcritic",
];
