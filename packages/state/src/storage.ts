/** The subset of MMKV that the app uses. */
export interface KeyValueStore {
	getString(key: string): string | undefined;
	set(key: string, value: string): void;
	remove(key: string): void;
	getAllKeys(): string[];
	clearAll(): void;
}

/** The device's secure store. Keys match `^[\w.-]+$` and cannot be listed. */
export interface SecretStore {
	get(key: string): string | undefined;
	set(key: string, value: string): void;
	remove(key: string): Promise<void>;
}

export function removeKeysWithPrefix(
	storage: KeyValueStore,
	prefix: string,
): void {
	for (const key of storage.getAllKeys()) {
		if (key.startsWith(prefix)) {
			storage.remove(key);
		}
	}
}
