import { type Request, Router } from "express";
import { type MediaItem, mediaLibraries } from "../catalog/media-items";
import {
	listGroups,
	listLibraryItems,
	type MediaServerState,
	sendGroupArtwork,
	startScan,
} from "../catalog/media-server";
import { hashSeed } from "../random";
import {
	parseThumbPath,
	SECTION_TYPES,
	toContainer,
	toMetadata,
	toRecentMetadata,
} from "./metadata";

/** The metadata types of shows and albums. */
const GROUP_TYPES = ["2", "9"];

function toPage(
	{ query }: Request,
	items: MediaItem[],
	toRow: (item: MediaItem) => unknown,
) {
	const startIndex = Number(query["X-Plex-Container-Start"] ?? 0);
	const size = Number(query["X-Plex-Container-Size"] ?? items.length);
	return toContainer(
		"Metadata",
		items.slice(startIndex, startIndex + size).map(toRow),
		items.length,
	);
}

export function createLibraryRouter(state: MediaServerState): Router {
	const router = Router();
	router.get(
		["/library/sections", "/library/sections/all"],
		(_request, response) => {
			const sections = mediaLibraries.map(({ id, name, itemType }) => ({
				key: String(id),
				uuid: hashSeed(name, 32),
				title: name,
				type: SECTION_TYPES[itemType],
				language: "en-US",
				refreshing: state.scans.has(id),
			}));
			response.json(toContainer("Directory", sections));
		},
	);
	router.get("/library/sections/:sectionId/all", (request, response) => {
		const items = listLibraryItems(state, request.params.sectionId);
		const isGrouped = GROUP_TYPES.includes(String(request.query.type));
		response.json(
			toPage(request, isGrouped ? listGroups(items) : items, toMetadata),
		);
	});
	router.all("/library/sections/:sectionId/refresh", (request, response) => {
		startScan(state, Number(request.params.sectionId));
		response.end();
	});
	router.get("/library/recentlyAdded", (request, response) => {
		response.json(toPage(request, listGroups(state.items), toRecentMetadata));
	});
	router.get("/photo/\\:/transcode", (request, response) => {
		sendGroupArtwork(response, state, parseThumbPath(request.query.url));
	});
	return router;
}
