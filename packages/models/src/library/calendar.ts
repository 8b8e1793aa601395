import type { LibrarySubject } from "./items";

export interface ReleaseTime {
	releaseAt: number;
	/** True for a movie or an album: only the UTC date of `releaseAt` has a meaning. */
	isAllDay: boolean;
}

export interface CalendarEvent extends ReleaseTime {
	id: string;
	subject: LibrarySubject;
	releaseType: "episode" | "cinema" | "digital" | "physical" | "album";
	hasFile: boolean;
}

/** Local midnights. `endAt` is exclusive. */
export interface CalendarRange {
	startAt: number;
	endAt: number;
}

export interface CalendarDay<Event> {
	/** Local midnight. */
	dayStartAt: number;
	events: Event[];
}

/** Returns the local midnight of the release day. An all-day release has the same date in every time zone. */
export function getReleaseDayStart({
	releaseAt,
	isAllDay,
}: ReleaseTime): number {
	const date = new Date(releaseAt);
	return isAllDay
		? new Date(
				date.getUTCFullYear(),
				date.getUTCMonth(),
				date.getUTCDate(),
			).getTime()
		: date.setHours(0, 0, 0, 0);
}

/** Groups by local day. Days, and the events of a day, are in chronological order. */
export function groupByReleaseDay<Event extends ReleaseTime>(
	events: Event[],
): CalendarDay<Event>[] {
	const days = new Map<number, CalendarDay<Event>>();
	const sortedEvents = [...events].sort(
		(left, right) => left.releaseAt - right.releaseAt,
	);
	for (const event of sortedEvents) {
		const dayStartAt = getReleaseDayStart(event);
		const day = days.get(dayStartAt) ?? { dayStartAt, events: [] };
		day.events.push(event);
		days.set(dayStartAt, day);
	}
	return [...days.values()].sort(
		(left, right) => left.dayStartAt - right.dayStartAt,
	);
}

/** Flattens `days` to one list row for each event. */
export function listCalendarRows<Event extends { id: string }>(
	days: CalendarDay<Event>[],
) {
	return days.flatMap(({ dayStartAt, events }) =>
		events.map((event, index) => ({
			id: event.id,
			event,
			dayStartAt,
			isFirstOfDay: index === 0,
		})),
	);
}
