import type { ExpoConfig } from "expo/config";

export function addLinks(
	config: ExpoConfig,
	_appDirectory: string,
): ExpoConfig {
	return config;
}
