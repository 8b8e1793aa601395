import { type Alert, type AlertPage, alertSchema } from "@palmrack/models";
import { takeWhile } from "es-toolkit";
import * as v from "valibot";

export const PAGE_SIZE = 200;

/** A pending alert of this age becomes "notPushed", so none stays pending when its job is lost. */
export const PUSH_DEADLINE_MS = 60 * 60 * 1000;

interface AlertRow {
	id: number;
	pushState: string;
	createdAt: Date;
}

export function toAlert(row: AlertRow): Alert {
	const createdAt = row.createdAt.getTime();
	const isOverdue =
		row.pushState === "pending" && Date.now() - createdAt >= PUSH_DEADLINE_MS;
	return v.parse(alertSchema, {
		...row,
		id: String(row.id),
		createdAt,
		pushState: isOverdue ? "notPushed" : row.pushState,
	});
}

/** `items` are at most `PAGE_SIZE` alerts after `cursor`, oldest first. */
export function toAlertPage(items: Alert[], cursor: number): AlertPage {
	const settledAlerts = takeWhile(
		items,
		({ pushState }) => pushState !== "pending",
	);
	return {
		items,
		nextCursor: settledAlerts.at(-1)?.id ?? String(cursor),
		hasMore: settledAlerts.length === PAGE_SIZE,
	};
}
