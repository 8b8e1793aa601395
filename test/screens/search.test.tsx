import { screen, waitFor } from "@testing-library/react-native";
import { createRadarrFake } from "../fake-server/radarr";
import { createSonarrFake } from "../fake-server/sonarr";
import { createTenLibraries } from "../support/library-services";
import { renderApp } from "../support/render-app";
import { startFake } from "../support/test-server";
import { enterText, pressButton } from "../support/user-actions";

const FIELD_LABEL = "Movies, series and artists";

async function renderSearch(term: string) {
	const radarr = await startFake(createRadarrFake);
	const sonarr = await startFake(createSonarrFake);
	const app = await renderApp({ services: [radarr, sonarr], path: "/search" });
	await enterText(FIELD_LABEL, term);
	return { app, radarr };
}

it("mixes the titles of every library", async () => {
	await renderSearch("harbor");

	expect(
		await screen.findByRole("button", { name: /^Glass Harbor.*Radarr/ }),
	).toBeVisible();
	expect(
		await screen.findByRole("button", { name: /^Harbor Lights.*Sonarr/ }),
	).toBeVisible();
});

it("finds a title offline after a restart", async () => {
	const { app, radarr } = await renderSearch("");
	await screen.findByText(/your 48 titles/);
	await radarr.stop();
	await app.restart();

	await enterText(FIELD_LABEL, "elan");

	expect(await screen.findByText("Élan Vital")).toBeVisible();
});

it("adds a lookup result, which then counts as part of the library", async () => {
	await renderSearch("solar wind");

	await pressButton(/^Solar Wind/);
	await pressButton("Add to Library");

	expect(await screen.findByText("In your library")).toBeVisible();
});

it("sends no lookup for a single character", async () => {
	const { radarr } = await renderSearch("s");
	await screen.findByText("In your library");

	await enterText(FIELD_LABEL, "solar");
	await screen.findByText("Solar Wind");

	expect(
		radarr.requests.filter(({ path }) => path.endsWith("/lookup")),
	).toHaveLength(1);
});

it("remembers a search whose result was opened", async () => {
	const { app } = await renderSearch("amber");
	await pressButton(/^Amber Tide/);
	await screen.findByRole("button", { name: "Back" });
	await app.restart();

	await pressButton("amber");

	expect(await screen.findByText("Amber Tide")).toBeVisible();
});

it("shows nine libraries while the tenth hangs, and names that one", async () => {
	await renderApp({
		services: await createTenLibraries(await startFake(createRadarrFake)),
		path: "/search?term=amber",
	});

	await waitFor(() =>
		expect(screen.getAllByText(/^Library \d · /)).toHaveLength(9),
	);
	expect(await screen.findByText("No answer from Attic")).toBeVisible();
});
