import * as v from "valibot";

/** The serializable fields of a `ServiceError`. None contains a URL or a secret. */
export const serviceFailureSchema = v.object({
	code: v.picklist([
		"authentication",
		"unreachable",
		"timeout",
		"tls",
		"http",
		"redirect",
		"unexpectedResponse",
		"rejected",
		"responseTooLarge",
	]),
	/** Refines `code` when the app has its own text for the cause. */
	reason: v.optional(
		v.picklist([
			"signInPage",
			"proxyLogin",
			"wrongService",
			"identityMismatch",
			"invalidAddress",
			"headerConflict",
			"hostNotAllowed",
			"banned",
			"forbidden",
			"duplicate",
			"invalidInput",
			"fileTooLarge",
			"notFound",
			"expired",
			"alreadyHandled",
			"importFailed",
			"unsupported",
			"featureDisabled",
			"csrfProtection",
			"upstreamUnreachable",
			"subscriptionRequired",
			"permissionDenied",
			"nameTaken",
			"hostKeyUnknown",
			"hostKeyChanged",
		]),
	),
	status: v.optional(v.number()),
	/** The server's message, or the value that the text for `reason` names. */
	detail: v.optional(v.string()),
	/** True when a write failed after the server may have executed it. */
	isResultUnknown: v.optional(v.boolean()),
});
export type ServiceFailure = v.InferOutput<typeof serviceFailureSchema>;
export type ServiceErrorCode = ServiceFailure["code"];
export type ServiceErrorReason = NonNullable<ServiceFailure["reason"]>;
