import {
	hasErrorReason,
	isRelayUnreachable,
	ServiceError,
} from "@palmrack/api";
import type { AlertEvent, Connection } from "@palmrack/models";
import {
	type AlertSubscription,
	createId,
	findConnection,
	getAlertEventsAtom,
	getSubscriptionAtom,
} from "@palmrack/state";
import { noop, xor } from "es-toolkit";
import type { AppRuntime } from "../app-runtime";
import { createServiceAccess } from "../service-access";
import { hasManualWebhook } from "./alert-events";
import { findRegisteredDevice, type RegisteredDevice } from "./registration";
import type { SubscriptionProblem } from "./status";

type DeviceGetter = () => Promise<RegisteredDevice>;

export function getWebhooks(runtime: AppRuntime, connectionId: string) {
	return createServiceAccess(runtime, connectionId).getCapability("webhooks");
}

/** True when `error` shows that something other than a relay answered. */
function isOtherServer(error: unknown): boolean {
	return (
		error instanceof ServiceError &&
		(error.reason === "notFound" || error.code !== "rejected")
	);
}

/** Does nothing for a connection that was deleted during a request. */
function storeSubscription(
	{ store }: AppRuntime,
	connectionId: string,
	subscription: AlertSubscription | null,
): void {
	if (findConnection(store, connectionId)) {
		store.set(getSubscriptionAtom(connectionId), subscription);
	}
}

/** Makes the relay accept `events`. It keeps the secret of `previous` if the relay still has it. */
async function updateRelay(
	{ gateway, relayDeviceId }: RegisteredDevice,
	connection: Connection,
	events: AlertEvent[],
	previous: AlertSubscription | null,
): Promise<AlertSubscription> {
	if (previous?.relayDeviceId === relayDeviceId) {
		if (xor(previous.events, events).length === 0) {
			return previous;
		}
		try {
			await gateway.updateEvents(connection.id, events);
			// A manual webhook holds only the URL, so other events need no update on its server.
			return hasManualWebhook(connection)
				? { ...previous, events }
				: { ...previous, events, configuredServerUrl: undefined };
		} catch (error) {
			if (!hasErrorReason(error, "notFound")) {
				throw error;
			}
		}
	}
	const webhookSecret = await gateway.subscribe(connection.id, events);
	const webhook = {
		id: previous?.webhook.id ?? createId().slice(0, 8),
		url: gateway.getWebhookUrl(webhookSecret),
	};
	return { relayDeviceId, events, webhook };
}

async function updateServer(
	runtime: AppRuntime,
	connection: Connection,
	subscription: AlertSubscription,
): Promise<SubscriptionProblem | undefined> {
	const { id, enabled, primaryUrl } = connection;
	if (
		!enabled ||
		hasManualWebhook(connection) ||
		subscription.configuredServerUrl === primaryUrl
	) {
		return undefined;
	}
	try {
		await getWebhooks(runtime, id).saveWebhook(
			subscription.webhook,
			subscription.events,
		);
		storeSubscription(runtime, id, {
			...subscription,
			configuredServerUrl: primaryUrl,
		});
		return undefined;
	} catch (error) {
		return {
			type: hasErrorReason(error, "upstreamUnreachable")
				? "serverCannotReachRelay"
				: "webhookUpdateFailed",
			error,
		};
	}
}

async function removeSubscription(
	runtime: AppRuntime,
	connectionId: string,
	subscription: AlertSubscription,
): Promise<SubscriptionProblem | undefined> {
	// The record stays until the webhook is removed, so that a later sync can retry.
	storeSubscription(runtime, connectionId, { ...subscription, events: [] });
	// Without its webhook a subscription receives nothing, so a failure needs no retry.
	await findRegisteredDevice(runtime)
		?.gateway.unsubscribe(connectionId)
		.catch(noop);
	try {
		await getWebhooks(runtime, connectionId).removeWebhook(
			subscription.webhook,
		);
		storeSubscription(runtime, connectionId, null);
		return undefined;
	} catch (error) {
		return { type: "webhookUpdateFailed", error };
	}
}

/**
 * Applies the connection's switches to the relay and to the webhook on its
 * server. A disabled connection, or one with a manual webhook, keeps its
 * subscription without events, so the URL on its server stays valid.
 */
export async function syncSubscription(
	runtime: AppRuntime,
	connection: Connection,
	getDevice: DeviceGetter,
): Promise<SubscriptionProblem | undefined> {
	const { store } = runtime;
	const eventsAtom = getAlertEventsAtom(connection.id);
	const events = connection.enabled ? store.get(eventsAtom) : [];
	const previous = store.get(getSubscriptionAtom(connection.id));
	const acceptedEvents = previous?.events ?? [];
	if (events.length === 0) {
		if (previous && connection.enabled && !hasManualWebhook(connection)) {
			return removeSubscription(runtime, connection.id, previous);
		}
		if (acceptedEvents.length === 0) {
			return undefined;
		}
	}
	try {
		const subscription = await updateRelay(
			await getDevice(),
			connection,
			events,
			previous,
		);
		storeSubscription(runtime, connection.id, subscription);
		return updateServer(runtime, connection, subscription);
	} catch (error) {
		if (isRelayUnreachable(error)) {
			return { type: "relayUnreachable", error };
		}
		// A switch that changed during the request has its own sync queued.
		if (store.get(eventsAtom) === events) {
			store.set(eventsAtom, acceptedEvents);
		}
		return {
			type: isOtherServer(error) ? "relayNotFound" : "relayRefused",
			error,
		};
	}
}
