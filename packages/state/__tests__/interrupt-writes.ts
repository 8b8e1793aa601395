import { attemptAsync } from "es-toolkit";
import {
	createMemoryStorage,
	createSecretStore,
} from "../../../dev/stand-ins/storage";
import { type AppStore, createAppStore, type KeyValueStore } from "../src";

type StoreOperation = (store: AppStore) => unknown;

class InterruptionError extends Error {}

function interceptWrites(
	storage: KeyValueStore,
	beforeWrite: () => void,
): KeyValueStore {
	return {
		...storage,
		set(key, value) {
			beforeWrite();
			storage.set(key, value);
		},
		remove(key) {
			beforeWrite();
			storage.remove(key);
		},
	};
}

/** Discards every write of `operation` after the first `writeCount`, as a terminated process does. */
async function restartAfterWrites(
	arrange: StoreOperation,
	operation: StoreOperation,
	writeCount: number,
) {
	let remainingWriteCount = Infinity;
	const countWrite = () => {
		if (remainingWriteCount === 0) {
			throw new InterruptionError(`Interrupted after ${writeCount} writes`);
		}
		remainingWriteCount--;
	};
	const storage = {
		recordStorage: interceptWrites(createMemoryStorage(), countWrite),
		secretStore: createSecretStore(
			interceptWrites(createMemoryStorage(), countWrite),
		),
	};
	const store = createAppStore(storage);
	await arrange(store);

	remainingWriteCount = writeCount;
	const [error] = await attemptAsync(async () => operation(store));
	if (error && !(error instanceof InterruptionError)) {
		throw error;
	}

	remainingWriteCount = Infinity;
	return { restartedStore: createAppStore(storage), isComplete: !error };
}

/** Returns one restarted store for each interruption point of `operation`. In the last, it has completed. */
export async function interruptAtEachWrite(
	arrange: StoreOperation,
	operation: StoreOperation,
): Promise<AppStore[]> {
	const stores: AppStore[] = [];
	while (true) {
		const { restartedStore, isComplete } = await restartAfterWrites(
			arrange,
			operation,
			stores.length,
		);
		stores.push(restartedStore);
		if (isComplete) {
			return stores;
		}
	}
}
