import type { ServiceErrorReason } from "@palmrack/models";
import { ServiceError } from "../../service-error";

/** ssh2 gives these errors no code. */
const DISCONNECTION_PATTERN = /^(Not connected|No response from server)/;
const REASONS_BY_SFTP_STATUS = new Map<unknown, ServiceErrorReason>([
	[2, "notFound"],
	[3, "permissionDenied"],
	[8, "unsupported"],
]);

function toServiceError(error: unknown): ServiceError {
	if (!(error instanceof Error) || DISCONNECTION_PATTERN.test(error.message)) {
		return new ServiceError("unreachable");
	}
	const reason =
		"code" in error ? REASONS_BY_SFTP_STATUS.get(error.code) : undefined;
	return new ServiceError("rejected", { reason, detail: error.message });
}

/** Adapts an ssh2 method, which either throws or passes its error to `callback`. */
export function sendRequest<Result = void>(
	send: (
		callback: (error: Error | null | undefined, result: Result) => void,
	) => void,
): Promise<Result> {
	return new Promise<Result>((resolve, reject) => {
		send((error, result) => (error ? reject(error) : resolve(result)));
	}).catch((error: unknown) => {
		throw toServiceError(error);
	});
}
