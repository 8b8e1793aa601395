import { type Credentials, getSecret, getUsername } from "@palmrack/models";
import { ServiceError } from "../service-error";
import { encodeBasicAuthorization } from "./encoding";
import type { SendRequest, ServiceRequest } from "./service-request";
import type { ServiceResponse } from "./service-response";

/** A kind's authentication against one host. */
export interface Authenticator {
	/** Returns `request` with the credential or session token added. Cookies are added for it. */
	authorize(request: ServiceRequest): ServiceRequest;
	/**
	 * Runs before the first request, and again with each `refusal` that
	 * `isSessionRefusal` matches. `send` maps no response to an error.
	 */
	openSession?(send: SendRequest, refusal?: ServiceResponse): Promise<void>;
	/** True when the server refused a request before executing it, for lack of a valid session. */
	isSessionRefusal?(response: ServiceResponse): boolean;
	/** Ends the session that the native cookie jar may hold. Only for kinds that use cookies. */
	logoutRequest?: ServiceRequest;
}

export interface AuthenticatorOptions {
	credentials: Credentials;
	/** True when a custom header or a proxy login occupies `Authorization`. */
	hasCustomAuthorization: boolean;
	/** Stable identifier of this installation, for services that list signed-in devices. */
	deviceId: string;
}

export type AuthenticatorFactory = (
	options: AuthenticatorOptions,
) => Authenticator;

export function addHeaders(
	request: ServiceRequest,
	headers: Record<string, string>,
): ServiceRequest {
	return { ...request, headers: { ...request.headers, ...headers } };
}

/** Sends the key or token in the header `headerName`, unless it is empty. */
export function authenticateWithHeader(
	headerName: string,
): AuthenticatorFactory {
	return ({ credentials }) => {
		const secret = getSecret(credentials);
		return {
			authorize: (request) =>
				secret ? addHeaders(request, { [headerName]: secret }) : request,
		};
	};
}

/** Sends Basic authentication, unless the username and password are both empty. */
export function createBasicAuthenticator({
	credentials,
	hasCustomAuthorization,
}: AuthenticatorOptions): Authenticator {
	const username = getUsername(credentials);
	const password = getSecret(credentials);
	return {
		authorize(request) {
			if (!username && !password) {
				return request;
			}
			if (hasCustomAuthorization) {
				throw new ServiceError("rejected", { reason: "headerConflict" });
			}
			return addHeaders(request, {
				authorization: encodeBasicAuthorization(username, password),
			});
		},
	};
}
