import { type Request, Router } from "express";
import {
	findSessionId,
	hasBasicLogin,
	openCookieSession,
} from "../download-client/access";
import type { FakeLogin } from "../fake-service";
import { hasVersion, type QbittorrentState } from "./state";

const MAX_FAILED_LOGIN_COUNT = 5;
const BAN_MESSAGE =
	"Your IP address has been banned after too many failed authentication attempts.";

/** Serves login and logout, and guards all later routes. Since 5.2, `login.secret` is also the API key. */
export function createAuthRouter(
	state: QbittorrentState,
	login: FakeLogin,
): Router {
	const getCookieName = (request: Request) =>
		hasVersion(state, "5.2") ? `QBT_SID_${request.socket.localPort}` : "SID";
	const getSessionId = (request: Request) =>
		findSessionId(request, getCookieName(request), state.sessionIds);
	const hasApiKey = (request: Request) =>
		hasVersion(state, "5.2") &&
		request.get("authorization") === `Bearer ${login.secret}`;

	function hasValidLogin(request: Request): boolean {
		if (hasVersion(state, "5.3") && request.get("authorization")) {
			return hasBasicLogin(request, login);
		}
		return (
			request.body?.username === login.username &&
			request.body?.password === login.secret
		);
	}

	const router = Router();
	router.use((request, response, next) => {
		if (
			state.isHostForeign ||
			request.get("origin") ||
			request.get("referer")
		) {
			response.sendStatus(401);
		} else {
			next();
		}
	});
	router.post("/auth/login", (request, response) => {
		// A valid cookie makes any password succeed.
		const hasSession = getSessionId(request) !== undefined;
		if (!hasSession && state.failedLoginCount >= MAX_FAILED_LOGIN_COUNT) {
			response.status(403).send(BAN_MESSAGE);
			return;
		}
		const isAccepted = hasSession || hasValidLogin(request);
		state.failedLoginCount = isAccepted ? 0 : state.failedLoginCount + 1;
		if (isAccepted && !hasSession) {
			openCookieSession(response, getCookieName(request), state.sessionIds);
		}
		if (hasVersion(state, "5.2")) {
			response.sendStatus(isAccepted ? 204 : 401);
		} else {
			response.send(isAccepted ? "Ok." : "Fails.");
		}
	});
	router.use((request, response, next) => {
		if (getSessionId(request) || hasApiKey(request)) {
			next();
		} else {
			response.sendStatus(403);
		}
	});
	router.post("/auth/logout", (request, response) => {
		state.sessionIds.delete(getSessionId(request) ?? "");
		response.end();
	});
	return router;
}
