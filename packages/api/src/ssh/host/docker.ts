import type {
	ComputeItem,
	ComputeList,
	ComputeState,
	LogLine,
	UnavailableComputeType,
} from "@palmrack/models";
import { sortBy } from "es-toolkit";
import { quote } from "shlex";
import { type ComputeOperations, LOG_LINE_LIMIT } from "../../capabilities";
import { ServiceError } from "../../service-error";
import type { ScriptRunner } from "../script-runner";

// `{{json .}}` would include each container's size, which Docker computes from the disk.
const LIST_SCRIPT =
	"docker ps --all --no-trunc --format '{{.ID}}|{{.Names}}|{{.Image}}|{{.Status}}'";
/** A container can set its own stop timeout; Docker's default is 10 s. */
const CONTROL_TIMEOUT_MS = 120_000;
const DAEMON_STOPPED_PATTERN = /(cannot|failed to) connect to the docker/i;

/** The first match applies. Docker before 20.10 has no `.State` field. */
const STATE_PATTERNS: [RegExp, ComputeState][] = [
	[/^Up .*\(Paused\)/, "paused"],
	[/^Up/, "running"],
	[/^Restarting/, "restarting"],
	[/^Removal/, "stopping"],
	[/^(Exited|Created)/, "stopped"],
	[/^Dead/, "crashed"],
];

function parseContainers(output: string): ComputeItem[] {
	const containers = [
		...output.matchAll(/^([0-9a-f]{64})\|(.*)\|(.*)\|(.*)$/gm),
	].map(
		([, id = "", names = "", image, statusText = ""]): ComputeItem => ({
			id,
			type: "container",
			// Legacy links add aliases of the form "parent/alias".
			name: names.split(",").find((name) => !name.includes("/")) ?? names,
			state:
				STATE_PATTERNS.find(([pattern]) => pattern.test(statusText))?.[1] ??
				"unknown",
			image,
			statusText,
		}),
	);
	return sortBy(containers, [({ name }) => name.toLowerCase()]);
}

function parseLogLine(line: string): LogLine {
	// Docker prints nanoseconds; `Date.parse` is only specified for milliseconds.
	const [, timestamp, message = line] =
		/^(\d{4}-\S+\.\d{3})\d*Z ?([\s\S]*)$/.exec(line) ?? [];
	return {
		message: message.trimEnd(),
		loggedAt: timestamp ? Date.parse(`${timestamp}Z`) : undefined,
	};
}

function getUnavailabilityCause(
	error: unknown,
): UnavailableComputeType["cause"] | undefined {
	if (!(error instanceof ServiceError)) {
		return undefined;
	}
	if (error.reason === "permissionDenied") {
		return "forbidden";
	}
	return error.reason === "unsupported" ||
		DAEMON_STOPPED_PATTERN.test(error.detail ?? "")
		? "disabled"
		: undefined;
}

export function createDockerOperations(
	scripts: ScriptRunner,
): ComputeOperations {
	async function controlContainer(
		subcommand: string,
		containerId: string,
	): Promise<void> {
		await scripts.write(
			`docker ${subcommand} ${quote(containerId)}`,
			CONTROL_TIMEOUT_MS,
		);
	}

	return {
		async listItems(options): Promise<ComputeList> {
			try {
				const items = parseContainers(await scripts.read(LIST_SCRIPT, options));
				return { items, skippedCount: 0, unavailableTypes: [] };
			} catch (error) {
				const cause = getUnavailabilityCause(error);
				if (!cause) {
					throw error;
				}
				return {
					items: [],
					skippedCount: 0,
					unavailableTypes: [{ type: "container", cause }],
				};
			}
		},
		startItem: ({ id, state }) =>
			controlContainer(state === "paused" ? "unpause" : "start", id),
		stopItem: ({ id }) => controlContainer("stop", id),
		restartItem: ({ id }) => controlContainer("restart", id),
		async listLogLines(containerId, options) {
			const output = await scripts.read(
				`docker logs --timestamps --tail ${LOG_LINE_LIMIT} ${quote(containerId)} 2>&1`,
				options,
			);
			return {
				items: output.split("\n").filter(Boolean).map(parseLogLine),
				skippedCount: 0,
			};
		},
	};
}
