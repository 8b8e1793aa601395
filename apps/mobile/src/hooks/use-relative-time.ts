import { formatRelativeTime } from "@palmrack/utils";
import { useTimeDependentValue } from "./use-current-time";

/** Returns text such as "5 minutes ago", and renders again when that text changes. */
export function useRelativeTime(
	epochMs: number | undefined,
): string | undefined {
	return useTimeDependentValue(() =>
		epochMs === undefined ? undefined : formatRelativeTime(epochMs),
	);
}
