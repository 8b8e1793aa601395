import { getSecret } from "@palmrack/models";
import { type AppStore, connectionsAtom, readConnectionSecrets } from "../src";
import { importSettings } from "../src/import-settings";
import { parseSettingsFile } from "../src/settings-file";
import { saveConnection } from "./support";

/** Each host has its own key, so a key that is paired with another host can be detected. */
function deriveApiKey(url: string): string {
	return `key of ${url}`;
}

/** Saves one connection for each id, with the key of its host. */
export async function saveHosts(
	store: AppStore,
	hostnamesById: Record<string, string>,
): Promise<void> {
	for (const [id, hostname] of Object.entries(hostnamesById)) {
		const primaryUrl = `https://${hostname}`;
		await saveConnection(store, id, {
			primaryUrl,
			apiKey: deriveApiKey(primaryUrl),
		});
	}
}

export function importText(store: AppStore, text: string): number {
	return importSettings(
		store,
		parseSettingsFile(Buffer.from(text)),
		(url) => URL.parse(url)?.origin,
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
			getSecret(secrets.credentials) !== deriveApiKey(connection.primaryUrl)
		);
	});
}
