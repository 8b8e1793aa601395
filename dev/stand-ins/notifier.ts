import { type Alert, createAlertUrl, type PushToken } from "@palmrack/models";

interface NotifierState {
	hasPermission: boolean;
	isSystemSettingsOpen: boolean;
	/** Undefined stands for Android without a UnifiedPush distributor. */
	pushToken: PushToken | undefined;
}

export function createNotifier() {
	const state: NotifierState = {
		hasPermission: true,
		isSystemSettingsOpen: false,
		pushToken: { channel: "apns", deviceToken: "0".repeat(64) },
	};
	/** Every displayed alert, whether the relay pushed it or the app fetched it. */
	const notifications: Alert[] = [];
	const pressListeners = new Set<(url: string) => void>();
	return {
		state,
		notifications,
		hasPermission: async () => state.hasPermission,
		requestPermission: async () => state.hasPermission,
		async openSystemSettings() {
			state.isSystemSettingsOpen = true;
		},
		getPushToken: async () => state.pushToken,
		async displayAlert(alert: Alert) {
			notifications.push(alert);
		},
		subscribeToPresses(listener: (url: string) => void) {
			pressListeners.add(listener);
			return () => {
				pressListeners.delete(listener);
			};
		},
		pressNotification(alert: Alert) {
			for (const listener of pressListeners) {
				listener(createAlertUrl(alert));
			}
		},
	};
}
