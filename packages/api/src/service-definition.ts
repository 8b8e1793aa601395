import type { AuthType, ServiceCategory, ServiceKind } from "@palmrack/models";
import type { Capabilities } from "./capabilities";
import type { AuthenticatorFactory } from "./http/authenticator";
import type { HttpClient, SendRequest } from "./http/service-request";
import type { ServiceResponse } from "./http/service-response";
import type { ServiceError } from "./service-error";
import type { SignInMethod } from "./sign-in";

export interface ServiceStatus {
	/** Empty when the server does not report one. */
	version: string;
	/** Server settings that the probe read for the kind's capabilities. */
	flags?: Record<string, boolean>;
}

/** What a capability is built from. */
export interface ServiceContext {
	http: HttpClient;
	/** Returns the status from the active host's probe, without another request. */
	getProbedStatus(): Promise<ServiceStatus>;
}

interface BaseServiceDefinition {
	kind: ServiceKind;
	displayName: string;
	category: ServiceCategory;
	defaultPort: number;
	/** The first is the editor's default. */
	authTypes: [AuthType, ...AuthType[]];
	/** An interactive way to obtain the secret for the first of `authTypes`. */
	signInMethod?: SignInMethod;
	/** True when the service can run with authentication turned off. */
	isCredentialOptional?: boolean;
	/** True when a password has no username. */
	isPasswordOnly?: boolean;
	/** True when the user pastes the relay's webhook URL into the service, because the app cannot set it. */
	hasManualWebhook?: boolean;
	/** Matches the end of a pasted path that is not part of the base URL, such as "/api/v3". */
	pastedPathPattern?: RegExp;
}

export type CapabilityFactories = {
	[Name in keyof Capabilities]?: (
		context: ServiceContext,
	) => Capabilities[Name];
};

export interface HttpServiceDefinition extends BaseServiceDefinition {
	protocol: "http";
	/** True when the credential can travel only in `Authorization`, so a proxy cannot also use it. */
	requiresAuthorizationHeader?: boolean;
	/** Path of the service's own web interface below the base URL. The default is "/". */
	webAppPath?: string;
	/** For a kind with one route. Matches the end of a URL that names this route, and replaces every request's `path`. */
	endpointPathPattern?: RegExp;
	createAuthenticator: AuthenticatorFactory;
	/** Returns whether this kind answers. `send` adds no credential, and maps only a 429 or 5xx to an error. */
	checkIdentity(send: SendRequest): Promise<boolean>;
	/** The probe. It fails with `authentication` for a wrong credential, and has 4 s in total. */
	getStatus(http: HttpClient): Promise<ServiceStatus>;
	/** Maps the kind's own error forms, whatever the status. Undefined defers to `mapCommonError`. */
	mapError?(response: ServiceResponse): ServiceError | undefined;
	capabilities: CapabilityFactories;
}

export interface SshServiceDefinition extends BaseServiceDefinition {
	protocol: "ssh";
}

export type ServiceDefinition = HttpServiceDefinition | SshServiceDefinition;
