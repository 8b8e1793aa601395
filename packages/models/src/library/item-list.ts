import { normalizeSearchText } from "@palmrack/utils";
import { at, range } from "es-toolkit";
import { getFileStatus } from "./file-status";
import type { LibraryItem } from "./items";

const NON_LETTER_PREFIX = "#";

export const libraryFilters = [
	"all",
	"monitored",
	"unmonitored",
	"missing",
	"downloaded",
] as const;
export type LibraryFilter = (typeof libraryFilters)[number];

export const librarySortFields = [
	"title",
	"year",
	"addedAt",
	"sizeBytes",
] as const;
export type LibrarySortField = (typeof librarySortFields)[number];

export interface LibrarySort {
	key: LibrarySortField;
	direction: "ascending" | "descending";
}

export interface LetterIndexEntry {
	letter: string;
	/** Index of the first item under `letter`. */
	itemIndex: number;
}

const filterPredicates: Record<
	Exclude<LibraryFilter, "all">,
	(item: LibraryItem) => boolean
> = {
	monitored: (item) => item.isMonitored,
	unmonitored: (item) => !item.isMonitored,
	missing: (item) => item.isMonitored && item.fileCount < item.expectedCount,
	downloaded: (item) => getFileStatus(item) === "downloaded",
};

/** `sortTitle` is the manager's form of `title`, without a leading article. */
export function createLibraryKeys(
	title: string,
	sortTitle?: string,
): Pick<LibraryItem, "searchKey" | "sortKey"> {
	const key = normalizeSearchText(sortTitle || title).replace(
		/^[\s"'(.[¡¿]+/,
		"",
	);
	return {
		searchKey: normalizeSearchText(title),
		// The prefix keeps digits and other scripts in one section, before "a".
		sortKey: /^[a-z]/.test(key) ? key : NON_LETTER_PREFIX + key,
	};
}

function compareSortKeys(left: LibraryItem, right: LibraryItem): number {
	if (left.sortKey === right.sortKey) {
		return 0;
	}
	return left.sortKey < right.sortKey ? -1 : 1;
}

/** Returns the order in which a library list is stored. */
export function sortItemsByTitle(items: LibraryItem[]): LibraryItem[] {
	return [...items].sort(compareSortKeys);
}

/** Returns the index after the run of matching items that starts at `startIndex`, by binary search. */
function findPartitionEnd(
	items: LibraryItem[],
	startIndex: number,
	isMatch: (item: LibraryItem) => boolean,
): number {
	let lowIndex = startIndex;
	let highIndex = items.length;
	while (lowIndex < highIndex) {
		const middleIndex = Math.floor((lowIndex + highIndex) / 2);
		const item = items[middleIndex];
		if (item && isMatch(item)) {
			lowIndex = middleIndex + 1;
		} else {
			highIndex = middleIndex;
		}
	}
	return lowIndex;
}

/** Adds `item` or replaces its earlier version. `items` must be in title order, which the result keeps. */
export function upsertLibraryItem(
	items: LibraryItem[],
	item: LibraryItem,
): LibraryItem[] {
	const nextItems = items.filter(({ id }) => id !== item.id);
	const insertionIndex = findPartitionEnd(
		nextItems,
		0,
		({ sortKey }) => sortKey <= item.sortKey,
	);
	nextItems.splice(insertionIndex, 0, item);
	return nextItems;
}

/** `items` must be in title order, which then also breaks ties. */
export function sortLibraryItems(
	items: LibraryItem[],
	{ key, direction }: LibrarySort,
): LibraryItem[] {
	const isDescending = direction === "descending";
	if (key === "title") {
		return isDescending ? [...items].reverse() : items;
	}
	const sign = isDescending ? -1 : 1;
	// Sorting indexes reads each item once, instead of once per comparison.
	const values = items.map((item) => sign * (item[key] ?? 0));
	const sortedIndexes = range(items.length).sort(
		(left, right) => (values[left] ?? 0) - (values[right] ?? 0),
	);
	return at(items, sortedIndexes);
}

export function filterLibraryItems(
	items: LibraryItem[],
	filter: LibraryFilter,
): LibraryItem[] {
	return filter === "all" ? items : items.filter(filterPredicates[filter]);
}

/** Returns the items whose title contains every word of `term`, ignoring case and accents. */
export function searchLibraryItems(
	items: LibraryItem[],
	term: string,
): LibraryItem[] {
	const words = normalizeSearchText(term).split(/\s+/).filter(Boolean);
	return words.reduce(
		(matches, word) => matches.filter((item) => item.searchKey.includes(word)),
		items,
	);
}

/** `items` must be in title order, ascending or descending. */
export function createLetterIndex(items: LibraryItem[]): LetterIndexEntry[] {
	const entries: LetterIndexEntry[] = [];
	let itemIndex = 0;
	while (itemIndex < items.length) {
		const initial = items[itemIndex]?.sortKey[0] ?? NON_LETTER_PREFIX;
		entries.push({ letter: initial.toUpperCase(), itemIndex });
		itemIndex = findPartitionEnd(items, itemIndex + 1, ({ sortKey }) =>
			sortKey.startsWith(initial),
		);
	}
	return entries;
}
