import type { Host, NetworkState } from "@palmrack/models";
import { runAbortable } from "../abort";
import { type HealthOptions, HealthTracker } from "../hosts/health-tracker";
import { UNKNOWN_NETWORK } from "../hosts/host-selector";
import { orderHosts } from "../hosts/order-hosts";
import { PROBE_TIMEOUT_MS, raceHosts } from "../hosts/race-hosts";
import { ServiceError } from "../service-error";
import { connectToHost, logIn, type SshLoginOptions } from "./login";
import type { SshSession } from "./ssh-connector";

export interface SshClientOptions extends SshLoginOptions, HealthOptions {
	getNetworkState(): Promise<NetworkState>;
}

interface ActiveSession {
	host: Host;
	session: SshSession;
}

/** Owns the one session that a connection's shell, commands and transfers share. */
export class SessionManager {
	readonly health: HealthTracker;
	private readonly options: SshClientOptions;
	private active?: ActiveSession;
	private pendingSession?: Promise<SshSession>;
	private isDisposed = false;

	constructor(options: SshClientOptions) {
		this.options = options;
		this.health = new HealthTracker(options);
	}

	/** Returns the open session, logging in first when there is none. Concurrent callers share one login. */
	async getSession(): Promise<SshSession> {
		if (this.isDisposed) {
			throw new ServiceError("unreachable");
		}
		if (this.active?.session.isOpen()) {
			return this.active.session;
		}
		this.pendingSession ??= this.openSession();
		return this.pendingSession;
	}

	/** Closes the session if it no longer answers. A socket does not notice a lost route by itself. */
	async probeSession(): Promise<void> {
		if (!this.active?.session.isOpen()) {
			return;
		}
		const { host, session } = this.active;
		try {
			await runAbortable(
				{ signals: [], timeoutMs: PROBE_TIMEOUT_MS },
				(signal) => session.runCommand("true", signal),
			);
			this.health.recordSuccess(host, session.serverVersion);
		} catch (error) {
			if (error instanceof ServiceError && error.code === "timeout") {
				session.close();
			}
		}
	}

	/** Closes the session, including one whose login is in progress, and refuses further logins. */
	async dispose(): Promise<void> {
		this.isDisposed = true;
		await Promise.allSettled([this.pendingSession]);
		this.active?.session.close();
	}

	private async openSession(): Promise<SshSession> {
		try {
			this.active = await this.logInToFirstHost();
			const { host, session } = this.active;
			this.health.recordSuccess(host, session.serverVersion);
			return session;
		} catch (error) {
			this.health.recordFailure(error);
			throw error;
		} finally {
			this.pendingSession = undefined;
		}
	}

	/** Races only the key exchanges, so one host at most receives the credentials. */
	private async logInToFirstHost(): Promise<ActiveSession> {
		const { host, session } = await this.connectToFirstHost();
		try {
			await logIn(session, this.options);
			return { host, session };
		} catch (error) {
			// fail2ban bans an address after a few rejected passwords or keys.
			if (error instanceof ServiceError && error.code === "authentication") {
				this.health.blockLogin(host);
			}
			throw error;
		}
	}

	private async connectToFirstHost(): Promise<ActiveSession> {
		const network = await this.options
			.getNetworkState()
			.catch(() => UNKNOWN_NETWORK);
		const sessions: SshSession[] = [];
		const winner = await raceHosts(
			orderHosts(this.options.connection, network),
			async (host, signal) => {
				this.health.assertLoginAllowed(host);
				const session = await connectToHost(this.options, host, signal);
				sessions.push(session);
				return session;
			},
		);
		// Both key exchanges can complete before the race aborts the slower one.
		sessions.find((session) => session !== winner.result)?.close();
		return { host: winner.host, session: winner.result };
	}
}
