import type { ExpoConfig } from "expo/config";

export function addWidgets(
	config: ExpoConfig,
	_appDirectory: string,
): ExpoConfig {
	return config;
}
