import { formatRelativeTime } from "@palmrack/utils";
import { useSyncExternalStore } from "react";

const UPDATE_INTERVAL_MS = 30_000;

function subscribeToClock(onTick: () => void): () => void {
	const timer = setInterval(onTick, UPDATE_INTERVAL_MS);
	return () => clearInterval(timer);
}

/** Returns text such as "5 minutes ago", and renders again when that text changes. */
export function useRelativeTime(
	epochMs: number | undefined,
): string | undefined {
	return useSyncExternalStore(subscribeToClock, () =>
		epochMs === undefined ? undefined : formatRelativeTime(epochMs),
	);
}
