import {
	createLetterIndex,
	filterLibraryItems,
	type LibraryItem,
	type LibrarySort,
	searchLibraryItems,
	sortLibraryItems,
} from "@palmrack/models";
import type { LibraryView } from "@palmrack/state";

/** A hook of its own, so that React Compiler caches the sort apart from the search and a keystroke never sorts. */
function useSortedItems(
	items: LibraryItem[] | undefined,
	sort: LibrarySort,
): LibraryItem[] {
	"use memo";
	return sortLibraryItems(items ?? [], sort);
}

/** Returns the items to show, and their A–Z index when they are in title order. */
export function useVisibleItems(
	items: LibraryItem[] | undefined,
	{ sort, filter }: LibraryView,
	term: string,
) {
	const sortedItems = useSortedItems(items, sort);
	const visibleItems = searchLibraryItems(
		filterLibraryItems(sortedItems, filter),
		term,
	);
	return {
		visibleItems,
		letterEntries: sort.key === "title" ? createLetterIndex(visibleItems) : [],
	};
}
