import {
	type ServiceFailure,
	type ServiceKind,
	serviceFailureSchema,
	serviceKinds,
} from "@palmrack/models";
import { atom } from "jotai/vanilla";
import * as v from "valibot";
import { createPersistedAtom } from "./persisted-atom";

const MAX_ENTRY_COUNT = 50;
const REPEAT_INTERVAL_MS = 10 * 60_000;

/** It omits `detail`, because a server's message can name paths and titles. */
const entrySchema = v.object({
	...v.pick(serviceFailureSchema, ["code", "reason", "status"]).entries,
	kind: v.picklist(serviceKinds),
	occurredAt: v.number(),
});
export type ErrorLogEntry = v.InferOutput<typeof entrySchema>;

/** Recent connection errors, newest first. */
export const errorLogAtom = createPersistedAtom(
	"error-log",
	v.array(entrySchema),
	[],
);

export const logFailureAtom = atom(
	null,
	(get, set, kind: ServiceKind, { code, reason, status }: ServiceFailure) => {
		const entries = get(errorLogAtom);
		const occurredAt = Date.now();
		const isRepeat = entries.some(
			(entry) =>
				entry.kind === kind &&
				entry.code === code &&
				entry.reason === reason &&
				entry.status === status &&
				occurredAt - entry.occurredAt < REPEAT_INTERVAL_MS,
		);
		if (!isRepeat) {
			set(
				errorLogAtom,
				[{ kind, code, reason, status, occurredAt }, ...entries].slice(
					0,
					MAX_ENTRY_COUNT,
				),
			);
		}
	},
);
