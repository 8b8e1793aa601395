import {
	type ChildProcess,
	type SpawnOptions,
	spawn,
} from "node:child_process";

import type { DevEnvironment } from "./environment";

/** Runs `expo start` on the dev entry, and stops it when this process exits. */
export function startMetro(
	environment: DevEnvironment,
	args: string[],
	options: SpawnOptions,
): ChildProcess {
	const metro = spawn(
		process.execPath,
		[require.resolve("expo/bin/cli"), "start", "--dev-client", ...args],
		{
			...options,
			cwd: __dirname,
			env: {
				...process.env,
				...options.env,
				EXPO_NO_TELEMETRY: "1",
				// The project uses no Expo account or service.
				EXPO_OFFLINE: "1",
				EXPO_PUBLIC_DEV_ENVIRONMENT: JSON.stringify(environment),
			},
		},
	);
	process.on("exit", () => metro.kill());
	for (const signal of ["SIGINT", "SIGTERM"]) {
		process.on(signal, () => process.exit());
	}
	return metro;
}
