import { type RequestHandler, Router } from "express";
import { sendArtwork } from "../artwork";
import type { FakeLogin, FakeService } from "../fake-service";
import { createRequestReadRouter, createSearchRouter } from "./read-router";
import { createOmbiState, type OmbiFakeOptions, type OmbiState } from "./state";
import { createWriteRouter } from "./write-router";

/** A wrong key is rejected on every route. The status routes accept a request without one. */
function requireApiKey(apiKey: string): RequestHandler {
	return (request, response, next) => {
		const sentKey = request.get("apikey");
		const isAnonymousStatus =
			sentKey === undefined && request.path.startsWith("/v1/Status");
		if (sentKey === apiKey || isAnonymousStatus) {
			next();
		} else {
			response
				.status(401)
				.type("text")
				.send(sentKey ? "Invalid API Key" : "");
		}
	};
}

export function createOmbiFake(
	{ secret }: FakeLogin,
	options: OmbiFakeOptions = {},
): FakeService<OmbiState> {
	const state = createOmbiState(options);
	const router = Router();
	router.get("/posters/:title", (request, response) => {
		sendArtwork(response, request.params.title);
	});
	router.use(
		"/api",
		requireApiKey(secret),
		createRequestReadRouter(state),
		createSearchRouter(state),
		createWriteRouter(state),
	);
	router.get("/api/v1/Status", (_request, response) => {
		response.json(200);
	});
	router.get("/api/v1/Status/info", (_request, response) => {
		response.json(state.version);
	});
	router.get("/api/v2/Features", (_request, response) => {
		response.json([{ name: "Movie4KRequests", enabled: true }]);
	});
	return {
		kind: "ombi",
		credentials: { authType: "apiKey", apiKey: secret },
		state,
		router,
	};
}
