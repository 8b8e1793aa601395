import { getSecret, getUsername, usesPassword } from "@palmrack/models";
import {
	type Authenticator,
	type AuthenticatorOptions,
	addHeaders,
} from "../../http/authenticator";
import { encodeForm } from "../../http/encoding";
import { mapCommonError } from "../../http/response-error";
import type { SendRequest } from "../../http/service-request";
import type { ServiceResponse } from "../../http/service-response";
import { ServiceError } from "../../service-error";

export const VERSION_REQUEST = { path: "/api/v2/app/version" };

/** The answer to a request without a valid cookie or API key. */
function isForbidden(response: ServiceResponse): boolean {
	return (
		response.status === 403 && /^(Forbidden)?$/.test(response.getText().trim())
	);
}

/** qBittorrent's 401 for a foreign `Host` header. A proxy's 401 has a challenge. */
function isHostRefusal(response: ServiceResponse): boolean {
	return (
		response.status === 401 &&
		response.getText() === "Unauthorized" &&
		!response.headers["www-authenticate"]
	);
}

export function mapAccessError(
	response: ServiceResponse,
): ServiceError | undefined {
	if (isHostRefusal(response)) {
		return response.toError("http", { reason: "hostNotAllowed" });
	}
	return isForbidden(response) ? response.toError("authentication") : undefined;
}

async function mapLoginError(
	send: SendRequest,
	response: ServiceResponse,
	hasCustomAuthorization: boolean,
): Promise<ServiceError | undefined> {
	if (response.getText() === "Fails.") {
		return response.toError("authentication");
	}
	if (response.status === 403 && /banned/.test(response.getText())) {
		return response.toError("authentication", { reason: "banned" });
	}
	if (!isHostRefusal(response) && !isForbidden(response)) {
		return mapCommonError(response);
	}
	// Since 5.2 a wrong password gets the same 401 as a foreign host, but only on the login route.
	if (isHostRefusal(await send(VERSION_REQUEST))) {
		return mapAccessError(response);
	}
	// 5.3 reads an `Authorization` header that was meant for a proxy as its own credential.
	return response.toError("authentication", {
		reason: hasCustomAuthorization ? "headerConflict" : undefined,
	});
}

function createCookieAuthenticator({
	credentials,
	hasCustomAuthorization,
}: AuthenticatorOptions): Authenticator {
	const body = encodeForm({
		username: getUsername(credentials),
		password: getSecret(credentials),
	});
	return {
		authorize: (request) => request,
		async openSession(send) {
			const response = await send({ path: "/api/v2/auth/login", body });
			const error = await mapLoginError(send, response, hasCustomAuthorization);
			if (error) {
				throw error;
			}
		},
		isSessionRefusal: isForbidden,
		logoutRequest: { path: "/api/v2/auth/logout", body: encodeForm({}) },
	};
}

function createApiKeyAuthenticator({
	credentials,
	hasCustomAuthorization,
}: AuthenticatorOptions): Authenticator {
	return {
		authorize(request) {
			if (hasCustomAuthorization) {
				throw new ServiceError("rejected", { reason: "headerConflict" });
			}
			return addHeaders(request, {
				authorization: `Bearer ${getSecret(credentials)}`,
			});
		},
	};
}

export function createQbittorrentAuthenticator(
	options: AuthenticatorOptions,
): Authenticator {
	// With authentication bypassed for the subnet there is no password, and an empty login would count toward a ban elsewhere.
	if (!getSecret(options.credentials)) {
		return { authorize: (request) => request };
	}
	return usesPassword(options.credentials.authType)
		? createCookieAuthenticator(options)
		: createApiKeyAuthenticator(options);
}
