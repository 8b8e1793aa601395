import type { CalendarEvent, MissingEntry } from "@palmrack/models";

/** An episode, an album or one release of a movie, whose date may be unannounced. */
export type DatedRow = Omit<CalendarEvent, "releaseAt"> & {
	releaseAt?: number;
};

export function toCalendarEvents({
	releaseAt,
	...row
}: DatedRow): CalendarEvent[] {
	return releaseAt === undefined ? [] : [{ ...row, releaseAt }];
}

export function toMissingEntry({
	id,
	subject,
	releaseAt,
	isAllDay,
}: Omit<DatedRow, "releaseType" | "hasFile">): MissingEntry {
	const releaseTime =
		releaseAt === undefined ? undefined : { releaseAt, isAllDay };
	return { id, subject, releaseTime, isReleased: true };
}
