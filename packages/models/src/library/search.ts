import { normalizeSearchText } from "@palmrack/utils";
import { orderBy, sortBy, sumBy, zip } from "es-toolkit";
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

/** 0 for the whole title, 1 for its start, 2 for the start of a later word, and 3 for any other match. */
function getMatchRank({ searchKey }: LibraryItem, termKey: string): number {
	const matchIndex = searchKey.indexOf(termKey);
	if (matchIndex === 0) {
		return searchKey === termKey ? 0 : 1;
	}
	return searchKey[matchIndex - 1] === " " ? 2 : 3;
}

/** Returns the first `limit` items of each rank, so that a keystroke never sorts thousands of matches. */
function rankItems(
	{ connectionId, items }: LibrarySource<LibraryItem>,
	term: string,
	limit: number,
) {
	const termKey = normalizeSearchText(term);
	const countsByRank: number[] = [];
	const rankedMatches = [];
	for (const item of items) {
		const rank = getMatchRank(item, termKey);
		const rankCount = countsByRank[rank] ?? 0;
		if (rankCount < limit) {
			countsByRank[rank] = rankCount + 1;
			rankedMatches.push({ connectionId, item, rank });
		}
	}
	return rankedMatches;
}

/** Returns the `limit` best matches of all `libraries`, each of which must be in title order. */
export function searchLibraries(
	libraries: LibrarySource<LibraryItem>[],
	term: string,
	limit: number,
): { matches: LibraryMatch[]; totalCount: number } {
	const filteredLibraries = libraries.map(({ connectionId, items }) => ({
		connectionId,
		items: searchLibraryItems(items, term),
	}));
	const candidates = filteredLibraries.flatMap((library) =>
		rankItems(library, term, limit),
	);
	return {
		matches: sortBy(candidates, ["rank", ({ item }) => item.sortKey]).slice(
			0,
			limit,
		),
		totalCount: sumBy(filteredLibraries, ({ items }) => items.length),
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
