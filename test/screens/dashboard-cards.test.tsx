import { preferencesAtom } from "@palmrack/state";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { delay } from "es-toolkit";
import { changeAppState } from "../support/app-state";
import { PHONE_WIDTH, renderHome, resizeWindow } from "../support/render-home";
import { chooseRowAction, pressButton } from "../support/user-actions";

beforeEach(() => resizeWindow(PHONE_WIDTH));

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
