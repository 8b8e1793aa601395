import { connectionsAtom, preferencesAtom } from "@palmrack/state";
import { screen, waitFor } from "@testing-library/react-native";
import { UnistylesRuntime } from "react-native-unistyles";
import { createSabnzbdFake } from "../fake-server/sabnzbd";
import { dragRow } from "../support/drag-row";
import { renderApp } from "../support/render-app";
import { startFake } from "../support/test-server";
import {
	answerConfirmation,
	enterText,
	pressButton,
	pressRole,
	selectOption,
	selectTab,
} from "../support/user-actions";

function getTabLabels() {
	return screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel);
}

function dumpStorage(storage) {
	return storage
		.getAllKeys()
		.map((key) => `${key}=${storage.getString(key)}`)
		.join("\n");
}

async function exportSettings({ shareSheet, fileAccess }) {
	await pressButton(/^Export settings/);
	await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
	return Buffer.concat(
		fileAccess.chunksByUri.get(shareSheet.sharedFiles[0].uri),
	);
}

async function importSettings({ fileAccess }, bytes) {
	fileAccess.pickerResults.push({ name: "settings.json", bytes });
	await pressButton(/^Import settings/);
}

it("acceptance 12: the accent colour and tab order persist", async () => {
	const app = await renderApp({ path: "/settings" });
	const lastTabIndex = getTabLabels().length - 1;
	await selectOption("Red");
	await pressButton("Tab order");
	await dragRow("reorder-list", lastTabIndex, 0);
	await waitFor(() =>
		expect(app.runtime.store.get(preferencesAtom).tabOrder[0]).toBe("settings"),
	);
	const updateTheme = jest.spyOn(UnistylesRuntime, "updateTheme");

	await app.restart("/");

	const [, getAppliedTheme] = updateTheme.mock.lastCall;
	expect(getAppliedTheme().colors.accentFill).toBe("#dc2626");
	expect(getTabLabels().slice(0, 2)).toEqual(["Settings", "Home"]);
});

it("accepts a short hex colour without its hash", async () => {
	const { runtime } = await renderApp({ path: "/settings" });

	await pressButton("Custom colour");
	await enterText("Hex code", " F80 ");
	await pressButton("Save");

	await waitFor(() =>
		expect(runtime.store.get(preferencesAtom).accentHex).toBe("#ff8800"),
	);
});

it("refuses a refresh interval under 10 seconds", async () => {
	await renderApp({ path: "/settings" });

	await pressButton(/^Refresh interval/);
	await enterText("Seconds", "9");
	await pressButton("Save");

	expect(
		await screen.findByText(/^Enter a whole number from 10/),
	).toBeOnTheScreen();
});

describe("classic layout", () => {
	async function renderClassicLayout() {
		await renderApp({
			services: [await startFake(createSabnzbdFake)],
			path: "/settings",
		});
		await pressRole("switch", "Classic layout");
	}

	it("replaces the Services button with a More tab", async () => {
		await renderClassicLayout();

		expect(getTabLabels()).toEqual([
			"Home",
			"Activity",
			"Calendar",
			"Search",
			"More",
		]);
		expect(screen.queryByRole("button", { name: "Services" })).toBeNull();
	});

	it("shows a service's tabs together with the main tabs", async () => {
		await renderClassicLayout();

		await selectTab("More");
		await pressButton("SABnzbd");

		await waitFor(() =>
			expect(getTabLabels()).toEqual(expect.arrayContaining(["Queue", "Home"])),
		);
	});
});

describe("data", () => {
	it("lists the imported connections that need a key", async () => {
		const { dependencies } = await renderApp({
			services: [await startFake(createSabnzbdFake)],
			path: "/settings",
		});
		const exportedBytes = await exportSettings(dependencies);
		await pressButton("Delete all data");
		await answerConfirmation("Delete all data");
		await screen.findByText("No services yet");
		await selectTab("Settings");

		await importSettings(dependencies, exportedBytes);

		expect(await screen.findByText("These need a key")).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: /^SABnzbd/ })).toBeOnTheScreen();
	});

	it.each([
		["truncated", Buffer.from('{"format":"palmrack-se'), /isn't complete JSON/],
		["over 5 MB", Buffer.alloc(6 * 1024 * 1024), /5 MB limit/],
	])(
		"names the cause when the file is %s",
		async (_description, bytes, expectedMessage) => {
			const { dependencies } = await renderApp({ path: "/settings" });

			await importSettings(dependencies, bytes);

			expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
		},
	);

	it("clears every store when all data is deleted", async () => {
		const app = await renderApp({
			services: [await startFake(createSabnzbdFake)],
			path: "/services/sabnzbd",
		});
		await screen.findByText(/^Neon.Monsoon/);
		const { dependencies } = await app.restart("/settings");

		await pressButton("Delete all data");
		await answerConfirmation("Delete all data");
		await screen.findByText("No services yet");

		expect(dependencies.recordStorage.getAllKeys()).toEqual(["installation"]);
		expect(dependencies.snapshotStorage.getAllKeys()).toEqual([]);
		expect(dependencies.secretStore.storage.getAllKeys()).toEqual(["index"]);
	});
});

it("keeps every secret field out of storage, the export, the error log and crash reports", async () => {
	const marker = "MARKER";
	const sabnzbd = await startFake(() =>
		createSabnzbdFake({ username: "", secret: `${marker}-key` }),
	);
	const { runtime, dependencies } = await renderApp({
		path: "/connections/new/sabnzbd",
	});
	await enterText(
		"Primary URL",
		sabnzbd.url.replace("//", `//${marker}-user:${marker}-password@`),
	);
	await enterText("API key", `${marker}-key`);
	await pressButton("Add Header");
	await enterText("Header name", "X-Token");
	await enterText("Header value", `${marker}-header`);
	await pressButton("Save");
	await screen.findByText(/^Neon.Monsoon/);
	sabnzbd.intercept((request, response) =>
		response.status(500).json({
			message: `${request.url} ${JSON.stringify([request.headers, request.body])}`,
		}),
	);
	await runtime.queryClient.refetchQueries();
	jest.spyOn(console, "error").mockImplementationOnce(() => undefined);
	runtime.reportError(
		new Error(`Failed: ${sabnzbd.url}?apikey=${marker}-key`),
		runtime.store.get(connectionsAtom)[0].id,
	);
	await selectTab("Settings");
	const exportedText = String(await exportSettings(dependencies));
	await pressButton(/^About/);
	await pressButton("Copy");
	runtime.snapshots.flush();

	const errorLog = await dependencies.clipboard.getText();
	const crashReports = dependencies.crashReporter.reports
		.map(
			({ error, connectionKind }) =>
				`${connectionKind} ${error.message} ${error.stack}`,
		)
		.join();
	expect(
		dumpStorage(dependencies.secretStore.storage).match(/MARKER/g),
	).toHaveLength(4);
	expect(
		[
			dumpStorage(dependencies.recordStorage),
			dumpStorage(dependencies.snapshotStorage),
			exportedText,
			errorLog,
			crashReports,
		].join(),
	).not.toContain(marker);
	expect([errorLog, crashReports]).toEqual([
		expect.stringContaining("sabnzbd"),
		expect.stringContaining("sabnzbd"),
	]);
	expect(errorLog + crashReports).not.toContain("127.0.0.1");
});
