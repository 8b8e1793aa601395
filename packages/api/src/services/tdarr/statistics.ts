import type {
	TranscodeBreakdown,
	TranscodeCategory,
	TranscodeStatistics,
} from "@palmrack/models";
import { mapValues } from "es-toolkit";
import * as v from "valibot";
import {
	type HttpClient,
	LIBRARY_TIMEOUT_MS,
	type ReadOptions,
} from "../../http/service-request";
import { lenient, parseRows, rowsSchema } from "../../http/service-response";
import { numericSchema } from "../numeric-schema";
import { TABLE_BY_FILTER } from "./files";
import { createPostRequest, gigabytesSchema } from "./wire-format";

const countSchema = v.fallback(numericSchema, 0);
const statisticsSchema = v.objectWithRest(
	{
		totalFileCount: numericSchema,
		totalTranscodeCount: countSchema,
		totalHealthCheckCount: countSchema,
		sizeDiff: v.fallback(gigabytesSchema, 0),
	},
	lenient(numericSchema),
);
const piesSchema = v.object({
	pieStats: v.object({
		video: lenient(
			v.object({
				codecs: lenient(rowsSchema),
				containers: lenient(rowsSchema),
				resolutions: lenient(rowsSchema),
			}),
		),
	}),
});
const sliceSchema = v.object({ name: v.string(), value: numericSchema });

export async function getStatistics(
	http: HttpClient,
	options?: ReadOptions,
): Promise<TranscodeStatistics> {
	const response = await http.read({
		...createPostRequest("cruddb", {
			collection: "StatisticsJSONDB",
			mode: "getById",
			docID: "statistics",
		}),
		...options,
	});
	const statistics = response.parse(statisticsSchema);
	return {
		fileCount: statistics.totalFileCount,
		transcodeCount: statistics.totalTranscodeCount,
		healthCheckCount: statistics.totalHealthCheckCount,
		savedBytes: statistics.sizeDiff,
		// The viewable count excludes disabled libraries, as the tables do.
		fileCountByFilter: mapValues(
			TABLE_BY_FILTER,
			(table) =>
				statistics[`${table}ViewableCount`] ?? statistics[`${table}Count`] ?? 0,
		),
	};
}

function toCategories(slices: unknown[] = []): TranscodeCategory[] {
	const { items } = parseRows(slices, sliceSchema, ({ name, value }) => ({
		name,
		fileCount: value,
	}));
	return items.sort((first, second) => second.fileCount - first.fileCount);
}

export async function getBreakdown(
	http: HttpClient,
	options?: ReadOptions,
): Promise<TranscodeBreakdown> {
	const response = await http.read({
		...createPostRequest("stats/get-pies", { libraryId: "" }),
		// Slow on a large library before Tdarr 3.05.00.
		timeoutMs: LIBRARY_TIMEOUT_MS,
		...options,
	});
	const { video } = response.parse(piesSchema).pieStats;
	return {
		codecs: toCategories(video?.codecs),
		containers: toCategories(video?.containers),
		resolutions: toCategories(video?.resolutions),
	};
}
