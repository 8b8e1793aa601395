import type { ApnsToken } from "@palmrack/models";
import { withTimeout } from "es-toolkit";
import {
	addNotificationResponseReceivedListener,
	getDevicePushTokenAsync,
	getLastNotificationResponse,
	type NotificationResponse,
	setNotificationHandler,
} from "expo-notifications";

export async function requestPushToken(timeoutMs: number): Promise<ApnsToken> {
	// iOS reports neither a token nor an error while it cannot reach APNs.
	const { data } = await withTimeout(getDevicePushTokenAsync, timeoutMs);
	return { channel: "apns", deviceToken: data };
}

/** notifee becomes the notification delegate last, and forwards what it did not display to expo-notifications. */
export function observeRemoteNotifications(
	onPress: (url: unknown) => void,
): void {
	// Without a handler, iOS hides a push while the app is in the foreground.
	setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});
	const handleResponse = (response: NotificationResponse | null) =>
		onPress(response?.notification.request.content.data?.url);
	addNotificationResponseReceivedListener(handleResponse);
	handleResponse(getLastNotificationResponse());
}
