import { getServiceDefinition } from "@palmrack/api";
import type { AppRuntime } from "@palmrack/mobile/src/runtime/app-runtime";
import { type CustomHeader, createCredentials } from "@palmrack/models";
import {
	type ConnectionDraft,
	saveConnectionAtom,
	trustHostKeyAtom,
} from "@palmrack/state";
import type { FakeLogin } from "@palmrack/test/fake-server/fake-service";
import { DEV_LOGIN, type DevService } from "./environment";
import { seedRecentAlerts } from "./seed-alerts";
import { LIVED_IN_PAGES, seedDashboard } from "./seed-dashboard";
import { HOME_SSID } from "./stand-ins/network-monitor";
import { HOST_KEY_FINGERPRINT, HOST_NAME } from "./stand-ins/ssh/host-state";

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

/** Adds the connection "ssh" to the in-memory host, whose key it already trusts. */
export function addSshConnection(runtime: AppRuntime, login: FakeLogin): void {
	addConnection(runtime, {
		kind: "ssh",
		url: `ssh://${HOST_NAME}:22`,
		credentials: createCredentials("password", login.secret, login.username),
	});
	runtime.store.set(trustHostKeyAtom, "ssh", HOST_KEY_FINGERPRINT);
}

/** Sets the app up as an owner of `services` would have. */
export function seedApp(runtime: AppRuntime, services: DevService[]): void {
	for (const service of services) {
		addConnection(runtime, service);
	}
	addSshConnection(runtime, DEV_LOGIN);
	seedDashboard(runtime, LIVED_IN_PAGES);
	seedRecentAlerts(runtime);
}
