// What a media server holds. A statistics service reports the same state as its server.
import { groupBy, orderBy, range, sumBy, uniqBy } from "es-toolkit";
import type { Response } from "express";
import { sendArtwork } from "../artwork";
import { getCyclicItem, hashSeed, pickInteger, pickItem } from "../random";
import { createMediaItems, type MediaItem } from "./media-items";
import { viewerNames } from "./titles";

const DAY_MS = 86_400_000;
const HISTORY_DAY_COUNT = 100;
const PLAYER_NAMES = ["Living Room TV", "iPad", "Bedroom Shield", "Pixel 9"];
const SESSION_PROFILES = [
	{
		type: "movie",
		playMethod: "transcode",
		bitsPerSecond: 8_200_000,
		isPaused: false,
	},
	{
		type: "episode",
		playMethod: "directPlay",
		bitsPerSecond: 5_600_000,
		isPaused: false,
	},
	{
		type: "movie",
		playMethod: "directStream",
		bitsPerSecond: 14_000_000,
		isPaused: true,
	},
] as const;

interface Playback {
	item: MediaItem;
	userName: string;
	playerName: string;
	playMethod: (typeof SESSION_PROFILES)[number]["playMethod"];
}

export interface MediaSession extends Playback {
	/** Undefined imitates a Plex player that has only a session key. */
	id?: string;
	sessionKey: number;
	playerId: string;
	isPaused: boolean;
	positionSeconds: number;
	bitsPerSecond: number;
}

export interface MediaPlay extends Playback {
	id: number;
	playedAt: number;
	playSeconds: number;
}

export interface MediaServerState {
	/** Newest first, like `plays`. */
	items: MediaItem[];
	plays: MediaPlay[];
	sessions: MediaSession[];
	/** The seconds that each running scan has left, by library id. */
	scans: Map<number, number>;
}

function createSessions(
	serverName: string,
	items: MediaItem[],
): MediaSession[] {
	const offset = pickInteger(serverName, 0, 1000);
	return SESSION_PROFILES.map(({ type, ...profile }, index) => {
		const seed = `${serverName}:session:${index}`;
		const item = getCyclicItem(
			items.filter((candidate) => candidate.type === type),
			offset + index,
		);
		return {
			...profile,
			id: hashSeed(seed, 32),
			sessionKey: 41 + index,
			playerId: hashSeed(`${seed}:player`, 24),
			item,
			userName: getCyclicItem(viewerNames, offset + index),
			playerName: getCyclicItem(PLAYER_NAMES, offset + index),
			positionSeconds: Math.round(
				(item.durationSeconds * pickInteger(seed, 15, 80)) / 100,
			),
		};
	});
}

function createPlays(serverName: string, items: MediaItem[]): MediaPlay[] {
	const itemsByType = groupBy(items, (item) => item.type);
	const plays = range(HISTORY_DAY_COUNT).flatMap((dayIndex) =>
		range(pickInteger(`${serverName}:${dayIndex}`, 1, 9)).map((index) => {
			const seed = `${serverName}:play:${dayIndex}:${index}`;
			const type = pickItem(`${seed}:type`, [
				"episode",
				"episode",
				"episode",
				"movie",
				"movie",
				"track",
			] as const);
			const item = pickItem(seed, itemsByType[type]);
			return {
				id: 10_000 - dayIndex * 10 - index,
				item,
				userName: pickItem(`${seed}:user`, viewerNames.slice(0, index + 2)),
				playerName: pickItem(`${seed}:player`, PLAYER_NAMES),
				playMethod: pickItem(`${seed}:method`, SESSION_PROFILES).playMethod,
				playedAt:
					Math.floor(Date.now() / 1000) * 1000 -
					dayIndex * DAY_MS -
					pickInteger(seed, 10, 300) * 60_000,
				playSeconds:
					Math.round(
						(item.durationSeconds * pickInteger(seed, 40, 100)) / 6000,
					) * 60,
			};
		}),
	);
	return orderBy(plays, ["playedAt"], ["desc"]);
}

/** The result depends only on `serverName` and the time, so separate fakes agree on it. */
export function createMediaServerState(
	serverName: "plex" | "jellyfin" | "emby",
): MediaServerState {
	const items = createMediaItems();
	return {
		items,
		plays: createPlays(serverName, items),
		sessions: createSessions(serverName, items),
		scans: new Map(),
	};
}

export function startScan(state: MediaServerState, libraryId: number): void {
	state.scans.set(libraryId, 20);
}

export function advanceMediaServer(
	state: MediaServerState,
	elapsedSeconds: number,
): void {
	for (const session of state.sessions.filter(({ isPaused }) => !isPaused)) {
		session.positionSeconds =
			Math.round(session.positionSeconds + elapsedSeconds) %
			session.item.durationSeconds;
	}
	for (const [libraryId, remainingSeconds] of state.scans) {
		if (remainingSeconds > elapsedSeconds) {
			state.scans.set(libraryId, remainingSeconds - elapsedSeconds);
		} else {
			state.scans.delete(libraryId);
		}
	}
}

/** Returns whether a session had `sessionId`. */
export function removeSession(
	state: MediaServerState,
	sessionId: unknown,
): boolean {
	const sessionCount = state.sessions.length;
	state.sessions = state.sessions.filter(({ id }) => id !== sessionId);
	return state.sessions.length < sessionCount;
}

export function listLibraryItems(
	state: MediaServerState,
	libraryId: unknown,
): MediaItem[] {
	const id = Number(libraryId);
	return state.items.filter((item) => item.libraryId === id);
}

/** Returns the newest item of each movie, series or album. */
export function listGroups(items: MediaItem[]): MediaItem[] {
	return uniqBy(items, (item) => item.group.id);
}

export function sumSizeBytes(items: MediaItem[]): number {
	return sumBy(items, (item) => item.sizeBytes);
}

export function sendGroupArtwork(
	response: Response,
	state: MediaServerState,
	groupId: unknown,
): void {
	const item = state.items.find(({ group }) => group.id === Number(groupId));
	if (item) {
		sendArtwork(
			response,
			item.group.title,
			item.type === "track" ? "square" : "poster",
		);
	} else {
		response.status(404).end();
	}
}
