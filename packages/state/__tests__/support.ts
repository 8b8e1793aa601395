import {
	createMemoryStorage,
	createSecretStore,
} from "@palmrack/dev/stand-ins/storage";
import { createAppStore, saveConnectionAtom } from "../src";

export function createDevice() {
	const storage = {
		recordStorage: createMemoryStorage(),
		secretStore: createSecretStore(createMemoryStorage()),
	};
	return { ...storage, launch: () => createAppStore(storage) };
}

export function saveConnection(
	store,
	id,
	{ apiKey = `key-of-${id}`, ...overrides } = {},
) {
	const draft = {
		id,
		kind: "sonarr",
		name: id,
		primaryUrl: `http://${id}.test`,
		lanSsids: [],
		allowSelfSigned: false,
		identityExemptHosts: [],
		enabled: true,
		...overrides,
	};
	return store.set(saveConnectionAtom, draft, {
		credentials: { authType: "apiKey", apiKey },
		headers: [],
		proxyLogins: {},
	});
}
