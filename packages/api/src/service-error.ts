import type {
	ServiceErrorCode,
	ServiceErrorReason,
	ServiceFailure,
} from "@palmrack/models";

const MAX_DETAIL_LENGTH = 300;
const URL_PATTERN = /\b(?:[a-z]{2,10}:\/\/|magnet:\?)\S+/gi;

export type ServiceErrorOptions = Omit<ServiceFailure, "code">;

/**
 * Every failure of a service call. To quote a response body in `detail`, use
 * `ServiceResponse.toError`, which also removes the connection's secrets.
 */
export class ServiceError extends Error implements ServiceFailure {
	override readonly name = "ServiceError";
	readonly code: ServiceErrorCode;
	readonly reason?: ServiceErrorReason;
	readonly status?: number;
	readonly detail?: string;
	readonly isResultUnknown?: boolean;

	constructor(code: ServiceErrorCode, options: ServiceErrorOptions = {}) {
		const detail = options.detail
			?.replace(URL_PATTERN, "[address]")
			.trim()
			.slice(0, MAX_DETAIL_LENGTH);
		super(
			[code, options.reason, options.status, detail].filter(Boolean).join(": "),
		);
		this.code = code;
		this.reason = options.reason;
		this.status = options.status;
		this.detail = detail || undefined;
		this.isResultUnknown = options.isResultUnknown;
	}

	toFailure(): ServiceFailure {
		const { code, reason, status, detail, isResultUnknown } = this;
		return { code, reason, status, detail, isResultUnknown };
	}
}

export function hasErrorReason(
	error: unknown,
	reason: ServiceErrorReason,
): boolean {
	return error instanceof ServiceError && error.reason === reason;
}
