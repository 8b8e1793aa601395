import {
	type UseQueryResult,
	useQueries,
	useQuery,
} from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useIsVisible } from "../hooks/use-is-visible";
import type { AppRuntime } from "../runtime/app-runtime";
import { useRuntime } from "../runtime/runtime-context";
import {
	applyOptimisticUpdates,
	optimisticUpdatesAtom,
} from "./optimistic-updates";
import { getQueryOptions, type Resource } from "./resource";

/** With neither `data` nor `error`, the first fetch is in flight. With both, `data` is stale. */
export interface ResourceState<Data> {
	connectionId: string;
	data: Data | undefined;
	error: Error | undefined;
	/** Epoch milliseconds at which `data` was fetched. */
	updatedAt: number;
	/** The user's pull or Retry. It also permits one more login with a rejected password. */
	refresh(): Promise<void>;
}

export function toResourceState<Data>(
	runtime: AppRuntime,
	connectionId: string,
	{
		error,
		dataUpdatedAt,
		refetch,
	}: Pick<UseQueryResult, "error" | "dataUpdatedAt"> & {
		refetch(): Promise<unknown>;
	},
	data: Data | undefined,
): ResourceState<Data> {
	return {
		connectionId,
		data,
		error: error ?? undefined,
		updatedAt: dataUpdatedAt,
		async refresh() {
			runtime.clients.unblockLogins(connectionId);
			await refetch();
		},
	};
}

/** Paints from the snapshot, then fetches and polls while the screen is visible. */
export function useResource<Data>(
	resource: Resource<Data>,
	{ isEnabled = true } = {},
): ResourceState<Data> {
	const runtime = useRuntime();
	const updates = useAtomValue(optimisticUpdatesAtom);
	const query = useQuery({
		...getQueryOptions(runtime, resource),
		enabled: isEnabled,
		subscribed: useIsVisible(),
	});
	return toResourceState(
		runtime,
		resource.connectionId,
		query,
		applyOptimisticUpdates(updates, resource, query.data),
	);
}

/** Like `useResource`, for several connections. Each state updates without waiting for the others. */
export function useResources<Data>(
	resources: Resource<Data>[],
	{ isEnabled = true } = {},
): ResourceState<Data>[] {
	const runtime = useRuntime();
	const updates = useAtomValue(optimisticUpdatesAtom);
	const queries: UseQueryResult<Data>[] = useQueries({
		queries: resources.map((resource) => ({
			...getQueryOptions(runtime, resource),
			enabled: isEnabled,
		})),
		subscribed: useIsVisible(),
	});
	return resources.flatMap((resource, index) => {
		const query = queries[index];
		return query
			? toResourceState(
					runtime,
					resource.connectionId,
					query,
					applyOptimisticUpdates(updates, resource, query.data),
				)
			: [];
	});
}
