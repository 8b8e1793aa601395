import { preferencesAtom } from "@palmrack/state";
import { screen, waitFor } from "@testing-library/react-native";
import { downloadsFakes } from "../fake-server/groups/downloads";
import { fakeFactories } from "../fake-server/registry";
import { startLinkedStack } from "../support/linked-services";
import { renderApp } from "../support/render-app";
import { startFake } from "../support/test-server";
import { answerConfirmation, pressButton } from "../support/user-actions";

function startFakes(...kinds) {
	return Promise.all(kinds.map((kind) => startFake(fakeFactories[kind])));
}

function pollEverySecond({ store }) {
	store.set(preferencesAtom, { refreshSeconds: 1 });
}

it("follows one title from its request until it is available", async () => {
	const { services, advanceTime } = await startLinkedStack({
		shouldBlockImports: true,
	});
	await renderApp({ services, path: "/activity", prepare: pollEverySecond });

	await pressButton(/^Aurora Freight/);
	await screen.findByLabelText("Approval: stuck");
	await pressButton("Approve Aurora Freight");
	await screen.findByLabelText(/^Added to library: done · Radarr/);

	await pressButton("Choose Release");
	await pressButton(/^Grab Aurora\.Freight.*LUMEN$/);
	await answerConfirmation("Grab");
	await screen.findByText("Grabbed");
	await pressButton("Back");

	advanceTime(120);
	await screen.findByLabelText("Download: in progress · SABnzbd");
	await screen.findByText(/MB\/s · \d+% of/);

	advanceTime(3600);
	await screen.findByLabelText("Import: stuck");
	await pressButton("Manual Import");
	await pressButton("Import 1 File");

	expect(await screen.findByLabelText(/^Imported: done/)).toBeVisible();
	expect(await screen.findByText("Available")).toBeVisible();
}, 90_000);

it("shows nine services and names the tenth while it hangs", async () => {
	const { services } = await startLinkedStack();
	const [nzbget, ...otherServices] = await startFakes(
		"nzbget",
		"plex",
		"prowlarr",
		"unraid",
	);
	nzbget.intercept(() => undefined);

	await renderApp({
		services: [nzbget, ...services, ...otherServices],
		path: "/activity",
	});

	for (const name of [/^3 Playing/, /^4 To approve/, /^23 Downloads/]) {
		expect(await screen.findByRole("button", { name })).toBeVisible();
	}
	expect(await screen.findByText("No answer from NZBGet")).toBeVisible();
});

it("offers to add a service when there is none", async () => {
	await renderApp({ path: "/activity" });

	expect(screen.getByRole("button", { name: "Add Service" })).toBeVisible();
});

describe("joins", () => {
	it("lists a download once, with its manager's title and its client", async () => {
		await renderApp({
			services: await startFakes("sabnzbd", "lidarr"),
			path: "/activity/downloads",
		});

		await screen.findByText(/^Blue Hour.* · SABnzbd$/);

		expect(screen.getAllByText(/Glacier.Choir/)).toHaveLength(1);
	});

	it("counts a stream that Plex and Tautulli both report once", async () => {
		const { runtime } = await renderApp({
			services: await startFakes("plex", "tautulli"),
			path: "/activity",
		});

		await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));

		expect(
			await screen.findByRole("button", { name: /^3 Playing/ }),
		).toBeVisible();
	});

	it("counts the downloads of all six kinds of client", async () => {
		await renderApp({
			services: await startFakes(...Object.keys(downloadsFakes)),
			path: "/activity",
		});

		expect(
			await screen.findByRole("button", { name: /^78 Downloads/ }),
		).toBeVisible();
	});

	it("renders only the visible rows of 2,000 downloads", async () => {
		const qbittorrent = await startFake((login) =>
			fakeFactories.qbittorrent(login, { jobCount: 2000 }),
		);
		await renderApp({ services: [qbittorrent], path: "/activity" });

		await pressButton("See All: Downloads");

		expect((await screen.findAllByLabelText(/^More for/)).length).toBeLessThan(
			30,
		);
	});
});

describe("Pause All", () => {
	function listPausedIds({ state }) {
		return state.jobs
			.filter(({ isPaused }) => isPaused)
			.map(({ downloadId }) => downloadId);
	}

	it("pauses every client", async () => {
		const [sabnzbd, qbittorrent] = await startFakes("sabnzbd", "qbittorrent");
		await renderApp({ services: [sabnzbd, qbittorrent], path: "/activity" });

		await pressButton("Pause All");

		await waitFor(() => expect(sabnzbd.state.isPaused).toBe(true));
		await waitFor(() =>
			expect(listPausedIds(qbittorrent)).toHaveLength(
				qbittorrent.state.jobs.length,
			),
		);
	});

	it("resumes only what it paused, also after a restart", async () => {
		const [sabnzbd, qbittorrent] = await startFakes("sabnzbd", "qbittorrent");
		sabnzbd.state.isPaused = true;
		const initialPausedIds = listPausedIds(qbittorrent);
		const app = await renderApp({
			services: [sabnzbd, qbittorrent],
			path: "/activity",
		});
		await pressButton("Pause All");
		await screen.findByRole("button", { name: "Resume" });
		await app.restart();

		await pressButton("Resume");

		await waitFor(() =>
			expect(screen.queryByRole("button", { name: "Resume" })).toBeNull(),
		);
		expect(listPausedIds(qbittorrent)).toEqual(initialPausedIds);
		expect(sabnzbd.state.isPaused).toBe(true);
	});

	it("names a client that it could not pause", async () => {
		const [sabnzbd, nzbget] = await startFakes("sabnzbd", "nzbget");
		await nzbget.stop();
		await renderApp({ services: [sabnzbd, nzbget], path: "/activity" });

		await pressButton("Pause All");

		expect(await screen.findByText("Couldn't pause NZBGet.")).toBeOnTheScreen();
		expect(sabnzbd.state.isPaused).toBe(true);
	});
});
