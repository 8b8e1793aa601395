import type { ConfigContext, ExpoConfig } from "expo/config";
import { createAppConfig } from "./config/app.mts";
import { addCrashlytics } from "./config/crashlytics.mts";

export default function getConfig({ projectRoot }: ConfigContext): ExpoConfig {
	const config = createAppConfig(projectRoot, {
		name: "Palmrack",
		scheme: "palmrack",
		applicationId: "app.palmrack",
	});
	return addCrashlytics(config);
}
