import { beforeAll, describe, expect, it } from "vitest";
import {
	type FaultOutcome,
	NO_LEAKS,
	startFaultScenario,
} from "../../../../test/support/faults/fault-scenario";
import {
	allFaults,
	type Fault,
} from "../../../../test/support/faults/fault-table";
import {
	type HttpKind,
	httpKinds,
	operationsByKind,
} from "../../../../test/support/faults/kind-table";
import { createTestClient } from "../../../../test/support/test-client";

async function startClient(kind: HttpKind, fault: Fault) {
	const { service, transport, headers, runWithFault } =
		await startFaultScenario(kind, fault);
	return {
		client: createTestClient(service, { transport, connection: { headers } }),
		runWithFault,
	};
}

async function readStatus(kind: HttpKind, fault: Fault) {
	const { client, runWithFault } = await startClient(kind, fault);
	return runWithFault(() => client.getStatus());
}

async function readList(kind: HttpKind, fault: Fault) {
	const { client, runWithFault } = await startClient(kind, fault);
	await client.getStatus();
	return runWithFault(() => operationsByKind[kind].readList(client));
}

const cases = httpKinds.flatMap((kind) =>
	allFaults.map((fault) => ({ kind, fault })),
);

describe.each([
	["the first status call", readStatus],
	["the main list of a connected client", readList],
])("%s", (_description, runRead) => {
	describe.each(cases)("on $kind with $fault.name", ({ kind, fault }) => {
		let outcome: FaultOutcome;

		beforeAll(async () => {
			outcome = await runRead(kind, fault);
		});

		it(`fails with ${fault.expectedFailure.code}`, () => {
			expect(outcome.error).toMatchObject({
				reason: undefined,
				...fault.expectedFailure,
			});
		});

		it("leaks no secret or address", () => {
			expect(outcome).toMatchObject(NO_LEAKS);
		});
	});
});
