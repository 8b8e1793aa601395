import { satisfies } from "compare-versions";
import { sumBy } from "es-toolkit";
import type { UnraidState } from "./state";
import type { FakeDisk } from "./storage-state";

const PARITY_CHECK_SECONDS = 31 * 3600;

export function resolveArray({ disks, arrayState, parity }: UnraidState) {
	const listAssignedDisks = (type: FakeDisk["type"]) =>
		disks.filter((disk) => disk.type === type && disk.device);
	const dataDisks = listAssignedDisks("DATA");
	const usedKilobytes = sumBy(dataDisks, (disk) => disk.fsUsed ?? 0);
	const freeKilobytes = sumBy(dataDisks, (disk) => disk.fsFree ?? 0);
	return {
		state: arrayState,
		capacity: {
			kilobytes: {
				total: String(usedKilobytes + freeKilobytes),
				used: String(usedKilobytes),
			},
		},
		parities: listAssignedDisks("PARITY"),
		disks: dataDisks,
		caches: listAssignedDisks("CACHE"),
		boot: listAssignedDisks("FLASH")[0],
		parityCheckStatus: {
			status: parity.status,
			date: parity.date,
			duration: Math.round(parity.duration),
			progress: Math.round(parity.progress),
			speed: parity.status === "RUNNING" ? "154" : "0",
		},
	};
}

export function resolveVars({ disks, osVersion, parity }: UnraidState) {
	const countSlots = (statusPattern: RegExp) =>
		disks.filter((disk) => statusPattern.test(disk.status)).length;
	return {
		version: osVersion,
		mdNumMissing: countSlots(/MISSING/),
		mdNumDisabled: countSlots(/DSBL/),
		mdNumInvalid: countSlots(/DSBL|INVALID/),
		sbSyncErrs: parity.errorCount,
		mdResyncAction: parity.action,
	};
}

export function resolveParityHistory({ parityHistory }: UnraidState) {
	if (parityHistory.length === 0) {
		throw new Error(
			"Parity history file not found: /boot/config/parity-checks.log",
		);
	}
	return parityHistory;
}

export function resolveParityMutations(state: UnraidState) {
	function updateParity(changes: Partial<UnraidState["parity"]>) {
		Object.assign(state.parity, changes);
		return resolveParityHistory(state);
	}
	return {
		start() {
			if (state.parity.status === "RUNNING") {
				throw new Error("Invalid parity check state: start");
			}
			return updateParity({
				status: "RUNNING",
				action: "check P",
				progress: 0,
				errorCount: 0,
				date: new Date().toISOString(),
				duration: 0,
			});
		},
		pause: () => updateParity({ status: "PAUSED" }),
		resume: () =>
			updateParity({
				status: "RUNNING",
				progress: satisfies(state.apiVersion, ">=4.35.0")
					? state.parity.progress
					: 0,
			}),
		cancel: () => updateParity({ status: "CANCELLED", progress: 0 }),
	};
}

export function advanceParityCheck(
	{ parity }: UnraidState,
	elapsedSeconds: number,
): void {
	if (parity.status !== "RUNNING") {
		return;
	}
	parity.duration += elapsedSeconds;
	parity.progress += (100 * elapsedSeconds) / PARITY_CHECK_SECONDS;
	if (parity.progress >= 100) {
		Object.assign(parity, { status: "COMPLETED", progress: 0 });
	}
}
