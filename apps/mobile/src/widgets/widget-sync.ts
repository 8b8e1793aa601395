import {
	connectionsAtom,
	dashboardAtom,
	preferencesAtom,
} from "@palmrack/state";
import { throttle } from "es-toolkit";
import { AppState } from "react-native";
import type { AppRuntime } from "../runtime/app-runtime";
import type { WidgetUpdater } from "./widget-updater";

const PUBLISH_INTERVAL_MS = 30_000;
/** Lets the visible screen send its requests first. */
const FIRST_FETCH_DELAY_MS = 2_000;
const FETCH_INTERVAL_MS = 5 * 60_000;

/** Fetches the widgets' data while the app is open, because no screen may be showing it. */
function createForegroundPoller(runtime: AppRuntime, updater: WidgetUpdater) {
	let timer: ReturnType<typeof setTimeout> | undefined;
	const pollWidgets = () => {
		// While the app is open, only the connection monitor retries an offline connection.
		updater
			.refreshInstalledWidgets({ skipsOffline: true })
			.catch(runtime.reportError);
		timer = setTimeout(pollWidgets, FETCH_INTERVAL_MS);
	};
	return {
		restartPolling(appState = AppState.currentState) {
			clearTimeout(timer);
			if (appState === "active") {
				timer = setTimeout(pollWidgets, FIRST_FETCH_DELAY_MS);
			}
		},
		stopPolling: () => clearTimeout(timer),
	};
}

/** Republishes the widgets when the app's data changes. Returns the function that stops it. */
export function startWidgetSync(
	runtime: AppRuntime,
	updater: WidgetUpdater,
): () => void {
	const { store, snapshots } = runtime;
	const poller = createForegroundPoller(runtime, updater);
	const publishNow = () => void updater.publishAllWidgets();
	const schedulePublish = throttle(publishNow, PUBLISH_INTERVAL_MS, {
		edges: ["trailing"],
	});
	const appStateSubscription = AppState.addEventListener(
		"change",
		(appState) => {
			poller.restartPolling(appState);
			// iOS passes through "inactive", in which a reload does not yet count against its budget.
			if (appState !== "active") {
				publishNow();
			}
		},
	);
	const disposers = [
		snapshots.subscribe(schedulePublish),
		store.sub(dashboardAtom, schedulePublish),
		// A deleted connection and the app lock must remove titles at once.
		store.sub(connectionsAtom, publishNow),
		store.sub(preferencesAtom, publishNow),
		store.sub(connectionsAtom, () => poller.restartPolling()),
		() => appStateSubscription.remove(),
		schedulePublish.cancel,
		poller.stopPolling,
	];
	schedulePublish();
	poller.restartPolling();
	return () => {
		for (const dispose of disposers) {
			dispose();
		}
	};
}
