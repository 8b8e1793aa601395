import { createServiceClient, type WebhooksCapability } from "@palmrack/api";
import type { Connection } from "@palmrack/models";
import {
	findConnection,
	getAlertEventsAtom,
	getSubscriptionAtom,
	readConnectionSecrets,
	recentAlertsAtom,
} from "@palmrack/state";

import type { AppRuntime } from "../app-runtime";
import { getLoginOptions } from "../login-options";
import { supportsAlerts } from "./alert-events";
import { findRegisteredDevice } from "./registration";
import { enqueueSyncTask } from "./sync-queue";

/** Bypasses the client registry, which has no client for a disabled or deleted connection. */
function createWebhooks(
	{ store, dependencies }: AppRuntime,
	connection: Connection,
): WebhooksCapability | undefined {
	const secrets = readConnectionSecrets(store, connection);
	return (
		secrets &&
		createServiceClient({
			...getLoginOptions(store, dependencies, connection, secrets),
			getNetworkState: () => dependencies.networkMonitor.getState(),
		}).webhooks
	);
}

/**
 * Call it before the connection's secrets are deleted. The requests continue in
 * the background, so a dead relay or server does not delay the deletion.
 */
export function removeConnectionAlerts(
	runtime: AppRuntime,
	connectionId: string,
): void {
	const { store } = runtime;
	const connection = findConnection(store, connectionId);
	if (!connection || !supportsAlerts(connection)) {
		return;
	}
	store.set(getAlertEventsAtom(connectionId), []);
	store.set(
		recentAlertsAtom,
		store
			.get(recentAlertsAtom)
			.filter((alert) => alert.connectionId !== connectionId),
	);
	const subscription = store.get(getSubscriptionAtom(connectionId));
	if (subscription) {
		const webhooks = createWebhooks(runtime, connection);
		const gateway = findRegisteredDevice(runtime)?.gateway;
		store.set(getSubscriptionAtom(connectionId), null);
		void enqueueSyncTask(store, () =>
			Promise.allSettled([
				webhooks?.removeWebhook(subscription.webhook),
				gateway?.unsubscribe(connectionId),
			]),
		);
	}
}
