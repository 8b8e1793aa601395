import { memoize } from "es-toolkit";
import { atom } from "jotai/vanilla";
import type * as v from "valibot";
import { persistenceAtom } from "./app-store";

/** Creates an atom whose value is the record under `key`. A failed write leaves the value unchanged. */
export function createPersistedAtom<Value>(
	key: string,
	schema: v.GenericSchema<unknown, Value>,
	defaultValue: NoInfer<Value>,
) {
	const cacheAtom = atom((get) =>
		atom(get(persistenceAtom).records.read(key, schema) ?? defaultValue),
	);
	return atom(
		(get): Value => get(get(cacheAtom)),
		(get, set, value: Value) => {
			// Reading first lets the record store notice an unreadable record and keep it.
			const valueAtom = get(cacheAtom);
			get(persistenceAtom).records.write(key, value);
			set(valueAtom, value);
		},
	);
}

export function getConnectionStatePrefix(connectionId: string): string {
	return `connection-state/${connectionId}/`;
}

/** Returns a getter of one persisted atom per connection. Deleting the connection removes the record. */
export function createConnectionAtoms<Value>(
	name: string,
	schema: v.GenericSchema<unknown, Value>,
	defaultValue: NoInfer<Value>,
) {
	return memoize((connectionId: string) =>
		createPersistedAtom(
			getConnectionStatePrefix(connectionId) + name,
			schema,
			defaultValue,
		),
	);
}
