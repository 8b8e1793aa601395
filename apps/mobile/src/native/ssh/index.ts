import type { SshConnector } from "@palmrack/api";

/** Keeps ssh2, OpenSSL and the Node polyfills from being evaluated at start-up. */
async function loadConnector(): Promise<SshConnector> {
	return (await import("./connector")).connector;
}

export const sshConnector: SshConnector = {
	connect: async (address, signal) =>
		(await loadConnector()).connect(address, signal),
	importPrivateKey: async (keyText, passphrase) =>
		(await loadConnector()).importPrivateKey(keyText, passphrase),
};
