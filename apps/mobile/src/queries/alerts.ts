import { connectionsAtom, hasAlertEventsAtom } from "@palmrack/state";
import { focusManager, useQuery } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { fetchMissedAlerts } from "../runtime/alerts/fetch-missed-alerts";
import { isPermissionDeniedAtom } from "../runtime/alerts/status";
import { syncAlerts } from "../runtime/alerts/sync-alerts";
import { isSyncingAlertsAtom } from "../runtime/alerts/sync-queue";
import type { AppRuntime } from "../runtime/app-runtime";
import { useRuntime } from "../runtime/runtime-context";

const FETCH_INTERVAL_MS = 60_000;

/** Syncs now, on each return to the foreground, and when a connection changes. Returns the stop function. */
function startSyncing(runtime: AppRuntime): () => void {
	const { store, dependencies } = runtime;
	const handleForeground = async () => {
		// Closing the permission prompt also returns to the foreground, and its switch has started a sync.
		if (!store.get(isSyncingAlertsAtom)) {
			void syncAlerts(runtime);
		}
		store.set(
			isPermissionDeniedAtom,
			!(await dependencies.notifier.hasPermission()),
		);
	};
	void handleForeground();
	const unsubscribeFromFocus = focusManager.subscribe(
		(isFocused) => isFocused && handleForeground(),
	);
	const unsubscribeFromConnections = store.sub(connectionsAtom, () =>
		syncAlerts(runtime),
	);
	return () => {
		unsubscribeFromFocus();
		unsubscribeFromConnections();
	};
}

/** Keeps the subscriptions current, polls for alerts in the foreground, and opens pressed notifications. */
export function useAlertMonitor(): void {
	const runtime = useRuntime();
	const router = useRouter();
	useQuery({
		queryKey: ["missed-alerts"],
		queryFn: () => fetchMissedAlerts(runtime).then(() => null),
		enabled: useAtomValue(hasAlertEventsAtom),
		refetchInterval: FETCH_INTERVAL_MS,
		notifyOnChangeProps: [],
	});
	useEffect(() => startSyncing(runtime), [runtime]);
	useEffect(
		() =>
			runtime.dependencies.notifier.subscribeToPresses((url) =>
				router.push({
					pathname: "/alerts/open",
					params: Object.fromEntries(new URL(url).searchParams),
				}),
			),
		[runtime, router],
	);
}
