import { hashKey } from "@tanstack/react-query";
import { atom } from "jotai";
import type { AppRuntime } from "../runtime/app-runtime";
import {
	getQueryKey,
	invalidateResource,
	type Resource,
	type ResourceRef,
	updateResourceData,
} from "./resource";

/**
 * A change that is shown on top of a resource's fetched data. The cache keeps
 * the server's version, so a poll cannot undo the change, and removing it is
 * the rollback.
 */
export interface OptimisticUpdate<Data = unknown> {
	queryHash: string;
	apply(data: Data): Data;
	/** Brings the cache up to date after the server has accepted the change. */
	settle(runtime: AppRuntime): Promise<void>;
}

export const optimisticUpdatesAtom = atom<OptimisticUpdate[]>([]);

/** `apply` must be idempotent, because it also runs on data that already has the change. */
export function createOptimisticUpdate<Data>(
	resource: Resource<Data>,
	apply: (data: Data) => Data,
): OptimisticUpdate<Data> {
	return {
		queryHash: hashKey(getQueryKey(resource)),
		apply,
		async settle(runtime) {
			updateResourceData(runtime, resource, apply);
			// A library list is too large to fetch again for one row.
			if (resource.refresh !== "library") {
				await invalidateResource(runtime, resource);
			}
		},
	};
}

export function applyOptimisticUpdates<Data>(
	updates: OptimisticUpdate[],
	ref: ResourceRef,
	data: Data | undefined,
): Data | undefined {
	if (data === undefined || updates.length === 0) {
		return data;
	}
	const queryHash = hashKey(getQueryKey(ref));
	// An update with this hash was created from the same resource, so it has the same `Data`.
	const matchingUpdates = updates.filter(
		(update): update is OptimisticUpdate<Data> =>
			update.queryHash === queryHash,
	);
	return matchingUpdates.reduce<Data>(
		(current, update) => update.apply(current),
		data,
	);
}
