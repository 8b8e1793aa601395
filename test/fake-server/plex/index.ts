import { STATUS_CODES } from "node:http";
import { type RequestHandler, type Response, Router } from "express";
import {
	advanceMediaServer,
	createMediaServerState,
	type MediaServerState,
	removeSession,
} from "../catalog/media-server";
import type { FakeLogin, FakeService } from "../fake-service";
import { hashSeed } from "../random";
import { createLibraryRouter } from "./library-router";
import { toContainer, toSessionMetadata } from "./metadata";
import { listBandwidthRows, listResourceRows } from "./statistics";

const IDENTITY = {
	machineIdentifier: hashSeed("plex"),
	version: "1.43.2.10687-563d026ea",
};

export interface PlexState extends MediaServerState {
	hasPlexPass: boolean;
}

function sendErrorPage(response: Response, status: number): void {
	const text = STATUS_CODES[status];
	response
		.status(status)
		.send(
			`<html><head><title>${text}</title></head><body><h1>${status} ${text}</h1></body></html>`,
		);
}

const sendXmlByDefault: RequestHandler = (request, response, next) => {
	if (/json|image/.test(request.get("accept") ?? "")) {
		next();
	} else {
		response.type("text/xml").send('<MediaContainer size="0"/>');
	}
};

export function createPlexFake(login: FakeLogin): FakeService<PlexState> {
	const state = { ...createMediaServerState("plex"), hasPlexPass: true };
	const requirePlexPass =
		(status: number): RequestHandler =>
		(_request, response, next) =>
			state.hasPlexPass ? next() : sendErrorPage(response, status);

	const router = Router();
	router.use(sendXmlByDefault);
	router.get("/identity", (_request, response) => {
		response.json({ MediaContainer: { size: 0, claimed: true, ...IDENTITY } });
	});
	router.use((request, response, next) =>
		request.get("x-plex-token") === login.secret
			? next()
			: sendErrorPage(response, 401),
	);
	router.get("/", (_request, response) => {
		response.json({
			MediaContainer: {
				...IDENTITY,
				friendlyName: "Tower",
				myPlexSubscription: state.hasPlexPass,
			},
		});
	});
	router.get("/status/sessions", (_request, response) => {
		response.json(
			toContainer("Metadata", state.sessions.map(toSessionMetadata)),
		);
	});
	router.all(
		"/status/sessions/terminate",
		requirePlexPass(401),
		(request, response) => {
			if (removeSession(state, request.query.sessionId)) {
				response.end();
			} else {
				sendErrorPage(response, 404);
			}
		},
	);
	router.use("/statistics", requirePlexPass(404));
	router.get("/statistics/resources", (_request, response) => {
		response.json(toContainer("StatisticsResources", listResourceRows(state)));
	});
	router.get("/statistics/bandwidth", (_request, response) => {
		response.json(toContainer("StatisticsBandwidth", listBandwidthRows(state)));
	});
	router.use(createLibraryRouter(state));

	return {
		kind: "plex",
		credentials: { authType: "token", token: login.secret },
		state,
		router,
		advanceTime: (elapsedSeconds) => advanceMediaServer(state, elapsedSeconds),
	};
}
