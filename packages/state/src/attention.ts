import type {
	AttentionItem,
	Dismissals,
	ProblemReport,
} from "@palmrack/models";
import { atom } from "jotai";
import * as v from "valibot";
import type { AppStore } from "./app-store";
import { enabledConnectionsAtom } from "./connections";
import { createConnectionAtoms } from "./persisted-atom";

const getDismissalsAtom = createConnectionAtoms<Dismissals>(
	"dismissed-problems",
	v.record(v.string(), v.array(v.string())),
	{},
);

export const dismissalsByConnectionIdAtom = atom((get) =>
	Object.fromEntries(
		get(enabledConnectionsAtom).map(({ id }) => [
			id,
			get(getDismissalsAtom(id)),
		]),
	),
);

export function dismissAttentionItem(
	store: AppStore,
	{ connectionId, source, problem }: AttentionItem,
): void {
	const dismissalsAtom = getDismissalsAtom(connectionId);
	const dismissals = store.get(dismissalsAtom);
	store.set(dismissalsAtom, {
		...dismissals,
		[source]: [...(dismissals[source] ?? []), problem.fingerprint],
	});
}

/** Removes the dismissals of problems that `report` no longer lists, so a recurrence is shown. */
export function pruneDismissals(
	store: AppStore,
	{ connectionId, source, problems }: ProblemReport,
): void {
	const dismissalsAtom = getDismissalsAtom(connectionId);
	const dismissals = store.get(dismissalsAtom);
	const fingerprints = dismissals[source] ?? [];
	const currentFingerprints = fingerprints.filter((fingerprint) =>
		problems.some((problem) => problem.fingerprint === fingerprint),
	);
	if (currentFingerprints.length < fingerprints.length) {
		store.set(dismissalsAtom, { ...dismissals, [source]: currentFingerprints });
	}
}
