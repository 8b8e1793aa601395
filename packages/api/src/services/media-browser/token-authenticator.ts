import {
	type Credentials,
	getSecret,
	getUsername,
	usesPassword,
} from "@palmrack/models";
import * as v from "valibot";
import type { Authenticator } from "../../http/authenticator";
import { encodeComponent, encodeJson } from "../../http/encoding";
import { mapCommonError } from "../../http/response-error";
import type { ServiceRequest } from "../../http/service-request";
import { CLIENT_NAME } from "../media/fields";

export const accessTokenSchema = v.object({ AccessToken: v.string() });

/** Returns the fields that identify this client in a sign-in request. */
export function formatClientFields(deviceId: string): string {
	return `Client="${CLIENT_NAME}", Device="${CLIENT_NAME}", DeviceId="${encodeComponent(deviceId)}", Version="1"`;
}

/**
 * Uses a key as it is, or exchanges a password for a token at `loginPath`.
 * Jellyfin and Emby accept different headers, so each passes its own
 * `authorize`, whose `token` is undefined for the login request.
 */
export function createTokenAuthenticator(
	credentials: Credentials,
	loginPath: string,
	authorize: (request: ServiceRequest, token?: string) => ServiceRequest,
): Authenticator {
	if (!usesPassword(credentials.authType)) {
		return {
			authorize: (request) => authorize(request, getSecret(credentials)),
		};
	}
	let token = "";
	return {
		authorize: (request) =>
			authorize(
				{ ...request, sessionToken: token },
				request.path === loginPath ? undefined : token,
			),
		isSessionRefusal: (response) => response.status === 401,
		async openSession(send) {
			const response = await send({
				path: loginPath,
				body: encodeJson({
					Username: getUsername(credentials),
					Pw: getSecret(credentials),
				}),
			});
			const error = mapCommonError(response);
			if (error) {
				throw error;
			}
			token = response.parse(accessTokenSchema).AccessToken;
		},
	};
}
