import { HOST_NAME } from "@palmrack/dev/stand-ins/ssh/host-state";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderSshApp } from "../support/render-ssh";
import { CELLULAR_NETWORK } from "../support/test-client";
import {
	answerConfirmation,
	chooseRowAction,
	enterText,
	pressButton,
	selectTab,
} from "../support/user-actions";

const BANNER = /^Debian GNU\/Linux/;
const CHANGED_FINGERPRINT = "SHA256:changed";

async function openTerminal() {
	const app = await renderSshApp("/services/ssh");
	await screen.findByText(BANNER);
	return app;
}

async function runCommand(command: string) {
	await enterText("Terminal input", command);
	await fireEvent(screen.getByLabelText("Terminal input"), "submitEditing");
}

it("acceptance 10: a host with a changed key is blocked with a warning", async () => {
	const { host } = await renderSshApp("/services/ssh", {
		hostChanges: { hostKeyFingerprint: CHANGED_FINGERPRINT },
	});

	expect(await screen.findByText("Host key changed")).toBeVisible();
	expect(screen.getByText(CHANGED_FINGERPRINT)).toBeVisible();
	expect(screen.queryByRole("button", { name: /Trust/ })).toBeNull();
	expect(host.loginHostnames).toEqual([]);
});

describe("an unknown host key", () => {
	it("is shown before any login", async () => {
		const { host } = await renderSshApp("/services/ssh", {
			isHostKeyTrusted: false,
		});

		expect(await screen.findByText(host.hostKeyFingerprint)).toBeVisible();
		expect(host.loginHostnames).toEqual([]);
	});

	it("stays trusted after a restart", async () => {
		const app = await renderSshApp("/services/ssh", {
			isHostKeyTrusted: false,
		});
		await pressButton("Trust and Connect");
		await screen.findByText(BANNER);

		await app.restart();

		expect(await screen.findByText(BANNER)).toBeVisible();
	});
});

describe("terminal", () => {
	it("shows the output of a typed command", async () => {
		await openTerminal();

		await runCommand("uptime");

		expect(await screen.findByText(/load average/)).toBeVisible();
	});

	it("applies Ctrl to the next key only", async () => {
		const { host } = await openTerminal();

		await pressButton("Ctrl");
		await enterText("Terminal input", "c");
		await enterText("Terminal input", "cc");

		expect(host.shellInput).toBe("\x03c");
	});

	it("sends the keys of the key bar", async () => {
		const { host } = await openTerminal();

		await pressButton("Esc");
		await pressButton("Tab");
		await pressButton("Up arrow");

		expect(host.shellInput).toBe("\x1b\t\x1b[A");
	});

	it("repeats an arrow key while it is held", async () => {
		const { host } = await openTerminal();

		await fireEvent(screen.getByLabelText("Left arrow"), "longPress");

		await waitFor(() => expect(host.shellInput).toContain("\x1b[D".repeat(3)));
	});

	it("stops repeating an arrow key when it is released", async () => {
		const { host } = await openTerminal();
		await fireEvent(screen.getByLabelText("Left arrow"), "longPress");

		await fireEvent(screen.getByLabelText("Left arrow"), "pressOut");
		await fireEvent(screen.getByLabelText("Right arrow"), "longPress");

		await waitFor(() => expect(host.shellInput).toContain("\x1b[C".repeat(4)));
	});

	it("goes Home on a long press of Services", async () => {
		await openTerminal();

		await fireEvent(
			screen.getByRole("button", { name: "Services" }),
			"longPress",
		);

		expect(
			await screen.findByRole("tab", { name: /^Home/, selected: true }),
		).toBeVisible();
	});

	it("sends Backspace before anything was typed", async () => {
		const { host } = await openTerminal();

		await fireEvent(screen.getByLabelText("Terminal input"), "keyPress", {
			nativeEvent: { key: "Backspace" },
		});

		expect(host.shellInput).toBe("\x7f");
	});

	it("resizes the shell to the cells that fit", async () => {
		const { host } = await openTerminal();
		const sampleText = screen.getByText(/^0{100}$/, {
			includeHiddenElements: true,
		});

		await act(() =>
			sampleText.props.onLayout({ nativeEvent: { layout: { width: 800 } } }),
		);
		await fireEvent(screen.getByTestId("terminal"), "layout", {
			nativeEvent: { layout: { width: 404, height: 175 } },
		});

		expect(host.shellSize).toEqual({ columnCount: 50, rowCount: 10 });
	});

	it("pastes the clipboard", async () => {
		const { host, dependencies } = await openTerminal();
		await dependencies.clipboard.setText("docker ps");

		await pressButton("Copy and Paste");
		await pressButton("Paste");

		await waitFor(() => expect(host.shellInput).toBe("docker ps"));
	});

	it("copies the screen", async () => {
		const { dependencies } = await openTerminal();

		await pressButton("Copy and Paste");
		await pressButton("Copy Screen");

		await screen.findByText("Copied");
		expect(await dependencies.clipboard.getText()).toMatch(BANNER);
	});

	it("keeps a larger text size after a restart", async () => {
		const app = await openTerminal();
		await pressButton("Text Size");
		await pressButton("Larger text");

		await app.restart();

		expect(await screen.findByText(BANNER)).toHaveStyle({ fontSize: 14 });
	});

	it("shows the network traffic in both directions", async () => {
		await openTerminal();

		expect(await screen.findAllByText(/B\/s$/)).toHaveLength(2);
	});
});

describe("session", () => {
	it("keeps the shell when the user leaves the service", async () => {
		await openTerminal();
		await runCommand("uptime");

		await pressButton("Back");
		await pressButton("Services");
		await pressButton(/^SSH, /);

		expect(await screen.findByText(/load average/)).toBeVisible();
		expect(screen.getAllByText(BANNER)).toHaveLength(1);
	});

	it("keeps a session that still answers after a network change", async () => {
		const { host, dependencies } = await openTerminal();

		await act(() =>
			dependencies.networkMonitor.changeNetwork(CELLULAR_NETWORK),
		);
		await runCommand("uptime");

		await screen.findByText(/load average/);
		expect(host.loginHostnames).toHaveLength(1);
	});

	it("offers Reconnect after a dropped connection", async () => {
		const { dependencies } = await openTerminal();
		await act(() => dependencies.sshConnector.dropSessions());
		await screen.findByText("Connection lost");

		await pressButton("Reconnect");

		await waitFor(() => expect(screen.getAllByText(BANNER)).toHaveLength(2));
	});

	it("says why it cannot connect", async () => {
		await renderSshApp("/services/ssh", {
			hostChanges: { unreachableHostnames: [HOST_NAME] },
		});

		expect(await screen.findByText(/^Can't reach the server/)).toBeVisible();
	});
});

describe("processes and containers", () => {
	it("lists the busiest process first", async () => {
		await renderSshApp("/services/ssh?tab=processes");

		const [firstRow] = await screen.findAllByRole("button", { name: /PID/ });

		expect(firstRow).toHaveTextContent(/^ffmpeg/);
	});

	it("kills a process after confirmation", async () => {
		const { host } = await renderSshApp("/services/ssh?tab=processes");

		await chooseRowAction("ffmpeg", "Kill");
		await answerConfirmation("Kill ffmpeg");

		await waitFor(() =>
			expect(host.processes.map(({ name }) => name)).not.toContain("ffmpeg"),
		);
	});

	it("stops a container after confirmation", async () => {
		const { host } = await openTerminal();
		await selectTab("Containers");

		await chooseRowAction("caddy", "Stop");
		await answerConfirmation("Stop caddy");

		await waitFor(() =>
			expect(host.containers[0]?.statusText).toMatch(/^Exited/),
		);
	});

	it("shows a container's logs", async () => {
		await renderSshApp("/services/ssh?tab=containers");

		await chooseRowAction("caddy", /Logs/);

		expect(await screen.findAllByText(/Health check passed/)).not.toHaveLength(
			0,
		);
	});
});
