import {
	type ConnectionHealth,
	type Host,
	initialConnectionHealth,
} from "@palmrack/models";
import { union } from "es-toolkit";
import { ServiceError } from "../service-error";

export interface HealthOptions {
	/** The last value passed to `onHealthChange`, so a rejected password stays blocked after a restart. */
	health?: ConnectionHealth;
	onHealthChange?(health: ConnectionHealth): void;
}

/** Maintains the `ConnectionHealth` of one connection, whatever its protocol. */
export class HealthTracker {
	private readonly options: HealthOptions;
	private health: ConnectionHealth;

	constructor(options: HealthOptions) {
		this.options = options;
		this.health = options.health ?? initialConnectionHealth;
	}

	/** Throws `authentication` when `host` has rejected the password. */
	assertLoginAllowed(host: Host): void {
		if (this.health.rejectedHosts.includes(host)) {
			const { lastError } = this.health;
			throw new ServiceError(
				"authentication",
				lastError?.code === "authentication" ? lastError : {},
			);
		}
	}

	blockLogin(host: Host): void {
		this.updateHealth({
			rejectedHosts: union(this.health.rejectedHosts, [host]),
		});
	}

	unblockLogins(): void {
		this.updateHealth({ rejectedHosts: [] });
	}

	recordSuccess(host: Host, version: string): void {
		this.updateHealth({
			activeHost: host,
			version,
			lastOkAt: Date.now(),
			lastError: undefined,
			offlineSince: undefined,
		});
	}

	recordFailure(error: unknown): void {
		this.updateHealth({
			activeHost: "none",
			lastError:
				error instanceof ServiceError
					? error.toFailure()
					: { code: "unexpectedResponse" },
			offlineSince: this.health.offlineSince ?? Date.now(),
		});
	}

	private updateHealth(changes: Partial<ConnectionHealth>): void {
		this.health = { ...this.health, ...changes };
		this.options.onHealthChange?.(this.health);
	}
}
