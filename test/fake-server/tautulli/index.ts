import { compare } from "compare-versions";
import { type Request, type Response, Router } from "express";
import {
	advanceMediaServer,
	createMediaServerState,
	removeSession,
	sendGroupArtwork,
} from "../catalog/media-server";
import type { FakeLogin, FakeService } from "../fake-service";
import { parseThumbPath } from "../plex/metadata";
import { readCommands, type TautulliState } from "./commands";

function sendData(response: Response, data: unknown): void {
	response.json({ response: { result: "success", message: null, data } });
}

function sendError(response: Response, status: number, message: string): void {
	response
		.status(status)
		.json({ response: { result: "error", message, data: {} } });
}

function terminateSession(
	state: TautulliState,
	{ query }: Request,
	response: Response,
): void {
	if (!state.hasPlexPass) {
		sendError(
			response,
			400,
			"Failed to terminate session: No Plex Pass subscription.",
		);
	} else if (removeSession(state, query.session_id)) {
		sendData(response, {});
	} else {
		sendError(
			response,
			400,
			"Failed to terminate session: Invalid session_id.",
		);
	}
}

export function createTautulliFake(
	login: FakeLogin,
	{ version = "2.19.2" } = {},
): FakeService<TautulliState> {
	const state = {
		...createMediaServerState("plex"),
		version,
		hasPlexPass: true,
		isPlexReachable: true,
	};
	const acceptsKeyHeader = compare(version, "2.18.0", ">=");

	const router = Router();
	router.get("/status", (_request, response) => {
		response.json({ result: "success", message: "Ok" });
	});
	router.get("/api/v2", (request, response) => {
		const { cmd, apikey, img } = request.query;
		const headerKey = acceptsKeyHeader ? request.get("x-api-key") : undefined;
		const readCommand = readCommands[String(cmd)];
		if ((apikey ?? headerKey) !== login.secret) {
			sendError(response, acceptsKeyHeader ? 401 : 400, "Invalid apikey");
		} else if (readCommand) {
			sendData(response, readCommand(state, request.query));
		} else if (cmd === "terminate_session") {
			terminateSession(state, request, response);
		} else if (cmd === "pms_image_proxy") {
			sendGroupArtwork(response, state, parseThumbPath(img));
		} else {
			sendError(response, 400, `Unknown command: ${cmd}`);
		}
	});

	return {
		kind: "tautulli",
		credentials: { authType: "apiKey", apiKey: login.secret },
		state,
		router,
		advanceTime: (elapsedSeconds) => advanceMediaServer(state, elapsedSeconds),
	};
}
