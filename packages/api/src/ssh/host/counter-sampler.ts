import { delay } from "es-toolkit";
import type { ReadOptions } from "../../http/service-request";

/** Counters advance in 10 ms ticks, so a shorter interval gives a coarse rate. */
const MIN_INTERVAL_MS = 500;
/** A longer interval gives an average, not a current rate. */
const MAX_INTERVAL_MS = 10_000;

export interface SamplePair<Sample> {
	previous: Sample;
	current: Sample;
}

/**
 * Returns a function that yields two samples of cumulative counters. While it
 * is polled, each call takes one sample and reuses that of the previous call.
 */
export function createCounterSampler<Sample>(
	takeSample: (options?: ReadOptions) => Promise<Sample>,
): (options?: ReadOptions) => Promise<SamplePair<Sample>> {
	let latest: { sample: Sample; takenAt: number } | undefined;

	async function takeTimedSample(options?: ReadOptions) {
		latest = { sample: await takeSample(options), takenAt: Date.now() };
		return latest;
	}

	return async (options) => {
		const previous =
			latest && Date.now() - latest.takenAt <= MAX_INTERVAL_MS
				? latest
				: await takeTimedSample(options);
		if (Date.now() - previous.takenAt < MIN_INTERVAL_MS) {
			await delay(MIN_INTERVAL_MS, options);
		}
		const current = await takeTimedSample(options);
		return { previous: previous.sample, current: current.sample };
	};
}
