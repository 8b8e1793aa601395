import {
	createServiceClient,
	createSshClient,
	getServiceDefinition,
	type ServiceClient,
	ServiceError,
	type SshClient,
} from "@palmrack/api";
import type {
	Connection,
	ConnectionHealth,
	ConnectionSecrets,
} from "@palmrack/models";
import {
	type AppStore,
	enabledConnectionsAtom,
	findConnection,
	getHealthAtom,
	readConnectionSecrets,
} from "@palmrack/state";
import type { AppDependencies } from "../dependencies";
import { getLoginOptions } from "./login-options";

/** Has the client of the connection's protocol. */
interface ClientEntry {
	/** Each save gives the connection a new `secretRef`, which invalidates its entry. */
	secretRef?: string;
	httpClient?: ServiceClient;
	sshClient?: SshClient;
}

function requireClient<Client>(client: Client | undefined): Client {
	if (!client) {
		throw new ServiceError("authentication");
	}
	return client;
}

/** Holds one client per saved version of a connection. */
export class ClientRegistry {
	private readonly store: AppStore;
	private readonly dependencies: AppDependencies;
	private readonly entries = new Map<string, ClientEntry>();

	constructor(store: AppStore, dependencies: AppDependencies) {
		this.store = store;
		this.dependencies = dependencies;
		store.sub(enabledConnectionsAtom, () => this.removeStaleEntries());
	}

	/** Returns undefined for a connection that is disabled, has no secrets or does not use HTTP. */
	findClient(connection: Connection): ServiceClient | undefined {
		return this.findEntry(connection.id)?.httpClient;
	}

	/** Returns undefined for a connection that is disabled, has no secrets or does not use SSH. */
	findSshClient(connection: Connection): SshClient | undefined {
		return this.findEntry(connection.id)?.sshClient;
	}

	getClient(connectionId: string): ServiceClient {
		return requireClient(this.findEntry(connectionId)?.httpClient);
	}

	getSshClient(connectionId: string): SshClient {
		return requireClient(this.findEntry(connectionId)?.sshClient);
	}

	/** Also ends the connection's SSH session. */
	removeClient(connectionId: string): void {
		void this.entries.get(connectionId)?.sshClient?.dispose();
		this.entries.delete(connectionId);
	}

	unblockLogins(connectionId: string): void {
		const entry = this.entries.get(connectionId);
		(entry?.httpClient ?? entry?.sshClient)?.unblockLogins();
	}

	/** An SSH session is kept; its next probe shows whether it survived the change. */
	handleNetworkChange(): void {
		for (const { httpClient } of this.entries.values()) {
			httpClient?.handleNetworkChange();
		}
	}

	private removeStaleEntries(): void {
		for (const [connectionId, { secretRef }] of this.entries) {
			const connection = findConnection(this.store, connectionId);
			if (!connection?.enabled || connection.secretRef !== secretRef) {
				this.removeClient(connectionId);
			}
		}
	}

	private findEntry(connectionId: string): ClientEntry | undefined {
		return this.entries.get(connectionId) ?? this.createEntry(connectionId);
	}

	private createEntry(connectionId: string): ClientEntry | undefined {
		const connection = findConnection(this.store, connectionId);
		const secrets =
			connection?.enabled && readConnectionSecrets(this.store, connection);
		if (!secrets) {
			return undefined;
		}
		const entry = {
			secretRef: connection.secretRef,
			...this.createClient(connection, secrets),
		};
		this.entries.set(connectionId, entry);
		return entry;
	}

	private createClient(
		connection: Connection,
		secrets: ConnectionSecrets,
	): ClientEntry {
		const { store, dependencies } = this;
		const healthAtom = getHealthAtom(connection.id);
		const options = {
			...getLoginOptions(store, dependencies, connection, secrets),
			getNetworkState: () => dependencies.networkMonitor.getState(),
			health: store.get(healthAtom),
			onHealthChange(health: ConnectionHealth) {
				// A probe can finish after its connection was edited or deleted.
				if (
					findConnection(store, connection.id)?.secretRef ===
					connection.secretRef
				) {
					store.set(healthAtom, health);
				}
			},
		};
		return getServiceDefinition(connection.kind).protocol === "ssh"
			? { sshClient: createSshClient(options) }
			: { httpClient: createServiceClient(options) };
	}
}
