import type { Credentials } from "@palmrack/models";
import type { SftpChannel } from "./sftp/sftp-channel";

export interface SshAddress {
	/** A DNS name, or an IP address without brackets. */
	hostname: string;
	port: number;
}

export interface CommandResult {
	stdout: string;
	stderr: string;
	exitCode: number;
}

export interface TerminalSize {
	columnCount: number;
	rowCount: number;
}

/** "exited" when the shell ended, "disconnected" when the connection was lost. */
export type ShellCloseCause = "exited" | "disconnected";

export interface ShellListener {
	onOutput(bytes: Uint8Array): void;
	onClose(cause: ShellCloseCause): void;
}

export interface ShellChannel {
	write(text: string): void;
	resize(size: TerminalSize): void;
	/** Stops `onOutput`, and the server once the channel's window is used up. */
	pause(): void;
	resume(): void;
}

/** An encrypted connection to one host. Every failure is a `ServiceError`. */
export interface SshSession {
	/** The SHA-256 fingerprint of the key that the server proved to own. */
	hostKeyFingerprint: string;
	/** Such as "OpenSSH 9.2p1". */
	serverVersion: string;
	isOpen(): boolean;
	/** Must succeed before any command or channel. */
	authenticate(credentials: Credentials): Promise<void>;
	runCommand(command: string, signal: AbortSignal): Promise<CommandResult>;
	openShell(size: TerminalSize, listener: ShellListener): Promise<ShellChannel>;
	/** Returns the session's one SFTP channel, opening it when necessary. */
	getSftpChannel(): Promise<SftpChannel>;
	close(): void;
}

export type PrivateKeyErrorCode =
	| "passphraseRequired"
	| "wrongPassphrase"
	| "publicKey"
	| "pkcs8Format"
	| "puttyFormat"
	| "unsupportedFormat";

export type PrivateKeyImport =
	| { isOk: true; privateKey: string }
	| { isOk: false; errorCode: PrivateKeyErrorCode };

export interface SshConnector {
	/**
	 * Completes the key exchange and sends no credential, so the caller can
	 * check the host key first. `signal` has no effect on the returned session.
	 */
	connect(address: SshAddress, signal: AbortSignal): Promise<SshSession>;
	/** Returns the key without encryption. Decryption can block the thread for 10 s on a phone. */
	importPrivateKey(
		keyText: string,
		passphrase: string,
	): Promise<PrivateKeyImport>;
}
