import type { ArtworkRef, RequestTitle, TmdbRef } from "@palmrack/models";
import pLimit from "p-limit";
import * as v from "valibot";
import type { MediaRequestsCapability } from "../../capabilities";
import {
	DEFAULT_TIMEOUT_MS,
	type ReadOptions,
} from "../../http/service-request";
import { lenient, parseRows, rowsSchema } from "../../http/service-response";
import type { ServiceContext, ServiceStatus } from "../../service-definition";
import {
	releaseYearSchema,
	TMDB_MEDIA_TYPES,
	TMDB_POSTER_PATH,
	tmdbMediaTypeSchema,
	toTmdbPosterUrl,
} from "../request-managers/fields";
import { matchesVersion } from "../server-version";
import { toAvailability } from "./request-row";
import { createStatusReader } from "./status";
import { parseRequestableSeasons, parseTitleRequests } from "./title-requests";

const MAX_CONCURRENT_TITLE_READS = 4;

const titleSchema = v.object({
	title: lenient(v.string()),
	name: lenient(v.string()),
	releaseDate: lenient(releaseYearSchema),
	firstAirDate: lenient(releaseYearSchema),
	posterPath: lenient(v.string()),
	overview: lenient(v.string()),
});
// A title is stored for weeks, so a body without a name must fail instead.
const namedTitleSchema = v.pipe(
	titleSchema,
	v.check(({ title, name }) => Boolean(title ?? name)),
);
const searchSchema = v.object({ results: rowsSchema });
const requestableRowSchema = v.object({ mediaType: tmdbMediaTypeSchema });
const searchRowSchema = v.object({
	...titleSchema.entries,
	...requestableRowSchema.entries,
	id: v.number(),
	mediaInfo: lenient(v.object({ status: v.number() })),
});

/** Prefers the server's image proxy, whose path and availability depend on the fork and version. */
function toPoster(posterPath: string, server: ServiceStatus): ArtworkRef {
	if (server.flags?.isOverseerr) {
		return `/imageproxy${TMDB_POSTER_PATH}${posterPath}`;
	}
	// `cacheImages` turns the proxy on, so only a version known to be too old rules it out.
	const hasProxy = server.flags?.cacheImages
		? !matchesVersion(server, "<2.6.0")
		: matchesVersion(server, ">=2.6.0 <3.5.2");
	return hasProxy
		? `/imageproxy/tmdb${TMDB_POSTER_PATH}${posterPath}`
		: toTmdbPosterUrl(posterPath);
}

function toRequestTitle(
	row: v.InferOutput<typeof titleSchema>,
	server: ServiceStatus,
): RequestTitle {
	return {
		name: row.title ?? row.name ?? "",
		year: row.releaseDate ?? row.firstAirDate,
		overview: row.overview,
		poster: row.posterPath ? toPoster(row.posterPath, server) : undefined,
	};
}

export function createTitleReads(
	context: ServiceContext,
): Pick<
	MediaRequestsCapability,
	"getTitle" | "listTitleRequests" | "searchTitles" | "getRequestOptions"
> {
	const { http } = context;
	const readStatus = createStatusReader(context);
	const limitConcurrency = pLimit(MAX_CONCURRENT_TITLE_READS);
	// The explicit timeout keeps a slow answer from TMDB from starting a host selection.
	const readDetails = ({ mediaType, tmdbId }: TmdbRef, options?: ReadOptions) =>
		http.read({
			path: `/api/v1/${TMDB_MEDIA_TYPES[mediaType]}/${tmdbId}`,
			timeoutMs: DEFAULT_TIMEOUT_MS,
			...options,
		});
	return {
		async getTitle(media, options) {
			const response = await limitConcurrency(() =>
				readDetails(media, options),
			);
			return toRequestTitle(
				response.parse(namedTitleSchema),
				await readStatus(),
			);
		},
		async listTitleRequests(media, options) {
			return parseTitleRequests(
				await readDetails(media, options),
				await readStatus(),
			);
		},
		async searchTitles(term, options) {
			const response = await http.read({
				path: "/api/v1/search",
				query: { query: term, page: 1 },
				...options,
			});
			const server = await readStatus();
			const rows = response
				.parse(searchSchema)
				.results.filter((row) => v.is(requestableRowSchema, row));
			return parseRows(rows, searchRowSchema, (row) => ({
				id: `${row.mediaType}-${row.id}`,
				mediaType: row.mediaType,
				tmdbId: row.id,
				title: toRequestTitle(row, server),
				availability:
					row.mediaInfo && toAvailability(row.mediaInfo.status, server),
			}));
		},
		async getRequestOptions(media, options) {
			const server = await readStatus();
			if (media.mediaType === "movie") {
				return {
					canRequest4k: server.flags?.movie4kEnabled ?? false,
					seasons: [],
				};
			}
			const response = await readDetails(media, options);
			return {
				canRequest4k: server.flags?.series4kEnabled ?? false,
				seasons: parseRequestableSeasons(response, server),
			};
		},
	};
}
