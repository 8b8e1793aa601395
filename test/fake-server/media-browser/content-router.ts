import { mapKeys } from "es-toolkit";
import { type Request, Router } from "express";
import { mediaLibraries } from "../catalog/media-items";
import {
	listGroups,
	listLibraryItems,
	type MediaServerState,
	removeSession,
	startScan,
} from "../catalog/media-server";
import {
	COLLECTION_TYPES,
	GROUP_TYPES,
	ITEM_TYPES,
	toGroupDto,
	toGuid,
	toItemDto,
	toSessionDto,
} from "./dto";

const IDLE_SESSION = {
	Id: toGuid(1),
	UserName: "admin",
	Client: "Web",
	DeviceName: "Firefox",
	PlayState: { IsPaused: false },
};

/** Jellyfin runs one refresh at a time and queues the others. */
function getRefreshStatus({ scans }: MediaServerState, libraryId: number) {
	if (!scans.has(libraryId)) {
		return "Idle";
	}
	const [activeLibraryId] = scans.keys();
	return libraryId === activeLibraryId ? "Active" : "Queued";
}

export function listVirtualFolders(state: MediaServerState) {
	return [
		...mediaLibraries.map(({ id, name, itemType }) => ({
			ItemId: toGuid(id),
			Name: name,
			CollectionType: COLLECTION_TYPES[itemType],
			RefreshStatus: getRefreshStatus(state, id),
		})),
		{ ItemId: toGuid(99), Name: "Collections", CollectionType: "boxsets" },
	];
}

function queryItems(state: MediaServerState, request: Request) {
	// Both servers ignore the case of a parameter's name.
	const query = mapKeys(request.query, (_value, name) =>
		String(name).toLowerCase(),
	);
	const types = String(query.includeitemtypes).split(",");
	const items = query.parentid
		? listLibraryItems(state, query.parentid)
		: state.items;
	const groups = new Set(
		listGroups(
			items.filter(
				({ type }) => type !== "movie" && types.includes(GROUP_TYPES[type]),
			),
		),
	);
	const matches = items.filter(
		(item) => types.includes(ITEM_TYPES[item.type]) || groups.has(item),
	);
	const startIndex = Number(query.startindex ?? 0);
	return {
		Items: matches
			.slice(startIndex, startIndex + Number(query.limit ?? matches.length))
			.map((item) => (groups.has(item) ? toGroupDto(item) : toItemDto(item))),
		TotalRecordCount: matches.length,
	};
}

/** Serves the authenticated routes that Jellyfin and Emby share. A command answers `commandStatus`. */
export function createContentRouter(
	state: MediaServerState,
	commandStatus: number,
): Router {
	const router = Router();
	router.get("/Sessions", (_request, response) => {
		response.json([IDLE_SESSION, ...state.sessions.map(toSessionDto)]);
	});
	router.post("/Sessions/:sessionId/Playing/Stop", (request, response) => {
		removeSession(state, request.params.sessionId);
		response.status(commandStatus).end();
	});
	router.get("/Items", (request, response) => {
		response.json(queryItems(state, request));
	});
	router.post("/Items/:itemId/Refresh", (request, response) => {
		startScan(state, Number(request.params.itemId));
		response.status(commandStatus).end();
	});
	return router;
}
