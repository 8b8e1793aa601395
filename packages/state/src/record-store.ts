import * as v from "valibot";
import { type KeyValueStore, removeKeysWithPrefix } from "./storage";

const FORMAT_VERSION = 1;
const BACKUP_PREFIX = "unreadable/";

export function encodeRecord(value: unknown): string {
	return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Returns undefined unless `text` is a record of this format whose value matches `schema`. */
export function decodeRecord<Value>(
	text: string | undefined,
	schema: v.GenericSchema<unknown, Value>,
): { value: Value } | undefined {
	const envelope = v.safeParse(
		v.pipe(
			v.string(),
			v.parseJson(),
			v.object({
				version: v.literal(FORMAT_VERSION),
				value: v.optional(v.unknown()),
			}),
		),
		text,
	);
	const result = envelope.success
		? v.safeParse(schema, envelope.output.value)
		: undefined;
	return result?.success ? { value: result.output } : undefined;
}

/** Stores each record under its own key, so an unreadable one affects no other. */
export class RecordStore {
	private readonly storage: KeyValueStore;
	private readonly unreadableKeys = new Set<string>();

	constructor(storage: KeyValueStore) {
		this.storage = storage;
	}

	read<Value>(
		key: string,
		schema: v.GenericSchema<unknown, Value>,
	): Value | undefined {
		const text = this.storage.getString(key);
		const record = decodeRecord(text, schema);
		if (text !== undefined && !record) {
			this.unreadableKeys.add(key);
		}
		return record?.value;
	}

	/** An unreadable record under `key` is copied to a backup key first. */
	write(key: string, value: unknown): void {
		if (this.unreadableKeys.has(key)) {
			this.storage.set(
				`${BACKUP_PREFIX}${key}/${Date.now()}`,
				this.storage.getString(key) ?? "",
			);
			this.unreadableKeys.delete(key);
		}
		this.storage.set(key, encodeRecord(value));
	}

	listKeys(prefix: string): string[] {
		return this.storage.getAllKeys().filter((key) => key.startsWith(prefix));
	}

	remove(key: string): void {
		this.storage.remove(key);
	}

	removeWithPrefix(prefix: string): void {
		removeKeysWithPrefix(this.storage, prefix);
	}

	/** Counts the records that failed to decode so far. */
	countUnreadable(): number {
		return this.unreadableKeys.size;
	}
}
