import { satisfies } from "compare-versions";
import { isEqual } from "es-toolkit";
import { type Request, type Response, Router } from "express";
import { hashSeed, pickInteger, pickItem } from "../random";
import type { BazarrState, FakeHistoryRow, FakeJob, FakeVideo } from "./state";

const RELEASE_TAGS = [
	"1080p.WEB-DL.H.264-TIDE",
	"1080p.BluRay.x264-FORGE",
	"720p.HDTV.x264-ORBIT",
];
const REGIONAL_TAGS: Record<string, string> = {
	ea: "es-MX",
	pb: "pt-BR",
	zt: "zh-TW",
};

type Fields = Record<string, string>;

function formatPythonBoolean(value: boolean): string {
	return value ? "True" : "False";
}

function saveSubtitles(
	state: BazarrState,
	row: Omit<FakeHistoryRow, "timestamp">,
): void {
	row.video.missingLanguages = row.video.missingLanguages.filter(
		(language) => !isEqual(language, row.language),
	);
	state.history.unshift({ ...row, timestamp: "now" });
}

function searchProviders(state: BazarrState, video: FakeVideo) {
	const rows = state.languages.flatMap((language) =>
		state.providers.map((provider) => {
			const id = hashSeed(
				`${video.route}:${video.id}:${language.code2}:${provider}`,
				32,
			);
			const score = pickInteger(id, 62, 100);
			state.candidateCache.set(id, { language, provider, score });
			return {
				subtitle: id,
				provider,
				score,
				language: REGIONAL_TAGS[language.code2] ?? language.code2,
				forced: formatPythonBoolean(language.forced),
				hearing_impaired: formatPythonBoolean(language.hi),
				original_format: "False",
				release_info: [
					`${video.title.replaceAll(" ", ".")}.${video.episodeNumber ?? video.year}.${pickItem(`${id}:tags`, RELEASE_TAGS)}`,
				],
				uploader: null,
			};
		}),
	);
	return rows.sort((left, right) => right.score - left.score);
}

function downloadCandidate(
	state: BazarrState,
	video: FakeVideo,
	{ subtitle = "" }: Fields,
): string | undefined {
	const candidate = state.candidateCache.get(subtitle);
	if (!candidate) {
		return "Subtitle not found in cache. Please search again.";
	}
	if (!state.downloadError) {
		saveSubtitles(state, { ...candidate, video, action: 2 });
	}
	return state.downloadError;
}

function downloadBestMatch(
	state: BazarrState,
	video: FakeVideo,
	fields: Fields,
): undefined {
	const [provider] = state.providers;
	const language = state.languages.find(
		({ code2, forced, hi }) =>
			code2 === fields.language &&
			formatPythonBoolean(forced) === fields.forced &&
			formatPythonBoolean(hi) === fields.hi,
	);
	if (provider && language) {
		saveSubtitles(state, {
			video,
			language,
			provider,
			score: 94.44,
			action: 1,
		});
	}
}

function runPendingJobs(state: BazarrState): void {
	if (state.pendingPollCount > 0) {
		return;
	}
	for (const job of state.jobs.filter(({ status }) => status === "pending")) {
		const errorMessage = job.run();
		job.status = "completed";
		if (errorMessage && satisfies(state.version, ">=1.6.3")) {
			job.status = "failed";
			job.job_name = `${job.job_name.replace("Manually downloading", "Failed to manually download")}: ${errorMessage}`;
		}
	}
}

function queueJob(state: BazarrState, name: string, run: FakeJob["run"]): void {
	state.jobs.push({
		job_id: state.jobs.length + 1,
		job_name: name,
		status: "pending",
		run,
	});
	runPendingJobs(state);
}

export function createDownloadRouter(state: BazarrState): Router {
	const router = Router();
	const withVideo =
		(handler: (video: FakeVideo, fields: Fields, response: Response) => void) =>
		(request: Request, response: Response) => {
			const fields: Fields = { ...request.query, ...request.body };
			const video = state.videos.find(
				({ route, id }) =>
					route === request.params.route &&
					id === Number(fields.episodeid ?? fields.radarrid),
			);
			if (video) {
				handler(video, fields, response);
			} else if (request.method === "GET") {
				response
					.status(404)
					.json(fields.episodeid ? "Episode not found" : "Movie not found");
			} else {
				// A write is accepted before its video is looked up.
				response.status(204).end();
			}
		};

	router.get(
		"/providers/:route",
		withVideo((video, _fields, response) => {
			response.json({ data: searchProviders(state, video) });
		}),
	);
	router.post(
		"/providers/:route",
		withVideo((video, fields, response) => {
			queueJob(state, `Manually downloading Subtitles for ${video.title}`, () =>
				downloadCandidate(state, video, fields),
			);
			response.status(204).end();
		}),
	);
	router.patch(
		"/:route/subtitles",
		withVideo((video, fields, response) => {
			queueJob(
				state,
				`Searching ${fields.language?.toUpperCase()} for ${video.title}`,
				() => downloadBestMatch(state, video, fields),
			);
			response.status(204).end();
		}),
	);
	router.get("/system/jobs", (_request, response) => {
		runPendingJobs(state);
		state.pendingPollCount = Math.max(0, state.pendingPollCount - 1);
		response.json({ data: state.jobs });
	});
	return router;
}
