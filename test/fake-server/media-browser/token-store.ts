import { randomBytes } from "node:crypto";
import type { Request, RequestHandler, Response } from "express";
import type { FakeLogin } from "../fake-service";

/** Reads `name="value"` from an authorization header. */
export function readHeaderField(
	header: string | undefined,
	name: string,
): string | undefined {
	const value = new RegExp(`\\b${name}="([^"]*)"`).exec(header ?? "")?.[1];
	return value && decodeURIComponent(value);
}

/** Accepts `login.secret` as the API key and as the password. A sign-in names its client in `clientHeaderName`. */
export function createTokenStore(login: FakeLogin, clientHeaderName: string) {
	const tokensByDeviceId = new Map<string, string>();

	/** Revokes the earlier token of the same device. */
	const issueToken = (request: Request, response: Response) => {
		const deviceId = readHeaderField(request.get(clientHeaderName), "DeviceId");
		if (!deviceId) {
			response.status(400).type("text").send("Error processing request.");
			return;
		}
		const token = randomBytes(16).toString("hex");
		tokensByDeviceId.set(deviceId, token);
		response.json({ AccessToken: token, User: { Name: login.username } });
	};

	const handlePasswordLogin: RequestHandler = (request, response) => {
		if (
			request.body.Username === login.username &&
			request.body.Pw === login.secret
		) {
			issueToken(request, response);
		} else {
			response.status(401).end();
		}
	};

	const requireToken =
		(readToken: (request: Request) => unknown): RequestHandler =>
		(request, response, next) => {
			const validTokens: unknown[] = [
				login.secret,
				...tokensByDeviceId.values(),
			];
			if (validTokens.includes(readToken(request))) {
				next();
			} else {
				response.status(401).end();
			}
		};

	return { tokensByDeviceId, issueToken, handlePasswordLogin, requireToken };
}
