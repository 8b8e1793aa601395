import { range } from "es-toolkit";
import type { Request } from "express";
import { requestableTitles } from "../catalog/requests";
import type { CatalogSeries } from "../catalog/titles";
import type {
	OmbiAlbumRow,
	OmbiMovieRow,
	OmbiRow,
	OmbiSeriesRow,
} from "./state";

/** Ombi sends UTC without an offset, and the year 0001 for an unset time. */
function formatTime(epochMs: number | undefined): string {
	return epochMs === undefined
		? "0001-01-01T00:00:00"
		: new Date(epochMs).toISOString().replace("Z", "");
}

/** An absolute URL, as on some real TV rows, so the app does not ask TMDB for a fictional poster. */
export function getPosterUrl(request: Request, title: string): string {
	return `http://${request.get("host")}/posters/${encodeURIComponent(title)}`;
}

export function getParentId(series: CatalogSeries): number {
	return requestableTitles.indexOf(series) + 100;
}

export function toSeasonResource(
	series: CatalogSeries,
	seasonNumber: number,
	row?: OmbiRow,
) {
	return {
		seasonNumber,
		episodes: range(1, series.episodesPerSeason + 1).map((episodeNumber) => ({
			episodeNumber,
			requested: row !== undefined,
			available: row?.approval?.available ?? false,
		})),
	};
}

function toMovieFields(
	{ media, approval4k }: OmbiMovieRow,
	posterPath: string,
) {
	return {
		requestType: 1,
		theMovieDbId: media.tmdbId,
		overview: media.overview,
		releaseDate: `${media.year}-01-01T00:00:00`,
		posterPath,
		has4KRequest: approval4k !== undefined,
		approved4K: approval4k?.approved ?? false,
		available4K: approval4k?.available ?? false,
		denied4K: approval4k?.denied ?? null,
		deniedReason4K: approval4k?.deniedReason ?? null,
		requestedDate4k: formatTime(approval4k?.requestedAt),
	};
}

function toSeriesFields(row: OmbiSeriesRow, posterPath: string) {
	const { media } = row;
	return {
		requestType: 0,
		parentRequestId: getParentId(media),
		parentRequest: {
			id: getParentId(media),
			title: media.title,
			overview: media.overview,
			releaseDate: `${media.year}-01-01T00:00:00`,
			externalProviderId: media.tmdbId,
			tvDbId: media.tvdbId,
			posterPath,
		},
		seasonRequests: row.seasonNumbers.map((seasonNumber) =>
			toSeasonResource(media, seasonNumber, row),
		),
	};
}

function toAlbumFields({ media }: OmbiAlbumRow, cover: string) {
	return {
		requestType: 2,
		foreignAlbumId: media.musicBrainzId,
		foreignArtistId: media.artistMusicBrainzId,
		artistName: media.artistName,
		releaseDate: `${media.year}-01-01T00:00:00`,
		cover,
	};
}

export function toRowResource(request: Request, row: OmbiRow) {
	const {
		id,
		media,
		requesterName,
		approval,
		posterPath = getPosterUrl(request, media.title),
	} = row;
	const baseFields = {
		id,
		title: media.title,
		approved: approval?.approved ?? false,
		available: approval?.available ?? false,
		denied: approval?.denied ?? null,
		deniedReason: approval?.deniedReason ?? null,
		requestedDate: formatTime(approval?.requestedAt),
		requestedByAlias: null,
		requestedUser: {
			userAlias: requesterName,
			email: `${requesterName}@example.test`,
		},
	};
	switch (row.type) {
		case "movie":
			return { ...baseFields, ...toMovieFields(row, posterPath) };
		case "tv":
			return { ...baseFields, ...toSeriesFields(row, posterPath) };
		case "album":
			return { ...baseFields, ...toAlbumFields(row, posterPath) };
	}
}
