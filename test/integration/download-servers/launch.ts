import { once } from "node:events";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import {
	type ServerProcess,
	startProcess,
	waitUntil,
} from "../../support/server-process";

export interface LaunchPlan {
	/** Contents by path, relative to the state directory. */
	files: Record<string, string | Buffer>;
	/** Started in order, each once the previous one accepts connections on its `port`. */
	commands: { commandLine: string; port: number }[];
}

export interface LaunchedServer {
	directory: string;
	stop(): Promise<void>;
}

/** Uses TCP, because an anonymous HTTP request counts toward Transmission's lockout. */
async function isListening(port: number): Promise<boolean> {
	const socket = connect(port, "127.0.0.1");
	await once(socket, "connect");
	socket.destroy();
	return true;
}

async function writeFiles(
	directory: string,
	files: LaunchPlan["files"],
): Promise<void> {
	for (const [relativePath, content] of Object.entries(files)) {
		const path = join(directory, relativePath);
		await mkdir(dirname(path), { recursive: true });
		await writeFile(path, content);
	}
}

/** Runs the plan that `createPlan` returns for a new temporary state directory. */
export async function launchServer(
	createPlan: (directory: string) => LaunchPlan,
): Promise<LaunchedServer> {
	const directory = await mkdtemp(join(tmpdir(), "palmrack-downloads-"));
	const { files, commands } = createPlan(directory);
	const processes: ServerProcess[] = [];
	async function stop(): Promise<void> {
		await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
		await rm(directory, { recursive: true, force: true });
	}

	try {
		await writeFiles(directory, files);
		for (const { commandLine, port } of commands) {
			const [program = "", ...args] = commandLine.split(" ");
			processes.push(
				await startProcess(program, args, {
					env: { ...process.env, LC_ALL: "C.UTF-8" },
				}),
			);
			await waitUntil(
				() => isListening(port),
				`${program} listens on port ${port}`,
			);
		}
	} catch (error) {
		await stop();
		throw error;
	}
	return { directory, stop };
}
