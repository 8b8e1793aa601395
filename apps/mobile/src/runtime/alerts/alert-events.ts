import { type CapabilityName, hasCapability } from "@palmrack/api";
import type { AlertEvent, Connection, ServiceKind } from "@palmrack/models";

/** An event that has its own switch. "healthWarning" is an option of "healthError". */
export type SwitchEvent = Exclude<AlertEvent, "healthWarning">;

/** The kinds whose payloads the relay parses, but which have no `webhooks` capability. */
const manualWebhookKinds: ServiceKind[] = ["seerr", "jellyseerr", "overseerr"];

const eventCapabilities: [SwitchEvent, CapabilityName][] = [
	["grab", "webhooks"],
	["import", "library"],
	["healthError", "webhooks"],
	["request", "mediaRequests"],
];

/** True when the user pastes the webhook URL into the service, because the app cannot set it. */
export function hasManualWebhook({ kind }: Connection): boolean {
	return manualWebhookKinds.includes(kind);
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
