import type { MediaRequestStatus } from "@palmrack/models";
import {
	type CatalogRequest,
	createCatalogRequests,
	isSeries,
} from "../catalog/requests";
import {
	type CatalogMovie,
	type CatalogSeries,
	libraryArtists,
} from "../catalog/titles";

const ALBUM_REQUEST_AGE_MS = 30 * 3_600_000;

/** The columns that Ombi derives a request's status from. */
export interface OmbiApproval {
	approved: boolean;
	available: boolean;
	denied: boolean | null;
	deniedReason: string | null;
	requestedAt: number;
}

interface OmbiBaseRow {
	/** Unique within one media type. */
	id: number;
	requesterName: string;
	/** Absent on a movie that was requested only in 4K. */
	approval?: OmbiApproval;
	/** Movies only. */
	approval4k?: OmbiApproval;
	/** Replaces the URL of the fake's own poster. */
	posterPath?: string;
}

export interface OmbiMovieRow extends OmbiBaseRow {
	type: "movie";
	media: CatalogMovie;
}

export interface OmbiSeriesRow extends OmbiBaseRow {
	type: "tv";
	media: CatalogSeries;
	seasonNumbers: number[];
}

export interface OmbiAlbumRow extends OmbiBaseRow {
	type: "album";
	media: {
		title: string;
		artistName: string;
		artistMusicBrainzId: string;
		year: number;
		musicBrainzId: string;
	};
}

export type OmbiRow = OmbiMovieRow | OmbiSeriesRow | OmbiAlbumRow;

export interface OmbiState {
	version: string;
	/** When set, a movie approval is saved and then reported as failed with this message. */
	deliveryError?: string;
	rows: OmbiRow[];
}

export interface OmbiFakeOptions {
	version?: string;
	/** The number of movie and TV requests. */
	requestCount?: number;
}

/** Ombi has no failed state, so a failed request is an approved one. */
export function createApproval(
	status: MediaRequestStatus,
	requestedAt = Date.now(),
): OmbiApproval {
	const isDeclined = status === "declined";
	return {
		approved: status !== "pending" && !isDeclined,
		available: status === "completed",
		denied: isDeclined ? true : null,
		deniedReason: isDeclined ? "Still in cinemas" : null,
		requestedAt,
	};
}

export function addRequestRow(
	state: OmbiState,
	{
		media,
		status,
		is4k,
		seasonNumbers,
		requesterName,
		requestedAt,
	}: CatalogRequest,
): OmbiRow {
	const subject = isSeries(media)
		? ({ type: "tv", media, seasonNumbers } as const)
		: ({ type: "movie", media } as const);
	const usedIds = state.rows
		.filter(({ type }) => type === subject.type)
		.map(({ id }) => id);
	const approval = createApproval(status, requestedAt);
	const row = {
		...subject,
		id: Math.max(0, ...usedIds) + 1,
		requesterName,
		...(is4k ? { approval4k: approval } : { approval }),
	};
	state.rows.push(row);
	return row;
}

function createAlbumRows(): OmbiAlbumRow[] {
	return libraryArtists
		.flatMap(({ name, musicBrainzId, albums }) =>
			albums.map((album) => ({
				...album,
				artistName: name,
				artistMusicBrainzId: musicBrainzId,
			})),
		)
		.filter(({ title }) => title === "Blue Hour")
		.map((media, index) => ({
			type: "album",
			id: index + 1,
			media,
			requesterName: "nightowl",
			approval: createApproval("approved", Date.now() - ALBUM_REQUEST_AGE_MS),
		}));
}

export function createOmbiState({
	version = "4.60.23",
	requestCount,
}: OmbiFakeOptions): OmbiState {
	const state: OmbiState = { version, rows: createAlbumRows() };
	for (const request of createCatalogRequests(requestCount).reverse()) {
		addRequestRow(state, request);
	}
	return state;
}
