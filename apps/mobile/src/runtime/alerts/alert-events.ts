import {
	type CapabilityName,
	getServiceDefinition,
	hasCapability,
} from "@palmrack/api";
import type { AlertEvent, Connection } from "@palmrack/models";

/** An event that has its own switch. "healthWarning" is an option of "healthError". */
export type SwitchEvent = Exclude<AlertEvent, "healthWarning">;

const eventCapabilities: [SwitchEvent, CapabilityName][] = [
	["grab", "webhooks"],
	["import", "library"],
	["healthError", "webhooks"],
	["request", "mediaRequests"],
];

export function hasManualWebhook({ kind }: Connection): boolean {
	return getServiceDefinition(kind).hasManualWebhook === true;
}

export function supportsAlerts(connection: Connection): boolean {
	return (
		hasCapability(connection.kind, "webhooks") || hasManualWebhook(connection)
	);
}

export function listSwitchEvents({ kind }: Connection): SwitchEvent[] {
	return eventCapabilities
		.filter(([, capability]) => hasCapability(kind, capability))
		.map(([event]) => event);
}
