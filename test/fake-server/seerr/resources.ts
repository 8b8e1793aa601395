import { omit, range } from "es-toolkit";
import { type CatalogTitle, getTmdbType, isSeries } from "../catalog/requests";
import { viewerNames } from "../catalog/titles";
import type { SeerrRequest, SeerrState } from "./state";

const REQUEST_STATUS_CODES = {
	pending: 1,
	approved: 2,
	declined: 3,
	failed: 4,
	completed: 5,
};
const MEDIA_STATUS_CODES = {
	declined: 1,
	pending: 2,
	approved: 3,
	failed: 3,
	completed: 5,
};
const UNKNOWN_MEDIA_STATUS_CODE = 1;
const ACCOUNT_CREATED_AT = "2024-03-02T18:20:00.000Z";

export function toUserResource(username: string) {
	return {
		id: viewerNames.indexOf(username) + 2,
		email: `${username}@example.test`,
		displayName: username,
		avatar: "/avatarproxy/default",
		createdAt: ACCOUNT_CREATED_AT,
		updatedAt: ACCOUNT_CREATED_AT,
	};
}

function toMediaResource({
	media,
	status,
	is4k,
	mediaStatusCode = MEDIA_STATUS_CODES[status],
	download,
	libraryItemId,
}: SeerrRequest) {
	const downloads =
		download && status === "approved"
			? [
					{
						size: download.sizeBytes,
						sizeLeft: Math.round(download.sizeBytes * (1 - download.progress)),
					},
				]
			: [];
	return {
		mediaType: getTmdbType(media),
		tmdbId: media.tmdbId,
		tvdbId: isSeries(media) ? media.tvdbId : null,
		status: is4k ? UNKNOWN_MEDIA_STATUS_CODE : mediaStatusCode,
		status4k: is4k ? mediaStatusCode : UNKNOWN_MEDIA_STATUS_CODE,
		externalServiceId: is4k ? null : (libraryItemId ?? null),
		externalServiceId4k: is4k ? (libraryItemId ?? null) : null,
		downloadStatus: is4k ? [] : downloads,
		downloadStatus4k: is4k ? downloads : [],
	};
}

export function toRequestResource(state: SeerrState, request: SeerrRequest) {
	const status = REQUEST_STATUS_CODES[request.status];
	// Only Seerr declines the seasons with their request.
	const seasonStatus =
		request.status === "declined" && state.fork !== "seerr"
			? REQUEST_STATUS_CODES.pending
			: status;
	return {
		id: request.id,
		status,
		type: getTmdbType(request.media),
		is4k: request.is4k,
		createdAt: new Date(request.requestedAt).toISOString(),
		updatedAt: new Date(request.modifiedAt).toISOString(),
		seasons: request.seasonNumbers.map((seasonNumber) => ({
			seasonNumber,
			status: seasonStatus,
		})),
		requestedBy: toUserResource(request.requesterName),
		media: toMediaResource(request),
	};
}

export function toSearchResource(state: SeerrState, media: CatalogTitle) {
	const requests = state.requests.filter((request) => request.media === media);
	const [latestRequest] = requests;
	const releaseDate = `${media.year}-01-01`;
	return {
		id: media.tmdbId,
		mediaType: getTmdbType(media),
		...(isSeries(media)
			? { name: media.title, firstAirDate: releaseDate }
			: { title: media.title, releaseDate }),
		overview: media.overview,
		posterPath: `/${media.tmdbId}.jpg`,
		mediaInfo: latestRequest && {
			...toMediaResource(latestRequest),
			requests: requests.map((request) => toRequestResource(state, request)),
		},
	};
}

export function toDetailsResource(state: SeerrState, media: CatalogTitle) {
	// Season 0 holds the specials.
	const seasons = isSeries(media)
		? range(media.seasonCount + 1).map((seasonNumber) => ({
				seasonNumber,
				episodeCount: media.episodesPerSeason,
			}))
		: undefined;
	return { ...omit(toSearchResource(state, media), ["mediaType"]), seasons };
}
