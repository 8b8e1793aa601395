import "../src/i18n";
import { saveConnectionAtom } from "@palmrack/state";
import { beforeAll, describe, expect, it } from "vitest";
import { createStandIns } from "../../../dev/stand-ins";
import { HOME_SSID } from "../../../dev/stand-ins/network-monitor";
import { startFaultScenario } from "../../../test/support/faults/fault-scenario";
import { type Fault, faults } from "../../../test/support/faults/fault-table";
import {
	type HttpKind,
	httpKinds,
	operationsByKind,
} from "../../../test/support/faults/kind-table";
import {
	getQueryKey,
	getQueryOptions,
	type Resource,
} from "../src/queries/resource";
import { createRuntime } from "../src/runtime/app-runtime";
import { describeError } from "../src/runtime/describe-error";

const CONNECTION_ID = "connection";

const expectedMessages = [
	{ ...faults.refusedConnection, message: /^Can't reach the server/ },
	{ ...faults.hang, message: /^The server took too long/ },
	{ ...faults.resetInBody, message: /^Can't reach the server/ },
	{
		...faults.wrongCredential,
		message: /^Check (API key|username and password)$/,
	},
	{ ...faults.rateLimit, message: /^The server answered with error 429/ },
	{ ...faults.serverError, message: /^The server answered with error 500/ },
	{
		...faults.badGateway,
		message: /^The server answered with error 502\.\nBad Gateway/,
	},
	{ ...faults.loginPage, message: /^A sign-in page answered/ },
	{
		...faults.malformedJson,
		message: /^The server's answer wasn't understood/,
	},
	{
		...faults.crossOriginRedirect,
		message: /^The server redirected to another address/,
	},
	{ ...faults.oversizedBody, message: /larger than the 256 MB limit/ },
];

/** Fetches the main list of `kind`, and then fetches it again with `fault`. */
async function refreshWithFault(kind: HttpKind, fault: Fault) {
	const { service, transport, headers, runWithFault } =
		await startFaultScenario(kind, fault);
	const { url, credentials } = service;
	const dependencies = createStandIns(transport);
	const runtime = createRuntime(dependencies);
	await runtime.store.set(
		saveConnectionAtom,
		{
			id: CONNECTION_ID,
			kind,
			name: kind,
			primaryUrl: url,
			lanSsids: [HOME_SSID],
			allowSelfSigned: false,
			identityExemptHosts: [],
			enabled: true,
		},
		{ credentials, headers, proxyLogins: {} },
	);
	const resource: Resource<unknown> = {
		connectionId: CONNECTION_ID,
		key: ["list"],
		refresh: "standard",
		hasSnapshot: true,
		fetch: async () =>
			operationsByKind[kind].readList(runtime.clients.getClient(CONNECTION_ID)),
	};
	const fetchList = () =>
		runtime.queryClient.fetchQuery({
			...getQueryOptions(runtime, resource),
			staleTime: 0,
			gcTime: Infinity,
		});

	const firstList = await fetchList();
	const { error } = await runWithFault(fetchList);
	runtime.snapshots.flush();

	return {
		firstList,
		message: describeError(error, credentials.authType),
		cachedList: runtime.queryClient.getQueryData(getQueryKey(resource)),
		listAfterRestart: createRuntime(dependencies).snapshots.read(
			CONNECTION_ID,
			"list",
		)?.data,
		crashReports: dependencies.crashReporter.reports,
	};
}

describe.each(httpKinds)("a refresh of %s", (kind) => {
	describe.each(expectedMessages)("with $name", ({ message, ...fault }) => {
		let outcome: Awaited<ReturnType<typeof refreshWithFault>>;

		beforeAll(async () => {
			outcome = await refreshWithFault(kind, fault);
		});

		it("names the cause", () => {
			expect(outcome.message).toMatch(message);
		});

		it("keeps the cached list", () => {
			expect(outcome.cachedList).toEqual(outcome.firstList);
		});

		it("keeps the snapshot", () => {
			expect(outcome.listAfterRestart).toEqual(outcome.firstList);
		});

		it("sends no crash report", () => {
			expect(outcome.crashReports).toEqual([]);
		});
	});
});
