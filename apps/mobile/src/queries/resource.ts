import { preferencesAtom } from "@palmrack/state";
import { queryOptions } from "@tanstack/react-query";
import { noop, once } from "es-toolkit";
import { getIsOfflineAtom } from "../hooks/use-connections";
import type { AppRuntime } from "../runtime/app-runtime";
import {
	createServiceAccess,
	type ServiceAccess,
} from "../runtime/service-access";

const MINUTE_MS = 60_000;

/**
 * How often visible data is fetched:
 * - "live": every 2 s
 * - "standard": every `refreshSeconds`
 * - "slow": every 5 minutes
 * - "library": never polled; when shown and older than 15 minutes (6 hours on cellular)
 * - "manual": once, then only on request
 */
export type RefreshPolicy = "live" | "standard" | "slow" | "library" | "manual";

export interface FetchContext extends ServiceAccess {
	signal?: AbortSignal;
}

/** Identifies a resource, or with a shorter `key` every resource under that prefix. */
export interface ResourceRef {
	connectionId: string;
	key: (string | number)[];
}

export interface ResourceOptions extends ResourceRef {
	refresh: RefreshPolicy;
	/** True to store the data, and paint from it after a restart. */
	hasSnapshot?: boolean;
}

export interface Resource<Data> extends ResourceOptions {
	/** `previousData` is the cached value or snapshot, for incremental fetching. */
	fetch(context: FetchContext, previousData: Data | undefined): Promise<Data>;
}

export function getQueryKey({ connectionId, key }: ResourceRef) {
	return [connectionId, ...key];
}

function getMaxAgeMs(
	{ store, dependencies }: AppRuntime,
	refresh: RefreshPolicy,
): number {
	switch (refresh) {
		case "live":
			return 2_000;
		case "standard":
			return store.get(preferencesAtom).refreshSeconds * 1000;
		case "slow":
			return 5 * MINUTE_MS;
		case "library":
			return (dependencies.networkMonitor.isCellular() ? 360 : 15) * MINUTE_MS;
		case "manual":
			return Infinity;
	}
}

/** The key, freshness and snapshot options that plain and paged queries share. */
export function getCacheOptions<Data>(
	runtime: AppRuntime,
	resource: ResourceOptions,
) {
	const { connectionId, refresh } = resource;
	const snapshotName = resource.hasSnapshot
		? resource.key.join("/")
		: undefined;
	const readSnapshot = once(() =>
		snapshotName
			? runtime.snapshots.read<Data>(connectionId, snapshotName)
			: undefined,
	);
	const isPolled = refresh !== "library" && refresh !== "manual";
	return {
		queryKey: getQueryKey(resource),
		meta: { connectionId, isPolled, snapshotName },
		initialData: () => readSnapshot()?.data,
		initialDataUpdatedAt: () => readSnapshot()?.fetchedAt,
		staleTime: () => getMaxAgeMs(runtime, refresh),
		// While offline, only the connection monitor sends requests.
		refetchInterval: () =>
			isPolled &&
			!runtime.store.get(getIsOfflineAtom(connectionId)) &&
			getMaxAgeMs(runtime, refresh),
	};
}

export function getQueryOptions<Data>(
	runtime: AppRuntime,
	resource: Resource<Data>,
) {
	return queryOptions<Data>({
		...getCacheOptions<Data>(runtime, resource),
		queryFn: (context) => {
			// TanStack Query cancels a fetch only if its signal was read. A library list outlives its screen.
			const signal =
				resource.refresh === "library" ? undefined : context.signal;
			const access = createServiceAccess(runtime, resource.connectionId);
			return resource.fetch(
				{ ...access, signal },
				context.client.getQueryData(context.queryKey),
			);
		},
	});
}

/** Refetches the visible resources under `ref`, and marks the others stale. */
export function invalidateResource(
	{ queryClient }: AppRuntime,
	ref: ResourceRef,
): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: getQueryKey(ref) });
}

/** Edits the cached data and its snapshot without a request, and without changing their age. `update` must be idempotent. */
export function updateResourceData<Data>(
	runtime: AppRuntime,
	resource: Resource<Data>,
	update: (data: Data) => Data,
): void {
	const { queryClient } = runtime;
	// Building the query loads its snapshot, if no screen has done so yet.
	const query = queryClient
		.getQueryCache()
		.build(
			queryClient,
			queryClient.defaultQueryOptions(getQueryOptions(runtime, resource)),
		);
	const applyUpdate = () => {
		const { data, dataUpdatedAt, isInvalidated } = query.state;
		if (data !== undefined) {
			queryClient.setQueryData(query.queryKey, update(data), {
				updatedAt: dataUpdatedAt,
			});
		}
		// `setQueryData` clears `isInvalidated`, which would drop a refetch that is due.
		if (isInvalidated) {
			query.invalidate();
		}
	};
	applyUpdate();
	// A response that is in flight can predate the change.
	query.promise?.then(applyUpdate, noop);
}

/** A user's pull: refetches every visible resource of the connection, with one more login if needed. */
export function refreshVisibleResources(
	{ clients, queryClient }: AppRuntime,
	connectionId: string,
): Promise<void> {
	clients.unblockLogins(connectionId);
	return queryClient.refetchQueries({
		queryKey: [connectionId],
		type: "active",
	});
}
