import { getServiceDefinition, isHostKeyFailure } from "@palmrack/api";
import type { Connection } from "@palmrack/models";
import { enabledConnectionsAtom, getHealthAtom } from "@palmrack/state";
import { focusManager, queryOptions, useQueries } from "@tanstack/react-query";
import { clamp } from "es-toolkit";
import { atom, useAtomValue } from "jotai";
import { useEffect } from "react";
import { AppState } from "react-native";
import { getIsOfflineAtom } from "../hooks/use-connections";
import type { AppRuntime } from "../runtime/app-runtime";
import { useRuntime } from "../runtime/runtime-context";

const PROBE_KEY = "probe";
const MIN_RETRY_MS = 2_000;
const MAX_RETRY_MS = 60_000;

const monitoredConnectionsAtom = atom((get) =>
	get(enabledConnectionsAtom).map((connection) => ({
		connection,
		isOffline: get(getIsOfflineAtom(connection.id)),
	})),
);

/** Selects the connection's host. The outcome is stored as its health. */
async function probeConnection(
	{ clients, store }: AppRuntime,
	connection: Connection,
): Promise<null> {
	const client =
		clients.findClient(connection) ?? clients.findSshClient(connection);
	if (client) {
		await client.getStatus();
	} else {
		store.set(getHealthAtom(connection.id), {
			activeHost: "none",
			lastError: { code: "authentication" },
			rejectedHosts: [],
		});
	}
	return null;
}

/** Waits half as long as the connection has been offline, which is an exponential backoff. */
function getRetryDelayMs(
	{ store }: AppRuntime,
	connectionId: string,
	lastFailureAt: number,
): number | false {
	const { offlineSince, lastError } = store.get(getHealthAtom(connectionId));
	if (
		offlineSince === undefined ||
		lastError?.code === "authentication" ||
		isHostKeyFailure(lastError)
	) {
		return false;
	}
	return clamp((lastFailureAt - offlineSince) / 2, MIN_RETRY_MS, MAX_RETRY_MS);
}

function getProbeOptions(
	runtime: AppRuntime,
	connection: Connection,
	isOffline: boolean,
) {
	return queryOptions({
		queryKey: [PROBE_KEY, connection.id, connection.secretRef],
		queryFn: () => probeConnection(runtime, connection),
		meta: { connectionId: connection.id },
		// The system may close the socket of a suspended app without an event.
		refetchOnWindowFocus:
			isOffline || getServiceDefinition(connection.kind).protocol === "ssh",
		refetchInterval: ({ state }) =>
			getRetryDelayMs(runtime, connection.id, state.errorUpdatedAt),
		notifyOnChangeProps: [],
	});
}

/** Selects the host of every enabled connection again. */
export function probeAllConnections({
	queryClient,
}: AppRuntime): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: [PROBE_KEY] });
}

/** Selects the host of one connection again. */
export function repeatProbe(
	{ queryClient }: AppRuntime,
	connectionId: string,
): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: [PROBE_KEY, connectionId] });
}

function subscribeToDevice(runtime: AppRuntime): () => void {
	const unsubscribeFromNetwork = runtime.dependencies.networkMonitor.subscribe(
		() => {
			runtime.clients.handleNetworkChange();
			void probeAllConnections(runtime);
		},
	);
	const appStateSubscription = AppState.addEventListener(
		"change",
		(appState) => {
			focusManager.setFocused(appState === "active");
			if (appState !== "active") {
				runtime.snapshots.flush();
			}
		},
	);
	return () => {
		unsubscribeFromNetwork();
		appStateSubscription.remove();
		// A recreated Android activity mounts the app again after the "active" event.
		focusManager.setFocused(undefined);
	};
}

/**
 * Refetches what is visible and stale when the connection comes back online. A polled
 * resource is refetched even when fresh, because only a fetch restarts its interval.
 */
function subscribeToRecovery(
	{ store, queryClient }: AppRuntime,
	connectionId: string,
): () => void {
	const isOfflineAtom = getIsOfflineAtom(connectionId);
	return store.sub(isOfflineAtom, () => {
		if (!store.get(isOfflineAtom)) {
			void queryClient.refetchQueries(
				{
					queryKey: [connectionId],
					type: "active",
					predicate: (query) => query.meta?.isPolled || query.isStale(),
				},
				{ cancelRefetch: false },
			);
		}
	});
}

/** Selects hosts at launch and on a network change, and retries offline connections in the foreground. */
export function useConnectionMonitor(): void {
	const runtime = useRuntime();
	const connections = useAtomValue(enabledConnectionsAtom);
	useQueries({
		queries: useAtomValue(monitoredConnectionsAtom).map(
			({ connection, isOffline }) =>
				getProbeOptions(runtime, connection, isOffline),
		),
	});
	useEffect(() => subscribeToDevice(runtime), [runtime]);
	useEffect(() => {
		const subscriptions = connections.map(({ id }) =>
			subscribeToRecovery(runtime, id),
		);
		return () => {
			for (const unsubscribe of subscriptions) {
				unsubscribe();
			}
		};
	}, [runtime, connections]);
}
