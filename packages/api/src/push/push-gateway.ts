import type {
	AlertEvent,
	AlertPage,
	PushToken,
	RelayInfo,
	TokenRefusal,
} from "@palmrack/models";
import type { ReadOptions } from "../http/service-request";
import { ServiceError } from "../service-error";

/** One device's access to one alert relay. Every failure is a `ServiceError`. */
export interface PushGateway {
	/** Needs no registration. */
	getRelayInfo(options?: ReadOptions): Promise<RelayInfo>;
	/**
	 * Registers the device, or replaces its token, and returns its
	 * relayDeviceId. When that differs from the previous one, the relay has none
	 * of the earlier subscriptions or alerts. Fails with a `TokenRefusedError`
	 * when the relay cannot push to `token`.
	 */
	register(token: PushToken | undefined): Promise<string>;
	/** Deletes the device with its subscriptions and alerts. */
	unregister(): Promise<void>;
	/** Returns a new webhookSecret, which replaces the connection's previous one. */
	subscribe(connectionId: string, events: AlertEvent[]): Promise<string>;
	/** Keeps the webhookSecret. Fails with the reason `notFound` without a subscription. */
	updateEvents(connectionId: string, events: AlertEvent[]): Promise<void>;
	/** Succeeds when the subscription is already absent. */
	unsubscribe(connectionId: string): Promise<void>;
	/** Lists the alerts after `cursor`, or from the oldest without one. */
	listAlerts(cursor?: string, options?: ReadOptions): Promise<AlertPage>;
	/** Returns the URL that a service posts its webhooks to. */
	getWebhookUrl(webhookSecret: string): string;
}

export class TokenRefusedError extends ServiceError {
	readonly refusal: TokenRefusal["refusal"];

	constructor({ refusal, message }: TokenRefusal) {
		super("rejected", { detail: message });
		this.refusal = refusal;
	}
}

/** True when the relay gave no decision, so the same call can succeed later. Any other failure is a refusal. */
export function isRelayUnreachable(error: unknown): boolean {
	return (
		error instanceof ServiceError &&
		["unreachable", "timeout", "tls"].includes(error.code)
	);
}
