import type {
	AccountUrls,
	HttpTransport,
	ImageContent,
	PushGateway,
	SshConnector,
} from "@palmrack/api";
import type {
	Alert,
	NetworkState,
	PushToken,
	ServiceKind,
} from "@palmrack/models";
import type { DeviceStorage, KeyValueStore } from "@palmrack/state";
import type { ShortcutSource } from "./runtime/shortcut-queue";
import type { WidgetName, WidgetTimeline } from "./widgets/widget-props";

export interface NetworkMonitor {
	/** Reads the current state from the system, never from a cache. */
	getState(): Promise<NetworkState>;
	isCellular(): boolean;
	/** Asks for the location permission that reading the SSID needs. */
	requestSsidPermission(): Promise<boolean>;
	/** Calls `listener` when the device changes network. Returns the unsubscribe function. */
	subscribe(listener: () => void): () => void;
}

/** Disk cache of the images that were downloaded through a connection. */
export interface ImageCache {
	getUri(cacheKey: string): Promise<string | undefined>;
	/** Returns the URI of the stored image. */
	storeImage(cacheKey: string, image: ImageContent): Promise<string>;
	clear(): Promise<void>;
}

export interface InputFile {
	name: string;
	sizeBytes: number;
	/** Returns up to `length` bytes from `offset`. */
	readBytes(offset: number, length: number): Promise<Uint8Array>;
	/** Removes the app's temporary copy. */
	release(): void;
}

export interface OutputFile {
	name: string;
	uri: string;
	appendBytes(bytes: Uint8Array): Promise<void>;
	remove(): void;
}

export interface FileAccess {
	/** Opens the system picker. Returns undefined when the user cancels. */
	pickFile(): Promise<InputFile | undefined>;
	createTemporaryFile(name: string): OutputFile;
	removeTemporaryFiles(): void;
}

export interface ShareSheet {
	shareUrl(url: string): Promise<void>;
	shareFile(file: OutputFile): Promise<void>;
}

export interface Browser {
	/** Resolves when the user is back in the app. */
	openUrl(url: string): Promise<void>;
	/** Closes the in-app browser where the platform permits it. */
	dismiss(): void;
}

export interface Clipboard {
	getText(): Promise<string>;
	setText(text: string): Promise<void>;
}

export interface DeviceLock {
	hasPasscode(): Promise<boolean>;
	/** Asks for biometrics, with the device passcode as the fallback. */
	authenticate(promptMessage: string): Promise<boolean>;
	/** Hides the app's content in the system's app switcher. */
	setPreviewHidden(isHidden: boolean): void;
}

export interface CrashReporter {
	/** `error` comes from `redactError`. */
	recordError(error: Error, connectionKind?: ServiceKind): void;
}

export interface Notifier {
	hasPermission(): Promise<boolean>;
	/** Shows the system prompt, unless the user has already decided. */
	requestPermission(): Promise<boolean>;
	openSystemSettings(): Promise<void>;
	/** Returns undefined when Android has no UnifiedPush distributor. Rejects when the push service issues no token. */
	getPushToken(vapidPublicKey: string): Promise<PushToken | undefined>;
	displayAlert(alert: Alert): Promise<void>;
	/** Calls `listener` with the link of each pressed notification, including one that launched the app. Returns the unsubscribe function. */
	subscribeToPresses(listener: (url: string) => void): () => void;
}

export interface WidgetPublisher {
	/** The scheme of the links that open this build of the app. */
	urlScheme: string;
	/** Returns every name where the platform does not tell which widgets are on the home screen. */
	listInstalledWidgets(): Promise<readonly WidgetName[]>;
	publishTimeline(name: WidgetName, timeline: WidgetTimeline): Promise<void>;
	/** Android calls `handler` when a widget is added or resized, and every 30 minutes. */
	setUpdateHandler(handler: (name: WidgetName) => Promise<void>): void;
}

export interface BackgroundScheduler {
	/** The system runs `task` at most every 15 minutes while the app is not in the foreground. */
	schedulePeriodicTask(task: () => Promise<void>): Promise<void>;
}

/** Everything that the app needs from the device. An entry point passes it in. */
export interface AppDependencies extends DeviceStorage {
	snapshotStorage: KeyValueStore;
	transport: HttpTransport;
	sshConnector: SshConnector;
	/** Addresses of the account service behind Plex's web sign-in. */
	accountUrls: AccountUrls;
	networkMonitor: NetworkMonitor;
	imageCache: ImageCache;
	fileAccess: FileAccess;
	shareSheet: ShareSheet;
	browser: Browser;
	clipboard: Clipboard;
	deviceLock: DeviceLock;
	crashReporter: CrashReporter;
	notifier: Notifier;
	createPushGateway(relayUrl: string, relayDeviceId?: string): PushGateway;
	/** Quick actions and Siri on iOS. Android sends its shortcuts as links. */
	shortcuts: ShortcutSource;
	/** Opens a file that another app passed with "Open with". */
	openIncomingFile(uri: string): InputFile;
	widgetPublisher: WidgetPublisher;
	backgroundScheduler: BackgroundScheduler;
}
