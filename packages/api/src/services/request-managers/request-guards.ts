import type { MediaRequest, MediaRequestStatus } from "@palmrack/models";
import { ServiceError } from "../../service-error";

/** A `catch` handler for a read that the caller can do without. An abort still propagates. */
export function ignoreServiceError(error: unknown): undefined {
	if (!(error instanceof ServiceError)) {
		throw error;
	}
}

/**
 * For a server that runs a command in any status, and so would overwrite
 * another client's decision. If `lookup` fails, the write reports the cause.
 */
export async function assertRequestStatus(
	lookup: Promise<MediaRequest>,
	expectedStatus: MediaRequestStatus,
): Promise<void> {
	const request = await lookup.catch(ignoreServiceError);
	if (request && request.status !== expectedStatus) {
		throw new ServiceError("rejected", { reason: "alreadyHandled" });
	}
}
