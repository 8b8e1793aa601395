import { noop } from "es-toolkit";
import type { Client, ClientChannel } from "ssh2";
import { concatBytes } from "../../http/encoding";
import { ServiceError } from "../../service-error";
import type {
	CommandResult,
	ShellChannel,
	ShellListener,
	TerminalSize,
} from "../ssh-connector";
import { sendRequest } from "./ssh2-request";

const MAX_OUTPUT_MEGABYTES = 16;

function decodeChunks(chunks: Uint8Array[]): string {
	return new TextDecoder().decode(concatBytes(chunks));
}

function collectResult(channel: ClientChannel): Promise<CommandResult> {
	return new Promise((resolve, reject) => {
		const stdoutChunks: Uint8Array[] = [];
		const stderrChunks: Uint8Array[] = [];
		let outputBytes = 0;
		const appendChunk = (chunks: Uint8Array[], chunk: Uint8Array) => {
			chunks.push(chunk);
			outputBytes += chunk.length;
			if (outputBytes > MAX_OUTPUT_MEGABYTES * 2 ** 20) {
				reject(
					new ServiceError("rejected", {
						detail: `The output exceeds ${MAX_OUTPUT_MEGABYTES} MB`,
					}),
				);
				channel.close();
			}
		};
		channel.on("data", (chunk: Uint8Array) => appendChunk(stdoutChunks, chunk));
		channel.stderr.on("data", (chunk: Uint8Array) =>
			appendChunk(stderrChunks, chunk),
		);
		// `exitCode` is null after a signal, and undefined when the connection was lost.
		channel.on("close", (exitCode?: number | null) => {
			if (exitCode === undefined) {
				reject(new ServiceError("unreachable"));
			} else {
				resolve({
					stdout: decodeChunks(stdoutChunks),
					stderr: decodeChunks(stderrChunks),
					exitCode: exitCode ?? 1,
				});
			}
		});
	});
}

export async function runCommand(
	client: Client,
	command: string,
	signal: AbortSignal,
): Promise<CommandResult> {
	const channel = await sendRequest<ClientChannel>((callback) =>
		client.exec(command, callback),
	);
	// OpenSSH allows ten channels per connection, so an abandoned one must not stay open.
	signal.addEventListener("abort", () => channel.close());
	if (signal.aborted) {
		channel.close();
	}
	return collectResult(channel);
}

export async function openShell(
	client: Client,
	size: TerminalSize,
	listener: ShellListener,
): Promise<ShellChannel> {
	const channel = await sendRequest<ClientChannel>((callback) =>
		client.shell(
			{ term: "xterm-256color", cols: size.columnCount, rows: size.rowCount },
			callback,
		),
	);
	channel.on("data", (chunk: Uint8Array) => listener.onOutput(chunk));
	channel.stderr.on("data", (chunk: Uint8Array) => listener.onOutput(chunk));
	channel.on("close", (exitCode?: number | null) =>
		listener.onClose(exitCode === undefined ? "disconnected" : "exited"),
	);
	// A key typed between the shell's exit and "close" raises "write after end".
	channel.on("error", noop);
	return {
		write: (text) => channel.write(text),
		resize: ({ columnCount, rowCount }) =>
			channel.setWindow(rowCount, columnCount, 0, 0),
		pause: () => channel.pause(),
		resume: () => channel.resume(),
	};
}
