import { satisfies } from "compare-versions";
import { type RequestHandler, Router } from "express";
import type { FakeLogin, FakeService } from "../fake-service";
import { createInvitationRouter } from "./invitation-router";
import {
	createWizarrState,
	type WizarrFakeOptions,
	type WizarrState,
} from "./state";

export function createWizarrFake(
	{ secret }: FakeLogin,
	options: WizarrFakeOptions = {},
): FakeService<WizarrState> {
	const state = createWizarrState(options);
	// Each route checks the key itself, so an unknown path is an HTML 404 with any key.
	const requireApiKey: RequestHandler = (request, response, next) => {
		if (request.get("x-api-key") === secret) {
			next();
		} else {
			response.status(401).json({ error: "Unauthorized" });
		}
	};
	const router = Router();
	if (satisfies(state.version, ">=2026.10.0")) {
		router.get("/api/version", requireApiKey, (_request, response) => {
			response.json({ version: state.version });
		});
	}
	router.get("/api/status", requireApiKey, (_request, response) => {
		response.json({
			users: 5,
			invites: state.invitations.length,
			pending: 2,
			expired: 1,
		});
	});
	router.get("/api/servers", requireApiKey, (_request, response) => {
		response.json({ servers: state.servers, count: state.servers.length });
	});
	router.get("/api/libraries", requireApiKey, (_request, response) => {
		response.json({
			libraries: state.libraries,
			count: state.libraries.length,
		});
	});
	router.use("/api/invitations", requireApiKey, createInvitationRouter(state));
	return {
		kind: "wizarr",
		credentials: { authType: "apiKey", apiKey: secret },
		state,
		router,
	};
}
