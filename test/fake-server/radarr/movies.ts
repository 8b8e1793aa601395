import type { CatalogMovie } from "../catalog/titles";
import { getCyclicItem } from "../random";
import {
	toCommonItemFields,
	toFileResource,
	toImages,
	toSortTitle,
	toTimestamp,
} from "../servarr/library/resources";
import {
	createItemDefaults,
	getRelativeDay,
	pickPastDay,
} from "../servarr/library/seed";
import {
	type FakeEntry,
	type FakeFile,
	type FakeItem,
	isReleased,
	listLocations,
} from "../servarr/library/state";

export const MOVIE_ROOT_PATH = "/data/media/movies";
const DAY_MS = 86_400_000;
const STUDIOS = ["Lantern Pictures", "Northlight Studios", "Blue Ferry Films"];
const LANGUAGE_CODES = [
	"de",
	"fr",
	"es",
	"it",
	"pt",
	"pl",
	"sv",
	"ja",
	"ko",
	"tr",
];
const KEYWORDS = [
	"small town",
	"family secret",
	"winter",
	"lighthouse",
	"second chance",
	"based on novel or book",
	"island",
	"radio",
	"sibling relationship",
	"heist",
];
const DAYS_UNTIL_RELEASE: Record<string, number> = {
	"Kite Season": 2,
	"Paper Comets": 9,
	"Zero Harvest": 50,
};
const ENGLISH = { id: 1, name: "English" };

export function createMovie(movie: CatalogMovie, id: number): FakeItem {
	const daysUntilRelease = DAYS_UNTIL_RELEASE[movie.title];
	const releaseAt =
		daysUntilRelease === undefined
			? pickPastDay(movie.title, movie.year)
			: getRelativeDay(daysUntilRelease);
	const entry = {
		id,
		number: 1,
		title: movie.title,
		releaseAt,
		monitored: true,
	};
	return {
		...movie,
		...createItemDefaults(id, MOVIE_ROOT_PATH),
		year: new Date(releaseAt).getUTCFullYear(),
		groups: [{ id, monitored: true, entries: [entry] }],
	};
}

/** `releaseAt` is the digital release. */
export function getReleaseDates({ releaseAt }: FakeEntry) {
	return {
		inCinemas: releaseAt - 45 * DAY_MS,
		digitalRelease: releaseAt,
		physicalRelease: releaseAt + 18 * DAY_MS,
	};
}

function toMovieFileResource(item: FakeItem, file: FakeFile) {
	const relativePath = `${item.title} (${item.year}) {tmdb-${item.tmdbId}} [${file.quality}][EAC3 5.1][x265]-NOVA.mkv`;
	return {
		...toFileResource(item.id, file),
		movieId: item.id,
		relativePath,
		path: `${item.rootFolderPath}/${item.title}/${relativePath}`,
		originalFilePath: `${item.title}/${relativePath}`,
		sceneName: relativePath,
		dateAdded: toTimestamp(item.addedAt),
		releaseGroup: "NOVA",
		edition: "",
		languages: [ENGLISH],
		indexerFlags: 0,
		qualityCutoffNotMet: false,
		mediaInfo: {
			audioBitrate: 640_000,
			audioChannels: 5.1,
			audioCodec: "EAC3",
			audioLanguages: "eng",
			audioStreamCount: 1,
			videoBitDepth: 10,
			videoBitrate: 0,
			videoCodec: "x265",
			videoFps: 23.976,
			videoDynamicRange: "",
			videoDynamicRangeType: "",
			resolution: "1920x800",
			runTime: "1:58:12",
			scanType: "Progressive",
			subtitles: "eng/spa/fre/ger",
		},
	};
}

/** The app reads none of this. It brings a movie to its real size of about 4 kB. */
function toMovieMetadata({ id, title, tmdbId }: FakeItem) {
	const rating = { votes: 1000 + id, value: 7.1, type: "user" };
	return {
		originalTitle: title,
		originalLanguage: ENGLISH,
		alternateTitles: LANGUAGE_CODES.map((code, index) => ({
			id: id * 10 + index,
			sourceType: "tmdb",
			movieMetadataId: id,
			title: `${title} (${code})`,
		})),
		cleanTitle: toSortTitle(title).replaceAll(" ", ""),
		titleSlug: String(tmdbId),
		imdbId: `tt${tmdbId}`,
		website: `https://movies.example.test/${tmdbId}`,
		youTubeTrailerId: `trailer${tmdbId}`,
		certification: "PG-13",
		keywords: KEYWORDS,
		popularity: 12.3456,
		ratings: {
			imdb: rating,
			tmdb: rating,
			metacritic: rating,
			rottenTomatoes: rating,
			trakt: rating,
		},
	};
}

export function toMovieResource(item: FakeItem) {
	const { entry } = getCyclicItem(listLocations([item]), 0);
	const { inCinemas, digitalRelease, physicalRelease } = getReleaseDates(entry);
	const sizeOnDisk = entry.file?.sizeBytes ?? 0;
	return {
		...toCommonItemFields(item),
		...toMovieMetadata(item),
		title: item.title,
		sortTitle: toSortTitle(item.title),
		year: item.year,
		tmdbId: item.tmdbId,
		studio: getCyclicItem(STUDIOS, item.title.length),
		runtime: item.runtimeMinutes,
		images: toImages(item, ["poster", "fanart"]),
		inCinemas: toTimestamp(inCinemas),
		digitalRelease: toTimestamp(digitalRelease),
		physicalRelease: toTimestamp(physicalRelease),
		status: isReleased(entry) ? "released" : "announced",
		minimumAvailability: "released",
		isAvailable: isReleased(entry),
		hasFile: entry.file !== undefined,
		sizeOnDisk,
		movieFile: entry.file && toMovieFileResource(item, entry.file),
		statistics: {
			movieFileCount: entry.file ? 1 : 0,
			sizeOnDisk,
			releaseGroups: [],
		},
	};
}
