import { createSshStandIn } from "@palmrack/dev/stand-ins/ssh";
import { type ConnectionHealth, createCredentials } from "@palmrack/models";
import { HOME_NETWORK } from "@palmrack/test/support/test-client";
import { generateLogin } from "@palmrack/test/support/test-server";
import { createSshClient, type SshClientOptions } from "../../src/ssh";

export const PRIMARY_HOSTNAME = "primary.test";
export const FALLBACK_HOSTNAME = "fallback.test";

/** Creates a client on the home network that trusts the stand-in's current host key. */
export function createStandInClient(overrides: Partial<SshClientOptions> = {}) {
	const login = generateLogin();
	const standIn = createSshStandIn(login);
	const { hostKeyFingerprint } = standIn.state;
	const healthReports: ConnectionHealth[] = [];
	const client = createSshClient({
		connection: {
			primaryUrl: PRIMARY_HOSTNAME,
			fallbackUrl: FALLBACK_HOSTNAME,
			lanSsids: [HOME_NETWORK.ssid],
		},
		credentials: createCredentials("password", login.secret, login.username),
		connector: standIn,
		getTrustedFingerprint: () => hostKeyFingerprint,
		getNetworkState: async () => HOME_NETWORK,
		onHealthChange: (health) => healthReports.push(health),
		...overrides,
	});
	return { client, standIn, state: standIn.state, healthReports };
}
