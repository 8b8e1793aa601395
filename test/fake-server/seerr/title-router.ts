import { Router } from "express";
import { findTmdbTitle, searchTmdbTitles } from "../catalog/requests";
import { validateQuery } from "./guards";
import { toDetailsResource, toSearchResource } from "./resources";
import type { SeerrState } from "./state";

const PERSON_RESULT = { id: 1, mediaType: "person", name: "Ada Harborough" };

/** Serves the routes that proxy TMDB. */
export function createTitleRouter(state: SeerrState): Router {
	const router = Router();
	router.get(
		"/search",
		validateQuery(["query", "page", "language"]),
		(request, response) => {
			if (!request.query.query) {
				response
					.status(400)
					.json({ message: "Empty value found for query parameter 'query'" });
				return;
			}
			const titleResults = searchTmdbTitles(String(request.query.query)).map(
				(media) => toSearchResource(state, media),
			);
			const results = [...titleResults, PERSON_RESULT];
			response.json({
				page: 1,
				totalPages: 1,
				totalResults: results.length,
				results,
			});
		},
	);
	for (const tmdbType of ["movie", "tv"]) {
		router.get(`/${tmdbType}/:tmdbId`, (request, response) => {
			const media = findTmdbTitle(tmdbType, Number(request.params.tmdbId));
			if (media) {
				response.json(toDetailsResource(state, media));
			} else {
				response.status(500).json({ message: "Unable to retrieve title." });
			}
		});
	}
	return router;
}
