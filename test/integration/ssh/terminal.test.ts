import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { RemoteTerminal, SshClient } from "@palmrack/api";
import { expect } from "vitest";
import { it, POLL_OPTIONS } from "./fixtures";

const SIZE = { columnCount: 80, rowCount: 20 };

function waitForScreen(terminal: RemoteTerminal, pattern: RegExp) {
	return expect
		.poll(() => terminal.emulator.readScreenText(), POLL_OPTIONS)
		.toMatch(pattern);
}

async function openTerminal(client: SshClient): Promise<RemoteTerminal> {
	const terminal = await client.getTerminal();
	terminal.resize(SIZE);
	await terminal.connect();
	terminal.emulator.sendText("cd; PS1='> '; clear\r");
	await waitForScreen(terminal, /^>$/);
	return terminal;
}

it("draws top's summary and its inverse column header", async ({ client }) => {
	const terminal = await openTerminal(client);

	terminal.emulator.sendText("top\r");

	await waitForScreen(
		terminal,
		/^top - .*load average[\s\S]*PID USER.*COMMAND/,
	);
	const { rows, cursor } = terminal.emulator.readFrame();
	const header = rows.flat().find(({ text }) => text.includes("PID USER"));
	expect(header?.style).toMatchObject({
		foreground: "background",
		background: "foreground",
	});
	expect(cursor).toBeUndefined();
});

it("draws a file in vi, with the cursor on its first character", async ({
	server,
	client,
}) => {
	writeFileSync(join(server.directory, "notes.txt"), "first\nsecond\n");
	const terminal = await openTerminal(client);

	terminal.emulator.sendText("vi notes.txt\r");

	await waitForScreen(terminal, /^first\nsecond\n(~\s+){17}"notes.txt"/);
	await expect
		.poll(() => terminal.getFrame().cursor, POLL_OPTIONS)
		.toEqual({ rowIndex: 0, columnIndex: 0 });
});

it("edits a file in vi with the arrow and Esc keys", async ({
	server,
	client,
}) => {
	const path = join(server.directory, "notes.txt");
	writeFileSync(path, "first\nsecond\n");
	const terminal = await openTerminal(client);
	terminal.emulator.sendText("vi notes.txt\r");
	await waitForScreen(terminal, /^first/);

	terminal.emulator.sendKey("down");
	terminal.emulator.sendText("A line");
	terminal.emulator.sendKey("escape");
	terminal.emulator.sendText(":wq\r");

	await waitForScreen(terminal, /^> vi notes.txt\n>$/);
	expect(readFileSync(path, "utf8")).toBe("first\nsecond line\n");
});

it("interrupts a command with Ctrl-C", async ({ client }) => {
	const terminal = await openTerminal(client);
	terminal.emulator.sendText("sh -c 'echo started; exec sleep 600'\r");
	await waitForScreen(terminal, /^started$/m);

	terminal.emulator.sendText("c", true);

	await waitForScreen(terminal, /\^C\n>$/);
});

it("passes a new size to the remote terminal", async ({ client }) => {
	const terminal = await openTerminal(client);

	terminal.resize({ columnCount: 47, rowCount: 13 });
	terminal.emulator.sendText("stty size\r");

	await waitForScreen(terminal, /^13 47$/m);
});

it("reports a shell that exited", async ({ client }) => {
	const terminal = await openTerminal(client);

	terminal.emulator.sendText("exit\r");

	await expect
		.poll(terminal.getStatus, POLL_OPTIONS)
		.toEqual({ state: "exited" });
});

it("opens a new shell after a dropped connection", async ({
	proxy,
	client,
}) => {
	const terminal = await openTerminal(client);
	proxy.dropConnections();
	await expect
		.poll(terminal.getStatus, POLL_OPTIONS)
		.toEqual({ state: "disconnected" });

	await terminal.connect();
	terminal.emulator.sendText("echo $((6 * 7))\r");

	await waitForScreen(terminal, /^42$/m);
});
