import { type Request, Router } from "express";
import type { BazarrState, FakeHistoryRow, FakeVideo } from "./state";

function toSubjectRow(video: FakeVideo) {
	return video.route === "movies"
		? { title: video.title, radarrId: video.id }
		: {
				seriesTitle: video.title,
				episodeTitle: video.episodeTitle,
				episode_number: video.episodeNumber,
				sonarrSeriesId: video.titleId,
				sonarrEpisodeId: video.id,
			};
}

function toMissingRow(video: FakeVideo) {
	return {
		...toSubjectRow(video),
		missing_subtitles: video.missingLanguages,
		sceneName: null,
		tags: [],
	};
}

function toHistoryRow({ video, score, provider, ...row }: FakeHistoryRow) {
	const isDeletion = row.action === 0;
	return {
		...toSubjectRow(video),
		...row,
		provider: isDeletion ? null : provider,
		score: isDeletion ? null : `${score}%`,
	};
}

function toTitleRow({ title, year, profileId }: FakeVideo) {
	return { title, year: String(year), profileId };
}

function isMissingSubtitles(video: FakeVideo): boolean {
	return video.missingLanguages.length > 0;
}

/** Returns every row unless `length` is positive. */
function paginate<Row>(rows: Row[], { query }: Request) {
	const start = Number(query.start ?? 0);
	const length = Number(query.length ?? -1);
	return {
		data: length > 0 ? rows.slice(start, start + length) : rows,
		total: rows.length,
	};
}

export function createListRouter(state: BazarrState): Router {
	const router = Router();
	const listVideos = (route: string) =>
		state.videos.filter((video) => video.route === route);

	router.get("/:route/wanted", (request, response) => {
		const videos = listVideos(request.params.route).filter(isMissingSubtitles);
		response.json(paginate(videos.reverse().map(toMissingRow), request));
	});
	router.get("/:route/history", (request, response) => {
		const id = request.query.episodeid ?? request.query.radarrid;
		const rows = state.history
			.filter(({ video }) => video.route === request.params.route)
			.filter(({ video }) => !id || video.id === Number(id));
		response.json(paginate(rows.map(toHistoryRow), request));
	});
	router.get("/providers", (_request, response) => {
		response.json({
			data: [
				...state.providers.map((name) => ({
					name,
					status: "Good",
					retry: "-",
				})),
				...state.throttledProviders.map((name) => ({
					name,
					status: "TooManyRequests",
					retry: "in 2 hours",
				})),
			],
		});
	});
	router.get("/movies", (request, response) => {
		const movies = listVideos("movies").filter(
			({ id }) => id === Number(request.query["radarrid[]"]),
		);
		response.json(
			paginate(
				movies.map((movie) => ({
					...toTitleRow(movie),
					...toMissingRow(movie),
				})),
				request,
			),
		);
	});
	router.get("/series", (request, response) => {
		const episodes = listVideos("episodes").filter(
			({ titleId }) => titleId === Number(request.query["seriesid[]"]),
		);
		const rows = episodes.slice(0, 1).map((episode) => ({
			...toTitleRow(episode),
			sonarrSeriesId: episode.titleId,
			tvdbId: episode.tvdbId,
			episodeFileCount: episodes.length,
			episodeMissingCount: episodes.filter(isMissingSubtitles).length,
		}));
		response.json(paginate(rows, request));
	});
	return router;
}
