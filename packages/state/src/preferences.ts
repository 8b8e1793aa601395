import {
	defaultPreferences,
	type Preferences,
	preferencesSchema,
} from "@palmrack/models";
import { atom } from "jotai/vanilla";
import { createPersistedAtom } from "./persisted-atom";

const storedPreferencesAtom = createPersistedAtom(
	"preferences",
	preferencesSchema,
	defaultPreferences,
);

/** Writing merges the given fields. */
export const preferencesAtom = atom(
	(get) => get(storedPreferencesAtom),
	(get, set, changes: Partial<Preferences>) =>
		set(storedPreferencesAtom, { ...get(storedPreferencesAtom), ...changes }),
);
