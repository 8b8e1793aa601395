import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";
import { createNotification } from "../../../../test/fake-server/unraid/state";
import { connectToUnraid } from "../../../../test/support/server-clients";

describe("Unraid system", () => {
	it("reads uptime as the boot time", async () => {
		const { nas, server } = await connectToUnraid();
		server.state.bootTimestamp = "2026-12-24T10:00:00.000Z";

		expect((await nas.getHost()).bootedAt).toBe(Date.UTC(2026, 11, 24, 10));
	});

	it("reports CPU as a fraction, and memory as total minus available", async () => {
		const { nas } = await connectToUnraid();

		expect(await nas.getVitals()).toMatchObject({
			cpuUsage: 0.24,
			memoryUsedBytes: 24 * 1024 ** 3,
		});
	});

	it("reports vitals as unsupported on an API without metrics", async () => {
		const { nas } = await connectToUnraid("4.12.0");

		await expect(nas.getVitals()).rejects.toMatchObject({
			reason: "unsupported",
		});
	});
});

describe("Unraid warnings", () => {
	it("lists an old alert before any number of recent notices", async () => {
		const { nas, server } = await connectToUnraid();
		const notices = range(60).map((index) =>
			createNotification("INFO", `Update ${index}`),
		);
		server.state.notifications = [
			...notices,
			createNotification("ALERT", "Disk 1 is disabled"),
		];

		const { items } = await nas.listWarnings();

		expect(items[0]).toMatchObject({
			severity: "error",
			title: "Disk 1 is disabled",
		});
	});

	it("lists at most 50 warnings", async () => {
		const { nas, server } = await connectToUnraid();
		server.state.notifications = range(60).map((index) =>
			createNotification("WARNING", `Disk ${index} is hot`),
		);

		expect((await nas.listWarnings()).items).toHaveLength(50);
	});

	it("removes the importance and host name from the subject", async () => {
		const { nas, server } = await connectToUnraid();
		server.state.notifications = [
			createNotification("WARNING", "Warning [TOWER] - Disk 3 is hot"),
		];

		expect((await nas.listWarnings()).items).toMatchObject([
			{ title: "Disk 3 is hot" },
		]);
	});

	it("converts each <br> in a description to a line break", async () => {
		const { nas, server } = await connectToUnraid();
		server.state.notifications = [
			createNotification(
				"WARNING",
				"Disks are hot",
				"Parity<br>Disk 1<br>Disk 2",
			),
		];

		expect((await nas.listWarnings()).items).toMatchObject([
			{ description: "Parity\nDisk 1\nDisk 2" },
		]);
	});

	it("archives a dismissed warning", async () => {
		const { nas, server } = await connectToUnraid();
		const notification = createNotification("WARNING", "Disk 3 is hot");
		server.state.notifications = [notification];

		await nas.dismissWarning(notification.id);

		expect(server.state.notifications).toEqual([]);
	});
});
