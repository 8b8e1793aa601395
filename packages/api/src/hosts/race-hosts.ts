import type { Host, ServiceErrorCode } from "@palmrack/models";
import { delay, minBy, noop } from "es-toolkit";
import { runAbortable } from "../abort";
import { ServiceError } from "../service-error";

export const PROBE_TIMEOUT_MS = 4_000;
const PROBE_STAGGER_MS = 300;

/** A host that answered explains a failure better than one that did not. */
const UNINFORMATIVE_CODES: ServiceErrorCode[] = [
	"tls",
	"unexpectedResponse",
	"timeout",
	"unreachable",
];

export type HostProbe<Result> = (
	host: Host,
	signal: AbortSignal,
) => Promise<Result>;

export interface ProbeWinner<Result> {
	host: Host;
	result: Result;
}

/** Returns a lower rank for a more informative `error`. */
function rankError({ code, reason }: ServiceError): number {
	// An unrelated device at a private address says nothing about the service.
	return reason === "identityMismatch"
		? UNINFORMATIVE_CODES.length
		: UNINFORMATIVE_CODES.indexOf(code);
}

function pickMostInformativeError(errors: unknown[]): unknown {
	const serviceErrors = errors.filter((error) => error instanceof ServiceError);
	return minBy(serviceErrors, rankError) ?? errors[0];
}

/**
 * Probes `hosts` in order and returns the first success. The next probe starts
 * when the previous one fails or after 300 ms. Losing probes are aborted.
 */
export async function raceHosts<Result>(
	hosts: Host[],
	probe: HostProbe<Result>,
	signal?: AbortSignal,
): Promise<ProbeWinner<Result>> {
	const raceController = new AbortController();
	const abortOptions = {
		signals: [signal, raceController.signal],
		timeoutMs: PROBE_TIMEOUT_MS,
	};
	const attempts: Promise<ProbeWinner<Result>>[] = [];
	for (const host of hosts) {
		const attempt = runAbortable(abortOptions, async (probeSignal) => ({
			host,
			result: await probe(host, probeSignal),
		}));
		attempts.push(attempt);
		const settlement = attempt.then(
			() => raceController.abort(),
			() => undefined,
		);
		if (host !== hosts.at(-1)) {
			await Promise.race([
				settlement,
				delay(PROBE_STAGGER_MS, { signal: raceController.signal }).catch(noop),
			]);
		}
	}
	const outcomes = await Promise.allSettled(attempts);
	const winner = outcomes.find((outcome) => outcome.status === "fulfilled");
	if (winner) {
		return winner.value;
	}
	throw pickMostInformativeError(
		outcomes.map((outcome) => outcome.status === "rejected" && outcome.reason),
	);
}
