import { addSshConnection } from "@palmrack/dev/seed";
import { preferencesAtom } from "@palmrack/state";
import { act, screen } from "@testing-library/react-native";
import { fakeFactories } from "../fake-server/registry";
import {
	createDownloadFile,
	generateMagnetLink,
} from "../support/download-fixtures";
import { createTestDependencies } from "../support/render-app";
import { launchWithLink, sendLink } from "../support/system-links";
import { generateLogin, startFake } from "../support/test-server";
import { pressButton } from "../support/user-actions";

// jest-expo has no mock of the native module that reports the launch URL on iOS.
jest.mock("expo-linking", () => ({
	...jest.requireActual("expo-linking"),
	getLinkingURL: jest.fn(),
}));

const HOME_LINK = "palmrack:///";
const CONTENT_URI = "content://downloads/document/msf%3A42";

function startServices(...kinds) {
	return Promise.all(kinds.map((kind) => startFake(fakeFactories[kind])));
}

function findSelectedTab(name: RegExp) {
	return screen.findByRole("tab", { name, selected: true });
}

async function launchWithFile(file, ...kinds) {
	const dependencies = createTestDependencies();
	dependencies.incomingFilesByUri.set(CONTENT_URI, file);
	await launchWithLink(CONTENT_URI, {
		dependencies,
		services: await startServices(...kinds),
	});
}

describe.each([
	["search", "radarr", /Search/],
	["downloads", "sabnzbd", /Queue/],
	["upcoming", "sonarr", /Calendar/],
	["requests", "seerr", /Pending/],
])("the %s shortcut", (id, kind, expectedTab) => {
	it("opens its screen from a link at launch", async () => {
		await launchWithLink(`palmrack://shortcuts/${id}`, {
			services: await startServices(kind),
		});

		expect(await findSelectedTab(expectedTab)).toBeVisible();
	});

	it("opens its screen from a quick action above another screen", async () => {
		const { dependencies } = await launchWithLink(
			"palmrack://connections/new",
			{ services: await startServices(kind) },
		);
		await screen.findByLabelText("Search services");

		await act(() => dependencies.shortcuts.invoke({ id }));

		expect(await findSelectedTab(expectedTab)).toBeVisible();
	});
});

it("searches for a term that was spoken before launch", async () => {
	const dependencies = createTestDependencies();
	dependencies.shortcuts.invoke({ id: "search", term: "salt & static" });

	await launchWithLink(HOME_LINK, {
		dependencies,
		services: await startServices("radarr"),
	});

	expect(await screen.findByDisplayValue("salt & static")).toBeVisible();
});

it("replaces the search text with the term of a later link", async () => {
	await launchWithLink("palmrack://search?term=amber", {
		services: await startServices("radarr"),
	});
	await screen.findByText("Amber Tide");

	await sendLink("palmrack://search?term=copper%20sky");

	expect(await screen.findByText("Copper Sky")).toBeVisible();
});

it("shows the downloads of several clients together", async () => {
	await launchWithLink("palmrack://shortcuts/downloads", {
		services: await startServices("sabnzbd", "deluge"),
	});

	expect(
		await screen.findByRole("heading", { name: /^Download/ }),
	).toBeVisible();
});

it("searches again when the same link arrives after the text was changed", async () => {
	await launchWithLink("palmrack://search?term=amber", {
		services: await startServices("radarr"),
	});
	await pressButton("Clear");

	await sendLink("palmrack://search?term=amber");

	expect(await screen.findByDisplayValue("amber")).toBeVisible();
});

describe("an alert link", () => {
	it("opens its target", async () => {
		await launchWithLink(
			"palmrack://alerts/open?connectionId=sonarr&type=queue",
			{ services: await startServices("sonarr") },
		);

		expect(await findSelectedTab(/Queue/)).toBeVisible();
	});

	it("is refused for an SSH connection", async () => {
		await launchWithLink("palmrack://alerts/open?connectionId=ssh&type=queue", {
			prepare: (runtime) => addSshConnection(runtime, generateLogin()),
		});

		expect(
			await screen.findByText("This link doesn't lead anywhere"),
		).toBeVisible();
	});
});

describe("a service link", () => {
	it("opens the requested tab", async () => {
		await launchWithLink("palmrack://services/sonarr?tab=queue", {
			services: await startServices("sonarr"),
		});

		expect(await findSelectedTab(/Queue/)).toBeVisible();
	});

	it("never opens the terminal", async () => {
		await launchWithLink("palmrack://services/ssh?tab=terminal", {
			prepare: (runtime) => addSshConnection(runtime, generateLogin()),
		});

		expect(await findSelectedTab(/Processes/)).toBeVisible();
	});
});

it.each([
	["palmrack://services/deleted", "Service not found"],
	[
		"palmrack://services/radarr/library/releases?itemId=1",
		"This link doesn't lead anywhere",
	],
	["magnet:?xt=urn:btih:incomplete", "This link doesn't lead anywhere"],
	["file:///missing.torrent", "Can't open this file"],
])("explains why %s opens nothing", async (link, expectedTitle) => {
	await launchWithLink(link);

	expect(await screen.findByText(expectedTitle)).toBeVisible();
});

describe("a magnet link", () => {
	it("fills the add sheet of the only client with the unchanged link", async () => {
		const { url } = generateMagnetLink("Salt+%26+Static");

		await launchWithLink(url, {
			services: await startServices("deluge", "sabnzbd"),
		});

		expect(
			await screen.findByLabelText("Magnet link or URL"),
		).toHaveDisplayValue(url);
	});

	it("is added to the chosen client only after the user submits it", async () => {
		const services = await startServices("deluge", "transmission");
		const { url, hash } = generateMagnetLink();
		const listClientsWithJob = () =>
			services
				.filter(({ state }) =>
					state.jobs.some(({ downloadId }) => downloadId === hash),
				)
				.map(({ kind }) => kind);
		await launchWithLink(HOME_LINK, { services });
		await findSelectedTab(/Home/);
		await sendLink(url);
		await screen.findByText("Choose a client");
		await pressButton(/^Transmission/);
		expect(listClientsWithJob()).toEqual([]);

		await pressButton("Add to Transmission");
		await screen.findByText(/^Queue · /);

		expect(listClientsWithJob()).toEqual(["transmission"]);
	});

	it("waits for the app lock", async () => {
		const dependencies = createTestDependencies();
		dependencies.deviceLock.state.isOwnerPresent = false;
		await launchWithLink(generateMagnetLink().url, {
			dependencies,
			services: await startServices("deluge"),
			prepare: ({ store }) => store.set(preferencesAtom, { appLock: true }),
		});
		await screen.findByRole("button", { name: "Unlock", disabled: false });
		expect(
			screen.queryByText("Add Download", { includeHiddenElements: true }),
		).toBeNull();

		dependencies.deviceLock.state.isOwnerPresent = true;
		await pressButton("Unlock");

		expect(
			await screen.findByRole("button", { name: "Add to Deluge" }),
		).toBeOnTheScreen();
	});
});

describe("an opened file", () => {
	it.each([
		["torrent", "Deluge"],
		["usenet", "SABnzbd"],
	])(
		"goes to the %s client although its name has no extension",
		async (protocol, expectedClient) => {
			const name = "Tin.Kingdom.Extended.1080p";
			await launchWithFile(
				{ ...createDownloadFile(protocol, name), name },
				"deluge",
				"sabnzbd",
			);

			await pressButton(`Add to ${expectedClient}`);

			expect(await screen.findByText(/^Queue · /)).toBeVisible();
		},
	);

	it("is refused when it is neither a torrent nor an NZB", async () => {
		await launchWithFile(
			{ name: "notes.torrent", bytes: Buffer.from("notes") },
			"deluge",
		);

		expect(await screen.findByText(/this is neither/)).toBeVisible();
	});

	it("says which kind of client is missing", async () => {
		await launchWithFile(createDownloadFile("usenet", "Drift"), "deluge");

		expect(await screen.findByText("No Usenet client")).toBeVisible();
	});
});
