import type { CommandResult } from "@palmrack/api";
import type { HostState } from "./host-state";
import { formatProcesses, formatStatLine, formatVitals } from "./proc-files";

/** Returns the lines of stdout. `groups` are those of the handler's pattern. */
type CommandHandler = (state: HostState, groups: string[]) => string[];

const LOG_MESSAGES = [
	"[INF] Starting scheduled task: Refresh library",
	"[INF] Scanned 1,284 items in 4.2 s",
	"[INF] Health check passed",
	"[WRN] Slow response from the database: 812 ms",
	"[INF] Completed scheduled task: Refresh library",
];

function formatLogLines(): string[] {
	const lineCount = 60;
	return Array.from({ length: lineCount }, (_value, index) => {
		const loggedAt = new Date(Date.now() - (lineCount - index) * 47_000);
		return `${loggedAt.toISOString()} ${LOG_MESSAGES[index % LOG_MESSAGES.length]}`;
	});
}

const controlContainer: CommandHandler = (state, [subcommand, containerId]) => {
	const container = state.containers.find(({ id }) => id === containerId);
	if (container) {
		container.statusText =
			subcommand === "stop" ? "Exited (0) 1 second ago" : "Up 1 second";
	}
	return [];
};

const killProcess: CommandHandler = (state, [pid]) => {
	state.processes = state.processes.filter(
		(hostProcess) => hostProcess.pid !== Number(pid),
	);
	return [];
};

const readProcessStat: CommandHandler = (state, [pid]) =>
	state.processes
		.filter((hostProcess) => hostProcess.pid === Number(pid))
		.map((hostProcess) => formatStatLine(state, hostProcess));

const listContainers: CommandHandler = (state) =>
	state.containers.map(({ id, name, image, statusText }) =>
		[id, name, image, statusText].join("|"),
	);

/** There is no shell interpreter: each of the app's scripts is recognised by a distinctive part. */
const COMMAND_HANDLERS: [RegExp, CommandHandler][] = [
	[/^true$/, () => []],
	[/\/proc\/meminfo/, formatVitals],
	[/ps -A/, formatProcesses],
	[/cat \/proc\/(\d+)\/stat/, readProcessStat],
	[/kill -\w+ (\d+)/, killProcess],
	[/docker ps/, listContainers],
	[/docker logs/, formatLogLines],
	[/docker (\w+) (\w+)/, controlContainer],
];

export function runCommand(state: HostState, command: string): CommandResult {
	for (const [pattern, handleCommand] of COMMAND_HANDLERS) {
		const match = pattern.exec(command);
		if (match) {
			return {
				stdout: `${handleCommand(state, match.slice(1)).join("\n")}\n`,
				stderr: "",
				exitCode: 0,
			};
		}
	}
	return { stdout: "", stderr: "sh: not found\n", exitCode: 127 };
}
