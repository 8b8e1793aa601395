import http from "node:http";
import https from "node:https";
import {
	type Alert,
	createAlertUrl,
	type WebPushToken,
} from "@palmrack/models";
import {
	generateRequestDetails,
	getVapidHeaders,
	type RequestDetails,
} from "web-push";
import type { Settings } from "../settings/settings";
import { ExpiringCache } from "../utils/expiring-cache";
import {
	PUSH_TIMEOUT_MS,
	PUSH_TTL_SECONDS,
	type PushResult,
	toPushResult,
} from "./push-result";

/** RFC 8292 advises reusing a signature. web-push makes one valid for 12 hours. */
const AUTHORIZATION_LIFETIME_MS = 60 * 60 * 1000;

/** Returns the JSON that expo-unified-push displays natively. It drops a message without a numeric `id`. */
export function toWebPushPayload(alert: Alert): string {
	return JSON.stringify({
		id: Number(alert.id),
		title: alert.title,
		body: alert.body,
		url: createAlertUrl(alert),
	});
}

/**
 * Returns the response status, and follows no redirect. web-push's own sender
 * supports only HTTPS, whereas a push host on the LAN can be plain HTTP.
 */
function sendRequest({
	endpoint,
	method,
	headers,
	body,
}: RequestDetails): Promise<number> {
	const url = new URL(endpoint);
	const client = url.protocol === "https:" ? https : http;
	const signal = AbortSignal.timeout(PUSH_TIMEOUT_MS);
	return new Promise((resolve, reject) => {
		client
			.request(url, { method, headers, signal })
			.on("response", (response) =>
				resolve(Number(response.resume().statusCode)),
			)
			.on("error", reject)
			.end(body);
	});
}

export class WebPushClient {
	private readonly authorizations = new ExpiringCache<string>(
		AUTHORIZATION_LIFETIME_MS,
	);

	constructor(private readonly vapid: Settings["vapid"]) {}

	async sendAlert(
		{ endpoint, publicKey, authSecret }: WebPushToken,
		alert: Alert,
	): Promise<PushResult> {
		const { origin } = new URL(endpoint);
		const request = generateRequestDetails(
			{ endpoint, keys: { p256dh: publicKey, auth: authSecret } },
			toWebPushPayload(alert),
			{
				headers: { Authorization: this.getAuthorization(origin) },
				TTL: PUSH_TTL_SECONDS,
				urgency: "high",
			},
		);
		const status = await sendRequest(request);
		return toPushResult({
			status,
			expiredStatuses: [404, 410],
			description: `${origin} answered ${status}`,
		});
	}

	private getAuthorization(origin: string): string {
		const { subject, publicKey, privateKey } = this.vapid;
		return this.authorizations.getOrCreate(
			origin,
			() =>
				getVapidHeaders(origin, subject, publicKey, privateKey, "aes128gcm")
					.Authorization,
		);
	}
}
