import type { AlertEvent } from "@palmrack/models";

/** Identifies the app's own webhook among the others on a server. */
export interface WebhookRef {
	/**
	 * Becomes part of the webhook's name. It must be generated on this device
	 * and never exported, or two devices would share one webhook.
	 */
	id: string;
	url: string;
}

/**
 * `saveWebhook` and `testWebhook` fail with the reason `upstreamUnreachable`
 * when the server cannot post to `url`.
 */
export interface WebhooksCapability {
	/** Creates or updates the webhook. The server posts a Test event when `url` is new to it. */
	saveWebhook(webhook: WebhookRef, events: AlertEvent[]): Promise<void>;
	/** Makes the server post a Test event. Fails with the reason `notFound` when the webhook is absent. */
	testWebhook(webhook: WebhookRef): Promise<void>;
	/** Succeeds when the webhook is already absent. */
	removeWebhook(webhook: WebhookRef): Promise<void>;
}
