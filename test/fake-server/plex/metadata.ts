import type { MediaItem } from "../catalog/media-items";
import type { MediaSession } from "../catalog/media-server";

export const SECTION_TYPES = {
	movie: "movie",
	episode: "show",
	track: "artist",
};

export function toThumbPath(ratingKey: number): string {
	return `/library/metadata/${ratingKey}/thumb/1700000000`;
}

export function parseThumbPath(thumbPath: unknown): string | undefined {
	return /metadata\/(\d+)/.exec(String(thumbPath))?.[1];
}

export function toMetadata(item: MediaItem) {
	const poster = toThumbPath(item.group.id);
	const fieldsByType = {
		movie: { thumb: poster, year: item.year },
		episode: {
			thumb: toThumbPath(item.id),
			grandparentThumb: poster,
			grandparentTitle: item.group.title,
			parentTitle: `Season ${item.seasonNumber}`,
			parentIndex: item.seasonNumber,
			index: item.episodeNumber,
		},
		track: {
			parentThumb: poster,
			grandparentTitle: item.artist,
			parentTitle: item.group.title,
		},
	};
	return {
		ratingKey: String(item.id),
		key: `/library/metadata/${item.id}`,
		type: item.type,
		title: item.title,
		duration: item.durationSeconds * 1000,
		addedAt: Math.floor(item.addedAt / 1000),
		...fieldsByType[item.type],
	};
}

/** Recently Added lists the season of a new episode, and the album of a new track. */
export function toRecentMetadata(item: MediaItem) {
	const { ratingKey, key, addedAt } = toMetadata(item);
	const fieldsByType = {
		movie: { type: "movie", title: item.title, year: item.year },
		episode: {
			type: "season",
			title: `Season ${item.seasonNumber}`,
			parentTitle: item.group.title,
			index: item.seasonNumber,
		},
		track: {
			type: "album",
			title: item.group.title,
			parentTitle: item.artist,
			year: item.year,
		},
	};
	return {
		ratingKey,
		key,
		addedAt,
		thumb: toThumbPath(item.group.id),
		...fieldsByType[item.type],
	};
}

export function toSessionMetadata(session: MediaSession) {
	const transcodeSessions = {
		directPlay: undefined,
		directStream: { videoDecision: "copy", audioDecision: "copy" },
		transcode: { videoDecision: "copy", audioDecision: "transcode" },
	};
	return {
		...toMetadata(session.item),
		sessionKey: String(session.sessionKey),
		viewOffset: session.positionSeconds * 1000,
		User: { id: "1", title: session.userName },
		Player: {
			machineIdentifier: session.playerId,
			title: session.playerName,
			product: "Plex",
			state: session.isPaused ? "paused" : "playing",
		},
		Session: session.id && {
			id: session.id,
			bandwidth: session.bitsPerSecond / 1000,
			location: "lan",
		},
		TranscodeSession: transcodeSessions[session.playMethod],
	};
}

/** Plex omits the list when it is empty. */
export function toContainer(
	listName: string,
	rows: unknown[],
	totalSize?: number,
) {
	return {
		MediaContainer: {
			size: rows.length,
			totalSize,
			...(rows.length > 0 && { [listName]: rows }),
		},
	};
}
