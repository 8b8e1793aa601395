import {
	addMediaChoicesSchema,
	libraryFilters,
	librarySortFields,
} from "@palmrack/models";
import * as v from "valibot";
import { createConnectionAtoms } from "./persisted-atom";

const libraryViewSchema = v.object({
	layout: v.picklist(["grid", "list"]),
	filter: v.picklist(libraryFilters),
	sort: v.object({
		key: v.picklist(librarySortFields),
		direction: v.picklist(["ascending", "descending"]),
	}),
});
export type LibraryView = v.InferOutput<typeof libraryViewSchema>;

export const getLibraryViewAtom = createConnectionAtoms(
	"library-view",
	libraryViewSchema,
	{
		layout: "grid",
		filter: "all",
		sort: { key: "title", direction: "ascending" },
	},
);

/** The choices of the last successful add. */
export const getAddMediaChoicesAtom = createConnectionAtoms(
	"add-media-choices",
	v.partial(addMediaChoicesSchema),
	{},
);
