import type { ResourceMetrics } from "@palmrack/models";
import type { ReadOptions } from "../http/service-request";

export interface ResourceMetricsCapability {
	/** Returns the server's own figures, or else `previous` with one more sample of the streams. */
	getMetrics(
		previous?: ResourceMetrics,
		options?: ReadOptions,
	): Promise<ResourceMetrics>;
}
