import { mapKeys, upperFirst } from "es-toolkit";
import {
	type AuthenticatorOptions,
	addHeaders,
} from "../../http/authenticator";
import { encodeJson } from "../../http/encoding";
import { defineMediaBrowserService } from "../media-browser/definition";
import {
	createTokenAuthenticator,
	formatClientFields,
} from "../media-browser/token-authenticator";

function createEmbyAuthenticator({
	credentials,
	deviceId,
}: AuthenticatorOptions) {
	return createTokenAuthenticator(
		credentials,
		"/emby/Users/AuthenticateByName",
		(request, token) =>
			addHeaders(
				request,
				token === undefined
					? { "x-emby-authorization": `Emby ${formatClientFields(deviceId)}` }
					: { "x-emby-token": token },
			),
	);
}

export const embyDefinition = defineMediaBrowserService(
	{
		kind: "emby",
		displayName: "Emby",
		pastedPathPattern: /(\/emby)?(\/web(\/.*)?)?$/i,
		createAuthenticator: createEmbyAuthenticator,
	},
	{
		pathPrefix: "/emby",
		librariesPath: "/Library/VirtualFolders/Query",
		toServerQuery: (query) =>
			mapKeys(query, (_value, name) => upperFirst(name)),
		stopParameters: { body: encodeJson({ Command: "Stop" }) },
		scanParameters: {
			query: {
				Recursive: true,
				MetadataRefreshMode: "Default",
				ImageRefreshMode: "Default",
			},
			body: encodeJson({}),
		},
	},
);
