import type { ServiceKind } from "@palmrack/models";
import { authenticateWithHeader } from "../../http/authenticator";
import type { HttpServiceDefinition } from "../../service-definition";
import { mapSeerrError } from "./errors";
import { createRequestReads } from "./request-reads";
import { createRequestWrites } from "./request-writes";
import { checkSeerrIdentity, getSeerrStatus } from "./status";
import { createTitleReads } from "./title-reads";

/** The three forks have one API. The adapter tells them apart by what the server reports. */
function defineSeerrFork(
	kind: ServiceKind,
	displayName: string,
): HttpServiceDefinition {
	return {
		kind,
		displayName,
		protocol: "http",
		category: "requests",
		defaultPort: 5055,
		hasManualWebhook: true,
		authTypes: ["apiKey"],
		pastedPathPattern:
			/\/(api(\/v1(\/.*)?)?|(settings|discover)(\/.*)?|login)$/i,
		createAuthenticator: authenticateWithHeader("x-api-key"),
		checkIdentity: checkSeerrIdentity,
		getStatus: getSeerrStatus,
		mapError: mapSeerrError,
		capabilities: {
			mediaRequests: (context) => ({
				...createRequestReads(context),
				...createRequestWrites(context),
				...createTitleReads(context),
			}),
		},
	};
}

export const seerrDefinition = defineSeerrFork("seerr", "Seerr");
export const jellyseerrDefinition = defineSeerrFork("jellyseerr", "Jellyseerr");
export const overseerrDefinition = defineSeerrFork("overseerr", "Overseerr");
