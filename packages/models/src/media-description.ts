import type { ArtworkRef } from "./artwork";

/** A movie, episode, season, track or album on a media server. */
export interface MediaDescription {
	title: string;
	/** The series or artist. */
	parentTitle?: string;
	seasonNumber?: number;
	episodeNumber?: number;
	year?: number;
	artwork?: ArtworkRef;
}
