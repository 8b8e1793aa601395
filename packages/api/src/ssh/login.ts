import type { Credentials, Host } from "@palmrack/models";
import { runAbortable } from "../abort";
import { getHostUrl, type HostPolicy } from "../hosts/order-hosts";
import { raceHosts } from "../hosts/race-hosts";
import { parseServiceUrl } from "../hosts/service-url";
import { DEFAULT_TIMEOUT_MS } from "../http/service-request";
import { ServiceError } from "../service-error";
import { sshDefinition } from "../services/ssh";
import type { HostTestResult } from "../test-host";
import { assertHostKeyTrusted } from "./host-key";
import type { SshAddress, SshConnector, SshSession } from "./ssh-connector";

export interface SshLoginOptions {
	connection: HostPolicy;
	credentials: Credentials;
	connector: SshConnector;
	/** Returns undefined until the user trusts a key. */
	getTrustedFingerprint(): string | undefined;
}

function getSshAddress(connection: HostPolicy, host: Host): SshAddress {
	const address = parseServiceUrl(getHostUrl(connection, host), sshDefinition);
	const [, hostname, port] =
		/^ssh:\/\/\[?(.+?)\]?:(\d+)$/.exec(address?.url ?? "") ?? [];
	if (!hostname) {
		throw new ServiceError("unreachable", { reason: "invalidAddress" });
	}
	return { hostname, port: Number(port) };
}

export function connectToHost(
	{ connector, connection }: SshLoginOptions,
	host: Host,
	signal: AbortSignal,
): Promise<SshSession> {
	return connector.connect(getSshAddress(connection, host), signal);
}

/** Sends the credentials only if the host key is trusted. Closes `session` on any failure. */
export async function logIn(
	session: SshSession,
	options: SshLoginOptions,
): Promise<void> {
	try {
		assertHostKeyTrusted(
			session.hostKeyFingerprint,
			options.getTrustedFingerprint(),
		);
		await runAbortable({ signals: [], timeoutMs: DEFAULT_TIMEOUT_MS }, () =>
			session.authenticate(options.credentials),
		);
	} catch (error) {
		session.close();
		throw error;
	}
}

/** Runs the editor's Test on one host, in a new session. */
export async function testSshHost(
	options: SshLoginOptions,
	host: Host,
): Promise<HostTestResult> {
	try {
		const { result: session } = await raceHosts([host], (_host, signal) =>
			connectToHost(options, host, signal),
		);
		await logIn(session, options);
		session.close();
		return {
			host,
			isOk: true,
			version: session.serverVersion,
			isIdentityExempt: false,
		};
	} catch (error) {
		if (error instanceof ServiceError) {
			return { host, isOk: false, failure: error.toFailure() };
		}
		throw error;
	}
}
