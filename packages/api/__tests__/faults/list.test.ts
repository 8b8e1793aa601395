import { beforeAll, describe, expect, it } from "vitest";
import {
	type FaultOutcome,
	NO_LEAKS,
	startFaultScenario,
} from "../../../../test/support/faults/fault-scenario";
import { allFaults } from "../../../../test/support/faults/fault-table";
import {
	httpKinds,
	operationsByKind,
} from "../../../../test/support/faults/kind-table";
import { createTestClient } from "../../../../test/support/test-client";

describe.each(httpKinds)("the main list of a connected %s", (kind) => {
	describe.each(allFaults)("with $name", (fault) => {
		let outcome: FaultOutcome;

		beforeAll(async () => {
			const { service, transport, headers, runWithFault } =
				await startFaultScenario(kind, fault);
			const client = createTestClient(service, {
				transport,
				connection: { headers },
			});
			await client.getStatus();

			outcome = await runWithFault(() =>
				operationsByKind[kind].readList(client),
			);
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
