import { screen, waitFor } from "@testing-library/react-native";
import { getItemByTitle } from "../fake-server/servarr/library/state";
import { stubRoute } from "../support/library-manager";
import { renderLibrary } from "../support/render-library";
import {
	answerConfirmation,
	chooseRowAction,
	enterText,
	pressButton,
	pressRole,
	selectTab,
} from "../support/user-actions";

it("groups upcoming releases by day", async () => {
	await renderLibrary("sonarr", "?tab=upcoming", (sonarr) => {
		const createEpisode = (id, hourCount) => ({
			id,
			seasonNumber: 1,
			episodeNumber: id,
			airDateUtc: new Date(new Date().setHours(hourCount)),
			series: { id: 1, title: "Anchor Point" },
		});
		stubRoute(sonarr, "/calendar", [
			createEpisode(3, 24),
			createEpisode(1, 0),
			createEpisode(2, 23),
		]);
	});

	const labels = await screen.findAllByText(/^(Today|Tomorrow|S01E\d+)$/);

	expect(labels.map(({ props }) => props.children)).toEqual([
		"Today",
		"S01E01",
		"S01E02",
		"Tomorrow",
		"S01E03",
	]);
});

describe("Queue", () => {
	it("shows a season pack as one row", async () => {
		await renderLibrary("sonarr", "?tab=queue");

		expect(await screen.findByText("Outer Relay")).toBeVisible();
		expect(
			screen.getByText("Season 1 · 9 episodes · Bluray-1080p"),
		).toBeVisible();
	});

	it("says why a download is stuck", async () => {
		await renderLibrary("radarr", "?tab=queue");

		expect(
			await screen.findByText("The download is stalled with no connections"),
		).toBeVisible();
	});

	it("removes a download and keeps its data by default", async () => {
		const { fake } = await renderLibrary("radarr", "?tab=queue");

		await chooseRowAction("Neon Monsoon", "Remove from Queue");
		await answerConfirmation("Remove from Queue");

		await waitFor(() => expect(fake.state.queue).toHaveLength(2));
		expect(fake.state.deletedDownloadIds).toEqual([]);
		expect(screen.queryByText("Neon Monsoon")).toBeNull();
	});

	it("blocklists without a new search on request", async () => {
		const { fake } = await renderLibrary("radarr", "?tab=queue");

		await pressButton("Blocklist and Search Again");
		await pressRole("checkbox", /^Delete it, and don't search/);
		await answerConfirmation("Blocklist Release");

		await waitFor(() =>
			expect(
				fake.requests.find(({ method }) => method === "DELETE").url,
			).toContain("removeFromClient=true&blocklist=true&skipRedownload=true"),
		);
	});

	it("blocklists a stalled download and deletes its data on request", async () => {
		const { fake } = await renderLibrary("radarr", "?tab=queue");
		const { downloadId, releaseName } = fake.state.queue[1];

		await pressButton("Blocklist and Search Again");
		await pressRole("checkbox", /its data from qBittorrent$/);
		await answerConfirmation("Blocklist Release");

		await waitFor(() => expect(fake.state.blocklist).toEqual([releaseName]));
		expect(fake.state.deletedDownloadIds).toEqual([downloadId]);
	});
});

describe("manual import", () => {
	it("gives the title its file and updates its tile", async () => {
		await renderLibrary("radarr");
		await screen.findByRole("button", { name: /^Missing.*Low Orbit/ });
		await selectTab("Queue");

		await pressButton("Manual Import");
		await pressButton("Import 1 File");
		await selectTab("Library");

		expect(
			await screen.findByRole("button", { name: /^Downloaded.*Low Orbit/ }),
		).toBeVisible();
	});

	it("imports a file as another movie", async () => {
		const { fake } = await renderLibrary("radarr", "?tab=queue");
		await pressButton("Manual Import");

		await pressButton(/Change Match/);
		await enterText("Search movies", "hollow");
		await pressButton(/^Hollow Signal/);
		await pressButton("Import 1 File");
		await screen.findByText("Import finished");

		expect(
			getItemByTitle(fake.state, "Hollow Signal").groups[0].entries[0].file,
		).toBeDefined();
	});

	it("asks before it replaces a movie's file", async () => {
		const { fake } = await renderLibrary("radarr", "?tab=queue", (radarr) =>
			stubRoute(radarr, "/manualimport", [
				{
					path: "/downloads/a.mkv",
					movie: { id: 1, title: "Low Orbit", movieFileId: 7 },
				},
			]),
		);
		await pressButton("Manual Import");

		await pressButton("Import 1 File");

		expect(
			await screen.findByText("Replace 1 file in your library?"),
		).toBeOnTheScreen();
		expect(fake.state.commands).toEqual([]);
	});

	it("imports a file with a corrected quality", async () => {
		const { fake } = await renderLibrary("radarr", "?tab=queue");
		await pressButton("Manual Import");

		await pressButton(/Change Quality/);
		await pressRole("radio", "Bluray-1080p");
		await pressButton("Import 1 File");
		await screen.findByText("Import finished");

		expect(fake.state.commands[0].body.files).toMatchObject([
			{ quality: { quality: { name: "Bluray-1080p" } } },
		]);
	});

	it("matches an unknown file to a series, season and episode", async () => {
		const { fake } = await renderLibrary("sonarr", "?tab=queue", ({ state }) =>
			Object.assign(state.queue[0], { state: "importBlocked", locations: [] }),
		);
		await pressButton("Manual Import");

		await pressButton(/Choose Match/);
		await pressButton(/^Echo Valley/);
		await pressButton("Season 4");
		await pressRole("checkbox", /^7\. /);
		await pressButton("Done");
		await pressButton("Import 1 File");
		await screen.findByText("Import finished");

		expect(
			getItemByTitle(fake.state, "Echo Valley").groups[3].entries[6].file,
		).toBeDefined();
	});

	it("stays open with the reason when the import fails", async () => {
		await renderLibrary("radarr", "?tab=queue", (radarr) =>
			stubRoute(radarr, "/command", { message: "Disk full" }, 500),
		);
		await pressButton("Manual Import");

		await pressButton("Import 1 File");

		expect(await screen.findByText(/Disk full/)).toBeOnTheScreen();
		expect(screen.getByRole("checkbox")).toBeChecked();
	});
});

describe("Releases", () => {
	const BEST_RELEASE = "Cinder.Road.2016.2160p.WEB-DL-LUMEN";

	it("grabs a release for a missing title, which is then marked as queued", async () => {
		await renderLibrary("radarr", "?tab=releases");
		await pressButton(/^Cinder Road/);

		await pressButton(`Grab ${BEST_RELEASE}`);
		await answerConfirmation("Grab");
		await screen.findByText("Grabbed");
		await pressButton("Back");

		expect(
			await screen.findByRole("button", { name: /^Cinder Road.*In queue/ }),
		).toBeVisible();
	});

	it("hides rejected releases and remembers that for the next title", async () => {
		await renderLibrary("radarr", "?tab=releases");
		await pressButton(/^Cinder Road/);
		await screen.findAllByText("HDTV-720p is not wanted in profile");

		await pressButton("Hide rejected");
		await pressButton("Back");
		await pressButton(/^Hollow Signal/);

		expect(await screen.findByText("6 of 9 releases")).toBeVisible();
	});

	it("offers to search again when a result has expired", async () => {
		const { fake } = await renderLibrary(
			"radarr",
			"/library/releases?itemId=4",
		);
		await pressButton(`Grab ${BEST_RELEASE}`);
		fake.state.cachedReleaseGuids.clear();

		await answerConfirmation("Grab");
		await screen.findByText("These results have expired");
		await answerConfirmation("Search Again");

		await waitFor(() => expect(fake.state.cachedReleaseGuids.size).toBe(9));
	});
});

describe("More", () => {
	it("shows health, disk space and recent history", async () => {
		await renderLibrary("sonarr", "?tab=more");

		expect(await screen.findByText(/^Indexers unavailable/)).toBeVisible();
		expect(await screen.findByText("610 GB free of 931 GB")).toBeVisible();
		expect(await screen.findByText("Harbor Lights · S02E04")).toBeVisible();
	});

	it("opens the full history", async () => {
		await renderLibrary("radarr", "?tab=more");

		await pressButton("See All");

		expect(
			await screen.findByRole("button", { name: /^Amber Tide.*Imported/ }),
		).toBeVisible();
	});

	it("searches all missing only after a confirmation that gives the count", async () => {
		const { fake } = await renderLibrary("radarr", "?tab=more");
		await pressButton("Search All Missing");
		await screen.findByText("Search for 9 missing movies?");
		expect(fake.state.commands).toEqual([]);

		await answerConfirmation("Search All Missing");

		await waitFor(() =>
			expect(fake.state.commands).toMatchObject([
				{ body: { name: "MissingMoviesSearch" } },
			]),
		);
	});
});
