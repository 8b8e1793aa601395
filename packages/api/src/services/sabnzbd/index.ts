import { getSecret } from "@palmrack/models";
import * as v from "valibot";
import { readErrorMessage } from "../../http/response-error";
import type { ServiceResponse } from "../../http/service-response";
import type { ServiceError } from "../../service-error";
import { defineDownloadClient } from "../download-client/definition";
import { createApiRequest, createSabnzbdDownloads } from "./downloads";

const versionSchema = v.object({ version: v.string() });
const statusSchema = v.object({
	queue: v.object({ version: v.fallback(v.string(), "") }),
});
const errorSchema = v.object({ error: v.string() });

function mapError(response: ServiceResponse): ServiceError | undefined {
	const isRefusal =
		response.status === 200 && v.is(errorSchema, response.getJson());
	if (!isRefusal && response.status !== 403) {
		return undefined;
	}
	const detail = readErrorMessage(response);
	// The body of a 403 is empty when `api_warnings` is off.
	if (!detail || /^API Key/i.test(detail)) {
		return response.toError("authentication");
	}
	if (/hostname verification|internet access denied/i.test(detail)) {
		return response.toError("http", { reason: "hostNotAllowed", detail });
	}
	return isRefusal ? response.toError("rejected", { detail }) : undefined;
}

export const sabnzbdDefinition = defineDownloadClient({
	kind: "sabnzbd",
	displayName: "SABnzbd",
	defaultPort: 8080,
	authTypes: ["apiKey"],
	pastedPathPattern: /\/(api|login|config(\/.*)?)$/i,
	createAuthenticator: ({ credentials }) => ({
		authorize: (request) => ({
			...request,
			query: { ...request.query, apikey: getSecret(credentials) },
		}),
	}),
	async checkIdentity(send) {
		const response = await send(createApiRequest({ mode: "version" }));
		return v.is(versionSchema, response.getJson());
	},
	async getStatus(http) {
		// `mode=version` accepts any key.
		const response = await http.read(
			createApiRequest({ mode: "queue", limit: 1 }),
		);
		return response.parse(statusSchema).queue;
	},
	mapError,
	createDownloads: createSabnzbdDownloads,
});
