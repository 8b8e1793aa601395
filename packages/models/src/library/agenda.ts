import { uniqBy } from "es-toolkit";
import { isQueueItemStuck, type LibraryQueueItem } from "./activity";
import {
	type CalendarDay,
	type CalendarEvent,
	getReleaseDayStart,
	groupByReleaseDay,
} from "./calendar";
import { containsTarget } from "./items";

export type AgendaStatus =
	"downloaded" | "downloading" | "stuck" | "missing" | "unreleased";

export interface AgendaEvent extends CalendarEvent {
	connectionId: string;
	status: AgendaStatus;
}

export interface AgendaSource {
	connectionId: string;
	/** Of several events with one id, the first is kept. */
	events: CalendarEvent[];
	queueItems: LibraryQueueItem[];
}

function getAgendaStatus(
	event: CalendarEvent,
	queueItems: LibraryQueueItem[],
	nowMs: number,
): AgendaStatus {
	if (event.hasFile) {
		return "downloaded";
	}
	const queueItem = queueItems.find(
		({ subject }) =>
			subject && containsTarget(subject.target, event.subject.target),
	);
	if (queueItem) {
		return isQueueItemStuck(queueItem) ? "stuck" : "downloading";
	}
	const availableAt = event.isAllDay
		? getReleaseDayStart(event)
		: event.releaseAt;
	// A cinema release yields no file.
	return event.releaseType !== "cinema" && availableAt <= nowMs
		? "missing"
		: "unreleased";
}

/** Merges the managers' events by day. The ids in the result are unique across connections. */
export function createAgenda(
	sources: AgendaSource[],
	nowMs: number,
): CalendarDay<AgendaEvent>[] {
	return groupByReleaseDay(
		sources.flatMap(({ connectionId, events, queueItems }) =>
			uniqBy(events, ({ id }) => id).map((event) => ({
				...event,
				id: `${connectionId}/${event.id}`,
				connectionId,
				status: getAgendaStatus(event, queueItems, nowMs),
			})),
		),
	);
}
