import { satisfies, validate } from "compare-versions";
import type { ServiceStatus } from "../service-definition";

/** `range` is an npm version range. A version without a number, such as "dev", matches none. */
export function matchesVersion(
	{ version }: ServiceStatus,
	range: string,
): boolean {
	return validate(version) && satisfies(version, range);
}
