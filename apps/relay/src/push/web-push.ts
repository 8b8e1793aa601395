import {
	type Alert,
	createAlertUrl,
	type WebPushToken,
} from "@palmrack/models";
import { generateRequestDetails } from "web-push";
import type { Settings } from "../settings/settings";
import {
	PUSH_TIMEOUT_MS,
	PUSH_TTL_SECONDS,
	type PushResult,
	toPushResult,
} from "./push-result";

/** Returns the JSON that expo-unified-push displays natively. It drops a message without a numeric `id`. */
export function toWebPushPayload(alert: Alert): string {
	return JSON.stringify({
		id: Number(alert.id),
		title: alert.title,
		body: alert.body,
		url: createAlertUrl(alert),
	});
}

export async function sendWebPush(
	{ endpoint, publicKey, authSecret }: WebPushToken,
	alert: Alert,
	vapidDetails: Settings["vapid"],
): Promise<PushResult> {
	const { method, headers, body } = generateRequestDetails(
		{ endpoint, keys: { p256dh: publicKey, auth: authSecret } },
		toWebPushPayload(alert),
		{ vapidDetails, TTL: PUSH_TTL_SECONDS, urgency: "high" },
	);
	// The library's own sender supports only HTTPS, and a push host on the LAN can be plain HTTP.
	const response = await fetch(endpoint, {
		method,
		headers,
		body,
		// A redirect could lead to a host that is not in PUSH_ORIGINS.
		redirect: "manual",
		signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
	});
	await response.body?.cancel();
	return toPushResult({
		status: response.status,
		expiredStatuses: [404, 410],
		description: `${new URL(endpoint).origin} answered ${response.status}`,
	});
}
