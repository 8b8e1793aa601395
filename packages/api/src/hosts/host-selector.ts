import type { Host, NetworkState } from "@palmrack/models";
import { noop } from "es-toolkit";
import type { ServiceStatus } from "../service-definition";
import { type HealthOptions, HealthTracker } from "./health-tracker";
import { type HostPolicy, orderHosts } from "./order-hosts";
import { raceHosts } from "./race-hosts";

const FIRST_CHOICE_RECHECK_MS = 60_000;
export const UNKNOWN_NETWORK: NetworkState = { ssid: null, canReadSsid: false };

export interface HostSelection {
	host: Host;
	status: ServiceStatus;
	isFirstChoice: boolean;
	selectedAt: number;
}

export interface HostSelectorOptions extends HealthOptions {
	connection: HostPolicy;
	getNetworkState(): Promise<NetworkState>;
}

type StatusProbe = (
	host: Host,
	signal: AbortSignal,
	network: NetworkState,
) => Promise<ServiceStatus>;

/** Tracks which host of a connection answers. It runs no timer: calls drive every probe. */
export class HostSelector {
	readonly health: HealthTracker;
	private readonly options: HostSelectorOptions;
	private readonly probe: StatusProbe;
	private selection?: HostSelection;
	private pendingSelection?: Promise<HostSelection>;
	private networkController = new AbortController();

	constructor(options: HostSelectorOptions, probe: StatusProbe) {
		this.options = options;
		this.probe = probe;
		this.health = new HealthTracker(options);
	}

	/** Aborts at the next network change. */
	get networkSignal(): AbortSignal {
		return this.networkController.signal;
	}

	/** Returns the active host, selecting one first when there is none. */
	async getSelection(): Promise<HostSelection> {
		if (!this.selection) {
			return this.selectHost();
		}
		if (
			!this.selection.isFirstChoice &&
			Date.now() - this.selection.selectedAt >= FIRST_CHOICE_RECHECK_MS
		) {
			this.selectHost().catch(noop);
		}
		return this.selection;
	}

	/** Probes the hosts. Concurrent callers share one selection. */
	selectHost(): Promise<HostSelection> {
		this.pendingSelection ??= this.runSelection();
		return this.pendingSelection;
	}

	/** Probes the hosts, unless a selection has already moved away from `failedHost`. */
	async replaceHost(failedHost: Host): Promise<HostSelection> {
		const { selection } = this;
		return selection && selection.host !== failedHost
			? selection
			: this.selectHost();
	}

	/** Discards the active host, so later calls wait for the outcome. `onHealthChange` reports it. */
	selectHostInBackground(): void {
		this.selection = undefined;
		this.selectHost().catch(noop);
	}

	/** Discards the active host and the probes in flight. */
	handleNetworkChange(): void {
		const previousController = this.networkController;
		this.networkController = new AbortController();
		this.selection = undefined;
		this.pendingSelection = undefined;
		previousController.abort();
	}

	private async runSelection(): Promise<HostSelection> {
		const { networkSignal } = this;
		const [outcome] = await Promise.allSettled([
			this.probeHosts(networkSignal),
		]);
		if (networkSignal.aborted) {
			return this.getSelection();
		}
		this.pendingSelection = undefined;
		if (outcome.status === "rejected") {
			this.selection = undefined;
			this.health.recordFailure(outcome.reason);
			throw outcome.reason;
		}
		this.selection = outcome.value;
		this.health.recordSuccess(outcome.value.host, outcome.value.status.version);
		return outcome.value;
	}

	private async probeHosts(networkSignal: AbortSignal): Promise<HostSelection> {
		const network = await this.options
			.getNetworkState()
			.catch(() => UNKNOWN_NETWORK);
		const hosts = orderHosts(this.options.connection, network);
		const probeHost = async (host: Host, signal: AbortSignal) => {
			this.health.assertLoginAllowed(host);
			return this.probe(host, signal, network);
		};
		const { host, result } = await raceHosts(hosts, probeHost, networkSignal);
		return {
			host,
			status: result,
			isFirstChoice: host === hosts[0],
			selectedAt: Date.now(),
		};
	}
}
