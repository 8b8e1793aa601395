import { ServiceError } from "@palmrack/api";
import { fetchMissedAlerts } from "@palmrack/mobile/src/runtime/alerts/fetch-missed-alerts";
import { isSyncingAlertsAtom } from "@palmrack/mobile/src/runtime/alerts/sync-queue";
import { isAuthenticatedAtom } from "@palmrack/mobile/src/runtime/app-lock";
import type { AppRuntime } from "@palmrack/mobile/src/runtime/app-runtime";
import {
	deleteAllData,
	deleteConnection,
	setConnectionEnabled,
} from "@palmrack/mobile/src/runtime/connection-lifecycle";
import {
	exportSettings,
	findConnection,
	type KeyValueStore,
	preferencesAtom,
} from "@palmrack/state";
import { screen, waitFor } from "@testing-library/react-native";
import { invariant, noop } from "es-toolkit";
import { leaveAppFor } from "../support/app-state";
import {
	renderActiveAlerts,
	renderSonarrAlerts,
	startRelayServer,
} from "../support/render-alerts";
import { renderApp } from "../support/render-app";
import { enterText, pressButton, pressRole } from "../support/user-actions";

function serializeStorage(storage: KeyValueStore): string {
	return storage
		.getAllKeys()
		.map((key) => `${key}=${storage.getString(key)}`)
		.join("\n");
}

function disableSonarr(runtime: AppRuntime): void {
	const connection = findConnection(runtime.store, "sonarr");
	invariant(connection, 'The connection "sonarr" is absent');
	setConnectionEnabled(runtime, connection, false);
}

async function enterRelayAddress(address: string) {
	await pressButton(/Relay address/i);
	await enterText("Relay address", address);
	await pressButton("Save");
}

describe("the relay address", () => {
	test("has no default, and is normalised when entered", async () => {
		await renderApp({ path: "/settings" });
		await pressButton(/^Alerts/);

		await enterRelayAddress("relay.example.com/");

		expect(await screen.findByText("https://relay.example.com")).toBeVisible();
	});

	test.each(["not an address", "https://name:password@relay.example.com"])(
		"rejects %s",
		async (address) => {
			await renderApp({ path: "/settings/alerts" });

			await enterRelayAddress(address);

			expect(await screen.findByText(/Enter an address such as/)).toBeVisible();
		},
	);

	test("moves the server's webhook to a new relay", async () => {
		const { dependencies, listWebhooks } = await renderActiveAlerts();
		const newRelay = await startRelayServer(dependencies);

		await enterRelayAddress(newRelay.url);

		await waitFor(() =>
			expect(listWebhooks()).toMatchObject([
				{ url: expect.stringContaining(newRelay.url) },
			]),
		);
	});

	test("sends the old device id only to the old relay, to unregister", async () => {
		const { dependencies, relay, relayServer, listCalls } =
			await renderActiveAlerts();
		const oldDeviceId = listCalls("subscribe")[0]?.relayDeviceId;
		const newRelay = await startRelayServer(dependencies);
		relay.calls.length = 0;

		await enterRelayAddress(newRelay.url);

		await waitFor(() => expect(listCalls("listAlerts")).not.toEqual([]));
		expect(
			relay.calls.filter((call) => call.relayDeviceId === oldDeviceId),
		).toMatchObject([{ method: "unregister", relayUrl: relayServer.url }]);
	});
});

describe("a relay that has lost the device", () => {
	test("gets a new subscription on the next launch", async () => {
		const { relay, restart, listWebhooks } = await renderActiveAlerts();
		const oldUrl = String(listWebhooks()[0]?.url);
		relay.deleteAllData();

		await restart();

		await waitFor(() =>
			expect(listWebhooks()).toMatchObject([
				{ url: expect.not.stringContaining(oldUrl) },
			]),
		);
	});

	test("is read from its first alert", async () => {
		const { relay, restart, listNotificationTitles } =
			await renderActiveAlerts();
		relay.deleteAllData();
		const { runtime } = await restart();
		await screen.findByText("Alerts active");
		relay.emitAlert("sonarr", { title: "Missed", pushState: "notPushed" });

		await fetchMissedAlerts(runtime);

		expect(listNotificationTitles()).toContain("Missed");
	});
});

test("the device id and the webhook secret are stored only in the secret vault", async () => {
	const { runtime, dependencies, listCalls, listWebhooks } =
		await renderActiveAlerts();
	const secrets = [
		listCalls("subscribe")[0]?.relayDeviceId,
		listWebhooks()[0]?.url.split("/").at(-1),
	];

	runtime.snapshots.flush();

	for (const secret of secrets) {
		expect(serializeStorage(dependencies.secretStore.storage)).toContain(
			secret,
		);
		expect(serializeStorage(dependencies.recordStorage)).not.toContain(secret);
		expect(serializeStorage(dependencies.snapshotStorage)).not.toContain(
			secret,
		);
		expect(exportSettings(runtime.store)).not.toContain(secret);
	}
});

test("the permission prompt does not lock the app", async () => {
	const { runtime, dependencies, notifier } = await renderSonarrAlerts();
	runtime.store.set(isAuthenticatedAtom, true);
	runtime.store.set(preferencesAtom, { appLock: true, appLockDelaySeconds: 0 });
	const prompt = Promise.withResolvers<boolean>();
	notifier.requestPermission = () => prompt.promise;
	await pressRole("switch", "Grabs");

	await leaveAppFor(5_000);
	prompt.resolve(true);

	await screen.findByText("Alerts active");
	expect(dependencies.deviceLock.state.promptCount).toBe(0);
});

test("disabling a connection silences it on the relay", async () => {
	const { runtime, listCalls } = await renderActiveAlerts();

	disableSonarr(runtime);

	await waitFor(() =>
		expect(listCalls("updateEvents")).toMatchObject([{ args: ["sonarr", []] }]),
	);
});

describe("deleting a connection", () => {
	test("unsubscribes and removes the webhook", async () => {
		const { runtime, listCalls, listWebhooks } = await renderActiveAlerts();

		await deleteConnection(runtime, "sonarr");

		await waitFor(() => expect(listWebhooks()).toEqual([]));
		expect(listCalls("unsubscribe")).toMatchObject([{ args: ["sonarr"] }]);
	});

	test("removes the webhook of a disabled connection", async () => {
		const { runtime, listWebhooks } = await renderActiveAlerts();
		disableSonarr(runtime);

		await deleteConnection(runtime, "sonarr");

		await waitFor(() => expect(listWebhooks()).toEqual([]));
	});

	test("removes the webhook while the relay is unreachable", async () => {
		const { runtime, relay, listWebhooks } = await renderActiveAlerts();
		relay.failure = new ServiceError("unreachable");

		await deleteConnection(runtime, "sonarr");

		await waitFor(() => expect(listWebhooks()).toEqual([]));
	});

	test("finishes while the server has yet to answer", async () => {
		const { runtime, server } = await renderActiveAlerts();
		server.intercept(noop);

		await deleteConnection(runtime, "sonarr");

		expect(findConnection(runtime.store, "sonarr")).toBeUndefined();
		expect(runtime.store.get(isSyncingAlertsAtom)).toBe(true);
	});
});

describe("deleting all data", () => {
	test("unregisters and removes the webhook", async () => {
		const { runtime, listCalls, listWebhooks } = await renderActiveAlerts();

		await deleteAllData(runtime);

		await waitFor(() => expect(listWebhooks()).toEqual([]));
		expect(listCalls("unregister")).toHaveLength(1);
	});

	test("leaves no relay data in the secret vault", async () => {
		const { runtime, dependencies, relayServer } = await renderActiveAlerts();

		await deleteAllData(runtime);

		expect(serializeStorage(dependencies.secretStore.storage)).not.toContain(
			relayServer.url,
		);
	});
});
