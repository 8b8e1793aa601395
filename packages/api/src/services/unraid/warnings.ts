import type { List, NasWarning } from "@palmrack/models";
import * as v from "valibot";
import type { HttpClient, ReadOptions } from "../../http/service-request";
import { lenient, parseRows, rowsSchema } from "../../http/service-response";
import { utcTimeSchema } from "../../http/utc-time-schema";
import { sendMutation, sendQuery } from "./graphql";

/** The server applies `limit` before `importance`, so it counts unread notifications of every importance. */
const SCAN_LIMIT = 1000;
const MAX_ROWS_PER_IMPORTANCE = 50;

// One list for each importance, so that recent notices cannot displace an older alert.
const WARNINGS_QUERY = `query Warnings {
	notifications {
		alerts: list(filter: { type: UNREAD, importance: ALERT, offset: 0, limit: ${SCAN_LIMIT} }) { ...Fields }
		warnings: list(filter: { type: UNREAD, importance: WARNING, offset: 0, limit: ${SCAN_LIMIT} }) { ...Fields }
		notices: list(filter: { type: UNREAD, importance: INFO, offset: 0, limit: 10 }) { ...Fields }
	}
}
fragment Fields on Notification { id title subject description importance timestamp }`;
const DISMISS_MUTATION =
	"mutation DismissWarning($id: PrefixedID!) { archiveNotification(id: $id) { id } }";

/** Matches the "Warning [TOWER] - " that Unraid's own scripts put before a subject. */
const SUBJECT_PREFIX_PATTERN = /^(Notice|Warning|Alert) \[[^\]]*\] - /;

const SEVERITIES: Record<string, NasWarning["severity"]> = {
	ALERT: "error",
	WARNING: "warning",
	INFO: "notice",
};

const warningsSchema = v.object({
	notifications: v.object({
		alerts: rowsSchema,
		warnings: rowsSchema,
		notices: rowsSchema,
	}),
});
const textSchema = v.fallback(v.string(), "");
const notificationSchema = v.object({
	id: v.string(),
	title: textSchema,
	subject: textSchema,
	description: textSchema,
	importance: textSchema,
	timestamp: lenient(utcTimeSchema),
});

export async function listWarnings(
	http: HttpClient,
	options?: ReadOptions,
): Promise<List<NasWarning>> {
	const { notifications } = await sendQuery(
		http,
		WARNINGS_QUERY,
		warningsSchema,
		options,
	);
	const { alerts, warnings, notices } = notifications;
	return parseRows(
		[alerts, warnings, notices].flatMap((rows) =>
			rows.slice(0, MAX_ROWS_PER_IMPORTANCE),
		),
		notificationSchema,
		(row) => ({
			id: row.id,
			severity: SEVERITIES[row.importance] ?? "warning",
			title: row.subject.replace(SUBJECT_PREFIX_PATTERN, "") || row.title,
			description: row.description.replaceAll("<br>", "\n") || undefined,
			createdAt: row.timestamp,
		}),
	);
}

export function dismissWarning(
	http: HttpClient,
	warningId: string,
): Promise<void> {
	return sendMutation(http, DISMISS_MUTATION, { id: warningId });
}
