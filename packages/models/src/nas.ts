export * from "./compute";
export * from "./nas-health";

export type NasArrayState = "started" | "stopped" | "faulted";

export type ParityStatus =
	| "neverRun"
	| "running"
	| "paused"
	| "completed"
	| "cancelled"
	| "failed"
	| "unknown";

/** The running parity operation, or the latest one. */
export interface ParityState {
	status: ParityStatus;
	/** Unraid reports a disk rebuild or a disk clear through the fields of a check. */
	operation: "check" | "rebuild" | "clear";
	progress: number;
	errorCount: number;
	startedAt?: number;
	durationSeconds?: number;
	bytesPerSecond?: number;
	/** False where resuming restarts the check from zero. */
	canPause: boolean;
}

/** An entry of the parity history. */
export interface ParityCheck {
	id: string;
	status: ParityStatus;
	errorCount: number;
	finishedAt?: number;
	durationSeconds?: number;
	bytesPerSecond?: number;
}

export interface NasArray {
	state: NasArrayState;
	/** Covers the data disks only, as `usedBytes` does. */
	totalBytes: number;
	usedBytes: number;
	/** A missing disk is absent from the disk list, so only this count reveals it. */
	missingDiskCount: number;
	disabledDiskCount: number;
	/** Disks that await a rebuild. Excludes the disabled ones. */
	invalidDiskCount: number;
	/** Undefined for an array without a parity disk. */
	parity?: ParityState;
}

export const nasDiskRoles = ["parity", "data", "cache", "boot"] as const;
export type NasDiskRole = (typeof nasDiskRoles)[number];

export type NasDiskStatus =
	"healthy" | "missing" | "disabled" | "invalid" | "wrong" | "new" | "unknown";

export interface NasDisk {
	id: string;
	name: string;
	role: NasDiskRole;
	status: NasDiskStatus;
	sizeBytes: number;
	device?: string;
	/** Undefined, like `freeBytes`, without a mounted file system. */
	usedBytes?: number;
	freeBytes?: number;
	/** Usage fractions from which the server warns. */
	warningUsage?: number;
	criticalUsage?: number;
	/** Undefined in standby. */
	temperatureCelsius?: number;
	isStandby?: boolean;
	errorCount: number;
}

export interface NasShare {
	id: string;
	name: string;
	comment?: string;
	usedBytes?: number;
	freeBytes?: number;
}

export interface NasWarning {
	id: string;
	severity: "notice" | "warning" | "error";
	title: string;
	description?: string;
	createdAt?: number;
}

export interface NasVitals {
	sampledAt: number;
	/** From 0 to 1, across all cores. */
	cpuUsage: number;
	memoryUsedBytes: number;
	memoryTotalBytes: number;
}

export interface NasHost {
	hostname?: string;
	bootedAt?: number;
	version: string;
}
