export const resourceMetricNames = [
	"cpuFraction",
	"memoryFraction",
	"streamCount",
	"transcodeCount",
	"bitsPerSecond",
] as const;
export type ResourceMetricName = (typeof resourceMetricNames)[number];

export interface ResourceSample {
	sampledAt: number;
	value: number;
}

export interface ResourceMetrics {
	/** Why the app samples the streams itself. Undefined when the server reports its resources. */
	samplingReason?: "unsupported" | "subscriptionRequired";
	/** Ascending by time. A period that was not measured has no samples. */
	samples: Partial<Record<ResourceMetricName, ResourceSample[]>>;
}
