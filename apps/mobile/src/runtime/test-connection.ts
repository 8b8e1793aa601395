import {
	getServiceDefinition,
	type HostTestResult,
	listHosts,
	testHost,
	testSshHost,
} from "@palmrack/api";
import type { AppRuntime } from "./app-runtime";
import {
	type ConnectionInput,
	getAcceptedFingerprint,
} from "./connection-lifecycle";
import { getLoginOptions } from "./login-options";

/** Tests every host of an unsaved connection at the same time. */
export function testConnection(
	{ store, dependencies }: AppRuntime,
	input: ConnectionInput,
): Promise<HostTestResult[]> {
	const { draft, secrets } = input;
	const loginOptions = getLoginOptions(store, dependencies, draft, secrets);
	const options = {
		...loginOptions,
		getTrustedFingerprint: () =>
			loginOptions.getTrustedFingerprint() ?? getAcceptedFingerprint(input),
	};
	const runTest =
		getServiceDefinition(draft.kind).protocol === "ssh"
			? testSshHost
			: testHost;
	return Promise.all(listHosts(draft).map((host) => runTest(options, host)));
}
