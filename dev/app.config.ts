import path from "node:path";
import type { ConfigContext, ExpoConfig } from "expo/config";
import { createAppConfig } from "../apps/mobile/config/app.mts";

export default function getConfig({ projectRoot }: ConfigContext): ExpoConfig {
	const config = createAppConfig(path.join(projectRoot, "../apps/mobile"), {
		name: "Palmrack (Dev)",
		scheme: "palmrack-dev",
		applicationId: "app.palmrack.dev",
	});
	return {
		...config,
		platforms: ["ios", "android", "web"],
		// Route types are generated from apps/mobile, which owns the routes.
		experiments: { ...config.experiments, typedRoutes: false },
	};
}
