import type { ConnectionSecrets } from "@palmrack/models";
import {
	type AppStore,
	type ConnectionDraft,
	getHostKeyAtom,
	installationIdAtom,
} from "@palmrack/state";
import type { AppDependencies } from "../dependencies";

/** Returns what a client or a Test needs to log in, over HTTP or SSH. */
export function getLoginOptions(
	store: AppStore,
	dependencies: AppDependencies,
	connection: ConnectionDraft,
	{ credentials, headers, proxyLogins }: ConnectionSecrets,
) {
	return {
		connection: { ...connection, headers, proxyLogins },
		credentials,
		transport: dependencies.transport,
		deviceId: store.get(installationIdAtom),
		connector: dependencies.sshConnector,
		getTrustedFingerprint: () =>
			store.get(getHostKeyAtom(connection.id))?.fingerprint,
	};
}
