import { normalizeSearchText } from "@palmrack/utils";
import { orderBy, sortBy, sum, sumBy, zip } from "es-toolkit";
import type { LookupResult } from "./add-media";
import { searchLibraryItems } from "./item-list";
import type { LibraryItem } from "./items";

export interface LibrarySource<Item> {
	connectionId: string;
	items: Item[];
}

export interface LibraryMatch {
	connectionId: string;
	item: LibraryItem;
}

export interface LookupMatch {
	connectionId: string;
	result: LookupResult;
}

/**
 * 0 for the whole title, 1 for its start, 2 for the start of a later word, and 3 for any
 * other match. `matchIndex` is that of `termKey` in `searchKey`, or -1 if its words are apart.
 */
function getMatchRank(
	searchKey: string,
	termKey: string,
	matchIndex: number,
): number {
	if (matchIndex === 0) {
		return searchKey === termKey ? 0 : 1;
	}
	return searchKey[matchIndex - 1] === " " ? 2 : 3;
}

/** Keeps only the first `limit` matches of each rank, so that a keystroke never sorts thousands. */
function searchLibrary(
	{ connectionId, items }: LibrarySource<LibraryItem>,
	termKey: string,
	limit: number,
) {
	// One word can match most of a library, so it is matched and ranked in a single pass.
	const hasSeveralWords = /\s/.test(termKey);
	const candidates = hasSeveralWords
		? searchLibraryItems(items, termKey)
		: items;
	const countsByRank = [0, 0, 0, 0];
	const matches = [];
	for (const item of candidates) {
		const matchIndex = item.searchKey.indexOf(termKey);
		if (matchIndex >= 0 || hasSeveralWords) {
			const rank = getMatchRank(item.searchKey, termKey, matchIndex);
			const rankCount = countsByRank[rank] ?? 0;
			countsByRank[rank] = rankCount + 1;
			if (rankCount < limit) {
				matches.push({ connectionId, item, rank });
			}
		}
	}
	return { matches, matchCount: sum(countsByRank) };
}

/** Returns the `limit` best matches of all `libraries`, each of which must be in title order. */
export function searchLibraries(
	libraries: LibrarySource<LibraryItem>[],
	term: string,
	limit: number,
): { matches: LibraryMatch[]; totalCount: number } {
	const termKey = normalizeSearchText(term);
	const results = libraries.map((library) =>
		searchLibrary(library, termKey, limit),
	);
	const matches = sortBy(
		results.flatMap((result) => result.matches),
		["rank", ({ item }) => item.sortKey],
	);
	return {
		matches: matches.slice(0, limit),
		totalCount: sumBy(results, ({ matchCount }) => matchCount),
	};
}

/** Interleaves the managers' results, which keeps each one's best result near the top, and omits `shownMatches`. */
export function mergeLookupResults(
	lookups: LibrarySource<LookupResult>[],
	shownMatches: LibraryMatch[],
): LookupMatch[] {
	const isShown = ({ connectionId, result }: LookupMatch) =>
		shownMatches.some(
			(match) =>
				match.connectionId === connectionId &&
				match.item.id === result.libraryItemId,
		);
	const resultLists = lookups.map(({ connectionId, items }) =>
		items
			.map((result) => ({ connectionId, result }))
			.filter((match) => !isShown(match)),
	);
	return zip(...resultLists)
		.flat()
		.filter((match) => match !== undefined);
}

/** Returns the `limit` most recently added items of all `libraries`. */
export function listNewestItems(
	libraries: LibrarySource<LibraryItem>[],
	limit: number,
): LibraryMatch[] {
	const candidates = libraries.flatMap(({ connectionId, items }) => {
		// A typed array sorts natively, without a comparator call for each pair.
		const addedTimes = new Float64Array(
			items.map(({ addedAt = 0 }) => addedAt),
		).sort();
		const minAddedAt = addedTimes[addedTimes.length - limit] ?? 0;
		return items
			.filter(({ addedAt }) => addedAt !== undefined && addedAt >= minAddedAt)
			.map((item) => ({ connectionId, item }));
	});
	return orderBy(candidates, [({ item }) => item.addedAt], ["desc"]).slice(
		0,
		limit,
	);
}
