// Every command answers HTTP 200, and reports failure in its body.
import { Router } from "express";
import { findTmdbTitle } from "../catalog/requests";
import {
	addRequestRow,
	createApproval,
	type OmbiApproval,
	type OmbiRow,
	type OmbiState,
} from "./state";

const ROW_TYPES_BY_SEGMENT = {
	movie: "movie",
	tv: "tv",
	music: "album",
} as const;

interface CreateSeriesBody {
	theMovieDbId: number;
	seasons?: { seasonNumber: number; episodes?: unknown[] }[];
}

function toSuccess(requestId: number) {
	return {
		result: true,
		isError: false,
		message: null,
		errorMessage: null,
		errorCode: null,
		requestId,
	};
}

function toFailure(errorMessage: string, errorCode: string | null = null) {
	return {
		result: false,
		isError: true,
		message: null,
		errorMessage,
		errorCode,
		requestId: 0,
	};
}

/** Like the server, this accepts a request in any state. */
function updateApproval(
	state: OmbiState,
	type: OmbiRow["type"],
	body: { id: number; is4K?: boolean },
	changes: Partial<OmbiApproval>,
) {
	const row = state.rows.find(
		(candidate) => candidate.type === type && candidate.id === body.id,
	);
	if (!row) {
		return type === "tv"
			? toFailure("Child Request does not exist", "ChildRequestDoesNotExist")
			: toFailure("Request does not exist");
	}
	const approval = body.is4K ? row.approval4k : row.approval;
	if (approval) {
		Object.assign(approval, changes);
	}
	if (type === "album" && changes.denied) {
		// The server saves the denial and leaves `result` at its default.
		return {
			...toSuccess(0),
			result: false,
			message: "Request successfully deleted",
		};
	}
	const isDelivered = type === "movie" && changes.approved;
	return isDelivered && state.deliveryError
		? toFailure(state.deliveryError)
		: toSuccess(row.id);
}

function createMovieRequest(
	state: OmbiState,
	{
		theMovieDbId,
		is4kRequest = false,
	}: { theMovieDbId: number; is4kRequest?: boolean },
) {
	const media = findTmdbTitle("movie", theMovieDbId);
	if (!media) {
		return toFailure("There was an issue adding this movie!");
	}
	const row = state.rows.find((candidate) => candidate.media === media);
	if (!row) {
		return toSuccess(
			addRequestRow(state, {
				media,
				status: "approved",
				is4k: is4kRequest,
				seasonNumbers: [],
				requesterName: "Api",
				requestedAt: Date.now(),
			}).id,
		);
	}
	const approvalKey = is4kRequest ? "approval4k" : "approval";
	if (row[approvalKey]) {
		return toFailure(
			`${media.title} has already been requested`,
			"AlreadyRequested",
		);
	}
	row[approvalKey] = createApproval("approved");
	return toSuccess(row.id);
}

function createSeriesRequest(
	state: OmbiState,
	{ theMovieDbId, seasons = [] }: CreateSeriesBody,
) {
	const media = findTmdbTitle("tv", theMovieDbId);
	if (!media) {
		return toFailure("There was an issue adding this series!");
	}
	const requestedNumbers = state.rows.flatMap((row) =>
		row.type === "tv" && row.media === media ? row.seasonNumbers : [],
	);
	const seasonNumbers = seasons
		.filter(
			({ seasonNumber, episodes = [] }) =>
				episodes.length > 0 && !requestedNumbers.includes(seasonNumber),
		)
		.map(({ seasonNumber }) => seasonNumber);
	if (seasonNumbers.length === 0) {
		return toFailure(
			`We already have episodes requested from series ${media.title}`,
		);
	}
	return toSuccess(
		addRequestRow(state, {
			media,
			status: "approved",
			is4k: false,
			seasonNumbers,
			requesterName: "Api",
			requestedAt: Date.now(),
		}).id,
	);
}

export function createWriteRouter(state: OmbiState): Router {
	const router = Router();
	for (const [segment, type] of Object.entries(ROW_TYPES_BY_SEGMENT)) {
		router.post(`/v1/Request/${segment}/approve`, ({ body }, response) => {
			response.json(
				updateApproval(state, type, body, { approved: true, denied: false }),
			);
		});
		router.put(`/v1/Request/${segment}/deny`, ({ body }, response) => {
			response.json(
				updateApproval(state, type, body, {
					denied: true,
					deniedReason: body.reason,
				}),
			);
		});
	}
	router.post("/v1/Request/movie", ({ body }, response) => {
		response.json(createMovieRequest(state, body));
	});
	router.post("/v2/Requests/tv", ({ body }, response) => {
		response.json(createSeriesRequest(state, body));
	});
	return router;
}
