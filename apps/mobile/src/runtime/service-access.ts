import type { SshClient } from "@palmrack/api";
import { type Capabilities, ServiceError } from "@palmrack/api";
import type { AppRuntime } from "./app-runtime";

/** How a query or an action reaches its connection. */
export interface ServiceAccess {
	runtime: AppRuntime;
	/** Throws `rejected` when the connection's kind lacks the capability. */
	getCapability<Name extends keyof Capabilities>(
		name: Name,
	): Capabilities[Name];
	getSshClient(): SshClient;
}

export function createServiceAccess(
	runtime: AppRuntime,
	connectionId: string,
): ServiceAccess {
	return {
		runtime,
		getCapability(name) {
			const capabilities: Partial<Capabilities> =
				runtime.clients.getClient(connectionId);
			const capability = capabilities[name];
			if (!capability) {
				throw new ServiceError("rejected", { reason: "unsupported" });
			}
			return capability;
		},
		getSshClient: () => runtime.clients.getSshClient(connectionId),
	};
}
