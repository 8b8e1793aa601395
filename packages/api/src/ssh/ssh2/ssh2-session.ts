import { sha256 } from "@noble/hashes/sha2.js";
import { type Credentials, getUsername } from "@palmrack/models";
import { noop } from "es-toolkit";
import ssh2, {
	type AnyAuthMethod,
	type ConnectConfig,
	type SFTPWrapper,
	type VerifyCallback,
} from "ssh2";
import { ServiceError } from "../../service-error";
import type { SftpChannel } from "../sftp/sftp-channel";
import type { ShellListener, SshSession, TerminalSize } from "../ssh-connector";
import { type AuthRequest, selectAuthMethod } from "./ssh2-authenticator";
import { openShell, runCommand } from "./ssh2-channels";
import { sendRequest } from "./ssh2-request";
import { wrapSftpChannel } from "./ssh2-sftp";

/** Android's socket reports no read error, so only missed keepalives reveal a lost connection. */
const KEEPALIVE_INTERVAL_MS = 10_000;

export type SshSocket = NonNullable<ConnectConfig["sock"]>;

/** ssh2 would ignore `hostHash: "sha256"` on the phone, where `getHashes` names it "SHA2-256". */
function getFingerprint(hostKey: Uint8Array): string {
	return `SHA256:${Buffer.from(sha256(hostKey)).toString("base64").replace(/=+$/, "")}`;
}

export class Ssh2Session implements SshSession {
	hostKeyFingerprint = "";
	serverVersion = "";
	private readonly client = new ssh2.Client();
	private readonly socket: SshSocket;
	/** Set while ssh2 waits for an authentication method. */
	private authRequest?: AuthRequest;
	private pendingStep: { resolve(): void; reject(error: ServiceError): void } =
		{ resolve: noop, reject: noop };
	private sftpChannel?: Promise<SftpChannel>;

	constructor(socket: SshSocket) {
		this.socket = socket;
		this.client.on("ready", () => this.pendingStep.resolve());
		this.client.on("error", ({ level, message }) => {
			this.pendingStep.reject(
				level === "handshake"
					? new ServiceError("rejected", { detail: message })
					: new ServiceError("unreachable"),
			);
			this.close();
		});
		this.client.on("end", () => this.close());
		this.client.on("close", () =>
			this.pendingStep.reject(new ServiceError("unreachable")),
		);
	}

	/** Resolves when ssh2 first asks how to authenticate; it has verified the host's signature by then. */
	exchangeKeys(): Promise<void> {
		return this.runStep(() => {
			this.client.connect({
				sock: this.socket,
				// Each authentication method carries the username.
				username: "",
				// The caller limits the key exchange and the login separately.
				readyTimeout: 0,
				keepaliveInterval: KEEPALIVE_INTERVAL_MS,
				// ssh2 takes any returned value, including a promise, as the verdict.
				hostVerifier: (hostKey: Buffer, verify: VerifyCallback) => {
					this.hostKeyFingerprint ||= getFingerprint(hostKey);
					// A later key exchange must present the key of the first.
					verify(getFingerprint(hostKey) === this.hostKeyFingerprint);
				},
				authHandler: (allowedMethods, _isPartialSuccess, attemptMethod) => {
					this.authRequest = { allowedMethods, attemptMethod };
					this.pendingStep.resolve();
				},
			});
			// ssh2 does not expose the server's identification line.
			this.socket.once("data", (chunk: Buffer) => {
				this.serverVersion =
					/^SSH-[\d.]+-(\S+)/m
						.exec(chunk.toString())?.[1]
						?.replaceAll("_", " ") ?? "";
			});
		});
	}

	async authenticate(credentials: Credentials): Promise<void> {
		// The reply to "none" lists the allowed methods. Tailscale SSH accepts it.
		await this.attemptAuthMethod({
			type: "none",
			username: getUsername(credentials),
		});
		const method =
			this.authRequest &&
			selectAuthMethod(credentials, this.authRequest.allowedMethods ?? []);
		if (method) {
			await this.attemptAuthMethod(method);
		}
		if (this.authRequest) {
			throw new ServiceError("authentication");
		}
	}

	isOpen(): boolean {
		return !this.socket.destroyed;
	}

	runCommand(command: string, signal: AbortSignal) {
		return runCommand(this.client, command, signal);
	}

	openShell(size: TerminalSize, listener: ShellListener) {
		return openShell(this.client, size, listener);
	}

	getSftpChannel(): Promise<SftpChannel> {
		this.sftpChannel ??= this.openSftpChannel();
		return this.sftpChannel;
	}

	close(): void {
		this.client.end();
		this.socket.destroy();
	}

	private async openSftpChannel(): Promise<SftpChannel> {
		const discardChannel = () => {
			this.sftpChannel = undefined;
		};
		try {
			const sftp = await sendRequest<SFTPWrapper>((callback) =>
				this.client.sftp(callback),
			);
			sftp.on("error", discardChannel).on("close", discardChannel);
			return wrapSftpChannel(sftp);
		} catch (error) {
			discardChannel();
			throw error;
		}
	}

	private attemptAuthMethod(method: AnyAuthMethod): Promise<void> {
		const { authRequest } = this;
		this.authRequest = undefined;
		return this.runStep(() => authRequest?.attemptMethod(method));
	}

	/** Calls `start`, and resolves when ssh2 is either logged in or asks for an authentication method. */
	private async runStep(start: () => void): Promise<void> {
		if (!this.isOpen()) {
			throw new ServiceError("unreachable");
		}
		return new Promise((resolve, reject) => {
			this.pendingStep = { resolve, reject };
			start();
		});
	}
}
