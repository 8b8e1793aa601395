import type { NasArray, NasArrayState, ParityState } from "@palmrack/models";
import * as v from "valibot";
import type { ReadOptions } from "../../http/service-request";
import { lenient } from "../../http/service-response";
import { utcTimeSchema } from "../../http/utc-time-schema";
import { createByteCountSchema } from "../numeric-schema";
import { toDiskStatus } from "./disks";
import { sendQuery } from "./graphql";
import { toParityStatus } from "./parity";
import { kilobytesSchema } from "./scalars";
import type { UnraidContext } from "./versions";

const PARITY_SLOT_COUNT = 2;

const countSchema = v.fallback(v.number(), 0);
const slotsSchema = v.fallback(
	v.array(v.object({ status: lenient(v.string()) })),
	[],
);
const arraySchema = v.object({
	array: v.object({
		state: v.string(),
		capacity: lenient(
			v.object({
				kilobytes: v.object({ total: kilobytesSchema, used: kilobytesSchema }),
			}),
		),
		parities: slotsSchema,
		disks: slotsSchema,
		parityCheckStatus: lenient(
			v.object({
				status: v.string(),
				progress: countSchema,
				speed: lenient(createByteCountSchema(1024 ** 2)),
				date: lenient(utcTimeSchema),
				duration: lenient(v.number()),
			}),
		),
	}),
	vars: v.object({
		mdNumMissing: countSchema,
		mdNumDisabled: countSchema,
		mdNumInvalid: countSchema,
		sbSyncErrs: countSchema,
		mdResyncAction: v.fallback(v.string(), ""),
	}),
});
type ArrayData = v.InferOutput<typeof arraySchema>;

function buildArrayQuery(hasParityStatus: boolean): string {
	// `running`, `paused` and `errors` of `parityCheckStatus` are always null.
	return `query ArrayStatus {
		array {
			state
			capacity { kilobytes { total used } }
			parities { status }
			disks { status }
			${hasParityStatus ? "parityCheckStatus { status progress speed date duration }" : ""}
		}
		vars { mdNumMissing mdNumDisabled mdNumInvalid sbSyncErrs mdResyncAction }
	}`;
}

function toArrayState(state: string): NasArrayState {
	if (state === "STARTED") {
		return "started";
	}
	// Each other state names a disk assignment that keeps the array from starting by itself.
	return state === "STOPPED" ? "stopped" : "faulted";
}

function countFaults({ array, vars }: ArrayData) {
	// The md driver counts an unassigned parity slot as disabled, and each disabled slot as invalid.
	const unassignedParityCount = PARITY_SLOT_COUNT - array.parities.length;
	const listedDisabledCount = [...array.parities, ...array.disks].filter(
		({ status }) => toDiskStatus(status) === "disabled",
	).length;
	return {
		missingDiskCount: vars.mdNumMissing,
		disabledDiskCount: Math.max(
			listedDisabledCount,
			vars.mdNumDisabled - unassignedParityCount,
		),
		invalidDiskCount: Math.max(0, vars.mdNumInvalid - vars.mdNumDisabled),
	};
}

function toParityOperation(resyncAction: string): ParityState["operation"] {
	if (resyncAction.startsWith("recon")) {
		return "rebuild";
	}
	return resyncAction.startsWith("clear") ? "clear" : "check";
}

function toParityState(
	{ array, vars }: ArrayData,
	canPause: boolean,
): ParityState {
	const check = array.parityCheckStatus;
	return {
		status: toParityStatus(check?.status),
		operation: toParityOperation(vars.mdResyncAction),
		progress: (check?.progress ?? 0) / 100,
		errorCount: vars.sbSyncErrs,
		startedAt: check?.date,
		durationSeconds: check?.duration,
		bytesPerSecond: check?.speed || undefined,
		canPause,
	};
}

export async function getArray(
	{ http, hasFeature }: UnraidContext,
	options?: ReadOptions,
): Promise<NasArray> {
	const document = buildArrayQuery(await hasFeature("parityCheckStatus"));
	const canPause = await hasFeature("parityResume");
	const data = await sendQuery(http, document, arraySchema, options);
	const { state, capacity, parities } = data.array;
	return {
		state: toArrayState(state),
		totalBytes: capacity?.kilobytes.total ?? 0,
		usedBytes: capacity?.kilobytes.used ?? 0,
		...countFaults(data),
		parity: parities.length > 0 ? toParityState(data, canPause) : undefined,
	};
}
