import { getSecret } from "@palmrack/models";
import {
	type AppStore,
	connectionsAtom,
	readConnectionSecrets,
	saveConnectionAtom,
} from "../src";

/** Each host has its own key, so a key that is paired with another host can be detected. */
function deriveApiKey(url: string): string {
	return `key of ${url}`;
}

export function saveConnection(
	store: AppStore,
	id: string,
	primaryUrl = `https://${id}.example.test`,
): Promise<void> {
	return store.set(
		saveConnectionAtom,
		{
			id,
			kind: "sonarr",
			name: id,
			primaryUrl,
			lanSsids: [],
			allowSelfSigned: false,
			identityExemptHosts: [],
			enabled: true,
		},
		{
			credentials: { authType: "apiKey", apiKey: deriveApiKey(primaryUrl) },
			headers: [],
			proxyLogins: {},
		},
	);
}

/** Returns the ids of the connections that have a key. */
export function listAuthenticatedIds(store: AppStore): string[] {
	return store
		.get(connectionsAtom)
		.filter((connection) => readConnectionSecrets(store, connection))
		.map(({ id }) => id);
}

/** Returns the connections that would send their key to a host that it was not saved for. */
export function listMismatchedConnections(store: AppStore) {
	return store.get(connectionsAtom).filter((connection) => {
		const secrets = readConnectionSecrets(store, connection);
		return (
			secrets &&
			[connection.primaryUrl, connection.fallbackUrl].some(
				(url) => url && deriveApiKey(url) !== getSecret(secrets.credentials),
			)
		);
	});
}
