import { getServiceDefinition } from "@palmrack/api";
import type { AppRuntime } from "@palmrack/mobile/src/runtime/app-runtime";
import type { CustomHeader } from "@palmrack/models";
import { type ConnectionDraft, saveConnectionAtom } from "@palmrack/state";
import type { DevService } from "./environment";
import { HOME_SSID } from "./stand-ins/network-monitor";

export interface SeededService extends DevService {
	/** Overrides the defaults, in which the id is the kind and the name is the kind's. */
	connection?: Partial<ConnectionDraft>;
	headers?: CustomHeader[];
}

export function addConnection(
	{ store }: AppRuntime,
	{ kind, url, credentials, connection, headers = [] }: SeededService,
): void {
	const draft: ConnectionDraft = {
		id: kind,
		kind,
		name: getServiceDefinition(kind).displayName,
		primaryUrl: url,
		lanSsids: [HOME_SSID],
		allowSelfSigned: false,
		identityExemptHosts: [],
		enabled: true,
		...connection,
	};
	void store.set(saveConnectionAtom, draft, {
		credentials,
		headers,
		proxyLogins: {},
	});
}

/** Sets the app up as an owner of `services` would have. */
export function seedApp(runtime: AppRuntime, services: DevService[]): void {
	for (const service of services) {
		addConnection(runtime, service);
	}
}
