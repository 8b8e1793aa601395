import * as v from "valibot";
import type { NasVitals } from "./nas";

/** The host key that the user trusted. It applies to both hosts of the connection. */
export const sshHostKeySchema = v.object({
	connectionId: v.string(),
	/** In OpenSSH's format: "SHA256:" and unpadded Base64. */
	fingerprint: v.string(),
	trustedAt: v.number(),
});

export interface SshVitals extends NasVitals {
	receivedBytesPerSecond: number;
	sentBytesPerSecond: number;
	uptimeSeconds: number;
}

export interface RemoteProcess {
	/** The PID and the start time, because the kernel reuses PIDs. */
	id: string;
	pid: number;
	name: string;
	user?: string;
	/** Arguments can contain secrets, so a process list is never stored. */
	commandLine?: string;
	/** 1 for one fully used core. */
	cpuUsage: number;
	memoryBytes: number;
}

export type KillSignal = "TERM" | "KILL";

export interface RemoteFile {
	id: string;
	path: string;
	name: string;
	/** Also true for a symbolic link to a directory. */
	isDirectory: boolean;
	isSymbolicLink: boolean;
	sizeBytes: number;
	modifiedAt: number;
}

export interface RemoteDirectory {
	/** Absolute, with symbolic links resolved. */
	path: string;
	/** Directories first, then by name. */
	items: RemoteFile[];
}
