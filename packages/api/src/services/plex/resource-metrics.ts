import type { ResourceSample } from "@palmrack/models";
import { groupBy, sortBy, sumBy } from "es-toolkit";
import * as v from "valibot";
import type { ResourceMetricsCapability } from "../../capabilities";
import type { HttpClient, ReadOptions } from "../../http/service-request";
import { parseRows } from "../../http/service-response";
import type { ServiceContext } from "../../service-definition";
import { sampleStreams } from "../media/sample-streams";
import { numericSchema } from "../numeric-schema";
import { parseContainer } from "./metadata";
import { createPlexStreams } from "./streams";

const SECONDS_TIMESPAN = 6;
/** Plex does not document which of these a server without Plex Pass answers. */
const UNAVAILABLE_STATUSES = [401, 403, 404];

const resourceRowSchema = v.object({
	at: numericSchema,
	hostCpuUtilization: numericSchema,
	hostMemoryUtilization: numericSchema,
});
const bandwidthRowSchema = v.object({
	at: numericSchema,
	bytes: numericSchema,
});

async function readStatistics(
	http: HttpClient,
	name: "resources" | "bandwidth",
	options?: ReadOptions,
) {
	const response = await http.read({
		path: `/statistics/${name}`,
		query: { timespan: SECONDS_TIMESPAN },
		acceptedStatuses: UNAVAILABLE_STATUSES,
		...options,
	});
	return UNAVAILABLE_STATUSES.includes(response.status)
		? undefined
		: parseContainer(response);
}

function toUtilizationSamples(
	rows: unknown[],
	field: "hostCpuUtilization" | "hostMemoryUtilization",
): ResourceSample[] {
	const { items } = parseRows(rows, resourceRowSchema, (row) => ({
		sampledAt: row.at * 1000,
		value: row[field] / 100,
	}));
	return sortBy(items, ["sampledAt"]);
}

/** Each second has one row for each account, device and network. */
function toBandwidthSamples(rows: unknown[]): ResourceSample[] {
	const { items } = parseRows(rows, bandwidthRowSchema, (row) => row);
	const samples = Object.entries(groupBy(items, (row) => row.at)).map(
		([at, secondRows]) => ({
			sampledAt: Number(at) * 1000,
			value: sumBy(secondRows, (row) => row.bytes * 8),
		}),
	);
	return sortBy(samples, ["sampledAt"]);
}

export function createPlexResourceMetrics(
	context: ServiceContext,
): ResourceMetricsCapability {
	const streams = createPlexStreams(context);
	return {
		async getMetrics(previous, options) {
			const resources = await readStatistics(
				context.http,
				"resources",
				options,
			);
			const rows = resources?.StatisticsResources ?? [];
			if (rows.length === 0) {
				const { items } = await streams.listStreams(options);
				return sampleStreams(items, "subscriptionRequired", previous);
			}
			const bandwidth = await readStatistics(
				context.http,
				"bandwidth",
				options,
			);
			return {
				samples: {
					cpuFraction: toUtilizationSamples(rows, "hostCpuUtilization"),
					memoryFraction: toUtilizationSamples(rows, "hostMemoryUtilization"),
					bitsPerSecond: toBandwidthSamples(
						bandwidth?.StatisticsBandwidth ?? [],
					),
				},
			};
		},
	};
}
