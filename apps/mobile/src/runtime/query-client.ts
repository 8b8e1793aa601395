import type { SnapshotStore } from "@palmrack/state";
import { QueryCache, QueryClient } from "@tanstack/react-query";
import { shareStructure } from "./share-structure";

declare module "@tanstack/react-query" {
	interface Register {
		queryMeta: {
			connectionId: string;
			isPolled?: boolean;
			/** Set on a query whose data is stored as a snapshot. */
			snapshotName?: string;
			toSnapshot?(data: unknown): unknown;
		};
	}
}

export function createQueryClient(
	snapshots: SnapshotStore,
	reportError: (error: unknown, connectionId?: string) => void,
): QueryClient {
	const queryCache = new QueryCache({
		onError: (error, query) => reportError(error, query.meta?.connectionId),
	});
	queryCache.subscribe((event) => {
		const { meta, state } = event.query;
		if (
			event.type === "updated" &&
			event.action.type === "success" &&
			meta?.snapshotName
		) {
			const data = meta.toSnapshot ? meta.toSnapshot(state.data) : state.data;
			snapshots.write(meta.connectionId, meta.snapshotName, {
				data,
				fetchedAt: state.dataUpdatedAt,
			});
		}
	});
	return new QueryClient({
		queryCache,
		defaultOptions: {
			mutations: { networkMode: "always", gcTime: 0 },
			queries: {
				// Only the host probes decide what is offline: a LAN can work without internet.
				networkMode: "always",
				// The HTTP client has already retried on the other host.
				retry: false,
				structuralSharing: shareStructure,
			},
		},
	});
}
