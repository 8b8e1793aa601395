import { describe, expect, it } from "vitest";
import {
	connectToUnraid,
	getByName,
} from "../../../../test/support/server-clients";

describe("Unraid array", () => {
	it("converts the capacity from kB strings", async () => {
		const { nas } = await connectToUnraid();

		expect(await nas.getArray()).toMatchObject({
			state: "started",
			totalBytes: 68e12,
			usedBytes: 42.62e12,
		});
	});

	it.each([
		["STOPPED", "stopped"],
		["TOO_MANY_MISSING_DISKS", "faulted"],
	])("maps the state %s to %s", async (arrayState, expectedState) => {
		const { nas, server } = await connectToUnraid();
		server.state.arrayState = arrayState;

		expect((await nas.getArray()).state).toBe(expectedState);
	});

	it("does not count an unassigned second parity slot as a fault", async () => {
		const { nas } = await connectToUnraid();

		expect(await nas.getArray()).toMatchObject({
			missingDiskCount: 0,
			disabledDiskCount: 0,
			invalidDiskCount: 0,
		});
	});

	it("counts a missing disk, which the disk list omits", async () => {
		const { nas, server } = await connectToUnraid();
		Object.assign(getByName(server.state.disks, "disk2"), {
			device: "",
			status: "DISK_NP_MISSING",
		});

		expect((await nas.getArray()).missingDiskCount).toBe(1);
	});

	it.each([
		{ device: "sdd", status: "DISK_DSBL" },
		{ device: "", status: "DISK_NP_DSBL" },
	])("counts a $status disk as disabled only", async (changes) => {
		const { nas, server } = await connectToUnraid();
		Object.assign(getByName(server.state.disks, "disk2"), changes);

		expect(await nas.getArray()).toMatchObject({
			disabledDiskCount: 1,
			invalidDiskCount: 0,
		});
	});

	it("counts a disk that awaits a rebuild", async () => {
		const { nas, server } = await connectToUnraid();
		getByName(server.state.disks, "disk2").status = "DISK_INVALID";

		expect((await nas.getArray()).invalidDiskCount).toBe(1);
	});
});

describe("Unraid disks", () => {
	it("lists parity, data, cache and boot devices in that order", async () => {
		const { nas } = await connectToUnraid();

		const { items } = await nas.listDisks();

		expect([...new Set(items.map(({ role }) => role))]).toEqual([
			"parity",
			"data",
			"cache",
			"boot",
		]);
	});

	it("converts the device size from KiB and the file system from kB", async () => {
		const { nas, server } = await connectToUnraid();
		Object.assign(getByName(server.state.disks, "disk1"), {
			size: "1000",
			fsUsed: 600,
			fsFree: "400",
		});

		const { items } = await nas.listDisks();

		expect(getByName(items, "disk1")).toMatchObject({
			sizeBytes: 1_024_000,
			usedBytes: 600_000,
			freeBytes: 400_000,
		});
	});

	it("converts the usage thresholds to fractions", async () => {
		const { nas, server } = await connectToUnraid();
		Object.assign(getByName(server.state.disks, "disk1"), {
			warning: 50,
			critical: 75,
		});

		const { items } = await nas.listDisks();

		expect(getByName(items, "disk1")).toMatchObject({
			warningUsage: 0.5,
			criticalUsage: 0.75,
		});
	});

	it("reports a drive in standby without a temperature", async () => {
		const { nas } = await connectToUnraid();

		const { items } = await nas.listDisks();

		expect(getByName(items, "disk4")).toMatchObject({
			isStandby: true,
			temperatureCelsius: undefined,
		});
	});

	it("lists the disks on an API without isSpinning", async () => {
		const { nas } = await connectToUnraid("4.20.4");

		const { items } = await nas.listDisks();

		expect(getByName(items, "disk4").isStandby).toBe(false);
	});

	it("keeps a disk with an unknown status", async () => {
		const { nas, server } = await connectToUnraid();
		getByName(server.state.disks, "disk1").status = "DISK_FUTURE";

		const { items } = await nas.listDisks();

		expect(getByName(items, "disk1").status).toBe("unknown");
	});
});

describe("Unraid shares", () => {
	it("converts the usage from kB", async () => {
		const { nas, server } = await connectToUnraid();
		server.state.shares = [{ name: "media", comment: "", used: 3, free: 7 }];

		expect((await nas.listShares()).items).toMatchObject([
			{ usedBytes: 3000, freeBytes: 7000 },
		]);
	});

	it("keeps a disk share, which has no id and no used space", async () => {
		const { nas, server } = await connectToUnraid();
		server.state.shares = [{ name: "disk1", comment: "", free: 7 }];

		expect((await nas.listShares()).items).toEqual([
			{ id: "disk1", name: "disk1", freeBytes: 7000 },
		]);
	});
});
