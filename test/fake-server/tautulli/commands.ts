// The commands without side effects. Each returns the `data` of its reply.
import { lightFormat } from "date-fns/lightFormat";
import { groupBy, mapValues, orderBy, sumBy, uniqBy } from "es-toolkit";
import type { Request } from "express";
import { type MediaItemType, mediaLibraries } from "../catalog/media-items";
import {
	listGroups,
	listLibraryItems,
	type MediaPlay,
	type MediaServerState,
	type MediaSession,
	sumSizeBytes,
} from "../catalog/media-server";
import {
	groupPlaysByDay,
	rankTitles,
	rankUsers,
	sumPlaySeconds,
} from "../catalog/play-statistics";
import { SECTION_TYPES, toThumbPath } from "../plex/metadata";

const DECISIONS = {
	directPlay: "direct play",
	directStream: "copy",
	transcode: "transcode",
};
const TYPES_BY_SERIES_NAME = {
	TV: ["episode"],
	Movies: ["movie"],
	Music: ["track"],
	"Live TV": ["live"],
	Total: ["episode", "movie", "track"],
};
const TYPES_BY_STAT_ID: Record<string, MediaItemType> = {
	top_movies: "movie",
	top_tv: "episode",
	top_music: "track",
};

export interface TautulliState extends MediaServerState {
	version: string;
	hasPlexPass: boolean;
	isPlexReachable: boolean;
}

type Command = (state: TautulliState, query: Request["query"]) => unknown;

function escapeText(text: string): string {
	return text.replaceAll("<", "&lt;").replaceAll(">", "&gt;");
}

function toPlayFields({
	item,
	userName,
	playerName,
	playMethod,
}: MediaPlay | MediaSession) {
	const grandparentTitle =
		item.type === "episode" ? item.group.title : item.artist;
	return {
		media_type: item.type,
		title: escapeText(item.title),
		grandparent_title: escapeText(grandparentTitle ?? ""),
		full_title: escapeText(
			[grandparentTitle, item.title].filter(Boolean).join(" - "),
		),
		parent_media_index: item.seasonNumber ?? "",
		media_index: item.episodeNumber ?? "",
		year: item.year,
		thumb: toThumbPath(item.group.id),
		friendly_name: userName,
		player: playerName,
		transcode_decision: DECISIONS[playMethod],
	};
}

/** Every value of a session is a string. */
function toSessionRow(session: MediaSession) {
	const row = {
		...toPlayFields(session),
		session_id: session.id ?? "",
		session_key: session.sessionKey,
		machine_id: session.playerId,
		state: session.isPaused ? "paused" : "playing",
		view_offset: session.positionSeconds * 1000,
		duration: session.item.durationSeconds * 1000 || "",
		bandwidth: session.bitsPerSecond / 1000,
	};
	return mapValues(row, String);
}

function toTable<Row>(
	rows: Row[],
	{ start = "0", length = "25" }: Request["query"],
	toData: (row: Row) => unknown,
) {
	return {
		recordsFiltered: rows.length,
		recordsTotal: rows.length,
		data: rows.slice(Number(start), Number(start) + Number(length)).map(toData),
	};
}

/** Music is ranked by track artist, so the artists of one compilation have the same id. */
function rankTopTitles(
	plays: MediaPlay[],
	dayCount: number,
	type?: MediaItemType,
) {
	if (type !== "track") {
		return rankTitles(plays, dayCount, type);
	}
	const playsByArtist = groupBy(plays, ({ item }) => item.artist ?? "");
	const artists = Object.entries(playsByArtist).flatMap(
		([name, artistPlays]) => {
			const albums = rankTitles(artistPlays, dayCount, type);
			const playCount = sumBy(albums, (album) => album.playCount);
			return albums[0] ? [{ id: albums[0].id, name, playCount }] : [];
		},
	);
	return orderBy(artists, ["playCount"], ["desc"]);
}

function listLibraryRows(state: TautulliState) {
	return [
		...mediaLibraries.map(({ id, name, itemType }) => {
			const items = listLibraryItems(state, id);
			return {
				section_id: String(id),
				section_name: name,
				section_type: SECTION_TYPES[itemType],
				count: String(
					uniqBy(items, (item) => item.artist ?? item.group.id).length,
				),
				...(itemType !== "movie" && {
					parent_count: String(
						uniqBy(items, (item) => `${item.group.id}:${item.seasonNumber}`)
							.length,
					),
					child_count: String(items.length),
				}),
			};
		}),
		{
			section_id: "999999",
			section_name: "Live TV",
			section_type: "live",
			count: "0",
		},
	];
}

export const readCommands: Record<string, Command> = {
	get_tautulli_info: ({ version }) => ({ tautulli_version: `v${version}` }),

	get_activity: ({ sessions, isPlexReachable }) =>
		isPlexReachable
			? {
					stream_count: String(sessions.length),
					total_bandwidth: sumBy(
						sessions,
						(session) => session.bitsPerSecond / 1000,
					),
					sessions: sessions.map(toSessionRow),
				}
			: {},

	get_history: ({ plays }, query) =>
		toTable(plays, query, (play) => ({
			...toPlayFields(play),
			row_id: play.id,
			date: play.playedAt / 1000,
			play_duration: play.playSeconds,
		})),

	get_plays_by_date(state, query) {
		const days = groupPlaysByDay(state.plays, Number(query.time_range));
		const series = Object.entries(TYPES_BY_SERIES_NAME).map(
			([name, types]) => ({
				name,
				data: days.map((day) => {
					const plays = day.plays.filter(({ item }) =>
						types.includes(item.type),
					);
					return query.y_axis === "duration"
						? sumPlaySeconds(plays)
						: plays.length;
				}),
			}),
		);
		return {
			categories: days.map(({ date }) => lightFormat(date, "yyyy-MM-dd")),
			series: state.plays.length > 0 ? series : [],
		};
	},

	get_home_stats({ plays }, { stat_id, time_range, stats_count }) {
		const rows =
			stat_id === "top_users"
				? rankUsers(plays, Number(time_range)).map(
						({ id, name, playCount }) => ({
							user_id: id,
							friendly_name: name,
							total_plays: playCount,
						}),
					)
				: rankTopTitles(
						plays,
						Number(time_range),
						TYPES_BY_STAT_ID[String(stat_id)],
					).map(({ id, name, playCount }) => ({
						rating_key: id,
						title: name,
						total_plays: playCount,
						thumb: toThumbPath(id),
					}));
		return { stat_id, rows: rows.slice(0, Number(stats_count)) };
	},

	get_libraries: (state) =>
		state.isPlexReachable ? listLibraryRows(state) : [],

	get_library_media_info(state, query) {
		const items = listLibraryItems(state, query.section_id);
		return {
			total_file_size: sumSizeBytes(items),
			...toTable(listGroups(items), query, ({ group, year, addedAt }) => ({
				rating_key: String(group.id),
				title: group.title,
				year: String(year),
				thumb: toThumbPath(group.id),
				added_at: String(Math.floor(addedAt / 1000)),
			})),
		};
	},
};
