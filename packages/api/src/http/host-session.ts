import { type Credentials, type Host, usesPassword } from "@palmrack/models";
import { runAbortable } from "../abort";
import type {
	HttpServiceDefinition,
	ServiceStatus,
} from "../service-definition";
import { ServiceError } from "../service-error";
import type { Authenticator } from "./authenticator";
import { type ChannelRequest, HostChannel } from "./host-channel";
import { type ClientConnection, createHostConfig } from "./host-config";
import { mapCommonError, readErrorMessage } from "./response-error";
import {
	DEFAULT_TIMEOUT_MS,
	type SendRequest,
	type ServiceRequest,
} from "./service-request";
import type { ServiceResponse } from "./service-response";
import type { HttpTransport } from "./transport";

export const DEFAULT_DEVICE_ID = "palmrack";

export interface SessionOptions {
	connection: ClientConnection;
	credentials: Credentials;
	transport: HttpTransport;
	/** See `AuthenticatorOptions`. */
	deviceId?: string;
}

/** Authenticates the requests to one host, and maps its responses to errors. */
export class HostSession {
	readonly hasVerifiedTls: boolean;
	private readonly definition: HttpServiceDefinition;
	private readonly channel: HostChannel;
	private readonly authenticator: Authenticator;
	private readonly onCredentialRejected?: () => void;
	/** The login that concurrent requests share. */
	private login?: Promise<void>;

	constructor(
		definition: HttpServiceDefinition,
		{
			connection,
			credentials,
			transport,
			deviceId = DEFAULT_DEVICE_ID,
		}: SessionOptions,
		host: Host,
		onCredentialRejected?: () => void,
	) {
		const config = createHostConfig(definition, connection, credentials, host);
		this.hasVerifiedTls =
			config.baseUrl.startsWith("https:") && !config.allowSelfSigned;
		this.definition = definition;
		this.channel = new HostChannel(config, transport);
		this.authenticator = definition.createAuthenticator({
			credentials,
			// A login can revoke the device's earlier token, which the other host is using.
			deviceId: usesPassword(credentials.authType)
				? `${deviceId}-${host}`
				: deviceId,
			hasCustomAuthorization: "authorization" in config.headers,
		});
		this.onCredentialRejected = onCredentialRejected;
	}

	/** Sends the kind's identity request, with no credential or custom header. */
	async checkIdentity(signal: AbortSignal): Promise<boolean> {
		this.channel.resetBaseUrl();
		try {
			return await this.definition.checkIdentity((request) =>
				this.sendIdentityRequest({ ...request, signal }),
			);
		} catch (error) {
			// A captive portal or an authenticating proxy redirects to its own host.
			if (error instanceof ServiceError && error.code === "redirect") {
				return false;
			}
			throw error;
		}
	}

	getStatus(signal: AbortSignal): Promise<ServiceStatus> {
		const send: SendRequest = (request) => this.send({ ...request, signal });
		return this.definition.getStatus({ read: send, write: send });
	}

	async logOut(): Promise<void> {
		if (this.authenticator.logoutRequest) {
			await this.sendSessionRequest(this.authenticator.logoutRequest);
		}
	}

	send(
		request: ServiceRequest,
		onHeaders?: () => void,
	): Promise<ServiceResponse> {
		const timeoutMs = request.timeoutMs ?? DEFAULT_TIMEOUT_MS;
		return runAbortable(
			{ signals: [request.signal], timeoutMs },
			async (signal) => {
				const response = await this.sendInSession({
					...request,
					signal,
					onHeaders,
				});
				const isAccepted = request.acceptedStatuses?.includes(response.status);
				const error = isAccepted ? undefined : this.mapError(response);
				if (error) {
					this.reportRejection(error);
					throw error;
				}
				return response;
			},
		);
	}

	private mapError(response: ServiceResponse): ServiceError | undefined {
		if (
			response.status === 401 &&
			this.definition.requiresAuthorizationHeader
		) {
			return response.toError("authentication");
		}
		return this.definition.mapError?.(response) ?? mapCommonError(response);
	}

	/** Throws `http` for a 429 or 5xx, which a proxy also sends while the right service is down. */
	private async sendIdentityRequest(
		request: ChannelRequest,
	): Promise<ServiceResponse> {
		const response = await this.channel.sendAnonymously(request);
		if (response.status === 429 || response.status >= 500) {
			throw response.toError("http", { detail: readErrorMessage(response) });
		}
		return response;
	}

	private async sendInSession(
		request: ChannelRequest,
	): Promise<ServiceResponse> {
		const login = this.getLogin();
		await login;
		const response = await this.sendAuthorized(request);
		if (!this.authenticator.isSessionRefusal?.(response)) {
			return response;
		}
		// A concurrent request may already have replaced the refused session.
		if (this.login === login) {
			this.login = undefined;
		}
		await this.getLogin(response);
		return this.sendAuthorized(request);
	}

	private getLogin(refusal?: ServiceResponse): Promise<void> | undefined {
		this.login ??= this.authenticator
			.openSession?.((request) => this.sendSessionRequest(request), refusal)
			.catch((error) => {
				this.login = undefined;
				this.reportRejection(error);
				throw error;
			});
		return this.login;
	}

	/** A login is shared, so it has its own timeout and ignores the callers' signals. */
	private sendSessionRequest(
		request: ServiceRequest,
	): Promise<ServiceResponse> {
		const timeoutMs = request.timeoutMs ?? DEFAULT_TIMEOUT_MS;
		return runAbortable({ signals: [], timeoutMs }, (signal) =>
			this.sendAuthorized({ ...request, signal }),
		);
	}

	private sendAuthorized({
		signal,
		onHeaders,
		...request
	}: ChannelRequest): Promise<ServiceResponse> {
		return this.channel.send({
			...this.authenticator.authorize(request),
			signal,
			onHeaders,
		});
	}

	private reportRejection(error: unknown): void {
		if (error instanceof ServiceError && error.code === "authentication") {
			this.onCredentialRejected?.();
		}
	}
}
