import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { PROPERTY_PARAMETERS } from "../../../../test/support/property-parameters";
import { parseProcessSample } from "../../src/ssh/host/processes";
import { calculateVitals, parseVitalsSample } from "../../src/ssh/host/vitals";

interface HostCounters {
	cpuTicks: number[];
	uptimeSeconds: number;
	interfaceName: string;
	receivedBytes: number;
	sentBytes: number;
}

const counters = fc.integer({ min: 0, max: 2 ** 48 });

const hostCounters: fc.Arbitrary<HostCounters> = fc.record({
	cpuTicks: fc.array(counters, { minLength: 4, maxLength: 10 }),
	uptimeSeconds: fc.nat(),
	interfaceName: fc.stringMatching(/^[a-z][a-z\d._-]{0,14}$/),
	receivedBytes: counters,
	sentBytes: counters,
});

/** A process can give itself any name of up to 15 bytes. */
const processNames = fc.oneof(
	fc.string({ unit: fc.constantFrom(..."() 1S"), maxLength: 15 }),
	fc.string({ unit: "grapheme", maxLength: 4 }),
);

function formatVitals({
	cpuTicks,
	uptimeSeconds,
	interfaceName,
	receivedBytes,
	sentBytes,
}: HostCounters): string {
	return [
		`cpu  ${cpuTicks.join(" ")}`,
		"MemTotal: 4000 kB",
		"MemAvailable: 3000 kB",
		`${uptimeSeconds}.00 0.00`,
		`${interfaceName.padStart(6)}:${String(receivedBytes).padStart(8)} 1 0 0 0 0 0 0 ${sentBytes} 1 0 0 0 0 0 0`,
		`${interfaceName}\t00000000\t0101A8C0\t0003`,
	].join("\n");
}

describe("vitals", () => {
	it("reads the counters of any interface", async () => {
		await fc.assert(
			fc.property(hostCounters, (host) => {
				const { network } = parseVitalsSample(formatVitals(host));

				expect(network).toEqual({
					name: host.interfaceName,
					receivedBytes: host.receivedBytes,
					sentBytes: host.sentBytes,
				});
			}),
			PROPERTY_PARAMETERS,
		);
	});

	it("are finite and non-negative for any two samples", async () => {
		const samples = hostCounters.map(formatVitals).map(parseVitalsSample);

		await fc.assert(
			fc.property(samples, samples, (previous, current) => {
				const values = Object.values(calculateVitals({ previous, current }));

				expect(
					values.filter((value) => !Number.isFinite(value) || value < 0),
				).toEqual([]);
			}),
			PROPERTY_PARAMETERS,
		);
	});
});

describe("processes", () => {
	it("reads the counters after any name", async () => {
		await fc.assert(
			fc.property(
				processNames,
				counters,
				counters,
				(name, userTicks, systemTicks) => {
					const statLine = `7 (${name}) S 1 1 1 0 -1 0 0 0 0 0 ${userTicks} ${systemTicks} 0 0 20 0 1 0 77 0 10 0`;

					const { processes } = parseProcessSample(`cpu 0 0 0 0\n${statLine}`);

					expect(processes).toEqual([
						{
							id: "7:77",
							pid: 7,
							name,
							cpuTicks: userTicks + systemTicks,
							memoryBytes: 40_960,
						},
					]);
				},
			),
			PROPERTY_PARAMETERS,
		);
	});
});
