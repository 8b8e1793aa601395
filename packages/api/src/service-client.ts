import type { ArtworkRef } from "@palmrack/models";
import type { Capabilities } from "./capabilities";
import {
	ConnectionHttpClient,
	type HttpClientOptions,
} from "./http/connection-http-client";
import { DEFAULT_TIMEOUT_MS, type ReadOptions } from "./http/service-request";
import type { ServiceContext, ServiceStatus } from "./service-definition";
import { getHttpServiceDefinition } from "./services/registry";

export type { FileContent } from "./http/encoding";
export type { ClientConnection } from "./http/host-config";
export type { ReadOptions };

export type ServiceClientOptions = HttpClientOptions;

export interface ImageContent {
	bytes: Uint8Array;
	contentType: string;
}

export interface ServiceClient extends Partial<Capabilities> {
	/** Probes the hosts and returns the status of the one selected. */
	getStatus(): Promise<ServiceStatus>;
	/** Downloads an image whose `path` is on the service. */
	getImage(path: ArtworkRef, options?: ReadOptions): Promise<ImageContent>;
	/** Discards the active host. Reads in flight restart on the next one selected. */
	handleNetworkChange(): void;
	/** Permits one more login on hosts that rejected the password. Call it only for a user's retry. */
	unblockLogins(): void;
}

export function createServiceClient(
	options: ServiceClientOptions,
): ServiceClient {
	const definition = getHttpServiceDefinition(options.connection.kind);
	const http = new ConnectionHttpClient(definition, options);
	const { selector } = http;
	const context: ServiceContext = {
		http,
		getProbedStatus: async () => (await selector.getSelection()).status,
	};
	const capabilities: Partial<Capabilities> = Object.fromEntries(
		Object.entries(definition.capabilities).map(([name, createCapability]) => [
			name,
			createCapability(context),
		]),
	);
	return {
		...capabilities,
		async getStatus() {
			const { status } = await selector.selectHost();
			return { version: status.version };
		},
		async getImage(path, { signal } = {}) {
			if (!path.startsWith("/")) {
				throw new TypeError('path must start with "/"');
			}
			// The explicit timeout keeps slow posters from starting a host selection.
			const response = await http.read({
				path,
				headers: { accept: "image/*" },
				timeoutMs: DEFAULT_TIMEOUT_MS,
				signal,
			});
			return {
				bytes: response.body,
				contentType: response.headers["content-type"] ?? "image/jpeg",
			};
		},
		handleNetworkChange: () => selector.handleNetworkChange(),
		unblockLogins: () => selector.health.unblockLogins(),
	};
}
