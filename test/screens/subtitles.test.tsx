import { screen, waitFor } from "@testing-library/react-native";
import { createBazarrFake } from "../fake-server/bazarr";
import { createRadarrFake } from "../fake-server/radarr";
import { renderApp } from "../support/render-app";
import { type RunningFake, startFake } from "../support/test-server";
import {
	answerConfirmation,
	chooseRowAction,
	pressButton,
	pullToRefresh,
	selectOption,
	selectTab,
} from "../support/user-actions";

const DOWNLOAD_LABEL = "Download Spanish from SubDL";

async function openBazarr(tab: string, ...otherServices: RunningFake[]) {
	const bazarr = await startFake(createBazarrFake);
	await renderApp({
		services: [bazarr, ...otherServices],
		path: `/services/bazarr?tab=${tab}`,
	});
	return bazarr;
}

async function openManualSearch() {
	const bazarr = await openBazarr("movies");
	await chooseRowAction("Drift", "Manual Search");
	await screen.findByRole("button", { name: DOWNLOAD_LABEL });
	return bazarr;
}

describe("missing subtitles", () => {
	it("lists episodes with their number and languages", async () => {
		await openBazarr("episodes");

		expect(await screen.findAllByText(/^S01E0\d · /)).toHaveLength(8);
		expect(screen.getAllByText("German (forced)")).not.toEqual([]);
	});

	it("loads posters from the only Radarr connection", async () => {
		await openBazarr("movies", await startFake(createRadarrFake));

		expect(await screen.findAllByTestId("artwork")).not.toEqual([]);
	});

	it("removes a movie after an automatic search has found its languages", async () => {
		await openBazarr("movies");

		await pressButton("Automatic search for Drift");

		expect(
			await screen.findByText(/^Spanish subtitles downloaded/),
		).toBeOnTheScreen();
		await waitFor(() => expect(screen.queryByText("Drift")).toBeNull());
	});

	it("says when an automatic search finds nothing", async () => {
		const bazarr = await openBazarr("movies");
		bazarr.state.providers = [];

		await pressButton("Automatic search for Drift");

		expect(
			await screen.findByText(/^No Spanish subtitles found/),
		).toBeOnTheScreen();
	});

	it("starts Search All after a confirmation that gives the count", async () => {
		const bazarr = await openBazarr("episodes");

		await pressButton("Search All");
		await screen.findByText("Search subtitles for 8 episodes?");
		await answerConfirmation("Search All");

		expect(await screen.findByText("Search started")).toBeOnTheScreen();
		expect(bazarr.state.startedTaskIds).toEqual([
			"wanted_search_missing_subtitles_series",
		]);
	});

	it("keeps the list and disables searches while offline", async () => {
		const bazarr = await openBazarr("movies");
		await screen.findByText("Drift");

		await bazarr.stop();
		await pullToRefresh();

		expect(await screen.findByText(/^Offline — updated/)).toBeVisible();
		expect(
			screen.getByRole("button", { name: "Automatic search for Drift" }),
		).toBeDisabled();
	});
});

describe("manual search", () => {
	it("downloads the chosen subtitles", async () => {
		const bazarr = await openManualSearch();

		await pressButton(DOWNLOAD_LABEL);

		expect(await screen.findByText("Downloaded")).toBeVisible();
		expect(bazarr.state.history[0]).toMatchObject({
			provider: "subdl",
			language: { code2: "es" },
			video: { title: "Drift" },
		});
	});

	it("narrows the results to one language", async () => {
		await openManualSearch();

		await pressButton("English");

		expect(screen.getAllByRole("button", { name: /^Download/ })).toHaveLength(
			3,
		);
	});

	it("shows why an accepted download failed", async () => {
		const bazarr = await openManualSearch();
		bazarr.state.downloadError = "All providers are throttled";

		await pressButton(DOWNLOAD_LABEL);

		expect(
			await screen.findByText(/All providers are throttled/),
		).toBeOnTheScreen();
		expect(screen.queryByText("Downloaded")).toBeNull();
	});

	it("offers a new search for an expired result", async () => {
		const bazarr = await openManualSearch();
		bazarr.state.candidateCache.clear();

		await pressButton(DOWNLOAD_LABEL);

		expect(
			await screen.findByRole("button", { name: "Search Again" }),
		).toBeOnTheScreen();
	});
});

it("shows a download in the history", async () => {
	await openBazarr("movies");
	await pressButton("Automatic search for Drift");
	await screen.findByText(/^Spanish subtitles downloaded/);

	await selectTab("History");
	await selectOption("Movies");

	expect(
		await screen.findByText("Downloaded · German (forced) · 94%"),
	).toBeVisible();
});

it("shows health issues and throttled providers", async () => {
	await openBazarr("health");

	expect(
		await screen.findByText(/root directory does not seem to be accessible/),
	).toBeVisible();
	expect(screen.getByText("Throttled")).toBeVisible();
});
