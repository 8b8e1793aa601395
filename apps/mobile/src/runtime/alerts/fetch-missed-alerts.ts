import type { Alert, AlertPage } from "@palmrack/models";
import {
	type AppStore,
	alertCursorAtom,
	deviceRegistrationAtom,
	findConnection,
	hasAlertEventsAtom,
	recentAlertsAtom,
} from "@palmrack/state";
import { orderBy, uniqBy } from "es-toolkit";
import { atom } from "jotai";
import pLimit from "p-limit";
import type { AppRuntime } from "../app-runtime";
import { findRegisteredDevice } from "./registration";

const MAX_RECENT_ALERT_COUNT = 50;

/** Two concurrent fetches would both display the same alert. */
const fetchQueueAtom = atom(() => pLimit(1));

/** `id` alone can repeat after a change of relay. */
export function getAlertKey({ id, createdAt }: Alert): string {
	return `${id}/${createdAt}`;
}

function addRecentAlerts(store: AppStore, alerts: Alert[]): void {
	const uniqueAlerts = uniqBy(
		[...alerts, ...store.get(recentAlertsAtom)],
		getAlertKey,
	);
	store.set(
		recentAlertsAtom,
		orderBy(uniqueAlerts, ["createdAt"], ["desc"]).slice(
			0,
			MAX_RECENT_ALERT_COUNT,
		),
	);
}

async function processPage(
	{ store, dependencies }: AppRuntime,
	{ items, nextCursor }: AlertPage,
): Promise<void> {
	const { notifier } = dependencies;
	const { displayedIds } = store.get(alertCursorAtom);
	const alerts = items.filter(({ connectionId }) =>
		findConnection(store, connectionId),
	);
	const missedAlerts = alerts.filter(
		({ pushState }) => pushState === "notPushed",
	);
	addRecentAlerts(store, alerts);
	store.set(alertCursorAtom, {
		cursor: nextCursor,
		displayedIds: missedAlerts.map(({ id }) => id),
	});
	if (await notifier.hasPermission()) {
		await Promise.all(
			missedAlerts
				.filter(({ id }) => !displayedIds.includes(id))
				.map((alert) => notifier.displayAlert(alert)),
		);
	}
}

async function fetchPages(runtime: AppRuntime): Promise<void> {
	const { store } = runtime;
	const device = store.get(hasAlertEventsAtom) && findRegisteredDevice(runtime);
	if (!device) {
		return;
	}
	const page = await device.gateway.listAlerts(
		store.get(alertCursorAtom).cursor,
	);
	// A registration that changed during the request has its own cursor.
	const isCurrentDevice =
		store.get(deviceRegistrationAtom)?.relayDeviceId === device.relayDeviceId;
	if (!isCurrentDevice || page.items.length === 0) {
		return;
	}
	await processPage(runtime, page);
	if (page.hasMore) {
		await fetchPages(runtime);
	}
}

/**
 * Adds the relay's new alerts to Recent Alerts, and displays those that it did
 * not push. Never rejects: the next call continues from the stored cursor.
 */
export function fetchMissedAlerts(runtime: AppRuntime): Promise<void> {
	const enqueueFetch = runtime.store.get(fetchQueueAtom);
	return enqueueFetch(() => fetchPages(runtime)).catch((error) =>
		runtime.reportError(error),
	);
}
