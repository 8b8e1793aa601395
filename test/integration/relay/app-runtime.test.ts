import { createFetchTransport, HttpPushGateway } from "@palmrack/api";
import { addConnection } from "@palmrack/dev/seed";
import { createStandIns } from "@palmrack/dev/stand-ins";
import { fetchMissedAlerts } from "@palmrack/mobile/src/runtime/alerts/fetch-missed-alerts";
import { syncAlerts } from "@palmrack/mobile/src/runtime/alerts/sync-alerts";
import { createRuntime } from "@palmrack/mobile/src/runtime/app-runtime";
import { getAlertEventsAtom, relayUrlAtom } from "@palmrack/state";
import { beforeAll, expect, it, vi } from "vitest";
import { postWebhookEvent } from "../../fake-server/servarr/webhook-events";
import { createSonarrFake } from "../../fake-server/sonarr";
import { createRelayDeployment } from "../../support/relay/relay-deployment";
import { createGrabPayload } from "../../support/relay/relay-device";
import { generateLogin, startFake } from "../../support/test-server";

const CONNECTION_ID = crypto.randomUUID();

let relayUrl: string;

beforeAll(async () => {
	const deployment = await createRelayDeployment();
	relayUrl = (await deployment.startInstance()).url;
	return deployment.destroy;
});

/** Runs the app's own alert code with the production gateway. The relay has no APNs key, so it pushes nothing. */
async function enableGrabAlerts(sonarr) {
	const transport = createFetchTransport(fetch);
	const standIns = createStandIns(transport, generateLogin());
	const runtime = createRuntime({
		...standIns,
		createPushGateway: (relayUrl, relayDeviceId) =>
			new HttpPushGateway({ relayUrl, relayDeviceId, transport }),
	});
	addConnection(runtime, { ...sonarr, connection: { id: CONNECTION_ID } });
	runtime.store.set(relayUrlAtom, relayUrl);
	runtime.store.set(getAlertEventsAtom(CONNECTION_ID), ["grab"]);
	await syncAlerts(runtime);
	return { runtime, notifications: standIns.notifier.notifications };
}

it("displays a grab that the relay could not push, once", async () => {
	const sonarr = await startFake(createSonarrFake);
	const { runtime, notifications } = await enableGrabAlerts(sonarr);

	await postWebhookEvent(sonarr.state, createGrabPayload("Tidewater"));
	await vi.waitUntil(
		() => fetchMissedAlerts(runtime).then(() => notifications.length >= 2),
		10_000,
	);
	await fetchMissedAlerts(runtime);

	expect(notifications.map(({ title }) => title)).toEqual([
		"Test alert",
		"Grabbed Tidewater",
	]);
});
