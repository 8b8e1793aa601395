import { showSuccessToast } from "@palmrack/mobile/src/primitives/toast";
import { fetchMissedAlerts } from "@palmrack/mobile/src/runtime/alerts/fetch-missed-alerts";
import type { AppRuntime } from "@palmrack/mobile/src/runtime/app-runtime";
import { connectionsAtom, getSubscriptionAtom } from "@palmrack/state";
import type { RelayStandIn } from "./stand-ins/relay";

const POLL_INTERVAL_MS = 1_000;

/** Passes each payload in the webhook inbox to `relay`, and shows its alert as a toast in place of a notification. */
export function forwardWebhooks(
	runtime: AppRuntime,
	relay: RelayStandIn,
	inboxUrl: string,
): void {
	const { store } = runtime;

	async function forwardPayloads(webhookUrl: string) {
		const response = await fetch(webhookUrl);
		for (const payload of await response.json()) {
			const alert = relay.receiveWebhook(webhookUrl, payload);
			if (alert) {
				showSuccessToast(alert.title);
				await fetchMissedAlerts(runtime);
			}
		}
	}

	setInterval(() => {
		for (const { id } of store.get(connectionsAtom)) {
			const webhookUrl = store.get(getSubscriptionAtom(id))?.webhook.url;
			if (webhookUrl?.startsWith(`${inboxUrl}/v1/`)) {
				forwardPayloads(webhookUrl).catch(console.warn);
			}
		}
	}, POLL_INTERVAL_MS);
}
