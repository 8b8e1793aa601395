import { delay } from "es-toolkit";
import { afterEach, beforeEach, vi } from "vitest";
import type {
	HttpTransport,
	TransportRequest,
	TransportResponse,
} from "../../src/http/transport";
import { ServiceError } from "../../src/service-error";

export type Responder = (
	request: TransportRequest,
) => Promise<TransportResponse>;

/** Answers with `body`: a string as it is, any other value as JSON. */
export function respondWith(
	status: number,
	body: unknown = "",
	headers: Record<string, string> = {},
): Responder {
	const text = typeof body === "string" ? body : JSON.stringify(body);
	return async () => ({
		status,
		headers,
		body: new TextEncoder().encode(text),
	});
}

export function redirectTo(location: string, status = 302): Responder {
	return respondWith(status, "", { location });
}

export function respondAfter(delayMs: number, responder: Responder): Responder {
	return (request) => delay(delayMs).then(() => responder(request));
}

/** Uses each responder once, and then repeats the last. */
export function respondInSequence(
	first: Responder,
	...others: Responder[]
): Responder {
	let next = first;
	return (request) => {
		const current = next;
		next = others.shift() ?? current;
		return current(request);
	};
}

export const dropConnection: Responder = () =>
	Promise.reject(new ServiceError("unreachable"));
export const withholdResponse: Responder = () =>
	Promise.withResolvers<TransportResponse>().promise;

/**
 * A transport without sockets, so that it works with fake timers. `routes` maps
 * a URL without its query, or a whole origin, to its responder.
 */
export function createMemoryTransport(routes: Record<string, Responder>) {
	const requests: TransportRequest[] = [];
	const transport: HttpTransport = {
		send(request) {
			requests.push(request);
			const { origin, pathname } = new URL(request.url);
			return (routes[origin + pathname] ?? routes[origin] ?? dropConnection)(
				request,
			);
		},
	};
	const findRequests = (urlPart: string) =>
		requests.filter(({ url }) => url.includes(urlPart));
	return {
		transport,
		routes,
		requests,
		findRequests,
		listUrls: (urlPart = "") => findRequests(urlPart).map(({ url }) => url),
	};
}

export function installFakeTimers(): void {
	beforeEach(() => {
		vi.useFakeTimers();
	});
	afterEach(() => {
		vi.useRealTimers();
	});
}

/** Advances the fake clock until `promise` settles, and returns it. */
export async function advanceUntilSettled<Result>(
	promise: Promise<Result>,
): Promise<Result> {
	let isSettled = false;
	const settlement = Promise.allSettled([promise]).then(() => {
		isSettled = true;
	});
	await vi.advanceTimersByTimeAsync(0);
	while (!isSettled && vi.getTimerCount() > 0) {
		await vi.advanceTimersToNextTimerAsync();
	}
	await settlement;
	return promise;
}
