import { AbortError } from "es-toolkit";
import { ServiceError } from "./service-error";

interface AbortOptions {
	signals: (AbortSignal | undefined)[];
	timeoutMs?: number;
}

/**
 * Runs `operation` with a signal that aborts after `timeoutMs` or with any of
 * `signals`. Rejects at that moment, with a `timeout` ServiceError or an
 * `AbortError`, whatever `operation` does afterwards.
 */
export async function runAbortable<Result>(
	{ signals, timeoutMs }: AbortOptions,
	operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
	if (signals.some((signal) => signal?.aborted)) {
		throw new AbortError();
	}
	const controller = new AbortController();
	let hasTimedOut = false;
	const abortOperation = () => controller.abort();
	const expireOperation = () => {
		hasTimedOut = true;
		controller.abort();
	};
	const interruption = new Promise<never>((_resolve, reject) => {
		controller.signal.addEventListener("abort", () =>
			reject(hasTimedOut ? new ServiceError("timeout") : new AbortError()),
		);
	});
	const timer =
		timeoutMs === undefined
			? undefined
			: setTimeout(expireOperation, timeoutMs);
	for (const signal of signals) {
		signal?.addEventListener("abort", abortOperation);
	}
	try {
		return await Promise.race([interruption, operation(controller.signal)]);
	} finally {
		clearTimeout(timer);
		for (const signal of signals) {
			signal?.removeEventListener("abort", abortOperation);
		}
	}
}
