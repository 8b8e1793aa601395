import type { PushGateway } from "@palmrack/api";
import type { Alert, PushToken } from "@palmrack/models";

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

export interface AlertDependencies {
	notifier: Notifier;
	createPushGateway(relayUrl: string, relayDeviceId?: string): PushGateway;
}
