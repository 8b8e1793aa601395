import { ServiceError } from "@palmrack/api";
import {
	type AppStore,
	createAppStore,
	findConnection,
	logFailureAtom,
	SettingsFileError,
	SnapshotStore,
} from "@palmrack/state";
import type { QueryClient } from "@tanstack/react-query";
import { AbortError } from "es-toolkit";
import type { AppDependencies } from "../dependencies";
import { exemptSystemPrompts } from "./app-lock";
import { ClientRegistry } from "./client-registry";
import { createQueryClient } from "./query-client";
import { redactError } from "./redact-error";

/** The app's long-lived objects. It needs no React tree, so background tasks use it too. */
export interface AppRuntime {
	dependencies: AppDependencies;
	store: AppStore;
	snapshots: SnapshotStore;
	queryClient: QueryClient;
	clients: ClientRegistry;
	/** Adds a service failure to the error log, and sends an unexpected error to the crash reporter. */
	reportError(error: unknown, connectionId?: string): void;
}

export function createRuntime(deviceDependencies: AppDependencies): AppRuntime {
	const store = createAppStore(deviceDependencies);
	const dependencies = exemptSystemPrompts(store, deviceDependencies);
	const snapshots = new SnapshotStore(dependencies.snapshotStorage);
	const reportError = (error: unknown, connectionId = "") => {
		const kind = findConnection(store, connectionId)?.kind;
		if (error instanceof ServiceError) {
			if (kind) {
				store.set(logFailureAtom, kind, error);
			}
		} else if (
			!(error instanceof AbortError || error instanceof SettingsFileError)
		) {
			dependencies.crashReporter.recordError(redactError(error), kind);
		}
	};
	const queryClient = createQueryClient(snapshots, reportError);
	const clients = new ClientRegistry(store, dependencies);
	return { dependencies, store, snapshots, queryClient, clients, reportError };
}
