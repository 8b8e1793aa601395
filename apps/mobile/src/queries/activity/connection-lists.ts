import type { ConnectionList, List } from "@palmrack/models";
import type { ResourceState } from "../use-resource";

/** A resource that has not loaded yields an empty list, so a join never waits for it. */
export function toConnectionLists<Item>(
	states: ResourceState<List<Item>>[],
): ConnectionList<Item>[] {
	return states.map(({ connectionId, data }) => ({
		connectionId,
		items: data?.items ?? [],
	}));
}
