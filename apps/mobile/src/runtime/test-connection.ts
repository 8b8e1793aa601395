import { type HostTestResult, listHosts, testHost } from "@palmrack/api";
import { installationIdAtom } from "@palmrack/state";
import type { AppRuntime } from "./app-runtime";
import type { ConnectionInput } from "./connection-lifecycle";

/** Tests every host of an unsaved connection at the same time. */
export function testConnection(
	{ store, dependencies }: AppRuntime,
	{ draft, secrets }: ConnectionInput,
): Promise<HostTestResult[]> {
	const options = {
		connection: {
			...draft,
			headers: secrets.headers,
			proxyLogins: secrets.proxyLogins,
		},
		credentials: secrets.credentials,
		transport: dependencies.transport,
		deviceId: store.get(installationIdAtom),
	};
	return Promise.all(listHosts(draft).map((host) => testHost(options, host)));
}
