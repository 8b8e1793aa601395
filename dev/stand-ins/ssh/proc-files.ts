import { CORE_COUNT, type HostState, type StandInProcess } from "./host-state";

const TICKS_PER_SECOND = 100;
const PAGES_PER_MEGABYTE = 256;
const MEMORY_TOTAL_KILOBYTES = 16 * 1024 * 1024;

function getUptimeSeconds(state: HostState): number {
	return (Date.now() - state.bootedAt) / 1000;
}

/** Returns the value of a counter whose rate oscillates around `meanRate` and stays positive. */
function readCounter(
	state: HostState,
	meanRate: number,
	phase: number,
): number {
	const seconds = getUptimeSeconds(state);
	const offsetSeconds =
		2 * Math.sin(seconds / 5 + phase) + 0.3 * Math.sin(seconds / 1.3 + phase);
	return Math.round(meanRate * (seconds + offsetSeconds));
}

function readProcessTicks(
	state: HostState,
	{ cpuUsage, pid }: StandInProcess,
): number {
	return readCounter(state, cpuUsage * TICKS_PER_SECOND, pid);
}

function formatCpuLines(state: HostState): string[] {
	const busyTicks = state.processes.reduce(
		(ticks, hostProcess) => ticks + readProcessTicks(state, hostProcess),
		0,
	);
	const totalTicks = Math.round(
		getUptimeSeconds(state) * TICKS_PER_SECOND * CORE_COUNT,
	);
	const formatColumns = (share: number) =>
		`${Math.round(busyTicks * share)} 0 0 ${Math.round((totalTicks - busyTicks) * share)} 0 0 0 0 0 0`;
	return [
		`cpu  ${formatColumns(1)}`,
		...Array.from(
			{ length: CORE_COUNT },
			(_value, index) => `cpu${index} ${formatColumns(1 / CORE_COUNT)}`,
		),
	];
}

export function formatVitals(state: HostState): string[] {
	const uptimeSeconds = getUptimeSeconds(state);
	const availableShare = 0.58 + 0.02 * Math.sin(uptimeSeconds / 11);
	return [
		...formatCpuLines(state),
		`MemTotal:       ${MEMORY_TOTAL_KILOBYTES} kB`,
		`MemAvailable:   ${Math.round(MEMORY_TOTAL_KILOBYTES * availableShare)} kB`,
		`${uptimeSeconds.toFixed(2)} 0.00`,
		`  eth0: ${readCounter(state, 24_000_000, 1)} 0 0 0 0 0 0 0 ${readCounter(state, 3_100_000, 3)} 0 0 0 0 0 0 0`,
		"eth0\t00000000\t0101A8C0\t0003\t0\t0\t0\t00000000\t0\t0\t0",
	];
}

export function formatStatLine(
	state: HostState,
	hostProcess: StandInProcess,
): string {
	const { pid, name, memoryMegabytes } = hostProcess;
	const startTicks = pid * 3;
	return `${pid} (${name}) S 1 1 1 0 -1 0 0 0 0 0 ${readProcessTicks(state, hostProcess)} 0 0 0 20 0 1 0 ${startTicks} 0 ${memoryMegabytes * PAGES_PER_MEGABYTE} 0`;
}

export function formatProcesses(state: HostState): string[] {
	return [
		...formatCpuLines(state),
		...state.processes.map((hostProcess) => formatStatLine(state, hostProcess)),
		"pagesize 4096",
		...state.processes.map(
			({ pid, user, commandLine }) => `ps ${pid} ${user} ${commandLine}`,
		),
	];
}
