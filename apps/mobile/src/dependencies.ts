import type { AccountUrls, HttpTransport, ImageContent } from "@palmrack/api";
import type { SshConnector } from "@palmrack/api/src/ssh";
import type { NetworkState, ServiceKind } from "@palmrack/models";
import type { DeviceStorage, KeyValueStore } from "@palmrack/state";
import type { AlertDependencies } from "./seams/alerts";
import type { LinkDependencies } from "./seams/links";
import type { WidgetDependencies } from "./seams/widgets";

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

/** Everything that the app needs from the device. An entry point passes it in. */
export interface AppDependencies
	extends DeviceStorage,
		AlertDependencies,
		WidgetDependencies,
		LinkDependencies {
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
}
