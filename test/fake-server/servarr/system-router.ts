import { Router } from "express";
import { createNotificationRouter } from "./notification-router";
import type { NotificationState } from "./webhook-events";

export interface ServarrSystemState extends NotificationState {
	version: string;
	health: {
		source: string;
		type: "notice" | "warning" | "error";
		message: string;
	}[];
}

interface SystemRouterOptions {
	appName: string;
	apiPath: string;
	apiKey: string;
	state: ServarrSystemState;
}

/** Serves the routes that every Servarr application has, and guards all later routes under `apiPath`. */
export function createServarrSystemRouter({
	appName,
	apiPath,
	apiKey,
	state,
}: SystemRouterOptions): Router {
	const router = Router();
	router.get("/ping", (_request, response) => {
		response.json({ status: "OK" });
	});
	router.use("/api", (request, response, next) => {
		if ((request.get("x-api-key") ?? request.query.apikey) === apiKey) {
			next();
		} else {
			response.status(401).end();
		}
	});
	router.get(`${apiPath}/system/status`, (_request, response) => {
		response.json({
			appName,
			instanceName: appName,
			version: state.version,
			osName: "alpine",
			isDocker: true,
			urlBase: "",
		});
	});
	router.get(`${apiPath}/health`, (_request, response) => {
		response.json(state.health);
	});
	router.use(
		`${apiPath}/notification`,
		createNotificationRouter(appName, state),
	);
	return router;
}
