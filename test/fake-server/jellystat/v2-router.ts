import { endOfDay } from "date-fns/endOfDay";
import { lightFormat } from "date-fns/lightFormat";
import { subDays } from "date-fns/subDays";
import { groupBy, rangeRight } from "es-toolkit";
import { type Request, Router } from "express";
import { mediaLibraries } from "../catalog/media-items";
import {
	listGroups,
	listLibraryItems,
	type MediaPlay,
	sendGroupArtwork,
	sumSizeBytes,
} from "../catalog/media-server";
import {
	rankTitles,
	rankUsers,
	sumPlaySeconds,
} from "../catalog/play-statistics";
import {
	GROUP_TYPES,
	ITEM_TYPES,
	PLAY_METHODS,
	toGuid,
} from "../media-browser/dto";
import { hashSeed } from "../random";
import type { JellystatState } from "./v1-router";

export const SERVER_ID = hashSeed("jellyfin", 32);
const RECORDED_DAY_COUNT = 120;
const LIBRARY_TYPES = { movie: "Movies", episode: "Series", track: "Music" };

/** An administrator's key has no server of its own, so a query without `ServerId` matches nothing. */
function filterByServer<Row>({ query }: Request, rows: Row[]): Row[] {
	return query.ServerId === SERVER_ID ? rows : [];
}

function toPage(request: Request, allRows: unknown[]) {
	const rows = filterByServer(request, allRows);
	const page = Number(request.query.page ?? 1);
	const pageSize = Number(request.query.pageSize ?? 20);
	return {
		count: rows.length,
		data: rows.slice((page - 1) * pageSize, page * pageSize),
	};
}

function toActivity({ item, ...play }: MediaPlay) {
	const isEpisode = item.type === "episode";
	return {
		id: toGuid(play.id),
		name: item.title,
		itemId: toGuid(item.id),
		seriesId: isEpisode ? toGuid(item.group.id) : null,
		seriesName: isEpisode ? item.group.title : null,
		userName: play.userName,
		device: play.playerName,
		playMethod: PLAY_METHODS[play.playMethod],
		dateCreated: new Date(play.playedAt),
		duration: play.playSeconds,
	};
}

function listLibraries(state: JellystatState) {
	return mediaLibraries.map(({ id, name, itemType }) => {
		const items = listLibraryItems(state, id);
		const countsByType = {
			[GROUP_TYPES[itemType]]: listGroups(items).length,
			[ITEM_TYPES[itemType]]: items.length,
		};
		return {
			id: toGuid(id),
			name,
			type: LIBRARY_TYPES[itemType],
			archived: state.archivedLibraryIds.includes(id),
			size: sumSizeBytes(items),
			typeCounts: Object.entries(countsByType).map(([type, count]) => ({
				type,
				count,
			})),
		};
	});
}

function listStatTrends(state: JellystatState, filter: string) {
	const startAt = Date.parse(filter.replace("DateCreated>=", ""));
	const playsByDate = groupBy(
		state.plays.filter(({ playedAt }) => playedAt >= startAt),
		({ playedAt }) => lightFormat(playedAt, "yyyy-MM-dd"),
	);
	return Object.entries(playsByDate).map(([key, dayPlays]) => ({
		key,
		stats: mediaLibraries.map(({ id, name }) => {
			const plays = dayPlays.filter(({ item }) => item.libraryId === id);
			return {
				legend: name,
				count: plays.length,
				playDuration: sumPlaySeconds(plays),
			};
		}),
	}));
}

function listSizeTrends(state: JellystatState) {
	return rangeRight(RECORDED_DAY_COUNT).map((dayOffset) => {
		const dayEndAt = endOfDay(subDays(new Date(), dayOffset)).getTime();
		return {
			key: lightFormat(dayEndAt, "yyyy-MM-dd"),
			stats: mediaLibraries.map(({ id, name }) => {
				const items = listLibraryItems(state, id).filter(
					({ addedAt }) => addedAt <= dayEndAt,
				);
				return { legend: name, count: items.length, size: sumSizeBytes(items) };
			}),
		};
	});
}

export function createV2Router(state: JellystatState): Router {
	const router = Router();
	router.get("/System/Info", (_request, response) => {
		response.json({ state: "Configured", version: state.version });
	});
	router.get("/Auth/Config", (_request, response) => {
		response.json([{ id: SERVER_ID, name: "Tower" }]);
	});
	router.get("/Proxy/Images/Items/Primary", (request, response) => {
		sendGroupArtwork(response, state, request.query.Id);
	});
	router.use((request, response, next) => {
		if (state.apiKeys.includes(request.get("x-api-token") ?? "")) {
			next();
		} else {
			response.status(401).end();
		}
	});
	router.get("/WebSocket", (_request, response) => {
		response.status(400).type("text").send("WebSocket request expected");
	});
	router.get("/Api/Version", (_request, response) => {
		response.json({ apiVersion: state.version });
	});
	router.get("/Api/Libraries", (request, response) => {
		response.json(toPage(request, listLibraries(state)));
	});
	router.get("/History/Activity", (request, response) => {
		response.json(toPage(request, state.plays.map(toActivity)));
	});
	router.get("/Stats/StatTrends", (request, response) => {
		response.json(
			filterByServer(
				request,
				listStatTrends(state, String(request.query.filter)),
			),
		);
	});
	router.get("/Stats/LibrarySizeTrends", (request, response) => {
		response.json(filterByServer(request, listSizeTrends(state)));
	});
	router.get("/Stats/ItemStats", (request, response) => {
		const titles = rankTitles(state.plays, Number(request.query.days)).map(
			(title) => ({ ...title, id: toGuid(title.id) }),
		);
		response.json(toPage(request, titles));
	});
	router.get("/Stats/UserStats", (request, response) => {
		const users = rankUsers(state.plays, Number(request.query.days)).map(
			({ id, name, playCount }) => ({
				id: toGuid(id),
				username: name,
				playCount,
			}),
		);
		response.json(toPage(request, users));
	});
	return router;
}
