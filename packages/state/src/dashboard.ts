import { createPage, type Dashboard, dashboardSchema } from "@palmrack/models";
import { atom } from "jotai/vanilla";
import { createPersistedAtom } from "./persisted-atom";

const storedDashboardAtom = createPersistedAtom("dashboard", dashboardSchema, [
	createPage("first-page"),
]);

export const dashboardAtom = atom(
	(get) => get(storedDashboardAtom),
	(get, set, update: (dashboard: Dashboard) => Dashboard) =>
		set(storedDashboardAtom, update(get(storedDashboardAtom))),
);
