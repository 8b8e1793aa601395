import { tokenRefusalSchema } from "@palmrack/models";
import * as v from "valibot";
import { mapCommonError, readErrorMessage } from "../http/response-error";
import type { ServiceResponse } from "../http/service-response";
import type { ServiceError } from "../service-error";
import { TokenRefusedError } from "./push-gateway";

export function mapRelayError(
	response: ServiceResponse,
): ServiceError | undefined {
	const { status } = response;
	// A reverse proxy answers 5xx for a stopped relay, and so does a relay without its database.
	if (status >= 500) {
		return response.toError("unreachable");
	}
	const body = response.getJson();
	if (v.is(tokenRefusalSchema, body)) {
		return new TokenRefusedError(body);
	}
	if (status >= 400) {
		return response.toError("rejected", {
			reason: status === 404 ? "notFound" : undefined,
			detail: readErrorMessage(response),
		});
	}
	return status >= 300
		? response.toError("redirect")
		: mapCommonError(response);
}
