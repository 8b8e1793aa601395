import { Router } from "express";
import type { FakeLogin, FakeService } from "../fake-service";
import { createDownloadRouter } from "./download-router";
import { createListRouter } from "./list-router";
import { type BazarrState, createBazarrState } from "./state";

/** Serves the `system` routes, and guards all later routes. */
function createSystemRouter(state: BazarrState, apiKey: string): Router {
	const router = Router();
	router.get("/system/ping", (_request, response) => {
		response.json({ status: "OK" });
	});
	router.use((request, response, next) => {
		if (request.get("x-api-key") === apiKey) {
			next();
		} else {
			response.status(401).json({
				message:
					"The server could not verify that you are authorized to access the URL requested.",
			});
		}
	});
	router.get("/system/status", (_request, response) => {
		if (!state.isStatusBlocked) {
			response.json({
				data: { bazarr_version: state.version, timezone: "Etc/UTC" },
			});
		}
	});
	router.get("/system/health", (_request, response) => {
		response.json({ data: state.health });
	});
	router.get("/system/languages", (_request, response) => {
		response.json(
			state.languages.map(({ name, code2, code3 }) => ({
				name,
				code2,
				code3,
				enabled: true,
			})),
		);
	});
	router.get("/system/tasks", (_request, response) => {
		response.json({
			data: state.taskIds.map((id) => ({ job_id: id, job_running: false })),
		});
	});
	router.post("/system/tasks", ({ body }, response) => {
		if (state.taskIds.includes(body.taskid)) {
			state.startedTaskIds.push(body.taskid);
			response.status(204).end();
		} else {
			response.status(500).json({ message: "Internal Server Error" });
		}
	});
	return router;
}

export function createBazarrFake(login: FakeLogin): FakeService<BazarrState> {
	const apiKey = login.secret;
	const state = createBazarrState(login);
	const router = Router().use(
		"/api",
		createSystemRouter(state, apiKey),
		createListRouter(state),
		createDownloadRouter(state),
	);
	return {
		kind: "bazarr",
		credentials: { authType: "apiKey", apiKey },
		state,
		router,
	};
}
