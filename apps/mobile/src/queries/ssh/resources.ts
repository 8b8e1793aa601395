import type {
	RemoteDirectory,
	RemoteProcess,
	SshVitals,
} from "@palmrack/models";
import type { ComputeSource } from "../compute";
import type { Resource, ResourceRef } from "../resource";
import { appendVitalsSample, type VitalsHistory } from "../vitals-history";

export const HOME_DIRECTORY_PATH = ".";

export function getSshVitalsResource(
	connectionId: string,
): Resource<VitalsHistory<SshVitals>> {
	return {
		connectionId,
		key: ["ssh", "vitals"],
		refresh: "standard",
		hasSnapshot: true,
		fetch: async ({ getSshClient, signal }, previousHistory) =>
			appendVitalsSample(
				previousHistory,
				await getSshClient().getVitals({ signal }),
			),
	};
}

/** Has no snapshot, because a command line can contain a secret. */
export function getProcessesResource(
	connectionId: string,
): Resource<RemoteProcess[]> {
	return {
		connectionId,
		key: ["ssh", "processes"],
		refresh: "live",
		fetch: ({ getSshClient, signal }) =>
			getSshClient().processes.listProcesses({ signal }),
	};
}

/** Matches every directory listing of the connection. */
export function getDirectoriesRef(connectionId: string): ResourceRef {
	return { connectionId, key: ["ssh", "directories"] };
}

export function getDirectoryResource(
	connectionId: string,
	path: string,
): Resource<RemoteDirectory> {
	return {
		connectionId,
		key: [...getDirectoriesRef(connectionId).key, path],
		refresh: "standard",
		// A snapshot per visited path would grow without limit.
		hasSnapshot: path === HOME_DIRECTORY_PATH,
		fetch: ({ getSshClient, signal }) =>
			getSshClient().files.listDirectory(path, { signal }),
	};
}

export function getDockerSource(connectionId: string): ComputeSource {
	return {
		connectionId,
		getOperations: ({ getSshClient }) => getSshClient().compute,
	};
}
