import { addCard } from "@palmrack/models";
import { attempt } from "es-toolkit";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { PROPERTY_PARAMETERS } from "../../../test/support/property-parameters";
import { connectionsAtom, createId } from "../src";
import { dashboardAtom } from "../src/dashboard";
import { exportSettings, SettingsFileError } from "../src/settings-file";
import {
	importText,
	listAuthenticatedIds,
	saveHosts,
} from "./stored-connections";
import { createDevice } from "./support";

/** Each run builds up to two stores. */
const IMPORT_PARAMETERS = { ...PROPERTY_PARAMETERS, numRuns: 60 };

/** Host names by connection id. There are few values, so two devices often share an id or a host. */
const devices = fc.dictionary(
	fc.constantFrom("one", "two", "three", "four"),
	fc.constantFrom("a.test", "b.test", "c.test"),
);

/** Returns a store with a connection and a Home card for each id. */
async function createStore(hostnamesById: Record<string, string>) {
	const store = createDevice().launch();
	await saveHosts(store, hostnamesById);
	for (const connectionId of Object.keys(hostnamesById)) {
		store.set(dashboardAtom, (dashboard) =>
			addCard(dashboard, "first-page", {
				id: createId(),
				type: "upcoming",
				size: "small",
				connectionId,
			}),
		);
	}
	return store;
}

describe("an import", () => {
	it("restores any export on an empty device", async () => {
		await fc.assert(
			fc.asyncProperty(devices, async (source) => {
				const text = exportSettings(await createStore(source));
				const store = await createStore({});

				importText(store, text);

				expect(exportSettings(store)).toBe(text);
			}),
			IMPORT_PARAMETERS,
		);
	});

	it("changes no stored connection", async () => {
		await fc.assert(
			fc.asyncProperty(devices, devices, async (source, target) => {
				const store = await createStore(target);
				const storedConnections = store.get(connectionsAtom);

				importText(store, exportSettings(await createStore(source)));

				expect(
					store.get(connectionsAtom).slice(0, storedConnections.length),
				).toEqual(storedConnections);
			}),
			IMPORT_PARAMETERS,
		);
	});

	it("gives no added connection a key", async () => {
		await fc.assert(
			fc.asyncProperty(devices, devices, async (source, target) => {
				const store = await createStore(target);

				importText(store, exportSettings(await createStore(source)));

				expect(listAuthenticatedIds(store)).toEqual(Object.keys(target));
			}),
			IMPORT_PARAMETERS,
		);
	});

	it("is idempotent", async () => {
		await fc.assert(
			fc.asyncProperty(devices, devices, async (source, target) => {
				const text = exportSettings(await createStore(source));
				const store = await createStore(target);
				importText(store, text);
				const expectedSettings = exportSettings(store);

				importText(store, text);

				expect(exportSettings(store)).toBe(expectedSettings);
			}),
			IMPORT_PARAMETERS,
		);
	});

	it("of a damaged file fails only with a SettingsFileError", async () => {
		const text = exportSettings(
			await createStore({ one: "a.test", two: "b.test" }),
		);

		await fc.assert(
			fc.asyncProperty(
				fc.nat(text.length),
				fc.string({ maxLength: 2 }),
				async (index, replacement) => {
					const store = await createStore({});

					const [error] = attempt(() =>
						importText(
							store,
							text.slice(0, index) + replacement + text.slice(index + 1),
						),
					);

					expect(error).toBeOneOf([null, expect.any(SettingsFileError)]);
				},
			),
			IMPORT_PARAMETERS,
		);
	});
});
