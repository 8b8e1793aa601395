import type { ServiceKind } from "@palmrack/models";
import type { CapabilityName } from "../capabilities";
import type {
	HttpServiceDefinition,
	ServiceDefinition,
} from "../service-definition";
import { downloadsDefinitions } from "./groups/downloads";
import { indexersDefinitions } from "./groups/indexers";
import { libraryDefinitions } from "./groups/library";
import { mediaDefinitions } from "./groups/media";
import { requestsDefinitions } from "./groups/requests";
import { serverDefinitions } from "./groups/server";
import { sshDefinition } from "./ssh";

export const serviceDefinitions: ServiceDefinition[] = [
	...libraryDefinitions,
	...requestsDefinitions,
	...downloadsDefinitions,
	...indexersDefinitions,
	...serverDefinitions,
	sshDefinition,
	...mediaDefinitions,
];

export function getServiceDefinition(kind: ServiceKind): ServiceDefinition {
	const definition = serviceDefinitions.find(
		(candidate) => candidate.kind === kind,
	);
	if (!definition) {
		throw new TypeError(`No service definition has kind "${kind}"`);
	}
	return definition;
}

export function getHttpServiceDefinition(
	kind: ServiceKind,
): HttpServiceDefinition {
	const definition = getServiceDefinition(kind);
	if (definition.protocol !== "http") {
		throw new TypeError(`Kind "${kind}" does not use HTTP`);
	}
	return definition;
}

/** Answers from the definition, so it needs no client or credential. */
export function hasCapability(
	kind: ServiceKind,
	name: CapabilityName,
): boolean {
	const definition = getServiceDefinition(kind);
	return definition.protocol === "ssh"
		? name === "shell"
		: name in definition.capabilities;
}
