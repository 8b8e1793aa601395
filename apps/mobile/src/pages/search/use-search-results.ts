import type { LibraryItem, List } from "@palmrack/models";
import {
	type LibrarySource,
	mergeLookupResults,
	searchLibraries,
} from "@palmrack/models";
import { useDebounceValue } from "usehooks-ts";
import {
	getLookupResource,
	LOOKUP_DEBOUNCE_MS,
} from "../../queries/library/items";
import { type ResourceState, useResources } from "../../queries/use-resource";

const MIN_LOOKUP_LENGTH = 2;

export type LibraryState = ResourceState<List<LibraryItem>>;

export function toSource<Item>({
	connectionId,
	data,
}: ResourceState<List<Item>>): LibrarySource<Item> {
	return { connectionId, items: data?.items ?? [] };
}

/** Searches the cached libraries on every keystroke, and the managers' catalogues once typing pauses. */
export function useSearchResults(
	libraries: LibraryState[],
	term: string,
	matchLimit: number,
) {
	const [debouncedTerm] = useDebounceValue(term, LOOKUP_DEBOUNCE_MS);
	const lookupResources =
		term.length < MIN_LOOKUP_LENGTH
			? []
			: libraries.map(({ connectionId }) =>
					getLookupResource(connectionId, term),
				);
	const lookups = useResources(lookupResources, {
		isEnabled: term === debouncedTerm,
	});
	const { matches, totalCount } = searchLibraries(
		libraries.map(toSource),
		term,
		matchLimit,
	);
	return {
		matches,
		totalCount,
		lookupMatches: mergeLookupResults(lookups.map(toSource), matches),
		isLookupPending: lookups.some(({ data, error }) => !data && !error),
		states: [...libraries, ...lookups],
	};
}
