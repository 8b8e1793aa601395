import { randomBytes } from "node:crypto";
import type { Request, RequestHandler, Response } from "express";
import type { FakeLogin } from "../fake-service";

export function hasBasicLogin(
	request: Request,
	{ username, secret }: FakeLogin,
): boolean {
	return (
		request.get("authorization") ===
		`Basic ${Buffer.from(`${username}:${secret}`).toString("base64")}`
	);
}

export function requireBasicLogin(
	login: FakeLogin,
	realm: string,
): RequestHandler {
	return (request, response, next) => {
		if (hasBasicLogin(request, login)) {
			next();
		} else {
			response
				.status(401)
				.set("WWW-Authenticate", `Basic realm="${realm}"`)
				.end();
		}
	};
}

/** Returns the id in the cookie `cookieName`, when it is one of `sessionIds`. */
export function findSessionId(
	request: Request,
	cookieName: string,
	sessionIds: Set<string>,
): string | undefined {
	const sessionId = new RegExp(`(?:^|; )${cookieName}=(\\w+)`).exec(
		request.get("cookie") ?? "",
	)?.[1];
	return sessionId && sessionIds.has(sessionId) ? sessionId : undefined;
}

export function openCookieSession(
	response: Response,
	cookieName: string,
	sessionIds: Set<string>,
): void {
	const sessionId = randomBytes(16).toString("hex");
	sessionIds.add(sessionId);
	response.cookie(cookieName, sessionId, { httpOnly: true });
}
