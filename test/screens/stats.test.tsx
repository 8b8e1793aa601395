import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { generateMovies } from "../fake-server/catalog/media-items";
import { rankTitles, rankUsers } from "../fake-server/catalog/play-statistics";
import { mediaFakes } from "../fake-server/groups/media";
import {
	createJellystatV2Fake,
	statisticsServiceCases,
} from "../support/media-services";
import { renderApp } from "../support/render-app";
import { startFake } from "../support/test-server";
import {
	pressButton,
	pullToRefresh,
	selectOption,
} from "../support/user-actions";

const DAY_MS = 86_400_000;

function openTab(fake, tab) {
	return renderApp({
		services: [fake],
		path: `/services/${fake.kind}?tab=${tab}`,
	});
}

describe("statistics", () => {
	it.each(statisticsServiceCases)(
		"%s shows the chart, the top title and the top user",
		async (_name, createFake) => {
			const fake = await startFake(createFake);
			const [topTitle] = rankTitles(fake.state.plays, 30);
			const [topUser] = rankUsers(fake.state.plays, 30);

			await openTab(fake, "stats");

			expect(await screen.findByLabelText("Plays per day")).toBeVisible();
			expect(screen.getByText(topTitle.name)).toBeVisible();
			expect(screen.getByText(topUser.name)).toBeVisible();
		},
	);

	it("counts only the plays of the chosen period", async () => {
		const tautulli = await startFake(mediaFakes.tautulli);
		tautulli.state.plays = tautulli.state.plays.filter(
			({ playedAt }) => playedAt < Date.now() - 10 * DAY_MS,
		);
		await openTab(tautulli, "stats");
		await screen.findByLabelText("Plays per day");

		await selectOption("7 days");

		expect(await screen.findByText("No plays in 7 days")).toBeVisible();
	});
});

describe("history", () => {
	it("shows who played a title", async () => {
		const tautulli = await startFake(mediaFakes.tautulli);
		const play = tautulli.state.plays.find(({ item }) => item.type === "movie");
		tautulli.state.plays = [play];

		await openTab(tautulli, "history");

		expect(await screen.findByText(play.item.title)).toBeVisible();
		expect(screen.getByText(play.userName, { exact: false })).toBeVisible();
	});

	it("loads the next page at the end of the list", async () => {
		const tautulli = await startFake(mediaFakes.tautulli);
		await openTab(tautulli, "history");
		await screen.findAllByText(tautulli.state.plays[0].userName, {
			exact: false,
		});

		await fireEvent(screen.getByTestId("resource-list"), "endReached");

		await waitFor(() =>
			expect(tautulli.requests).toContainEqual(
				expect.objectContaining({
					url: expect.stringContaining("cmd=get_history&start=50"),
				}),
			),
		);
	});
});

describe("collection", () => {
	it("lists each library with its counts", async () => {
		await openTab(await startFake(mediaFakes.emby), "collection");

		expect(await screen.findByText(/^\d+ movies$/)).toBeVisible();
		expect(screen.getByText(/^\d+ albums · \d+ tracks$/)).toBeVisible();
	});

	it("shows a recently added title", async () => {
		const plex = await startFake(mediaFakes.plex);
		plex.state.items = generateMovies(1, Date.now(), DAY_MS);

		await openTab(plex, "collection");

		expect(await screen.findByText(plex.state.items[0].title)).toBeVisible();
	});

	it("breaks the collection down by type", async () => {
		await openTab(await startFake(mediaFakes.plex), "collection");

		await selectOption("By type");

		expect(
			screen.getByLabelText(
				/^Breakdown, Episodes \d+, Tracks \d+, Movies \d+$/,
			),
		).toBeVisible();
	});

	it("scans a library", async () => {
		await openTab(await startFake(mediaFakes.jellyfin), "collection");

		await pressButton("Scan Movies");

		expect(await screen.findByText("Scanning")).toBeVisible();
	});

	it("offers no scan on a statistics service", async () => {
		await openTab(await startFake(mediaFakes.tautulli), "collection");

		await screen.findByText("Libraries");

		expect(screen.queryByRole("button", { name: /^Scan/ })).toBeNull();
	});
});

describe("growth", () => {
	it("labels a derived series", async () => {
		await openTab(await startFake(mediaFakes.plex), "collection");

		expect(await screen.findByText(/^Derived from dates added/)).toBeVisible();
	});

	it("labels a recorded series", async () => {
		await openTab(await startFake(createJellystatV2Fake), "collection");

		expect(
			await screen.findByText("Recorded daily by the server."),
		).toBeVisible();
	});

	it("fetches only the new part after a restart", async () => {
		const plex = await startFake(mediaFakes.plex);
		plex.state.items = generateMovies(200, Date.now() - 2 * DAY_MS, DAY_MS);
		const { restart } = await openTab(plex, "collection");
		await screen.findByText("+199");
		plex.state.items.unshift(...generateMovies(2, Date.now(), 1_000));
		await restart();
		plex.requests.length = 0;

		await pullToRefresh("scroll-page");

		expect(await screen.findByText("+201")).toBeVisible();
		expect(
			plex.requests.filter(({ url }) => /Container-Start=[1-9]/.test(url)),
		).toEqual([]);
	});
});
