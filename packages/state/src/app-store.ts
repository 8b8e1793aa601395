import { atom, createStore } from "jotai/vanilla";
import { atomWithLazy } from "jotai/vanilla/utils";
import uuid from "react-native-uuid";
import * as v from "valibot";
import { RecordStore } from "./record-store";
import { SecretVault } from "./secret-vault";
import type { KeyValueStore, SecretStore } from "./storage";

const INSTALLATION_KEY = "installation";

export type AppStore = ReturnType<typeof createStore>;

export interface DeviceStorage {
	recordStorage: KeyValueStore;
	secretStore: SecretStore;
}

/** The source of every persisted atom. Setting it makes them all read again. */
export const persistenceAtom = atomWithLazy<{
	records: RecordStore;
	vault: SecretVault;
}>(() => {
	throw new Error(
		"persistenceAtom is unset; create the store with createAppStore",
	);
});

/** A random identifier of this installation. It is not a secret. */
export const installationIdAtom = atom((get) =>
	get(persistenceAtom).records.read(INSTALLATION_KEY, v.string()),
);

/** Returns an identifier for a record. It is not cryptographically random. */
export function createId(): string {
	return uuid.v4();
}

function openStorage(
	store: AppStore,
	{ recordStorage, secretStore }: DeviceStorage,
): void {
	const records = new RecordStore(recordStorage);
	if (records.read(INSTALLATION_KEY, v.string()) === undefined) {
		records.write(INSTALLATION_KEY, createId());
	}
	store.set(persistenceAtom, { records, vault: new SecretVault(secretStore) });
}

export function createAppStore(storage: DeviceStorage): AppStore {
	// Keychain items survive a reinstall, so the first launch removes the previous installation's.
	if (storage.recordStorage.getAllKeys().length === 0) {
		void new SecretVault(storage.secretStore).removeWithPrefix("");
	}
	const store = createStore();
	openStorage(store, storage);
	return store;
}

/** Removes every record and secret, and returns each persisted atom to its default. */
export async function clearAppStore(
	store: AppStore,
	storage: DeviceStorage,
): Promise<void> {
	await store.get(persistenceAtom).vault.removeWithPrefix("");
	storage.recordStorage.clearAll();
	openStorage(store, storage);
}
