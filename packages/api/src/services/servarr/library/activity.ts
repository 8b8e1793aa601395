import {
	type CalendarEvent,
	type CalendarRange,
	getReleaseDayStart,
	type LibraryDisk,
	type LibraryHistoryEvent,
	redactUrls,
} from "@palmrack/models";
import * as v from "valibot";
import type { LibraryCapability } from "../../../capabilities";
import { lenient } from "../../../http/service-response";
import { utcTimeSchema } from "../../../http/utc-time-schema";
import type { LibraryDialect } from "./dialect";
import {
	idSchema,
	optionalDownloadId,
	optionalQualityName,
	optionalText,
} from "./fields";
import type { ManagerApi } from "./manager-api";

const DAY_MS = 86_400_000;

const HISTORY_TYPE_PATTERNS: [RegExp, LibraryHistoryEvent["type"]][] = [
	[/^grabbed$/, "grabbed"],
	[/Imported$/, "imported"],
	[/(Failed|Incomplete)$/, "failed"],
	[/Deleted$/, "deleted"],
	[/Renamed$/, "renamed"],
	[/Ignored$/, "ignored"],
];

const diskSchema = v.pipe(
	v.object({ path: v.string(), freeSpace: v.number(), totalSpace: v.number() }),
	v.transform(
		(row): LibraryDisk => ({
			path: row.path,
			freeBytes: row.freeSpace,
			totalBytes: row.totalSpace,
		}),
	),
);

const historyRowSchema = v.looseObject({
	id: idSchema,
	eventType: v.fallback(v.string(), ""),
	sourceTitle: v.fallback(v.string(), ""),
	downloadId: optionalDownloadId,
	quality: optionalQualityName,
	date: lenient(utcTimeSchema),
	// The rest of `data` includes the download link, which contains an API key.
	data: lenient(v.object({ message: optionalText })),
});

function createHistoryEventSchema({ schemas }: LibraryDialect) {
	return v.pipe(
		historyRowSchema,
		v.transform(
			(row): LibraryHistoryEvent => ({
				id: row.id,
				type:
					HISTORY_TYPE_PATTERNS.find(([pattern]) =>
						pattern.test(row.eventType),
					)?.[1] ?? "other",
				releaseTitle: row.sourceTitle,
				subject: v.parse(lenient(schemas.subjectSchema), row),
				downloadId: row.downloadId,
				quality: row.quality,
				message: row.data?.message && redactUrls(row.data.message),
				occurredAt: row.date,
			}),
		),
	);
}

function isInRange(
	event: CalendarEvent,
	{ startAt, endAt }: CalendarRange,
): boolean {
	const localTime = event.isAllDay
		? getReleaseDayStart(event)
		: event.releaseAt;
	return localTime >= startAt && localTime < endAt;
}

export function createActivityOperations(
	api: ManagerApi,
	dialect: LibraryDialect,
) {
	const { schemas, queries } = dialect;
	return {
		async listCalendarEvents(range, options) {
			// The server compares in UTC, and an all-day date can lie up to a day outside the local range.
			const { items, skippedCount } = await api.readList(
				schemas.calendarEventsSchema,
				{
					path: "/calendar",
					query: {
						...queries.calendar,
						start: new Date(range.startAt - DAY_MS).toISOString(),
						end: new Date(range.endAt + DAY_MS).toISOString(),
					},
					...options,
				},
			);
			return {
				items: items.flat().filter((event) => isInRange(event, range)),
				skippedCount,
			};
		},
		listMissing: (cursor, options) =>
			api.readPage(schemas.missingEntrySchema, {
				path: "/wanted/missing",
				query: queries.missing,
				page: cursor,
				...options,
			}),
		listHistory: ({ cursor, itemId }, options) =>
			api.readPage(createHistoryEventSchema(dialect), {
				path: "/history",
				query: {
					...queries.history,
					sortKey: "date",
					sortDirection: "descending",
					[dialect.itemIdsField]: itemId,
				},
				page: cursor,
				...options,
			}),
		listDisks: (options) =>
			api.readList(diskSchema, { path: "/diskspace", ...options }),
	} satisfies Partial<LibraryCapability>;
}
