import { noop, range } from "es-toolkit";
import { describe, expect, it } from "vitest";
import { encodeTextChange } from "../../src/ssh";
import { TerminalEmulator } from "../../src/ssh/terminal/terminal-emulator";

const ENTER_ALTERNATE_SCREEN = "\x1b[?1049h";

async function createEmulator(output = "") {
	const inputs: string[] = [];
	const emulator = new TerminalEmulator({
		onInput: (text) => inputs.push(text),
		onChange: noop,
	});
	const writeOutput = (text: string | Uint8Array) =>
		new Promise<void>((resolve) => emulator.writeOutput(text, resolve));
	emulator.resize({ columnCount: 10, rowCount: 3 });
	await writeOutput(output);
	return { emulator, inputs, writeOutput };
}

describe("screen", () => {
	it.each([
		["31", 1],
		["38;5;208", "#ff8700"],
		["38;5;244", "#808080"],
		["38;2;1;2;3", "#010203"],
	])("draws SGR %s in the colour %s", async (parameters, foreground) => {
		const { emulator } = await createEmulator(`\x1b[${parameters}mtext`);

		expect(emulator.readFrame().rows[0]).toMatchObject([
			{ text: "text", style: { foreground } },
		]);
	});

	it("gives CJK characters and emoji two columns", async () => {
		const { emulator } = await createEmulator("進🎬x");

		expect(
			emulator.readFrame().rows[0]?.map(({ columnIndex }) => columnIndex),
		).toEqual([0, 2, 4]);
	});

	it("decodes a character that is split between two packets", async () => {
		const { emulator, writeOutput } = await createEmulator();
		const bytes = new TextEncoder().encode("é");

		await writeOutput(bytes.subarray(0, 1));
		await writeOutput(bytes.subarray(1));

		expect(emulator.readScreenText()).toBe("é");
	});

	it("keeps the identity of an unchanged row", async () => {
		const { emulator, writeOutput } = await createEmulator("first\r\n");
		const previousFrame = emulator.readFrame();

		await writeOutput("second");

		expect(emulator.readFrame(previousFrame).rows[0]).toBe(
			previousFrame.rows[0],
		);
	});

	it("keeps 5,000 lines of scrollback", async () => {
		const { emulator } = await createEmulator(range(6_000).join("\r\n"));

		emulator.scrollLines(-10_000);

		expect(emulator.readScreenText()).toBe("997\n998\n999");
	});

	it("copies a wrapped line as one line", async () => {
		const { emulator } = await createEmulator("a line of two rows");

		expect(emulator.readAllText()).toBe("a line of two rows");
	});

	it("restores the screen and cursor that an interrupted program left hidden", async () => {
		const { emulator, writeOutput } = await createEmulator(
			`$ vi${ENTER_ALTERNATE_SCREEN}\x1b[?25l`,
		);

		emulator.resetModes();
		await writeOutput("$");

		expect(emulator.readScreenText()).toBe("$ vi\n$");
		expect(emulator.readFrame().cursor).toBeDefined();
	});
});

describe("input", () => {
	it.each([
		{ mode: "normal", output: "", expected: "\x1b[A" },
		{ mode: "application", output: "\x1b[?1h", expected: "\x1bOA" },
	])(
		"encodes an arrow key for the $mode cursor mode",
		async ({ output, expected }) => {
			const { emulator, inputs } = await createEmulator(output);

			emulator.sendKey("up");

			expect(inputs).toEqual([expected]);
		},
	);

	it("brackets a paste, so the shell does not run its lines", async () => {
		const { emulator, inputs } = await createEmulator("\x1b[?2004h");

		emulator.pasteText("ls\n\x1b[201~pwd");

		expect(inputs).toEqual(["\x1b[200~ls\r[201~pwd\x1b[201~"]);
	});

	it("scrolls the alternate screen with arrow keys", async () => {
		const { emulator, inputs } = await createEmulator(ENTER_ALTERNATE_SCREEN);

		emulator.scrollLines(2);

		expect(inputs).toEqual(["\x1b[B", "\x1b[B"]);
	});

	it("returns from the scrollback when a key is typed", async () => {
		const { emulator } = await createEmulator(range(20).join("\r\n"));
		emulator.scrollLines(-5);

		emulator.sendText("a");

		expect(emulator.readFrame().isScrolledBack).toBe(false);
	});

	it.each([
		["l", "ls", "s"],
		["ls🎬", "ls", "\x7f"],
		["caf´", "café", "\x7fé"],
		["secret", "sxecret", "x"],
	])(
		"encodes the keyboard's change from %s to %s",
		(previousText, text, expected) => {
			expect(encodeTextChange(previousText, text)).toBe(expected);
		},
	);
});
