import { startOfToday } from "date-fns/startOfToday";
import { useState } from "react";
import { useInterval } from "usehooks-ts";

const CHECK_INTERVAL_MS = 60_000;

/** Returns today's local midnight in epoch milliseconds, and renders again when the date changes. */
export function useToday(): number {
	const [todayStartAt, setTodayStartAt] = useState(() =>
		startOfToday().getTime(),
	);
	useInterval(
		() => setTodayStartAt(startOfToday().getTime()),
		CHECK_INTERVAL_MS,
	);
	return todayStartAt;
}
