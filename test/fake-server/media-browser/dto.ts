// The objects that Jellyfin and Emby return, and that Jellystat relays.
import type { MediaItem } from "../catalog/media-items";
import type { MediaSession } from "../catalog/media-server";

const TICKS_PER_SECOND = 10_000_000;
const AUDIO_BITRATE = 640_000;

export const ITEM_TYPES = {
	movie: "Movie",
	episode: "Episode",
	track: "Audio",
};
export const GROUP_TYPES = {
	movie: "Movie",
	episode: "Series",
	track: "MusicAlbum",
};
export const COLLECTION_TYPES = {
	movie: "movies",
	episode: "tvshows",
	track: "music",
};
export const PLAY_METHODS = {
	directPlay: "DirectPlay",
	directStream: "DirectStream",
	transcode: "Transcode",
};

/** `Number` converts the result back. */
export function toGuid(id: number): string {
	return String(id).padStart(32, "0");
}

export function toItemDto(item: MediaItem) {
	const fieldsByType = {
		movie: {},
		episode: {
			SeriesId: toGuid(item.group.id),
			SeriesName: item.group.title,
			ParentIndexNumber: item.seasonNumber,
			IndexNumber: item.episodeNumber,
		},
		track: {
			AlbumId: toGuid(item.group.id),
			Album: item.group.title,
			AlbumArtist: item.artist,
		},
	};
	return {
		Id: toGuid(item.id),
		Name: item.title,
		Type: ITEM_TYPES[item.type],
		ProductionYear: item.year,
		RunTimeTicks: item.durationSeconds * TICKS_PER_SECOND,
		DateCreated: new Date(item.addedAt).toISOString().replace("Z", "0000Z"),
		...fieldsByType[item.type],
	};
}

export function toGroupDto(item: MediaItem) {
	const { ProductionYear, DateCreated } = toItemDto(item);
	return {
		Id: toGuid(item.group.id),
		Name: item.group.title,
		Type: GROUP_TYPES[item.type],
		AlbumArtist: item.artist,
		ProductionYear,
		DateCreated,
	};
}

export function toSessionDto(session: MediaSession) {
	const isDirectPlay = session.playMethod === "directPlay";
	return {
		Id: session.id,
		UserName: session.userName,
		Client: "Media Player",
		DeviceName: session.playerName,
		SupportsRemoteControl: true,
		NowPlayingItem: {
			...toItemDto(session.item),
			MediaStreams: [
				{
					Type: "Video",
					Index: 0,
					BitRate: session.bitsPerSecond - AUDIO_BITRATE,
				},
				{ Type: "Audio", Index: 1, BitRate: 192_000 },
				{ Type: "Audio", Index: 2, BitRate: AUDIO_BITRATE },
			],
		},
		PlayState: {
			PositionTicks: session.positionSeconds * TICKS_PER_SECOND,
			IsPaused: session.isPaused,
			AudioStreamIndex: 2,
			// A remux is reported as a transcode whose tracks are both direct.
			PlayMethod: isDirectPlay ? "DirectPlay" : "Transcode",
		},
		TranscodingInfo: isDirectPlay
			? undefined
			: {
					Bitrate: session.bitsPerSecond,
					IsVideoDirect: session.playMethod === "directStream",
					IsAudioDirect: true,
				},
	};
}
