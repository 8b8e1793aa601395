import { hasErrorReason } from "@palmrack/api";
import {
	connectionsAtom,
	getSubscriptionAtom,
	relayUrlAtom,
} from "@palmrack/state";
import { once } from "es-toolkit";
import type { AppRuntime } from "../app-runtime";
import { supportsAlerts } from "./alert-events";
import { fetchMissedAlerts } from "./fetch-missed-alerts";
import { registerDevice } from "./registration";
import { setSubscriptionProblemAtom, subscriptionProblemsAtom } from "./status";
import { enqueueSyncTask } from "./sync-queue";
import { getWebhooks, syncSubscription } from "./sync-subscription";

async function syncSubscriptions(runtime: AppRuntime): Promise<void> {
	const { store } = runtime;
	const relayUrl = store.get(relayUrlAtom);
	if (!relayUrl) {
		return;
	}
	// The relay is contacted only if a connection needs it.
	const getDevice = once(() => registerDevice(runtime, relayUrl));
	const connections = store.get(connectionsAtom).filter(supportsAlerts);
	await Promise.all(
		connections.map(async (connection) => {
			const problem = await syncSubscription(runtime, connection, getDevice);
			store.set(setSubscriptionProblemAtom, connection.id, problem);
		}),
	);
}

/** Applies every connection's switches, then fetches. Each failure is stored in `subscriptionProblemsAtom`. */
export async function syncAlerts(runtime: AppRuntime): Promise<void> {
	await enqueueSyncTask(runtime.store, () => syncSubscriptions(runtime));
	await fetchMissedAlerts(runtime);
}

/** Makes the server post a Test event. Returns false when `subscriptionProblemsAtom` explains why it did not arrive. */
export async function sendTestAlert(
	runtime: AppRuntime,
	connectionId: string,
): Promise<boolean> {
	const { store } = runtime;
	const subscriptionAtom = getSubscriptionAtom(connectionId);
	const hasProblem = () =>
		store.get(subscriptionProblemsAtom)[connectionId] !== undefined;
	await syncAlerts(runtime);
	const subscription = store.get(subscriptionAtom);
	if (!subscription || hasProblem()) {
		return false;
	}
	try {
		await getWebhooks(runtime, connectionId).testWebhook(subscription.webhook);
		await fetchMissedAlerts(runtime);
	} catch (error) {
		if (hasErrorReason(error, "upstreamUnreachable")) {
			store.set(setSubscriptionProblemAtom, connectionId, {
				type: "serverCannotReachRelay",
				error,
			});
		} else if (hasErrorReason(error, "notFound")) {
			// The webhook was deleted on the server. Creating it again also posts a Test event.
			store.set(subscriptionAtom, {
				...subscription,
				configuredServerUrl: undefined,
			});
			await syncAlerts(runtime);
		} else {
			throw error;
		}
	}
	return !hasProblem();
}
