import type { RequestHandler } from "express";
import type { SeerrState } from "./state";

const RESERVED_CHARACTER_PATTERN = /[:/?#[\]@!$'()*+,;]/;

/** Imitates the OpenAPI request validator, which rejects unknown and loosely encoded parameters. */
export function validateQuery(parameterNames: string[]): RequestHandler {
	return (request, response, next) => {
		const unknownName = Object.keys(request.query).find(
			(name) => !parameterNames.includes(name),
		);
		const queryString = request.originalUrl.replace(/^[^?]*\??/, "");
		if (unknownName) {
			response
				.status(400)
				.json({ message: `Unknown query parameter '${unknownName}'` });
		} else if (RESERVED_CHARACTER_PATTERN.test(queryString)) {
			response.status(400).json({
				message:
					"Parameter must be url encoded. Its value may not contain reserved characters.",
			});
		} else {
			next();
		}
	};
}

export function requireApiKey(
	apiKey: string,
	state: SeerrState,
): RequestHandler {
	return (request, response, next) => {
		const sentKey = request.get("x-api-key");
		if (state.isCsrfProtected && request.method !== "GET") {
			response.status(403).json({ message: "invalid csrf token" });
		} else if (sentKey === undefined) {
			response.status(401).json({ message: "cookie 'connect.sid' required" });
		} else if (sentKey !== apiKey) {
			response.status(403).json({
				status: 403,
				error: "You do not have permission to access this endpoint",
			});
		} else {
			next();
		}
	};
}
