import { seedDashboard } from "@palmrack/dev/seed-dashboard";
import { screen, waitFor, within } from "@testing-library/react-native";
import { fakeFactories } from "../fake-server/registry";
import { renderApp } from "../support/render-app";
import { startFake } from "../support/test-server";
import {
	answerConfirmation,
	pressButton,
	pullToRefresh,
} from "../support/user-actions";

async function renderAttention(kind) {
	const fake = await startFake(fakeFactories[kind]);
	return {
		fake,
		...(await renderApp({ services: [fake], path: "/activity/attention" })),
	};
}

function waitForRemoval(text) {
	return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

it("gives an Unraid disk's free space in Unraid's decimal units", async () => {
	await renderAttention("unraid");

	expect(await screen.findByText(/^Only 840 GB left/)).toBeVisible();
});

describe("fixes", () => {
	it("blocklists a stalled download after confirmation", async () => {
		const { fake } = await renderAttention("radarr");

		await pressButton("Blocklist and Search Again: Tin Kingdom");
		await answerConfirmation("Blocklist Release");

		await waitFor(() =>
			expect(fake.state.blocklist).toEqual([
				"Tin.Kingdom.1080p.BluRay.x264-FORGE",
			]),
		);
	});

	it("imports a blocked download", async () => {
		await renderAttention("radarr");

		await pressButton("Manual Import: Low Orbit");
		await pressButton("Import 1 File");

		await screen.findByText("Tin Kingdom");
		await waitForRemoval("Low Orbit");
	});

	it("retries a failed request", async () => {
		await renderAttention("seerr");

		await pressButton("Retry: Winter Circuit");

		expect(
			await screen.findByText("Sent Winter Circuit again"),
		).toBeOnTheScreen();
		expect(screen.getByText("Nothing needs your attention")).toBeVisible();
	});

	it("starts a stopped autostart container", async () => {
		await renderAttention("unraid");

		await pressButton("Start: syncthing");

		await waitForRemoval("syncthing");
	});

	it("opens the editor when a key is revoked during a session", async () => {
		const { fake } = await renderAttention("radarr");
		await screen.findByText("Tin Kingdom");
		fake.intercept(({ path }, response, next) =>
			path.startsWith("/api") ? response.sendStatus(401) : next(),
		);
		await pullToRefresh("activity-list");

		await pressButton("Edit Connection: Radarr");

		expect(await screen.findByText("Edit Radarr")).toBeVisible();
	});
});

describe("a dismissed row", () => {
	async function dismissStalledDownload() {
		const app = await renderAttention("radarr");
		await pressButton("Dismiss: Tin Kingdom");
		await waitForRemoval("Tin Kingdom");
		return app;
	}

	it("stays hidden after a restart", async () => {
		const app = await dismissStalledDownload();

		await app.restart();

		await screen.findByText("Low Orbit");
		expect(screen.queryByText("Tin Kingdom")).toBeNull();
	});

	it("returns when its problem ends and recurs", async () => {
		const { fake } = await dismissStalledDownload();
		const { queue } = fake.state;
		fake.state.queue = [];
		await pullToRefresh("activity-list");
		await screen.findByText("Nothing needs your attention");

		fake.state.queue = queue;
		await pullToRefresh("activity-list");

		expect(await screen.findByText("Tin Kingdom")).toBeVisible();
	});
});

describe("on Home", () => {
	it("counts the problems on the Activity tab", async () => {
		await renderApp({ services: [await startFake(fakeFactories.radarr)] });

		expect(
			await within(screen.getByRole("tab", { name: "Activity" })).findByText(
				"2",
			),
		).toBeOnTheScreen();
	});

	it.each([
		["small", "things to fix"],
		["medium", "and 1 more"],
		["large", "Lantern Tracker"],
	])("shows a %s card", async (size, expectedText) => {
		await renderApp({
			services: [
				await startFake(fakeFactories.radarr),
				await startFake(fakeFactories.prowlarr),
			],
			prepare: (runtime) =>
				seedDashboard(runtime, [[["attention", undefined, size]]]),
		});

		expect(await screen.findByText(expectedText)).toBeVisible();
	});
});
