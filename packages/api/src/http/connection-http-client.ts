import { type Host, type NetworkState, usesPassword } from "@palmrack/models";
import { noop } from "es-toolkit";
import { runAbortable } from "../abort";
import { HostSelector, type HostSelectorOptions } from "../hosts/host-selector";
import { isOnListedSsid } from "../hosts/order-hosts";
import { PROBE_TIMEOUT_MS } from "../hosts/race-hosts";
import type {
	HttpServiceDefinition,
	ServiceStatus,
} from "../service-definition";
import { ServiceError } from "../service-error";
import { HostSession, type SessionOptions } from "./host-session";
import type { HttpClient, ServiceRequest } from "./service-request";
import type { ServiceResponse } from "./service-response";

export type HttpClientOptions = SessionOptions & HostSelectorOptions;

function isGatewayError(error: ServiceError): boolean {
	return error.code === "http" && (error.status ?? 0) >= 502;
}

/** True when the other host might not have failed in the same way. */
function isHostFailure(error: unknown): error is ServiceError {
	return (
		error instanceof ServiceError &&
		(["unreachable", "timeout", "tls", "redirect", "authentication"].includes(
			error.code,
		) ||
			error.reason === "signInPage" ||
			isGatewayError(error))
	);
}

function mayHaveExecuted(error: ServiceError): boolean {
	return (
		error.code === "unreachable" ||
		error.code === "timeout" ||
		error.code === "responseTooLarge" ||
		(error.code === "unexpectedResponse" && error.reason !== "signInPage") ||
		error.status === 303 ||
		(isGatewayError(error) && error.status !== 503)
	);
}

/** Routes a connection's requests to its active host, and decides which may be sent again. */
export class ConnectionHttpClient implements HttpClient {
	readonly selector: HostSelector;
	private readonly definition: HttpServiceDefinition;
	private readonly options: HttpClientOptions;
	private readonly sessions: Partial<Record<Host, HostSession>> = {};

	constructor(definition: HttpServiceDefinition, options: HttpClientOptions) {
		this.definition = definition;
		this.options = options;
		this.selector = new HostSelector(options, (host, signal, network) =>
			this.probeHost(host, signal, network),
		);
	}

	async read(request: ServiceRequest): Promise<ServiceResponse> {
		const { networkSignal } = this.selector;
		try {
			return await runAbortable(
				{ signals: [request.signal, networkSignal] },
				(signal) => this.readWithFailover({ ...request, signal }),
			);
		} catch (error) {
			if (networkSignal.aborted && !request.signal?.aborted) {
				return this.read(request);
			}
			throw error;
		}
	}

	async write(request: ServiceRequest): Promise<ServiceResponse> {
		const { host } = await this.selector.getSelection();
		try {
			return await this.sendToHost(host, { ...request, isWrite: true });
		} catch (error) {
			if (!(error instanceof ServiceError)) {
				throw error;
			}
			if (isHostFailure(error)) {
				this.selector.selectHostInBackground();
			}
			throw new ServiceError(error.code, {
				...error.toFailure(),
				isResultUnknown: mayHaveExecuted(error),
			});
		}
	}

	private async readWithFailover(
		request: ServiceRequest,
	): Promise<ServiceResponse> {
		const { host } = await this.selector.getSelection();
		try {
			return await (request.timeoutMs === undefined
				? this.readUnlessStalled(host, request)
				: this.sendToHost(host, request));
		} catch (error) {
			if (!isHostFailure(error)) {
				throw error;
			}
			const selection = await this.selector.replaceHost(host);
			// On the same host, only a dropped connection can succeed at once.
			if (selection.host === host && error.code !== "unreachable") {
				throw error;
			}
			return this.sendToHost(selection.host, request);
		}
	}

	/** Starts a selection when no headers arrive within 4 s, and times out early if the other host wins. */
	private async readUnlessStalled(
		host: Host,
		request: ServiceRequest,
	): Promise<ServiceResponse> {
		const stallController = new AbortController();
		const stallTimer = setTimeout(async () => {
			const selection = await this.selector.selectHost().catch(noop);
			if (selection && selection.host !== host) {
				stallController.abort();
			}
		}, PROBE_TIMEOUT_MS);
		try {
			return await runAbortable(
				{ signals: [request.signal, stallController.signal] },
				(signal) =>
					this.sendToHost(host, { ...request, signal }, () =>
						clearTimeout(stallTimer),
					),
			);
		} catch (error) {
			throw stallController.signal.aborted
				? new ServiceError("timeout")
				: error;
		} finally {
			clearTimeout(stallTimer);
		}
	}

	private async sendToHost(
		host: Host,
		request: ServiceRequest,
		onHeaders?: () => void,
	): Promise<ServiceResponse> {
		this.selector.health.assertLoginAllowed(host);
		return this.getSession(host).send(request, onHeaders);
	}

	private async probeHost(
		host: Host,
		signal: AbortSignal,
		network: NetworkState,
	): Promise<ServiceStatus> {
		const { connection } = this.options;
		const session = this.getSession(host);
		// On another network, a private address belongs to an unrelated device.
		const isTrusted =
			session.hasVerifiedTls ||
			isOnListedSsid(connection, network) ||
			connection.identityExemptHosts?.includes(host);
		if (!isTrusted && !(await session.checkIdentity(signal))) {
			throw new ServiceError("unexpectedResponse", {
				reason: "identityMismatch",
			});
		}
		return session.getStatus(signal);
	}

	private getSession(host: Host): HostSession {
		this.sessions[host] ??= new HostSession(
			this.definition,
			this.options,
			host,
			() => {
				// Repeated logins get the address banned; repeating a wrong key has no such effect.
				if (usesPassword(this.options.credentials.authType)) {
					this.selector.health.blockLogin(host);
				}
			},
		);
		return this.sessions[host];
	}
}
