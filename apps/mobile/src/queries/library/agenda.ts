import type { CalendarEvent, List } from "@palmrack/models";
import { createAgenda } from "@palmrack/models";
import { startOfToday } from "date-fns/startOfToday";
import { subDays } from "date-fns/subDays";
import { useConnectionsWith } from "../../hooks/use-connections";
import { useCurrentTime } from "../../hooks/use-current-time";
import type { Resource } from "../resource";
import { useResources } from "../use-resource";
import { getLibraryQueueResource, getUpcomingResource } from "./activity";

export const PAST_DAY_COUNT = 28;

function getPastReleasesResource(
	connectionId: string,
): Resource<List<CalendarEvent>> {
	return {
		connectionId,
		key: ["library", "past-releases"],
		refresh: "slow",
		hasSnapshot: true,
		fetch({ getCapability, signal }) {
			const today = startOfToday();
			const range = {
				startAt: subDays(today, PAST_DAY_COUNT).getTime(),
				endAt: today.getTime(),
			};
			return getCapability("library").listCalendarEvents(range, { signal });
		},
	};
}

/** Returns the past and upcoming releases of every manager, and the states that they came from. */
export function useAgenda() {
	const connectionIds = useConnectionsWith("library").map(({ id }) => id);
	const pastStates = useResources(connectionIds.map(getPastReleasesResource));
	const upcomingStates = useResources(connectionIds.map(getUpcomingResource));
	const queueStates = useResources(connectionIds.map(getLibraryQueueResource));
	const nowMs = useCurrentTime();
	const sources = connectionIds.map((connectionId, index) => ({
		connectionId,
		events: [pastStates[index], upcomingStates[index]].flatMap(
			(state) => state?.data?.items ?? [],
		),
		queueItems: queueStates[index]?.data?.items ?? [],
	}));
	return {
		days: createAgenda(sources, nowMs),
		states: [...pastStates, ...upcomingStates],
	};
}
