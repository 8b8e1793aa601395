import type { NasDisk } from "@palmrack/models";
import { joinFacts } from "@palmrack/utils";
import { upperFirst } from "es-toolkit";
import { t } from "i18next";

/** Turns the slot name "disk3" into "Disk 3", as Unraid's own pages do. */
export function formatSlotName(name: string): string {
	return upperFirst(name).replace(/(\D)(\d+)$/, "$1 $2");
}

/** Returns an empty string for a healthy disk without errors. */
export function describeDiskFaults({ status, errorCount }: NasDisk): string {
	return joinFacts(
		status !== "healthy" && t(`nas.disks.statuses.${status}`),
		errorCount > 0 && t("nas.errorCount", { count: errorCount }),
	);
}
