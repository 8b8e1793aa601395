import { quote } from "shlex";
import { runAbortable } from "../abort";
import { DEFAULT_TIMEOUT_MS, type ReadOptions } from "../http/service-request";
import { ServiceError } from "../service-error";
import type { SessionManager } from "./session-manager";
import type { CommandResult, SshSession } from "./ssh-connector";

const COMMAND_NOT_FOUND_EXIT_CODE = 127;
const PERMISSION_ERROR_PATTERN = /permission denied|not permitted/i;

/** Runs POSIX shell scripts and returns their stdout. A non-zero exit code is a `rejected` error. */
export interface ScriptRunner {
	/** Runs `script` once more, in a new session, if the connection is lost. */
	read(script: string, options?: ReadOptions): Promise<string>;
	/** Never runs `script` twice. */
	write(script: string, timeoutMs?: number): Promise<string>;
}

/** The login shell may be fish or csh. Synology and QNAP omit Docker's directory from a command's PATH. */
function toCommand(script: string): string {
	return `sh -c ${quote(`export LC_ALL=C PATH="$PATH:/usr/local/bin"; ${script}`)}`;
}

function toExitError({
	stdout,
	stderr,
	exitCode,
}: CommandResult): ServiceError {
	const detail = stderr.trim() || stdout;
	if (exitCode === COMMAND_NOT_FOUND_EXIT_CODE) {
		return new ServiceError("rejected", { reason: "unsupported", detail });
	}
	const reason = PERMISSION_ERROR_PATTERN.test(detail)
		? "permissionDenied"
		: undefined;
	return new ServiceError("rejected", { reason, detail });
}

export function createScriptRunner(sessions: SessionManager): ScriptRunner {
	async function runScript(
		session: SshSession,
		script: string,
		timeoutMs: number,
		signal?: AbortSignal,
	): Promise<string> {
		const result = await runAbortable(
			{ signals: [signal], timeoutMs },
			(commandSignal) => session.runCommand(toCommand(script), commandSignal),
		).catch(async (error: unknown) => {
			if (error instanceof ServiceError && error.code === "timeout") {
				await sessions.probeSession();
			}
			throw error;
		});
		if (result.exitCode !== 0) {
			throw toExitError(result);
		}
		return result.stdout;
	}

	return {
		async read(script, { signal } = {}) {
			const session = await sessions.getSession();
			try {
				return await runScript(session, script, DEFAULT_TIMEOUT_MS, signal);
			} catch (error) {
				if (session.isOpen() || signal?.aborted) {
					throw error;
				}
				return runScript(
					await sessions.getSession(),
					script,
					DEFAULT_TIMEOUT_MS,
					signal,
				);
			}
		},
		async write(script, timeoutMs = DEFAULT_TIMEOUT_MS) {
			const session = await sessions.getSession();
			try {
				return await runScript(session, script, timeoutMs);
			} catch (error) {
				if (error instanceof ServiceError && error.code !== "rejected") {
					throw new ServiceError(error.code, { isResultUnknown: true });
				}
				throw error;
			}
		},
	};
}
