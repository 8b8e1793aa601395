import type { ArtworkRef } from "./artwork";
import type { Page } from "./list";

export type MediaRequestStatus =
	"pending" | "approved" | "declined" | "failed" | "completed";

export type MediaRequestFilter = "pending" | "approved" | "failed" | "all";

/** The state of the media on the server, whichever request brought it there. */
export type MediaAvailability =
	| "unavailable"
	| "requested"
	| "processing"
	| "partial"
	| "available"
	| "blocklisted"
	| "deleted";

/** Identifies a title at TMDB, where movie ids and series ids overlap. */
export interface TmdbRef {
	mediaType: "movie" | "series";
	tmdbId: number;
}

export interface RequestTitle {
	name: string;
	artistName?: string;
	year?: number;
	overview?: string;
	poster?: ArtworkRef;
}

export interface RequestedSeason {
	seasonNumber: number;
	status: MediaRequestStatus;
}

export interface MediaRequest {
	id: string;
	mediaType: TmdbRef["mediaType"] | "album";
	status: MediaRequestStatus;
	availability: MediaAvailability;
	is4k: boolean;
	/** Absent on a service whose capability has `getTitle`. */
	title?: RequestTitle;
	seasons: RequestedSeason[];
	requesterName?: string;
	requestedAt?: number;
	declineReason?: string;
	/** From 0 to 1, while the media is being downloaded. */
	progress?: number;
	tmdbId?: number;
	tvdbId?: number;
	/** The album's id. */
	musicBrainzId?: string;
	artistMusicBrainzId?: string;
	/** The title's id in the library manager that received the request, on a service that reports it. */
	libraryItemId?: string;
}

/** One row offset for each server-side list that a page is merged from. */
export type MediaRequestCursor = number[];

export type MediaRequestPage = Page<MediaRequest, MediaRequestCursor>;

/** A search result that can be requested. */
export interface RequestCandidate extends TmdbRef {
	id: string;
	title: RequestTitle;
	/** Absent when the service does not track the title, or does not say. */
	availability?: MediaAvailability;
}

export interface RequestableSeason {
	seasonNumber: number;
	episodeCount: number;
	/** True when the season is already requested or available in standard quality. */
	isRequested: boolean;
	/** Absent on a service without 4K series requests. */
	isRequested4k?: boolean;
}

export interface MediaRequestOptions {
	canRequest4k: boolean;
	/** Empty for a movie. */
	seasons: RequestableSeason[];
}

export interface NewMediaRequest extends TmdbRef {
	is4k: boolean;
	/** Ignored for a movie. */
	seasonNumbers: number[];
}

/** "approved" keeps a request after it has completed or failed. */
export function matchesRequestFilter(
	{ status }: MediaRequest,
	filter: MediaRequestFilter,
): boolean {
	if (filter === "approved") {
		return status !== "pending" && status !== "declined";
	}
	return filter === "all" || filter === status;
}

export function isSeasonRequested(
	{ isRequested, isRequested4k = false }: RequestableSeason,
	is4k: boolean,
): boolean {
	return is4k ? isRequested4k : isRequested;
}

export function getRequestTmdbRef({
	mediaType,
	tmdbId,
}: MediaRequest): TmdbRef | undefined {
	return mediaType === "album" || tmdbId === undefined
		? undefined
		: { mediaType, tmdbId };
}
