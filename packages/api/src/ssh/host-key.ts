import { ServiceError } from "../service-error";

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
