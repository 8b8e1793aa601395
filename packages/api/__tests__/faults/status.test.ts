import { beforeAll, describe, expect, it } from "vitest";
import {
	type FaultOutcome,
	NO_LEAKS,
	startFaultScenario,
} from "../../../../test/support/faults/fault-scenario";
import { allFaults } from "../../../../test/support/faults/fault-table";
import { httpKinds } from "../../../../test/support/faults/kind-table";
import { createTestClient } from "../../../../test/support/test-client";

describe.each(httpKinds)("the first status call of %s", (kind) => {
	describe.each(allFaults)("with $name", (fault) => {
		let outcome: FaultOutcome;

		beforeAll(async () => {
			const { service, transport, headers, runWithFault } =
				await startFaultScenario(kind, fault);
			const client = createTestClient(service, {
				transport,
				connection: { headers },
			});

			outcome = await runWithFault(() => client.getStatus());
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
