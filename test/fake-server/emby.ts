import { Router } from "express";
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
import { createTokenStore } from "./media-browser/token-store";
import { hashSeed } from "./random";

const SYSTEM_INFO = {
	Id: hashSeed("emby", 32),
	ServerName: "Tower",
	Version: "4.10.2.0",
};

export interface EmbyState extends MediaServerState {
	tokensByDeviceId: Map<string, string>;
}

export function createEmbyFake(login: FakeLogin): FakeService<EmbyState> {
	const { tokensByDeviceId, handlePasswordLogin, requireToken } =
		createTokenStore(login, "x-emby-authorization");
	const state = { ...createMediaServerState("emby"), tokensByDeviceId };

	const api = Router();
	api.get("/System/Info/Public", (_request, response) => {
		response.json(SYSTEM_INFO);
	});
	api.post("/Users/AuthenticateByName", handlePasswordLogin);
	api.use(
		requireToken(
			(request) => request.get("x-emby-token") ?? request.query.api_key,
		),
	);
	api.get("/System/Info", (_request, response) => {
		response.json(SYSTEM_INFO);
	});
	api.get("/Library/VirtualFolders/Query", (_request, response) => {
		const libraries = listVirtualFolders(state);
		response.json({ Items: libraries, TotalRecordCount: libraries.length });
	});
	api.get("/Items/:itemId/Images/Primary", (request, response) => {
		sendGroupArtwork(response, state, request.params.itemId);
	});
	api.use(createContentRouter(state, 200));

	return {
		kind: "emby",
		credentials: { authType: "apiKey", apiKey: login.secret },
		state,
		router: Router().use("/emby", api),
		advanceTime: (elapsedSeconds) => advanceMediaServer(state, elapsedSeconds),
	};
}
