import type { HttpTransport } from "@palmrack/api";
import type { AppDependencies } from "@palmrack/mobile/src/dependencies";
import { createShortcutQueue } from "@palmrack/mobile/src/runtime/shortcut-queue";
import type { FakeLogin } from "@palmrack/test/fake-server/fake-service";
import { DEV_LOGIN } from "../environment";
import { createDeviceLock } from "./device-lock";
import { createFileAccess, createIncomingFiles } from "./file-access";
import { createImageCache } from "./image-cache";
import { createNetworkMonitor } from "./network-monitor";
import { createNotifier } from "./notifier";
import { RelayStandIn } from "./relay";
import { createSshStandIn } from "./ssh";
import { createMemoryStorage, createSecretStore } from "./storage";
import {
	createBrowser,
	createClipboard,
	createCrashReporter,
	createShareSheet,
} from "./system-services";
import { createBackgroundScheduler, createWidgetPublisher } from "./widgets";

/** Returns in-memory dependencies. Each also exposes what a test needs to drive or inspect it. */
export function createStandIns(
	transport: HttpTransport,
	sshLogin: FakeLogin = DEV_LOGIN,
) {
	const notifier = createNotifier();
	const relay = new RelayStandIn(notifier.displayAlert);
	return {
		transport,
		sshConnector: createSshStandIn(sshLogin),
		// Without a running fake of the account service, web sign-in has no address to contact.
		accountUrls: { pinsBaseUrl: "", resourcesBaseUrl: "", signInPageUrl: "" },
		recordStorage: createMemoryStorage(),
		snapshotStorage: createMemoryStorage(),
		secretStore: createSecretStore(createMemoryStorage()),
		networkMonitor: createNetworkMonitor(),
		imageCache: createImageCache(),
		fileAccess: createFileAccess(),
		shareSheet: createShareSheet(),
		browser: createBrowser(),
		clipboard: createClipboard(),
		deviceLock: createDeviceLock(),
		notifier,
		relay,
		createPushGateway: relay.createGateway.bind(relay),
		widgetPublisher: createWidgetPublisher(),
		backgroundScheduler: createBackgroundScheduler(),
		shortcuts: createShortcutQueue(),
		...createIncomingFiles(),
		crashReporter: createCrashReporter(),
	} satisfies AppDependencies & { relay: RelayStandIn };
}
