import type { ExpoConfig } from "expo/config";

export function addAlerts(
	config: ExpoConfig,
	_appDirectory: string,
): ExpoConfig {
	return config;
}
