import {
	emptyReleaseFilters,
	releaseFiltersSchema,
	releaseSortSchema,
} from "@palmrack/models";
import { createConnectionAtoms } from "./persisted-atom";

export const getReleaseFiltersAtom = createConnectionAtoms(
	"release-filters",
	releaseFiltersSchema,
	emptyReleaseFilters,
);

export const getReleaseSortAtom = createConnectionAtoms(
	"release-sort",
	releaseSortSchema,
	{ field: "rank", isDescending: true },
);
