import * as v from "valibot";
import { lenient, rowsSchema } from "../../http/service-response";

export const API_PATH = "/api/v1";

const timestampSchema = lenient(
	v.pipe(v.string(), v.transform(Date.parse), v.finite()),
);
const countSchema = v.fallback(v.number(), 0);

/** Omits `fields`, which holds the tracker's credentials. */
export const indexerSchema = v.object({
	id: v.number(),
	name: v.string(),
	enable: v.fallback(v.boolean(), false),
	protocol: lenient(v.string()),
	privacy: lenient(v.picklist(["public", "semiPrivate", "private"])),
	priority: lenient(v.number()),
});

export const indexerStatusSchema = v.object({
	indexerId: v.number(),
	disabledTill: timestampSchema,
	initialFailure: timestampSchema,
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
	size: lenient(v.number()),
	seeders: lenient(v.number()),
	publishDate: timestampSchema,
});
