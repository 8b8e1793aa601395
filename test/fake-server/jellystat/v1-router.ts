import { compare } from "compare-versions";
import { format } from "date-fns/format";
import { orderBy } from "es-toolkit";
import { type Request, type RequestHandler, Router } from "express";
import {
	type MediaItem,
	type MediaItemType,
	mediaLibraries,
} from "../catalog/media-items";
import {
	listGroups,
	listLibraryItems,
	type MediaPlay,
	type MediaServerState,
	sendGroupArtwork,
	sumSizeBytes,
} from "../catalog/media-server";
import {
	groupPlaysByDay,
	rankTitles,
	rankUsers,
	sumPlaySeconds,
} from "../catalog/play-statistics";
import {
	COLLECTION_TYPES,
	PLAY_METHODS,
	toGroupDto,
	toGuid,
	toItemDto,
	toSessionDto,
} from "../media-browser/dto";

const RANKING_COUNT = 5;
const ITEM_TYPES_BY_NAME: Record<string, MediaItemType> = {
	Movie: "movie",
	Series: "episode",
	Audio: "track",
};

export interface JellystatState extends MediaServerState {
	version: string;
	apiKeys: string[];
	isJellyfinReachable: boolean;
	/** Items that were deleted in Jellyfin, which v1 lists but does not count. */
	archivedItems: MediaItem[];
	/** Libraries that were deleted in Jellyfin, which v2 still lists. */
	archivedLibraryIds: number[];
}

function requireKey(state: JellystatState): RequestHandler {
	return (request, response, next) => {
		if (request.get("authorization")) {
			response.status(401).json({ message: "Invalid token" });
		} else if (state.apiKeys.length === 0) {
			response.status(404).json({ message: "No API keys configured" });
		} else if (state.apiKeys.includes(request.get("x-api-token") ?? "")) {
			next();
		} else {
			response.status(403).json({ message: "Invalid API key" });
		}
	};
}

function toPage<Row>(
	{ query }: Request,
	rows: Row[],
	toResult: (row: Row) => unknown,
) {
	const page = Number(query.page ?? 1);
	const size = Number(query.size ?? 50);
	return {
		pages: Math.ceil(rows.length / size),
		results: rows.slice((page - 1) * size, page * size).map(toResult),
	};
}

function toHistoryRow({ item, ...play }: MediaPlay) {
	return {
		Id: toGuid(play.id),
		NowPlayingItemId: toGuid(item.group.id),
		NowPlayingItemName: item.title,
		SeriesName: item.type === "episode" ? item.group.title : null,
		SeasonNumber: item.seasonNumber ?? null,
		EpisodeNumber: item.episodeNumber ?? null,
		// The database layer converts numeric text in any column.
		UserName: /^\d+$/.test(play.userName)
			? Number(play.userName)
			: play.userName,
		DeviceName: play.playerName,
		PlayMethod: PLAY_METHODS[play.playMethod],
		ActivityDateInserted: new Date(play.playedAt),
		PlaybackDuration: play.playSeconds,
	};
}

/** Returns one item for each movie, series or track. */
function listTitles(items: MediaItem[]): MediaItem[] {
	return items[0]?.type === "episode" ? listGroups(items) : items;
}

/** The range includes both ends, and durations are minutes. */
function getViewsOverTime(state: JellystatState, dayCount: number) {
	const stats = groupPlaysByDay(state.plays, dayCount + 1).map((day) => {
		const entries = mediaLibraries.map(({ id, name }) => {
			const plays = day.plays.filter(({ item }) => item.libraryId === id);
			return [
				name,
				{ count: plays.length, duration: sumPlaySeconds(plays) / 60 },
			];
		});
		return {
			Key: format(day.date, "MMM dd, yyyy"),
			...Object.fromEntries(entries),
		};
	});
	return { stats };
}

function createStatsRouter(state: JellystatState): Router {
	const router = Router();
	const viewsMethod = compare(state.version, "1.1.6", ">=") ? "get" : "post";
	router[viewsMethod]("/getViewsOverTime", (request, response) => {
		response.json(
			getViewsOverTime(state, Number(request.query.days ?? request.body.days)),
		);
	});
	router.post("/getMostViewedByType", (request, response) => {
		const { days, type } = request.body;
		const titles = rankTitles(
			state.plays,
			days,
			ITEM_TYPES_BY_NAME[type],
		).slice(0, RANKING_COUNT);
		response.json(
			titles.map(({ id, name, playCount }) => ({
				Id: toGuid(id),
				Name: name,
				Plays: String(playCount),
			})),
		);
	});
	router.post("/getMostActiveUsers", (request, response) => {
		const users = rankUsers(state.plays, request.body.days).slice(
			0,
			RANKING_COUNT,
		);
		response.json(
			users.map(({ id, name, playCount }) => ({
				UserId: toGuid(id),
				Name: name,
				Plays: playCount,
			})),
		);
	});
	router.get("/getLibraryOverview", (_request, response) => {
		const libraries = mediaLibraries.map(({ id, name, itemType }) => {
			const items = listLibraryItems(state, id);
			return {
				Id: toGuid(id),
				Name: name,
				CollectionType: COLLECTION_TYPES[itemType],
				Library_Count: listTitles(items).length,
				Episode_Count: itemType === "episode" ? items.length : 0,
			};
		});
		response.json(libraries);
	});
	router.get("/getLibraryMetadata", (_request, response) => {
		response.json(
			mediaLibraries.map(({ id }) => ({
				Id: toGuid(id),
				Size: String(sumSizeBytes(listLibraryItems(state, id))),
			})),
		);
	});
	router.post("/getLibraryItemsWithStats", (request, response) => {
		const items = [...state.items, ...state.archivedItems].filter(
			({ libraryId }) => libraryId === Number(request.body.libraryid),
		);
		const titles = listTitles(orderBy(items, ["addedAt"], ["desc"]));
		response.json(
			toPage(request, titles, (item) => ({
				...(item.type === "episode" ? toGroupDto(item) : toItemDto(item)),
				archived: state.archivedItems.includes(item),
			})),
		);
	});
	return router;
}

export function createV1Router(state: JellystatState): Router {
	const router = Router();
	router.get("/proxy/getSessions", (_request, response) => {
		response.json(
			state.isJellyfinReachable ? state.sessions.map(toSessionDto) : [],
		);
	});
	router.get("/proxy/getAdminUsers", (_request, response) => {
		response.json(state.isJellyfinReachable ? [{ Name: "admin" }] : []);
	});
	router.get("/proxy/Items/Images/Primary", (request, response) => {
		sendGroupArtwork(response, state, request.query.id);
	});
	router.use(["/api", "/stats"], requireKey(state));
	router.get("/api/getconfig", (_request, response) => {
		response.json({ JF_HOST: "http://jellyfin:8096", IS_JELLYFIN: true });
	});
	router.get("/api/getHistory", (request, response) => {
		response.json(toPage(request, state.plays, toHistoryRow));
	});
	router.use("/stats", createStatsRouter(state));
	router.get("/{*path}", (_request, response) => {
		response.send(
			"<!doctype html><html><head><title>JellyStat</title></head></html>",
		);
	});
	return router;
}
