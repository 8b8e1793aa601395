import type { KillSignal, RemoteProcess } from "@palmrack/models";
import { orderBy } from "es-toolkit";
import type { ReadOptions } from "../../http/service-request";
import { ServiceError } from "../../service-error";
import type { ScriptRunner } from "../script-runner";
import { createCounterSampler, type SamplePair } from "./counter-sampler";
import {
	CPU_TICKS_SCRIPT,
	type CpuTicks,
	calculateRate,
	parseCpuTicks,
	parseNumbers,
} from "./proc-stat";

const DEFAULT_PAGE_SIZE_BYTES = 4096;

// `ps` supplies only users and arguments, because its %CPU is a lifetime average.
// `true` hides the failure of `cat` when a process exits during the read.
const PROCESSES_SCRIPT = [
	CPU_TICKS_SCRIPT,
	"cat /proc/[0-9]*/stat",
	'echo "pagesize $(getconf PAGESIZE)"',
	"ps -A -o pid,user,args | cut -c 1-300 | sed 's/^/ps /'",
	"true",
].join("; ");

/** Indexes into the fields of /proc/PID/stat that follow the name. */
const STAT_FIELD_INDEXES = {
	userTicks: 11,
	systemTicks: 12,
	startTicks: 19,
	residentPages: 21,
};

export interface ProcessOperations {
	/** Returns the processes, highest current CPU usage first. */
	listProcesses(options?: ReadOptions): Promise<RemoteProcess[]>;
	/** Fails with `notFound` when the process has exited, even if another now has its PID. */
	killProcess(
		target: Pick<RemoteProcess, "id" | "pid">,
		signal: KillSignal,
	): Promise<void>;
}

interface ProcessCounters extends Omit<RemoteProcess, "cpuUsage"> {
	cpuTicks: number;
}

interface ProcessSample {
	cpu: CpuTicks;
	processes: ProcessCounters[];
}

function parseStatLines(output: string): ProcessCounters[] {
	const pageSizeBytes = Number(
		/^pagesize (\d+)$/m.exec(output)?.[1] ?? DEFAULT_PAGE_SIZE_BYTES,
	);
	// A name can contain spaces and parentheses, so it extends to the last ")".
	return [...output.matchAll(/^(\d+) \((.*)\) (.+)$/gm)].map(
		([, pid, name = "", fieldText = ""]) => {
			const fields = parseNumbers(fieldText);
			const getField = (fieldName: keyof typeof STAT_FIELD_INDEXES) =>
				fields[STAT_FIELD_INDEXES[fieldName]] ?? 0;
			return {
				id: `${pid}:${getField("startTicks")}`,
				pid: Number(pid),
				name,
				cpuTicks: getField("userTicks") + getField("systemTicks"),
				memoryBytes: getField("residentPages") * pageSizeBytes,
			};
		},
	);
}

export function parseProcessSample(output: string): ProcessSample {
	const detailsByPid = new Map(
		[...output.matchAll(/^ps +(\d+) (\S+) +(.*)$/gm)].map(
			([, pid, user, commandLine]) => [Number(pid), { user, commandLine }],
		),
	);
	return {
		cpu: parseCpuTicks(output),
		processes: parseStatLines(output).map((counters) => ({
			...counters,
			...detailsByPid.get(counters.pid),
		})),
	};
}

export function calculateProcessUsage({
	previous,
	current,
}: SamplePair<ProcessSample>): RemoteProcess[] {
	const previousTicksById = new Map(
		previous.processes.map(({ id, cpuTicks }) => [id, cpuTicks]),
	);
	const elapsedTicksPerCore =
		(current.cpu.totalTicks - previous.cpu.totalTicks) / current.cpu.coreCount;
	const processes = current.processes.map(({ cpuTicks, ...fields }) => ({
		...fields,
		cpuUsage: calculateRate(
			cpuTicks - (previousTicksById.get(fields.id) ?? 0),
			elapsedTicksPerCore,
		),
	}));
	return orderBy(processes, ["cpuUsage", "memoryBytes"], ["desc", "desc"]);
}

export function createProcessOperations(
	scripts: ScriptRunner,
): ProcessOperations {
	const takeSamplePair = createCounterSampler(async (options) =>
		parseProcessSample(await scripts.read(PROCESSES_SCRIPT, options)),
	);
	return {
		listProcesses: async (options) =>
			calculateProcessUsage(await takeSamplePair(options)),
		async killProcess({ id, pid }, signal) {
			const [runningProcess] = parseStatLines(
				await scripts.read(`cat /proc/${pid}/stat; true`),
			);
			if (runningProcess?.id !== id) {
				throw new ServiceError("rejected", { reason: "notFound" });
			}
			await scripts.write(`kill -${signal} ${pid}`);
		},
	};
}
