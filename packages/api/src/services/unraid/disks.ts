import type {
	List,
	NasDisk,
	NasDiskRole,
	NasDiskStatus,
} from "@palmrack/models";
import { sumBy } from "es-toolkit";
import * as v from "valibot";
import type { ReadOptions } from "../../http/service-request";
import { lenient, parseRows, rowsSchema } from "../../http/service-response";
import { numericSchema } from "../numeric-schema";
import { sendQuery } from "./graphql";
import { kibibytesSchema, kilobytesSchema } from "./scalars";
import type { UnraidContext } from "./versions";

const DISK_STATUSES: Record<string, NasDiskStatus> = {
	DISK_OK: "healthy",
	DISK_NP: "missing",
	DISK_NP_MISSING: "missing",
	DISK_DSBL: "disabled",
	DISK_NP_DSBL: "disabled",
	DISK_DSBL_NEW: "disabled",
	DISK_INVALID: "invalid",
	DISK_WRONG: "wrong",
	DISK_NEW: "new",
};

const thresholdSchema = v.pipe(
	v.number(),
	v.minValue(1),
	v.transform((percentage) => percentage / 100),
);
const diskSchema = v.object({
	id: lenient(v.string()),
	name: v.string(),
	device: lenient(v.string()),
	status: lenient(v.string()),
	temp: lenient(v.number()),
	size: v.fallback(kibibytesSchema, 0),
	fsUsed: lenient(kilobytesSchema),
	fsFree: lenient(kilobytesSchema),
	numErrors: v.fallback(numericSchema, 0),
	warning: lenient(thresholdSchema),
	critical: lenient(thresholdSchema),
	isSpinning: lenient(v.boolean()),
});
const disksSchema = v.object({
	array: v.object({
		parities: v.fallback(rowsSchema, []),
		disks: rowsSchema,
		caches: v.fallback(rowsSchema, []),
		boot: v.optional(v.unknown()),
	}),
});

/** Selects from `array`, because the top-level `disks` field spins up drives in standby. */
function buildDisksQuery(hasSpinState: boolean): string {
	const fields = `id name device status temp size fsUsed fsFree numErrors warning critical ${hasSpinState ? "isSpinning" : ""}`;
	return `query ArrayDisks {
		array {
			disks { ${fields} }
			parities { ${fields} }
			caches { ${fields} }
			boot { ${fields} }
		}
	}`;
}

export function toDiskStatus(status = ""): NasDiskStatus {
	return DISK_STATUSES[status] ?? "unknown";
}

function parseDisks(rows: unknown[], role: NasDiskRole): List<NasDisk> {
	return parseRows(rows, diskSchema, (disk) => ({
		id: disk.id ?? disk.name,
		name: disk.name,
		role,
		status: toDiskStatus(disk.status),
		sizeBytes: disk.size,
		device: disk.device,
		usedBytes: disk.fsUsed,
		freeBytes: disk.fsFree,
		warningUsage: disk.warning,
		criticalUsage: disk.critical,
		temperatureCelsius: disk.temp,
		isStandby: disk.isSpinning === false,
		errorCount: disk.numErrors,
	}));
}

export async function listDisks(
	{ http, hasFeature }: UnraidContext,
	options?: ReadOptions,
): Promise<List<NasDisk>> {
	const document = buildDisksQuery(await hasFeature("diskSpinState"));
	const { array } = await sendQuery(http, document, disksSchema, options);
	const lists = [
		parseDisks(array.parities, "parity"),
		parseDisks(array.disks, "data"),
		parseDisks(array.caches, "cache"),
		parseDisks(array.boot ? [array.boot] : [], "boot"),
	];
	return {
		items: lists.flatMap((list) => list.items),
		skippedCount: sumBy(lists, (list) => list.skippedCount),
	};
}
