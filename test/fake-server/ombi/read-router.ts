import { compact, orderBy, range, uniqBy } from "es-toolkit";
import { Router } from "express";
import {
	findTmdbTitle,
	getTmdbType,
	isSeries,
	searchTmdbTitles,
} from "../catalog/requests";
import {
	getParentId,
	getPosterUrl,
	toRowResource,
	toSeasonResource,
} from "./resources";
import type { OmbiApproval, OmbiRow, OmbiState } from "./state";

function getFilterName({ available, denied, approved }: OmbiApproval): string {
	if (available || denied) {
		return available ? "available" : "denied";
	}
	return approved ? "processing" : "pending";
}

function matchesFilter(row: OmbiRow, filter: string | undefined): boolean {
	return (
		filter === undefined ||
		compact([row.approval, row.approval4k]).map(getFilterName).includes(filter)
	);
}

export function createRequestReadRouter(state: OmbiState): Router {
	const router = Router();
	router.get(
		"/v2/Requests/:type{/:filter}/:count/:offset/requestedDate/desc",
		(request, response) => {
			const { type, filter, count, offset } = request.params;
			const matches = orderBy(
				state.rows.filter(
					(row) => row.type === type && matchesFilter(row, filter),
				),
				[(row) => row.approval?.requestedAt ?? 0],
				["desc"],
			);
			const visibleRows =
				type === "tv" ? uniqBy(matches, ({ media }) => media.title) : matches;
			response.json({
				collection: visibleRows
					.slice(Number(offset), Number(offset) + Number(count))
					.map((row) => toRowResource(request, row)),
				total: state.version.startsWith("4.53.")
					? matches.length
					: visibleRows.length,
			});
		},
	);
	router.get("/v1/Request/movie/info/:rowId", (request, response) => {
		const row = state.rows.find(
			({ type, id }) => type === "movie" && id === Number(request.params.rowId),
		);
		if (row) {
			response.json(toRowResource(request, row));
		} else {
			response.status(204).end();
		}
	});
	router.get("/v1/Request/tv/:parentId/child", (request, response) => {
		const rows = state.rows.filter(
			(row) =>
				row.type === "tv" &&
				getParentId(row.media) === Number(request.params.parentId),
		);
		response.json(rows.map((row) => toRowResource(request, row)));
	});
	router.get("/v1/Request/music", (request, response) => {
		response.json(
			state.rows
				.filter(({ type }) => type === "album")
				.map((row) => toRowResource(request, row)),
		);
	});
	return router;
}

export function createSearchRouter(state: OmbiState): Router {
	const router = Router();
	router.post("/v2/Search/multi/:term", (request, response) => {
		const matches = searchTmdbTitles(request.params.term).filter((media) =>
			isSeries(media) ? request.body.tvShows : request.body.movies,
		);
		response.json(
			matches.map((media) => ({
				id: String(media.tmdbId),
				mediaType: getTmdbType(media),
				title: isSeries(media) ? media.title : `${media.title} (${media.year})`,
				overview: media.overview,
				poster: getPosterUrl(request, media.title),
			})),
		);
	});
	router.get("/v2/Search/movie/:tmdbId", (request, response) => {
		const media = findTmdbTitle("movie", Number(request.params.tmdbId));
		if (!media) {
			response.status(204).end();
			return;
		}
		response.json({
			id: media.tmdbId,
			title: media.title,
			requestId: state.rows.find((row) => row.media === media)?.id ?? 0,
		});
	});
	router.get("/v2/Search/tv/moviedb/:tmdbId", (request, response) => {
		const media = findTmdbTitle("tv", Number(request.params.tmdbId));
		if (!media || !isSeries(media)) {
			response.status(204).end();
			return;
		}
		const findRow = (seasonNumber: number) =>
			state.rows.find(
				(row) =>
					row.type === "tv" &&
					row.media === media &&
					row.seasonNumbers.includes(seasonNumber),
			);
		response.json({
			id: media.tmdbId,
			title: media.title,
			requestId: state.rows.some((row) => row.media === media)
				? getParentId(media)
				: 0,
			seasonRequests: range(1, media.seasonCount + 1).map((seasonNumber) =>
				toSeasonResource(media, seasonNumber, findRow(seasonNumber)),
			),
		});
	});
	return router;
}
