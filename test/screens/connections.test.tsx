import { sheetAtom } from "@palmrack/mobile/src/runtime/overlays";
import { connectionsAtom } from "@palmrack/state";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { addFakeJob } from "../fake-server/download-client/state";
import { createQbittorrentFake } from "../fake-server/qbittorrent";
import { createRadarrFake } from "../fake-server/radarr";
import { createSabnzbdFake } from "../fake-server/sabnzbd";
import { createSonarrFake } from "../fake-server/sonarr";
import { dragRow } from "../support/drag-row";
import { renderApp } from "../support/render-app";
import { CELLULAR_NETWORK } from "../support/test-client";
import { startFake, startServer } from "../support/test-server";
import {
	answerConfirmation,
	chooseRowAction,
	enterText,
	pressButton,
	pressMenuItem,
	pressRole,
} from "../support/user-actions";

async function fillSonarrEditor(url, apiKey) {
	await enterText("Primary URL", url);
	await enterText("API key", apiKey);
}

it("acceptance 1: a fresh install shows the empty Home with Add Service", async () => {
	const { runtime } = await renderApp();

	expect(await screen.findByText("No services yet")).toBeVisible();
	expect(screen.getByRole("button", { name: "Add Service" })).toBeEnabled();
	expect(runtime.store.get(connectionsAtom)).toEqual([]);
});

it("acceptance 3: a wrong key shows Check API key, and Save stores the connection as an error", async () => {
	const sonarr = await startFake(createSonarrFake);
	await renderApp();
	await pressButton("Add Service");
	await pressButton(/^Sonarr/);
	await fillSonarrEditor(sonarr.url, "wrong-key");

	await pressButton("Test");
	await screen.findByText("Check API key");
	await pressButton("Save");
	await pressButton("Services");

	expect(
		await screen.findByRole("button", { name: "Sonarr, Error" }),
	).toBeOnTheScreen();
});

it("acceptance 4: leaving the home Wi-Fi switches to the fallback host", async () => {
	const sabnzbd = await startFake(createSabnzbdFake);
	const fallback = await startServer(sabnzbd.router);
	const { dependencies } = await renderApp({
		services: [{ ...sabnzbd, connection: { fallbackUrl: fallback.url } }],
		path: "/services/sabnzbd",
	});
	await screen.findByText(/Primary$/);

	sabnzbd.intercept(() => undefined);
	await act(() => dependencies.networkMonitor.changeNetwork(CELLULAR_NETWORK));
	addFakeJob(sabnzbd.state, { downloadId: "added-later", name: "Added Later" });

	expect(await screen.findByText(/Fallback$/)).toBeVisible();
	expect(await screen.findByText("Added Later")).toBeOnTheScreen();
});

describe("editor", () => {
	it("shows the URL that it will use", async () => {
		await renderApp({ path: "/connections/new/sonarr" });

		await enterText("Primary URL", " HTTP://NAS.local:8989/api/v3/ ");

		expect(screen.getByText("Connects to http://nas.local:8989")).toBeVisible();
	});

	it("shows a result for each host", async () => {
		const sonarr = await startFake(createSonarrFake);
		const proxy = await startServer((_request, response) =>
			response.send("<html>Sign in</html>"),
		);
		await renderApp({ path: "/connections/new/sonarr" });
		await fillSonarrEditor(sonarr.url, `${sonarr.credentials.apiKey}\n`);
		await enterText("Fallback URL", proxy.url);

		await pressButton("Test");

		expect(await screen.findByText(/^Connected · version \d/)).toBeVisible();
		expect(screen.getByText(/^A sign-in page answered/)).toBeVisible();
	});

	it("names the service that answered at the wrong address", async () => {
		const radarr = await startFake(createRadarrFake);
		await renderApp({ path: "/connections/new/sonarr" });
		await fillSonarrEditor(radarr.url, radarr.credentials.apiKey);

		await pressButton("Test");

		expect(await screen.findByText(/^Radarr answered/)).toBeVisible();
	});

	it.each([
		["a name with a space", "X Token", "value", /can't contain spaces/],
		["a value with a line break", "X-Token", "one\ntwo", /must be one line/],
		[
			"an Authorization header that the kind needs",
			"Authorization",
			"Bearer abc",
			/needs the Authorization header/,
		],
	])("rejects %s", async (_description, name, value, expectedError) => {
		await renderApp({ path: "/connections/new/nzbget" });
		await enterText("Username", "owner");
		await pressButton("Add Header");
		await enterText("Header name", name);
		await enterText("Header value", value);

		await pressButton("Save");

		expect(await screen.findByText(expectedError)).toBeVisible();
	});

	it("says why Save stores nothing when a field is invalid", async () => {
		await renderApp({ path: "/connections/new/sonarr" });

		await pressButton("Save");

		expect(await screen.findByText(/^Something is missing/)).toBeOnTheScreen();
	});

	it("keeps the identity exemption from a Test when the name is edited afterwards", async () => {
		const sonarr = await startFake(createSonarrFake);
		sonarr.intercept((request, response, next) =>
			request.path === "/ping" ? response.sendStatus(403) : next(),
		);
		const { runtime } = await renderApp({ path: "/connections/new/sonarr" });
		await enterText("Primary URL", sonarr.url);
		await enterText("API key", sonarr.credentials.apiKey);
		await pressButton("Test");
		await screen.findByText(/^Connected/);

		await enterText("Name", "Series");
		await pressButton("Save");
		await screen.findByRole("button", { name: "Services" });

		expect(runtime.store.get(connectionsAtom)[0].identityExemptHosts).toEqual([
			"primary",
		]);
	});

	it("adds the current Wi-Fi name", async () => {
		await renderApp({ path: "/connections/new/sonarr" });

		await pressButton("Use this network");

		expect(await screen.findByLabelText("Network name")).toHaveDisplayValue(
			"Home",
		);
	});

	it("warns about accepting a self-signed certificate", async () => {
		await renderApp({ path: "/connections/new/sonarr" });

		await pressRole("switch", "Accept self-signed certificate");

		expect(screen.getByText(/^Any certificate will be accepted/)).toBeVisible();
	});

	it("asks before discarding typed text", async () => {
		await renderApp({ path: "/connections/new/sonarr" });
		await enterText("Primary URL", "nas.local");

		await pressButton("Back");
		await answerConfirmation("Discard");

		expect(await screen.findByText("No services yet")).toBeVisible();
	});

	it("does not repeat a password that Test has seen rejected, even after a restart", async () => {
		const qbittorrent = await startFake(createQbittorrentFake);
		const app = await renderApp({ path: "/connections/new/qbittorrent" });
		await enterText("Primary URL", qbittorrent.url);
		await enterText("Username", "owner");
		await enterText("Password", "wrong-password");
		await pressButton("Test");
		await screen.findByText("Check username and password");
		await pressButton("Save");
		await screen.findByRole("button", { name: "Services" });

		await app.restart("/connections");
		await screen.findByText("Error");

		expect(
			qbittorrent.requests.filter(({ path }) => path.endsWith("/auth/login")),
		).toHaveLength(1);
	});
});

describe("connection list", () => {
	async function renderConnectionList() {
		const services = await Promise.all(
			[createSonarrFake, createRadarrFake, createSabnzbdFake].map(startFake),
		);
		return renderApp({ services, path: "/connections" });
	}

	it("keeps a dragged order after a restart", async () => {
		const app = await renderConnectionList();

		await dragRow("reorder-list", 2, 0);
		await waitFor(() =>
			expect(app.runtime.store.get(connectionsAtom)[0].name).toBe("SABnzbd"),
		);
		const { runtime } = await app.restart();

		expect(runtime.store.get(connectionsAtom).map(({ name }) => name)).toEqual([
			"SABnzbd",
			"Sonarr",
			"Radarr",
		]);
	});

	it("shows why a connection fails", async () => {
		const sonarr = await startFake(createSonarrFake);

		await renderApp({
			services: [
				{ ...sonarr, credentials: { authType: "apiKey", apiKey: "wrong-key" } },
			],
			path: "/connections",
		});

		expect(await screen.findByText(/^Check API key/)).toBeVisible();
	});

	it("disables a connection", async () => {
		await renderConnectionList();

		await chooseRowAction("Radarr", "Disable");

		expect(await screen.findByText("Disabled")).toBeVisible();
	});

	it("deletes a connection after confirmation", async () => {
		const { runtime } = await renderConnectionList();

		await chooseRowAction("Radarr", "Delete Connection");
		await answerConfirmation("Delete Radarr");

		await waitFor(() =>
			expect(
				runtime.store.get(connectionsAtom).map(({ name }) => name),
			).toEqual(["Sonarr", "SABnzbd"]),
		);
	});
});

it("opens a service's web app on the active host", async () => {
	const sabnzbd = await startFake(createSabnzbdFake);
	const { dependencies } = await renderApp({ services: [sabnzbd] });

	await pressButton("Services");
	await pressButton("SABnzbd, Online");
	await pressButton("More for SABnzbd");
	await pressMenuItem("Open Web App");

	expect(dependencies.browser.openedUrls).toEqual([`${sabnzbd.url}/`]);
});

it("opens a sheet in the same render that removes the previous screen's sheet", async () => {
	const { runtime } = await renderApp({
		services: [await startFake(createSabnzbdFake)],
	});
	await pressButton("Services");
	await pressButton("SABnzbd, Online");
	const menuButton = await screen.findByRole("button", {
		name: "More for SABnzbd",
	});

	await act(() => {
		runtime.store.set(sheetAtom, undefined);
		return fireEvent.press(menuButton);
	});

	expect(
		await screen.findByRole("menuitem", { name: "Open Web App" }),
	).toBeOnTheScreen();
});
