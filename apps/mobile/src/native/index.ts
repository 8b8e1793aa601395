import { PLEX_ACCOUNT_URLS } from "@palmrack/api";
import { getStringAsync, setStringAsync } from "expo-clipboard";
import { createMMKV } from "react-native-mmkv";
import type { AppDependencies } from "../dependencies";
import { browser } from "./browser";
import { createCrashReporter } from "./crash-reporter";
import { deviceLock } from "./device-lock";
import { fileAccess } from "./file-access";
import { imageCache } from "./image-cache";
import { createNetworkMonitor } from "./network-monitor";
import { createAlertDependencies } from "./seams/alerts";
import { createLinkDependencies } from "./seams/links";
import { createWidgetDependencies } from "./seams/widgets";
import { secretStore } from "./secret-store";
import { shareSheet } from "./share-sheet";
import { sshConnector } from "./ssh";
import { transport } from "./transport";

export function createNativeDependencies(): AppDependencies {
	return {
		recordStorage: createMMKV({
			id: "records",
			recoveryStrategy: "recover-on-error",
		}),
		snapshotStorage: createMMKV({ id: "snapshots" }),
		secretStore,
		transport,
		sshConnector,
		accountUrls: PLEX_ACCOUNT_URLS,
		networkMonitor: createNetworkMonitor(),
		imageCache,
		fileAccess,
		shareSheet,
		browser,
		clipboard: {
			getText: () => getStringAsync(),
			async setText(text) {
				await setStringAsync(text);
			},
		},
		deviceLock,
		...createAlertDependencies(),
		...createWidgetDependencies(),
		...createLinkDependencies(),
		crashReporter: createCrashReporter(),
	};
}
