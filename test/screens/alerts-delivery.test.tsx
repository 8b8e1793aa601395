import { ServiceError } from "@palmrack/api";
import { fetchMissedAlerts } from "@palmrack/mobile/src/runtime/alerts/fetch-missed-alerts";
import { createAlertUrl } from "@palmrack/models";
import { act, screen } from "@testing-library/react-native";
import { invariant, noop, range } from "es-toolkit";
import { fakeFactories } from "../fake-server/registry";
import {
	renderActiveAlerts,
	renderAlertSettings,
} from "../support/render-alerts";
import { createTestDependencies, renderApp } from "../support/render-app";
import { startFake } from "../support/test-server";
import { pressButton, pressRole } from "../support/user-actions";

describe("fetchMissedAlerts", () => {
	test("displays an alert that was not pushed", async () => {
		const { runtime, relay, listNotificationTitles } =
			await renderActiveAlerts();
		relay.emitAlert("sonarr", { title: "Missed", pushState: "notPushed" });

		await fetchMissedAlerts(runtime);

		expect(listNotificationTitles()).toEqual(["Missed"]);
	});

	test("does not display a pushed alert again", async () => {
		const { runtime, relay, listNotificationTitles } =
			await renderActiveAlerts();
		relay.emitAlert("sonarr", { title: "Pushed", pushState: "pushed" });

		await fetchMissedAlerts(runtime);

		expect(listNotificationTitles()).toEqual(["Pushed"]);
	});

	test("displays an alert once although the relay lists it again after a restart", async () => {
		const { runtime, relay, restart, listNotificationTitles } =
			await renderActiveAlerts();
		relay.emitAlert("sonarr", { title: "Pending", pushState: "pending" });
		relay.emitAlert("sonarr", { title: "Missed", pushState: "notPushed" });
		await fetchMissedAlerts(runtime);

		const restartedApp = await restart();
		await fetchMissedAlerts(restartedApp.runtime);

		expect(listNotificationTitles()).toEqual(["Missed"]);
	});

	test("displays a pending alert after its push has failed", async () => {
		const { runtime, relay, listNotificationTitles } =
			await renderActiveAlerts();
		const alert = relay.emitAlert("sonarr", {
			title: "Late",
			pushState: "pending",
		});
		await fetchMissedAlerts(runtime);
		alert.pushState = "notPushed";

		await fetchMissedAlerts(runtime);

		expect(listNotificationTitles()).toEqual(["Late"]);
	});

	test("displays each alert of several pages once when called concurrently", async () => {
		const { runtime, relay, listNotificationTitles } =
			await renderActiveAlerts();
		const titles = range(450).map((index) => `Alert ${index}`);
		for (const title of titles) {
			relay.emitAlert("sonarr", { title, pushState: "notPushed" });
		}

		await Promise.all([fetchMissedAlerts(runtime), fetchMissedAlerts(runtime)]);

		expect(listNotificationTitles()).toEqual(titles);
	});

	test("resolves when the relay is unreachable", async () => {
		const { runtime, relay } = await renderActiveAlerts();
		relay.failure = new ServiceError("unreachable");

		await expect(fetchMissedAlerts(runtime)).resolves.toBeUndefined();
	});
});

describe("opening an alert", () => {
	test.each([
		["queue", /Queue/],
		["health", "More"],
	] as const)("selects the tab of the target %s", async (type, expectedTab) => {
		const { relay, notifier } = await renderActiveAlerts();
		const alert = relay.emitAlert("sonarr", { target: { type } });

		await act(() => notifier.pressNotification(alert));

		expect(
			await screen.findByRole("tab", { name: expectedTab }),
		).toBeSelected();
	});

	test("shows the imported item", async () => {
		const { runtime, relay, notifier } = await renderActiveAlerts();
		const library = await runtime.clients
			.getClient("sonarr")
			.library?.listItems();
		const item = library?.items[0];
		invariant(item, "The Sonarr fake has no series");
		const alert = relay.emitAlert("sonarr", {
			target: { type: "libraryItem", id: item.id },
		});

		await act(() => notifier.pressNotification(alert));

		expect(await screen.findByText("Season 1")).toBeVisible();
	});

	test("shows a new request, ready to approve", async () => {
		const { runtime, relay, notifier } = await renderAlertSettings(
			await startFake(fakeFactories.seerr),
		);
		const requests = await runtime.clients
			.getClient("seerr")
			.mediaRequests?.listRequests({ filter: "pending" });
		const request = requests?.items[0];
		invariant(request, "The Seerr fake has no pending request");
		const alert = relay.emitAlert("seerr", {
			target: { type: "request", id: request.id },
		});

		await act(() => notifier.pressNotification(alert));

		expect(
			await screen.findByRole("button", { name: /^Approve/ }),
		).toBeEnabled();
	});

	test("follows the notification that launched the app", async () => {
		const dependencies = createTestDependencies();
		dependencies.notifier.subscribeToPresses = (listener) => {
			listener(
				createAlertUrl({
					id: "1",
					connectionId: "sonarr",
					target: { type: "queue" },
				}),
			);
			return noop;
		};

		await renderApp({
			services: [await startFake(fakeFactories.sonarr)],
			dependencies,
		});

		expect(await screen.findByRole("tab", { name: /Queue/ })).toBeSelected();
	});

	test("follows a row of Recent Alerts", async () => {
		const { relay, restart } = await renderActiveAlerts();
		relay.emitAlert("sonarr", {
			title: "Grabbed Northern Lights",
			target: { type: "queue" },
		});
		await restart("/settings/alerts");

		await pressButton(/Grabbed Northern Lights/);

		expect(await screen.findByRole("tab", { name: /Queue/ })).toBeSelected();
	});

	test.each([
		[
			"a deleted connection",
			"connectionId=sonarr&type=queue",
			"Service not found",
		],
		[
			"an unknown target",
			"connectionId=sonarr&type=other",
			"This link doesn't lead anywhere",
		],
	])("explains a link to %s", async (_description, query, expectedText) => {
		await renderApp({ path: `/alerts/open?${query}` });

		expect(await screen.findByText(expectedText)).toBeVisible();
	});
});

describe("a Seerr connection", () => {
	async function renderRequestAlerts() {
		const app = await renderAlertSettings(await startFake(fakeFactories.seerr));
		await pressRole("switch", "New requests");
		await screen.findByText("Webhook URL needed");
		return app;
	}

	test("offers the webhook URL to copy", async () => {
		const { dependencies, relayServer } = await renderRequestAlerts();

		await pressButton("Copy URL");

		await screen.findByText("Copied");
		expect(await dependencies.clipboard.getText()).toContain(
			`${relayServer.url}/v1/webhooks/`,
		);
	});

	test("receives no write from the app", async () => {
		const { server } = await renderRequestAlerts();

		expect(server.requests.filter(({ method }) => method !== "GET")).toEqual(
			[],
		);
	});

	test("keeps its webhook URL when the switch is turned off and on", async () => {
		const { listCalls } = await renderRequestAlerts();
		await pressButton("Copy URL");
		await pressRole("switch", "New requests");
		await screen.findByText("Alerts off");

		await pressRole("switch", "New requests");

		await screen.findByText("Alerts active");
		expect(listCalls("subscribe")).toHaveLength(1);
	});
});
