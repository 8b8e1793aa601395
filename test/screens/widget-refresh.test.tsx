import "@palmrack/mobile/src/i18n";
import { addConnection, addSshConnection } from "@palmrack/dev/seed";
import { fetchMissedAlerts } from "@palmrack/mobile/src/runtime/alerts/fetch-missed-alerts";
import { createRuntime } from "@palmrack/mobile/src/runtime/app-runtime";
import {
	deleteAllData,
	deleteConnection,
	setConnectionEnabled,
} from "@palmrack/mobile/src/runtime/connection-lifecycle";
import { registerBackgroundRefresh } from "@palmrack/mobile/src/widgets/background-refresh";
import { widgetNames } from "@palmrack/mobile/src/widgets/widget-props";
import { startWidgetSync } from "@palmrack/mobile/src/widgets/widget-sync";
import { WidgetUpdater } from "@palmrack/mobile/src/widgets/widget-updater";
import { defaultPreferences } from "@palmrack/models";
import {
	findConnection,
	getHostKeyAtom,
	preferencesAtom,
} from "@palmrack/state";
import { waitFor } from "@testing-library/react-native";
import { createNzbgetFake } from "../fake-server/nzbget";
import { createSabnzbdFake } from "../fake-server/sabnzbd";
import { createSonarrFake } from "../fake-server/sonarr";
import { createTautulliFake } from "../fake-server/tautulli";
import { createUnraidFake } from "../fake-server/unraid";
import { changeAppState } from "../support/app-state";
import { createTestDependencies } from "../support/render-app";
import { startFake } from "../support/test-server";
import { snapshotData, TITLE_PATTERN } from "../support/widget-fixtures";

jest.mock("@palmrack/mobile/src/runtime/alerts/fetch-missed-alerts");

let dependencies: ReturnType<typeof createTestDependencies>;
let runtime: ReturnType<typeof createRuntime>;
let stopSync: () => void;

beforeEach(() => {
	dependencies = createTestDependencies();
	for (const name of widgetNames) {
		dependencies.widgetPublisher.installedWidgets.add(name);
	}
	runtime = createRuntime(dependencies);
	runtime.queryClient.setQueryDefaults([], { gcTime: Infinity });
});

afterEach(() => runtime.snapshots.flush());

async function connectFake(createFake) {
	const server = await startFake(createFake);
	addConnection(runtime, server);
	return server;
}

function getPublishedProps(name = "DownloadQueue") {
	return dependencies.widgetPublisher.timelines.get(name)?.current;
}

describe("background refresh", () => {
	beforeEach(() =>
		registerBackgroundRefresh(runtime, new WidgetUpdater(runtime)),
	);

	it("removes the snapshots that are over 90 days old", async () => {
		for (const dayCount of [89, 91]) {
			runtime.snapshots.write("sonarr", `${dayCount}-days`, {
				data: [],
				fetchedAt: Date.now() - dayCount * 86_400_000,
			});
		}
		runtime.snapshots.flush();

		await dependencies.backgroundScheduler.runTask();

		expect(dependencies.snapshotStorage.getAllKeys()).toEqual([
			"sonarr/89-days",
		]);
	});

	it("fills all six widgets without a React tree", async () => {
		await Promise.all(
			[
				createSabnzbdFake,
				createSonarrFake,
				createUnraidFake,
				createTautulliFake,
			].map(connectFake),
		);

		await dependencies.backgroundScheduler.runTask();

		expect(
			widgetNames.map((name) => getPublishedProps(name).detail.type),
		).toEqual(["rows", "rows", "gauges", "bars", "donut", "line"]);
	});

	it("stores and publishes a result while another host does not answer", async () => {
		const silentServer = await connectFake(createNzbgetFake);
		silentServer.intercept(() => {});
		await connectFake(createSabnzbdFake);

		const task = dependencies.backgroundScheduler.runTask();
		await waitFor(() =>
			expect(getPublishedProps().footer.source).toBe("1 of 2 services"),
		);

		expect(runtime.queryClient.isFetching({ queryKey: ["nzbget"] })).toBe(1);
		expect(dependencies.snapshotStorage.getAllKeys()).toEqual([
			"sabnzbd/downloads/queue",
		]);
		await silentServer.stop();
		await task;
	});

	it("fetches missed alerts", async () => {
		await dependencies.backgroundScheduler.runTask();

		expect(jest.mocked(fetchMissedAlerts).mock.lastCall[0]).toBe(runtime);
	});

	it("sends no request to a disabled service", async () => {
		const server = await connectFake(createSabnzbdFake);
		setConnectionEnabled(
			runtime,
			findConnection(runtime.store, "sabnzbd"),
			false,
		);

		await dependencies.backgroundScheduler.runTask();

		expect(server.requests).toEqual([]);
	});

	it("sends no request for a widget that is not installed", async () => {
		const server = await connectFake(createSabnzbdFake);
		dependencies.widgetPublisher.installedWidgets.delete("DownloadQueue");

		await dependencies.backgroundScheduler.runTask();

		expect(server.requests).toEqual([]);
	});

	it("reads the vitals of a trusted SSH host", async () => {
		addSshConnection(runtime, dependencies.sshConnector.login);

		await dependencies.backgroundScheduler.runTask();

		expect(getPublishedProps("ServerStats").caption).toBe("uptime");
	});

	it("does not contact an SSH host whose key is not trusted yet", async () => {
		addSshConnection(runtime, dependencies.sshConnector.login);
		runtime.store.set(getHostKeyAtom("ssh"), null);
		const connect = jest.spyOn(dependencies.sshConnector, "connect");

		await dependencies.backgroundScheduler.runTask();

		expect(connect).not.toHaveBeenCalled();
	});

	it("fetches the data of a widget that the launcher adds", async () => {
		await connectFake(createSabnzbdFake);

		await dependencies.widgetPublisher.requestUpdate("DownloadQueue");

		expect(getPublishedProps().footer.source).toBe("SABnzbd");
	});

	it("redraws an unchanged widget when the launcher asks", async () => {
		await dependencies.widgetPublisher.requestUpdate("DownloadQueue");
		dependencies.widgetPublisher.timelines.clear();

		await dependencies.widgetPublisher.requestUpdate("DownloadQueue");

		expect(getPublishedProps().headline).toBe("Tap to set up");
	});
});

describe("while the app runs", () => {
	function writeQueueSnapshot() {
		runtime.snapshots.write("sabnzbd", "downloads/queue", {
			data: snapshotData["downloads/queue"],
			fetchedAt: Date.now(),
		});
	}

	beforeEach(async () => {
		await connectFake(createSabnzbdFake);
		jest.useFakeTimers({
			doNotFake: ["nextTick", "setImmediate", "queueMicrotask"],
		});
		writeQueueSnapshot();
		stopSync = startWidgetSync(runtime, new WidgetUpdater(runtime));
		jest.advanceTimersByTime(30_000);
	});

	afterEach(() => {
		stopSync();
		jest.useRealTimers();
	});

	it("publishes a burst of snapshots once, and only to the changed widget", () => {
		const publishTimeline = jest.spyOn(
			dependencies.widgetPublisher,
			"publishTimeline",
		);

		for (let writeCount = 0; writeCount < 15; writeCount++) {
			writeQueueSnapshot();
			jest.advanceTimersByTime(2_000);
		}

		expect(publishTimeline.mock.calls.map(([name]) => name)).toEqual([
			"DownloadQueue",
		]);
	});

	it("publishes a pending snapshot when the app goes to the background", async () => {
		writeQueueSnapshot();
		jest.advanceTimersByTime(1_000);
		writeQueueSnapshot();
		dependencies.widgetPublisher.timelines.clear();

		await changeAppState("background");

		expect(getPublishedProps().headline).toBe("12.5 MB/s");
	});

	it("fetches data that no screen shows", async () => {
		await connectFake(createSonarrFake);

		await changeAppState("active");
		jest.advanceTimersByTime(2_000);
		jest.useRealTimers();

		await waitFor(() =>
			expect(getPublishedProps("UpcomingReleases").footer.source).toBe(
				"Sonarr",
			),
		);
	});

	it("removes titles as soon as the app lock is turned on", () => {
		expect(JSON.stringify(getPublishedProps())).toMatch(TITLE_PATTERN);

		runtime.store.set(preferencesAtom, {
			...defaultPreferences,
			appLock: true,
		});

		expect(JSON.stringify(getPublishedProps())).not.toMatch(TITLE_PATTERN);
	});

	it("clears the widget of a deleted connection", async () => {
		await deleteConnection(runtime, "sabnzbd");

		expect(getPublishedProps().headline).toBe("Tap to set up");
	});

	it("clears the widgets when all data is deleted", async () => {
		await deleteAllData(runtime);

		expect(getPublishedProps().headline).toBe("Tap to set up");
	});
});
