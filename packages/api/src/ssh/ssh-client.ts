import { once } from "es-toolkit";
import type { ComputeOperations } from "../capabilities";
import type { ServiceStatus } from "../service-definition";
import { createDockerOperations } from "./host/docker";
import {
	createProcessOperations,
	type ProcessOperations,
} from "./host/processes";
import { createVitalsReader, type VitalsReader } from "./host/vitals";
import { createScriptRunner } from "./script-runner";
import { SessionManager, type SshClientOptions } from "./session-manager";
import {
	createFileOperations,
	type FileOperations,
} from "./sftp/file-operations";
import type { RemoteTerminal } from "./terminal/remote-terminal";

export interface SshClient {
	compute: ComputeOperations;
	processes: ProcessOperations;
	files: FileOperations;
	getVitals: VitalsReader;
	/** Returns the connection's one terminal, which lives as long as this client. */
	getTerminal(): Promise<RemoteTerminal>;
	/** Keeps the open session, and so the shell, if it answers a probe. Otherwise logs in again. */
	getStatus(): Promise<ServiceStatus>;
	/** Permits one more login on hosts that rejected the credentials. Call it only for a user's retry. */
	unblockLogins(): void;
	/** Closes the session, which ends the shell and the transfers. Later calls fail. */
	dispose(): Promise<void>;
}

export function createSshClient(options: SshClientOptions): SshClient {
	const sessions = new SessionManager(options);
	const scripts = createScriptRunner(sessions);
	return {
		compute: createDockerOperations(scripts),
		processes: createProcessOperations(scripts),
		files: createFileOperations(async () =>
			(await sessions.getSession()).getSftpChannel(),
		),
		getVitals: createVitalsReader(scripts),
		getTerminal: once(async () => {
			// Keeps xterm.js from being evaluated at start-up.
			const { RemoteTerminal } = await import("./terminal/remote-terminal");
			return new RemoteTerminal(async (size, listener) =>
				(await sessions.getSession()).openShell(size, listener),
			);
		}),
		async getStatus() {
			await sessions.probeSession();
			return { version: (await sessions.getSession()).serverVersion };
		},
		unblockLogins: () => sessions.health.unblockLogins(),
		dispose: () => sessions.dispose(),
	};
}
