import { randomInt, randomUUID } from "node:crypto";
import { type Request, type RequestHandler, Router } from "express";
import {
	advanceMediaServer,
	createMediaServerState,
	type MediaServerState,
	sendGroupArtwork,
} from "./catalog/media-server";
import type { FakeLogin, FakeService } from "./fake-service";
import {
	createContentRouter,
	listVirtualFolders,
} from "./media-browser/content-router";
import { createTokenStore, readHeaderField } from "./media-browser/token-store";
import { hashSeed } from "./random";

const SYSTEM_INFO = {
	Id: hashSeed("jellyfin", 32),
	ServerName: "Tower",
	ProductName: "Jellyfin Server",
	Version: "12.4.0",
};
/** How long the simulated user takes to enter a Quick Connect code. */
const APPROVAL_DELAY_SECONDS = 8;

export interface JellyfinState extends MediaServerState {
	tokensByDeviceId: Map<string, string>;
	isQuickConnectEnabled: boolean;
	/** Removing a request imitates its expiry. */
	quickConnectRequests: {
		code: string;
		secret: string;
		secondsUntilApproval: number;
	}[];
}

/** Jellyfin 12 accepts none of the Emby headers, and not `api_key`. */
function readToken(request: Request): unknown {
	const header = request.get("authorization");
	return header?.startsWith("MediaBrowser ")
		? readHeaderField(header, "Token")
		: request.query.ApiKey;
}

function createQuickConnectRouter(
	state: JellyfinState,
	issueToken: RequestHandler,
): Router {
	const findResult = (secret: unknown) => {
		const match = state.quickConnectRequests.find(
			(candidate) => candidate.secret === secret,
		);
		return (
			match && {
				Code: match.code,
				Secret: match.secret,
				Authenticated: match.secondsUntilApproval <= 0,
			}
		);
	};
	const router = Router();
	router.post("/QuickConnect/Initiate", (_request, response) => {
		if (!state.isQuickConnectEnabled) {
			response.status(401).type("text").send("Quick connect is disabled");
			return;
		}
		const secret = randomUUID();
		state.quickConnectRequests.push({
			code: String(randomInt(100_000, 1_000_000)),
			secret,
			secondsUntilApproval: APPROVAL_DELAY_SECONDS,
		});
		response.json(findResult(secret));
	});
	router.get("/QuickConnect/Connect", (request, response) => {
		const result = findResult(request.query.secret);
		if (result) {
			response.json(result);
		} else {
			response.status(404).type("text").send("Unknown secret");
		}
	});
	router.post(
		"/Users/AuthenticateWithQuickConnect",
		(request, response, next) => {
			if (findResult(request.body.Secret)?.Authenticated) {
				issueToken(request, response, next);
			} else {
				response.status(404).end();
			}
		},
	);
	return router;
}

export function createJellyfinFake(
	login: FakeLogin,
): FakeService<JellyfinState> {
	const { tokensByDeviceId, issueToken, handlePasswordLogin, requireToken } =
		createTokenStore(login, "authorization");
	const state: JellyfinState = {
		...createMediaServerState("jellyfin"),
		tokensByDeviceId,
		isQuickConnectEnabled: true,
		quickConnectRequests: [],
	};

	const router = Router();
	router.get("/System/Info/Public", (_request, response) => {
		response.json(SYSTEM_INFO);
	});
	router.get("/Items/:itemId/Images/Primary", (request, response) => {
		sendGroupArtwork(response, state, request.params.itemId);
	});
	router.post("/Users/AuthenticateByName", handlePasswordLogin);
	router.use(createQuickConnectRouter(state, issueToken));
	router.use(requireToken(readToken));
	router.get("/System/Info", (_request, response) => {
		response.json(SYSTEM_INFO);
	});
	router.get("/Library/VirtualFolders", (_request, response) => {
		response.json(listVirtualFolders(state));
	});
	router.post(
		"/Sessions/:sessionId/Playing/Stop",
		(request, response, next) => {
			if (state.sessions.some(({ id }) => id === request.params.sessionId)) {
				next();
			} else {
				response.status(404).type("text").send("Error processing request.");
			}
		},
	);
	router.use(createContentRouter(state, 204));

	return {
		kind: "jellyfin",
		credentials: { authType: "apiKey", apiKey: login.secret },
		state,
		router,
		advanceTime(elapsedSeconds) {
			advanceMediaServer(state, elapsedSeconds);
			for (const request of state.quickConnectRequests) {
				request.secondsUntilApproval -= elapsedSeconds;
			}
		},
	};
}
