import { createCredentials, type ServiceKind } from "@palmrack/models";
import { filterAsync, groupBy } from "es-toolkit";
import { runAbortable } from "./abort";
import { PROBE_TIMEOUT_MS } from "./hosts/race-hosts";
import { HostSession } from "./http/host-session";
import type { HttpTransport } from "./http/transport";
import type { HttpServiceDefinition } from "./service-definition";
import { ServiceError } from "./service-error";
import { serviceDefinitions } from "./services/registry";

export interface DiscoveredService {
	url: string;
	/** Several when those kinds share a port and answer the identity request alike. */
	kinds: ServiceKind[];
}

async function answersAsKind(
	definition: HttpServiceDefinition,
	url: string,
	transport: HttpTransport,
): Promise<boolean> {
	const connection = {
		kind: definition.kind,
		primaryUrl: url,
		lanSsids: [],
		headers: [],
		allowSelfSigned: false,
	};
	const credentials = createCredentials(definition.authTypes[0], "");
	try {
		const session = new HostSession(
			definition,
			{ connection, credentials, transport },
			"primary",
		);
		return await runAbortable(
			{ signals: [], timeoutMs: PROBE_TIMEOUT_MS },
			(signal) => session.checkIdentity(signal),
		);
	} catch (error) {
		if (error instanceof ServiceError) {
			return false;
		}
		throw error;
	}
}

/** Sends each HTTP kind's identity request to its default port on `hostname`, all at the same time. */
export async function discoverServices(
	hostname: string,
	transport: HttpTransport,
): Promise<DiscoveredService[]> {
	const getDefaultUrl = ({ defaultPort }: HttpServiceDefinition) =>
		new URL(`http://${hostname}:${defaultPort}`).origin;
	const foundDefinitions = await filterAsync(
		serviceDefinitions.filter((definition) => definition.protocol === "http"),
		(definition) =>
			answersAsKind(definition, getDefaultUrl(definition), transport),
	);
	return Object.entries(groupBy(foundDefinitions, getDefaultUrl)).map(
		([url, definitions]) => ({
			url,
			kinds: definitions.map(({ kind }) => kind),
		}),
	);
}
