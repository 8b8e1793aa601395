import type { SshVitals } from "@palmrack/models";
import { maxBy } from "es-toolkit";
import type { ReadOptions } from "../../http/service-request";
import type { ScriptRunner } from "../script-runner";
import { createCounterSampler, type SamplePair } from "./counter-sampler";
import {
	CPU_TICKS_SCRIPT,
	type CpuTicks,
	calculateRate,
	matchRequiredGroup,
	parseCpuTicks,
	parseNumbers,
} from "./proc-stat";

const VITALS_SCRIPT = `${CPU_TICKS_SCRIPT}; grep ^Mem /proc/meminfo; cat /proc/uptime /proc/net/dev /proc/net/route`;

export type VitalsReader = (options?: ReadOptions) => Promise<SshVitals>;

interface InterfaceCounters {
	name: string;
	receivedBytes: number;
	sentBytes: number;
}

interface VitalsSample {
	cpu: CpuTicks;
	network: InterfaceCounters;
	uptimeSeconds: number;
	memoryTotalBytes: number;
	memoryAvailableBytes: number;
}

/** A sum over all interfaces would count a packet again on each bond, bridge and veth. */
function parseUplinkCounters(output: string): InterfaceCounters {
	const interfaces = [
		...output.matchAll(/^ *([^\s:]+):((?: *\d+)(?: +\d+){15})$/gm),
	].map(([, name = "", columns = ""]) => {
		const counters = parseNumbers(columns);
		return {
			name,
			receivedBytes: counters[0] ?? 0,
			sentBytes: counters[8] ?? 0,
		};
	});
	const defaultRouteName = /^(\S+)\t00000000\t/m.exec(output)?.[1];
	const busiestInterface = maxBy(
		interfaces.filter(({ name }) => name !== "lo"),
		({ receivedBytes }) => receivedBytes,
	);
	return (
		interfaces.find(({ name }) => name === defaultRouteName) ??
		busiestInterface ?? { name: "", receivedBytes: 0, sentBytes: 0 }
	);
}

function parseMemoryBytes(output: string, fieldName: string): number {
	return (
		Number(
			matchRequiredGroup(output, new RegExp(`^${fieldName}: +(\\d+)`, "m")),
		) * 1024
	);
}

export function parseVitalsSample(output: string): VitalsSample {
	// Kernels before 3.14, which older NAS models run, have no MemAvailable.
	const availableFieldName = output.includes("MemAvailable:")
		? "MemAvailable"
		: "MemFree";
	return {
		cpu: parseCpuTicks(output),
		network: parseUplinkCounters(output),
		uptimeSeconds: Number(matchRequiredGroup(output, /^(\d+\.\d+) \d+\.\d+$/m)),
		memoryTotalBytes: parseMemoryBytes(output, "MemTotal"),
		memoryAvailableBytes: parseMemoryBytes(output, availableFieldName),
	};
}

export function calculateVitals({
	previous,
	current,
}: SamplePair<VitalsSample>): SshVitals {
	const elapsedTicks = current.cpu.totalTicks - previous.cpu.totalTicks;
	const idleTicks = current.cpu.idleTicks - previous.cpu.idleTicks;
	const elapsedSeconds = current.uptimeSeconds - previous.uptimeSeconds;
	const { network } = current;
	const baseline =
		network.name === previous.network.name ? previous.network : network;
	return {
		sampledAt: Date.now(),
		cpuUsage: Math.min(
			1,
			calculateRate(elapsedTicks - idleTicks, elapsedTicks),
		),
		memoryUsedBytes: current.memoryTotalBytes - current.memoryAvailableBytes,
		memoryTotalBytes: current.memoryTotalBytes,
		receivedBytesPerSecond: calculateRate(
			network.receivedBytes - baseline.receivedBytes,
			elapsedSeconds,
		),
		sentBytesPerSecond: calculateRate(
			network.sentBytes - baseline.sentBytes,
			elapsedSeconds,
		),
		uptimeSeconds: current.uptimeSeconds,
	};
}

export function createVitalsReader(scripts: ScriptRunner): VitalsReader {
	const takeSamplePair = createCounterSampler(async (options) =>
		parseVitalsSample(await scripts.read(VITALS_SCRIPT, options)),
	);
	return async (options) => calculateVitals(await takeSamplePair(options));
}
