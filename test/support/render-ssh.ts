import { addSshConnection } from "@palmrack/dev/seed";
import type { HostState } from "@palmrack/dev/stand-ins/ssh/host-state";
import { getHostKeyAtom } from "@palmrack/state";
import { createTestDependencies, renderApp } from "./render-app";

interface SshRenderOptions {
	/** Applied before the app first connects. */
	hostChanges?: Partial<HostState>;
	isHostKeyTrusted?: boolean;
}

/** Launches the app with the connection "ssh" to the in-memory host. */
export async function renderSshApp(
	path: string,
	{ hostChanges, isHostKeyTrusted = true }: SshRenderOptions = {},
) {
	const dependencies = createTestDependencies();
	const { login, state } = dependencies.sshConnector;
	Object.assign(state, hostChanges);
	const app = await renderApp({
		path,
		dependencies,
		prepare(runtime) {
			addSshConnection(runtime, login);
			if (!isHostKeyTrusted) {
				runtime.store.set(getHostKeyAtom("ssh"), null);
			}
		},
	});
	return { ...app, host: state };
}
