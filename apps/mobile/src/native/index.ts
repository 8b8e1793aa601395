import { HttpPushGateway, PLEX_ACCOUNT_URLS } from "@palmrack/api";
import { getStringAsync, setStringAsync } from "expo-clipboard";
import { createMMKV } from "react-native-mmkv";
import type { AppDependencies } from "../dependencies";
import { backgroundScheduler } from "./background-scheduler";
import { browser } from "./browser";
import { createCrashReporter } from "./crash-reporter";
import { deviceLock } from "./device-lock";
import { fileAccess, openIncomingFile } from "./file-access";
import { imageCache } from "./image-cache";
import { createNetworkMonitor } from "./network-monitor";
import { createNotifier } from "./notifier";
import { secretStore } from "./secret-store";
import { shareSheet } from "./share-sheet";
import { createShortcuts } from "./shortcuts";
import { sshConnector } from "./ssh";
import { transport } from "./transport";
import { widgetPublisher } from "./widgets/publisher";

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
		notifier: createNotifier(),
		createPushGateway: (relayUrl, relayDeviceId) =>
			new HttpPushGateway({ relayUrl, relayDeviceId, transport }),
		widgetPublisher,
		backgroundScheduler,
		shortcuts: createShortcuts(),
		openIncomingFile,
		crashReporter: createCrashReporter(),
	};
}
