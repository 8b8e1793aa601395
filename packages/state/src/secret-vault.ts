import { difference } from "es-toolkit";
import * as v from "valibot";
import { decodeRecord, encodeRecord } from "./record-store";
import type { SecretStore } from "./storage";

const INDEX_KEY = "index";

/** Stores records in the secure store, with an index entry so they can all be removed. */
export class SecretVault {
	private readonly store: SecretStore;

	constructor(store: SecretStore) {
		this.store = store;
	}

	read<Value>(
		key: string,
		schema: v.GenericSchema<unknown, Value>,
	): Value | undefined {
		return decodeRecord(this.store.get(key), schema)?.value;
	}

	write(key: string, value: unknown): void {
		// The index is written first, so an interruption leaves no unlisted secret.
		const keys = this.listKeys();
		if (!keys.includes(key)) {
			this.store.set(INDEX_KEY, encodeRecord([...keys, key]));
		}
		this.store.set(key, encodeRecord(value));
	}

	async removeWithPrefix(prefix: string): Promise<void> {
		const removedKeys = this.listKeys().filter((key) => key.startsWith(prefix));
		if (removedKeys.length > 0) {
			await Promise.all(removedKeys.map((key) => this.store.remove(key)));
			this.store.set(
				INDEX_KEY,
				encodeRecord(difference(this.listKeys(), removedKeys)),
			);
		}
	}

	private listKeys(): string[] {
		return this.read(INDEX_KEY, v.array(v.string())) ?? [];
	}
}
