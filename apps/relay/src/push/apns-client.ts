import { once } from "node:events";
import {
	type ClientHttp2Session,
	connect,
	type OutgoingHttpHeaders,
} from "node:http2";
import { text } from "node:stream/consumers";
import { type Alert, type ApnsToken, createAlertUrl } from "@palmrack/models";
import { noop } from "es-toolkit";
import { SignJWT } from "jose";
import type { ApnsSettings } from "../settings/settings";
import { ExpiringCache } from "../utils/expiring-cache";
import {
	PUSH_TIMEOUT_MS,
	PUSH_TTL_SECONDS,
	type PushResult,
	toPushResult,
} from "./push-result";

/** APNs rejects a provider token older than 60 minutes, and a renewal within 20. */
const PROVIDER_TOKEN_LIFETIME_MS = 40 * 60 * 1000;

/** expo-notifications exposes the top-level `body` as the notification's data. */
function toApnsPayload(alert: Alert): string {
	return JSON.stringify({
		aps: {
			alert: { title: alert.title, body: alert.body },
			sound: "default",
			"thread-id": alert.connectionId,
		},
		body: { alertId: alert.id, url: createAlertUrl(alert) },
	});
}

/** Sends notifications over one long-lived HTTP/2 session, as Apple requires. */
export class ApnsClient {
	private session?: ClientHttp2Session;
	private readonly providerTokens = new ExpiringCache<Promise<string>>(
		PROVIDER_TOKEN_LIFETIME_MS,
	);

	constructor(private readonly settings: ApnsSettings) {}

	async sendAlert(
		{ deviceToken }: ApnsToken,
		alert: Alert,
	): Promise<PushResult> {
		const headers = {
			":method": "POST",
			":path": `/3/device/${deviceToken}`,
			authorization: `bearer ${await this.getProviderToken()}`,
			"apns-topic": this.settings.bundleId,
			"apns-push-type": "alert",
			"apns-collapse-id": alert.id,
			"apns-expiration": Math.floor(Date.now() / 1000) + PUSH_TTL_SECONDS,
		};
		const { status, body } = await this.sendRequest(
			headers,
			toApnsPayload(alert),
		);
		// BadDeviceToken (400) keeps the token, because a wrong APNS_ORIGIN also causes it.
		return toPushResult({
			status,
			expiredStatuses: [410],
			description: `APNs answered ${status} ${body}`,
		});
	}

	close(): void {
		this.session?.close();
	}

	private async sendRequest(headers: OutgoingHttpHeaders, payload: string) {
		const session = this.getSession();
		const signal = AbortSignal.timeout(PUSH_TIMEOUT_MS);
		try {
			const stream = session.request(headers, { signal }).end(payload);
			const [responseHeaders] = await once(stream, "response", { signal });
			return {
				status: Number(responseHeaders[":status"]),
				body: await text(stream),
			};
		} catch (error) {
			// The connection can be dead without having closed, so the retry opens a new one.
			session.destroy();
			throw error;
		}
	}

	private getSession(): ClientHttp2Session {
		if (!this.session || this.session.closed || this.session.destroyed) {
			// A session error also fails its streams, which report it.
			this.session = connect(this.settings.origin).on("error", noop);
		}
		return this.session;
	}

	private getProviderToken(): Promise<string> {
		const { keyId, teamId, privateKey } = this.settings;
		return this.providerTokens.getOrCreate(keyId, () =>
			new SignJWT()
				.setProtectedHeader({ alg: "ES256", kid: keyId })
				.setIssuer(teamId)
				.setIssuedAt()
				.sign(privateKey),
		);
	}
}
