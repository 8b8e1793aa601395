import {
	type Connection,
	type ConnectionSecrets,
	type Host,
	removeCards,
} from "@palmrack/models";
import {
	type ConnectionDraft,
	clearAppStore,
	connectionsAtom,
	dashboardAtom,
	deleteConnectionAtom,
	findConnection,
	saveConnectionAtom,
	trustHostKeyAtom,
	writeConnectionAtom,
} from "@palmrack/state";
import { removeConnectionAlerts } from "./alerts/cleanup";
import { unregisterDevice } from "./alerts/registration";
import type { AppRuntime } from "./app-runtime";

import { addDefaultCards } from "./card-catalog";

/** An SSH host key, and the address that presented it. */
export interface PresentedHostKey {
	url: string;
	fingerprint: string;
}

/** A connection as the editor produces it. */
export interface ConnectionInput {
	draft: ConnectionDraft;
	secrets: ConnectionSecrets;
	/** Hosts that have just rejected this password in a Test. */
	rejectedHosts?: Host[];
	/** The key that the user accepted in a Test. It is stored only with the connection. */
	acceptedHostKey?: PresentedHostKey;
}

/** Returns undefined once `draft` no longer has the address that presented the key. */
export function getAcceptedFingerprint({
	draft,
	acceptedHostKey,
}: ConnectionInput): string | undefined {
	const urls = [draft.primaryUrl, draft.fallbackUrl];
	return acceptedHostKey && urls.includes(acceptedHostKey.url)
		? acceptedHostKey.fingerprint
		: undefined;
}

function removeCachedData(
	{ queryClient, snapshots }: AppRuntime,
	connectionId: string,
): void {
	queryClient.removeQueries({ queryKey: [connectionId] });
	snapshots.removeConnection(connectionId);
}

export async function saveConnection(
	runtime: AppRuntime,
	input: ConnectionInput,
): Promise<void> {
	const { draft, secrets, rejectedHosts } = input;
	const previous = findConnection(runtime.store, draft.id);
	const fingerprint = getAcceptedFingerprint(input);
	// Saving starts a probe, which needs the key.
	if (fingerprint) {
		runtime.store.set(trustHostKeyAtom, draft.id, fingerprint);
	}
	await runtime.store.set(saveConnectionAtom, draft, secrets, rejectedHosts);
	if (!previous) {
		runtime.store.set(dashboardAtom, (dashboard) =>
			addDefaultCards(dashboard, draft),
		);
	}

	// A new address can be another server, on which the cached ids mean other items.
	if (previous && previous.primaryUrl !== draft.primaryUrl) {
		removeCachedData(runtime, draft.id);
		await runtime.dependencies.imageCache.clear();
	}
	void runtime.queryClient.invalidateQueries({ queryKey: [draft.id] });
}

export function setConnectionEnabled(
	{ store }: AppRuntime,
	connection: Connection,
	enabled: boolean,
): void {
	store.set(writeConnectionAtom, { ...connection, enabled });
}

export async function deleteConnection(
	runtime: AppRuntime,
	connectionId: string,
): Promise<void> {
	runtime.store.set(dashboardAtom, (dashboard) =>
		removeCards(dashboard, (card) => card.connectionId === connectionId),
	);
	removeConnectionAlerts(runtime, connectionId);
	await runtime.store.set(deleteConnectionAtom, connectionId);
	runtime.clients.removeClient(connectionId);
	removeCachedData(runtime, connectionId);
}

/** Clears every store and cache, which returns the app to its first run. */
export async function deleteAllData(runtime: AppRuntime): Promise<void> {
	const { store, dependencies, queryClient, snapshots } = runtime;
	await Promise.all(
		store.get(connectionsAtom).map(({ id }) => deleteConnection(runtime, id)),
	);
	unregisterDevice(runtime);
	await clearAppStore(store, dependencies);
	queryClient.removeQueries();
	snapshots.clear();
	dependencies.fileAccess.removeTemporaryFiles();
	await dependencies.imageCache.clear();
}
