// The fields that a Sonarr series and a Radarr movie have in common.

import { createLibraryKeys, type LookupResult } from "@palmrack/models";
import * as v from "valibot";
import { lenient } from "../../../http/service-response";
import { utcTimeSchema } from "../../../http/utc-time-schema";
import {
	flagSchema,
	idSchema,
	optionalRemoteUrl,
	optionalText,
	positiveNumber,
	textListSchema,
} from "./fields";
import { getPosterPath } from "./poster";

export const videoRowSchema = v.object({
	id: idSchema,
	title: v.string(),
	sortTitle: optionalText,
	year: positiveNumber,
	tmdbId: positiveNumber,
	tvdbId: positiveNumber,
	monitored: flagSchema,
	added: lenient(utcTimeSchema),
});

export const videoDetailSchema = v.object({
	overview: optionalText,
	genres: textListSchema,
	runtime: positiveNumber,
	network: optionalText,
	studio: optionalText,
	qualityProfileId: lenient(idSchema),
	path: optionalText,
});

export function toVideoFields(row: v.InferOutput<typeof videoRowSchema>) {
	return {
		id: row.id,
		title: row.title,
		...createLibraryKeys(row.title, row.sortTitle),
		year: row.year,
		tmdbId: row.tmdbId,
		tvdbId: row.tvdbId,
		poster: getPosterPath(row.id),
		addedAt: row.added,
	};
}

export function toVideoDetailFields(
	row: v.InferOutput<typeof videoDetailSchema>,
) {
	return {
		overview: row.overview,
		genres: row.genres,
		runtimeMinutes: row.runtime,
		producer: row.network ?? row.studio,
		qualityProfileId: row.qualityProfileId,
		path: row.path,
	};
}

/** `externalIdField` identifies a result, which has an `id` only when it is already in the library. */
export function createVideoLookupSchema(externalIdField: "tmdbId" | "tvdbId") {
	return v.pipe(
		v.object({
			...videoRowSchema.entries,
			...videoDetailSchema.entries,
			id: positiveNumber,
			remotePoster: optionalRemoteUrl,
		}),
		v.check((row) => row[externalIdField] !== undefined),
		v.transform(
			(row): LookupResult => ({
				id: String(row[externalIdField]),
				libraryItemId: row.id?.toString(),
				title: row.title,
				year: row.year,
				tmdbId: row.tmdbId,
				tvdbId: row.tvdbId,
				disambiguation: row.network ?? row.studio,
				overview: row.overview,
				poster: row.remotePoster,
			}),
		),
	);
}
