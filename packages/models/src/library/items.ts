import type { ArtworkRef } from "../artwork";

export type LibraryMediaType = "series" | "movie" | "artist";

export interface LibraryExternalIds {
	tmdbId?: number;
	tvdbId?: number;
	/** The artist's id. */
	musicBrainzId?: string;
}

export interface FileCounts {
	isMonitored: boolean;
	fileCount: number;
	/** Episodes, movies or tracks that have a file, or that are monitored and released. */
	expectedCount: number;
}

/** A series, movie or artist. A snapshot holds thousands, so it has only what lists need. */
export interface LibraryItem extends LibraryExternalIds, FileCounts {
	id: string;
	title: string;
	/** `title` after `normalizeSearchText`. */
	searchKey: string;
	/** Lower case. Its first character is the A–Z index letter, or "#". */
	sortKey: string;
	year?: number;
	poster?: ArtworkRef;
	sizeBytes?: number;
	addedAt?: number;
}

export interface LibraryFile {
	quality?: string;
	sizeBytes?: number;
}

/** A season or an album. */
export interface LibraryGroup extends FileCounts {
	id: string;
	seasonNumber?: number;
	/** An album's title. */
	title?: string;
	year?: number;
	cover?: ArtworkRef;
	musicBrainzId?: string;
	sizeBytes?: number;
}

/** An episode or a track. */
export interface LibraryEntry {
	id: string;
	number: number;
	title: string;
	/** Absent for a track, which follows its album. */
	isMonitored?: boolean;
	airsAt?: number;
	durationSeconds?: number;
	file?: LibraryFile;
}

export interface LibraryItemDetail extends LibraryItem {
	overview?: string;
	genres: string[];
	runtimeMinutes?: number;
	/** The network or the studio. */
	producer?: string;
	qualityProfileId?: string;
	path?: string;
	/** A movie's file. */
	file?: LibraryFile;
	/** Newest first. Empty for a movie. */
	groups: LibraryGroup[];
}

/** Addresses an item, one of its groups, or one entry of that group. */
export interface LibraryTarget {
	itemId: string;
	groupId?: string;
	entryId?: string;
}

/** The movie, episode, season or album that a queue, calendar or history row is about. */
export interface LibrarySubject extends LibraryExternalIds {
	target: LibraryTarget;
	/** The title of the series, movie or artist. */
	title: string;
	/** The title of the episode or album. */
	subtitle?: string;
	year?: number;
	seasonNumber?: number;
	episodeNumber?: number;
	albumMusicBrainzId?: string;
	poster?: ArtworkRef;
}

/** True when `inner` is `outer` or a part of it, as an episode is of its season. */
export function containsTarget(
	outer: LibraryTarget,
	inner: LibraryTarget,
): boolean {
	const { groupId = inner.groupId, entryId = inner.entryId } = outer;
	return (
		outer.itemId === inner.itemId &&
		groupId === inner.groupId &&
		entryId === inner.entryId
	);
}
