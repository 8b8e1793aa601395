import { assert, beforeAll, describe, expect, it } from "vitest";
import {
	type FaultOutcome,
	formatRequest,
	NO_LEAKS,
	startFaultScenario,
	startSharedFake,
} from "../../../../test/support/faults/fault-scenario";
import { allFaults } from "../../../../test/support/faults/fault-table";
import {
	httpKinds,
	operationsByKind,
} from "../../../../test/support/faults/kind-table";
import { createTestClient } from "../../../../test/support/test-client";

const writableKinds = httpKinds.filter((kind) => operationsByKind[kind].write);

describe.each(writableKinds)("a write to %s", (kind) => {
	const { readList, write } = operationsByKind[kind];
	assert(write);

	describe.each(allFaults)("with $name", (fault) => {
		let outcome: FaultOutcome;

		beforeAll(async () => {
			// The fallback host stays healthy, so a repeated write would succeed there.
			const fallback = await startSharedFake(kind);
			const { service, transport, headers, runWithFault } =
				await startFaultScenario(kind, fault);
			const client = createTestClient(service, {
				transport,
				connection: { headers, fallbackUrl: fallback.url },
			});
			const item = (await readList(client))?.items[0];
			assert(item);

			outcome = await runWithFault(
				() => write.send(client, item.id),
				write.requestPattern,
			);
		});

		it(`fails with ${fault.expectedFailure.code}`, () => {
			expect(outcome.error).toMatchObject({
				reason: undefined,
				...fault.expectedFailure,
			});
		});

		it("reports whether it may have been executed", () => {
			expect(outcome.error).toMatchObject({
				isResultUnknown: fault.mayExecuteWrite ?? false,
			});
		});

		it("is sent once", () => {
			const writes = outcome.requests
				.map(formatRequest)
				.filter((request) => write.requestPattern.test(request));

			expect(writes).toHaveLength(1);
		});

		it("leaks no secret or address", () => {
			expect(outcome).toMatchObject(NO_LEAKS);
		});
	});
});
