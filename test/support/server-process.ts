import {
	type ChildProcess,
	type SpawnOptions,
	spawn,
} from "node:child_process";
import { once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";

const START_TIMEOUT_MS = 60_000;
const STOP_TIMEOUT_MS = 5_000;
const POLL_INTERVAL_MS = 100;

export interface ServerProcess {
	child: ChildProcess;
	/** Returns stdout and stderr so far. */
	getOutput(): string;
	stop(): Promise<void>;
}

/** Polls `condition` until it is truthy. A rejection counts as false. */
export async function waitUntil(
	condition: () => Promise<unknown>,
	description: string,
	timeoutMs = START_TIMEOUT_MS,
): Promise<void> {
	const deadline = Date.now() + timeoutMs;
	while (!(await condition().catch(() => false))) {
		if (Date.now() > deadline) {
			throw new Error(
				`Timed out after ${timeoutMs} ms waiting until ${description}`,
			);
		}
		await delay(POLL_INTERVAL_MS);
	}
}

/** Starts `program`, or fails with its name when it is not installed. */
export async function startProcess(
	program: string,
	args: string[],
	options: SpawnOptions = {},
): Promise<ServerProcess> {
	const child = spawn(program, args, {
		stdio: ["ignore", "pipe", "pipe"],
		...options,
	});
	let output = "";
	for (const stream of [child.stdout, child.stderr]) {
		stream?.on("data", (chunk) => {
			output += chunk;
		});
	}
	await once(child, "spawn").catch((cause) => {
		throw new Error(`Cannot start "${program}". Is it installed and on PATH?`, {
			cause,
		});
	});
	const exit = once(child, "exit");
	return {
		child,
		getOutput: () => output,
		async stop() {
			const killTimer = setTimeout(
				() => child.kill("SIGKILL"),
				STOP_TIMEOUT_MS,
			);
			child.kill("SIGTERM");
			await exit;
			clearTimeout(killTimer);
		},
	};
}
