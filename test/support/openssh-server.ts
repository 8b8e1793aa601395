import { execFileSync } from "node:child_process";
import { once } from "node:events";
import {
	mkdirSync,
	mkdtempSync,
	readFileSync,
	rmSync,
	writeFileSync,
} from "node:fs";
import { connect } from "node:net";
import { tmpdir, userInfo } from "node:os";
import { basename, join } from "node:path";
import type { SshClientOptions } from "@palmrack/api";
import { createSsh2Connector } from "@palmrack/api/src/ssh/ssh2/ssh2-connector";
import type { FakeLogin } from "../fake-server/fake-service";
import { findFreePort } from "./free-port";
import { startProcess, waitUntil } from "./server-process";
import { HOME_NETWORK } from "./test-client";

/** sshd refuses to start from a relative path. */
const SSHD_PATH = "/usr/sbin/sshd";

export interface OpenSshServer {
	port: number;
	/** A temporary directory, and the home directory of each session. */
	directory: string;
	clientKeyPath: string;
	/** Returns the options of a client that trusts the current host key. */
	createClientOptions(port?: number): SshClientOptions;
	authorizeKey(keyPath: string): void;
	rotateHostKey(): Promise<void>;
	getLog(): string;
	stop(): Promise<void>;
}

export const nodeSshConnector = createSsh2Connector(
	async ({ hostname, port }) => {
		const socket = connect({ host: hostname, port, noDelay: true });
		await once(socket, "connect");
		return socket;
	},
);

/** Returns the private key. `args` go to ssh-keygen and override its Ed25519 type and empty passphrase. */
export function generateKey(keyPath: string, args: string[] = []): string {
	rmSync(keyPath, { force: true });
	execFileSync("ssh-keygen", [
		"-q",
		"-t",
		"ed25519",
		"-N",
		"",
		"-f",
		keyPath,
		...args,
	]);
	return readFileSync(keyPath, "utf8");
}

function readFingerprint(keyPath: string): string | undefined {
	return execFileSync("ssh-keygen", ["-l", "-f", keyPath], {
		encoding: "utf8",
	}).split(" ")[1];
}

/**
 * Returns a command prefix that runs a program in a private mount namespace
 * where `account` is the only login, so no account of the host changes. Requires root.
 */
function createAccountCommandPrefix(
	directory: string,
	account: FakeLogin,
): string[] {
	const passwordHash = execFileSync("openssl", ["passwd", "-6", "-stdin"], {
		input: account.secret,
		encoding: "utf8",
	}).trim();
	const linesByPath = {
		"/etc/passwd": [
			// The privilege separation user.
			"sshd:x:65533:65534::/run/sshd:/usr/sbin/nologin",
			`${account.username}:x:65534:65534::/:/bin/sh`,
		],
		"/etc/shadow": [`${account.username}:${passwordHash}:::::::`],
		"/etc/pam.d/sshd": [
			"auth required pam_unix.so",
			"account required pam_unix.so",
			"session required pam_permit.so",
		],
	};
	const mountCommands: string[] = [];
	for (const [targetPath, lines] of Object.entries(linesByPath)) {
		const sourcePath = join(directory, basename(targetPath));
		writeFileSync(sourcePath, `${lines.join("\n")}\n`);
		mountCommands.push(`mount --bind "${sourcePath}" ${targetPath}`);
	}
	const script = [...mountCommands, 'exec "$@"'].join(" && ");
	return ["unshare", "--mount", "sh", "-c", script, "sh"];
}

/**
 * Starts sshd on loopback for `account`, or by default for the current user.
 * `settings` are sshd_config lines that take precedence.
 */
export async function startOpenSshServer(
	settings: string[] = [],
	account?: FakeLogin,
): Promise<OpenSshServer> {
	const port = await findFreePort();
	const directory = mkdtempSync(join(tmpdir(), "palmrack-sshd-"));
	const hostKeyPath = join(directory, "host_key");
	const clientKeyPath = join(directory, "client_key");
	const privateKey = generateKey(clientKeyPath);
	generateKey(hostKeyPath);
	if (userInfo().uid === 0) {
		// The privilege separation directory, which otherwise the init system creates.
		mkdirSync("/run/sshd", { recursive: true });
	}
	const options = [
		...settings,
		`ListenAddress 127.0.0.1:${port}`,
		`HostKey ${hostKeyPath}`,
		`AuthorizedKeysFile ${clientKeyPath}.pub`,
		`SetEnv HOME=${directory} LANG=C.UTF-8`,
		"LogLevel DEBUG1",
		"PidFile none",
		"StrictModes no",
		"UsePAM no",
		"PasswordAuthentication no",
		"KbdInteractiveAuthentication no",
		"Subsystem sftp internal-sftp",
	].flatMap((setting) => ["-o", setting]);
	const [program = "", ...args] = [
		...(account ? createAccountCommandPrefix(directory, account) : []),
		SSHD_PATH,
		"-D",
		"-e",
		"-f",
		"/dev/null",
		...options,
	];
	const sshd = await startProcess(program, args);
	const countStarts = () =>
		sshd.getOutput().split("Server listening").length - 1;
	await waitUntil(async () => countStarts() > 0, "sshd listens");
	return {
		port,
		directory,
		clientKeyPath,
		createClientOptions(clientPort = port) {
			const fingerprint = readFingerprint(hostKeyPath);
			return {
				connection: {
					primaryUrl: `ssh://127.0.0.1:${clientPort}`,
					lanSsids: [HOME_NETWORK.ssid],
				},
				credentials: {
					authType: "sshKey",
					username: userInfo().username,
					privateKey,
				},
				connector: nodeSshConnector,
				getTrustedFingerprint: () => fingerprint,
				getNetworkState: async () => HOME_NETWORK,
			};
		},
		authorizeKey: (keyPath) =>
			writeFileSync(`${clientKeyPath}.pub`, readFileSync(`${keyPath}.pub`), {
				flag: "a",
			}),
		async rotateHostKey() {
			const previousStartCount = countStarts();
			generateKey(hostKeyPath);
			sshd.child.kill("SIGHUP");
			await waitUntil(
				async () => countStarts() > previousStartCount,
				"sshd restarts",
			);
		},
		getLog: sshd.getOutput,
		async stop() {
			await sshd.stop();
			rmSync(directory, { recursive: true, maxRetries: 3 });
		},
	};
}
