import type { NasArray, NasDisk, ParityState } from "./nas";

// Unraid's default thresholds.
const USAGE_THRESHOLDS = { warning: 0.7, critical: 0.9 };
const HARD_DISK_CELSIUS_THRESHOLDS = { warning: 45, critical: 55 };
const NVME_CELSIUS_THRESHOLDS = { warning: 60, critical: 70 };

/** Undefined below the warning threshold. */
export type ThresholdSeverity = "warning" | "error" | undefined;

export interface ArrayFault {
	type: "missing" | "disabled" | "invalid";
	diskCount: number;
}

function getThresholdSeverity(
	value: number,
	thresholds: { warning: number; critical: number },
): ThresholdSeverity {
	if (value >= thresholds.critical) {
		return "error";
	}
	return value >= thresholds.warning ? "warning" : undefined;
}

export function listArrayFaults(array: NasArray): ArrayFault[] {
	const faults: ArrayFault[] = [
		{ type: "missing", diskCount: array.missingDiskCount },
		{ type: "disabled", diskCount: array.disabledDiskCount },
		{ type: "invalid", diskCount: array.invalidDiskCount },
	];
	return faults.filter(({ diskCount }) => diskCount > 0);
}

/** Returns the used fraction of a disk or share, or undefined when it is not mounted. */
export function getStorageUsage({
	usedBytes,
	freeBytes,
}: Pick<NasDisk, "usedBytes" | "freeBytes">): number | undefined {
	if (usedBytes === undefined || freeBytes === undefined) {
		return undefined;
	}
	const totalBytes = usedBytes + freeBytes;
	return totalBytes > 0 ? usedBytes / totalBytes : undefined;
}

/** The thresholds of `disk` override the defaults. */
export function getUsageSeverity(
	usage: number,
	disk?: Pick<NasDisk, "warningUsage" | "criticalUsage">,
): ThresholdSeverity {
	return getThresholdSeverity(usage, {
		warning: disk?.warningUsage ?? USAGE_THRESHOLDS.warning,
		critical: disk?.criticalUsage ?? USAGE_THRESHOLDS.critical,
	});
}

export function getTemperatureSeverity({
	device,
	temperatureCelsius = 0,
}: Pick<NasDisk, "device" | "temperatureCelsius">): ThresholdSeverity {
	return getThresholdSeverity(
		temperatureCelsius,
		device?.startsWith("nvme")
			? NVME_CELSIUS_THRESHOLDS
			: HARD_DISK_CELSIUS_THRESHOLDS,
	);
}

export function isParityActive({ status }: ParityState): boolean {
	return status === "running" || status === "paused";
}
