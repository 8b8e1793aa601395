import type { Page } from "@palmrack/models";
import type { Resource } from "./resource";
import type { PagedResource } from "./use-paged-resource";

/** Lets `useResources` read a paged list. Its key is under that of `resource`, so both are invalidated together. */
export function getFirstPageResource<Item, Cursor>({
	fetchPage,
	key,
	...resource
}: PagedResource<Item, Cursor>): Resource<Page<Item, Cursor>> {
	return {
		...resource,
		key: [...key, "firstPage"],
		fetch: (context) => fetchPage(context, undefined),
	};
}
