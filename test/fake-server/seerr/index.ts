import { Router } from "express";
import type { FakeLogin, FakeService } from "../fake-service";
import { requireApiKey } from "./guards";
import { createPublicRouter } from "./public-router";
import { createRequestRouter } from "./request-router";
import { toUserResource } from "./resources";
import {
	createSeerrState,
	type SeerrFakeOptions,
	type SeerrFork,
	type SeerrState,
} from "./state";
import { createTitleRouter } from "./title-router";

function defineForkFake(fork: SeerrFork) {
	return (
		{ secret }: FakeLogin,
		options: SeerrFakeOptions = {},
	): FakeService<SeerrState> => {
		const state = createSeerrState(fork, options);
		const router = Router();
		router.use(createPublicRouter(state));
		router.use(
			"/api/v1",
			requireApiKey(secret, state),
			createTitleRouter(state),
		);
		router.use("/api/v1/request", createRequestRouter(state, options));
		router.get("/api/v1/auth/me", (_request, response) => {
			response.json(toUserResource("admin"));
		});
		return {
			kind: fork,
			credentials: { authType: "apiKey", apiKey: secret },
			state,
			router,
		};
	};
}

export const createSeerrFake = defineForkFake("seerr");
export const createJellyseerrFake = defineForkFake("jellyseerr");
export const createOverseerrFake = defineForkFake("overseerr");
