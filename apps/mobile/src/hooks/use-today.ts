import { startOfToday } from "date-fns/startOfToday";
import { useTimeDependentValue } from "./use-current-time";

/** Returns today's local midnight in epoch milliseconds, and renders again when the date changes. */
export function useToday(): number {
	return useTimeDependentValue(() => startOfToday().getTime());
}
