import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getResourceMetricsResource } from "../../apps/mobile/src/queries/media";
import { getQueryKey } from "../../apps/mobile/src/queries/resource";
import { mediaFakes } from "../fake-server/groups/media";
import { getSession, mediaServiceCases } from "../support/media-services";
import { renderApp } from "../support/render-app";
import { startFake } from "../support/test-server";
import {
	answerConfirmation,
	chooseRowAction,
	pressButton,
	pullToRefresh,
} from "../support/user-actions";

function openService(fake, tab = "streams") {
	return renderApp({
		services: [fake],
		path: `/services/${fake.kind}?tab=${tab}`,
	});
}

it.each(mediaServiceCases)(
	"%s shows a stream's title, viewer, play method and bitrate",
	async (_name, createFake) => {
		const fake = await startFake(createFake);
		const { item, userName, playerName } = getSession(fake.state, "transcode");

		await openService(fake);

		expect(await screen.findByText(item.title)).toBeVisible();
		expect(screen.getByText(`${userName} · ${playerName}`)).toBeVisible();
		expect(screen.getByText("Transcode")).toBeVisible();
		expect(screen.getByText(/^8.2 Mbit\/s · \d+ min left$/)).toBeVisible();
	},
);

it("says that nothing is playing", async () => {
	const plex = await startFake(mediaFakes.plex);
	plex.state.sessions = [];

	await openService(plex);

	expect(await screen.findByText("Nothing is playing")).toBeVisible();
});

it("says that Tautulli cannot reach Plex instead of showing no streams", async () => {
	const tautulli = await startFake(mediaFakes.tautulli);
	tautulli.state.sessions = [];
	await openService(tautulli);
	await screen.findByText("Nothing is playing");

	tautulli.state.isPlexReachable = false;
	await pullToRefresh();

	expect(await screen.findByText("Tautulli can't reach Plex")).toBeVisible();
	expect(screen.queryByText("Nothing is playing")).toBeNull();
});

it("opens the server's web app", async () => {
	const plex = await startFake(mediaFakes.plex);
	const { dependencies } = await openService(plex);

	await chooseRowAction("Plex", "Open Web App");

	expect(dependencies.browser.openedUrls).toEqual([
		`${plex.url}/web/index.html`,
	]);
});

describe("stopping a stream", () => {
	it("ends the session after confirmation", async () => {
		const plex = await startFake(mediaFakes.plex);
		const session = getSession(plex.state, "transcode");
		await openService(plex);

		await pressButton(`Stop ${session.item.title}`);
		await answerConfirmation("Stop Stream");

		await waitFor(() => expect(plex.state.sessions).not.toContain(session));
		expect(screen.queryByText(session.item.title)).toBeNull();
	});

	it("names Plex Pass, not the API key, when Plex refuses", async () => {
		const plex = await startFake(mediaFakes.plex);
		plex.state.hasPlexPass = false;
		const { title } = getSession(plex.state, "transcode").item;
		await openService(plex);

		await pressButton(`Stop ${title}`);
		await answerConfirmation("Stop Stream");

		expect(
			await screen.findByText("Stopping a stream needs Plex Pass."),
		).toBeOnTheScreen();
		expect(screen.queryByText(/Check API key/)).toBeNull();
		expect(await screen.findByText(title)).toBeVisible();
	});

	it("is not offered by Jellystat", async () => {
		await openService(await startFake(mediaFakes.jellystat));

		await screen.findByText("Transcode");

		expect(screen.queryByRole("button", { name: /^Stop/ })).toBeNull();
	});

	it("is disabled while the server is offline", async () => {
		const emby = await startFake(mediaFakes.emby);
		const { title } = getSession(emby.state, "transcode").item;
		await openService(emby);
		await screen.findByText(title);

		await emby.stop();
		await pullToRefresh();

		await screen.findByText(/^Offline — updated/);
		expect(
			screen.getByRole("button", { name: `Stop ${title}` }),
		).toBeDisabled();
	});
});

describe("resource charts", () => {
	async function findChartLabels() {
		const charts = await screen.findAllByRole("adjustable");
		return charts.map((chart) => chart.props["aria-label"]);
	}

	it("shows Plex's CPU, memory and bandwidth", async () => {
		await openService(await startFake(mediaFakes.plex), "resources");

		expect(await findChartLabels()).toEqual(["CPU", "Memory", "Bandwidth"]);
	});

	it("shows sampled streams, and why, for Plex without Plex Pass", async () => {
		const plex = await startFake(mediaFakes.plex);
		plex.state.hasPlexPass = false;

		await openService(plex, "resources");

		expect(await findChartLabels()).toEqual([
			"Streams",
			"Transcodes",
			"Bandwidth",
		]);
		expect(screen.getByText("CPU and memory need Plex Pass")).toBeVisible();
	});

	it("draws no line across a period that was not sampled", async () => {
		const jellyfin = await startFake(mediaFakes.jellyfin);
		const streamCount = [630, 600, 30, 0].map((secondsAgo) => ({
			sampledAt: Date.now() - secondsAgo * 1000,
			value: 1,
		}));
		await renderApp({
			services: [jellyfin],
			path: "/services/jellyfin?tab=resources",
			prepare: ({ queryClient }) =>
				queryClient.setQueryData(
					getQueryKey(getResourceMetricsResource("jellyfin")),
					{ samplingReason: "unsupported", samples: { streamCount } },
				),
		});
		const chart = await screen.findByRole("adjustable", { name: "Streams" });

		await fireEvent(chart, "layout", {
			nativeEvent: { layout: { width: 300 } },
		});

		const [line] = chart.queryAll(({ props }) => props.d && props.stroke);
		expect(line.props.d.match(/M/g)).toHaveLength(2);
	});

	it("says why Jellyfin has no CPU chart", async () => {
		await openService(await startFake(mediaFakes.jellyfin), "resources");

		expect(
			await screen.findByText("This server doesn't report CPU or memory"),
		).toBeVisible();
	});
});
