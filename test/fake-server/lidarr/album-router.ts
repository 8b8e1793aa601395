import { Router } from "express";
import { sendArtwork } from "../artwork";
import {
	isInCalendarRange,
	sendError,
	toFileResource,
	toPage,
} from "../servarr/library/resources";
import {
	isReleased,
	type LibraryState,
	listLocations,
	matchesId,
	setGroupMonitored,
} from "../servarr/library/state";
import {
	type AlbumLocation,
	toAlbumResource,
	toTrackResource,
} from "./artists";

export function createAlbumRouter(state: LibraryState): Router {
	const listAlbums = (): AlbumLocation[] =>
		state.items.flatMap((item) =>
			item.groups.map((group) => ({ item, group })),
		);
	const listMonitoredAlbums = () =>
		listAlbums().filter(({ item, group }) => item.monitored && group.monitored);
	const findAlbum = (albumId: string) =>
		listAlbums().find(({ group }) => group.id === Number(albumId));
	const listTracks = (albumId: unknown) =>
		listLocations(state.items).filter(
			({ group }) => group.id === Number(albumId),
		);

	const router = Router();
	router.get("/metadataprofile", (_request, response) => {
		response.json([
			{ id: 1, name: "Standard" },
			{ id: 2, name: "Albums and EPs" },
		]);
	});
	router.get("/album", ({ query }, response) => {
		response.json(
			listAlbums()
				.filter(({ item }) => matchesId(query.artistId, item.id))
				.map(toAlbumResource),
		);
	});
	router.put("/album/monitor", ({ body }, response) => {
		const albums = listAlbums().filter(({ group }) =>
			body.albumIds.includes(group.id),
		);
		for (const { group } of albums) {
			setGroupMonitored(group, body.monitored);
		}
		response.status(202).json(albums.map(toAlbumResource));
	});
	router.get("/album/:id", ({ params }, response) => {
		const album = findAlbum(params.id);
		if (album) {
			response.json(toAlbumResource(album));
		} else {
			sendError(response, 404, "NotFound");
		}
	});
	router.get("/mediacover/album/:id/:fileName", ({ params }, response) => {
		sendArtwork(response, findAlbum(params.id)?.group.title ?? "", "square");
	});
	router.get("/track", ({ query }, response) => {
		response.json(listTracks(query.albumId).map(toTrackResource));
	});
	router.get("/trackfile", ({ query }, response) => {
		response.json(
			listTracks(query.albumId).flatMap(({ entry }) =>
				entry.file ? [toFileResource(entry.id, entry.file)] : [],
			),
		);
	});
	router.get("/calendar", ({ query }, response) => {
		const albums = listMonitoredAlbums().filter(({ group }) =>
			group.entries.some(({ releaseAt }) =>
				isInCalendarRange(releaseAt, query),
			),
		);
		response.json(albums.map(toAlbumResource));
	});
	router.get("/wanted/missing", ({ query }, response) => {
		const albums = listMonitoredAlbums().filter(({ group }) =>
			group.entries.some((entry) => isReleased(entry) && !entry.file),
		);
		response.json(toPage(albums.map(toAlbumResource), query));
	});
	return router;
}
