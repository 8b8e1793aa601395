import { relayUrlAtom } from "@palmrack/state";
import { screen } from "@testing-library/react-native";
import { fakeFactories } from "../fake-server/registry";
import type { NotificationState } from "../fake-server/servarr/webhook-events";
import { createTestDependencies, renderApp } from "./render-app";
import { type RunningFake, startFake, startServer } from "./test-server";
import { pressRole } from "./user-actions";

type TestDependencies = ReturnType<typeof createTestDependencies>;

/** Starts the address of `relay`, which the fakes post their webhooks to. */
export function startRelayServer({ relay }: TestDependencies) {
	return startServer((request, response) => {
		relay.receiveWebhook(request.url, request.body);
		response.sendStatus(202);
	});
}

/** Opens Alerts Settings of `server`, with a relay address and every switch off. */
export async function renderAlertSettings<State>(server: RunningFake<State>) {
	const dependencies = createTestDependencies();
	const relayServer = await startRelayServer(dependencies);
	const app = await renderApp({
		services: [server],
		path: `/services/${server.kind}/alerts`,
		dependencies,
		prepare: ({ store }) => store.set(relayUrlAtom, relayServer.url),
	});
	const { relay, notifier } = dependencies;
	return {
		...app,
		server,
		relayServer,
		relay,
		notifier,
		listCalls: (method: string) =>
			relay.calls.filter((call) => call.method === method),
		listNotificationTitles: () =>
			notifier.notifications.map(({ title }) => title),
	};
}

export async function renderSonarrAlerts() {
	const server = await startFake(fakeFactories.sonarr);
	return {
		...(await renderAlertSettings(server)),
		listWebhooks: () => listAppWebhooks(server.state),
	};
}

function listAppWebhooks({ notifications = [] }: NotificationState) {
	return notifications
		.filter(({ name }) => name.startsWith("Palmrack"))
		.map((webhook) => ({
			...webhook,
			url: String(webhook.fields.find(({ name }) => name === "url")?.value),
		}));
}

export async function enableAlerts(switchName: string) {
	await pressRole("switch", switchName);
	await screen.findByRole("switch", { name: switchName, checked: true });
	await screen.findByText("Alerts active");
}

/** Returns Sonarr's Alerts Settings with grab alerts active and no notification displayed. */
export async function renderActiveAlerts() {
	const app = await renderSonarrAlerts();
	await enableAlerts("Grabs");
	// Sonarr posts a Test event when a webhook is created.
	app.notifier.notifications.length = 0;
	return app;
}
