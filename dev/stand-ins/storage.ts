import type { KeyValueStore, SecretStore } from "@palmrack/state";

export function createMemoryStorage(): KeyValueStore {
	const values = new Map<string, string>();
	return {
		getString: (key) => values.get(key),
		set: (key, value) => values.set(key, value),
		remove: (key) => values.delete(key),
		getAllKeys: () => [...values.keys()],
		clearAll: () => values.clear(),
	};
}

export function createSecretStore(
	storage: KeyValueStore,
): SecretStore & { storage: KeyValueStore } {
	return {
		storage,
		get: (key) => storage.getString(key),
		set(key, value) {
			if (!/^[\w.-]+$/.test(key)) {
				throw new Error(`expo-secure-store would reject the key "${key}"`);
			}
			storage.set(key, value);
		},
		async remove(key) {
			storage.remove(key);
		},
	};
}
