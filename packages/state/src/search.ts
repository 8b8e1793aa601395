import { uniqBy } from "es-toolkit";
import { atom } from "jotai/vanilla";
import * as v from "valibot";
import { createPersistedAtom } from "./persisted-atom";

const MAX_RECENT_SEARCH_COUNT = 8;

/** Newest first. */
export const recentSearchesAtom = createPersistedAtom(
	"recent-searches",
	v.array(v.string()),
	[],
);

export const addRecentSearchAtom = atom(null, (get, set, term: string) => {
	if (term !== "") {
		const terms = uniqBy([term, ...get(recentSearchesAtom)], (text) =>
			text.toLowerCase(),
		);
		set(recentSearchesAtom, terms.slice(0, MAX_RECENT_SEARCH_COUNT));
	}
});
