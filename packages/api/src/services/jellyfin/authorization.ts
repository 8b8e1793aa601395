import {
	type AuthenticatorOptions,
	addHeaders,
} from "../../http/authenticator";
import { encodeComponent } from "../../http/encoding";
import type { ServiceRequest } from "../../http/service-request";
import { ServiceError } from "../../service-error";
import {
	createTokenAuthenticator,
	formatClientFields,
} from "../media-browser/token-authenticator";

/** Identifies the client in a sign-in request, for which Jellyfin 12 accepts only `Authorization`. */
export function addClientFields(
	request: ServiceRequest,
	{ deviceId, hasCustomAuthorization }: AuthenticatorOptions,
): ServiceRequest {
	if (hasCustomAuthorization) {
		throw new ServiceError("rejected", { reason: "headerConflict" });
	}
	return addHeaders(request, {
		authorization: `MediaBrowser ${formatClientFields(deviceId)}`,
	});
}

export function createJellyfinAuthenticator(options: AuthenticatorOptions) {
	return createTokenAuthenticator(
		options.credentials,
		"/Users/AuthenticateByName",
		(request, token) => {
			if (token === undefined) {
				return addClientFields(request, options);
			}
			return options.hasCustomAuthorization
				? { ...request, query: { ...request.query, ApiKey: token } }
				: addHeaders(request, {
						authorization: `MediaBrowser Token="${encodeComponent(token)}"`,
					});
		},
	);
}
