import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { getServiceDefinition } from "@palmrack/api";
import { createCredentials } from "@palmrack/models";
import { findFreePort } from "../../support/free-port";
import type { ServiceEndpoint } from "../../support/test-client";
import { generateLogin } from "../../support/test-server";
import { launchServer } from "./launch";
import { type LaunchContext, launchPlanners } from "./plans";

export type DownloadServerKind = keyof typeof launchPlanners;

export interface DownloadServer extends ServiceEndpoint {
	/** Where a torrent client stores its payloads. */
	dataDirectory: string;
	stop(): Promise<void>;
}

/** Starts the real server of `kind` with an empty queue. */
export async function startDownloadServer(
	kind: DownloadServerKind,
	options?: Partial<Pick<LaunchContext, "secret" | "newsPort">>,
): Promise<DownloadServer> {
	const [port, secondaryPort] = await Promise.all([
		findFreePort(),
		findFreePort(),
	]);
	const settings = { ...generateLogin(), ...options, port, secondaryPort };
	const server = await launchServer((directory) =>
		launchPlanners[kind]({ ...settings, directory }),
	);
	const dataDirectory = join(server.directory, "data");
	await mkdir(dataDirectory, { recursive: true });
	const [authType] = getServiceDefinition(kind).authTypes;
	return {
		kind,
		url: `http://127.0.0.1:${port}`,
		credentials: createCredentials(
			authType,
			settings.secret,
			settings.username,
		),
		dataDirectory,
		stop: server.stop,
	};
}
