import { screen } from "@testing-library/react-native";
import { fakeFactories } from "../fake-server/registry";
import { createSeerrFake } from "../fake-server/seerr";
import { getItemByTitle } from "../fake-server/servarr/library/state";
import { renderApp } from "../support/render-app";
import { getServerRequest } from "../support/request-screens";
import { startFake } from "../support/test-server";
import { pressButton, pullToRefresh } from "../support/user-actions";

async function renderRequest(requestService, title, otherServices) {
	const { id } = await getServerRequest(requestService, title);
	return renderApp({
		services: [requestService, ...otherServices],
		path: `/services/${requestService.kind}/requests/${id}`,
	});
}

async function renderMovie(title, otherServices = []) {
	const radarr = await startFake(fakeFactories.radarr);
	await renderApp({
		services: [radarr, ...otherServices],
		path: `/services/radarr/library/items/${getItemByTitle(radarr.state, title).id}`,
	});
}

describe("on a request", () => {
	it("follows a 4K request in the 4K instance", async () => {
		const seerr = await startFake(fakeFactories.seerr);
		seerr.state.requests.find(({ media }) => media.title === "Low Orbit").is4k =
			true;
		const radarr4k = await startFake(fakeFactories.radarr);
		radarr4k.state.queue = [];

		await renderRequest(seerr, "Low Orbit", [
			await startFake(fakeFactories.radarr),
			{ ...radarr4k, connection: { id: "radarr-4k", name: "Radarr 4K" } },
		]);

		expect(await screen.findByLabelText("Grab a release: stuck")).toBeVisible();
	});

	it("follows an album by its MusicBrainz id", async () => {
		const ombi = await startFake(fakeFactories.ombi);
		ombi.state.rows = ombi.state.rows.filter(({ type }) => type === "album");
		await renderApp({
			services: [ombi, await startFake(fakeFactories.lidarr)],
			path: "/services/ombi?tab=all",
		});

		await pressButton(/^Blue Hour/);

		expect(
			await screen.findByLabelText(/^Download: in progress/),
		).toBeVisible();
	});

	it("finds a newly added title on a pull", async () => {
		const radarr = await startFake(fakeFactories.radarr);
		const { items } = radarr.state;
		radarr.state.items = [];
		await renderRequest(await startFake(fakeFactories.ombi), "Low Orbit", [
			radarr,
		]);
		await screen.findByLabelText(/^Add to library: in progress/);
		radarr.state.items = items;

		await pullToRefresh("scroll-page");

		expect(await screen.findByLabelText("Import: stuck")).toBeVisible();
	});

	it("shows the request's stages and names a manager that hangs", async () => {
		const radarr = await startFake(fakeFactories.radarr);
		radarr.intercept(() => undefined);

		await renderRequest(await startFake(fakeFactories.seerr), "Low Orbit", [
			radarr,
		]);

		expect(await screen.findByLabelText("Approved: done")).toBeVisible();
		expect(await screen.findByText("No answer from Radarr")).toBeVisible();
	});
});

describe("on a library item", () => {
	it("starts with the title's request", async () => {
		await renderMovie("Low Orbit", [await startFake(fakeFactories.seerr)]);

		expect(
			await screen.findByLabelText(/^Requested: done · nightowl/),
		).toBeVisible();
	});

	it("finds a request that is not on the first page", async () => {
		const seerr = await startFake((login) =>
			createSeerrFake(login, { requestCount: 75 }),
		);
		const request = seerr.state.requests.find(
			({ media }) => media.title === "Low Orbit",
		);
		Object.assign(request, { id: 0, requestedAt: Date.UTC(2020, 0, 1) });

		await renderMovie("Low Orbit", [seerr]);

		expect(
			await screen.findByLabelText(/^Requested: done · nightowl/),
		).toBeVisible();
	});

	it("shows an approval before the server answers", async () => {
		const seerr = await startFake(fakeFactories.seerr);
		seerr.state.requests.find(
			({ media }) => media.title === "Low Orbit",
		).status = "pending";
		await renderMovie("Low Orbit", [seerr]);
		await screen.findByLabelText(/^Approval: stuck/);
		seerr.intercept(() => undefined);

		await pressButton(/^Approve/);

		expect(screen.getByLabelText("Approved: done")).toBeVisible();
	});

	it("has no stage of a service that is not configured", async () => {
		await renderMovie("Low Orbit");

		await screen.findByLabelText("Import: stuck");

		expect(screen.queryByLabelText(/^(Requested|Subtitles)/)).toBeNull();
	});

	it("searches for a missing title", async () => {
		await renderMovie("Cinder Road");

		await pressButton("Search Now");

		expect(await screen.findByText(/Search.* Cinder Road/)).toBeOnTheScreen();
	});

	it("has the subtitle stage beside a 4K instance", async () => {
		const radarr4k = await startFake(fakeFactories.radarr);

		await renderMovie("Amber Tide", [
			await startFake(fakeFactories.bazarr),
			{ ...radarr4k, connection: { id: "radarr-4k", name: "Radarr 4K" } },
		]);

		expect(
			await screen.findByLabelText("Subtitles complete: done"),
		).toBeVisible();
	});

	it("ends with the subtitles of an imported title", async () => {
		await renderMovie("Amber Tide", [await startFake(fakeFactories.bazarr)]);

		expect(
			await screen.findByLabelText("Subtitles complete: done"),
		).toBeVisible();
	});
});
