import type {
	PrivateKeyImport,
	ShellListener,
	SshConnector,
	SshSession,
} from "@palmrack/api";
import { ServiceError } from "@palmrack/api";
import { getSecret, getUsername } from "@palmrack/models";
import type { FakeLogin } from "@palmrack/test/fake-server/fake-service";
import { runCommand } from "./commands";
import { createHostState, type HostState } from "./host-state";
import { createSftpChannel } from "./sftp";
import { openShell } from "./shell";

/** Presents another host key than every other address. */
export const REINSTALLED_HOST_NAME = "reinstalled.test";
const REINSTALLED_HOST_FINGERPRINT =
	"SHA256:Zq4mW0cR7nVx2LhT9bKe5sYdJ1uGf8oPa3iNw6XtBvE";

export interface SshStandIn extends SshConnector {
	login: FakeLogin;
	state: HostState;
	/** Closes every session, as a lost network does. */
	dropSessions(): void;
}

function createSession(
	state: HostState,
	login: FakeLogin,
	hostname: string,
): SshSession {
	const shellListeners: ShellListener[] = [];
	let isOpen = true;
	return {
		hostKeyFingerprint:
			hostname === REINSTALLED_HOST_NAME
				? REINSTALLED_HOST_FINGERPRINT
				: state.hostKeyFingerprint,
		serverVersion: "OpenSSH 10.0p2",
		isOpen: () => isOpen,
		async authenticate(credentials) {
			state.loginHostnames.push(hostname);
			if (
				getUsername(credentials) !== login.username ||
				getSecret(credentials) !== login.secret
			) {
				throw new ServiceError("authentication");
			}
		},
		runCommand: async (command) => runCommand(state, command),
		async openShell(_size, listener) {
			shellListeners.push(listener);
			return openShell(state, listener);
		},
		getSftpChannel: async () => createSftpChannel(state),
		close() {
			isOpen = false;
			for (const listener of shellListeners.splice(0)) {
				listener.onClose("disconnected");
			}
		},
	};
}

/** Any PEM private key logs in. One that contains "ENCRYPTED" has the login's secret as its passphrase. */
function importPrivateKey(
	login: FakeLogin,
	keyText: string,
	passphrase: string,
): PrivateKeyImport {
	if (!keyText.includes("PRIVATE KEY")) {
		return {
			isOk: false,
			errorCode: keyText.startsWith("ssh-") ? "publicKey" : "unsupportedFormat",
		};
	}
	if (keyText.includes("ENCRYPTED") && passphrase !== login.secret) {
		return {
			isOk: false,
			errorCode: passphrase === "" ? "passphraseRequired" : "wrongPassphrase",
		};
	}
	return { isOk: true, privateKey: login.secret };
}

/** Creates an in-memory Linux host that answers at every address. */
export function createSshStandIn(login: FakeLogin): SshStandIn {
	const state = createHostState(login.username);
	const sessions: SshSession[] = [];
	return {
		login,
		state,
		async connect({ hostname }) {
			if (state.unreachableHostnames.includes(hostname)) {
				throw new ServiceError("unreachable");
			}
			const session = createSession(state, login, hostname);
			sessions.push(session);
			return session;
		},
		importPrivateKey: async (keyText, passphrase) =>
			importPrivateKey(login, keyText, passphrase),
		dropSessions() {
			for (const session of sessions.splice(0)) {
				session.close();
			}
		},
	};
}
