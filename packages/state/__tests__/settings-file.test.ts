import { addCard, listCards } from "@palmrack/models";
import { expect, it } from "vitest";
import {
	connectionsAtom,
	dashboardAtom,
	exportSettings,
	importSettings,
	parseSettingsFile,
	preferencesAtom,
} from "../src";
import { createDevice, saveConnection } from "./support";

const normalizeUrl = (url) => URL.parse(url)?.origin;

async function createExport() {
	const store = createDevice().launch();
	await saveConnection(store, "sonarr");
	store.set(preferencesAtom, { accentHex: "#dc2626", appLock: true });
	store.set(dashboardAtom, (dashboard) =>
		addCard(dashboard, dashboard[0].id, {
			id: "card",
			type: "upcoming",
			connectionId: "sonarr",
			size: "large",
		}),
	);
	return JSON.parse(exportSettings(store));
}

function importFile(store, content) {
	const text = typeof content === "string" ? content : JSON.stringify(content);
	return importSettings(
		store,
		parseSettingsFile(Buffer.from(text)),
		normalizeUrl,
	);
}

it("restores an export on another device", async () => {
	const file = await createExport();
	const store = createDevice().launch();

	importFile(store, file);

	expect(JSON.parse(exportSettings(store))).toEqual(file);
});

it("changes nothing when the same file is imported again", async () => {
	const file = await createExport();
	const store = createDevice().launch();
	importFile(store, file);

	importFile(store, file);

	expect(JSON.parse(exportSettings(store))).toEqual(file);
});

it("never points a stored secret at the file's host", async () => {
	const store = createDevice().launch();
	await saveConnection(store, "sonarr", { primaryUrl: "http://trusted.test" });
	const storedConnections = store.get(connectionsAtom);

	importFile(store, await createExport());

	expect(store.get(connectionsAtom)).toEqual(storedConnections);
});

it("attaches imported cards to a stored connection with the same address", async () => {
	const store = createDevice().launch();
	await saveConnection(store, "local-id", { primaryUrl: "http://sonarr.test" });

	importFile(store, await createExport());

	expect(listCards(store.get(dashboardAtom))).toMatchObject([
		{ connectionId: "local-id" },
	]);
});

it("ignores a secret reference in the file", async () => {
	const file = await createExport();
	file.connections[0].secretRef = "another.secret";
	const store = createDevice().launch();

	importFile(store, file);

	expect(store.get(connectionsAtom)[0].secretRef).toBeUndefined();
});

it("does not let a file turn the app lock off", async () => {
	const file = await createExport();
	file.preferences.appLock = false;
	const store = createDevice().launch();
	store.set(preferencesAtom, { appLock: true });

	importFile(store, file);

	expect(store.get(preferencesAtom).appLock).toBe(true);
});

it("accepts a byte order mark", async () => {
	const addedCount = importFile(
		createDevice().launch(),
		`\uFEFF${JSON.stringify(await createExport())}`,
	);

	expect(addedCount).toBe(1);
});

it.each([
	["wrongFormat", () => ({ name: "another app" })],
	["newerVersion", (file) => ({ ...file, version: 2 })],
	[
		"invalidField: connections.1.kind",
		(file) => ({
			...file,
			connections: [
				...file.connections,
				{ ...file.connections[0], id: "second", kind: "toaster" },
			],
		}),
	],
	[
		"invalidField: connections.0.name",
		(file) => ({
			...file,
			connections: [{ ...file.connections[0], name: " " }],
		}),
	],
	[
		"invalidField: connections.1.primaryUrl",
		(file) => ({
			...file,
			connections: [
				...file.connections,
				{ ...file.connections[0], id: "second", primaryUrl: "?" },
			],
		}),
	],
])(
	"stores nothing from a file that fails with %s",
	async (expectedMessage, corruptFile) => {
		const device = createDevice();
		const file = corruptFile(await createExport());

		expect(() => importFile(device.launch(), file)).toThrow(expectedMessage);
		expect(device.recordStorage.getAllKeys()).toEqual(["installation"]);
	},
);
