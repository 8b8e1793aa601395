// Fields that Seerr and Ombi have in common, because both pass TMDB's data on.
import type { ArtworkRef } from "@palmrack/models";
import * as v from "valibot";

export const REQUEST_PAGE_SIZE = 20;
export const TMDB_POSTER_PATH = "/t/p/w300";
export const TMDB_MEDIA_TYPES = { movie: "movie", series: "tv" } as const;

export const tmdbMediaTypeSchema = v.pipe(
	v.picklist(["movie", "tv"]),
	v.transform((type) => (type === "tv" ? "series" : "movie")),
);

/** The year of an ISO 8601 date. It rejects "" and the year 0001, which mean unset. */
export const releaseYearSchema = v.pipe(
	v.string(),
	v.transform((date) => Number(date.slice(0, 4))),
	v.gtValue(1),
);

export function toTmdbPosterUrl(posterPath: string): ArtworkRef {
	return `https://image.tmdb.org${TMDB_POSTER_PATH}/${posterPath.replace(/^\//, "")}`;
}
