import type { ShellChannel, ShellListener } from "@palmrack/api";
import { listChildren } from "./file-tree";
import { getHomePath, HOST_NAME, type HostState } from "./host-state";

const ESCAPE = "\x1b";
const CLEAR_SCREEN = `${ESCAPE}[H${ESCAPE}[2J`;
const ARROW_KEY_PATTERN = new RegExp(`${ESCAPE}[[O][\\d;]*[A-D]`, "g");
const SGR_CODES = {
	bold: "1",
	dim: "2",
	red: "31",
	green: "32",
	yellow: "33",
	boldGreen: "1;32",
	boldBlue: "1;34",
};

function applyStyle(style: keyof typeof SGR_CODES, text: string): string {
	return `${ESCAPE}[${SGR_CODES[style]}m${text}${ESCAPE}[0m`;
}

const WELCOME_LINES = [
	applyStyle("bold", "Debian GNU/Linux 13 (trixie)"),
	"",
	`  /           ${applyStyle("green", "34%")} of 468G`,
	`  /mnt/media  ${applyStyle("yellow", "81%")} of 22T`,
	"",
	applyStyle("dim", "Try ls, df, uptime or docker ps."),
	"",
];

const SHELL_COMMANDS: [RegExp, (state: HostState) => string[]][] = [
	[/^$/, () => []],
	[/^pwd$/, ({ username }) => [getHomePath(username)]],
	[/^uptime$/, () => ["up 12 days, load average: 2.41, 2.18, 1.97"]],
	[
		/^df\b/,
		() => [
			"Filesystem  Size  Used Use% Mounted on",
			"/dev/sda2   468G  159G  34% /",
			"mergerfs     22T   18T  81% /mnt/media",
		],
	],
	[
		/^ls\b/,
		({ files, username }) =>
			listChildren(files, getHomePath(username))
				.filter(({ name }) => !name.startsWith("."))
				.map(({ name, node }) =>
					node.content ? name : applyStyle("boldBlue", name),
				),
	],
	[
		/^docker ps\b/,
		({ containers }) => [
			applyStyle("bold", `${"NAMES".padEnd(14)}STATUS`),
			...containers.map(
				({ name, statusText }) =>
					name.padEnd(14) +
					applyStyle(statusText.startsWith("Up") ? "green" : "red", statusText),
			),
		],
	],
];

function formatLines(lines: string[]): string {
	return lines.map((line) => `${line}\r\n`).join("");
}

function runShellCommand(state: HostState, command: string): string {
	if (command === "clear") {
		return CLEAR_SCREEN;
	}
	const getLines = SHELL_COMMANDS.find(([pattern]) =>
		pattern.test(command),
	)?.[1];
	return formatLines(
		getLines?.(state) ?? [`bash: ${command}: command not found`],
	);
}

/** Imitates bash on a PTY: echo, Backspace, Ctrl-C and a few commands. */
export function openShell(
	state: HostState,
	listener: ShellListener,
): ShellChannel {
	const prompt = `${applyStyle("boldGreen", `${state.username}@${HOST_NAME}`)}:${applyStyle("boldBlue", "~")}$ `;
	const printText = (text: string) =>
		listener.onOutput(new TextEncoder().encode(text));
	let line = "";

	function submitLine(): void {
		const command = line.trim();
		line = "";
		if (command === "exit") {
			printText("\r\nlogout\r\n");
			listener.onClose("exited");
		} else {
			printText(`\r\n${runShellCommand(state, command)}${prompt}`);
		}
	}

	function handleCharacter(character: string): void {
		if (character === "\r") {
			submitLine();
		} else if (character === "\x03") {
			line = "";
			printText(`^C\r\n${prompt}`);
		} else if (character === "\x7f") {
			printText(line === "" ? "" : "\b \b");
			line = line.slice(0, -1);
		} else if (character >= " ") {
			line += character;
			printText(character);
		}
	}

	printText(formatLines(WELCOME_LINES) + prompt);
	return {
		write(text) {
			state.shellInput += text;
			for (const character of text.replace(ARROW_KEY_PATTERN, "")) {
				handleCharacter(character);
			}
		},
		resize(size) {
			state.shellSize = size;
		},
		pause() {},
		resume() {},
	};
}
