import { inspect } from "node:util";
import {
	createFetchTransport,
	type HttpTransport,
	type TransportRequest,
} from "@palmrack/api";
import { getSecret } from "@palmrack/models";
import { attemptAsync, compact, memoize } from "es-toolkit";
import { vi } from "vitest";
import type { FakeService } from "../../fake-server/fake-service";
import { fakeFactories } from "../../fake-server/registry";
import { generateLogin, startServer } from "../test-server";
import type { Fault } from "./fault-table";
import type { HttpKind } from "./kind-table";

/** Seeding is slow and no write reaches a fake, so the scenarios of a kind share one. */
const getFake = memoize(
	(kind: HttpKind): FakeService => fakeFactories[kind](generateLogin()),
);

export async function startSharedFake(kind: HttpKind) {
	const fake = getFake(kind);
	return { ...fake, ...(await startServer(fake.router, fake.handleUpgrade)) };
}

export function formatRequest({ method, url, body }: TransportRequest): string {
	return `${method} ${url} ${new TextDecoder().decode(body)}`;
}

/** Returns the session cookie and the `Authorization` credential of `request`. */
function listSessionSecrets({ headers }: TransportRequest): string[] {
	return compact([
		headers.cookie?.replace(/^[^=]*=/, ""),
		headers.authorization?.replace(/^\w+ /, ""),
	]);
}

/** Starts a fake of `kind`, and a transport that sends to it until `runWithFault` activates `fault`. */
export async function startFaultScenario(kind: HttpKind, fault: Fault) {
	const service = await startSharedFake(kind);
	const otherOrigin = await startServer((_request, response) => response.end());
	const faultServer = await fault.startServer({
		kind,
		otherOriginUrl: otherOrigin.url,
	});
	const customHeader = { key: "X-Proxy-Secret", value: generateLogin().secret };
	const fetchTransport = createFetchTransport(fetch);
	const requests: TransportRequest[] = [];
	let activationPattern: RegExp | undefined;
	let isFaultActive = false;

	const transport: HttpTransport = {
		...fetchTransport,
		send(request) {
			requests.push(request);
			isFaultActive ||=
				activationPattern?.test(formatRequest(request)) ?? false;
			const url = isFaultActive
				? request.url.replace(`${service.url}/`, `${faultServer.url}/`)
				: request.url;
			return fetchTransport.send({ ...request, url });
		},
	};

	function findLeakedValues(error: unknown): string[] {
		const errorText = inspect(error, { depth: null });
		const privateValues = [
			getSecret(service.credentials),
			customHeader.value,
			...requests.flatMap(listSessionSecrets),
			new URL(service.url).hostname,
			"http://",
		];
		return privateValues.filter((value) => errorText.includes(value));
	}

	/** The fault starts at the first request that matches `requestPattern`, and does not end. */
	async function runWithFault(operation: () => unknown, requestPattern = /^/) {
		activationPattern = requestPattern;
		if (fault.usesFakeTimers) {
			vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
		}
		const [error] = await attemptAsync(async () => operation());
		vi.useRealTimers();
		return {
			error,
			requests,
			leakedValues: findLeakedValues(error),
			otherOriginRequests: otherOrigin.requests,
		};
	}

	return { service, transport, headers: [customHeader], runWithFault };
}

type FaultScenario = Awaited<ReturnType<typeof startFaultScenario>>;

export type FaultOutcome = Awaited<ReturnType<FaultScenario["runWithFault"]>>;

/** Matches a `FaultOutcome` in which nothing private reached the error or another origin. */
export const NO_LEAKS = { leakedValues: [], otherOriginRequests: [] };
