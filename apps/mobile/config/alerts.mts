import path from "node:path";
import type { ExpoConfig } from "expo/config";

export function addAlerts(
	config: ExpoConfig,
	appDirectory: string,
): ExpoConfig {
	return {
		...config,
		plugins: [
			...(config.plugins ?? []),
			// Adds the APNs entitlement. package.json excludes the module from Android, where it would link FCM.
			"expo-notifications",
			path.join(appDirectory, "plugins/with-android-notifications.js"),
		],
	};
}
