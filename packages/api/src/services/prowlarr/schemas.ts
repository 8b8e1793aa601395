import * as v from "valibot";
import { lenient, rowsSchema } from "../../http/service-response";
import { utcTimeSchema } from "../../http/utc-time-schema";
import {
	countSchema,
	flagSchema,
	positiveNumber,
} from "../servarr/library/fields";

export const API_PATH = "/api/v1";

/** Omits `fields`, which holds the tracker's credentials. */
export const indexerSchema = v.object({
	id: v.number(),
	name: v.string(),
	enable: flagSchema,
	protocol: lenient(v.string()),
	privacy: lenient(v.picklist(["public", "semiPrivate", "private"])),
});

export const indexerStatusSchema = v.object({
	indexerId: v.number(),
	disabledTill: lenient(utcTimeSchema),
	initialFailure: lenient(utcTimeSchema),
});

export const validationFailuresSchema = v.array(
	v.object({ errorMessage: lenient(v.string()) }),
);

export const testResultSchema = v.object({
	id: v.number(),
	isValid: v.boolean(),
	validationFailures: v.fallback(validationFailuresSchema, []),
});

export const statsResponseSchema = v.object({ indexers: rowsSchema });

export const indexerStatsSchema = v.object({
	indexerId: lenient(v.number()),
	indexerName: v.string(),
	numberOfQueries: countSchema,
	numberOfRssQueries: countSchema,
	numberOfFailedQueries: countSchema,
	numberOfFailedRssQueries: countSchema,
	numberOfGrabs: countSchema,
	averageResponseTime: countSchema,
});

/** Omits `downloadUrl` and `magnetUrl`, which contain the API key. */
export const releaseSchema = v.object({
	guid: v.string(),
	indexerId: v.number(),
	title: v.string(),
	indexer: v.fallback(v.string(), ""),
	protocol: lenient(v.string()),
	size: positiveNumber,
	seeders: lenient(v.number()),
	publishDate: lenient(utcTimeSchema),
});
