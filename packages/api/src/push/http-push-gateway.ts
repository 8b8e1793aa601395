import {
	type AlertEvent,
	type AlertPage,
	alertPageSchema,
	deviceResponseSchema,
	type PushToken,
	type RelayInfo,
	relayInfoSchema,
	subscriptionResponseSchema,
} from "@palmrack/models";
import { identity } from "es-toolkit";
import { runAbortable } from "../abort";
import { appendQuery, encodeComponent, encodeJson } from "../http/encoding";
import type { ReadOptions, ServiceRequest } from "../http/service-request";
import {
	createServiceResponse,
	type ServiceResponse,
} from "../http/service-response";
import type { HttpTransport } from "../http/transport";
import type { PushGateway } from "./push-gateway";
import { mapRelayError } from "./relay-error";

const RELAY_TIMEOUT_MS = 10_000;
const UNKNOWN_DEVICE_STATUS = 401;
const CURRENT_DEVICE_PATH = "/v1/devices/current";

export interface HttpPushGatewayOptions {
	/** Base URL without a trailing slash, as `parseServiceUrl` returns it. */
	relayUrl: string;
	/** The result of an earlier `register` on the same relay. */
	relayDeviceId?: string;
	transport: HttpTransport;
}

function getSubscriptionPath(connectionId: string): string {
	return `/v1/subscriptions/${encodeComponent(connectionId)}`;
}

export class HttpPushGateway implements PushGateway {
	private readonly relayUrl: string;
	private readonly transport: HttpTransport;
	private relayDeviceId: string | undefined;

	constructor({ relayUrl, relayDeviceId, transport }: HttpPushGatewayOptions) {
		this.relayUrl = relayUrl;
		this.relayDeviceId = relayDeviceId;
		this.transport = transport;
	}

	async getRelayInfo(options?: ReadOptions): Promise<RelayInfo> {
		const response = await this.send({ path: "/v1/info", ...options });
		return response.parse(relayInfoSchema);
	}

	async register(token: PushToken | undefined): Promise<string> {
		const body = encodeJson({ token });
		if (this.relayDeviceId) {
			const { status } = await this.send({
				method: "PUT",
				path: CURRENT_DEVICE_PATH,
				body,
				acceptedStatuses: [UNKNOWN_DEVICE_STATUS],
			});
			if (status !== UNKNOWN_DEVICE_STATUS) {
				return this.relayDeviceId;
			}
		}
		const response = await this.send({
			method: "POST",
			path: "/v1/devices",
			body,
		});
		this.relayDeviceId = response.parse(deviceResponseSchema).relayDeviceId;
		return this.relayDeviceId;
	}

	async unregister(): Promise<void> {
		await this.send({
			method: "DELETE",
			path: CURRENT_DEVICE_PATH,
			acceptedStatuses: [UNKNOWN_DEVICE_STATUS],
		});
		this.relayDeviceId = undefined;
	}

	async subscribe(connectionId: string, events: AlertEvent[]): Promise<string> {
		const response = await this.send({
			method: "POST",
			path: getSubscriptionPath(connectionId),
			body: encodeJson({ events }),
		});
		return response.parse(subscriptionResponseSchema).webhookSecret;
	}

	async updateEvents(
		connectionId: string,
		events: AlertEvent[],
	): Promise<void> {
		await this.send({
			method: "PATCH",
			path: getSubscriptionPath(connectionId),
			body: encodeJson({ events }),
		});
	}

	async unsubscribe(connectionId: string): Promise<void> {
		await this.send({
			method: "DELETE",
			path: getSubscriptionPath(connectionId),
			acceptedStatuses: [UNKNOWN_DEVICE_STATUS],
		});
	}

	async listAlerts(cursor?: string, options?: ReadOptions): Promise<AlertPage> {
		const response = await this.send({
			path: "/v1/alerts",
			query: { cursor },
			...options,
		});
		return response.parse(alertPageSchema);
	}

	getWebhookUrl(webhookSecret: string): string {
		return `${this.relayUrl}/v1/webhooks/${encodeComponent(webhookSecret)}`;
	}

	private async send({
		method = "GET",
		path,
		query,
		body,
		signal,
		acceptedStatuses = [],
	}: ServiceRequest): Promise<ServiceResponse> {
		const headers = {
			accept: "application/json",
			...(body && { "content-type": body.contentType }),
			...(this.relayDeviceId && {
				authorization: `Bearer ${this.relayDeviceId}`,
			}),
		};
		const transportResponse = await runAbortable(
			{ signals: [signal], timeoutMs: RELAY_TIMEOUT_MS },
			(requestSignal) =>
				this.transport.send({
					url: this.relayUrl + appendQuery(path, query),
					method,
					headers,
					body: body?.content,
					allowSelfSigned: false,
					signal: requestSignal,
				}),
		);
		// The relay's error messages quote no secret, so there is nothing to redact.
		const response = createServiceResponse(transportResponse, identity);
		const error = acceptedStatuses.includes(response.status)
			? undefined
			: mapRelayError(response);
		if (error) {
			throw error;
		}
		return response;
	}
}
