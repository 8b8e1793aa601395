import { createSshClient, type SshClient } from "@palmrack/api";
import { test } from "vitest";
import type { FakeLogin } from "../../fake-server/fake-service";
import {
	type OpenSshServer,
	startOpenSshServer,
} from "../../support/openssh-server";
import { startTcpProxy, type TcpProxy } from "../../support/tcp-proxy";

interface SshFixtures {
	sshdSettings: string[];
	/** The only account that sshd knows. Without it, sshd serves the current user. */
	sshdAccount: FakeLogin | undefined;
	server: OpenSshServer;
	proxy: TcpProxy;
	/** Connects through `proxy`, and trusts the server's first host key. */
	client: SshClient;
}

export const POLL_OPTIONS = { timeout: 30_000 };

export const it = test.extend<SshFixtures>({
	sshdSettings: [],
	sshdAccount: undefined,
	async server({ sshdSettings, sshdAccount }, provideFixture) {
		const server = await startOpenSshServer(sshdSettings, sshdAccount);
		await provideFixture(server);
		await server.stop();
	},
	async proxy({ server }, provideFixture) {
		const proxy = await startTcpProxy(server.port);
		await provideFixture(proxy);
		proxy.stop();
	},
	async client({ server, proxy }, provideFixture) {
		const client = createSshClient(server.createClientOptions(proxy.port));
		await provideFixture(client);
		await client.dispose();
	},
});
