import { act, screen, waitFor } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";
import { createRadarrFake } from "../fake-server/radarr";
import { createSonarrFake } from "../fake-server/sonarr";
import { stubRoute } from "../support/library-manager";
import { renderApp } from "../support/render-app";
import { renderLibrary } from "../support/render-library";
import { CELLULAR_NETWORK } from "../support/test-client";
import { startFake, startServer } from "../support/test-server";
import {
	enterText,
	pressButton,
	pressRole,
	pullToRefresh,
	selectOption,
} from "../support/user-actions";

function getRequests(server, pathPattern) {
	return server.requests.filter(({ path }) => pathPattern.test(path));
}

it("acceptance 2: a valid key shows the version, and the saved connection appears in Services", async () => {
	const sonarr = await startFake(createSonarrFake);
	await renderApp();
	await pressButton("Add Service");
	await pressButton(/^Sonarr/);
	await enterText("Primary URL", sonarr.url);
	await enterText("API key", sonarr.credentials.apiKey);

	await pressButton("Test");
	await screen.findByText(`Connected · version ${sonarr.state.version}`);
	await pressButton("Save");
	await pressButton("Services");

	expect(
		await screen.findByRole("button", { name: "Sonarr, Online" }),
	).toBeOnTheScreen();
});

describe("Library tab", () => {
	it.each([
		["sonarr", "Anchor Point", "16 series"],
		["radarr", "Amber Tide", "32 movies"],
		["lidarr", "Analog Orchard", "6 artists"],
	])("lists the %s library", async (kind, title, expectedCount) => {
		await renderLibrary(kind);

		expect(await screen.findByText(title)).toBeVisible();
		expect(screen.getByText(expectedCount)).toBeVisible();
	});

	it("searches without regard to case or accents", async () => {
		await renderLibrary("radarr");
		await screen.findByText("Amber Tide");

		await enterText("Search movies", "ORKEN");

		expect(await screen.findByText("Ørkenvind")).toBeVisible();
		expect(screen.queryByText("Amber Tide")).toBeNull();
	});

	it("filters to missing titles, each with its status mark", async () => {
		await renderLibrary("radarr");
		await screen.findByText("Amber Tide");

		await pressButton("Filter: All");
		await selectOption("Missing");

		expect(await screen.findAllByLabelText("Missing")).toHaveLength(6);
		expect(screen.queryByText("Amber Tide")).toBeNull();
	});

	it("keeps its sort and layout after a restart", async () => {
		const { app } = await renderLibrary("lidarr");
		await pressButton("Show as list");
		await pressButton("Sort by: Title");
		await selectOption("Descending");

		await app.restart();

		const [firstMenuButton] =
			await screen.findAllByLabelText(/^More for (?!Lidarr)/);
		expect(firstMenuButton).toHaveAccessibleName("More for Velvet Antenna");
	});

	it("jumps to the letter that a drag along the index ends on", async () => {
		const radarr = await startFake((login) =>
			createRadarrFake(login, { movieCount: 320 }),
		);
		await renderApp({ services: [radarr], path: "/services/radarr" });
		await screen.findByText("48 Lanterns");
		expect(screen.queryByText("Zero Harvest")).toBeNull();

		const drag = createGestureController("letter-index");
		await act(() => drag.begin({ y: 0 }));
		await act(() => drag.activate({ y: 0 }));
		await act(() => drag.update({ y: 900 }));
		await act(() => drag.end());

		expect(await screen.findByText("Zero Harvest")).toBeVisible();
	});

	it("opens from its snapshot without requesting the list", async () => {
		const { fake, app } = await renderLibrary("radarr");
		await screen.findByText("Amber Tide");

		await app.restart();

		expect(screen.getByText("Amber Tide")).toBeVisible();
		await waitFor(() => expect(getRequests(fake, /status$/)).toHaveLength(2));
		expect(getRequests(fake, /movie$/)).toHaveLength(1);
	});

	it("fetches the list again on a pull", async () => {
		const { fake } = await renderLibrary("lidarr");
		await screen.findByText("Analog Orchard");
		fake.state.items = [];

		await pullToRefresh();

		expect(await screen.findByText("This library is empty")).toBeVisible();
	});

	it("recovers from a server error with Retry", async () => {
		const { fake } = await renderLibrary("lidarr", "", (lidarr) =>
			stubRoute(lidarr, "/artist", { message: "Database is locked" }, 500),
		);
		await screen.findByText(/error 500.*Database is locked/s);
		fake.intercept();

		await pressButton("Retry");

		expect(await screen.findByText("Analog Orchard")).toBeVisible();
	});
});

describe("Add Media", () => {
	it("adds a title with the chosen options, and lists it without fetching the library again", async () => {
		const { fake } = await renderLibrary("lidarr");
		await screen.findByText("6 artists");
		await pressButton("Add Artist");
		await enterText("Name", "harbor");
		await pressButton(/^Harbor Static/);
		await pressButton("Metadata profile: Standard");
		await selectOption("Albums and EPs");
		await pressButton("Monitor: Everything");
		await selectOption("Latest album");
		await pressRole("switch", "Search after adding");

		await pressButton("Add to Library");
		await screen.findByText("In library");
		await pressButton("Back");

		expect(await screen.findByText("7 artists")).toBeVisible();
		expect(getRequests(fake, /artist$/)).toMatchObject([
			{ method: "GET" },
			{
				body: {
					metadataProfileId: 2,
					addOptions: { monitor: "latest", searchForMissingAlbums: false },
				},
			},
		]);
	});

	it("adds a series with the chosen type", async () => {
		const { fake } = await renderLibrary("sonarr", "/library/add?term=deep");
		await pressButton(/^Deep Field/);

		await pressButton("Series type: Standard");
		await selectOption(/^Anime/);
		await pressButton("Add to Library");
		await screen.findByText("Added Deep Field");

		expect(getRequests(fake, /series$/)[0].body.seriesType).toBe("anime");
	});

	it("remembers the last choices after a restart", async () => {
		const { app } = await renderLibrary("radarr", "/library/add?term=win");
		await pressButton(/^Solar Wind/);
		await pressButton("Quality profile: HD-1080p");
		await selectOption("Ultra-HD");
		await pressButton(/^Root folder/);
		await selectOption("/archive/movies");
		await pressButton("Add to Library");
		await screen.findByText("Added Solar Wind");

		await app.restart();
		await pressButton(/^Winter Circuit/);

		expect(
			await screen.findByLabelText("Quality profile: Ultra-HD"),
		).toBeOnTheScreen();
		expect(
			screen.getByLabelText("Root folder: /archive/movies"),
		).toHaveTextContent(/1.3 TB free/);
	});

	it("opens a title that is already in the library", async () => {
		await renderLibrary("radarr", "/library/add?term=amber");

		await pressButton(/^Amber Tide.*In library/);

		expect(
			await screen.findByText("/data/media/movies/Amber Tide"),
		).toBeVisible();
	});
});

describe("posters behind a proxy that demands a header", () => {
	const header = { key: "X-Proxy-Token", value: "proxy-token" };
	const POSTER_COUNT = 3;

	function startProxy(fake) {
		return startServer((request, response, next) =>
			request.get(header.key) === header.value
				? fake.router(request, response, next)
				: response.sendStatus(403),
		);
	}

	async function startProxiedRadarr() {
		const radarr = await startFake(createRadarrFake);
		radarr.state.items.length = POSTER_COUNT;
		const primary = await startProxy(radarr);
		const fallback = await startProxy(radarr);
		const connection = {
			fallbackUrl: fallback.url,
			identityExemptHosts: ["fallback"],
		};
		return {
			primary,
			fallback,
			services: [
				{ ...radarr, url: primary.url, headers: [header], connection },
			],
		};
	}

	function waitForPosters(expectedCount) {
		return waitFor(() =>
			expect(screen.getAllByTestId("artwork")).toHaveLength(expectedCount),
		);
	}

	it("loads each poster once, even after a host switch and a restart", async () => {
		const { primary, fallback, services } = await startProxiedRadarr();
		const app = await renderApp({ services, path: "/services/radarr" });
		await waitForPosters(POSTER_COUNT);

		await primary.stop();
		await act(() =>
			app.dependencies.networkMonitor.changeNetwork(CELLULAR_NETWORK),
		);
		await screen.findByText(/Fallback$/);
		await app.restart();
		await waitForPosters(POSTER_COUNT);

		expect(
			[primary, fallback].flatMap((proxy) => getRequests(proxy, /mediacover/)),
		).toHaveLength(POSTER_COUNT);
	});

	it("does not follow a poster's redirect to another host", async () => {
		const { primary, fallback, services } = await startProxiedRadarr();
		const otherHost = await startServer((_request, response) => response.end());
		await fallback.stop();
		primary.intercept((request, response, next) =>
			request.path.includes("/mediacover/1/")
				? response.redirect(otherHost.url)
				: next(),
		);

		const { runtime } = await renderApp({ services, path: "/services/radarr" });
		await waitForPosters(POSTER_COUNT - 1);
		await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));

		expect(otherHost.requests).toEqual([]);
	});

	it("gives a third-party poster to the image view without any header", async () => {
		const { services } = await startProxiedRadarr();

		await renderApp({
			services,
			path: "/services/radarr/library/add?term=solar",
		});

		const { props } = await screen.findByTestId("artwork");
		expect(props.source).toEqual([
			{ uri: expect.stringMatching(/remote-artwork\/Solar%20Wind$/) },
		]);
	});
});
