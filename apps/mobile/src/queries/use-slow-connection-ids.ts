import { isEqual } from "es-toolkit";
import { useEffect, useState } from "react";
import { useIsVisible } from "../hooks/use-is-visible";
import { useRuntime } from "../runtime/runtime-context";

const SAMPLE_INTERVAL_MS = 500;
const SLOW_FETCH_MS = 2_500;

/** Returns the ids of the connections that have a visible resource whose fetch has exceeded `SLOW_FETCH_MS`. */
export function useSlowConnectionIds(): string[] {
	const { queryClient } = useRuntime();
	const isVisible = useIsVisible();
	const [connectionIds, setConnectionIds] = useState<string[]>([]);

	// Sampling the cache, unlike observing `isFetching`, does not render at each poll.
	useEffect(() => {
		if (!isVisible) {
			return;
		}
		let fetchAgesMs = new Map<unknown, number>();
		const timer = setInterval(() => {
			const queries = queryClient
				.getQueryCache()
				.findAll({ type: "active", fetchStatus: "fetching" });
			fetchAgesMs = new Map(
				queries.map(({ promise }) => [
					promise,
					(fetchAgesMs.get(promise) ?? 0) + SAMPLE_INTERVAL_MS,
				]),
			);
			const slowIds = queries
				.filter(
					({ promise }) => (fetchAgesMs.get(promise) ?? 0) > SLOW_FETCH_MS,
				)
				.map(({ queryKey }) => String(queryKey[0]));
			setConnectionIds((ids) => (isEqual(ids, slowIds) ? ids : slowIds));
		}, SAMPLE_INTERVAL_MS);
		return () => clearInterval(timer);
	}, [queryClient, isVisible]);

	return connectionIds;
}
