import {
	type AddMediaOptions,
	type LibraryEntry,
	type LibraryItem,
	type LibraryItemDetail,
	type List,
	type LookupResult,
	upsertLibraryItem,
} from "@palmrack/models";
import { omit } from "es-toolkit";
import type { AppRuntime } from "../../runtime/app-runtime";
import {
	getQueryKey,
	type Resource,
	type ResourceRef,
	updateResourceData,
} from "../resource";

export function getLibraryItemsResource(
	connectionId: string,
): Resource<List<LibraryItem>> {
	return {
		connectionId,
		key: ["library", "items"],
		refresh: "library",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }) =>
			getCapability("library").listItems({ signal }),
	};
}

/** Updates one row of the library list, which is too large to fetch again. */
export function storeLibraryItem(
	runtime: AppRuntime,
	connectionId: string,
	item: LibraryItem,
): void {
	const resource = getLibraryItemsResource(connectionId);
	const cachedList = runtime.queryClient.getQueryData<List<LibraryItem>>(
		getQueryKey(resource),
	);
	const cachedItem = cachedList?.items.find(({ id }) => id === item.id);
	// An update rewrites the whole snapshot. Rows are compared as JSON, which omits undefined fields.
	if (JSON.stringify(cachedItem) !== JSON.stringify(item)) {
		updateResourceData(runtime, resource, (list) => ({
			...list,
			items: upsertLibraryItem(list.items, item),
		}));
	}
}

function toListItem(detail: LibraryItemDetail): LibraryItem {
	return omit(detail, [
		"overview",
		"genres",
		"runtimeMinutes",
		"producer",
		"qualityProfileId",
		"path",
		"file",
		"groups",
	]);
}

/** The prefix of an item's detail and entry resources. */
export function getLibraryItemRef(
	connectionId: string,
	itemId: string,
): ResourceRef {
	return { connectionId, key: ["library", "item", itemId] };
}

/** Fetching it also updates the item's row in the library list. */
export function getLibraryItemResource(
	connectionId: string,
	itemId: string,
): Resource<LibraryItemDetail> {
	return {
		connectionId,
		key: [...getLibraryItemRef(connectionId, itemId).key, "detail"],
		refresh: "standard",
		hasSnapshot: true,
		async fetch({ getCapability, runtime, signal }) {
			const detail = await getCapability("library").getItem(itemId, { signal });
			storeLibraryItem(runtime, connectionId, toListItem(detail));
			return detail;
		},
	};
}

export function getLibraryEntriesResource(
	connectionId: string,
	itemId: string,
	groupId: string,
): Resource<List<LibraryEntry>> {
	return {
		connectionId,
		key: [...getLibraryItemRef(connectionId, itemId).key, "entries", groupId],
		refresh: "standard",
		hasSnapshot: true,
		fetch: async ({ getCapability, signal }) =>
			getCapability("library").listEntries?.(itemId, groupId, { signal }) ?? {
				items: [],
				skippedCount: 0,
			},
	};
}

export function getAddOptionsResource(
	connectionId: string,
): Resource<AddMediaOptions> {
	return {
		connectionId,
		key: ["library", "add-options"],
		refresh: "slow",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }) =>
			getCapability("library").getAddOptions({ signal }),
	};
}

export const LOOKUP_DEBOUNCE_MS = 400;

export function getLookupResource(
	connectionId: string,
	term: string,
): Resource<List<LookupResult>> {
	return {
		connectionId,
		key: [...getLookupsRef(connectionId).key, term],
		refresh: "manual",
		fetch: ({ getCapability, signal }) =>
			getCapability("library").lookUpTitles(term, { signal }),
	};
}

/** The prefix of the lookups for every term. */
export function getLookupsRef(connectionId: string): ResourceRef {
	return { connectionId, key: ["library", "lookup"] };
}
