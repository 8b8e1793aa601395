import type { RequestCandidate, TmdbRef } from "@palmrack/models";
import * as v from "valibot";
import type { MediaRequestsCapability } from "../../capabilities";
import { encodeComponent, encodeJson } from "../../http/encoding";
import {
	DEFAULT_TIMEOUT_MS,
	type HttpClient,
	type ReadOptions,
} from "../../http/service-request";
import { lenient, parseRows, rowsSchema } from "../../http/service-response";
import { tmdbMediaTypeSchema } from "../request-managers/fields";
import { ignoreServiceError } from "../request-managers/request-guards";
import { readRequestGroup } from "./request-lookup";
import { toPoster } from "./request-rows";

const TITLE_WITH_YEAR_PATTERN = /^(.+) \((\d{4})\)$/;
const DETAILS_SEGMENTS = { movie: "movie", series: "tv/moviedb" };

/** `requestId` is the movie's row or the series' parent row, and 0 for a title that has no request. */
const detailsSchema = v.object({ requestId: v.number() });
const searchRowSchema = v.object({
	id: v.pipe(v.string(), v.digits(), v.transform(Number)),
	mediaType: tmdbMediaTypeSchema,
	title: v.string(),
	poster: lenient(v.string()),
	overview: lenient(v.string()),
});
const featuresSchema = v.array(
	v.object({ name: v.string(), enabled: v.boolean() }),
);
const episodeSchema = v.object({
	episodeNumber: v.number(),
	requested: lenient(v.boolean()),
	available: lenient(v.boolean()),
});
const seriesSchema = v.object({
	seasonRequests: v.array(
		v.object({ seasonNumber: v.number(), episodes: v.array(episodeSchema) }),
	),
});

function toCandidate(
	row: v.InferOutput<typeof searchRowSchema>,
): RequestCandidate {
	const [, name = row.title, year] =
		TITLE_WITH_YEAR_PATTERN.exec(row.title) ?? [];
	return {
		id: `${row.mediaType}-${row.id}`,
		mediaType: row.mediaType,
		tmdbId: row.id,
		title: {
			name,
			year: year ? Number(year) : undefined,
			overview: row.overview,
			poster: toPoster(row.poster),
		},
	};
}

async function canRequest4kMovies(
	http: HttpClient,
	options?: ReadOptions,
): Promise<boolean> {
	const response = await http.read({ path: "/api/v2/Features", ...options });
	return response
		.parse(featuresSchema)
		.some(({ name, enabled }) => name === "Movie4KRequests" && enabled);
}

function readDetails(
	http: HttpClient,
	{ mediaType, tmdbId }: TmdbRef,
	options?: ReadOptions,
) {
	return http.read({
		path: `/api/v2/Search/${DETAILS_SEGMENTS[mediaType]}/${tmdbId}`,
		// The explicit timeout keeps a slow answer from TMDB from starting a host selection.
		timeoutMs: DEFAULT_TIMEOUT_MS,
		...options,
	});
}

export async function readSeasons(
	http: HttpClient,
	tmdbId: number,
	options?: ReadOptions,
) {
	const response = await readDetails(
		http,
		{ mediaType: "series", tmdbId },
		options,
	);
	return response.parse(seriesSchema).seasonRequests;
}

export function createTitleReads(
	http: HttpClient,
): Pick<
	MediaRequestsCapability,
	"listTitleRequests" | "searchTitles" | "getRequestOptions"
> {
	return {
		async listTitleRequests(media, options) {
			const response = await readDetails(http, media, options);
			const { requestId } = response.parse(detailsSchema);
			return requestId === 0
				? { items: [], skippedCount: 0 }
				: readRequestGroup(http, media.mediaType, requestId, options);
		},
		async searchTitles(term, options) {
			const response = await http.read({
				// ASP.NET does not decode "%2F" in a path segment.
				path: `/api/v2/Search/multi/${encodeComponent(term.replaceAll("/", " "))}`,
				body: encodeJson({
					movies: true,
					tvShows: true,
					music: false,
					people: false,
				}),
				...options,
			});
			return parseRows(
				response.parse(rowsSchema),
				searchRowSchema,
				toCandidate,
			);
		},
		async getRequestOptions({ mediaType, tmdbId }, options) {
			if (mediaType === "movie") {
				const canRequest4k = await canRequest4kMovies(http, options).catch(
					ignoreServiceError,
				);
				return { canRequest4k: canRequest4k ?? false, seasons: [] };
			}
			const seasons = await readSeasons(http, tmdbId, options);
			return {
				canRequest4k: false,
				seasons: seasons.map(({ seasonNumber, episodes }) => ({
					seasonNumber,
					episodeCount: episodes.length,
					isRequested:
						episodes.length > 0 &&
						episodes.every(
							({ requested, available }) => requested || available,
						),
				})),
			};
		},
	};
}
