import notifee, {
	AndroidStyle,
	AuthorizationStatus,
	type Event,
	EventType,
	type NotificationSettings,
} from "@notifee/react-native";
import { type Alert, createAlertUrl } from "@palmrack/models";
import { escape as escapeHtml } from "es-toolkit";
import { t } from "i18next";
import { Linking, Platform } from "react-native";
import type { Notifier } from "../../dependencies";
import { createPressEmitter } from "./press-emitter";

const PUSH_TOKEN_TIMEOUT_MS = 10_000;

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
	return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function displayAlert(alert: Alert): Promise<void> {
	const channelId = await notifee.createChannel({
		id: "alerts",
		name: t("alerts.title"),
	});
	// Only on Android does notifee parse the text as HTML.
	const [title, body] = [alert.title, alert.body].map((text) =>
		Platform.OS === "android" ? escapeHtml(text) : text,
	);
	await notifee.displayNotification({
		id: alert.id,
		title,
		body,
		data: { url: createAlertUrl(alert) },
		android: {
			channelId,
			smallIcon: "notification_icon",
			// Without a press action, a press does not open the app.
			pressAction: { id: "default" },
			timestamp: alert.createdAt,
			showTimestamp: true,
			...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
		},
		ios: { sound: "default", threadId: alert.connectionId },
	});
}

/** Each push library is linked on one platform, and importing it on the other throws. */
function importPushChannel() {
	return Platform.OS === "ios" ? import("./apns") : import("./unified-push");
}

function observePresses(onPress: (url: unknown) => void): void {
	const handleEvent = async ({ type, detail }: Event) => {
		if (type === EventType.PRESS) {
			onPress(detail.notification?.data?.url);
		}
	};
	notifee.onForegroundEvent(handleEvent);
	notifee.onBackgroundEvent(handleEvent);
	if (Platform.OS === "ios") {
		void import("./apns").then((apns) =>
			apns.observeRemoteNotifications(onPress),
		);
	} else {
		// A UnifiedPush notification needs no listener, because its intent opens the link.
		void notifee
			.getInitialNotification()
			.then((initial) => onPress(initial?.notification.data?.url));
	}
}

export function createNotifier(): Notifier {
	const { emitPress, subscribeToPresses } = createPressEmitter();
	observePresses(emitPress);
	return {
		hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
		requestPermission: () => notifee.requestPermission().then(isAuthorized),
		openSystemSettings: () =>
			Platform.OS === "ios"
				? Linking.openSettings()
				: notifee.openNotificationSettings(),
		async getPushToken(vapidPublicKey) {
			const { requestPushToken } = await importPushChannel();
			return requestPushToken(PUSH_TOKEN_TIMEOUT_MS, vapidPublicKey);
		},
		displayAlert,
		subscribeToPresses,
	};
}
