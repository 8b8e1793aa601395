import {
	getServiceDefinition,
	type HostTestResult,
	listHosts,
	testHost,
} from "@palmrack/api";
import { testSshHost } from "@palmrack/api/src/ssh";
import type { AppRuntime } from "./app-runtime";
import type { ConnectionInput } from "./connection-lifecycle";
import { getLoginOptions } from "./login-options";

/** Tests every host of an unsaved connection at the same time. */
export function testConnection(
	{ store, dependencies }: AppRuntime,
	{ draft, secrets }: ConnectionInput,
): Promise<HostTestResult[]> {
	const options = getLoginOptions(store, dependencies, draft, secrets);
	const runTest =
		getServiceDefinition(draft.kind).protocol === "ssh"
			? testSshHost
			: testHost;
	return Promise.all(listHosts(draft).map((host) => runTest(options, host)));
}
