import { attempt } from "es-toolkit";
import { type Request, type Response, Router } from "express";
import { findSessionId, openCookieSession } from "../download-client/access";
import {
	createDownloadState,
	type FakeDownloadOptions,
} from "../download-client/seed";
import { advanceDownloads } from "../download-client/simulation";
import type { FakeDownloadState } from "../download-client/state";
import type { FakeLogin, FakeService } from "../fake-service";
import {
	createDaemonMethods,
	createLabelMethods,
	describeUpdate,
	type RpcMethods,
} from "./daemon";

const COOKIE_NAME = "_session_id";
const HOST_ID = "local";
const ERROR_CODES = {
	notAuthenticated: 1,
	unknownMethod: 2,
	exception: 4,
	badRequest: 5,
};

interface DelugeState extends FakeDownloadState {
	/** Clear it to expire every cookie. */
	sessionIds: Set<string>;
	isDaemonRunning: boolean;
	isDaemonConnected: boolean;
	hasLabelPlugin: boolean;
}

function createFailure(code: number, message: string) {
	return { result: null, error: { code, message } };
}

/** The daemon's methods exist only while the web server is connected to it. */
function listMethods(state: DelugeState): RpcMethods {
	const webMethods: RpcMethods = {
		"web.connected": () => state.isDaemonConnected,
		"web.get_hosts": () => [[HOST_ID, "127.0.0.1", 58846, "localclient"]],
		"web.connect"(hostId) {
			state.isDaemonConnected = state.isDaemonRunning && hostId === HOST_ID;
		},
		"web.update_ui": (fields) =>
			state.isDaemonConnected
				? describeUpdate(state, fields)
				: { connected: false, torrents: null },
	};
	if (!state.isDaemonConnected) {
		return webMethods;
	}
	return {
		...webMethods,
		...createDaemonMethods(state),
		...(state.hasLabelPlugin && createLabelMethods(state)),
		"core.get_enabled_plugins": () => (state.hasLabelPlugin ? ["Label"] : []),
	};
}

function handleCall(
	state: DelugeState,
	login: FakeLogin,
	request: Request,
	response: Response,
) {
	const { id, method, params } = request.body;
	// Version 2.0.3 also rejects a charset parameter.
	if (id === undefined || request.get("content-type") !== "application/json") {
		return createFailure(ERROR_CODES.badRequest, "Invalid JSON request");
	}
	if (method === "auth.login") {
		const isAccepted = params[0] === login.secret;
		if (isAccepted) {
			openCookieSession(response, COOKIE_NAME, state.sessionIds);
		}
		return { result: isAccepted, error: null };
	}
	const sessionId = findSessionId(request, COOKIE_NAME, state.sessionIds);
	if (!sessionId) {
		return createFailure(ERROR_CODES.notAuthenticated, "Not authenticated");
	}
	const methods: RpcMethods = {
		...listMethods(state),
		"auth.delete_session": () => state.sessionIds.delete(sessionId),
	};
	const callMethod = methods[method];
	if (!callMethod) {
		return createFailure(ERROR_CODES.unknownMethod, "Unknown method");
	}
	const [error, result] = attempt<unknown, Error>(() => callMethod(...params));
	return error
		? createFailure(ERROR_CODES.exception, error.message)
		: { result: result ?? null, error: null };
}

export function createDelugeFake(
	login: FakeLogin,
	options?: FakeDownloadOptions,
): FakeService<DelugeState> {
	const state: DelugeState = {
		...createDownloadState("deluge", { version: "2.2.0", ...options }),
		sessionIds: new Set(),
		isDaemonRunning: true,
		isDaemonConnected: false,
		hasLabelPlugin: true,
	};
	const router = Router();
	router.get("/", (_request, response) => {
		response.send(
			`<html><head><title>Deluge WebUI ${state.version}</title></head></html>`,
		);
	});
	router.post("/json", (request, response) => {
		response.json({
			...handleCall(state, login, request, response),
			id: request.body.id,
		});
	});
	return {
		kind: "deluge",
		credentials: { authType: "password", username: "", password: login.secret },
		state,
		router,
		advanceTime: (elapsedSeconds) => advanceDownloads(state, elapsedSeconds),
	};
}
