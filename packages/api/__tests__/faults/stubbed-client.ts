import { createFetchTransport } from "@palmrack/api";
import {
	formatRequest,
	startSharedFake,
} from "../../../../test/support/faults/fault-scenario";
import type { HttpKind } from "../../../../test/support/faults/kind-table";
import { createTestClient } from "../../../../test/support/test-client";
import { respondWith } from "../support/memory-transport";

interface Stub {
	/** Matches the method, URL and body of a request. */
	requestPattern: RegExp;
	status?: number;
	body: unknown;
}

/** Returns a client of a fake of `kind`. Requests that match `requestPattern` get `status` and `body` instead. */
export async function startStubbedClient(
	kind: HttpKind,
	{ requestPattern, status = 200, body }: Stub,
) {
	const fetchTransport = createFetchTransport(fetch);
	const sendStubbedResponse = respondWith(status, body);
	return createTestClient(await startSharedFake(kind), {
		transport: {
			send: (request) =>
				requestPattern.test(formatRequest(request))
					? sendStubbedResponse(request)
					: fetchTransport.send(request),
		},
	});
}
