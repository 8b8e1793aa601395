import { describe, expect, it } from "vitest";
import {
	connectToUnraid,
	getByName,
} from "../../../../test/support/server-clients";

describe("Unraid parity state", () => {
	it("reports the progress and speed of a running check", async () => {
		const { nas, server } = await connectToUnraid();
		Object.assign(server.state.parity, { status: "RUNNING", progress: 42 });

		expect((await nas.getArray()).parity).toMatchObject({
			status: "running",
			progress: 0.42,
			bytesPerSecond: 154 * 1024 ** 2,
		});
	});

	it("takes the error count from sbSyncErrs", async () => {
		const { nas, server } = await connectToUnraid();
		server.state.parity.errorCount = 5;

		expect((await nas.getArray()).parity?.errorCount).toBe(5);
	});

	it("distinguishes a rebuild from a check", async () => {
		const { nas, server } = await connectToUnraid();
		server.state.parity.action = "recon D2";

		expect((await nas.getArray()).parity?.operation).toBe("rebuild");
	});

	it("is absent without a parity disk", async () => {
		const { nas, server } = await connectToUnraid();
		getByName(server.state.disks, "parity").device = "";

		expect((await nas.getArray()).parity).toBeUndefined();
	});

	it("is unknown on an API without parityCheckStatus", async () => {
		const { nas } = await connectToUnraid("4.15.1");

		expect((await nas.getArray()).parity?.status).toBe("unknown");
	});

	it.each([
		["4.34.0", false],
		["4.35.0", true],
	])("on API %s has canPause %s", async (apiVersion, expectedCanPause) => {
		const { nas } = await connectToUnraid(apiVersion);

		expect((await nas.getArray()).parity?.canPause).toBe(expectedCanPause);
	});
});

describe("Unraid parity commands", () => {
	it.each([
		["startParityCheck", "COMPLETED", "RUNNING"],
		["pauseParityCheck", "RUNNING", "PAUSED"],
		["resumeParityCheck", "PAUSED", "RUNNING"],
		["cancelParityCheck", "RUNNING", "CANCELLED"],
	] as const)(
		"%s changes %s to %s",
		async (method, initialStatus, expectedStatus) => {
			const { nas, server } = await connectToUnraid();
			server.state.parity.status = initialStatus;

			await nas[method]();

			expect(server.state.parity.status).toBe(expectedStatus);
		},
	);

	it("ignores the missing history that a first start reports", async () => {
		const { nas, server } = await connectToUnraid();
		server.state.parityHistory = [];

		await expect(nas.startParityCheck()).resolves.toBeUndefined();
	});

	it("reports the refusal to start a second check", async () => {
		const { nas, server } = await connectToUnraid();
		server.state.parity.status = "RUNNING";

		await expect(nas.startParityCheck()).rejects.toMatchObject({
			code: "rejected",
			detail: "Invalid parity check state: start",
		});
	});

	it("refuses to resume where that would restart the check", async () => {
		const { nas } = await connectToUnraid("4.34.0");

		await expect(nas.resumeParityCheck()).rejects.toMatchObject({
			reason: "unsupported",
		});
	});
});

describe("Unraid parity history", () => {
	it("is empty when the server has no log file", async () => {
		const { nas, server } = await connectToUnraid();
		server.state.parityHistory = [];

		expect((await nas.listParityChecks()).items).toEqual([]);
	});

	it.each([
		["151234567", 151_234_567],
		["112.5 MB/s", 112_500_000],
		["Unavailable", undefined],
	])(
		"reads the logged speed %s as %s bytes per second",
		async (speed, expectedSpeed) => {
			const { nas, server } = await connectToUnraid();
			server.state.parityHistory = [
				{ status: "COMPLETED", date: null, duration: 60, speed, errors: 0 },
			];

			expect((await nas.listParityChecks()).items).toMatchObject([
				{ bytesPerSecond: expectedSpeed },
			]);
		},
	);

	it("keeps the errors of a completed check that has no date", async () => {
		const { nas, server } = await connectToUnraid();
		server.state.parityHistory = [
			{ status: "COMPLETED", date: null, duration: 60, speed: "1", errors: 3 },
		];

		expect((await nas.listParityChecks()).items).toMatchObject([
			{ status: "completed", errorCount: 3, finishedAt: undefined },
		]);
	});
});
