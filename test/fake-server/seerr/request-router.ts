import { difference, orderBy, range } from "es-toolkit";
import { type RequestHandler, Router } from "express";
import { findTmdbTitle, isSeries } from "../catalog/requests";
import { validateQuery } from "./guards";
import { toRequestResource } from "./resources";
import {
	hasMinimumVersion,
	type SeerrFakeOptions,
	type SeerrRequest,
	type SeerrState,
} from "./state";

const FILTERS = ["all", "pending", "approved", "failed", "completed"];
const LIST_PARAMETERS = ["take", "skip", "filter", "sort", "requestedBy"];
const TRANSITIONS = [
	{ command: "approve", fromStatus: "pending", toStatus: "approved" },
	{ command: "decline", fromStatus: "pending", toStatus: "declined" },
	{ command: "retry", fromStatus: "failed", toStatus: "approved" },
] as const;

function handleList(state: SeerrState): RequestHandler {
	return ({ query }, response) => {
		const filter = String(query.filter ?? "all");
		const take = Number(query.take ?? 10);
		const skip = Number(query.skip ?? 0);
		if (!FILTERS.includes(filter)) {
			response.status(400).json({
				message:
					"request/query/filter must be equal to one of the allowed values",
			});
			return;
		}
		const matches = orderBy(
			state.requests.filter(
				({ status }) => filter === "all" || filter === status,
			),
			[query.sort === "modified" ? "modifiedAt" : "id"],
			["desc"],
		);
		response.json({
			pageInfo: {
				page: Math.ceil(skip / take) + 1,
				pages: Math.ceil(matches.length / take),
				pageSize: take,
				results: matches.length,
			},
			results: matches
				.slice(skip, skip + take)
				.map((request) => toRequestResource(state, request)),
		});
	};
}

function handleCreate(
	state: SeerrState,
	{ onApprove }: SeerrFakeOptions,
): RequestHandler {
	return ({ body }, response) => {
		const media = findTmdbTitle(body.mediaType, body.mediaId);
		if (!media || (isSeries(media) && !body.seasons)) {
			response.status(500).json({ message: "Something went wrong." });
			return;
		}
		const existingRequests = state.requests.filter(
			(request) =>
				request.media === media &&
				request.is4k === body.is4k &&
				request.status !== "declined",
		);
		if (!isSeries(media) && existingRequests.length > 0) {
			response
				.status(409)
				.json({ message: "Request for this media already exists." });
			return;
		}
		const seasonNumbers = isSeries(media)
			? difference(
					body.seasons === "all"
						? range(1, media.seasonCount + 1)
						: body.seasons,
					existingRequests.flatMap((request) => request.seasonNumbers),
				)
			: [];
		if (isSeries(media) && seasonNumbers.length === 0) {
			response.status(202).json({ message: "No seasons available to request" });
			return;
		}
		const request: SeerrRequest = {
			id: Math.max(0, ...state.requests.map(({ id }) => id)) + 1,
			media,
			status: "approved",
			is4k: body.is4k ?? false,
			seasonNumbers,
			requesterName: "admin",
			requestedAt: Date.now(),
			modifiedAt: Date.now(),
		};
		state.requests.unshift(request);
		response.status(201).json(toRequestResource(state, request));
		onApprove?.(request);
	};
}

export function createRequestRouter(
	state: SeerrState,
	options: SeerrFakeOptions,
): Router {
	const findRequest = (requestId: string) =>
		state.requests.find(({ id }) => id === Number(requestId));
	const forkParameters =
		state.fork === "overseerr" ? [] : ["sortDirection", "mediaType"];
	const router = Router();
	router.get(
		"/",
		validateQuery([...LIST_PARAMETERS, ...forkParameters]),
		handleList(state),
	);
	router.post("/", handleCreate(state, options));
	router.get("/:requestId", ({ params }, response) => {
		const request = findRequest(params.requestId);
		if (request) {
			response.json(toRequestResource(state, request));
		} else {
			response.status(404).json({ message: "Request not found." });
		}
	});
	for (const { command, fromStatus, toStatus } of TRANSITIONS) {
		router.post(`/:requestId/${command}`, ({ params }, response) => {
			const request = findRequest(params.requestId);
			if (!request) {
				response.status(404).json({ message: "Request not found." });
				return;
			}
			if (hasMinimumVersion(state, "3.5.0") && request.status !== fromStatus) {
				response.status(409).json({ message: `Request is not ${fromStatus}.` });
				return;
			}
			request.status = toStatus;
			request.modifiedAt = Date.now();
			response.json(toRequestResource(state, request));
			if (toStatus === "approved") {
				options.onApprove?.(request);
			}
		});
	}
	return router;
}
