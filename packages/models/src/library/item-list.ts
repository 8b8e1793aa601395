import { normalizeSearchText } from "@palmrack/utils";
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

/** Adds `item` or replaces its earlier version, and keeps the title order. */
export function upsertLibraryItem(
	items: LibraryItem[],
	item: LibraryItem,
): LibraryItem[] {
	return sortItemsByTitle([...items.filter(({ id }) => id !== item.id), item]);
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
	return [...items].sort(
		(left, right) => sign * ((left[key] ?? 0) - (right[key] ?? 0)),
	);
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

/** Returns the index after the run of `initial` that starts at `startIndex`, by binary search. */
function findSectionEnd(
	items: LibraryItem[],
	startIndex: number,
	initial: string,
): number {
	let lowIndex = startIndex + 1;
	let highIndex = items.length;
	while (lowIndex < highIndex) {
		const middleIndex = Math.floor((lowIndex + highIndex) / 2);
		if (items[middleIndex]?.sortKey.startsWith(initial)) {
			lowIndex = middleIndex + 1;
		} else {
			highIndex = middleIndex;
		}
	}
	return lowIndex;
}

/** `items` must be in title order, ascending or descending. */
export function createLetterIndex(items: LibraryItem[]): LetterIndexEntry[] {
	const entries: LetterIndexEntry[] = [];
	let itemIndex = 0;
	while (itemIndex < items.length) {
		const initial = items[itemIndex]?.sortKey[0] ?? NON_LETTER_PREFIX;
		entries.push({ letter: initial.toUpperCase(), itemIndex });
		itemIndex = findSectionEnd(items, itemIndex, initial);
	}
	return entries;
}
