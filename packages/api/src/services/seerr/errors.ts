import * as v from "valibot";
import type { ServiceResponse } from "../../http/service-response";
import type { ServiceError } from "../../service-error";

const rejectedKeySchema = v.object({ error: v.string() });
const refusalSchema = v.object({ message: v.string() });

/** 403 stands for a wrong key, CSRF protection, a quota and a blocklisted title. */
export function mapSeerrError(
	response: ServiceResponse,
): ServiceError | undefined {
	if (response.status !== 403) {
		return undefined;
	}
	const body = response.getJson();
	if (v.is(rejectedKeySchema, body)) {
		return response.toError("authentication");
	}
	if (!v.is(refusalSchema, body)) {
		return undefined;
	}
	return response.toError("rejected", {
		reason:
			body.message === "invalid csrf token" ? "csrfProtection" : undefined,
		detail: body.message,
	});
}
