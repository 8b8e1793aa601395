import { getSecret } from "@palmrack/models";
import * as v from "valibot";
import { addHeaders } from "../../http/authenticator";
import type { HttpServiceDefinition } from "../../service-definition";
import { createPlexCollection } from "./collection";
import { createPlexResourceMetrics } from "./resource-metrics";
import { getClientHeaders, startPlexSignIn } from "./sign-in";
import { createPlexStreams } from "./streams";

const identitySchema = v.object({
	MediaContainer: v.object({ machineIdentifier: v.string() }),
});
const statusSchema = v.object({
	MediaContainer: v.object({ version: v.string() }),
});

export const plexDefinition: HttpServiceDefinition = {
	kind: "plex",
	displayName: "Plex",
	category: "mediaServer",
	protocol: "http",
	defaultPort: 32400,
	authTypes: ["token"],
	signInMethod: { type: "web", startSignIn: startPlexSignIn },
	pastedPathPattern: /\/web(\/.*)?$/i,
	webAppPath: "/web/index.html",
	createAuthenticator: ({ credentials, deviceId }) => ({
		authorize: (request) =>
			addHeaders(request, {
				...getClientHeaders(deviceId),
				"x-plex-token": getSecret(credentials),
			}),
	}),
	async checkIdentity(send) {
		const response = await send({ path: "/identity" });
		return v.is(identitySchema, response.getJson());
	},
	async getStatus(http) {
		const response = await http.read({ path: "/" });
		return response.parse(statusSchema).MediaContainer;
	},
	capabilities: {
		streams: createPlexStreams,
		collection: createPlexCollection,
		resourceMetrics: createPlexResourceMetrics,
	},
};
