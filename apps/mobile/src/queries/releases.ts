import type { List, Release } from "@palmrack/models";
import type { ServiceAccess } from "../runtime/service-access";
import type { FetchContext, Resource, ResourceRef } from "./resource";

/** One release search on one connection. `key` identifies what is searched for. */
export interface ReleaseSource extends ResourceRef {
	search(context: FetchContext): Promise<List<Release>>;
	grab(access: ServiceAccess, releaseId: string): Promise<void>;
	/** Refetched after a grab. */
	invalidates?: ResourceRef[];
}

export function getReleasesResource(
	source: ReleaseSource,
): Resource<List<Release>> {
	return {
		connectionId: source.connectionId,
		// The prefix keeps a feature's invalidation from repeating the search, which uses up indexer quotas.
		key: ["releases", ...source.key],
		refresh: "manual",
		fetch: source.search,
	};
}
