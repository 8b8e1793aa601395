import { librarySeries } from "../catalog/titles";
import type { FakeLogin } from "../fake-service";
import { createRadarrFake } from "../radarr";
import { getCyclicItem, pickInteger } from "../random";
import { listLocations } from "../servarr/library/state";

export interface FakeLanguage {
	name: string;
	code2: string;
	code3: string;
	forced: boolean;
	hi: boolean;
}

/** An episode or a movie. */
export interface FakeVideo {
	route: "episodes" | "movies";
	/** Sonarr's episode id or Radarr's movie id. */
	id: number;
	/** Sonarr's series id or Radarr's movie id. */
	titleId: number;
	title: string;
	year?: number;
	tvdbId?: number;
	episodeTitle?: string;
	episodeNumber?: string;
	profileId: number | null;
	missingLanguages: FakeLanguage[];
}

export interface FakeHistoryRow {
	video: FakeVideo;
	action: number;
	language: FakeLanguage;
	provider: string;
	score: number;
	timestamp: string;
}

export interface FakeJob {
	job_id: number;
	job_name: string;
	status: "pending" | "completed" | "failed";
	/** Does the work, and returns the error message of a failure. */
	run(): string | undefined;
}

export interface BazarrState {
	version: string;
	health: { object: string; issue: string }[];
	languages: FakeLanguage[];
	videos: FakeVideo[];
	history: FakeHistoryRow[];
	/** Search results by id. Clear it to expire them. */
	candidateCache: Map<
		string,
		Pick<FakeHistoryRow, "language" | "provider" | "score">
	>;
	providers: string[];
	throttledProviders: string[];
	jobs: FakeJob[];
	/** Number of `system/jobs` requests for which the jobs stay pending. */
	pendingPollCount: number;
	/** Makes every manual download fail with this message, after its 204. */
	downloadError?: string;
	/** Makes `system/status` hang, as it does while Sonarr or Radarr is down. */
	isStatusBlocked: boolean;
	taskIds: string[];
	startedTaskIds: string[];
}

export const LANGUAGES: FakeLanguage[] = [
	{ name: "English", code2: "en", code3: "eng", forced: false, hi: false },
	{ name: "Spanish", code2: "es", code3: "spa", forced: false, hi: false },
	{ name: "German", code2: "de", code3: "deu", forced: true, hi: false },
];

const PROVIDERS = ["opensubtitlescom", "podnapisi", "subdl"];
const EPISODE_TITLES = [
	"First Light",
	"The Crossing",
	"Dead Reckoning",
	"Slack Water",
	"Open Secrets",
];
const TIMESTAMPS = [
	"12 minutes ago",
	"an hour ago",
	"5 hours ago",
	"yesterday",
	"day before",
	"4 days ago",
	"last week",
	"3 weeks ago",
];

function createVideos(login: FakeLogin): FakeVideo[] {
	const episodes = librarySeries.map(({ title, year, tvdbId }, index) => {
		const episodeNumber = pickInteger(`${title}:subtitles`, 1, 6);
		return {
			route: "episodes" as const,
			id: (index + 1) * 10_000 + 100 + episodeNumber,
			titleId: index + 1,
			title,
			year,
			tvdbId,
			episodeTitle: getCyclicItem(EPISODE_TITLES, index),
			episodeNumber: `1x${episodeNumber}`,
		};
	});
	// Bazarr knows only the movies for which Radarr has a file.
	const movies = listLocations(createRadarrFake(login).state.items)
		.filter(({ entry }) => entry.file)
		.slice(0, 14)
		.map(({ item: { id, title, year } }) => ({
			route: "movies" as const,
			id,
			titleId: id,
			title,
			year,
		}));
	return [...episodes, ...movies].map((video) => ({
		...video,
		profileId: 1,
		missingLanguages:
			video.titleId % 2 === 1
				? LANGUAGES.slice(video.titleId % 3, (video.titleId % 3) + 2)
				: [],
	}));
}

function createHistory(videos: FakeVideo[]): FakeHistoryRow[] {
	return videos
		.filter(({ missingLanguages }) => missingLanguages.length === 0)
		.map((video, index) => ({
			video,
			action: getCyclicItem([1, 1, 3, 2, 1, 0], index),
			language: getCyclicItem(LANGUAGES, index % 2),
			provider: getCyclicItem(PROVIDERS, index),
			score: pickInteger(`${video.title}:score`, 8_600, 10_000) / 100,
			timestamp: getCyclicItem(TIMESTAMPS, index),
		}));
}

export function createBazarrState(login: FakeLogin): BazarrState {
	const videos = createVideos(login);
	return {
		version: "1.6.3",
		health: [
			{
				object: "/data/media/documentaries",
				issue:
					"This Radarr root directory does not seem to be accessible by Bazarr.",
			},
		],
		languages: [...LANGUAGES],
		videos,
		history: createHistory(videos),
		candidateCache: new Map(),
		providers: [...PROVIDERS],
		throttledProviders: ["gestdown"],
		jobs: [],
		pendingPollCount: 0,
		isStatusBlocked: false,
		taskIds: [
			"wanted_search_missing_subtitles_series",
			"wanted_search_missing_subtitles_movies",
		],
		startedTaskIds: [],
	};
}
