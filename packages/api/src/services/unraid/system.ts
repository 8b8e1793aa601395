import type { NasHost, NasVitals } from "@palmrack/models";
import * as v from "valibot";
import type { ReadOptions } from "../../http/service-request";
import { lenient } from "../../http/service-response";
import { utcTimeSchema } from "../../http/utc-time-schema";
import { numericSchema } from "../numeric-schema";
import { sendQuery } from "./graphql";
import type { UnraidContext } from "./versions";

const HOST_QUERY = "query Host { info { os { hostname uptime } } }";
// `metrics.temperature` is omitted: it spins up drives in standby before API 4.37.6.
const VITALS_QUERY =
	"query Vitals { metrics { cpu { percentTotal } memory { total available } } }";

const hostSchema = v.object({
	info: v.object({
		os: v.object({
			hostname: lenient(v.string()),
			uptime: lenient(utcTimeSchema),
		}),
	}),
});
const vitalsSchema = v.object({
	metrics: v.object({
		cpu: v.object({ percentTotal: v.number() }),
		memory: v.object({ total: numericSchema, available: numericSchema }),
	}),
});

export async function getHost(
	{ http, getProbedStatus }: UnraidContext,
	options?: ReadOptions,
): Promise<NasHost> {
	const { info } = await sendQuery(http, HOST_QUERY, hostSchema, options);
	const { version } = await getProbedStatus();
	// `uptime` is the boot time, not a duration.
	return { hostname: info.os.hostname, bootedAt: info.os.uptime, version };
}

export async function getVitals(
	{ http, assertFeature }: UnraidContext,
	options?: ReadOptions,
): Promise<NasVitals> {
	await assertFeature("metrics");
	const { metrics } = await sendQuery(
		http,
		VITALS_QUERY,
		vitalsSchema,
		options,
	);
	return {
		sampledAt: Date.now(),
		cpuUsage: metrics.cpu.percentTotal / 100,
		// The schema's `used` includes the page cache.
		memoryUsedBytes: metrics.memory.total - metrics.memory.available,
		memoryTotalBytes: metrics.memory.total,
	};
}
