import * as v from "valibot";
import { lenient, rowsSchema } from "../../http/service-response";

/** Search results carry Python booleans as the strings "True" and "False". */
const textFlagSchema = v.pipe(
	v.optional(v.unknown(), false),
	v.transform((value) => /^(true|1)$/i.test(String(value))),
);

export const pingSchema = v.object({ status: v.literal("OK") });
export const statusSchema = v.object({
	data: v.object({ bazarr_version: v.string() }),
});
export const listResponseSchema = v.object({
	data: rowsSchema,
	total: lenient(v.number()),
});
export const healthRowSchema = v.object({
	object: lenient(v.string()),
	issue: v.string(),
});

/** `status` is "Good", or the name of the exception that throttled the provider. */
export const providerRowSchema = v.object({
	name: v.string(),
	status: v.fallback(v.string(), "Good"),
});

export const languageSchema = v.object({
	code2: v.string(),
	name: lenient(v.string()),
	forced: v.fallback(v.boolean(), false),
	hi: v.fallback(v.boolean(), false),
});

export const subjectSchema = v.union([
	v.object({
		sonarrSeriesId: v.number(),
		sonarrEpisodeId: v.number(),
		seriesTitle: v.string(),
		episodeTitle: lenient(v.string()),
		/** Season and episode, such as "1x2". */
		episode_number: lenient(v.string()),
	}),
	v.object({ radarrId: v.number(), title: v.string() }),
]);

export const missingRowSchema = v.intersect([
	subjectSchema,
	v.object({ missing_subtitles: v.fallback(rowsSchema, []) }),
]);

export const historyRowSchema = v.intersect([
	subjectSchema,
	v.object({
		action: lenient(v.number()),
		language: lenient(languageSchema),
		provider: lenient(v.string()),
		/** A percentage, such as "94.44%". */
		score: lenient(
			v.pipe(v.string(), v.transform(Number.parseFloat), v.finite()),
		),
		timestamp: lenient(v.string()),
	}),
]);

export const titleRowSchema = v.object({
	profileId: lenient(v.number()),
	tvdbId: lenient(v.number()),
	year: lenient(v.pipe(v.string(), v.transform(Number))),
	episodeMissingCount: lenient(v.number()),
	missing_subtitles: v.fallback(rowsSchema, []),
});

export const candidateRowSchema = v.object({
	subtitle: v.string(),
	provider: v.string(),
	language: v.fallback(v.string(), ""),
	forced: textFlagSchema,
	hearing_impaired: textFlagSchema,
	original_format: textFlagSchema,
	score: lenient(v.number()),
	release_info: v.fallback(v.array(v.string()), []),
});

export const jobsResponseSchema = v.object({
	data: v.array(
		v.object({
			job_id: v.number(),
			job_name: v.fallback(v.string(), ""),
			status: v.string(),
		}),
	),
});
