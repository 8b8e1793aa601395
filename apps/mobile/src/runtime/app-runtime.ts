import { ServiceError } from "@palmrack/api";
import {
	type AppStore,
	createAppStore,
	findConnection,
	SnapshotStore,
} from "@palmrack/state";
import type { QueryClient } from "@tanstack/react-query";
import { AbortError } from "es-toolkit";
import type { AppDependencies } from "../dependencies";
import { ClientRegistry } from "./client-registry";
import { createQueryClient } from "./query-client";

/** The app's long-lived objects. It needs no React tree, so background tasks use it too. */
export interface AppRuntime {
	dependencies: AppDependencies;
	store: AppStore;
	snapshots: SnapshotStore;
	queryClient: QueryClient;
	clients: ClientRegistry;
	/** Sends `error` to the crash reporter, unless it is an expected service failure or a cancellation. */
	reportError(error: unknown, connectionId?: string): void;
}

export function createRuntime(dependencies: AppDependencies): AppRuntime {
	const store = createAppStore(dependencies);
	const snapshots = new SnapshotStore(dependencies.snapshotStorage);
	const reportError = (error: unknown, connectionId = "") => {
		if (!(error instanceof ServiceError || error instanceof AbortError)) {
			dependencies.crashReporter.recordError(
				error,
				findConnection(store, connectionId)?.kind,
			);
		}
	};
	const queryClient = createQueryClient(snapshots, reportError);
	const clients = new ClientRegistry(store, dependencies);
	return { dependencies, store, snapshots, queryClient, clients, reportError };
}
