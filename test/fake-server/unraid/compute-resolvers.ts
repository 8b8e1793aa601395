import { range } from "es-toolkit";
import { pickItem } from "../random";
import { getById } from "./ids";
import type { UnraidState } from "./state";

const LOG_INTERVAL_MS = 47_000;
const LOG_MESSAGES = [
	"[Info] Scheduler: starting task RefreshLibrary",
	"[Info] Scheduler: task RefreshLibrary finished in 1.8 s",
	"[Info] DiskScan: scanning /data/media",
	"[Info] Database: checkpoint complete",
	"[Info] Http: GET /health 200 3 ms",
	"\u001b[33m[Warn]\u001b[0m Metadata: provider timed out, retrying in 30 s",
];

interface IdArguments {
	id: string;
}

export function resolveDocker(state: UnraidState) {
	return {
		containers() {
			if (!state.isDockerEnabled) {
				throw new Error("Docker socket unavailable.");
			}
			return state.containers;
		},
		logs({ id, tail }: IdArguments & { tail: number }) {
			const container = getById(state.containers, id);
			const lastIndex = Math.floor(Date.now() / LOG_INTERVAL_MS);
			const lines = range(lastIndex - state.logLineCount, lastIndex).map(
				(index) => ({
					timestamp: new Date(index * LOG_INTERVAL_MS).toISOString(),
					message: pickItem(`${container.id}:${index}`, LOG_MESSAGES),
				}),
			);
			return { lines: lines.slice(-tail) };
		},
	};
}

export function resolveDockerMutations({ containers }: UnraidState) {
	function runContainer({ id }: IdArguments) {
		return Object.assign(getById(containers, id), {
			state: "RUNNING",
			status: "Up 1 second",
		});
	}
	return {
		start({ id }: IdArguments) {
			if (getById(containers, id).state === "PAUSED") {
				throw new Error("cannot start a paused container, try unpause instead");
			}
			return runContainer({ id });
		},
		stop: ({ id }: IdArguments) =>
			Object.assign(getById(containers, id), {
				state: "EXITED",
				status: "Exited (0) 1 second ago",
			}),
		restart: runContainer,
		unpause: runContainer,
	};
}

export function resolveVms(state: UnraidState) {
	return {
		domains() {
			if (!state.isVmServiceEnabled) {
				throw new Error("Failed to retrieve VM domains: VMs are not available");
			}
			return state.vms;
		},
	};
}

export function resolveVmMutations({ vms }: UnraidState) {
	function createTransition(targetState: "RUNNING" | "SHUTOFF") {
		return ({ id }: IdArguments) => {
			const vm = getById(vms, id);
			const isCrashedStart =
				vm.state === "CRASHED" && targetState === "RUNNING";
			if (vm.state === targetState || isCrashedStart) {
				throw new Error(
					`Failed to set VM state: Invalid state transition from ${vm.state} to ${targetState}`,
				);
			}
			vm.state = targetState;
			return true;
		};
	}
	return {
		start: createTransition("RUNNING"),
		resume: createTransition("RUNNING"),
		stop: createTransition("SHUTOFF"),
		forceStop: createTransition("SHUTOFF"),
	};
}
