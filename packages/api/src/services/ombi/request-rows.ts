import type {
	ArtworkRef,
	List,
	MediaAvailability,
	MediaRequest,
	MediaRequestStatus,
	RequestTitle,
} from "@palmrack/models";
import * as v from "valibot";
import { lenient, parseRows } from "../../http/service-response";
import { utcTimeSchema } from "../../http/utc-time-schema";
import { removeEmailDomain } from "../account-name";
import { releaseYearSchema, toTmdbPosterUrl } from "../request-managers/fields";
import { formatRequestId, type RequestKey } from "./request-id";

const ABSOLUTE_URL_PATTERN = /^https?:\/\//i;

/** Ombi has no failed state: it queues a failed delivery and retries it itself. */
export type OmbiStatus = Exclude<MediaRequestStatus, "failed">;

const AVAILABILITY_BY_STATUS: Record<OmbiStatus, MediaAvailability> = {
	pending: "requested",
	approved: "processing",
	declined: "unavailable",
	completed: "available",
};

const flagSchema = v.fallback(v.boolean(), false);
/** An unset id is 0. */
const externalIdSchema = lenient(v.pipe(v.number(), v.gtValue(0)));

const titleSchema = v.object({
	title: v.fallback(v.string(), ""),
	releaseDate: lenient(releaseYearSchema),
	overview: lenient(v.string()),
	posterPath: lenient(v.string()),
});
const baseRowSchema = v.object({
	id: v.number(),
	approved: flagSchema,
	available: flagSchema,
	denied: flagSchema,
	deniedReason: lenient(v.string()),
	requestedDate: lenient(utcTimeSchema),
	requestedByAlias: lenient(v.string()),
	requestedUser: lenient(v.object({ userAlias: v.string() })),
});
const movieRowSchema = v.object({
	...baseRowSchema.entries,
	...titleSchema.entries,
	theMovieDbId: externalIdSchema,
	has4KRequest: flagSchema,
	approved4K: flagSchema,
	available4K: flagSchema,
	denied4K: flagSchema,
	deniedReason4K: lenient(v.string()),
	requestedDate4k: lenient(utcTimeSchema),
});
const seriesRowSchema = v.object({
	...baseRowSchema.entries,
	parentRequestId: lenient(v.number()),
	parentRequest: lenient(
		v.object({
			...titleSchema.entries,
			externalProviderId: externalIdSchema,
			tvDbId: externalIdSchema,
		}),
	),
	seasonRequests: v.fallback(
		v.array(
			v.object({
				seasonNumber: v.number(),
				episodes: v.fallback(v.array(v.object({ available: flagSchema })), []),
			}),
		),
		[],
	),
});
const albumRowSchema = v.object({
	...baseRowSchema.entries,
	...titleSchema.entries,
	foreignArtistId: lenient(v.string()),
	artistName: lenient(v.string()),
	foreignAlbumId: lenient(v.string()),
	// A relative cover is a path on Lidarr, which Ombi does not serve.
	cover: lenient(v.pipe(v.string(), v.regex(ABSOLUTE_URL_PATTERN))),
});

export function toPoster(
	posterPath: string | undefined,
): ArtworkRef | undefined {
	if (!posterPath) {
		return undefined;
	}
	return ABSOLUTE_URL_PATTERN.test(posterPath)
		? posterPath
		: toTmdbPosterUrl(posterPath);
}

function toRequestTitle(row: v.InferOutput<typeof titleSchema>): RequestTitle {
	return {
		name: row.title,
		year: row.releaseDate,
		overview: row.overview,
		poster: toPoster(row.posterPath),
	};
}

/** The order matters, because denying a request leaves `approved` set. */
function getStatus({
	available,
	denied,
	approved,
}: v.InferOutput<typeof baseRowSchema>): OmbiStatus {
	if (available) {
		return "completed";
	}
	if (denied) {
		return "declined";
	}
	return approved ? "approved" : "pending";
}

function toBaseRequest(
	row: v.InferOutput<typeof baseRowSchema>,
	key: Omit<RequestKey, "rowId">,
): MediaRequest {
	const status = getStatus(row);
	const accountName = row.requestedByAlias || row.requestedUser?.userAlias;
	return {
		id: formatRequestId({ ...key, rowId: row.id }),
		mediaType: key.mediaType,
		status,
		availability: AVAILABILITY_BY_STATUS[status],
		is4k: key.is4k,
		seasons: [],
		requesterName: accountName && removeEmailDomain(accountName),
		requestedAt: row.requestedDate,
		declineReason: status === "declined" ? row.deniedReason : undefined,
	};
}

function toMovieRequests(
	row: v.InferOutput<typeof movieRowSchema>,
): MediaRequest[] {
	const requests: MediaRequest[] = [];
	const is4kOnly = row.has4KRequest && row.requestedDate === undefined;
	if (!is4kOnly) {
		requests.push(toBaseRequest(row, { mediaType: "movie", is4k: false }));
	}
	if (row.has4KRequest) {
		const row4k = {
			...row,
			approved: row.approved4K,
			available: row.available4K,
			denied: row.denied4K,
			deniedReason: row.deniedReason4K,
			requestedDate: row.requestedDate4k,
		};
		requests.push(toBaseRequest(row4k, { mediaType: "movie", is4k: true }));
	}
	return requests.map((request) => ({
		...request,
		title: toRequestTitle(row),
		tmdbId: row.theMovieDbId,
	}));
}

function toSeriesRequest(
	row: v.InferOutput<typeof seriesRowSchema>,
): MediaRequest {
	const { parentRequest, seasonRequests } = row;
	const request = toBaseRequest(row, {
		mediaType: "series",
		parentId: row.parentRequestId,
		is4k: false,
	});
	const isPartial =
		!row.available &&
		seasonRequests.some(({ episodes }) =>
			episodes.some(({ available }) => available),
		);
	const seasons = seasonRequests.map(({ seasonNumber, episodes }) => {
		const isComplete =
			episodes.length > 0 && episodes.every(({ available }) => available);
		return { seasonNumber, status: isComplete ? "completed" : request.status };
	});
	return {
		...request,
		availability: isPartial ? "partial" : request.availability,
		seasons: seasons.sort(
			(left, right) => left.seasonNumber - right.seasonNumber,
		),
		title: parentRequest && toRequestTitle(parentRequest),
		tmdbId: parentRequest?.externalProviderId,
		tvdbId: parentRequest?.tvDbId,
	};
}

function toAlbumRequest(
	row: v.InferOutput<typeof albumRowSchema>,
): MediaRequest {
	return {
		...toBaseRequest(row, { mediaType: "album", is4k: false }),
		title: {
			...toRequestTitle(row),
			artistName: row.artistName,
			poster: row.cover,
		},
		musicBrainzId: row.foreignAlbumId,
		artistMusicBrainzId: row.foreignArtistId,
	};
}

export function parseRequestRows(
	mediaType: MediaRequest["mediaType"],
	rows: unknown[],
): List<MediaRequest> {
	switch (mediaType) {
		case "movie": {
			const { items, skippedCount } = parseRows(
				rows,
				movieRowSchema,
				toMovieRequests,
			);
			return { items: items.flat(), skippedCount };
		}
		case "series":
			return parseRows(rows, seriesRowSchema, toSeriesRequest);
		case "album":
			return parseRows(rows, albumRowSchema, toAlbumRequest);
	}
}
