import { isEqual } from "es-toolkit";
import type {
	ShellChannel,
	ShellCloseCause,
	SshSession,
	TerminalSize,
} from "../ssh-connector";
import { TerminalEmulator } from "./terminal-emulator";
import type { TerminalFrame } from "./terminal-frame";

/** One frame at 60 Hz. */
const FRAME_INTERVAL_MS = 17;
/** The channel is paused above this backlog, so fast output cannot accumulate in memory. */
const MAX_UNPARSED_BYTES = 128 * 1024;

export type TerminalStatus =
	| { state: "idle" | "connecting" | "open" | ShellCloseCause }
	| { state: "failed"; error: unknown };

/** Connects an emulator to a remote shell. It outlives any screen that shows it. */
export class RemoteTerminal {
	readonly emulator = new TerminalEmulator({
		onInput: (text) => this.channel?.write(text),
		onChange: () => this.scheduleFrame(),
	});
	private readonly openShell: SshSession["openShell"];
	private readonly listeners = new Set<() => void>();
	private status: TerminalStatus = { state: "idle" };
	private channel?: ShellChannel;
	private unparsedBytes = 0;
	private frame = this.emulator.readFrame();
	private isFrameStale = false;
	private isFrameScheduled = false;

	constructor(openShell: SshSession["openShell"]) {
		this.openShell = openShell;
	}

	/** Calls `listener` when the status changes, and at most once per frame when the screen does. */
	readonly subscribe = (listener: () => void): (() => void) => {
		this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	};

	readonly getStatus = (): TerminalStatus => this.status;

	/** Reads the screen on demand, so a terminal that is not shown only parses. */
	readonly getFrame = (): TerminalFrame => {
		if (this.isFrameStale) {
			this.frame = this.emulator.readFrame(this.frame);
			this.isFrameStale = false;
		}
		return this.frame;
	};

	/** Opens a shell unless one is open or opening. A failure becomes the status. */
	async connect(): Promise<void> {
		if (this.status.state === "connecting" || this.status.state === "open") {
			return;
		}
		this.setStatus({ state: "connecting" });
		try {
			const channel = await this.openShell(this.emulator.size, {
				onOutput: (bytes) => this.handleOutput(bytes),
				onClose: (cause) => this.handleClose(cause),
			});
			this.channel = channel;
			// The keyboard may have opened during the login.
			channel.resize(this.emulator.size);
			this.setStatus({ state: "open" });
		} catch (error) {
			this.setStatus({ state: "failed", error });
		}
	}

	resize(size: TerminalSize): void {
		if (!isEqual(size, this.emulator.size)) {
			this.emulator.resize(size);
			this.channel?.resize(size);
		}
	}

	private handleOutput(bytes: Uint8Array): void {
		this.unparsedBytes += bytes.length;
		if (this.unparsedBytes > MAX_UNPARSED_BYTES) {
			this.channel?.pause();
		}
		this.emulator.writeOutput(bytes, () => {
			this.unparsedBytes -= bytes.length;
			if (this.unparsedBytes === 0) {
				this.channel?.resume();
			}
		});
	}

	private handleClose(cause: ShellCloseCause): void {
		this.channel = undefined;
		this.emulator.resetModes();
		this.setStatus({ state: cause });
	}

	private scheduleFrame(): void {
		if (this.isFrameScheduled) {
			return;
		}
		this.isFrameScheduled = true;
		setTimeout(() => {
			this.isFrameScheduled = false;
			this.isFrameStale = true;
			this.notifyListeners();
		}, FRAME_INTERVAL_MS);
	}

	private setStatus(status: TerminalStatus): void {
		this.status = status;
		this.notifyListeners();
	}

	private notifyListeners(): void {
		for (const listener of this.listeners) {
			listener();
		}
	}
}
