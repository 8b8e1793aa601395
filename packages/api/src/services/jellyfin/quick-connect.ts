import * as v from "valibot";
import { ConnectionHttpClient } from "../../http/connection-http-client";
import { encodeJson } from "../../http/encoding";
import { DEFAULT_DEVICE_ID } from "../../http/host-session";
import type { HttpClient } from "../../http/service-request";
import type { HttpServiceDefinition } from "../../service-definition";
import type { CodeSignInOptions } from "../../sign-in";
import { systemInfoSchema } from "../media-browser/definition";
import { accessTokenSchema } from "../media-browser/token-authenticator";
import { addClientFields } from "./authorization";

const initiationSchema = v.object({ Code: v.string(), Secret: v.string() });
const approvalSchema = v.object({ Authenticated: v.boolean() });

/** Creates a client that selects a host and sends custom headers as usual, but has no credential. */
function createAnonymousClient(
	definition: HttpServiceDefinition,
	{ deviceId = DEFAULT_DEVICE_ID, ...options }: CodeSignInOptions,
): HttpClient {
	return new ConnectionHttpClient(
		{
			...definition,
			createAuthenticator: (authenticatorOptions) => ({
				authorize: (request) => addClientFields(request, authenticatorOptions),
			}),
			async getStatus(http) {
				const response = await http.read({ path: "/System/Info/Public" });
				return { version: response.parse(systemInfoSchema).Version };
			},
		},
		{
			...options,
			credentials: { authType: "token", token: "" },
			// A sign-in with a known device id would revoke the token of a saved connection.
			deviceId: `${deviceId}-${Date.now()}`,
		},
	);
}

export async function startQuickConnect(
	definition: HttpServiceDefinition,
	options: CodeSignInOptions,
) {
	const http = createAnonymousClient(definition, options);
	const initiation = await http.write({
		path: "/QuickConnect/Initiate",
		method: "POST",
		acceptedStatuses: [401],
	});
	if (initiation.status === 401) {
		throw initiation.toError("rejected", {
			reason: "featureDisabled",
			detail: "Quick Connect",
		});
	}
	const { Code, Secret } = initiation.parse(initiationSchema);
	return {
		code: Code,
		async checkApproval() {
			const approval = await http.read({
				path: "/QuickConnect/Connect",
				query: { secret: Secret },
				acceptedStatuses: [404],
			});
			if (approval.status === 404) {
				throw approval.toError("rejected", { reason: "expired" });
			}
			if (!approval.parse(approvalSchema).Authenticated) {
				return undefined;
			}
			const login = await http.write({
				path: "/Users/AuthenticateWithQuickConnect",
				body: encodeJson({ Secret }),
			});
			return login.parse(accessTokenSchema).AccessToken;
		},
	};
}
