import type { Host, ServiceFailure } from "@palmrack/models";
import { runAbortable } from "./abort";
import { getSelfSignedHosts } from "./hosts/order-hosts";
import { PROBE_TIMEOUT_MS } from "./hosts/race-hosts";
import { HostSession, type SessionOptions } from "./http/host-session";
import { ServiceError } from "./service-error";
import { getHttpServiceDefinition } from "./services/registry";

export type HostTestResult =
	| {
			host: Host;
			isOk: true;
			version: string;
			/** True when the host passed although it failed the identity request. */
			isIdentityExempt: boolean;
	  }
	| { host: Host; isOk: false; failure: ServiceFailure };

async function passesIdentityCheck(
	session: HostSession,
	signal: AbortSignal,
): Promise<boolean> {
	try {
		return session.hasVerifiedTls || (await session.checkIdentity(signal));
	} catch (error) {
		// An authenticating proxy can drop a request that lacks its headers.
		if (error instanceof ServiceError) {
			return false;
		}
		throw error;
	}
}

/** Runs the editor's Test on one host, in a new session. */
export async function testHost(
	options: SessionOptions,
	host: Host,
): Promise<HostTestResult> {
	const definition = getHttpServiceDefinition(options.connection.kind);
	try {
		return await runAbortable(
			{ signals: [], timeoutMs: PROBE_TIMEOUT_MS },
			async (signal) => {
				const session = new HostSession(definition, options, host);
				const isIdentityExempt = !(await passesIdentityCheck(session, signal));
				// The self-signed transport shares the native cookie jar, and a valid cookie hides a wrong password.
				if (getSelfSignedHosts(options.connection).includes(host)) {
					await session.logOut();
				}
				const { version } = await session.getStatus(signal);
				return { host, isOk: true, version, isIdentityExempt };
			},
		);
	} catch (error) {
		if (error instanceof ServiceError) {
			return { host, isOk: false, failure: error.toFailure() };
		}
		throw error;
	}
}
