import * as v from "valibot";
import { authenticateWithHeader } from "../../http/authenticator";
import type { HttpServiceDefinition } from "../../service-definition";
import { listRequests } from "./request-list";
import { readRequest } from "./request-lookup";
import { createRequestWrites } from "./request-writes";
import { createTitleReads } from "./title-reads";

export const ombiDefinition: HttpServiceDefinition = {
	kind: "ombi",
	displayName: "Ombi",
	protocol: "http",
	category: "requests",
	defaultPort: 5000,
	authTypes: ["apiKey"],
	pastedPathPattern:
		/\/(api(\/v[12](\/.*)?)?|(settings|discover)(\/.*)?|requests-list|login)$/i,
	createAuthenticator: authenticateWithHeader("apikey"),
	async checkIdentity(send) {
		const response = await send({ path: "/api/v1/Status" });
		// The body is the HTTP status as a JSON number.
		return response.getJson() === 200;
	},
	async getStatus(http) {
		const response = await http.read({ path: "/api/v1/Status/info" });
		return { version: response.parse(v.string()) };
	},
	capabilities: {
		mediaRequests: ({ http }) => ({
			listRequests: (query, options) => listRequests(http, query, options),
			getRequest: (requestId, options) => readRequest(http, requestId, options),
			...createRequestWrites(http),
			...createTitleReads(http),
		}),
	},
};
