import { AppState } from "react-native";
import { fetchMissedAlerts } from "../runtime/alerts/fetch-missed-alerts";
import type { AppRuntime } from "../runtime/app-runtime";
import type { WidgetUpdater } from "./widget-updater";

/** No network events arrive in the background, so a selected host can belong to a previous network. */
function resetHostSelections({ clients, queryClient }: AppRuntime): void {
	// A reset aborts requests, such as those of a widget that was updated just before.
	const requestCount = queryClient.isFetching() + queryClient.isMutating();
	if (AppState.currentState !== "active" && requestCount === 0) {
		clients.handleNetworkChange();
	}
}

/** Call it while the entry module loads, because the system runs these handlers without mounting the app. */
export function registerBackgroundRefresh(
	runtime: AppRuntime,
	updater: WidgetUpdater,
): void {
	const { backgroundScheduler, widgetPublisher } = runtime.dependencies;
	widgetPublisher.setUpdateHandler(async (name) => {
		await updater.publishWidget(name, { isForced: true });
		resetHostSelections(runtime);
		await updater.refreshWidget(name);
	});
	backgroundScheduler
		.schedulePeriodicTask(async () => {
			resetHostSelections(runtime);
			await Promise.all([
				updater.refreshInstalledWidgets().catch(runtime.reportError),
				fetchMissedAlerts(runtime),
			]);
			runtime.snapshots.removeExpired();
		})
		.catch(runtime.reportError);
}
