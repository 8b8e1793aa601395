import { Inject, Injectable, type OnApplicationShutdown } from "@nestjs/common";
import type { Alert, PushToken, TokenRefusal } from "@palmrack/models";
import { invariant } from "es-toolkit";
import { SETTINGS, type Settings } from "../settings/settings";
import { ApnsClient } from "./apns-client";
import type { PushResult } from "./push-result";
import { WebPushClient } from "./web-push-client";

/** Selects the channel for a token, within what the operator's settings permit. */
@Injectable()
export class PushService implements OnApplicationShutdown {
	private readonly webPushClient: WebPushClient;
	private readonly apnsClient?: ApnsClient;

	constructor(@Inject(SETTINGS) private readonly settings: Settings) {
		this.webPushClient = new WebPushClient(settings.vapid);
		this.apnsClient = settings.apns && new ApnsClient(settings.apns);
	}

	findRefusal(token: PushToken): TokenRefusal | undefined {
		if (token.channel === "apns") {
			return this.apnsClient
				? undefined
				: {
						refusal: "apnsKeyMissing",
						message: "The relay has no APNS_KEY_FILE",
					};
		}
		const { origin, host, username, password } = new URL(token.endpoint);
		// `fetch` rejects a URL with credentials, and its error would put the endpoint in the log.
		const isListed =
			this.settings.pushOrigins.includes(origin) && !username && !password;
		return isListed
			? undefined
			: {
					refusal: "pushHostNotListed",
					message: `The relay's PUSH_ORIGINS does not list ${host}`,
				};
	}

	/** Rejects when the push failed and can be retried. */
	async pushAlert(token: PushToken, alert: Alert): Promise<PushResult> {
		// The settings can have changed since the token was stored.
		const refusal = this.findRefusal(token);
		if (refusal) {
			return { outcome: "refused", description: refusal.message };
		}
		if (token.channel === "webPush") {
			return this.webPushClient.sendAlert(token, alert);
		}
		invariant(
			this.apnsClient,
			"findRefusal accepted an APNs token without apnsClient",
		);
		return this.apnsClient.sendAlert(token, alert);
	}

	onApplicationShutdown(): void {
		this.apnsClient?.close();
	}
}
