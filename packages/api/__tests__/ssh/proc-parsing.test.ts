import { describe, expect, it } from "vitest";
import {
	calculateProcessUsage,
	parseProcessSample,
} from "../../src/ssh/host/processes";
import { calculateVitals, parseVitalsSample } from "../../src/ssh/host/vitals";

function createVitalsSample({
	cpuColumns = "0 0 0 0 0 0 0 0 0 0",
	uptimeSeconds = 100,
	bridgeBytes = 0,
}) {
	return parseVitalsSample(
		[
			"Welcome to the NAS",
			`cpu  ${cpuColumns}`,
			"MemTotal:        4000 kB",
			"MemFree:          500 kB",
			"MemAvailable:    3000 kB",
			`${uptimeSeconds}.00 350.00`,
			`  eth0: ${bridgeBytes * 3} 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0`,
			`   br0:${bridgeBytes} 0 0 0 0 0 0 0 ${bridgeBytes / 2} 0 0 0 0 0 0 0`,
			"eth0\t0001A8C0\t00000000\t0001",
			"br0\t00000000\t0101A8C0\t0003",
		].join("\n"),
	);
}

function formatStatLine(pid: number, name: string, userTicks: number): string {
	return `${pid} (${name}) S 1 1 1 0 -1 0 0 0 0 0 ${userTicks} 0 0 0 20 0 1 0 77 0 10 0`;
}

function createProcessSample(totalTicks: number, lines: string[]) {
	return parseProcessSample(
		[`cpu  0 0 0 ${totalTicks} 0 0 0 0`, "cpu0 0", "cpu1 0", ...lines].join(
			"\n",
		),
	);
}

describe("vitals", () => {
	const previous = createVitalsSample({ bridgeBytes: 1000 });

	it("counts I/O wait as idle and guest time once", () => {
		const current = createVitalsSample({
			cpuColumns: "20 0 5 50 25 0 0 0 20 0",
		});

		expect(calculateVitals({ previous, current }).cpuUsage).toBe(0.25);
	});

	it("counts reclaimable memory as free", () => {
		expect(
			calculateVitals({ previous, current: previous }).memoryUsedBytes,
		).toBe(1000 * 1024);
	});

	it("measures only the interface of the default route", () => {
		const current = createVitalsSample({
			uptimeSeconds: 102,
			bridgeBytes: 5000,
		});

		expect(calculateVitals({ previous, current })).toMatchObject({
			receivedBytesPerSecond: 2000,
			sentBytesPerSecond: 1000,
		});
	});

	it("reports no traffic across a reboot", () => {
		const current = createVitalsSample({ uptimeSeconds: 5, bridgeBytes: 10 });

		expect(calculateVitals({ previous, current }).receivedBytesPerSecond).toBe(
			0,
		);
	});

	it("rejects output without CPU counters", () => {
		expect(() => parseVitalsSample("This account is not available.")).toThrow(
			"unexpectedResponse",
		);
	});
});

describe("processes", () => {
	it("sorts by current, not lifetime, CPU usage", () => {
		const previous = createProcessSample(0, [
			formatStatLine(1, "idle", 9000),
			formatStatLine(2, "busy", 0),
		]);
		const current = createProcessSample(200, [
			formatStatLine(1, "idle", 9000),
			formatStatLine(2, "busy", 50),
		]);

		expect(calculateProcessUsage({ previous, current })).toMatchObject([
			{ name: "busy", cpuUsage: 0.5 },
			{ name: "idle", cpuUsage: 0 },
		]);
	});

	it("parses a name with spaces and parentheses", () => {
		const { processes } = createProcessSample(0, [
			formatStatLine(7, "Plex (a) b)", 42),
		]);

		expect(processes).toMatchObject([{ name: "Plex (a) b)", cpuTicks: 42 }]);
	});

	it("uses the host's page size", () => {
		const { processes } = createProcessSample(0, [
			formatStatLine(7, "sshd", 0),
			"pagesize 16384",
		]);

		expect(processes[0]?.memoryBytes).toBe(163_840);
	});
});
