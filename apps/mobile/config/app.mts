import path from "node:path";
import type { ExpoConfig } from "expo/config";
import { addAlerts } from "./alerts.mts";
import { addLinks } from "./links.mts";
import { addWidgets } from "./widgets.mts";

interface AppIdentity {
	name: string;
	scheme: string;
	applicationId: string;
}

const DARK_BACKGROUND = "#242120";
const LIGHT_BACKGROUND = "#efefef";

function createBaseConfig(
	appDirectory: string,
	{ name, scheme, applicationId }: AppIdentity,
): ExpoConfig {
	const resolvePath = (relativePath: string) =>
		path.join(appDirectory, relativePath);
	return {
		name,
		slug: "palmrack",
		version: "1.0.0",
		scheme,
		platforms: ["ios", "android"],
		icon: resolvePath("assets/icon.png"),
		userInterfaceStyle: "automatic",
		updates: { enabled: false },
		ios: {
			bundleIdentifier: applicationId,
			supportsTablet: true,
			entitlements: { "com.apple.developer.networking.wifi-info": true },
			infoPlist: {
				// NSAllowsLocalNetworking would override this key, and it excludes VPN addresses and DNS names.
				NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
				NSLocalNetworkUsageDescription:
					"Palmrack connects to the servers on your home network.",
			},
		},
		android: {
			package: applicationId,
			adaptiveIcon: {
				foregroundImage: resolvePath("assets/adaptive-icon.png"),
				monochromeImage: resolvePath("assets/adaptive-icon.png"),
				backgroundColor: DARK_BACKGROUND,
			},
			permissions: ["android.permission.ACCESS_WIFI_STATE"],
			blockedPermissions: [
				"android.permission.READ_EXTERNAL_STORAGE",
				"android.permission.WRITE_EXTERNAL_STORAGE",
				"android.permission.DOWNLOAD_WITHOUT_NOTIFICATION",
				"android.permission.READ_MEDIA_IMAGES",
				"android.permission.SYSTEM_ALERT_WINDOW",
			],
		},
		plugins: [
			["expo-router", { sitemap: false }],
			"expo-secure-store",
			[
				"expo-local-authentication",
				{ faceIDPermission: "Palmrack uses Face ID for its app lock." },
			],
			"expo-web-browser",
			"react-native-quick-crypto",
			[
				"expo-location",
				{
					locationWhenInUsePermission:
						"Palmrack reads the Wi-Fi name to choose your server's home address. It never uses your position.",
					locationAlwaysAndWhenInUsePermission: false,
					locationAlwaysPermission: false,
					motionUsagePermission: false,
				},
			],
			[
				"expo-splash-screen",
				{
					image: resolvePath("assets/splash-icon.png"),
					imageWidth: 180,
					backgroundColor: LIGHT_BACKGROUND,
					dark: { backgroundColor: DARK_BACKGROUND },
				},
			],
			resolvePath("plugins/with-http-client.js"),
			resolvePath("plugins/with-network-security.js"),
			resolvePath("plugins/with-self-signed-trust.js"),
		],
		experiments: { typedRoutes: true, reactCompiler: true },
	};
}

/** `appDirectory` is the path of apps/mobile, so that dev/ can reuse the assets and plugins. */
export function createAppConfig(
	appDirectory: string,
	identity: AppIdentity,
): ExpoConfig {
	return [addAlerts, addWidgets, addLinks].reduce(
		(config, addFeature) => addFeature(config, appDirectory),
		createBaseConfig(appDirectory, identity),
	);
}
