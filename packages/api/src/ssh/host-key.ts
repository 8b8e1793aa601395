import type { ServiceFailure } from "@palmrack/models";
import { ServiceError } from "../service-error";

/** True when only the user's decision about the host key can resolve `failure`. */
export function isHostKeyFailure(failure: ServiceFailure | undefined): boolean {
	return (
		failure?.reason === "hostKeyUnknown" || failure?.reason === "hostKeyChanged"
	);
}

/** Throws unless the fingerprints are equal. The error's `detail` is `presentedFingerprint`. */
export function assertHostKeyTrusted(
	presentedFingerprint: string,
	trustedFingerprint: string | undefined,
): void {
	if (presentedFingerprint !== trustedFingerprint) {
		throw new ServiceError("rejected", {
			reason:
				trustedFingerprint === undefined ? "hostKeyUnknown" : "hostKeyChanged",
			detail: presentedFingerprint,
		});
	}
}
