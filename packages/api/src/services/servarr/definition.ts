import { type DownloadProtocol, redactUrls } from "@palmrack/models";
import * as v from "valibot";
import type { SystemHealthCapability } from "../../capabilities";
import { authenticateWithHeader } from "../../http/authenticator";
import type { HttpClient } from "../../http/service-request";
import { lenient, parseRows, rowsSchema } from "../../http/service-response";
import type { HttpServiceDefinition } from "../../service-definition";
import { ServiceError } from "../../service-error";
import { mapServarrError } from "./errors";
import { createWebhooks } from "./webhooks";

export type ServarrApiPath = "/api/v1" | "/api/v3";

type ServarrOptions = Pick<
	HttpServiceDefinition,
	"kind" | "displayName" | "category" | "defaultPort" | "capabilities"
> & {
	apiPath: ServarrApiPath;
};

const pingSchema = v.object({ status: v.literal("OK") });
const statusSchema = v.object({
	version: v.string(),
	appName: lenient(v.string()),
});
const healthRowSchema = v.object({
	source: lenient(v.string()),
	type: v.fallback(v.picklist(["notice", "warning", "error"]), "warning"),
	message: v.string(),
});

/** Lidarr 3.1.2 and later report "TorrentDownloadProtocol" where the others report "torrent". */
export function toDownloadProtocol(
	protocol: string | undefined,
): DownloadProtocol {
	return /^usenet/i.test(protocol ?? "") ? "usenet" : "torrent";
}

async function readStatus(http: HttpClient, apiPath: ServarrApiPath) {
	const response = await http.read({
		path: `${apiPath}/system/status`,
		acceptedStatuses: [404],
	});
	if (response.status !== 404) {
		return response.parse(statusSchema);
	}
	// A sibling service has the other API version, and its status names it.
	const siblingApiPath = apiPath === "/api/v3" ? "/api/v1" : "/api/v3";
	const siblingResponse = await http.read({
		path: `${siblingApiPath}/system/status`,
	});
	return siblingResponse.parse(statusSchema);
}

function createSystemHealth(
	http: HttpClient,
	apiPath: ServarrApiPath,
): SystemHealthCapability {
	return {
		async listIssues(options) {
			const response = await http.read({
				path: `${apiPath}/health`,
				...options,
			});
			return parseRows(
				response.parse(rowsSchema),
				healthRowSchema,
				({ source, type, message }) => ({
					id: `${source}:${message}`,
					severity: type,
					message: redactUrls(message),
				}),
			);
		},
	};
}

/** Builds the definition that Sonarr, Radarr, Lidarr and Prowlarr have in common. */
export function defineServarrService({
	apiPath,
	capabilities,
	...options
}: ServarrOptions): HttpServiceDefinition {
	return {
		...options,
		protocol: "http",
		authTypes: ["apiKey"],
		pastedPathPattern:
			/\/(api(\/v\d+(\/.*)?)?|(settings|system|activity|wanted)\/.*|calendar|login)$/i,
		createAuthenticator: authenticateWithHeader("x-api-key"),
		async checkIdentity(send) {
			const response = await send({ path: "/ping" });
			return v.is(pingSchema, response.getJson());
		},
		async getStatus(http) {
			const { version, appName } = await readStatus(http, apiPath);
			if (appName && appName !== options.displayName) {
				throw new ServiceError("unexpectedResponse", {
					reason: "wrongService",
					detail: appName,
				});
			}
			return { version };
		},
		mapError: mapServarrError,
		capabilities: {
			systemHealth: ({ http }) => createSystemHealth(http, apiPath),
			webhooks: (context) => createWebhooks(context, options.kind, apiPath),
			...capabilities,
		},
	};
}
