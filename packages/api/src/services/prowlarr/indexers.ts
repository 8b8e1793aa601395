import type {
	Indexer,
	IndexerStats,
	IndexerTestResult,
	List,
	ServiceFailure,
} from "@palmrack/models";
import { sortBy } from "es-toolkit";
import * as v from "valibot";
import type { IndexersCapability } from "../../capabilities";
import { encodeJson } from "../../http/encoding";
import { readErrorMessage } from "../../http/response-error";
import {
	type HttpClient,
	RELEASE_SEARCH_TIMEOUT_MS,
	type ReadOptions,
	type ServiceRequest,
} from "../../http/service-request";
import {
	parseRows,
	rowsSchema,
	type ServiceResponse,
} from "../../http/service-response";
import { toDownloadProtocol } from "../servarr/definition";
import {
	API_PATH,
	indexerSchema,
	indexerStatsSchema,
	indexerStatusSchema,
	statsResponseSchema,
	testResultSchema,
	validationFailuresSchema,
} from "./schemas";

const DAY_MS = 86_400_000;

async function listIndexers(
	http: HttpClient,
	options?: ReadOptions,
): Promise<List<Indexer>> {
	// The `status` property of an indexer is never filled.
	const [indexerResponse, statusResponse] = await Promise.all([
		http.read({ path: `${API_PATH}/indexer`, ...options }),
		http.read({ path: `${API_PATH}/indexerstatus`, ...options }),
	]);
	const statuses = parseRows(
		statusResponse.parse(rowsSchema),
		indexerStatusSchema,
		(row) => [row.indexerId, row] as const,
	);
	const statusesByIndexerId = new Map(statuses.items);
	const { items, skippedCount } = parseRows(
		indexerResponse.parse(rowsSchema),
		indexerSchema,
		(row) => ({
			id: String(row.id),
			name: row.name,
			protocol: toDownloadProtocol(row.protocol),
			privacy: row.privacy,
			isEnabled: row.enable,
			retryAt: statusesByIndexerId.get(row.id)?.disabledTill,
			firstFailedAt: statusesByIndexerId.get(row.id)?.initialFailure,
		}),
	);
	return {
		items: sortBy(items, [({ name }) => name.toLowerCase()]),
		skippedCount,
	};
}

async function listStats(
	http: HttpClient,
	dayCount: number,
	options?: ReadOptions,
): Promise<List<IndexerStats>> {
	const response = await http.read({
		path: `${API_PATH}/indexerstats`,
		query: {
			startDate: new Date(Date.now() - dayCount * DAY_MS).toISOString(),
			endDate: new Date().toISOString(),
		},
		...options,
	});
	return parseRows(
		response.parse(statsResponseSchema).indexers,
		indexerStatsSchema,
		(row) => ({
			id: String(row.indexerId ?? row.indexerName),
			name: row.indexerName,
			queryCount: row.numberOfQueries + row.numberOfRssQueries,
			failedQueryCount:
				row.numberOfFailedQueries + row.numberOfFailedRssQueries,
			grabCount: row.numberOfGrabs,
			averageResponseMs: row.averageResponseTime,
		}),
	);
}

/** A test is a write, because its outcome blocks or unblocks the indexer. A failed test answers 400 with an array. */
async function runTest(
	http: HttpClient,
	request: ServiceRequest,
): Promise<ServiceResponse> {
	const response = await http.write({
		...request,
		method: "POST",
		acceptedStatuses: [400],
		timeoutMs: RELEASE_SEARCH_TIMEOUT_MS,
	});
	if (response.status === 400 && !Array.isArray(response.getJson())) {
		throw response.toError("http", { detail: readErrorMessage(response) });
	}
	return response;
}

function toTestFailure(
	response: ServiceResponse,
	failures: v.InferOutput<typeof validationFailuresSchema>,
): ServiceFailure {
	const detail = failures.map(({ errorMessage }) => errorMessage).join(" ");
	return response.toError("rejected", { detail }).toFailure();
}

async function testIndexer(
	http: HttpClient,
	indexerId: string,
): Promise<IndexerTestResult> {
	const indexerResponse = await http.read({
		path: `${API_PATH}/indexer/${Number(indexerId)}`,
	});
	const response = await runTest(http, {
		path: `${API_PATH}/indexer/test`,
		body: encodeJson(indexerResponse.parse(v.looseObject({ id: v.number() }))),
	});
	if (response.status !== 400) {
		return { indexerId };
	}
	return {
		indexerId,
		failure: toTestFailure(response, response.parse(validationFailuresSchema)),
	};
}

async function testAllIndexers(http: HttpClient): Promise<IndexerTestResult[]> {
	const response = await runTest(http, { path: `${API_PATH}/indexer/testall` });
	return parseRows(response.parse(rowsSchema), testResultSchema, (row) => ({
		indexerId: String(row.id),
		failure: row.isValid
			? undefined
			: toTestFailure(response, row.validationFailures),
	})).items;
}

export function createIndexerMethods(
	http: HttpClient,
): Omit<IndexersCapability, "searchReleases" | "grabRelease"> {
	return {
		listIndexers: (options) => listIndexers(http, options),
		listStats: (dayCount, options) => listStats(http, dayCount, options),
		testIndexer: (indexerId) => testIndexer(http, indexerId),
		testAllIndexers: () => testAllIndexers(http),
		async setIndexerEnabled(indexerId, isEnabled) {
			await http.write({
				method: "PUT",
				path: `${API_PATH}/indexer/bulk`,
				body: encodeJson({ ids: [Number(indexerId)], enable: isEnabled }),
			});
		},
	};
}
