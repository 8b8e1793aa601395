import {
	type ResourceMetrics,
	type Stream,
	type StreamSummary,
	summarizeStreams,
} from "@palmrack/models";

const RETENTION_MS = 60 * 60 * 1000;

/** Appends one sample of `streams` to the last hour of `previous`. */
export function sampleStreams(
	streams: Stream[],
	samplingReason: ResourceMetrics["samplingReason"],
	previous?: ResourceMetrics,
): ResourceMetrics {
	const now = Date.now();
	const summary = summarizeStreams(streams);
	// A server measures bandwidth differently, so its figures are not continued.
	const previousSamples = previous?.samplingReason ? previous.samples : {};
	const appendSample = (name: keyof StreamSummary) => [
		...(previousSamples[name] ?? []).filter(
			({ sampledAt }) => sampledAt > now - RETENTION_MS && sampledAt < now,
		),
		{ sampledAt: now, value: summary[name] },
	];
	return {
		samplingReason,
		samples: {
			streamCount: appendSample("streamCount"),
			transcodeCount: appendSample("transcodeCount"),
			bitsPerSecond: appendSample("bitsPerSecond"),
		},
	};
}
