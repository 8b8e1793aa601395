import {
	type Connection,
	type ConnectionSecrets,
	connectionHealthSchema,
	connectionSchema,
	connectionSecretsSchema,
	type Host,
	initialConnectionHealth,
} from "@palmrack/models";
import { compact, sortBy } from "es-toolkit";
import { atom } from "jotai/vanilla";
import { atomWithRefresh } from "jotai/vanilla/utils";
import { type AppStore, createId, persistenceAtom } from "./app-store";
import {
	createConnectionAtoms,
	getConnectionStatePrefix,
} from "./persisted-atom";

const CONNECTION_PREFIX = "connection/";

/** All readable connections, in the user's order. */
export const connectionsAtom = atomWithRefresh((get) => {
	const { records } = get(persistenceAtom);
	const connections = records
		.listKeys(CONNECTION_PREFIX)
		.map((key) => records.read(key, connectionSchema));
	return sortBy(compact(connections), ["sortIndex", "id"]);
});

export const enabledConnectionsAtom = atom((get) =>
	get(connectionsAtom).filter((connection) => connection.enabled),
);

export const getHealthAtom = createConnectionAtoms(
	"health",
	connectionHealthSchema,
	initialConnectionHealth,
);

/** Returns a secure store key that is removed with the connection. */
export function getConnectionSecretKey(
	connectionId: string,
	name: string,
): string {
	return `${connectionId}.${name}`;
}

export function findConnection(
	store: AppStore,
	connectionId: string,
): Connection | undefined {
	return store.get(connectionsAtom).find(({ id }) => id === connectionId);
}

/** Returns undefined for an imported connection, or one restored from a device backup. */
export function readConnectionSecrets(
	store: AppStore,
	{ secretRef }: Connection,
): ConnectionSecrets | undefined {
	return secretRef
		? store.get(persistenceAtom).vault.read(secretRef, connectionSecretsSchema)
		: undefined;
}

/** Stores `connection` without touching its secrets. */
export const writeConnectionAtom = atom(
	null,
	(get, set, connection: Connection) => {
		get(persistenceAtom).records.write(
			CONNECTION_PREFIX + connection.id,
			connection,
		);
		set(connectionsAtom);
	},
);

export type ConnectionDraft = Omit<
	Connection,
	"authType" | "secretRef" | "headerNames" | "sortIndex"
>;

/**
 * Adds or replaces a connection. The secrets go under a new key first, so an
 * interruption never pairs the old address with the new key, or the reverse.
 */
export const saveConnectionAtom = atom(
	null,
	async (
		get,
		set,
		draft: ConnectionDraft,
		secrets: ConnectionSecrets,
		rejectedHosts: Host[] = [],
	) => {
		const { vault } = get(persistenceAtom);
		const connections = get(connectionsAtom);
		const previous = connections.find(({ id }) => id === draft.id);
		const secretRef = getConnectionSecretKey(draft.id, createId().slice(0, 8));
		vault.write(secretRef, secrets);
		set(getHealthAtom(draft.id), { rejectedHosts });
		set(writeConnectionAtom, {
			...draft,
			secretRef,
			authType: secrets.credentials.authType,
			headerNames: secrets.headers.map(({ key }) => key),
			sortIndex:
				previous?.sortIndex ?? (connections.at(-1)?.sortIndex ?? -1) + 1,
		});
		if (previous?.secretRef) {
			await vault.removeWithPrefix(previous.secretRef);
		}
	},
);

export const deleteConnectionAtom = atom(
	null,
	async (get, set, connectionId: string) => {
		const { records, vault } = get(persistenceAtom);
		await vault.removeWithPrefix(getConnectionSecretKey(connectionId, ""));
		records.removeWithPrefix(getConnectionStatePrefix(connectionId));
		records.remove(CONNECTION_PREFIX + connectionId);
		// Every atom reads again, so none keeps a value for this id, which an import can bring back.
		set(persistenceAtom, { records, vault });
	},
);

export const reorderConnectionsAtom = atom(
	null,
	(_get, set, connections: Connection[]) => {
		for (const [sortIndex, connection] of connections.entries()) {
			if (connection.sortIndex !== sortIndex) {
				set(writeConnectionAtom, { ...connection, sortIndex });
			}
		}
	},
);
