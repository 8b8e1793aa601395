import {
	type PushGateway,
	type ServiceError,
	TokenRefusedError,
} from "@palmrack/api";
import type {
	Alert,
	AlertPage,
	PushToken,
	TokenRefusal,
} from "@palmrack/models";
import { PAGE_SIZE, toAlertPage } from "@palmrack/relay/src/alert/alert-page";
import { createTestAlert } from "@palmrack/relay/src/webhook/payloads/test-alert";
import {
	toAlertContent,
	webhookPayloadSchema,
} from "@palmrack/relay/src/webhook/payloads/webhook-payload";
import { createId } from "@palmrack/state";
import * as v from "valibot";

interface GatewayCall {
	method: keyof PushGateway;
	args: unknown[];
	relayUrl: string;
	relayDeviceId: string | undefined;
}

/** An in-memory relay for one device. Its gateways record their calls. */
export class RelayStandIn {
	readonly calls: GatewayCall[] = [];
	/** While set, every call fails with this error. */
	failure: ServiceError | undefined;
	/** While set, `register` refuses every push token. */
	tokenRefusal: TokenRefusal["refusal"] | undefined;
	private alerts: Alert[] = [];
	// Ids start from the clock, so they exceed a cursor that was stored before a reload.
	private lastAlertId = Date.now();
	private isDeviceDeleted = false;
	private pushToken: PushToken | undefined;
	private readonly pushAlert: (alert: Alert) => void;

	constructor(pushAlert: (alert: Alert) => void) {
		this.pushAlert = pushAlert;
	}

	/** Emits a test alert, with `fields` overriding its own. */
	emitAlert(connectionId: string, fields: Partial<Alert> = {}): Alert {
		const alert: Alert = {
			...createTestAlert(),
			id: String(++this.lastAlertId),
			connectionId,
			createdAt: Date.now(),
			pushState: this.pushToken ? "pushed" : "notPushed",
			...fields,
		};
		this.alerts.push(alert);
		if (alert.pushState === "pushed") {
			this.pushAlert(alert);
		}
		return alert;
	}

	/** Emits the alert that the real relay derives from a service's `payload`. */
	receiveWebhook(webhookUrl: string, payload: unknown): Alert | undefined {
		const [, connectionId = ""] =
			/\/webhooks\/([\w-]+)\./.exec(webhookUrl) ?? [];
		const content = toAlertContent(v.parse(webhookPayloadSchema, payload));
		return content && this.emitAlert(connectionId, content);
	}

	/** Stands for the loss of the relay's database. */
	deleteAllData(): void {
		this.isDeviceDeleted = true;
		this.alerts = [];
		this.lastAlertId = 0;
	}

	createGateway(relayUrl: string, storedDeviceId?: string): PushGateway {
		let relayDeviceId = storedDeviceId;
		const recordCall = async (
			method: keyof PushGateway,
			...args: unknown[]
		) => {
			this.calls.push({ method, args, relayUrl, relayDeviceId });
			if (this.failure) {
				throw this.failure;
			}
		};
		return {
			getRelayInfo: async () => {
				await recordCall("getRelayInfo");
				return { vapidPublicKey: "", hasApnsKey: true };
			},
			register: async (token) => {
				await recordCall("register", token);
				relayDeviceId = this.registerDevice(relayDeviceId, token);
				return relayDeviceId;
			},
			unregister: () => recordCall("unregister"),
			subscribe: async (connectionId, events) => {
				await recordCall("subscribe", connectionId, events);
				// The secret contains `connectionId`, so it stays valid after a reload.
				return `${connectionId}.${createId()}`;
			},
			updateEvents: (connectionId, events) =>
				recordCall("updateEvents", connectionId, events),
			unsubscribe: (connectionId) => recordCall("unsubscribe", connectionId),
			listAlerts: async (cursor) => {
				await recordCall("listAlerts", cursor);
				return this.getAlertPage(Number(cursor ?? 0));
			},
			getWebhookUrl: (webhookSecret) =>
				`${relayUrl}/v1/webhooks/${webhookSecret}`,
		};
	}

	private registerDevice(
		relayDeviceId: string | undefined,
		token: PushToken | undefined,
	): string {
		if (token && this.tokenRefusal) {
			throw new TokenRefusedError({ refusal: this.tokenRefusal, message: "" });
		}
		const knownDeviceId = this.isDeviceDeleted ? undefined : relayDeviceId;
		this.isDeviceDeleted = false;
		this.pushToken = token;
		return knownDeviceId ?? createId();
	}

	private getAlertPage(cursor: number): AlertPage {
		const items = this.alerts.filter(({ id }) => Number(id) > cursor);
		return toAlertPage(items.slice(0, PAGE_SIZE), cursor);
	}
}
