import { runAbortable } from "../../abort";
import { ServiceError } from "../../service-error";
import type { SshAddress, SshConnector } from "../ssh-connector";
import { importPrivateKey } from "./private-key";
import { Ssh2Session, type SshSocket } from "./ssh2-session";

/** Resolves with a connected duplex stream that has Nagle's algorithm disabled. */
export type SocketFactory = (address: SshAddress) => Promise<SshSocket>;

export function createSsh2Connector(openSocket: SocketFactory): SshConnector {
	return {
		async connect(address, signal) {
			// A socket's error message contains the address, so it is not passed on.
			const socket = await openSocket(address).catch(() => {
				throw new ServiceError("unreachable");
			});
			const session = new Ssh2Session(socket);
			try {
				await runAbortable({ signals: [signal] }, () => session.exchangeKeys());
				return session;
			} catch (error) {
				session.close();
				throw error;
			}
		},
		importPrivateKey: async (keyText, passphrase) =>
			importPrivateKey(keyText, passphrase),
	};
}
