const VITALS_HISTORY_MS = 180_000;

export interface VitalsHistory<Sample> {
	latest: Sample;
	/** Oldest first, ending with `latest`. The server keeps no history, so these are the app's own polls. */
	samples: Sample[];
}

export function appendVitalsSample<Sample extends { sampledAt: number }>(
	history: VitalsHistory<Sample> | undefined,
	latest: Sample,
): VitalsHistory<Sample> {
	const samples = [...(history?.samples ?? []), latest].filter(
		({ sampledAt }) => latest.sampledAt - sampledAt <= VITALS_HISTORY_MS,
	);
	return { latest, samples };
}
