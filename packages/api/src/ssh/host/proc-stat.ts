import { sum } from "es-toolkit";
import { ServiceError } from "../../service-error";

/** Exits as an unknown command does on a host without Linux's /proc, such as FreeBSD or macOS. */
export const CPU_TICKS_SCRIPT =
	"[ -r /proc/stat ] || exit 127; grep ^cpu /proc/stat";

/** Cumulative, across all cores. */
export interface CpuTicks {
	totalTicks: number;
	idleTicks: number;
	coreCount: number;
}

export function parseNumbers(text: string): number[] {
	return text.trim().split(/\s+/).map(Number);
}

/** Returns the first group of `pattern`. A login script may have printed other lines. */
export function matchRequiredGroup(output: string, pattern: RegExp): string {
	const group = pattern.exec(output)?.[1];
	if (group === undefined) {
		throw new ServiceError("unexpectedResponse");
	}
	return group;
}

export function parseCpuTicks(output: string): CpuTicks {
	// The columns after the eighth count guest time, which `user` and `nice` include.
	const ticks = parseNumbers(
		matchRequiredGroup(output, /^cpu +([\d ]+)$/m),
	).slice(0, 8);
	const [, , , idle = 0, ioWait = 0] = ticks;
	return {
		totalTicks: sum(ticks),
		idleTicks: idle + ioWait,
		coreCount: output.match(/^cpu\d+ /gm)?.length ?? 1,
	};
}

/** Returns 0 for an empty interval, and for a counter that was reset. */
export function calculateRate(counterDelta: number, interval: number): number {
	return interval > 0 ? Math.max(0, counterDelta) / interval : 0;
}
