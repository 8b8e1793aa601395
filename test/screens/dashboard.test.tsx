import { seedDashboard } from "@palmrack/dev/seed-dashboard";
import { dashboardAtom, preferencesAtom } from "@palmrack/state";
import {
	act,
	fireEvent,
	screen,
	waitFor,
	within,
} from "@testing-library/react-native";
import { delay } from "es-toolkit";
import { Dimensions } from "react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";
import { fakeFactories } from "../fake-server/registry";
import { changeAppState } from "../support/app-state";
import { renderApp } from "../support/render-app";
import { startFake } from "../support/test-server";
import {
	answerConfirmation,
	chooseRowAction,
	enterText,
	pressButton,
} from "../support/user-actions";

const PHONE_WIDTH = 390;
const TABLET_WIDTH = 1180;
const CARD_HEIGHT = 200;

function resizeWindow(width) {
	return act(() =>
		Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } }),
	);
}

/** Starts a fake for each connection that `pages` names. */
async function renderHome(pages, prepare?) {
	const kinds = [...new Set(pages.flat().map(([, kind]) => kind))].filter(
		Boolean,
	);
	const services = await Promise.all(
		kinds.map((kind) => startFake(fakeFactories[kind])),
	);
	const fakes = Object.fromEntries(services.map((fake) => [fake.kind, fake]));
	const app = await renderApp({
		services,
		prepare(runtime) {
			seedDashboard(runtime, pages);
			prepare?.(runtime, fakes);
		},
	});
	return { ...app, fakes };
}

function getCardTypes(column = "single") {
	return within(screen.getByTestId(`column-${column}`))
		.queryAllByTestId(/^card-(?!content)/)
		.map(({ props }) => props.testID.replace("card-", ""));
}

/** Reports the layout of the visible page, which the test renderer does not compute. */
async function layOutCards() {
	const cells = await screen.findAllByTestId(/^card-(?!content|page)/);
	for (const [index, cell] of cells.entries()) {
		await fireEvent(cell, "layout", {
			nativeEvent: {
				layout: {
					x: 0,
					y: index * CARD_HEIGHT,
					width: PHONE_WIDTH,
					height: CARD_HEIGHT,
				},
			},
		});
	}
}

beforeEach(() => resizeWindow(PHONE_WIDTH));

it("acceptance 6: a card dragged to page 2 keeps its position after a restart", async () => {
	const app = await renderHome([
		[["downloads", "sabnzbd"]],
		[["serviceStatus"], ["quickAdd", "radarr"]],
	]);
	await layOutCards();
	const drag = createGestureController("card-drag");

	await act(() => drag.begin({ x: 200, y: 150 }));
	await act(() => drag.activate({ x: 200, y: 150 }));
	await screen.findByRole("button", { name: "Done" });
	await act(() => drag.update({ x: PHONE_WIDTH - 5, y: 150 }));
	await screen.findByRole("button", { name: "Page 2 of 2" });
	await layOutCards();
	await act(() => drag.update({ x: 200, y: CARD_HEIGHT + 10 }));
	await act(() => drag.end());
	await waitFor(() => expect(getCardTypes()).toHaveLength(3));
	await app.restart();
	await pressButton("Page 1 of 2");

	await waitFor(() =>
		expect(getCardTypes()).toEqual(["serviceStatus", "downloads", "quickAdd"]),
	);
});

describe("editing", () => {
	it("adds a new connection's card when it is saved", async () => {
		const sabnzbd = await startFake(fakeFactories.sabnzbd);
		await renderApp({ path: "/connections/new/sabnzbd" });
		await enterText("Primary URL", sabnzbd.url);
		await enterText("API key", sabnzbd.credentials.apiKey);

		await pressButton("Save");

		await waitFor(() =>
			expect(getCardTypes()).toEqual(["serviceStatus", "downloads"]),
		);
	});

	it("offers only the widgets that the services can feed", async () => {
		await renderHome([[["downloads", "sabnzbd"]]]);

		await pressButton("Edit Home");
		await pressButton("Widget");

		expect(
			screen.getByRole("button", { name: /^Downloads/ }),
		).toBeOnTheScreen();
		expect(screen.queryByRole("button", { name: /^Requests/ })).toBeNull();
	});

	it("adds a widget to a new page", async () => {
		const { runtime } = await renderHome([[["downloads", "sabnzbd"]]]);
		await pressButton("Edit Home");

		await pressButton("Add Page");
		await fireEvent.press(screen.getAllByRole("button", { name: "Widget" })[0]);
		await pressButton(/^Service Status/);

		expect(runtime.store.get(dashboardAtom)[1].cards).toMatchObject([
			{ type: "serviceStatus" },
		]);
	});

	it("removes a page with cards after confirmation", async () => {
		await renderHome([[["downloads", "sabnzbd"]], [["serviceStatus"]]]);
		await pressButton("Edit Home");

		await pressButton("Remove Page");
		await answerConfirmation("Remove Page");

		await waitFor(() => expect(getCardTypes()).toEqual(["serviceStatus"]));
	});

	it("keeps the phone order when the tablet order changes", async () => {
		await renderHome([[["downloads", "sabnzbd"], ["serviceStatus"]]]);
		await resizeWindow(TABLET_WIDTH);
		await pressButton("Edit Home");

		await chooseRowAction("Downloads", "Move to Right Column");
		const tabletOrder = getCardTypes("right");
		await resizeWindow(PHONE_WIDTH);

		expect([tabletOrder, getCardTypes()]).toEqual([
			["serviceStatus", "downloads"],
			["downloads", "serviceStatus"],
		]);
	});
});

describe("cards", () => {
	it("approves a request inline", async () => {
		const { fakes } = await renderHome([[["requests", "seerr"]]]);

		await fireEvent.press(
			(await screen.findAllByRole("button", { name: /^Approve/ }))[0],
		);

		await waitFor(() =>
			expect(
				fakes.seerr.requests.filter(
					({ path, status }) => path.endsWith("/approve") && status === 200,
				),
			).toHaveLength(1),
		);
	});

	it("shows a dash when nothing is monitored", async () => {
		await renderHome([[["completeness", "radarr"]]], ({ snapshots }) =>
			snapshots.write("radarr", "library/items", {
				data: { items: [] },
				fetchedAt: Date.now(),
			}),
		);

		expect(screen.getByText("—")).toBeVisible();
	});

	it("greys a snapshot that is older than 30 minutes", async () => {
		await renderHome([[["upcoming", "radarr"]]], ({ snapshots }, fakes) => {
			fakes.radarr.intercept(() => undefined);
			snapshots.write("radarr", "library/upcoming", {
				data: { items: [] },
				fetchedAt: Date.now() - 31 * 60_000,
			});
		});

		expect(screen.getByText(/^Updated .*\d:\d\d/)).toBeVisible();
		expect(screen.getByTestId("card-content")).toHaveStyle({ opacity: 0.55 });
	});

	it("says that a connection is disabled", async () => {
		const app = await renderHome([[["downloads", "sabnzbd"]]]);
		await app.restart("/connections");

		await chooseRowAction("SABnzbd", "Disable");
		await pressButton("Back");

		expect(await screen.findByText("Service disabled")).toBeVisible();
	});

	it("keeps the other cards when one throws", async () => {
		const consoleError = jest
			.spyOn(console, "error")
			.mockImplementation(() => undefined);

		await renderHome(
			[
				[
					["upcoming", "radarr"],
					["downloads", "sabnzbd"],
				],
			],
			({ snapshots }) =>
				snapshots.write("radarr", "library/upcoming", {
					data: {},
					fetchedAt: Date.now(),
				}),
		);
		consoleError.mockRestore();

		expect(screen.getByText(/^Something went wrong/)).toBeVisible();
		expect(await screen.findByText("Neon Monsoon")).toBeVisible();
	});

	it.each(["small", "medium", "large"])(
		"paints 12 %s cards from snapshots while every server hangs",
		async (size) => {
			const cards = [
				["downloads", "sabnzbd"],
				["requests", "seerr"],
				["upcoming", "sonarr"],
				["completeness", "radarr"],
				["completeness", "sonarr"],
				["streams", "plex"],
				["recentlyAdded", "plex"],
				["collection", "plex"],
				["growth", "plex"],
				["resources", "plex"],
				["statsOverview", "tautulli"],
				["vitals", "unraid"],
			];
			const app = await renderHome([cards.map((card) => [...card, size])]);
			await waitFor(() =>
				expect(screen.getAllByTestId("card-content")).toHaveLength(12),
			);
			for (const fake of Object.values(app.fakes)) {
				fake.intercept(() => undefined);
			}

			await app.restart();

			expect(screen.getAllByTestId("card-content")).toHaveLength(12);
		},
	);
});

describe("polling", () => {
	const POLL_MS = 100;

	async function countFurtherRequests(fake) {
		await delay(2 * POLL_MS);
		const initialCount = fake.requests.length;
		await delay(5 * POLL_MS);
		return fake.requests.length - initialCount;
	}

	/** Returns the fake behind the first page, once it has been polled several times. */
	async function renderTwoPages() {
		const { fakes } = await renderHome(
			[[["downloads", "sabnzbd"]], [["serviceStatus"]]],
			({ store }) =>
				store.set(preferencesAtom, { refreshSeconds: POLL_MS / 1000 }),
		);
		await waitFor(() =>
			expect(fakes.sabnzbd.requests.length).toBeGreaterThan(4),
		);
		return fakes.sabnzbd;
	}

	afterEach(() => changeAppState("active"));

	it("stops on a hidden page", async () => {
		const sabnzbd = await renderTwoPages();

		await pressButton("Page 1 of 2");

		expect(await countFurtherRequests(sabnzbd)).toBe(0);
	});

	it("stops in the background", async () => {
		const sabnzbd = await renderTwoPages();

		await changeAppState("background");

		expect(await countFurtherRequests(sabnzbd)).toBe(0);
	});
});
