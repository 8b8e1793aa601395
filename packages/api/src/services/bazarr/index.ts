import * as v from "valibot";
import type { SystemHealthCapability } from "../../capabilities";
import { authenticateWithHeader } from "../../http/authenticator";
import type { HttpClient } from "../../http/service-request";
import { parseRows } from "../../http/service-response";
import type {
	HttpServiceDefinition,
	ServiceStatus,
} from "../../service-definition";
import { ServiceError } from "../../service-error";
import { createDownloadMethods } from "./downloads";
import { createListMethods } from "./lists";
import {
	healthRowSchema,
	listResponseSchema,
	pingSchema,
	statusSchema,
} from "./schemas";

/** Leaves most of the probe's 4 s for the second request. */
const STATUS_TIMEOUT_MS = 1_500;

async function getStatus(http: HttpClient): Promise<ServiceStatus> {
	try {
		const response = await http.read({
			path: "/api/system/status",
			timeoutMs: STATUS_TIMEOUT_MS,
		});
		return { version: response.parse(statusSchema).data.bazarr_version };
	} catch (error) {
		if (!(error instanceof ServiceError && error.code === "timeout")) {
			throw error;
		}
	}
	// `system/status` blocks for 60 s while Sonarr or Radarr is down. `system/tasks` also checks the key.
	const response = await http.read({ path: "/api/system/tasks" });
	response.parse(listResponseSchema);
	return { version: "" };
}

function createSystemHealth(http: HttpClient): SystemHealthCapability {
	return {
		async listIssues(options) {
			const response = await http.read({
				path: "/api/system/health",
				...options,
			});
			return parseRows(
				response.parse(listResponseSchema).data,
				healthRowSchema,
				({ object, issue }) => {
					const message = object ? `${object}: ${issue}` : issue;
					// Bazarr reports no severity.
					return { id: message, severity: "warning", message };
				},
			);
		},
	};
}

export const bazarrDefinition: HttpServiceDefinition = {
	kind: "bazarr",
	displayName: "Bazarr",
	category: "library",
	protocol: "http",
	defaultPort: 6767,
	authTypes: ["apiKey"],
	pastedPathPattern:
		/\/(api(\/.*)?|(settings|system|wanted|history)\/.*|(series|movies)(\/\d+)?|login)$/i,
	createAuthenticator: authenticateWithHeader("x-api-key"),
	async checkIdentity(send) {
		const response = await send({ path: "/api/system/ping" });
		return v.is(pingSchema, response.getJson());
	},
	getStatus,
	mapError: (response) =>
		response.status === 400 && response.getText().includes("host not allowed")
			? response.toError("http", { reason: "hostNotAllowed" })
			: undefined,
	capabilities: {
		subtitles: ({ http }) => ({
			...createListMethods(http),
			...createDownloadMethods(http),
		}),
		systemHealth: ({ http }) => createSystemHealth(http),
	},
};
