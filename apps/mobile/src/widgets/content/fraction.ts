import { clamp } from "es-toolkit";

/** Returns `part / total` within 0 and 1, and 0 when `total` is 0. */
export function computeFraction(part: number, total: number): number {
	return total > 0 ? clamp(part / total, 0, 1) : 0;
}
