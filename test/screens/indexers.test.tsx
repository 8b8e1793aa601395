import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createProwlarrFake } from "../fake-server/prowlarr";
import { renderApp } from "../support/render-app";
import { startFake } from "../support/test-server";
import {
	answerConfirmation,
	enterText,
	pressButton,
	pressRole,
	pullToRefresh,
	selectOption,
} from "../support/user-actions";

const SEARCH_LABEL = "Search all indexers";

async function openProwlarr(tab: string) {
	const prowlarr = await startFake(createProwlarrFake);
	const app = await renderApp({
		services: [prowlarr],
		path: `/services/prowlarr?tab=${tab}`,
	});
	return { prowlarr, app };
}

async function submitSearch(term = "Amber Tide") {
	await enterText(SEARCH_LABEL, term);
	await fireEvent(screen.getByLabelText(SEARCH_LABEL), "submitEditing");
}

async function openSearchResults() {
	const context = await openProwlarr("search");
	await submitSearch();
	await screen.findByText("4 releases");
	return context;
}

async function pressFirstGrabButton() {
	const [button] = await screen.findAllByRole("button", {
		name: /^Grab Amber/,
	});
	await fireEvent.press(button);
}

describe("indexers", () => {
	it("marks a failing indexer and shows the health issue", async () => {
		await openProwlarr("indexers");

		expect(await screen.findByText(/^Failing, next try/)).toBeVisible();
		expect(await screen.findByText(/^Indexers unavailable/)).toBeVisible();
	});

	it("enables an indexer on the server", async () => {
		const { prowlarr } = await openProwlarr("indexers");

		await pressRole("switch", "Retro Reels enabled");

		expect(
			screen.getByRole("switch", { name: "Retro Reels enabled" }),
		).toBeChecked();
		await waitFor(() =>
			expect(prowlarr.state.indexers.every(({ enable }) => enable)).toBe(true),
		);
	});

	it("shows why a test failed", async () => {
		await openProwlarr("indexers");

		await pressButton("Test Lantern Tracker");

		expect(
			await screen.findByText(/^Test failed · Unable to connect/),
		).toBeVisible();
	});

	it("shows each result of Test All", async () => {
		await openProwlarr("indexers");

		await pressButton("Test All");

		expect(await screen.findAllByText("Test passed")).toHaveLength(4);
		expect(screen.getByText("4 of 5 indexers passed")).toBeOnTheScreen();
	});

	it("keeps the list and disables its controls while offline", async () => {
		const { prowlarr } = await openProwlarr("indexers");
		await screen.findByText("Seedvault");

		await prowlarr.stop();
		await pullToRefresh();

		expect(await screen.findByText(/^Offline — updated/)).toBeVisible();
		expect(
			screen.getByRole("switch", { name: "Seedvault enabled" }),
		).toBeDisabled();
	});

	it("charts the grabs of the chosen period", async () => {
		await openProwlarr("stats");

		await selectOption("30 days");

		expect(
			await screen.findByRole("img", { name: /^Grabs.*Newsharbor\D+252/ }),
		).toBeVisible();
	});
});

describe("release search", () => {
	it("shows the elapsed time while an indexer is slow", async () => {
		const { prowlarr } = await openSearchResults();
		prowlarr.intercept(() => undefined);

		await pullToRefresh();

		expect(await screen.findByText(/^[1-9]s elapsed$/)).toBeVisible();
		expect(screen.queryByText("4 releases")).toBeNull();
	});

	it("closes the request on Cancel", async () => {
		const { prowlarr } = await openSearchResults();
		const responses = [];
		prowlarr.intercept((_request, response) => responses.push(response));
		await submitSearch("Drift");
		await waitFor(() => expect(responses).toHaveLength(1));

		await pressButton("Cancel");

		expect(await screen.findByText("Search cancelled")).toBeVisible();
		await waitFor(() => expect(responses[0].closed).toBe(true));
	});

	it("searches again after Cancel", async () => {
		const { prowlarr } = await openSearchResults();
		prowlarr.intercept(() => undefined);
		await submitSearch("Drift");
		await pressButton("Cancel");
		prowlarr.intercept();

		await pressButton("Search Again");

		expect(await screen.findAllByText(/^Drift\./)).toHaveLength(4);
	});

	it("says when a category has no results", async () => {
		await openSearchResults();

		await pressButton("Music");

		expect(await screen.findByText("No releases found")).toBeVisible();
	});

	it("applies the chosen sort order to the next search", async () => {
		await openSearchResults();

		await pressButton(/^Sort by/);
		await selectOption("Size");
		await submitSearch();

		const sizes = (await screen.findAllByText(/^[\d.]+ GB/)).map(({ props }) =>
			Number.parseFloat(props.children),
		);
		expect(sizes).toEqual(sizes.toSorted((left, right) => right - left));
	});
});

describe("release filters", () => {
	it("are remembered after a restart", async () => {
		const { app } = await openSearchResults();
		await pressButton("Filter");
		await pressButton("Seedvault");
		await pressButton("Apply");
		await screen.findByText("1 of 4 releases");

		await app.restart();
		await submitSearch();

		expect(await screen.findByText("1 of 4 releases")).toBeVisible();
	});

	it("can be cleared when they hide everything", async () => {
		await openSearchResults();
		await pressButton("Filter");
		await enterText("Maximum size (GB)", "0,5");
		await pressButton("Apply");
		await screen.findByText("Your filters hide all 4 releases.");

		await pressButton("Clear Filters");

		expect(await screen.findByText("4 releases")).toBeVisible();
	});

	it("refuse a maximum size below the minimum", async () => {
		await openSearchResults();
		await pressButton("Filter");

		await enterText("Minimum size (GB)", "10");
		await enterText("Maximum size (GB)", "2");
		await pressButton("Apply");

		expect(
			await screen.findByText("Can't be below the minimum."),
		).toBeOnTheScreen();
	});
});

describe("grab", () => {
	it("sends the release after a confirmation", async () => {
		const { prowlarr } = await openSearchResults();

		await pressFirstGrabButton();
		await answerConfirmation("Grab");

		expect(await screen.findByText("Grabbed")).toBeVisible();
		expect(prowlarr.state.grabbedTitles).toEqual([
			expect.stringMatching(/^Amber\.Tide/),
		]);
	});

	it("offers a new search for an expired result", async () => {
		const { prowlarr } = await openSearchResults();
		prowlarr.state.releaseCache.clear();
		await pressFirstGrabButton();
		await answerConfirmation("Grab");
		await screen.findByText("These results have expired");

		await answerConfirmation("Search Again");

		await waitFor(() => expect(prowlarr.state.releaseCache.size).toBe(4));
		expect(await screen.findByText("4 releases")).toBeVisible();
	});
});
