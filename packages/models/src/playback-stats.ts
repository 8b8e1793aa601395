import type { ArtworkRef } from "./artwork";
import type { MediaDescription } from "./media-description";
import type { PlayMethod } from "./streams";

export interface PlaybackRecord extends MediaDescription {
	id: string;
	userName?: string;
	playerName?: string;
	playMethod?: PlayMethod;
	playedAt?: number;
	playSeconds?: number;
}

/** The daily plays of one library or media type. */
export interface PlaySeries {
	name: string;
	/** One count for each of `PlaybackStats.dates`. */
	playCounts: number[];
}

/** A title or a user. */
export interface PlayRanking {
	id: string;
	name: string;
	playCount: number;
	artwork?: ArtworkRef;
}

/** The plays of a period that ends today. */
export interface PlaybackStats {
	/** Ascending "yyyy-MM-dd" dates. They are the server's days, so they have no time zone. */
	dates: string[];
	series: PlaySeries[];
	playCount: number;
	playSeconds: number;
	topTitles: PlayRanking[];
	topUsers: PlayRanking[];
}
